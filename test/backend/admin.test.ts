import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { importLocalities } from '@platazo/backend/admin/import-localities';
import { importPlaces } from '@platazo/backend/admin/import-places';
import { resolveBackendPath } from '@platazo/backend/paths';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { MADRID, moveNorth } from '../support/client';
import { useTestServer } from '../support/server';

const server = useTestServer();
let inputDirectory: string;

beforeAll(async () => {
  inputDirectory = await mkdtemp(path.join(tmpdir(), 'platazo-import-'));
});
afterAll(() => rm(inputDirectory, { recursive: true }));

/** Runs an importer on `content` and returns what it printed. */
async function runImporter(importer: typeof importPlaces, content: string | Buffer, extension = '.txt') {
  const filePath = path.join(inputDirectory, randomUUID() + extension);
  await writeFile(filePath, content);
  const logSpy = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  try {
    await importer(server.context.db, filePath);
    return logSpy.mock.calls.join('\n');
  } finally {
    logSpy.mockRestore();
  }
}

const search = (q: string, position = {}) => server.guest.get('/places/search', { q, ...position });

function buildPostalLine(fields: object = {}): string {
  const { country, code, name, lat, lng } = {
    country: 'ES',
    code: '28013',
    name: 'Madrid',
    ...MADRID,
    ...fields,
  };
  return [country, code, name, '', '', '', '', '', '', lat, lng, 4].join('\t');
}

function buildTownLine(fields: object): string {
  const { id, name, lat, lng, featureCode } = { id: 0, name: '', ...MADRID, featureCode: 'PPL', ...fields };
  return [id, name, '', '', lat, lng, 'P', featureCode, 'ES', '', '29', '', '', '', 400, '', '', '', ''].join(
    '\t',
  );
}

function buildFeature(properties: object, { lat, lng } = MADRID) {
  return {
    type: 'Feature',
    properties: { amenity: 'bar', ...properties },
    geometry: { type: 'Point', coordinates: [lng, lat] },
  };
}

const importFeatures = (...features: unknown[]) =>
  runImporter(importPlaces, JSON.stringify({ type: 'FeatureCollection', features }));
const importLines = (...lines: string[]) => runImporter(importLocalities, lines.join('\n'));

describe('importing postal codes', () => {
  const ALLOWAY = { lat: 39.56, lng: -75.36 };
  const lines = [
    buildPostalLine({ country: 'US', code: '08001', name: 'Alloway', ...ALLOWAY }),
    buildPostalLine({ code: '08001', name: 'Barcelona', lat: 41.38, lng: 2.17 }),
    buildPostalLine({ code: '05001', name: 'Aldea Chica', lat: 40.7, lng: -4.7 }),
    buildPostalLine({ code: '05001', name: 'Avila', lat: 40.66, lng: -4.7 }),
  ];
  beforeAll(async () => {
    await importLines(...lines);
  });

  test.each([
    ['08001', {}, ['Barcelona, Spain', 'Alloway, United States']],
    ['08001', ALLOWAY, ['Alloway, United States', 'Barcelona, Spain']],
    ['08001 Barcelona', ALLOWAY, ['Barcelona, Spain']],
    ['08001, USA', MADRID, ['Alloway, United States']],
    ['05001 Getafe', {}, ['Getafe, Spain', 'Ávila, Spain']],
    ['05001', {}, ['Ávila, Spain']],
    ['00000', {}, []],
  ])('"%s" at %j finds %j', async (q, position, expectedLabels) => {
    const { areas } = await search(q, position);

    expect(areas.map((area: any) => `${area.name}, ${area.countryName}`)).toEqual(expectedLabels);
  });

  test('a rerun adds nothing', async () => {
    expect(await importLines(...lines)).toBe('4 read: 0 added, 4 already present, 0 skipped.');
  });

  test.each([
    ['a byte order mark and CRLF', '28101', (line: string) => `\ufeff${line}\r\n\r\n`, '.txt'],
    ['quoted fields', '28102', (line: string) => `"${line.replaceAll('\t', '"\t"')}"`, '.txt'],
    ['decimal commas', '28103', (line: string) => line.replaceAll('.', ','), '.txt'],
    ['gzip compression', '28104', (line: string) => gzipSync(line), '.txt.gz'],
  ])('reads a file with %s', async (_description, code, encode, extension) => {
    await runImporter(importLocalities, encode(buildPostalLine({ code, name: 'Peñuela' })), extension);

    expect((await search(code)).areas).toMatchObject([{ name: 'Peñuela', country: 'ES', ...MADRID }]);
  });

  test.each([
    [{ code: '8002' }, 'leading zeros'],
    [{ lat: MADRID.lng, lng: MADRID.lat }, 'look swapped'],
    [{ lat: '' }, 'lat "": expected decimal degrees'],
    [{ lat: 404168 }, 'lat 404168'],
    [{ lat: 0, lng: 0 }, 'missing position'],
    [{ name: 'PeÃ±uela' }, 'another encoding'],
    [{ name: 'Extra\tcolumn' }, 'found 13'],
  ])('skips a row with %j and says why', async (fields, reason) => {
    const output = await importLines(buildPostalLine(), buildPostalLine(fields));

    expect(output).toMatch(new RegExp(`^Skipped line 2: .*${reason}`));
  });

  test.each([
    ['Latin-1 text', Buffer.from(buildPostalLine({ name: 'Peñuela' }), 'latin1'), '.txt', 'not UTF-8'],
    ['truncated gzip data', gzipSync(buildPostalLine()).subarray(0, 30), '.gz', 'truncated'],
    ['commas between columns', buildPostalLine().replaceAll('\t', ','), '.csv', 'tab-separated'],
    ['an empty file', '', '.txt', 'no usable row'],
  ])('fails on %s', async (_description, content, extension, message) => {
    await expect(runImporter(importLocalities, content, extension)).rejects.toThrow(message);
  });
});

describe('importing towns', () => {
  test('a town that is imported twice is found once', async () => {
    const line = buildTownLine({ id: 900_000_001, name: 'Villaprueba', lat: 41, lng: -3 });
    await importLines(line);
    await importLines(line);

    expect((await search('villaprueba')).areas).toMatchObject([{ name: 'Villaprueba', lat: 41, lng: -3 }]);
  });

  test('a known town under another id is not added', async () => {
    expect(await importLines(buildTownLine({ id: 900_000_002, name: 'MADRID' }))).toContain(
      '0 added, 1 already present',
    );
  });

  test('a mountain is skipped', async () => {
    const output = await importLines(
      buildPostalLine(),
      buildTownLine({ name: 'Pico Alto', featureCode: 'MT' }),
    );

    expect(output).toContain('Skipped line 2: featureCode "MT": not a populated place');
  });
});

describe('importing places', () => {
  test('a point becomes a place with its address and derived city', async () => {
    const address = { 'addr:street': 'Calle del Pez', 'addr:housenumber': '7', 'addr:postcode': '28004' };
    await importFeatures(buildFeature({ name: 'El Piñón', ...address }));

    expect((await search('pinon')).items).toMatchObject([
      {
        name: 'El Piñón',
        ...MADRID,
        address: 'Calle del Pez, 7',
        postalCode: '28004',
        city: 'Madrid',
        country: 'ES',
      },
    ]);
  });

  const outline = [
    [-3.702, 40.42],
    [-3.7, 40.42],
    [-3.7, 40.422],
    [-3.702, 40.422],
    [-3.702, 40.42],
  ];
  test.each([
    ['LineString', outline],
    ['Polygon', [outline]],
    ['MultiPolygon', [[outline]]],
  ])('a %s becomes a place at its centre', async (type, coordinates) => {
    await importFeatures({ ...buildFeature({ name: type }), geometry: { type, coordinates } });

    expect((await search(type)).items).toMatchObject([
      { lat: expect.closeTo(40.421, 6), lng: expect.closeTo(-3.701, 6) },
    ]);
  });

  test('a rerun does not bring back a place that was renamed and hidden', async () => {
    const feature = buildFeature({ name: 'Clausurado' });
    await importFeatures(feature);
    await server.query("update places set name = 'Otro', is_hidden = true where name = 'Clausurado'");

    expect(await importFeatures(feature)).toContain('0 added, 1 already present');
  });

  test('a moved place is recognised by its OpenStreetMap id, in either notation', async () => {
    await importFeatures(buildFeature({ name: 'Mudanza', '@id': 'node/42' }));

    const output = await importFeatures({
      ...buildFeature({ name: 'Mudanza' }, moveNorth(MADRID, 1)),
      id: 'n42',
    });

    expect(output).toContain('0 added, 1 already present');
  });

  test("a member's place is not duplicated", async () => {
    await (await server.createMember()).createPlace({ name: 'Bar Jurucho' });

    const output = await importFeatures(buildFeature({ name: 'El Jurucho' }, moveNorth(MADRID, 0.02)));

    expect(output).toContain('Skipped feature 1: "El Jurucho" duplicates "Bar Jurucho"');
  });

  test.each([
    ['Café del Real', 'Asador Real'],
    ['Bar Ópera', 'Sushi Ópera'],
  ])('neighbours "%s" and "%s" are both added', async (firstName, secondName) => {
    expect(
      await importFeatures(buildFeature({ name: firstName }), buildFeature({ name: secondName })),
    ).toContain('2 added');
  });

  test.each([
    ['no name tag', buildFeature({})],
    ['tag of a food place', buildFeature({ name: 'Banco', amenity: 'bank' })],
    ['geometry', { ...buildFeature({ name: 'Sin sitio' }), geometry: null }],
    ['look swapped', buildFeature({ name: 'Al revés' }, { lat: MADRID.lng, lng: MADRID.lat })],
    ['lat 4474257', buildFeature({ name: 'En metros' }, { lat: 4_474_257, lng: 440_290 })],
    ['leading zeros', buildFeature({ name: 'Sin cero', 'addr:postcode': 8001 })],
  ])('skips a feature with the reason "%s"', async (reason, feature) => {
    const output = await importFeatures(buildFeature({ name: 'Correcto' }), feature);

    expect(output).toMatch(new RegExp(`^Skipped feature 2: .*${reason}`));
  });

  test.each([
    ['{"features": [{"type":', 'Cannot read'],
    ['{"elements": []}', 'Expected a GeoJSON FeatureCollection'],
  ])('fails on %s', async (content, message) => {
    await expect(runImporter(importPlaces, content)).rejects.toThrow(message);
  });
});

describe('the admin command', () => {
  function runAdmin(commandArguments: string[], databaseUrl = server.databaseUrl) {
    return promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'src/admin/main.ts', ...commandArguments],
      {
        cwd: resolveBackendPath(),
        env: { DATABASE_URL: databaseUrl, INIT_CWD: inputDirectory },
      },
    );
  }

  test('grants the moderator role, whatever the case of the address', async () => {
    const member = await server.createMember();

    await runAdmin(['grant-moderator', member.email.toUpperCase()]);

    expect(await member.get('/me')).toMatchObject({ role: 'moderator' });
  });

  test('resolves FILE from the directory where npm was run', async () => {
    await writeFile(path.join(inputDirectory, 'codes.txt'), buildPostalLine({ code: '28200' }));

    expect((await runAdmin(['import-localities', 'codes.txt'])).stdout).toContain('1 added');
  });

  test.each([
    [['grant-moderator', 'nobody@example.test'], undefined, 'No account has the address'],
    [['import-places', 'missing.geojson'], undefined, 'does not exist'],
    [['import-places'], undefined, 'Usage:'],
    [['import-places', 'places.geojson'], '', 'Set DATABASE_URL'],
  ])('%j exits with 1 and a message', async (commandArguments, databaseUrl, message) => {
    await expect(runAdmin(commandArguments, databaseUrl)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(message),
    });
  });
});
