import type { Locator, Route } from 'playwright-core';
import { moveNorth } from '../../support/client';
import { createPhoto } from '../../support/photos';
import type { TestMember, TestServer } from '../../support/server';
import { PHONE_POSITION } from './app';
import type { Phone } from './phone';

/** Publishes a review through the API, at a new place `distanceKm` north of the phone. */
export async function publishNearby(
  author: TestMember,
  { distanceKm = 0.2, placeName = 'Bar Candil', ...fields }: Record<string, any> = {},
) {
  const place = await author.createPlace({ name: placeName, ...moveNorth(PHONE_POSITION, distanceKm) });
  return { place, ...(await author.publishReview({ placeId: place.id, ...fields })) };
}

/** Publishes one dish per name and returns their ids. */
export async function publishDishes(author: TestMember, dishNames: string[]): Promise<string[]> {
  const dishIds = [];
  for (const dishName of dishNames) dishIds.push((await publishNearby(author, { dishName })).dish.id);
  return dishIds;
}

export async function createList(owner: TestMember, dishNames: string[], fields: object = {}) {
  const list = await owner.post('/lists', { title: 'Sunday plans', ...fields });
  for (const dishId of await publishDishes(owner, dishNames))
    await owner.put(`/lists/${list.id}/items/${dishId}`);
  return list;
}

export const listOwnReviews = async (member: TestMember): Promise<any[]> =>
  (await member.get(`/users/${member.id}/reviews`)).items;

/** Returns the lines of each element that match `pattern`, in screen order. */
export async function readMatches(locator: Locator, pattern: RegExp): Promise<string[]> {
  return (await locator.allInnerTexts()).flatMap((text) => pattern.exec(text)?.[0] ?? []);
}

/** Keeps the first request to `url` from the server. `heldRoute` resolves when the app makes it. */
export async function holdRequest({ page }: Phone, url: string | RegExp) {
  let resolveRoute: (route: Route) => void;
  const heldRoute = new Promise<Route>((resolve) => (resolveRoute = resolve));
  let requestCount = 0;
  await page.route(url, (route) => (++requestCount === 1 ? resolveRoute(route) : route.fallback()));
  return { heldRoute };
}

export async function requestCode(phone: Phone, email: string) {
  await phone.fillField('Email', email);
  await phone.tapButton('Send code');
  await phone.expectText('Enter your code');
}

/** Completes the sign-in page that is on screen. */
export async function signIn(phone: Phone, server: TestServer, email: string) {
  await requestCode(phone, email);
  await phone.fillField('Code', server.inbox.listMessages(email)[0].code);
  await phone.tapButton('Continue');
}

export async function signUp(phone: Phone, server: TestServer, handle: string) {
  await signIn(phone, server, `${handle}@example.test`);
  await phone.fillField('Handle', handle);
  await phone.getByRole('checkbox', /I accept/).click();
  await phone.tapButton('Start tasting');
}

export async function searchFor(phone: Phone, text: string) {
  await phone.tapTab('Search');
  await phone.fillField('What are you craving?', text);
}

export async function openSettings(phone: Phone) {
  await phone.tapTab('Profile');
  await phone.tapButton('Settings');
}

export async function chooseMenuAction(phone: Phone, label: string | RegExp) {
  await phone.tapButton('More options');
  await phone.tapButton(label);
}

export async function pickFile(phone: Phone, buffer: Buffer) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tapButton('Library')]);
  await chooser.setFiles({ name: 'dish.jpg', mimeType: 'image/jpeg', buffer });
}

export async function addPhoto(phone: Phone, buffer?: Buffer) {
  await pickFile(phone, buffer ?? (await createPhoto({ width: 600, height: 400 })));
  await phone.tapButton('Use photo');
  await phone.expectNoText('Frame your photo');
}

export async function addNewPlace(phone: Phone, name: string) {
  await phone.tapButton('Choose a place');
  await phone.tapButton('Add a new place');
  await phone.fillField('Name', name);
  await phone.tapButton('Add place');
}

/** Fills everything but the place on the Post form that is on screen. */
export async function fillDish(
  phone: Phone,
  {
    dishName = 'Tarta de queso',
    price = '5.50',
    verdict = 'Perfect',
    photo = undefined as Buffer | undefined,
  } = {},
) {
  await addPhoto(phone, photo);
  await phone.fillField('Dish', dishName);
  await phone.getByRole('radio', verdict).click();
  await phone.fillField('Price', price);
}

/** Opens the Post tab and fills it, choosing the existing place "Bar Candil". */
export async function fillPost(phone: Phone, dish?: Parameters<typeof fillDish>[1]) {
  await phone.tapTab('Post');
  await phone.tapButton('Choose a place');
  await phone.tapButton(/Bar Candil/);
  await fillDish(phone, dish);
}

export async function publishPost(phone: Phone) {
  await phone.tapButton('Publish');
  await phone.expectText('Published!');
}

/** Drags with one finger from `startX` points right of the center of `source`. */
export async function dragByTouch(
  { context, page }: Phone,
  source: Locator,
  { startX = 0, deltaX = 0, deltaY = 0 },
) {
  const stepCount = 15;
  await source.hover();
  const box = await source.boundingBox();
  const session = await context.newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const point = {
      x: box.x + box.width / 2 + startX + (deltaX * step) / stepCount,
      y: box.y + box.height / 2 + (deltaY * step) / stepCount,
    };
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [point],
    });
    await page.waitForTimeout(step === 0 || step === stepCount ? 300 : 40);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
