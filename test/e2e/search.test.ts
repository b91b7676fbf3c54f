import { expect, test } from 'vitest';
import { useApp } from './support/app';
import { dragByTouch, publishNearby, readMatches, searchFor } from './support/flows';

const { server, openPhone } = useApp();
const BARCELONA = { lat: 41.3818, lng: 2.1685 };

test('a result card shows the photo, place, distance, price and verdict counts', async () => {
  await publishNearby(await server.createMember(), {
    dishName: 'Ramen shio',
    price: 12.9,
    verdict: 'perfect',
    distanceKm: 0.35,
  });
  const phone = await openPhone();

  await searchFor(phone, 'RAM');

  const card = phone.getByTestId('dish-card');
  expect(await card.innerText()).toMatch(/Ramen shio\s+Bar Candil\s+· 350\sm.*€12\.90/s);
  expect(await card.getByRole('img').getAttribute('aria-label')).toBe('Perfect: 1, Very Good: 0, Good: 0');
  await expect
    .poll(() => card.locator('img[src*="/media/"]').evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBe(288);
});

test.each([
  ['crokketas', 'Croquetas de jamón', /Showing results for “croquetas?”/],
  ['cheesecake', 'Tarta de queso', /Also showing “tarta de queso”/],
])('searching "%s" finds "%s" and says how', async (text, dishName, notice) => {
  await publishNearby(await server.createMember(), { dishName });
  const phone = await openPhone();

  await searchFor(phone, text);

  await phone.expectText(notice);
  expect(await phone.getByTestId('dish-card').innerText()).toContain(dishName);
});

test('with location denied, a postal code sets the area', async () => {
  const author = await server.createMember();
  const place = await author.createPlace({ ...BARCELONA, postalCode: '08001' });
  await author.publishReview({ placeId: place.id, dishName: 'Crema catalana' });
  const phone = await openPhone({ location: 'denied' });
  await phone.tapTab('Search');

  await phone.fillField('Town or postal code', '08001');
  await phone.tapButton(/Barcelona.*08001 · Spain/);

  await phone.expectText('Best in Barcelona');
  await phone.expectText('Crema catalana');
});

test('an unknown postal code says so and leaves the area unchanged', async () => {
  const phone = await openPhone();
  await phone.tapTab('Search');
  await phone.tapButton('Area: Madrid');

  await phone.fillField('Town or postal code', '00000');
  await phone.expectText('“00000” not found.');
  await phone.tapButton('Close');

  await phone.expectRole('button', 'Area: Madrid');
});

test('an empty search offers the radius that reaches the nearest match', async () => {
  await publishNearby(await server.createMember(), { dishName: 'Ramen miso', distanceKm: 8 });
  const phone = await openPhone();
  await searchFor(phone, 'ramen');
  await phone.expectRole('tab', 'Dishes');

  await phone.tapButton('Search within 10 km');

  await phone.expectText(/^Within 10 km/);
  await phone.expectText('Ramen miso');
});

test('an empty search names the filter that hides its matches', async () => {
  const member = await server.createMember({ dietPrefs: ['halal'] });
  await publishNearby(member, { dishName: 'Ramen miso' });
  const phone = await openPhone({ member });
  await searchFor(phone, 'ramen');

  await phone.tapButton('Remove filter: Diet');

  await phone.expectText('Ramen miso');
});

test('a top price and the cheapest sort narrow and order the results', async () => {
  const author = await server.createMember();
  await publishNearby(author, { dishName: 'Ramen shio', price: 12, verdict: 'perfect' });
  await publishNearby(author, { dishName: 'Ramen miso', price: 9, verdict: 'good' });
  await publishNearby(author, { dishName: 'Ramen wagyu', price: 28 });
  const phone = await openPhone();
  await searchFor(phone, 'ramen');
  // The scope tabs arrive with the results and move the chips down.
  await phone.expectRole('button', 'Best match');

  await phone.tapButton('Price');
  await phone.fillField('Another amount', '12,50');
  await phone.tapButton('Apply');
  await phone.tapButton('Best match');
  await phone.getByRole('radio', 'Cheapest').click();

  await expect
    .poll(() => readMatches(phone.getByTestId('dish-card'), /Ramen \w+/))
    .toEqual(['Ramen miso', 'Ramen shio']);
});

test('"People I follow" keeps the dishes they rated, and the card says how', async () => {
  const [member, friend] = [
    await server.createMember(),
    await server.createMember({ displayName: 'Lucía Marín' }),
  ];
  await member.put(`/users/${friend.id}/follow`);
  await publishNearby(friend, { dishName: 'Ramen shio', verdict: 'perfect' });
  await publishNearby(await server.createMember(), { dishName: 'Ramen miso' });
  const phone = await openPhone({ member });
  await searchFor(phone, 'ramen');

  await phone.getByRole('checkbox', 'People I follow').click();

  await expect
    .poll(() => phone.getByTestId('dish-card').allInnerTexts())
    .toEqual([expect.stringContaining('Lucía says Perfect')]);
});

test('a search whose result was opened is offered again under Recent', async () => {
  await publishNearby(await server.createMember(), { dishName: 'Ramen shio' });
  const phone = await openPhone();
  await searchFor(phone, 'ramen');
  await phone.getByTestId('dish-card').click();

  await phone.relaunch();
  await phone.tapTab('Search');
  await phone.tapButton('ramen');

  expect(await phone.getByRole('textbox').inputValue()).toBe('ramen');
});

test('a place found by name lists its dishes by score', async () => {
  const author = await server.createMember();
  const { place } = await publishNearby(author, {
    dishName: 'Dish B',
    verdict: 'good',
    placeName: 'Casa Ramón',
  });
  await author.publishReview({ placeId: place.id, dishName: 'Dish A', verdict: 'perfect' });
  const phone = await openPhone();
  await searchFor(phone, 'ramon');

  await phone.tapTab('Places');
  await phone.tapButton(/^Casa Ramón/);

  await expect
    .poll(() => readMatches(phone.getByTestId('dish-row'), /Dish \w/))
    .toEqual(['Dish A', 'Dish B']);
});

test("swiping a dish's carousel moves to the next photo", async () => {
  const { place, dish } = await publishNearby(await server.createMember());
  await (await server.createMember()).publishReview({ placeId: place.id });
  const phone = await openPhone({ path: `/s/dish/${dish.id}` });
  await phone.expectText('1 / 2');

  await dragByTouch(phone, phone.getByRole('button', 'View photo').first(), { startX: 150, deltaX: -300 });

  await phone.expectText('2 / 2');
});

test("a map pin opens a sheet of the place's top dishes", async () => {
  await publishNearby(await server.createMember(), { dishName: 'Tortilla jugosa' });
  const phone = await openPhone();
  await phone.tapTab('Map');

  await phone.tapButton('Bar Candil');

  expect(await phone.getByTestId('dish-row').innerText()).toContain('Tortilla jugosa');
});

test("the map's list shows the results of the Search text", async () => {
  const author = await server.createMember();
  await publishNearby(author, { dishName: 'Ramen shio' });
  await publishNearby(author, { dishName: 'Tortilla jugosa' });
  const phone = await openPhone();
  await searchFor(phone, 'ramen');

  await phone.tapTab('Map');
  await phone.tapButton('Show as a list');

  await expect.poll(() => readMatches(phone.getByTestId('dish-card'), /^.+/)).toEqual(['Ramen shio']);
});

test('the list replaces a map that fails to load', async () => {
  await publishNearby(await server.createMember(), { dishName: 'Tortilla jugosa' });
  const phone = await openPhone();
  await phone.page.route('**/dev/map/style.json', () => undefined);

  await phone.tapTab('Map');

  await phone.expectText("The map isn't available");
  expect(await phone.getByTestId('dish-card').innerText()).toContain('Tortilla jugosa');
});

test('with no position, the map opens on the busiest area', async () => {
  const author = await server.createMember();
  await author.publishReview({ placeId: (await author.createPlace({ name: 'Can Jordi', ...BARCELONA })).id });
  const phone = await openPhone({ location: 'denied' });

  await phone.tapTab('Map');

  expect(await phone.getByTestId('map-pin').getAttribute('aria-label')).toBe('Can Jordi');
});
