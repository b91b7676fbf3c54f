import { DIET_TAGS, VERDICTS, type ReportTargetType } from '@platazo/contract';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { MADRID, moveNorth } from '../support/client';
import { recountDish } from '../support/dish-model';
import { createPhoto } from '../support/photos';
import { useTestServer, type TestMember } from '../support/server';
import { getIds, readPages } from '../support/social';
import { findOrphanedPhotoFiles, findTablesContaining } from '../support/stored-data';

const SEED = 7;
const WORKER_COUNT = 8;
const STEPS_PER_WORKER = 50;
const MEMBER_COUNT = 10;
const PLACE_COUNT = 3;
const DISH_NAMES = ['Croquetas', 'CROQUETAS', 'Gazpacho', 'Paella', 'Ramen'];

const server = useTestServer();
let moderator: TestMember;
const members: TestMember[] = [];
const removedMembers: TestMember[] = [];
const placeIds: string[] = [];
const replies: { route: string; status: number }[] = [];

/** Returns a pseudorandom item, or undefined when there is none. */
type Picker = <Item>(items: readonly Item[]) => Item;

function createPicker(seed: number): Picker {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS_PER_WORKER * 10 });
  return (items) => items[Number(numbers.pop()) % items.length] as any;
}

/** Records the reply, and returns its body or, for a refusal, undefined. Races make any call refusable. */
async function send(member: TestMember, method: string, path: string, body?: unknown) {
  const response = await member.send(method, path, body);
  replies.push({ route: `${method} ${path.replace(/[0-9a-f-]{36}/g, ':id')}`, status: response.status });
  return response.status < 300 ? response.body : undefined;
}

const pickReviewFields = (pick: Picker) => ({
  placeId: pick(placeIds),
  dishName: pick(DISH_NAMES),
  price: pick([0, 4.35, 7, 12.5]),
  currency: 'EUR',
  verdict: pick(VERDICTS),
  dietTags: [pick(DIET_TAGS)],
  deniedDietTags: [pick(DIET_TAGS)],
  replace: true,
});

async function createPlace(index: number): Promise<void> {
  placeIds[index] = (await moderator.createPlace(moveNorth(MADRID, index))).id;
}

async function publishReview(pick: Picker): Promise<void> {
  const member = pick(members);
  const { status, body } = await member.sendPhoto(await createPhoto());
  replies.push({ route: 'POST /media', status });
  await send(member, 'POST', '/reviews', { ...pickReviewFields(pick), mediaId: body.id });
}

async function hideTarget(targetType: ReportTargetType, targetId: string): Promise<void> {
  const report = await send(moderator, 'POST', '/reports', { targetType, targetId, reason: 'spam' });
  if (report) await send(moderator, 'POST', `/reports/${report.id}/hide`);
}

async function restoreTarget(pick: Picker): Promise<void> {
  const report = pick(
    await server.query(`select id from reports where status = 'hidden' order by created_at`),
  );
  if (report) await send(moderator, 'POST', `/reports/${report.id}/restore`);
}

async function mergeDish(pick: Picker, { dish_id, place_id }: any): Promise<void> {
  const dishes = await server.query(
    'select id from dishes where place_id = $1 and id <> $2 and not is_hidden order by name_norm',
    [place_id, dish_id],
  );
  await send(moderator, 'POST', `/dishes/${dish_id}/merge`, { intoId: pick(dishes)?.id });
}

async function mergePlace(pick: Picker): Promise<void> {
  const index = pick([...placeIds.keys()]);
  await send(moderator, 'POST', `/places/${placeIds[index]}/merge`, { intoId: placeIds.at(index - 1) });
  await createPlace(index);
}

async function removeAccount(pick: Picker): Promise<void> {
  const [index, member] = pick([...members.entries()]);
  await send(member, 'DELETE', '/me');
  removedMembers.push(member);
  members[index] = await server.createMember();
}

async function addToNewList(member: TestMember, dishId: string): Promise<void> {
  const list = await send(member, 'POST', '/lists', { title: 'To try', visibility: 'public' });
  if (list) await send(member, 'PUT', `/lists/${list.id}/items/${dishId}`);
}

async function runRandomStep(pick: Picker): Promise<unknown> {
  const review = pick(
    await server.query(`
      select reviews.*, place_id from reviews join dishes on dishes.id = dish_id
      where is_visible order by reviews.created_at`),
  );
  if (!review || pick([true, false, false])) return publishReview(pick);

  const member = pick(members);
  const author = members.find(({ id }) => id === review.author_id) ?? member;
  const targets = [
    ['review', review.id],
    ['user', review.author_id],
    ['dish', review.dish_id],
    ['place', review.place_id],
  ] as const;
  const commonSteps = [
    () => send(author, 'PATCH', `/reviews/${review.id}`, pickReviewFields(pick)),
    () => send(author, 'DELETE', `/reviews/${review.id}`),
    () => send(member, 'PUT', `/reviews/${review.id}/like`),
    () => send(member, pick(['PUT', 'PUT', 'DELETE']), `/users/${author.id}/follow`),
    () => send(member, 'PUT', '/me/podium', { dishIds: [review.dish_id] }),
    () => addToNewList(member, review.dish_id),
    () => hideTarget(...pick<readonly [ReportTargetType, string]>(targets)),
    () => restoreTarget(pick),
    () => mergeDish(pick, review),
  ];
  const runStep = pick([...commonSteps, ...commonSteps, () => mergePlace(pick), () => removeAccount(pick)]);
  return runStep();
}

beforeAll(async () => {
  moderator = await server.createMember({ role: 'moderator' });
  for (let index = 0; index < MEMBER_COUNT; index += 1) members.push(await server.createMember());
  for (let index = 0; index < PLACE_COUNT; index += 1) await createPlace(index);

  const workers = Array.from({ length: WORKER_COUNT }, async (_, workerIndex) => {
    const pick = createPicker(SEED * WORKER_COUNT + workerIndex);
    for (let step = 0; step < STEPS_PER_WORKER; step += 1) await runRandomStep(pick);
  });
  await Promise.all(workers);
});

test('every kind of write succeeded at least once', () => {
  const successfulRoutes = replies.filter(({ status }) => status < 300).map(({ route }) => route);

  expect(new Set(successfulRoutes)).toEqual(new Set(replies.map(({ route }) => route)));
});

test('no reply was a 5xx', () => {
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
});

function listVisibleReviews() {
  return server.query(`
    select reviews.*, dishes.place_id, dishes.name_norm from reviews
    join users on users.id = author_id join dishes on dishes.id = dish_id join places on places.id = place_id
    where not (reviews.is_hidden or is_superseded or users.is_hidden or dishes.is_hidden or places.is_hidden)
    order by reviews.created_at, reviews.id`);
}

async function listAllIds(path: string, query: object): Promise<Set<string>> {
  return new Set(getIds((await readPages(server.guest, path, query)).flat()));
}

test('the totals of every dish equal a recount', async () => {
  const reviews = await listVisibleReviews();

  for (const dish of await server.query('select * from dishes')) {
    expect(dish).toMatchObject(recountDish(reviews.filter((review) => review.dish_id === dish.id)));
  }
});

const ACTIVE_USERS = '(select id from users where not is_hidden)';

test.each([
  ['places', 'dish_count', 'dishes where place_id = entry.id and review_count > 0'],
  ['reviews', 'like_count', `likes where review_id = entry.id and user_id in ${ACTIVE_USERS}`],
  [
    'user_stats',
    'follower_count',
    `follows where followee_id = entry.user_id and follower_id in ${ACTIVE_USERS}`,
  ],
  [
    'user_stats',
    'following_count',
    `follows where follower_id = entry.user_id and followee_id in ${ACTIVE_USERS}`,
  ],
  ['user_stats', 'review_count', 'reviews where author_id = entry.user_id and is_visible'],
])('%s.%s equals a recount', async (table, column, countedRows) => {
  expect(
    await server.query(
      `select * from ${table} as entry where ${column} <> (select count(*) from ${countedRows})`,
    ),
  ).toEqual([]);
});

test('the community feed holds exactly the visible reviews', async () => {
  const expectedIds = (await listVisibleReviews()).map((review) => review.id);

  expect(await listAllIds('/feed/community', MADRID)).toEqual(new Set(expectedIds));
});

test.each(['', 'croquetas', 'gazpacho', 'paella', 'ramen'])(
  'a search for %j finds exactly the visible dishes',
  async (q) => {
    const reviews = (await listVisibleReviews()).filter((review) => review.name_norm.includes(q));

    expect(await listAllIds('/dishes/search', { q, ...MADRID })).toEqual(
      new Set(reviews.map((review) => review.dish_id)),
    );
  },
);

test.each(['reviews', 'list_items', 'podium_entries'])(
  'no row of %s is left at a merged dish or place',
  async (table) => {
    expect(
      await server.query(`
      select * from ${table} join dishes on dishes.id = dish_id
      where merged_into_id is not null or place_id in (select place_id from merged_places)`),
    ).toEqual([]);
  },
);

test('no row or file of a removed account remains', async () => {
  const identifyingTexts = removedMembers.flatMap(({ id, handle, email }) => [id, handle, email]);

  expect(await findTablesContaining(server, identifyingTexts)).toEqual([]);
  await expect.poll(() => findOrphanedPhotoFiles(server)).toEqual([]);
});
