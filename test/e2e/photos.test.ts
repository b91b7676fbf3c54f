import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createPhoto } from '../support/photos';
import { addPhoto, dragByTouch, pickFile } from './support/flows';
import type { Phone } from './support/phone';
import { usePostingApp } from './support/posting';

const { openPhone, member } = usePostingApp();

/** A blue picture whose top left quarter is red. */
async function createMarkedPhoto(width: number, height: number): Promise<Buffer> {
  const mark = await createPhoto({ width: width / 2, height: height / 2, color: 'red' });
  return sharp(await createPhoto({ width, height, color: 'blue' }))
    .composite([{ input: mark, gravity: 'northwest' }])
    .toBuffer();
}

/** Stores an upright picture the way a camera does for an EXIF orientation. */
async function storeWithOrientation(upright: Buffer, orientation: number): Promise<Buffer> {
  const inverseOrientation = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const tagged = await sharp(upright).withMetadata({ orientation: inverseOrientation }).toBuffer();
  return sharp(await sharp(tagged).autoOrient().toBuffer())
    .withMetadata({ orientation })
    .toBuffer();
}

/** Reads the file that the app would upload. */
async function readDraftPhoto(phone: Phone): Promise<Buffer> {
  const bytes = await phone
    .getByTestId('draft-photo')
    .locator('img')
    .evaluate(async (image: HTMLImageElement) => [
      ...new Uint8Array(await (await fetch(image.src)).arrayBuffer()),
    ]);
  return Buffer.from(bytes);
}

/** Returns the colors of the quarters, in reading order. */
async function readQuarterColors(photo: Buffer): Promise<string[]> {
  const reds = await sharp(photo).resize(2, 2, { fit: 'fill' }).extractChannel('red').raw().toBuffer();
  return [...reds].map((red) => (red > 127 ? 'red' : 'blue'));
}

async function openPostForm(options = {}) {
  const phone = await openPhone({ member, ...options });
  await phone.tapTab('Post');
  return phone;
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a JPEG with EXIF orientation %i is upright after the crop',
  async (orientation) => {
    const phone = await openPostForm();

    await addPhoto(phone, await storeWithOrientation(await createMarkedPhoto(400, 500), orientation));

    expect(await readQuarterColors(await readDraftPhoto(phone))).toEqual(['red', 'blue', 'blue', 'blue']);
  },
);

test('a large photo in another format becomes a 1080 by 1350 JPEG without its GPS tags', async () => {
  const original = await sharp(await createPhoto({ width: 3000, height: 2400 }))
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 25/1 0/1' } })
    .webp({ effort: 0 })
    .toBuffer();
  const phone = await openPostForm();

  await addPhoto(phone, original);

  const { format, width, height, exif } = await sharp(await readDraftPhoto(phone)).metadata();
  expect({ format, width, height, exif }).toEqual({
    format: 'jpeg',
    width: 1080,
    height: 1350,
    exif: undefined,
  });
});

test('dragging in the cropper chooses the part that is kept', async () => {
  const phone = await openPostForm();
  await pickFile(phone, await createMarkedPhoto(800, 500));

  await dragByTouch(phone, phone.getByTestId('crop-frame'), { deltaX: 190 });
  await phone.tapButton('Use photo');

  expect(await readQuarterColors(await readDraftPhoto(phone))).toEqual(['red', 'red', 'blue', 'blue']);
});

test('a photo that cannot be converted shows a message at the photo field and keeps the form', async () => {
  const phone = await openPostForm();
  await phone.fillField('Dish', 'Tarta de queso');

  await pickFile(phone, Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'));

  await phone.expectText('That photo could not be opened');
  expect(await phone.getByRole('textbox', 'Dish').inputValue()).toBe('Tarta de queso');
});

test('a denied camera explains itself and opens Settings', async () => {
  const phone = await openPostForm({ camera: 'denied' });

  await phone.tapButton('Camera');
  await phone.expectText('Camera access is off');
  await phone.tapButton('Open Settings');

  await phone.expectRole('dialog', 'System settings');
});
