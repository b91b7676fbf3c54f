import { randomBytes, randomUUID } from 'node:crypto';
import { S3 } from '@aws-sdk/client-s3';
import { createS3PhotoStore } from '@platazo/backend/adapters/s3-photo-store';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { useTestServer } from '../support/server';

const {
  TEST_S3_ENDPOINT: endpoint = '',
  TEST_S3_ACCESS_KEY_ID: accessKeyId = '',
  TEST_S3_SECRET_ACCESS_KEY: secretAccessKey = '',
} = process.env;

describe.runIf(endpoint && accessKeyId && secretAccessKey)('on the store at TEST_S3_ENDPOINT', () => {
  const region = 'us-east-1';
  const bucket = `platazo-test-${randomUUID()}`;
  const options = { endpoint, region, bucket, accessKeyId, secretAccessKey };
  const client = new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
  });
  const photoStore = createS3PhotoStore(options);

  async function listKeys(): Promise<string[]> {
    const { Contents: objects = [] } = await client.listObjectsV2({ Bucket: bucket });
    return objects.map((object) => String(object.Key));
  }

  beforeAll(() => client.createBucket({ Bucket: bucket }));
  afterEach(async () => {
    for (const key of await listKeys()) await photoStore.delete(key);
  });
  afterAll(() => client.deleteBucket({ Bucket: bucket }));
  const server = useTestServer({ adapters: { photoStore } });

  test('reads back the bytes that were written', async () => {
    const content = randomBytes(300_000);
    await photoStore.write('ab/photo.webp', content);
    expect((await photoStore.read('ab/photo.webp'))?.equals(content)).toBe(true);
  });

  test('a missing key reads as null', async () => {
    expect(await photoStore.read('ab/missing.webp')).toBeNull();
  });

  test('deleting a missing key succeeds', async () => {
    await expect(photoStore.delete('ab/missing.webp')).resolves.toBeUndefined();
  });

  test.each([{ secretAccessKey: 'mistyped' }, { bucket: `${bucket}-typo` }])(
    'a wrong setting is an error, not a missing photo (%#)',
    async (wrongOption) => {
      await expect(
        createS3PhotoStore({ ...options, ...wrongOption }).read('ab/photo.webp'),
      ).rejects.toThrow();
    },
  );

  test('a published photo is served by the API', async () => {
    const { review } = await (await server.createMember()).publishReview();
    const { bytes } = await server.guest.send('GET', review.photoUrl);
    expect(new URL(review.photoUrl).origin).toBe(server.url);
    expect((await sharp(bytes).metadata()).format).toBe('webp');
  });

  test('deleting a review deletes its objects', async () => {
    const member = await server.createMember();
    const { review } = await member.publishReview();
    expect(await listKeys()).toHaveLength(3);
    await member.delete(`/reviews/${review.id}`);
    await expect.poll(listKeys).toEqual([]);
  });
});
