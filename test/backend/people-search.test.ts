import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { hideAsModerator } from '../support/lists';
import { useTestServer, type TestMember } from '../support/server';
import { insertMembers, listIds } from '../support/social';

const server = useTestServer();
let lucia: TestMember;

beforeAll(async () => {
  lucia = await server.createMember({ handle: 'lucia_come', displayName: "Lucía Martín O'Neill" });
});

const searchIds = (text: string, client = server.guest) => listIds(client, '/users/search', { q: text });

test.each([
  '@lucia',
  'LUCÍA mar',
  'luci\u0301a',
  ' martin  lucia ',
  '@Lucia_Come',
  'luciacom',
  'come',
  'O’Neill',
  'l',
])('"%s" finds Lucía', async (text) => {
  expect(await searchIds(text)).toEqual([lucia.id]);
});

test.each(['', '@', '%', '_', 'lucia lopez', "' | !x:*", '\\'])('"%s" finds nobody', async (text) => {
  expect(await searchIds(text)).toEqual([]);
});

test('an email address finds nobody', async () => {
  expect(await searchIds(lucia.email)).toEqual([]);
});

test('a renamed member is found by the new name only', async () => {
  const member = await server.createMember({ displayName: 'Paco' });

  await member.patch('/me', { displayName: 'Франсиско' });

  expect(await searchIds('ФРАН')).toEqual([member.id]);
  expect(await searchIds('paco')).toEqual([]);
});

test('among hundreds of matches, the exact handle comes first and a followee second', async () => {
  await insertMembers(server, 300, 'ana');
  const followee = await server.createMember({ handle: 'zeta', displayName: 'Ana Zeta' });
  const exactMatch = await server.createMember({ handle: 'ana' });
  await lucia.put(`/users/${followee.id}/follow`);

  expect((await searchIds('ana', lucia)).slice(0, 2)).toEqual([exactMatch.id, followee.id]);
});

test('a hidden member is not found', async () => {
  const member = await server.createMember();

  await hideAsModerator(server, 'user', member.id);

  expect(await searchIds(member.handle)).toEqual([]);
});

test('any text within the length limit is accepted', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 100 }), async (text) => {
      await expect(searchIds(text)).resolves.toBeInstanceOf(Array);
    }),
    { seed: 5, numRuns: 50, examples: [[`क${'\u093f'.repeat(1500)}`]] },
  );
});
