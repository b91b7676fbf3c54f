import { expect, test } from 'vitest';
import { useApp } from './support/app';
import {
  addNewPlace,
  chooseMenuAction,
  createList,
  dragByTouch,
  fillDish,
  listOwnReviews,
  publishDishes,
  publishNearby,
  publishPost,
  readMatches,
  searchFor,
} from './support/flows';

const { server, openPhone } = useApp({
  adapters: { translator: { translate: async () => 'Very creamy and not too sweet.' } },
});

test('acceptance 1, guest browsing: Map shows pins, and Post prompts sign-in', async () => {
  await publishNearby(await server.createMember());
  const phone = await openPhone({ isFreshInstall: true });

  await phone.tapButton('Continue as guest');
  await phone.tapTab('Map');
  await expect.poll(() => phone.getByTestId('map-pin').count()).toBe(1);

  await phone.tapTab('Post');
  await phone.expectText('Sign in to post a dish');
});

test('acceptance 2, posting a review: it shows in the profile, and the dish has 1 review and a score of 2.33', async () => {
  const phone = await openPhone({ member: await server.createMember() });

  await phone.tapTab('Post');
  await addNewPlace(phone, 'Dulce Pez');
  await fillDish(phone, { dishName: 'Tarta de queso', price: '5.50', verdict: 'Perfect' });
  await publishPost(phone);

  await phone.tapTab('Profile');
  await phone.tapButton('Tarta de queso: Perfect');
  await phone.tapButton('Tarta de queso');
  await phone.expectText('Score 2.33 of 3');
  await phone.expectText(/^1 review$/);
  await phone.expectText('€5.50');
});

test('acceptance 3, missing photo: publishing is blocked and the photo field is highlighted', async () => {
  const member = await server.createMember();
  const phone = await openPhone({ member });
  await phone.tapTab('Post');
  await addNewPlace(phone, 'Dulce Pez');
  await phone.fillField('Dish', 'Tarta de queso');
  await phone.getByRole('radio', 'Perfect').click();
  await phone.fillField('Price', '5.50');

  await phone.tapButton('Publish');

  await phone.expectText('Add a photo of the dish.');
  expect(
    await phone.getByTestId('photo-field').evaluate((field) => getComputedStyle(field).borderColor),
  ).toBe('rgb(227, 106, 97)');
  expect(await listOwnReviews(member)).toEqual([]);
});

test('acceptance 4, dietary filter: only vegan dishes show until the chip is toggled off', async () => {
  const member = await server.createMember({ dietPrefs: ['vegan'] });
  await publishNearby(member, { dishName: 'Beet burger', dietTags: ['vegan'], verdict: 'perfect' });
  await publishNearby(member, { dishName: 'Beef burger' });
  const phone = await openPhone({ member });
  const readResults = () => readMatches(phone.getByTestId('dish-card'), /\w+ burger/);

  await searchFor(phone, 'burger');
  await expect.poll(readResults).toEqual(['Beet burger']);

  await phone.getByRole('checkbox', 'Vegan').click();
  await expect.poll(readResults).toEqual(['Beet burger', 'Beef burger']);
});

test('acceptance 5, radius limit: a 5 km search finds the dish at 3 km and not the one at 8 km', async () => {
  const author = await server.createMember();
  await publishNearby(author, { dishName: 'Ramen shio', distanceKm: 3 });
  await publishNearby(author, { dishName: 'Ramen miso', distanceKm: 8 });
  const phone = await openPhone();

  await searchFor(phone, 'ramen');

  await phone.expectText('Within 5 km');
  await expect.poll(() => readMatches(phone.getByTestId('dish-card'), /Ramen \w+/)).toEqual(['Ramen shio']);
});

test('acceptance 6, list reordering: C dragged to the top stays there after a relaunch', async () => {
  const member = await server.createMember();
  const list = await createList(member, ['Dish A', 'Dish B', 'Dish C']);
  const phone = await openPhone({ member, path: `/s/list/${list.id}` });

  await dragByTouch(phone, phone.getByTestId('drag-handle').nth(2), { deltaY: -200 });
  await expect.poll(async () => (await member.get(`/lists/${list.id}`)).items[0].dish.name).toBe('Dish C');
  await phone.relaunch(`/s/list/${list.id}`);

  await expect
    .poll(() => readMatches(phone.getByTestId('dish-row'), /Dish \w/))
    .toEqual(['Dish C', 'Dish A', 'Dish B']);
});

test("acceptance 7, private list: it is not shown on its owner's profile to another user", async () => {
  const owner = await server.createMember();
  await createList(owner, [], { title: 'Open secrets', visibility: 'public' });
  const list = await createList(owner, [], { title: 'Guilty pleasures', visibility: 'public' });
  const ownerPhone = await openPhone({ member: owner, path: `/s/list/${list.id}` });

  await chooseMenuAction(ownerPhone, 'Edit list');
  await ownerPhone.getByRole('radio', 'Private').click();
  await ownerPhone.tapButton('Save');
  await ownerPhone.expectNoText('Edit list');
  const visitorPhone = await openPhone({
    member: await server.createMember(),
    path: `/s/profile/${owner.id}`,
  });

  await visitorPhone.expectText('Open secrets');
  expect(await visitorPhone.getByText('Guilty pleasures').count()).toBe(0);
});

test('acceptance 8, Podium limit: a fourth dish prompts to replace one of the three', async () => {
  const member = await server.createMember();
  const [first, second, third, fourth] = await publishDishes(member, [
    'Dish A',
    'Dish B',
    'Dish C',
    'Dish D',
  ]);
  await member.put('/me/podium', { dishIds: [first, second, third] });
  const phone = await openPhone({ member, path: `/s/dish/${fourth}` });

  await phone.tapButton('Add to Podium');
  await phone.expectText('Choose the dish that Dish D replaces.');
  await phone.tapButton(/Dish B/);

  await phone.expectText('Now number 2 on your Podium');
  expect((await member.get('/me/podium')).podium.map((entry: any) => entry.dishId)).toEqual([
    first,
    fourth,
    third,
  ]);
});

test('acceptance 9, translation: English text appears, and shows again offline after a relaunch', async () => {
  const { review } = await publishNearby(await server.createMember(), {
    note: 'Está muy cremosa y no es demasiado dulce.',
  });
  const phone = await openPhone({ path: `/s/review/${review.id}` });

  await phone.tapButton('Translate');
  await phone.expectText('Very creamy and not too sweet.');

  await phone.waitForSavedCopy('Very creamy');
  await phone.setOffline(true);
  await phone.relaunch(`/s/review/${review.id}`);
  await phone.tapButton('Translate');
  await phone.expectText('Very creamy and not too sweet.');
});

test('acceptance 10, offline posting: the review is saved as a draft and publishes on reconnect', async () => {
  const member = await server.createMember();
  const phone = await openPhone({ member });
  await phone.tapTab('Post');
  await phone.setOffline(true);

  await addNewPlace(phone, 'Dulce Pez');
  await fillDish(phone);
  await phone.tapButton('Publish');
  await phone.expectText('Saved as a draft.');
  expect(await listOwnReviews(member)).toEqual([]);

  await phone.setOffline(false);
  await phone.expectText('Published!');
  expect(await listOwnReviews(member)).toMatchObject([
    { dish: { name: 'Tarta de queso' }, place: { name: 'Dulce Pez' } },
  ]);
});

test('acceptance 11, moderation: a hidden review leaves the feed and search, and the review count drops', async () => {
  const moderator = await server.createMember({ role: 'moderator' });
  const { review, dish } = await publishNearby(await server.createMember(), { dishName: 'Cheap watches' });
  await (
    await server.createMember()
  ).post('/reports', { targetType: 'review', targetId: review.id, reason: 'spam' });
  const phone = await openPhone({ member: moderator });
  await phone.expectText('Cheap watches');

  await phone.tapTab('Profile');
  await phone.tapButton(/Reports/);
  await phone.tapButton('Hide');
  await phone.expectText('The queue is clear.');
  await phone.tapButton('Back');

  await phone.tapTab('Feed');
  await phone.expectText('The table is empty');
  await searchFor(phone, 'cheap watches');
  await phone.expectText('Nothing within 5 km');
  expect((await server.guest.get(`/dishes/${dish.id}`)).reviewCount).toBe(0);
});
