import { encodeCursor } from '@platazo/backend/db/paging';
import { DIET_TAGS, REPORT_TARGET_TYPES, SEARCH_SORTS } from '@platazo/contract';
import fc from 'fast-check';
import { z, type ZodObject, type ZodType } from 'zod';
import type { RouteRequest } from './route-requests';
import { findEndpoint } from './routes';

const UNKNOWN_ID = 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF';

const NUMBERS = [
  0,
  1,
  -1,
  0.1,
  25,
  50,
  90,
  -90,
  180,
  -180,
  10_000,
  2 ** 31,
  2 ** 53,
  1e308,
  -1e308,
  1e-200,
  5e-324,
];
const DATES = [
  '2026-01-01T00:00:00Z',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.9999999Z',
  '2026-02-30T00:00:00Z',
];
const BLANK_TEXTS = ['', ' ', '\0', '\u0301\u0301', 'de la', '¿?', '🌮🌮'];
const UNICODE_TEXTS = [
  'ta\0pa',
  'ta\ud83dpa',
  '\u202etapa',
  '寿司',
  'ﷺ'.repeat(40),
  '㌖'.repeat(80),
  `й${'\u0301'.repeat(600)}a`,
];
const SYNTAX_TEXTS = [
  `o'brien"; --`,
  'a%_\\',
  'a & !b:* | (',
  '{a,"b"}',
  '<b>$&</b>',
  '__proto__',
  'constructor',
];
const LONG_TEXTS = ['a'.repeat(80), 'a b '.repeat(25), 'a'.repeat(3000)];
const KEYWORDS = [
  'NaN',
  'Infinity',
  'es',
  'jpy',
  '08001',
  '+34600123456',
  'a@example.test',
  'good',
  'tapas',
  'private',
  'resolved',
];
const STRUCTURES = [undefined, null, true, false, [], {}, [[]], [null], { length: 1e9 }, [...DIET_TAGS]];

const EDGE_VALUES: unknown[] = [
  ...NUMBERS,
  ...DATES,
  ...BLANK_TEXTS,
  ...UNICODE_TEXTS,
  ...SYNTAX_TEXTS,
  ...LONG_TEXTS,
  ...KEYWORDS,
  ...STRUCTURES,
  ...REPORT_TARGET_TYPES,
  ...SEARCH_SORTS,
  UNKNOWN_ID,
];

/** Holds the keys of every kind of cursor, so each paged call accepts it. */
const CURSOR_KEYS = {
  created_at: DATES[0],
  id: UNKNOWN_ID,
  scope: 'region',
  is_followed: true,
  score: 2,
  sort_value: 0,
};

const cursorArbitrary = fc
  .tuple(fc.constantFrom(...Object.keys(CURSOR_KEYS)), fc.constantFrom(...EDGE_VALUES))
  .map(([key, value]) => encodeCursor({ ...CURSOR_KEYS, [key]: value }));

interface Field {
  part: keyof RouteRequest;
  name: string;
  schema: ZodType;
}

/** The inputs of a route: those in the contract, or the ones that pages and photos read. */
export function listFields(route: string, { body = {} }: RouteRequest): Field[] {
  const schemas = findEndpoint(route) ?? {
    params: z.object(route.includes(':id') ? { id: z.guid() } : {}),
    query: z.object({ [route === 'GET /media/:id' ? 'size' : 'lang']: z.string() }),
    body: z.object(Object.fromEntries(Object.keys(body).map((name) => [name, z.string()]))),
  };
  return (['params', 'query', 'body'] as const).flatMap((part) =>
    Object.entries((schemas[part] as ZodObject | undefined)?.shape ?? {}).map(([name, schema]) => ({
      part,
      name,
      schema,
    })),
  );
}

function createValueArbitrary({ name, schema }: Field, realIds: string[]): fc.Arbitrary<unknown> {
  const values = [...EDGE_VALUES, ...realIds, ...realIds.map((id) => [id]), realIds];
  const acceptedValues = values.filter((value) => schema.safeParse(value).success);
  // Values that pass validation are weighted up, because only they reach the SQL.
  const acceptedArbitrary =
    name === 'cursor' ? cursorArbitrary : fc.constantFrom(undefined, ...acceptedValues);
  return fc.oneof(
    { weight: 6, arbitrary: acceptedArbitrary },
    { weight: 3, arbitrary: fc.constantFrom(...values) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 1, stringUnit: 'binary' }) },
  );
}

/** Generates `request` with up to three fields replaced, or now and then with arbitrary JSON as its body. */
export function createRequestArbitrary(route: string, request: RouteRequest, realIds: string[]) {
  const mutationArbitraries = listFields(route, request).map((field) =>
    createValueArbitrary(field, realIds).map((value) => ({ ...field, value })),
  );
  const nearValidArbitrary = fc
    .subarray(mutationArbitraries, {
      minLength: Math.min(1, mutationArbitraries.length),
      maxLength: Math.min(3, mutationArbitraries.length),
    })
    .chain((arbitraries) => fc.tuple(...arbitraries))
    .map((mutations) => {
      const mutated = { ...request };
      for (const { part, name, value } of mutations) mutated[part] = { ...mutated[part], [name]: value };
      return mutated;
    });
  if (route.startsWith('GET ')) return nearValidArbitrary;
  return fc.oneof(
    { weight: 6, arbitrary: nearValidArbitrary },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }).map((body) => ({ ...request, body })) },
  );
}
