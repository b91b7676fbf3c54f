import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createPhoto } from '../support/photos';
import { useTestServer, type TestMember } from '../support/server';
import { findOrphanedPhotoFiles } from '../support/stored-data';

const server = useTestServer({ log: { level: 'silent' } });
let member: TestMember;

beforeEach(async () => {
  member = await server.createMember();
});

afterEach(() => {
  vi.restoreAllMocks();
});

const getPhoto = (url: string, headers?: Record<string, string>) =>
  server.guest.send('GET', url, undefined, headers);

/** Makes every scheduled photo removal due, and waits until the job runner has finished them. */
async function runScheduledRemovals(): Promise<void> {
  const selectJobs = `select id from graphile_worker.jobs where task_identifier = 'remove_unused_photo'`;
  await server.query(`select graphile_worker.reschedule_jobs(array(${selectJobs}), run_at => now())`);
  await expect.poll(() => server.query(selectJobs)).toEqual([]);
}

describe('attaching', () => {
  test('only the uploader can attach a photo', async () => {
    const media = await (await server.createMember()).uploadPhoto();

    await expect(member.publishReview({ mediaId: media.id })).rejects.toThrow('media_not_found');
    await expect(member.patch('/me', { avatarMediaId: media.id })).rejects.toThrow('media_not_found');
  });

  test('a photo can be attached once', async () => {
    const media = await member.uploadPhoto();
    await member.patch('/me', { avatarMediaId: media.id });

    await expect(member.publishReview({ mediaId: media.id })).rejects.toThrow('media_in_use');
  });

  test('repeating an upload id keeps the first photo', async () => {
    const path = `/media?id=${randomUUID()}`;
    const media = (await member.sendPhoto(await createPhoto({ color: 'red' }), path)).body;
    const firstBytes = (await getPhoto(media.url)).bytes;

    const response = await member.sendPhoto(await createPhoto({ color: 'blue' }), path);

    expect(response.body).toEqual(media);
    expect((await getPhoto(media.url)).bytes).toEqual(firstBytes);
  });

  test("the id of another member's upload is refused", async () => {
    const media = await (await server.createMember()).uploadPhoto();

    expect((await member.sendPhoto(await createPhoto(), `/media?id=${media.id}`)).status).toBe(409);
  });
});

describe('removal', () => {
  test('the sweep removes unattached photos and spares attached ones', async () => {
    const unattachedMedia = await member.uploadPhoto();
    const { review } = await member.publishReview();

    await runScheduledRemovals();

    expect((await getPhoto(unattachedMedia.url)).status).toBe(404);
    expect((await getPhoto(review.photoUrl)).status).toBe(200);
    expect(await findOrphanedPhotoFiles(server)).toEqual([]);
  });

  test('deleting a review deletes its files', async () => {
    const { review } = await member.publishReview();

    await member.delete(`/reviews/${review.id}`);

    expect(await server.query('select from media where owner_id = $1', [member.id])).toEqual([]);
    await expect.poll(() => findOrphanedPhotoFiles(server)).toEqual([]);
  });
});

describe('caching', () => {
  test('devices may cache a photo, and shared caches may not', async () => {
    const { headers } = await getPhoto((await member.uploadPhoto()).url);

    expect(headers.get('cache-control')).toBe('private, max-age=604800, immutable');
  });

  test('revalidation answers 304 until the photo is deleted', async () => {
    const { review } = await member.publishReview();
    const headers = { 'if-none-match': String((await getPhoto(review.photoUrl)).headers.get('etag')) };
    expect((await getPhoto(review.photoUrl, headers)).status).toBe(304);

    await member.delete(`/reviews/${review.id}`);

    expect((await getPhoto(review.photoUrl, headers)).status).toBe(404);
  });
});

describe('when storage fails once', () => {
  const failOnce = (method: 'read' | 'write' | 'delete') =>
    vi.spyOn(server.context.photoStore, method).mockRejectedValueOnce(new Error('Storage is down.'));
  const STORAGE_ERROR = { status: 503, body: { code: 'storage_unavailable' } };

  test('an upload answers 503 and its retry succeeds', async () => {
    const path = `/media?id=${randomUUID()}`;
    failOnce('write');
    expect(await member.sendPhoto(await createPhoto(), path)).toMatchObject(STORAGE_ERROR);

    const media = (await member.sendPhoto(await createPhoto(), path)).body;

    expect((await getPhoto(media.url)).status).toBe(200);
  });

  test('a download answers an uncacheable 503 and its retry succeeds', async () => {
    const { url } = await member.uploadPhoto();
    failOnce('read');

    const response = await getPhoto(url);

    expect(response).toMatchObject(STORAGE_ERROR);
    expect(response.headers.get('cache-control')).toBe('no-store');
    expect((await getPhoto(url)).status).toBe(200);
  });

  test('the removal of files is retried', async () => {
    const { review } = await member.publishReview();
    await runScheduledRemovals();
    failOnce('delete');

    await member.delete(`/reviews/${review.id}`);

    await expect.poll(() => findOrphanedPhotoFiles(server)).toEqual([]);
  });
});
