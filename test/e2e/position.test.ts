import { expect, test } from 'vitest';
import { moveNorth } from '../support/client';
import { PHONE_POSITION } from './support/app';
import type { Phone } from './support/phone';
import { usePostingApp } from './support/posting';

const { openPhone, member, place } = usePostingApp();

/** Makes the device report `position` until the next launch, or no fix at all when it is null. */
function setDevicePosition({ page }: Phone, position: { lat: number; lng: number } | null) {
  return page.evaluate((fix) => {
    localStorage['preview-settings'] = JSON.stringify({
      ...JSON.parse(localStorage['preview-settings']),
      location: 'browser',
    });
    navigator.geolocation.getCurrentPosition = (onSuccess: any, onError: any) =>
      fix ? onSuccess({ coords: { latitude: fix.lat, longitude: fix.lng, accuracy: 10 } }) : onError();
  }, position);
}

async function openCommunityFeed(): Promise<Phone> {
  await member.publishReview({ placeId: place.id, dishName: 'Paella' });
  const phone = await openPhone({ member });
  await phone.expectText('Recent nearby');
  return phone;
}

/** The place picker asks the device for a new fix. */
async function openPlacePicker(phone: Phone) {
  await phone.tapTab('Post');
  await phone.tapButton('Choose a place');
}

test('a short walk does not reload Community', async () => {
  const phone = await openCommunityFeed();
  const requestedUrls: string[] = [];
  phone.page.on('request', (request) => requestedUrls.push(request.url()));

  await setDevicePosition(phone, moveNorth(PHONE_POSITION, 1.5));
  await openPlacePicker(phone);
  await phone.expectText(/1\.5\skm/);

  expect(requestedUrls.filter((url) => /community(?!.*limit=1)/.test(url))).toEqual([]);
});

test('with no signal and no fix, a new place can take the last position', async () => {
  const phone = await openCommunityFeed();
  await phone.setOffline(true);
  await setDevicePosition(phone, null);
  await openPlacePicker(phone);
  await phone.tapButton('Add a new place');
  await phone.fillField('Name', 'Bodega Nueva');

  await phone.tapButton('Use my last position');
  await phone.tapButton('Add place');

  await phone.expectRole('button', 'Bodega Nueva');
});

test('the place picker does not call a distant place nearby', async () => {
  const phone = await openCommunityFeed();
  await setDevicePosition(phone, moveNorth(PHONE_POSITION, 150));

  await openPlacePicker(phone);

  await phone.expectText('No place found.');
});
