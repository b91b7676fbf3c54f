import { buildEndpointUrl, endpoints, getSharePath, type ReportTargetType } from '@platazo/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { MADRID, moveNorth } from '../support/client';
import { hideTarget } from '../support/moderation';
import { useTestServer, type TestMember } from '../support/server';

const server = useTestServer();
let moderator: TestMember;
let author: TestMember;
let follower: TestMember;
let targetIds: Record<ReportTargetType, string>;
/** For each target type, the ids and texts that hiding it must remove from every reply. */
let traces: Record<ReportTargetType, string[]>;
let readUrls: string[];

const AREA_QUERY = { ...MADRID, south: 40.41, west: -3.72, north: 40.43, east: -3.69 };

/** Lists every read of the contract that a member may call, so that a new endpoint is covered without a change here. */
function listContractReads(idsByResource: Record<string, string[]>): string[] {
  const searchTexts: Record<string, string> = {
    [endpoints.searchDishes.path]: 'croquetas',
    [endpoints.searchPlaces.path]: 'taberna',
    [endpoints.searchUsers.path]: 'rigoberta',
  };
  return (
    Object.values(endpoints)
      .filter(({ method, access }) => method === 'GET' && access !== 'moderator')
      // The export holds the follower's own likes and lists, whatever they point to.
      .filter(
        (endpoint) => endpoint !== endpoints.exportAccountData && endpoint !== endpoints.getLegalDocument,
      )
      .flatMap((endpoint) => {
        const resource = /(\w+)\/:id/.exec(endpoint.path)?.[1] ?? '';
        const query = { ...AREA_QUERY, q: searchTexts[endpoint.path] };
        return (idsByResource[resource] ?? ['']).map((id) =>
          buildEndpointUrl(endpoint, { params: { id }, query }),
        );
      })
  );
}

beforeAll(async () => {
  moderator = await server.createMember({ role: 'moderator' });
  author = await server.createMember({ displayName: 'Rigoberta' });
  follower = await server.createMember();
  const avatar = await author.uploadPhoto();
  await author.patch('/me', { avatarMediaId: avatar.id });

  const place = await author.createPlace({ name: 'Taberna Oculta' });
  const { review, dish } = await author.publishReview({
    placeId: place.id,
    dishName: 'Croquetas de boletus',
    note: 'Worth the queue',
  });
  const otherPlace = await follower.createPlace(moveNorth(MADRID, 1));
  const other = await follower.publishReview({ placeId: otherPlace.id, dishName: 'Croquetas' });
  const list = await author.post('/lists', { title: 'Fried favourites', visibility: 'public' });
  const followerList = await follower.post('/lists', { title: 'To try', visibility: 'public' });

  await author.put(`/lists/${list.id}/items/${dish.id}`);
  await author.put(`/users/${follower.id}/follow`);
  await author.put(`/reviews/${other.review.id}/like`);
  await follower.put(`/lists/${followerList.id}/items/${dish.id}`);
  await follower.put('/me/podium', { dishIds: [dish.id] });
  await follower.put(`/users/${author.id}/follow`);
  await follower.put(`/lists/${list.id}/save`);

  targetIds = { review: review.id, user: author.id, place: place.id, dish: dish.id, list: list.id };
  const reviewTraces = [review.id, review.note, review.photoUrl];
  const dishTraces = [dish.id, dish.name, ...reviewTraces];
  const listTraces = [list.id, list.title];
  traces = {
    review: reviewTraces,
    dish: dishTraces,
    list: listTraces,
    place: [place.id, place.name, ...dishTraces],
    user: [author.id, author.handle, 'Rigoberta', avatar.url, ...reviewTraces, ...listTraces],
  };

  const idsByResource = {
    users: [author.id, follower.id],
    reviews: [review.id],
    dishes: [dish.id, other.dish.id],
    places: [place.id],
    lists: [list.id, followerList.id],
  };
  readUrls = [
    ...listContractReads(idsByResource),
    review.photoUrl,
    avatar.url,
    getSharePath('review', review.id),
    `${getSharePath('review', review.id)}/preview.jpg`,
    getSharePath('dish', dish.id),
    ...idsByResource.lists.map((id) => getSharePath('list', id)),
    ...idsByResource.users.map((id) => getSharePath('profile', id)),
  ];
});

interface Reply {
  url: string;
  status: number;
  body: unknown;
}

async function readEverything(): Promise<Reply[]> {
  const replies = [];
  for (const reader of [server.guest, follower]) {
    for (const url of readUrls) {
      const { status, body } = await reader.send('GET', url);
      replies.push({ url, status, body });
    }
  }
  return replies;
}

/** Returns the URLs whose reply contains `trace`, or that contain it themselves and answer 200. */
function findRevealingUrls(replies: Reply[], trace: string): string[] {
  return (
    replies
      .filter((reply) => reply.status === 200 && JSON.stringify(reply).includes(trace))
      .map((reply) => reply.url)
      // A saved list keeps its id, so that the app can show "No longer available".
      .filter((url) => !(trace === targetIds.list && url.startsWith(endpoints.listSavedLists.path)))
  );
}

test('every read under test is a valid request', async () => {
  expect((await readEverything()).filter(({ status }) => status !== 200 && status !== 401)).toEqual([]);
});

describe.each(['review', 'user', 'place', 'dish', 'list'] as const)('a hidden %s', (targetType) => {
  let repliesBefore: Reply[];
  let repliesWhileHidden: Reply[];

  beforeAll(async () => {
    repliesBefore = await readEverything();
    const report = await hideTarget(moderator, targetType, targetIds[targetType]);
    repliesWhileHidden = await readEverything();
    await moderator.post(`/reports/${report.id}/restore`);
  });

  test('vanishes from every read', () => {
    for (const trace of traces[targetType]) {
      expect(findRevealingUrls(repliesBefore, trace), trace).not.toEqual([]);
      expect(findRevealingUrls(repliesWhileHidden, trace), trace).toEqual([]);
    }
  });

  test('breaks no read', () => {
    expect(repliesWhileHidden.filter(({ status }) => ![200, 401, 404].includes(status))).toEqual([]);
  });

  test('returns to every read when restored', async () => {
    expect(await readEverything()).toEqual(repliesBefore);
  });
});

test.each(['review', 'user'] as const)('a hidden %s leaves the totals of a dish', async (targetType) => {
  const [ana, ben] = [await server.createMember(), await server.createMember()];
  const { dish } = await ana.publishReview({ price: 4, verdict: 'good' });
  const { review } = await ben.publishReview({ placeId: dish.placeId, price: 9, dietTags: ['vegan'] });

  await hideTarget(moderator, targetType, { review: review.id, user: ben.id }[targetType]);

  expect(await server.guest.get(`/dishes/${dish.id}`)).toEqual({ ...dish, ownReviewId: null });
});
