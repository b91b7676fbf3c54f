import { beforeEach, expect, test } from 'vitest';
import { useTestServer, type TestMember } from '../support/server';
import { connectSocket } from '../support/sockets';

const server = useTestServer();
let viewer: TestMember;
let author: TestMember;

beforeEach(async () => {
  [viewer, author] = await Promise.all([server.createMember(), server.createMember()]);
});

/** Connects as `member` and records the payloads of `eventName`. */
async function recordEvents(member: TestMember, eventName: string, handshakeFields?: object) {
  const { socket, events } = await connectSocket(server.url, member.token, handshakeFields);

  /** First waits for a marker event, so that an event still in transit is not read as absent. */
  async function readPayloads() {
    await new Promise<void>((resolve) => {
      socket.on('feed:new', ({ reviewId }) => reviewId === 'marker' && resolve());
      server.context.realtime.announceReview(member.id, 'marker');
    });
    return events
      .filter(({ name, payload }) => name === eventName && payload?.reviewId !== 'marker')
      .map((event) => event.payload);
  }
  return { socket, readPayloads };
}

test('feed:new reaches followers only', async () => {
  await viewer.put(`/users/${author.id}/follow`);
  const followerEvents = await recordEvents(viewer, 'feed:new');
  const strangerEvents = await recordEvents(await server.createMember(), 'feed:new');

  const { review } = await author.publishReview();

  await expect.poll(followerEvents.readPayloads).toEqual([{ reviewId: review.id }]);
  expect(await strangerEvents.readPayloads()).toEqual([]);
});

test('feed:new starts after a follow while connected', async () => {
  const events = await recordEvents(viewer, 'feed:new');

  await viewer.put(`/users/${author.id}/follow`);
  const { review } = await author.publishReview();

  await expect.poll(events.readPayloads).toEqual([{ reviewId: review.id }]);
});

test.each([
  ['an unfollow', () => viewer.delete(`/users/${author.id}/follow`)],
  ['a block by the follower', () => viewer.put(`/users/${author.id}/block`)],
  ['a block by the author', () => author.put(`/users/${viewer.id}/block`)],
])('feed:new stops after %s while connected', async (_change, endFollow) => {
  await viewer.put(`/users/${author.id}/follow`);
  const events = await recordEvents(viewer, 'feed:new');

  await endFollow();
  await author.publishReview();

  expect(await events.readPayloads()).toEqual([]);
});

test('a repeated follow sends one follower:new', async () => {
  const events = await recordEvents(author, 'follower:new');

  await Promise.all([viewer.put(`/users/${author.id}/follow`), viewer.put(`/users/${author.id}/follow`)]);

  await expect.poll(events.readPayloads).toEqual([{ userId: viewer.id }]);
});

test("only another member's first like sends activity:new", async () => {
  const { review } = await author.publishReview();
  const events = await recordEvents(author, 'activity:new');

  for (const member of [viewer, viewer, author]) await member.put(`/reviews/${review.id}/like`);

  await expect.poll(events.readPayloads).toHaveLength(1);
});

test.each([undefined, '', 'unknown-token', { token: 1 }])('the token %j is refused', async (token) => {
  await expect(connectSocket(server.url, token)).rejects.toThrow('unauthenticated');
});

test("a socket cannot join another member's room", async () => {
  const room = `user:${author.id}`;
  const events = await recordEvents(viewer, 'feed:new', { userId: author.id, room, rooms: [room] });

  for (const eventName of ['join', 'subscribe']) events.socket.emit(eventName, room);
  await author.publishReview();

  expect(await events.readPayloads()).toEqual([]);
});

test('signing out disconnects the socket', async () => {
  const { socket } = await connectSocket(server.url, viewer.token);

  await viewer.delete('/auth/session');

  await expect.poll(() => socket.connected).toBe(false);
});
