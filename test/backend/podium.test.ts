import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { useTestServer, type TestMember } from '../support/server';
import { addRanks, createDishes, hideAsModerator, mergeDish } from '../support/lists';

const server = useTestServer();
let member: TestMember;
let dishA: string, dishB: string, dishC: string, dishD: string;

const sendPodium = (dishIds: string[]) => member.send('PUT', '/me/podium', { dishIds });

async function getPositionedIds() {
  const { podium } = await member.get('/me/podium');
  return podium.map((entry: any) => [entry.position, entry.dishId]);
}

beforeEach(async () => {
  member = await server.createMember();
  [dishA, dishB, dishC, dishD] = await createDishes(server, member, 4);
  await sendPodium([dishA, dishB, dishC]);
});

test('positions can be swapped', async () => {
  await sendPodium([dishB, dishA, dishC]);

  expect(await getPositionedIds()).toEqual(addRanks([dishB, dishA, dishC]));
});

test('the Podium can be emptied', async () => {
  expect((await sendPodium([])).body).toEqual({ podium: [] });
});

test('a fourth dish is refused', async () => {
  expect((await sendPodium([dishA, dishB, dishC, dishD])).status).toBe(400);
});

test('a repeated dish is refused', async () => {
  expect((await sendPodium([dishA, dishA.toUpperCase()])).status).toBe(400);
});

test('an unknown dish is refused and changes nothing', async () => {
  expect((await sendPodium([dishD, randomUUID()])).status).toBe(404);
  expect(await getPositionedIds()).toEqual(addRanks([dishA, dishB, dishC]));
});

test('concurrent updates leave exactly one of the requested Podiums', async () => {
  const podiums = [[dishD], [dishC, dishB, dishA], [dishB, dishD], [dishA, dishD, dishC]];

  await Promise.all(podiums.map((dishIds) => member.put('/me/podium', { dishIds })));

  expect(podiums.map(addRanks)).toContainEqual(await getPositionedIds());
});

test('a hidden dish leaves no gap in the served positions', async () => {
  await hideAsModerator(server, 'dish', dishA);

  expect(await getPositionedIds()).toEqual(addRanks([dishB, dishC]));
});

test('a restored dish returns to its position after the others were swapped', async () => {
  const restoreDish = await hideAsModerator(server, 'dish', dishA);
  await sendPodium([dishC, dishB]);

  await restoreDish();

  expect(await getPositionedIds()).toEqual(addRanks([dishA, dishC, dishB]));
});

test('a restored dish stays out when three others fill the Podium', async () => {
  const restoreDish = await hideAsModerator(server, 'dish', dishA);
  await sendPodium([dishB, dishC, dishD]);

  await restoreDish();

  expect(await getPositionedIds()).toEqual(addRanks([dishB, dishC, dishD]));
});

test('merging two Podium dishes keeps the better position', async () => {
  await mergeDish(server, dishA, dishC);

  expect(await getPositionedIds()).toEqual(addRanks([dishC, dishB]));
});
