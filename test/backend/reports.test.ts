import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { hideTarget, reportTarget } from '../support/moderation';
import { createPhoto } from '../support/photos';
import { useTestServer, type TestMember } from '../support/server';
import { connectSocket } from '../support/sockets';

const server = useTestServer();
let moderator: TestMember;
let reporter: TestMember;
let author: TestMember;

beforeAll(async () => {
  moderator = await server.createMember({ role: 'moderator' });
  reporter = await server.createMember();
});

beforeEach(async () => {
  author = await server.createMember();
  await server.query('truncate reports, moderation_log');
});

async function publishReportedReview(fields?: Record<string, unknown>) {
  const { review, dish } = await author.publishReview(fields);
  return { review, dish, report: await reportTarget(reporter, 'review', review.id) };
}

const listGroups = async (status = 'open') => (await moderator.get('/reports', { status })).items;

describe('reporting', () => {
  test('the preview keeps the text and photo that the reporter saw after an edit', async () => {
    const { review } = await publishReportedReview({ dishName: 'Flan', note: 'Buy followers here' });
    const reportedPhoto = await server.guest.send('GET', `${review.photoUrl}?size=small`);
    const newPhoto = await author.uploadPhoto(await createPhoto({ color: 'green' }));

    await author.patch(`/reviews/${review.id}`, {
      dishName: 'Natillas',
      note: 'Creamy',
      mediaId: newPhoto.id,
    });

    expect((await listGroups())[0].preview).toEqual({
      title: 'Flan',
      subtitle: review.place.name,
      text: 'Buy followers here',
      authorHandle: author.handle,
      photoUrl: `data:image/webp;base64,${reportedPhoto.bytes.toString('base64')}`,
    });
  });

  test('users, places, dishes and lists have previews', async () => {
    await author.patch('/me', { displayName: 'Ana', bio: 'Cook' });
    const place = await author.createPlace({ name: 'Bar Sol', address: 'Calle Mayor 1', city: 'Madrid' });
    const { dish } = await author.publishReview({ placeId: place.id, dishName: 'Flan' });
    const list = await author.post('/lists', {
      title: 'Sweet',
      description: 'Desserts',
      visibility: 'public',
    });

    await reportTarget(reporter, 'user', author.id);
    await reportTarget(reporter, 'place', place.id);
    await reportTarget(reporter, 'dish', dish.id);
    await reportTarget(reporter, 'list', list.id);

    const groups = await listGroups();
    expect(Object.fromEntries(groups.map((group: any) => [group.targetType, group.preview]))).toMatchObject({
      user: { title: 'Ana', text: 'Cook', authorHandle: author.handle, photoUrl: null },
      place: { title: 'Bar Sol', subtitle: 'Calle Mayor 1, Madrid' },
      dish: { title: 'Flan', subtitle: 'Bar Sol', photoUrl: expect.stringMatching(/^data:image\/webp/) },
      list: { title: 'Sweet', text: 'Desserts', authorHandle: author.handle },
    });
  });

  test('the same report sent three times at once is stored once', async () => {
    const reports = await Promise.all([1, 2, 3].map(() => reportTarget(reporter, 'user', author.id)));

    expect(reports).toEqual([reports[0], reports[0], reports[0]]);
    expect(await listGroups()).toMatchObject([{ reportCount: 1 }]);
  });

  test('a second report with another reason is stored too', async () => {
    await reportTarget(reporter, 'user', author.id);
    await reportTarget(reporter, 'user', author.id, { reason: 'impersonation' });

    expect(await listGroups()).toMatchObject([{ reportCount: 2 }]);
  });

  test('blocking the reporter does not prevent a report', async () => {
    await author.put(`/users/${reporter.id}/block`);

    expect(await reportTarget(reporter, 'user', author.id)).toMatchObject({ status: 'open' });
  });

  test('reporting a private list answers like reporting an unknown one', async () => {
    const list = await author.post('/lists', { title: 'Secret', visibility: 'private' });
    const sendReport = (targetId: string) =>
      reporter.send('POST', '/reports', { targetType: 'list', targetId, reason: 'spam' });

    const response = await sendReport(list.id);

    expect(response.status).toBe(404);
    expect(response.body).toEqual((await sendReport(randomUUID())).body);
  });
});

describe('the queue', () => {
  test('groups the reports of a target under the oldest and lists the newest five', async () => {
    const reportIds = [];
    for (let index = 0; index < 7; index += 1) {
      reportIds.push((await reportTarget(await server.createMember(), 'user', author.id)).id);
    }

    const newestReports = reportIds
      .slice(2)
      .reverse()
      .map((id) => ({ id }));
    expect(await listGroups()).toMatchObject([{ id: reportIds[0], reportCount: 7, reports: newestReports }]);
  });

  test('counts the targets that have open reports', async () => {
    await reportTarget(reporter, 'user', author.id);
    await reportTarget(moderator, 'user', author.id);
    await publishReportedReview();
    await moderator.post(`/reports/${(await publishReportedReview()).report.id}/dismiss`);

    expect(await moderator.get('/reports/count')).toEqual({ openCount: 2 });
  });

  test('pages open reports oldest first', async () => {
    const { report: olderReport } = await publishReportedReview();
    const { report: newerReport } = await publishReportedReview();

    const firstPage = await moderator.get('/reports', { limit: 1 });
    const secondPage = await moderator.get('/reports', { limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ id: olderReport.id }]);
    expect(secondPage).toMatchObject({ items: [{ id: newerReport.id }], nextCursor: null });
  });

  test('pages resolved reports by latest decision', async () => {
    const { report: hiddenReport } = await publishReportedReview();
    const { report: dismissedReport } = await publishReportedReview();
    await moderator.post(`/reports/${dismissedReport.id}/dismiss`);
    await moderator.post(`/reports/${hiddenReport.id}/hide`);

    const query = { status: 'resolved', limit: 1 };
    const firstPage = await moderator.get('/reports', query);
    const secondPage = await moderator.get('/reports', { ...query, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ id: hiddenReport.id, targetState: 'hidden' }]);
    expect(secondPage).toMatchObject({
      items: [{ id: dismissedReport.id, targetState: 'visible' }],
      nextCursor: null,
    });
  });

  test('keeps the report of a target that its author has deleted', async () => {
    const { review } = await publishReportedReview({ note: 'Spam' });

    await author.delete(`/reviews/${review.id}`);

    expect(await listGroups()).toMatchObject([{ targetState: 'deleted', preview: { text: 'Spam' } }]);
  });
});

describe('decisions', () => {
  test.each([
    ['hide', 'hidden'],
    ['dismiss', 'dismissed'],
  ])('%s resolves every open report of the target', async (action, status) => {
    const { review, report } = await publishReportedReview();
    await reportTarget(moderator, 'review', review.id);

    await moderator.post(`/reports/${report.id}/${action}`);

    expect(await listGroups()).toEqual([]);
    expect(await listGroups('resolved')).toMatchObject([{ reports: [{ status }, { status }] }]);
  });

  test('a repeated dismissal leaves later reports open', async () => {
    const { review, report } = await publishReportedReview();
    await moderator.post(`/reports/${report.id}/dismiss`);
    const laterReport = await reportTarget(reporter, 'review', review.id);

    await moderator.post(`/reports/${report.id}/dismiss`);

    expect(await listGroups()).toMatchObject([{ id: laterReport.id }]);
  });

  test('each decision is logged once, however often it is sent', async () => {
    const { review, report } = await publishReportedReview();
    const actions = ['dismiss', 'hide', 'restore'];

    for (const action of actions) {
      await Promise.all([1, 2].map(() => moderator.post(`/reports/${report.id}/${action}`)));
    }

    expect(
      await server.query('select action, moderator_id, target_id from moderation_log order by id'),
    ).toEqual(actions.map((action) => ({ action, moderator_id: moderator.id, target_id: review.id })));
  });

  test('the author is told of a hide and a restore, but not by whom', async () => {
    const { review, report } = await publishReportedReview({ dishName: 'Flan' });

    await moderator.post(`/reports/${report.id}/hide`);
    await moderator.post(`/reports/${report.id}/restore`);

    const notice = { actors: [], target: { type: 'review', id: review.id, title: 'Flan' } };
    expect((await author.get('/me/activity')).items).toMatchObject([
      { type: 'restored', ...notice },
      { type: 'hidden', ...notice },
    ]);
  });

  test("a hide is announced on the author's socket", async () => {
    const { report } = await publishReportedReview();
    const { events } = await connectSocket(server.url, author.token);

    await moderator.post(`/reports/${report.id}/hide`);

    await expect.poll(() => events.map((event) => event.name)).toContain('activity:new');
  });

  test('hiding a place tells the authors of its reviews', async () => {
    const place = await reporter.createPlace();
    await author.publishReview({ placeId: place.id });

    await hideTarget(moderator, 'place', place.id);

    expect((await author.get('/me/activity')).items).toMatchObject([
      { type: 'hidden', target: { title: place.name } },
    ]);
  });

  test('restoring a user leaves their separately hidden review hidden', async () => {
    const { review } = await author.publishReview();
    await hideTarget(moderator, 'review', review.id);
    const userReport = await hideTarget(moderator, 'user', author.id);

    await moderator.post(`/reports/${userReport.id}/restore`);

    expect((await server.guest.send('GET', `/reviews/${review.id}`)).status).toBe(404);
  });

  test('an edit does not unhide a review', async () => {
    const { review } = await author.publishReview();
    await hideTarget(moderator, 'review', review.id);

    await author.send('PATCH', `/reviews/${review.id}`, { dishName: 'Another dish' });

    expect((await server.guest.send('GET', `/reviews/${review.id}`)).status).toBe(404);
  });

  test('the name of a hidden dish cannot be posted again', async () => {
    const { dish } = await author.publishReview({ dishName: 'Flan' });
    await hideTarget(moderator, 'dish', dish.id);

    const body = await reporter.buildReviewBody({ placeId: dish.placeId, dishName: 'FLAN' });

    expect(await reporter.send('POST', '/reviews', body)).toMatchObject({
      status: 409,
      body: { code: 'dish_hidden' },
    });
  });

  test('moderators cannot hide their own account', async () => {
    const report = await reportTarget(reporter, 'user', moderator.id);

    expect(await moderator.send('POST', `/reports/${report.id}/hide`)).toMatchObject({
      status: 400,
      body: { code: 'cannot_hide_self' },
    });
  });
});
