import { ERRORS, type ErrorCode } from '@platazo/contract';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { createPhoto } from '../support/photos';
import { createRequestArbitrary, listFields } from '../support/request-mutations';
import {
  buildValidRequest,
  createScenario,
  sendRouteRequest,
  type Scenario,
} from '../support/route-requests';
import { ROUTES } from '../support/routes';
import { useTestServer } from '../support/server';

const SEED = 1;
const REQUESTS_PER_FIELD = 8;

const server = useTestServer();

let readScenario: Scenario;
let checksumQuery: string;
beforeAll(async () => {
  // The caller owns the content and is a moderator, so no access rule stops a request early.
  readScenario = await createScenario(server, 'moderator');
  // Refused requests do count against the rate limits, and no route writes the large table of towns.
  const tables = await server.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename not in ('rate_limits', 'towns')`,
  );
  const columns = tables.map(
    ({ tablename }) => `(select sum(hashtext(${tablename}::text)) from ${tablename}) as ${tablename}`,
  );
  checksumQuery = `select ${columns.join(', ')}`;
});

function expectLocalizedError(spanishBody: any, englishBody: any, label: string): void {
  if (typeof spanishBody === 'string') {
    expect(spanishBody, label).toContain('<html lang="es"');
    return;
  }
  const { code, message, details } = spanishBody;
  expect(message, label).not.toBe(englishBody.message);
  expect(message, label).not.toContain('undefined');
  if (!details?.fields) expect(message, label).toContain(ERRORS[code as ErrorCode].es.split('{')[0]);
}

/** A publish uses up its photo, which would stop every later request at `media_in_use`. */
async function restoreUpload({ clients: { owner }, ids }: Scenario, reviewId: string): Promise<void> {
  await owner.delete(`/reviews/${reviewId}`);
  await owner.sendPhoto(await createPhoto(), `/media?id=${ids.media}`);
}

test.each(ROUTES)('%s accepts odd input, or refuses it clearly and changes nothing', async (route) => {
  const isRead = route.startsWith('GET ');
  const scenario = isRead ? readScenario : await createScenario(server, 'moderator');
  const computeChecksums = async () => (isRead ? null : server.query(checksumQuery));
  const validRequest = await buildValidRequest(route, scenario);
  const requests = fc.sample(createRequestArbitrary(route, validRequest, Object.values(scenario.ids)), {
    seed: SEED + ROUTES.indexOf(route),
    numRuns: REQUESTS_PER_FIELD * Math.max(1, listFields(route, validRequest).length),
  });

  for (const request of requests) {
    const label = JSON.stringify(request);
    const checksums = await computeChecksums();
    const response = await sendRouteRequest(scenario.clients.owner, route, request, 'es');
    expect(response.status, label).toBeLessThan(500);
    if (response.status >= 400) {
      const englishResponse = await sendRouteRequest(scenario.clients.owner, route, request, 'en');
      expectLocalizedError(response.body, englishResponse.body, label);
      // A wrong code is the one refusal that is recorded.
      if (!response.bytes.includes(ERRORS.wrong_code.es))
        expect(await computeChecksums(), label).toEqual(checksums);
    } else if (route === 'POST /reviews') {
      await restoreUpload(scenario, response.body.review.id);
    }
  }
});
