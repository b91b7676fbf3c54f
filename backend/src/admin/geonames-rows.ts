import { defineLineField, latitudeField, longitudeField } from '@platazo/contract';
import { z } from 'zod';
import type { Row } from '../db/tables';
import type { GeoNamesTown } from '../services/places/towns';
import { InvalidRowError, validateRow } from './row-validation';

const TOWN_COLUMN_COUNT = 19;
const POSTAL_COLUMN_COUNT = 12;
export const EXPECTED_COLUMNS = `${TOWN_COLUMN_COUNT} (cities) or ${POSTAL_COLUMN_COUNT} (postal codes) tab-separated columns`;

export type Locality = GeoNamesTown | Row<'postal_codes'>;

/** Countries whose postal codes have a fixed number of digits and can start with 0, which spreadsheets drop. */
const DIGIT_COUNT_BY_COUNTRY = new Map([
  ...'AU GE NO NZ PH ZA'.split(' ').map((country) => [country, 4] as const),
  ...'DE DZ ES FI FR GT IT KE KR LK LT MX MY PE PR TR UA US VA VI'
    .split(' ')
    .map((country) => [country, 5] as const),
  ...'CN CO EC RO SG'.split(' ').map((country) => [country, 6] as const),
]);

const nameField = defineLineField({ min: 1, max: 200 });
const adminCodeField = defineLineField({ min: 0, max: 20 });
const countryField = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'expected a two-letter country code');
const integerField = z
  .string()
  .regex(/^\d{1,9}$/, 'expected digits only')
  .transform(Number);
const decimalField = z
  .string()
  .regex(/^[-+]?\d+([.,]\d+)?(e[-+]?\d+)?$/i, 'expected decimal degrees')
  .transform((text) => Number(text.replace(',', '.')));
const positionShape = { lat: decimalField.pipe(latitudeField), lng: decimalField.pipe(longitudeField) };

const townSchema = z.object({
  id: integerField,
  name: nameField,
  ...positionShape,
  featureCode: z
    .string()
    .toUpperCase()
    .regex(/^(PPL|STLMT)/, 'not a populated place'),
  country: countryField,
  regionCode: adminCodeField,
  municipalityCode: adminCodeField,
  districtCode: adminCodeField,
  population: integerField,
});

const postalCodeSchema = z.object({
  country: countryField,
  code: z
    .string()
    .toUpperCase()
    .regex(/^[0-9A-Z][0-9A-Z -]{1,19}$/, 'expected letters, digits, spaces and hyphens'),
  name: nameField,
  ...positionShape,
});

function parseTownRow(columns: string[]): GeoNamesTown {
  return validateRow(townSchema, {
    id: columns[0],
    name: columns[1],
    lat: columns[4],
    lng: columns[5],
    featureCode: columns[7],
    country: columns[8],
    regionCode: columns[10],
    municipalityCode: columns[12],
    districtCode: columns[13],
    population: columns[14],
  });
}

function parsePostalRow(columns: string[]): Row<'postal_codes'> {
  const [country, code, name] = columns;
  const row = validateRow(postalCodeSchema, { country, code, name, lat: columns[9], lng: columns[10] });
  const digitCount = DIGIT_COUNT_BY_COUNTRY.get(row.country) ?? 0;
  if (row.code.length < digitCount) {
    throw new InvalidRowError(
      `code "${row.code}": expected ${digitCount} digits in ${row.country}; a spreadsheet may have dropped leading zeros`,
    );
  }
  return row;
}

export function parseGeoNamesRow(columns: string[]): Locality {
  if (columns.length === TOWN_COLUMN_COUNT) return parseTownRow(columns);
  if (columns.length === POSTAL_COLUMN_COUNT) return parsePostalRow(columns);
  throw new InvalidRowError(`expected ${EXPECTED_COLUMNS}, found ${columns.length}`);
}
