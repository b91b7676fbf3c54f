import { describe, expect, test } from 'vitest';
import { createPhoto } from '../support/photos';
import { PHONE_POSITION } from './support/app';
import {
  addNewPlace,
  fillDish,
  fillPost,
  listOwnReviews,
  openSettings,
  publishPost,
  signIn,
} from './support/flows';
import type { Phone } from './support/phone';
import { usePostingApp } from './support/posting';

const { server, openPhone, member, place } = usePostingApp();

const listPublishedNames = async () =>
  (await listOwnReviews(member)).map((review) => review.dish.name).sort();

function readStoredDrafts({ page }: Phone): Promise<any[]> {
  return page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('draft:'))
      .map((key) => JSON.parse(localStorage[key])),
  );
}

/** Goes offline and queues one post per name at the new place "Bodega Nueva". */
async function queueAtNewPlace(dishNames: string[]): Promise<Phone> {
  const phone = await openPhone({ member });
  await phone.tapTab('Post');
  await phone.setOffline(true);
  await addNewPlace(phone, 'Bodega Nueva');
  for (const dishName of dishNames) {
    await fillDish(phone, { dishName });
    await phone.tapButton('Publish');
    await phone.tapButton('Add another dish here');
  }
  return phone;
}

/** Lets the first POST to `path` reach the server and withholds its reply. `handledRoute` resolves at that moment. */
async function interceptReply(phone: Phone, path: string) {
  let resolveRoute: (route: any) => void;
  const handledRoute = new Promise<any>((resolve) => (resolveRoute = resolve));
  await phone.page.route(
    (url) => url.pathname === path,
    async (route) => {
      // Chromium does not expose the bytes of an uploaded file, so the upload is repeated under the same id.
      await (path === '/media'
        ? member.sendPhoto(await createPhoto(), route.request().url())
        : route.fetch());
      resolveRoute(route);
    },
    { times: 1 },
  );
  return { handledRoute };
}

async function expectOnePublication(phone: Phone) {
  await expect.poll(() => readStoredDrafts(phone)).toEqual([]);
  expect(await listPublishedNames()).toEqual(['Bravas']);
  expect(await server.query("select from places where name = 'Bodega Nueva'")).toHaveLength(1);
}

describe.each(['/places', '/media', '/reviews'])('after the server has handled POST %s', (path) => {
  test('a lost reply ends with exactly one review', async () => {
    const phone = await queueAtNewPlace(['Bravas']);
    const { handledRoute } = await interceptReply(phone, path);
    await phone.tapButton(/Drafts/);
    await phone.setOffline(false);

    await (await handledRoute).abort();
    await phone.tapButton('Retry');

    await expectOnePublication(phone);
  });

  test('closing the app ends with exactly one review', async () => {
    const phone = await queueAtNewPlace(['Bravas']);
    const { handledRoute } = await interceptReply(phone, path);
    await phone.setOffline(false);

    await handledRoute;
    await phone.relaunch();

    await expectOnePublication(phone);
  });
});

test('three tapas queued at one new bar give one place and three reviews when the app closes after the first', async () => {
  const phone = await queueAtNewPlace(['Bravas', 'Croquetas', 'Gilda']);
  const { handledRoute } = await interceptReply(phone, '/reviews');
  await phone.setOffline(false);

  await handledRoute;
  await phone.relaunch();

  await expect.poll(() => readStoredDrafts(phone)).toEqual([]);
  expect(await server.query("select dish_count from places where name = 'Bodega Nueva'")).toEqual([
    { dish_count: 3 },
  ]);
});

test('an unfinished post is restored after a relaunch and is not published', async () => {
  const phone = await openPhone({ member });
  await fillPost(phone, { dishName: 'Gilda', price: '2,20' });
  await phone.tapTab('Feed');

  await phone.relaunch();
  await phone.tapTab('Post');

  await phone.getByTestId('draft-photo').waitFor();
  expect(await phone.getByRole('textbox', 'Dish').inputValue()).toBe('Gilda');
  expect(await phone.getByRole('textbox', 'Price').inputValue()).toBe('2,20');
  expect(await listPublishedNames()).toEqual([]);
});

test('a saved draft can be edited and published from Drafts', async () => {
  const phone = await openPhone({ member });
  await fillPost(phone, { dishName: 'Gilda' });
  await phone.tapButton('Save draft');

  await phone.tapButton('Drafts · 1');
  await phone.tapButton('Edit');
  await phone.fillField('Dish', 'Gilda doble');
  await publishPost(phone);

  expect(await listPublishedNames()).toEqual(['Gilda doble']);
});

test('discarding the open draft empties the Post form', async () => {
  const phone = await openPhone({ member });
  await fillPost(phone);

  await phone.tapButton('Drafts · 1');
  await phone.tapButton('Discard');
  await phone.expectText('Discard this draft?');
  await phone.tapButton('Discard');
  await phone.tapButton('Post a dish');

  expect(await phone.getByRole('textbox', 'Dish').inputValue()).toBe('');
  expect(await readStoredDrafts(phone)).toEqual([]);
});

test('a draft whose photo is gone keeps its text and asks for a photo while the others publish', async () => {
  const phone = await queueAtNewPlace(['Alcachofas', 'Bravas', 'Croquetas']);
  const { mediaId } = (await readStoredDrafts(phone)).find(
    (draft) => draft.values.dishName === 'Alcachofas',
  ).values;
  await phone.page.evaluate(
    (key) =>
      new Promise((resolve) => {
        const request = indexedDB.open('keyval-store');
        request.onsuccess = () =>
          (request.result.transaction('keyval', 'readwrite').objectStore('keyval').delete(key).onsuccess =
            resolve);
      }),
    mediaId,
  );

  await phone.setOffline(false);

  await expect.poll(listPublishedNames).toEqual(['Bravas', 'Croquetas']);
  await phone.tapButton('Drafts · 1');
  expect(await phone.getByTestId('draft-card').innerText()).toMatch(
    /Alcachofas.*The photo is no longer on this phone/s,
  );
});

test('a similar place found on reconnect is asked about once for all the drafts there', async () => {
  const phone = await queueAtNewPlace(['Bravas', 'Croquetas']);
  const existingPlace = await member.createPlace({ name: 'La Bodega Nueva', ...PHONE_POSITION });
  await phone.tapButton('Drafts · 2');

  await phone.setOffline(false);
  await expect.poll(() => phone.getByRole('button', 'No, a different place').count()).toBe(2);
  await phone.tapButton(/^La Bodega Nueva/);

  await phone.expectText('Nothing waiting');
  expect((await listOwnReviews(member)).map((review) => review.place.id)).toEqual([
    existingPlace.id,
    existingPlace.id,
  ]);
});

test('discarding a draft after a lost reply deletes the review that was published', async () => {
  const phone = await openPhone({ member });
  await fillPost(phone, { price: '5' });
  const { handledRoute } = await interceptReply(phone, '/reviews');
  await phone.tapButton('Publish');
  await (await handledRoute).abort();

  await phone.tapButton('Discard');
  await phone.expectText('Discard this draft?');
  await phone.tapButton('Discard');

  await expect.poll(listPublishedNames).toEqual([]);
});

test('an edit made after a lost reply reaches the published review', async () => {
  const phone = await openPhone({ member });
  await fillPost(phone, { price: '5' });
  const { handledRoute } = await interceptReply(phone, '/reviews');
  await phone.tapButton('Publish');
  await (await handledRoute).abort();

  await phone.tapButton('Edit');
  await phone.fillField('Price', '6');
  await publishPost(phone);

  expect(await listOwnReviews(member)).toMatchObject([{ price: 6 }]);
});

test("another account sees and sends nothing of an expired account's, whose draft waits for it", async () => {
  await member.post('/lists', { title: 'Private plans' });
  const otherMember = await server.createMember();
  const phone = await openPhone({ member });
  await phone.tapTab('Profile');
  await phone.waitForSavedCopy('Private plans');
  await fillPost(phone, { dishName: 'Bravas' });
  await phone.setOffline(true);
  await phone.tapButton('Publish');

  await server.query('delete from sessions where user_id = $1', [member.id]);
  await phone.setOffline(false);
  await signIn(phone, server, otherMember.email);
  await phone.tapTab('Profile');
  await phone.waitForSavedCopy(otherMember.handle);

  expect(
    await phone.page.evaluate(() => document.body.textContent + localStorage['query-cache']),
  ).not.toMatch(/Private plans|Bravas/);
  expect(await server.query('select from reviews')).toEqual([]);

  await phone.tapButton('Settings');
  await phone.tapButton(/^Sign out/);
  await phone.tapButton('Sign in');
  await signIn(phone, server, member.email);
  await expect.poll(() => server.query('select author_id from reviews')).toEqual([{ author_id: member.id }]);
});

test('signing out warns of unsent drafts', async () => {
  const phone = await openPhone({ member });
  await phone.tapTab('Post');
  await phone.fillField('Dish', 'Gilda');

  await openSettings(phone);
  await phone.tapButton(/^Sign out/);

  await phone.expectText('You have an unsent draft.');
});

test('a queued draft whose place was merged is published at the place that was kept', async () => {
  const phone = await openPhone({ member });
  await fillPost(phone);
  await phone.setOffline(true);
  await phone.tapButton('Publish');
  const moderator = await server.createMember({ role: 'moderator' });
  const keptPlace = await moderator.createPlace();
  await moderator.post(`/places/${place.id}/merge`, { intoId: keptPlace.id });

  await phone.setOffline(false);

  await expect.poll(() => listOwnReviews(member)).toMatchObject([{ place: { id: keptPlace.id } }]);
});
