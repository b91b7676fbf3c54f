import { en } from '@platazo/frontend/src/i18n/en';
import { es } from '@platazo/frontend/src/i18n/es';
import mapValues from 'lodash/mapValues';

function extractPlaceholders(resources: Record<string, Record<string, string>>) {
  return mapValues(resources, (texts) => mapValues(texts, (text) => text.match(/\{\{.*?\}\}/g)?.sort()));
}

test('Spanish and English texts have the same placeholders', () => {
  expect(extractPlaceholders(es)).toStrictEqual(extractPlaceholders(en));
});

test('every plural has both forms', () => {
  const keys = Object.entries(en).flatMap(([section, texts]) =>
    Object.keys(texts).map((key) => `${section}.${key}`),
  );
  const listBaseKeys = (suffix: string) =>
    keys.filter((key) => key.endsWith(suffix)).map((key) => key.replace(suffix, ''));
  expect(listBaseKeys('_one')).toEqual(listBaseKeys('_other'));
});
