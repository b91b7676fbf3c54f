import { beforeAll, expect, test } from 'vitest';
import {
  buildValidRequest,
  createScenario,
  sendRouteRequest,
  type Scenario,
} from '../support/route-requests';
import { EXPECTED_STATUSES, recordRegisteredRoutes, ROLES, ROUTES } from '../support/routes';
import { useTestServer } from '../support/server';

const registeredRoutes = recordRegisteredRoutes();
const server = useTestServer({
  publicSettings: {
    appLinks: {
      appleAppId: 'TEAM.test.platazo',
      androidPackage: 'test.platazo',
      androidCertificateFingerprints: ['AB:CD'],
    },
  },
});

const isRead = (route: string) => route.startsWith('GET ');

let readScenario: Scenario;
beforeAll(async () => {
  readScenario = await createScenario(server);
});

async function expectStatuses(route: string, scenario: Scenario, statuses: number[]): Promise<void> {
  // Refusals go first, so that they meet the content before a permitted call deletes it.
  const expected = ROLES.map((role, index) => ({ role, status: statuses[index] })).sort(
    (a, b) => b.status - a.status,
  );
  const actual = [];
  for (const { role } of expected) {
    const { status } = await sendRouteRequest(
      scenario.clients[role],
      route,
      await buildValidRequest(route, scenario),
    );
    actual.push({ role, status });
  }
  expect(actual).toEqual(expected);
}

test('EXPECTED_STATUSES lists exactly the registered routes', () => {
  // Fastify derives HEAD from GET, the CORS plugin answers OPTIONS, and /dev is not part of the product.
  const productRoutes = registeredRoutes.filter((route) => !/^(HEAD |OPTIONS \*|GET \/dev\b)/.test(route));
  expect(productRoutes.toSorted()).toEqual(ROUTES.toSorted());
});

test.each(ROUTES)('%s answers each role as listed', async (route) => {
  const scenario = isRead(route) ? readScenario : await createScenario(server);
  await expectStatuses(route, scenario, EXPECTED_STATUSES[route]);
});

test.each([
  ['GET /lists/:id', [404, 404, 200, 404, 404]],
  ['GET /s/list/:id', [404, 404, 404, 404, 404]],
  ['PATCH /lists/:id', [401, 404, 200, 403, 404]],
  ['DELETE /lists/:id', [401, 404, 204, 403, 404]],
  ['PUT /lists/:id/items/:dishId', [401, 404, 204, 403, 404]],
])('%s does not reveal a private list', async (route, statuses) => {
  const scenario = await createScenario(server);
  await scenario.clients.owner.patch(`/lists/${scenario.ids.list}`, { visibility: 'private' });
  await expectStatuses(route, scenario, statuses);
});

test('no read gives a moderator the address of a member', async () => {
  const { moderator, owner, otherMember } = readScenario.clients;
  for (const route of ROUTES.filter(isRead)) {
    const { bytes } = await sendRouteRequest(moderator, route, await buildValidRequest(route, readScenario));
    expect(bytes.includes(owner.email) || bytes.includes(otherMember.email), route).toBe(false);
  }
});

test('a hidden moderator cannot moderate', async () => {
  const moderator = await server.createMember({ role: 'moderator' });
  await server.query('update users set is_hidden = true where id = $1', [moderator.id]);
  expect((await moderator.send('GET', '/reports')).status).toBe(403);
});
