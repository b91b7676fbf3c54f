import { getSizedPhotoUrl, LIMITS, PHOTO_SIZES, type PhotoSize } from '@platazo/contract';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { beforeAll, describe, expect, test } from 'vitest';
import { createPhoto } from '../support/photos';
import { useTestServer, type TestMember } from '../support/server';

const server = useTestServer({ log: { level: 'silent' } });
let member: TestMember;

beforeAll(async () => {
  member = await server.createMember();
});

const RED = [255, 0, 0];
const YELLOW = [255, 255, 0];
const BLUE = [0, 0, 255];
const WHITE = [255, 255, 255];
const UPRIGHT_QUADRANTS = [RED, YELLOW, BLUE, WHITE];

/** `colors` lists the quadrants in reading order. */
function createQuadrantImage(colors = UPRIGHT_QUADRANTS) {
  return sharp(Buffer.from(colors.flat()), { raw: { width: 2, height: 2, channels: 3 } }).resize(200, 200, {
    kernel: 'nearest',
  });
}

async function downloadPhoto(url: string, size: PhotoSize = 'large') {
  return sharp((await server.guest.send('GET', getSizedPhotoUrl(url, size))).bytes);
}

const downloadAllMetadata = (url: string) =>
  Promise.all(PHOTO_SIZES.map(async (size) => (await downloadPhoto(url, size)).metadata()));

/** Returns the channels of the four served quadrants, each rounded to 0 or 255. */
async function uploadAndReadQuadrants(content: Buffer): Promise<number[]> {
  const photo = await downloadPhoto((await member.uploadPhoto(content)).url);
  const channels = await photo.resize(2, 2, { fit: 'fill' }).raw().toBuffer();
  return [...channels].map((channel) => Math.round(channel / 255) * 255);
}

/** Rewrites the size in the frame header of a small JPEG, so that the file cannot be decoded. */
async function createJpegHeader(
  width: number,
  height: number,
  { progressive = false } = {},
): Promise<Buffer> {
  const jpeg = await createQuadrantImage().jpeg({ progressive }).toBuffer();
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
  jpeg.writeUInt16BE(height, frameOffset + 5);
  jpeg.writeUInt16BE(width, frameOffset + 7);
  return jpeg;
}

/** sharp cannot encode HEVC, so this relabels an AVIF file, which has the same container. */
async function createHeicHeader(): Promise<Buffer> {
  const avif = await createQuadrantImage().avif({ effort: 0 }).toBuffer();
  return Buffer.from(avif.toString('latin1').replaceAll('avif', 'heic'), 'latin1');
}

/** sharp cannot encode HDR, so this rewrites the `colr` box of an AVIF file to BT.2020 primaries and PQ transfer. */
async function createHdrAvif(color: number[]): Promise<Buffer> {
  const avif = await createQuadrantImage([color, color, color, color])
    .withIccProfile('srgb')
    .avif({ effort: 0, quality: 90 })
    .toBuffer();
  avif.set([...Buffer.from('colrnclx'), 0, 9, 0, 16, 0, 6, 0x80], avif.indexOf('colrrICC'));
  return avif;
}

describe('an accepted photo', () => {
  test('is served as 4:5 WebP in three sizes', async () => {
    const { url } = await member.uploadPhoto(await createPhoto({ width: 2000, height: 1500 }));

    expect(await downloadAllMetadata(url)).toMatchObject([
      { format: 'webp', width: 288, height: 360 },
      { format: 'webp', width: 640, height: 800 },
      { format: 'webp', width: 1080, height: 1350 },
    ]);
  });

  test('has a thumbhash of its colour', async () => {
    const media = await member.uploadPhoto(await createPhoto({ color: 'blue' }));

    const { review } = await member.publishReview({ mediaId: media.id });

    const { r, g, b } = thumbHashToAverageRGBA(Buffer.from(review.photoThumbhash, 'base64'));
    expect([r, g, b].map(Math.round)).toEqual([0, 0, 1]);
  });

  test.each([
    ['progressive JPEG', createQuadrantImage().jpeg({ progressive: true })],
    ['CMYK JPEG', createQuadrantImage().toColourspace('cmyk').jpeg()],
    ['16-bit PNG', createQuadrantImage().toColourspace('rgb16').png()],
    ['WebP', createQuadrantImage().webp()],
    ['AVIF', createQuadrantImage().avif({ effort: 0 })],
  ])('keeps its picture as a %s named .jpg', async (_format, image) => {
    expect(await uploadAndReadQuadrants(await image.toBuffer())).toEqual(UPRIGHT_QUADRANTS.flat());
  });

  test.each([
    [1, [RED, YELLOW, BLUE, WHITE]],
    [2, [YELLOW, RED, WHITE, BLUE]],
    [3, [WHITE, BLUE, YELLOW, RED]],
    [4, [BLUE, WHITE, RED, YELLOW]],
    [5, [RED, BLUE, YELLOW, WHITE]],
    [6, [YELLOW, WHITE, RED, BLUE]],
    [7, [WHITE, YELLOW, BLUE, RED]],
    [8, [BLUE, RED, WHITE, YELLOW]],
  ])('is upright with EXIF orientation %i', async (orientation, storedQuadrants) => {
    const jpeg = await createQuadrantImage(storedQuadrants).withMetadata({ orientation }).jpeg().toBuffer();

    expect(await uploadAndReadQuadrants(jpeg)).toEqual(UPRIGHT_QUADRANTS.flat());
  });

  test('is converted to sRGB from an HDR AVIF', async () => {
    // Pure red at 203 nits, which would be a dull brown if shown unconverted.
    const avif = await createHdrAvif([136, 83, 56]);

    const photo = await downloadPhoto((await member.uploadPhoto(avif)).url);

    const topLeftPixel = (await photo.raw().toBuffer()).subarray(0, 3);
    expect(topLeftPixel[0]).toBeGreaterThan(200);
    expect(Math.max(...topLeftPixel.subarray(1))).toBeLessThan(40);
  });

  test('is white where it was transparent', async () => {
    const png = await createQuadrantImage().ensureAlpha(0).png().toBuffer();

    expect(await uploadAndReadQuadrants(png)).toEqual([WHITE, WHITE, WHITE, WHITE].flat());
  });

  test.each([
    ['a dish', async (mediaId: string) => (await member.publishReview({ mediaId })).review.photoUrl],
    [
      'an avatar',
      async (mediaId: string) => (await member.patch('/me', { avatarMediaId: mediaId })).avatarUrl,
    ],
  ])('has no EXIF or XMP position in any size as %s', async (_use, attachPhoto) => {
    const jpeg = await createQuadrantImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 25/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"><GPSLatitude>40,25N</GPSLatitude></x:xmpmeta>')
      .jpeg()
      .toBuffer();
    expect(await sharp(jpeg).metadata()).toMatchObject({ exif: expect.anything(), xmp: expect.anything() });

    const url = await attachPhoto((await member.uploadPhoto(jpeg)).id);

    expect((await downloadAllMetadata(url)).filter(({ exif, xmp }) => exif || xmp)).toEqual([]);
  });
});

describe('a refused upload names its cause', () => {
  test.each([
    ['HEIC named .jpg', createHeicHeader, 415, 'HEIC'],
    ['GIF', () => createQuadrantImage().gif().toBuffer(), 415, 'GIF'],
    [
      'SVG',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'),
      400,
      'not a photo',
    ],
    ['an empty file', () => Buffer.alloc(0), 400, 'not a photo'],
    [
      'a truncated JPEG',
      async () => (await createQuadrantImage().jpeg().toBuffer()).subarray(0, -300),
      400,
      'damaged',
    ],
    ['one byte over the limit', () => Buffer.alloc(LIMITS.maxPhotoBytes + 1), 413, '20 MB'],
    ['far over the byte limit', () => Buffer.alloc(LIMITS.maxPhotoBytes * 1.5), 413, '20 MB'],
    ['111 megapixels', () => createJpegHeader(11_100, 10_000), 413, '110 megapixel'],
    [
      'a progressive JPEG of 60 megapixels',
      () => createJpegHeader(10_000, 6000, { progressive: true }),
      413,
      '42 megapixels',
    ],
    ['a thin strip', () => createPhoto({ width: 10, height: 101 }), 400, '10 times'],
  ])('%s', async (_description, createContent, status, cause) => {
    const response = await member.sendPhoto(await createContent());

    expect(response).toMatchObject({ status, body: { message: expect.stringContaining(cause) } });
  });

  test('a request without a file', async () => {
    await expect(member.post('/media')).rejects.toThrow('photo_missing');
  });
});
