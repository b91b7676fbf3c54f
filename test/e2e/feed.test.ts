import { expect, test } from 'vitest';
import { publishWithoutUpload } from '../support/search';
import { useApp } from './support/app';
import { createList, fillPost, holdRequest, publishNearby, publishPost } from './support/flows';
import type { Phone } from './support/phone';

const { server, openPhone } = useApp();

async function createFollower() {
  const [member, friend] = [
    await server.createMember({ displayName: 'Diego' }),
    await server.createMember({ displayName: 'Lucía' }),
  ];
  await member.put(`/users/${friend.id}/follow`);
  return { member, friend, ...(await publishNearby(friend, { dishName: 'Paella' })) };
}

async function scrollToText(phone: Phone, text: string) {
  await expect
    .poll(
      async () => {
        await phone.getByTestId('feed').evaluate((feed) => (feed.scrollTop += 1500));
        return phone.getByText(text).count();
      },
      { timeout: 120_000 },
    )
    .toBe(1);
}

test('a guest sees Community only', async () => {
  await createFollower();
  const phone = await openPhone();

  await phone.expectText('Recent nearby');

  expect(await phone.getByRole('tab', 'Following').count()).toBe(0);
});

test('an empty Following feed links to Search and Post', async () => {
  const phone = await openPhone({ member: await server.createMember() });
  await phone.tapTab('Following');
  await phone.expectText('Follow people or post your first dish');

  await phone.tapButton('Search');
  await phone.expectRole('textbox', 'What are you craving?');
  await phone.tapTab('Feed');
  await phone.tapButton('Post a dish');

  await phone.expectText('Your verdict');
});

test('Community says when it has widened beyond the area', async () => {
  await publishNearby(await server.createMember(), { distanceKm: 60 });
  const phone = await openPhone();

  await phone.expectText('Nobody has posted within 25 km yet.');
});

test("one member's follow and post reach the other's phone live", async () => {
  const [lucia, diego] = [
    await server.createMember({ displayName: 'Lucía' }),
    await server.createMember({ displayName: 'Diego' }),
  ];
  await publishNearby(lucia, { dishName: 'Paella' });
  const [luciaPhone, diegoPhone] = [await openPhone({ member: lucia }), await openPhone({ member: diego })];
  await luciaPhone.expectText('Paella');

  await diegoPhone.tapButton('Follow Lucía');
  await luciaPhone.expectRole('button', 'Activity (1)');

  await diegoPhone.tapTab('Following');
  await diegoPhone.expectText('Paella');
  await fillPost(luciaPhone, { dishName: 'Torrija' });
  await publishPost(luciaPhone);
  await diegoPhone.expectRole('button', 'New dishes');
  expect(await diegoPhone.getByText('Torrija').count()).toBe(0);
  await diegoPhone.tapButton('New dishes');
  await diegoPhone.expectText('Torrija');
});

test('opening Activity shows what happened and clears the badge', async () => {
  const { member, friend, review } = await createFollower();
  await member.put(`/reviews/${review.id}/like`);
  const phone = await openPhone({ member: friend });

  await phone.tapButton('Activity (2)');
  await phone.expectText('Diego liked your review of Paella');
  await phone.expectText('Diego started following you');
  await phone.tapButton('Back');

  await phone.expectRole('button', 'Activity');
});

test('a like shows on every copy before the server answers', async () => {
  const { member } = await createFollower();
  const phone = await openPhone({ member });
  await phone.page.route('**/like', () => undefined);
  await phone.tapButton('Open the review of Paella');
  await phone.expectText('What everyone says');

  await phone.getByRole('checkbox', 'Like (0)').click();
  await phone.tapButton('Back');

  expect(await phone.getByRole('checkbox', 'Like (1)').isChecked()).toBe(true);
});

test('five rapid taps on Like end liked, on the screen and on the server', async () => {
  const { member, review } = await createFollower();
  const phone = await openPhone({ member });

  await phone.getByRole('checkbox', /Like/).click({ clickCount: 5, delay: 20 });

  await expect.poll(() => member.get(`/reviews/${review.id}`)).toMatchObject({ isLiked: true, likeCount: 1 });
  expect(await phone.getByRole('checkbox', 'Like (1)').isChecked()).toBe(true);
});

test('a double tap on the photo likes the review', async () => {
  const { member, review } = await createFollower();
  const phone = await openPhone({ member });

  await phone
    .getByRole('button', 'Open the review of Paella')
    .evaluate((photo: HTMLElement) => [photo.click(), photo.click()]);

  await expect.poll(async () => (await member.get(`/reviews/${review.id}`)).isLiked).toBe(true);
});

test('a like made offline is rolled back with a message', async () => {
  const { member } = await createFollower();
  const phone = await openPhone({ member });
  await phone.expectText('Paella');
  await phone.setOffline(true);

  await phone.getByRole('checkbox', 'Like (0)').click();

  await phone.expectText("You're offline. Try again");
  expect(await phone.getByRole('checkbox', 'Like (0)').isChecked()).toBe(false);
});

test('Feed, Profile and a list show their saved copies offline after a relaunch, and Search says it is offline', async () => {
  const { member } = await createFollower();
  await createList(member, ['Churros'], { title: 'Breakfasts' });
  const phone = await openPhone({ member });
  await phone.tapTab('Profile');
  await phone.tapButton(/Breakfasts/);
  await phone.waitForSavedCopy('"rank":1');

  await phone.setOffline(true);
  await phone.relaunch();

  await phone.expectText('Showing the saved copy.');
  await phone.expectText('Paella');
  await phone.tapTab('Search');
  await phone.expectRole('heading', "You're offline");
  await phone.tapTab('Profile');
  await phone.tapButton(/Breakfasts/);
  expect(await phone.getByTestId('dish-row').innerText()).toContain('Churros');
});

test('the saved feed stays on screen when the server cannot be reached', async () => {
  const { member } = await createFollower();
  const phone = await openPhone({ member });
  await phone.waitForSavedCopy('Paella');

  await phone.page.route(`${server.url}/**`, (route) => route.abort());
  await phone.relaunch();

  await phone.expectText("Couldn't update.");
  await phone.expectText('Paella');
});

test('the feed keeps its position under another page, and its tab scrolls it to the top', async () => {
  const { member, friend } = await createFollower();
  for (const dishName of ['Bravas', 'Gilda']) await publishNearby(friend, { dishName });
  const phone = await openPhone({ member });
  const readScrollOffset = () => phone.getByTestId('feed').evaluate((feed) => feed.scrollTop);
  await phone.getByRole('button', 'Paella').scrollIntoViewIfNeeded();

  await phone.tapButton('Paella');
  await phone.tapButton('Back');
  expect(await readScrollOffset()).toBeGreaterThan(500);

  await phone.tapTab('Feed');
  await expect.poll(readScrollOffset).toBe(0);
});

test('scrolling pages in older reviews and keeps few cards mounted', async () => {
  const { member, friend, place } = await createFollower();
  for (let index = 0; index < 45; index += 1)
    await publishWithoutUpload(server, friend, { placeId: place.id, dishName: `Tapa ${index}` });
  const phone = await openPhone({ member });

  await scrollToText(phone, 'Paella');

  expect(await phone.getByTestId('review-card').count()).toBeLessThan(15);
});

test('few cards stay mounted when the render window starts between two cards', async () => {
  const { member, friend, place } = await createFollower();
  for (let index = 0; index < 45; index += 1)
    await publishWithoutUpload(server, friend, { placeId: place.id, dishName: `Tapa ${index}` });
  const phone = await openPhone({ member });
  await scrollToText(phone, 'Paella');
  const cards = phone.getByTestId('review-card');

  // The first two cards are always mounted, and the window starts two screens above the viewport.
  // One step in the page, because the list may unmount a card between two.
  await phone.getByTestId('feed').evaluate((feed) => {
    const spaceY = feed.querySelectorAll('[data-testid="review-card"]')[2].getBoundingClientRect().y - 4;
    feed.scrollTop += spaceY - feed.getBoundingClientRect().y + 2 * feed.clientHeight;
  });
  await phone.page.waitForTimeout(2000);

  expect(await cards.count()).toBeLessThan(15);
});

test('a profile shows "Follows you" and the dishes both rated, and following updates its count', async () => {
  const { member, friend, place } = await createFollower();
  await member.publishReview({ placeId: place.id, dishName: 'Paella' });
  const phone = await openPhone({ member: friend, path: `/s/profile/${member.id}` });
  await phone.expectText('Follows you');
  await phone.expectText('You both rated');

  await phone.tapButton('Follow Diego');
  await phone.tapButton('1 Follower');

  await phone.expectText(`@${friend.handle}`);
});

test('a like made while the next page loads is kept', async () => {
  const { member, friend, place } = await createFollower();
  for (let index = 0; index < 20; index += 1)
    await publishWithoutUpload(server, friend, { placeId: place.id, dishName: `Tapa ${index}` });
  const phone = await openPhone({ member });
  const { heldRoute } = await holdRequest(phone, /cursor=/);
  await scrollToText(phone, 'Tapa 0');
  const likeButton = phone.getByTestId('review-card').filter({ hasText: 'Tapa 0' }).getByRole('checkbox');
  await Promise.all([phone.page.waitForResponse('**/like'), likeButton.click()]);

  await (await heldRoute).continue();
  await scrollToText(phone, 'Paella');

  expect(await likeButton.isChecked()).toBe(true);
});
