import { SHARE_TARGETS } from '@platazo/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createPhoto } from '../support/photos';
import { useTestServer, type TestMember } from '../support/server';
import { createList } from '../support/lists';

const server = useTestServer();
let author: TestMember;

beforeEach(async () => {
  author = await server.createMember();
});

const requestPreview = (target: string, id: string, query = '') =>
  server.guest.send('GET', `/s/${target}/${id}/preview.jpg${query}`);

async function getPreview(target: string, id: string, query = '') {
  const response = await requestPreview(target, id, query);
  expect(response.status).toBe(200);
  return response.bytes;
}

async function publishPhoto(photo: Buffer, fields = {}) {
  return author.publishReview({ mediaId: (await author.uploadPhoto(photo)).id, ...fields });
}

async function getListPreview(title: string) {
  return getPreview('list', (await createList(author, [], { title })).id);
}

/** Counts the pixels that are close to pure green or pure blue, colours that the design never uses. */
async function countColorPixels(image: Buffer) {
  const pixels = await sharp(image).raw().toBuffer();
  const counts = { green: 0, blue: 0 };
  for (let offset = 0; offset < pixels.length; offset += 3) {
    if (pixels[offset] < 40 && pixels[offset + 1] > 220) counts.green += 1;
    if (pixels[offset] < 40 && pixels[offset + 2] > 220) counts.blue += 1;
  }
  return counts;
}

function spyOnPhotoReads() {
  const readPhoto = vi.spyOn(server.context.photoStore, 'read');
  onTestFinished(() => readPhoto.mockRestore());
  return readPhoto;
}

test('every preview is a 1200x630 JPEG under 300 KB, even with noisy photos and long names', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 200 } as const;
  const photo = await sharp({ create: { width: 504, height: 630, channels: 3, background: 'black', noise } })
    .jpeg()
    .toBuffer();
  const fields = { dishName: 'Ñ'.repeat(80), price: 9999.99, currency: 'KRW' };
  const published = await Promise.all([1, 2, 3, 4].map(() => publishPhoto(photo, fields)));
  const dishIds = published.map(({ dish }) => dish.id);
  const list = await createList(author, dishIds, { title: 'W'.repeat(60), description: 'W'.repeat(300) });
  await author.put('/me/podium', { dishIds: dishIds.slice(0, 3) });
  const ids = { dish: dishIds[0], review: published[0].review.id, list: list.id, profile: author.id };

  for (const target of SHARE_TARGETS) {
    const image = await getPreview(target, ids[target]);

    expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
    expect(image.length).toBeLessThan(300_000);
  }
});

test.each(['list', 'profile'])('the preview of a %s shows the photo of each dish', async (target) => {
  const { dish: greenDish } = await publishPhoto(await createPhoto({ color: '#00ff00' }));
  const { dish: blueDish } = await publishPhoto(await createPhoto({ color: '#0000ff' }));
  const collector = await server.createMember();
  const dishIds = [greenDish.id, blueDish.id];
  const list = await createList(collector, dishIds);
  await collector.put('/me/podium', { dishIds });

  const counts = await countColorPixels(await getPreview(target, target === 'list' ? list.id : collector.id));

  expect(Math.min(counts.green, counts.blue)).toBeGreaterThan(20_000);
});

test('the photo of a deleted review leaves a cached preview at once', async () => {
  const { dish, review } = await publishPhoto(await createPhoto({ color: '#0000ff' }));
  const list = await createList(author, [dish.id]);
  const previewBefore = await getPreview('list', list.id);

  await author.delete(`/reviews/${review.id}`);

  expect((await countColorPixels(previewBefore)).blue).toBeGreaterThan(0);
  expect((await countColorPixels(await getPreview('list', list.id))).blue).toBe(0);
});

test('the lang parameter changes the image', async () => {
  const { dish } = await author.publishReview();

  const spanishPreview = await getPreview('dish', dish.id, '?lang=es');

  expect(spanishPreview.equals(await getPreview('dish', dish.id, '?lang=en'))).toBe(false);
});

test.each([
  ['Tacos 🌮 al pastor 👩‍🍳', 'Tacos al pastor'],
  ['Phở', 'Pho'],
  ['寿司', 'Find the dish, not the restaurant.'],
])('the title "%s", which the fonts cannot draw, is drawn as "%s"', async (title, expectedTitle) => {
  const preview = await getListPreview(title);

  expect(preview.equals(await getListPreview(expectedTitle))).toBe(true);
});

test('any title gives an image', async () => {
  const titleArbitrary = fc.string({ unit: 'grapheme', maxLength: 50 }).map((text) => `<&"${text}`);

  const property = fc.asyncProperty(titleArbitrary, async (title) => {
    expect((await sharp(await getListPreview(title)).metadata()).format).toBe('jpeg');
  });

  await fc.assert(property, { seed: 1, numRuns: 15 });
});

test('concurrent and repeated requests share one render', async () => {
  const { dish } = await author.publishReview();
  const readPhoto = spyOnPhotoReads();

  await Promise.all([1, 2, 3, 4].map(() => getPreview('dish', dish.id)));
  await getPreview('dish', dish.id);

  expect(readPhoto).toHaveBeenCalledTimes(1);
});

test('a storage failure is not cached', async () => {
  const { dish } = await author.publishReview();
  spyOnPhotoReads().mockRejectedValueOnce(new Error('The photo store is unavailable.'));

  expect((await requestPreview('dish', dish.id)).status).toBe(503);
  expect((await requestPreview('dish', dish.id)).status).toBe(200);
});
