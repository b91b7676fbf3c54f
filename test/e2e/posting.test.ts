import { expect, test } from 'vitest';
import {
  addNewPlace,
  addPhoto,
  chooseMenuAction,
  fillPost,
  holdRequest,
  listOwnReviews,
  publishPost,
} from './support/flows';
import type { Phone } from './support/phone';
import { usePostingApp } from './support/posting';

const { server, openPhone, member, place } = usePostingApp();

/** Returns a function that reads how many taps the page has received since this call. */
async function startCountingTaps({ page }: Phone) {
  await page.evaluate('window.tapCount = 0; addEventListener("pointerdown", () => window.tapCount++, true)');
  return () => page.evaluate('window.tapCount');
}

async function takePhoto(phone: Phone) {
  await phone.tapButton('Camera');
  await phone.page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await phone.tapButton('Take the photo');
  await phone.tapButton('Use photo');
}

test('reviewing from Dish detail takes six taps and the price', async () => {
  const { dish } = await (await server.createMember()).publishReview({ placeId: place.id });
  const phone = await openPhone({ member, path: `/s/dish/${dish.id}` });
  const readTapCount = await startCountingTaps(phone);

  await phone.tapButton('Review this dish');
  await takePhoto(phone);
  await phone.getByRole('radio', 'Perfect').click();
  await phone.fillField('Price', '4');
  await publishPost(phone);

  expect(await readTapCount()).toBe(6);
});

test('a new dish at a nearby place takes eight taps, a name and a price', async () => {
  const phone = await openPhone({ member });
  const readTapCount = await startCountingTaps(phone);

  await phone.tapTab('Post');
  await takePhoto(phone);
  await phone.tapButton('Choose a place');
  await phone.tapButton(/Bar Candil/);
  await phone.fillField('Dish', 'Vermut de grifo');
  await phone.getByRole('radio', 'Good').click();
  await phone.fillField('Price', '2,80');
  await publishPost(phone);

  expect(await readTapCount()).toBe(8);
});

test.each([
  [' 5,5 € ', 5.5],
  ['1.250,50', 1250.5],
  ['0', 0],
])('the price "%s" is published as %d', async (price, expectedPrice) => {
  const phone = await openPhone({ member });

  await fillPost(phone, { price });
  await publishPost(phone);

  expect(await listOwnReviews(member)).toMatchObject([{ price: expectedPrice, currency: 'EUR' }]);
});

test.each([
  ['', 'Enter the price.'],
  ['10000,01', 'The highest price is 10,000.'],
  ['1.250', 'Are those decimals or thousands?'],
])('the price "%s" is refused with "%s"', async (price, message) => {
  const phone = await openPhone({ member });
  await phone.tapTab('Post');

  await phone.fillField('Price', price);
  await phone.tapButton('Publish');

  await phone.expectText(message);
});

test('an ambiguous price offers both readings', async () => {
  const phone = await openPhone({ member });
  await phone.tapTab('Post');
  await phone.fillField('Price', '1.250');
  await phone.expectRole('button', '€1.25');

  await phone.tapButton('€1,250.00');

  expect(await phone.getByRole('textbox', 'Price').inputValue()).toBe('1250');
});

test('a note of 499 letters and one emoji is accepted, and one more letter is refused', async () => {
  const note = `${'a'.repeat(499)}\u{1F469}\u200D\u{1F373}`;
  const phone = await openPhone({ member });
  await fillPost(phone);

  await phone.fillField('Note', `${note}a`);
  await phone.tapButton('Publish');
  await phone.expectText('Note: use at most 500 characters.');
  await phone.fillField('Note', note);
  await publishPost(phone);

  expect(await listOwnReviews(member)).toMatchObject([{ note }]);
});

test('the cuisine is suggested from the name', async () => {
  const phone = await openPhone({ member });

  await fillPost(phone, { dishName: 'Ramen tonkotsu' });
  await phone.expectRole('button', 'Cuisine: Japanese');
  await publishPost(phone);

  expect(await listOwnReviews(member)).toMatchObject([{ cuisine: 'japanese' }]);
});

test("a poster can deny a dish's diet tag, which is never ticked for them", async () => {
  await (
    await server.createMember()
  ).publishReview({ placeId: place.id, dishName: 'Tarta de queso', dietTags: ['gluten_free'] });
  const phone = await openPhone({ member });
  await fillPost(phone);

  await phone.getByRole('checkbox', 'Not gluten-free').click();
  await publishPost(phone);

  expect(await listOwnReviews(member)).toMatchObject([{ dietTags: [], deniedDietTags: ['gluten_free'] }]);
});

test('a similar place within 50 m is suggested instead of a new one', async () => {
  const phone = await openPhone({ member });
  await phone.tapTab('Post');

  await addNewPlace(phone, 'Restaurante El Candil');
  await phone.expectText('A place with a similar name is already here.');
  await phone.tapButton(/^Bar Candil/);

  await phone.expectRole('button', 'Bar Candil');
  expect(await server.query('select name from places')).toEqual([{ name: 'Bar Candil' }]);
});

test('posting the same dish again replaces the earlier review after a prompt', async () => {
  await member.publishReview({ placeId: place.id, dishName: 'Tarta de queso', verdict: 'good' });
  const phone = await openPhone({ member });
  await fillPost(phone, { dishName: 'TARTA DE QUESO', verdict: 'Perfect' });

  await phone.tapButton('Publish');
  await phone.tapButton('Replace my review');

  await phone.expectText('Published!');
  expect(await listOwnReviews(member)).toMatchObject([{ verdict: 'perfect' }]);
});

test('editing the photo and verdict keeps the id and a price of 4.35', async () => {
  const { review } = await member.publishReview({ placeId: place.id, price: 4.35, verdict: 'good' });
  const phone = await openPhone({ member, path: `/s/review/${review.id}` });

  await chooseMenuAction(phone, 'Edit review');
  await phone.tapButton('Change photo');
  await addPhoto(phone);
  await phone.getByRole('radio', 'Perfect').click();
  await phone.tapButton('Save changes');

  await phone.expectText(/edited/);
  const [editedReview] = await listOwnReviews(member);
  expect(editedReview).toMatchObject({ id: review.id, price: 4.35, verdict: 'perfect' });
  expect(editedReview.photoUrl).not.toBe(review.photoUrl);
});

test('leaving an edit with unsaved changes asks first', async () => {
  const { review } = await member.publishReview({ placeId: place.id });
  const phone = await openPhone({ member, path: `/s/review/${review.id}` });
  await chooseMenuAction(phone, 'Edit review');
  await phone.fillField('Note', 'Better the second time');

  await phone.tapButton('Back');
  await phone.tapButton('Cancel');

  expect(await phone.getByRole('textbox', 'Note').inputValue()).toBe('Better the second time');
});

test('a deleted review leaves the feed', async () => {
  await member.publishReview({ placeId: place.id });
  const phone = await openPhone({ member });

  await chooseMenuAction(phone, 'Delete review');
  await phone.tapButton('Delete');

  await phone.expectText('The table is empty');
  expect(await listOwnReviews(member)).toEqual([]);
});

test('the Post tab offers a blank form on return after publishing', async () => {
  const phone = await openPhone({ member });
  await fillPost(phone);
  await publishPost(phone);

  await phone.tapTab('Feed');
  await phone.tapTab('Post');

  expect(await phone.getByRole('textbox', 'Dish').inputValue()).toBe('');
});

test('reviewing a dish again after going back continues the same draft', async () => {
  const { dish } = await (await server.createMember()).publishReview({ placeId: place.id });
  const phone = await openPhone({ member, path: `/s/dish/${dish.id}` });
  await phone.tapButton('Review this dish');
  await phone.fillField('Price', '4');
  await phone.tapButton('Back');

  await phone.tapButton('Review this dish');

  expect(await phone.getByRole('textbox', 'Price').inputValue()).toBe('4');
});

test('a new place that is confirmed late keeps what was typed meanwhile', async () => {
  const phone = await openPhone({ member });
  const { heldRoute } = await holdRequest(phone, '**/places');
  await phone.tapTab('Post');
  await addNewPlace(phone, 'Bodega Nueva');
  await phone.tapButton('Close');
  await phone.tapButton('Discard');
  await phone.tapButton('Close');
  await phone.fillField('Dish', 'Gilda');

  await (await heldRoute).abort();
  await phone.expectText('Bodega Nueva');

  expect(await phone.getByRole('textbox', 'Dish').inputValue()).toBe('Gilda');
});

test("a place added offline on a visitor's phone takes the local currency", async () => {
  const phone = await openPhone({ member, deviceRegion: 'US' });
  await phone.tapTab('Post');
  await phone.tapButton('Choose a place');
  await phone.expectText('Bar Candil');
  await phone.tapButton('Close');
  await phone.setOffline(true);

  await addNewPlace(phone, 'Bodega Nueva');

  await phone.expectRole('button', 'Currency: EUR');
});

test('an edit that moves a review to a place added offline asks about a similar place', async () => {
  const { review } = await member.publishReview();
  const phone = await openPhone({ member, path: `/s/review/${review.id}` });
  await chooseMenuAction(phone, 'Edit review');
  await phone.setOffline(true);
  await phone.tapButton(review.place.name);
  await phone.tapButton('Add a new place');
  await phone.fillField('Name', 'El Candil');
  await phone.tapButton('Add place');
  await phone.expectRole('button', 'El Candil');
  await phone.setOffline(false);

  await phone.tapButton('Save changes');
  await phone.tapButton(/^Bar Candil/);

  await expect.poll(() => listOwnReviews(member)).toMatchObject([{ place: { id: place.id } }]);
});
