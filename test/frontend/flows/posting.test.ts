import { endpoints } from '@platazo/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createPhoto } from '../../support/photos';
import { fillField, findHeading, openTab, pressControl, useApp } from '../support/app';
import { takePictureAsync } from '../support/native/camera';
import { resetLocation } from '../support/native/location';
import { setConnected } from '../support/native/system';
import { writeCacheFile } from '../support/photos';
import { createMember, type Member } from '../support/server';

// Far from the fixtures, so that these reviews stay out of the other files' results.
const SEVILLE = { lat: 37.3891, lng: -5.9845 };

const { launchAsMember } = useApp();
let member: Member;
let placeName: string;

beforeEach(async () => {
  member = await createMember();
  placeName = `Bar ${member.account.handle}`;
  await member.api.call(endpoints.createPlace, { body: { name: placeName, ...SEVILLE, confirmNew: true } });
  resetLocation(SEVILLE);
  await launchAsMember(member);
  await openTab('Post');
});

async function pickFromLibrary(content: Uint8Array | string): Promise<void> {
  const asset = { uri: writeCacheFile(content), width: 0, height: 0 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await pressControl(/Library/);
}

async function fillDetails(): Promise<void> {
  await pressControl(/Choose a place/);
  await pressControl(new RegExp(placeName));
  await fillField('Dish', 'Salmorejo');
  await pressControl(/Perfect/, 'radio');
  await fillField('Price', '4,50');
}

async function fillFormWithLibraryPhoto(): Promise<void> {
  await pickFromLibrary(await createPhoto({ width: 403, height: 302 }));
  await pressControl('Use photo');
  await fillDetails();
}

async function listPublishedReviews() {
  return (await member.api.call(endpoints.listUserReviews, { params: { id: member.account.id }, query: {} }))
    .items;
}

test('publishes a review with a library photo', async () => {
  await fillFormWithLibraryPhoto();
  await pressControl('Publish');
  await findHeading('Published!');
  expect(await listPublishedReviews()).toMatchObject([
    { dish: { name: 'Salmorejo' }, place: { name: placeName }, verdict: 'perfect', price: 4.5 },
  ]);
});

test('publishes a review with a camera photo', async () => {
  takePictureAsync.mockResolvedValue({ uri: writeCacheFile(await createPhoto()) });
  await pressControl(/Camera/);
  fireEvent(await screen.findByTestId('camera-preview'), 'cameraReady');
  await pressControl('Take the photo');
  await pressControl('Use photo');
  await fillDetails();
  await pressControl('Publish');
  expect(await findHeading('Published!')).toBeOnTheScreen();
});

test('a review written offline publishes on reconnection after the cache directory is purged', async () => {
  await fillFormWithLibraryPhoto();
  act(() => setConnected(false));
  await pressControl('Publish');
  await screen.findByText(/It will publish by itself/);
  for (const file of new Directory(Paths.cache).list()) file.delete();

  act(() => setConnected(true));
  await findHeading('Published!');
  expect(await listPublishedReviews()).toHaveLength(1);
});

test('a photo that cannot be decoded shows a message and keeps the form', async () => {
  await fillField('Dish', 'Salmorejo');
  await pickFromLibrary('not an image');
  expect(await screen.findByText(/That photo could not be opened/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Dish')).toHaveDisplayValue('Salmorejo');
});
