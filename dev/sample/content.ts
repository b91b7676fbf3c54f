import { readFileSync } from 'node:fs';
import {
  cuisineField,
  dietTagField,
  languageField,
  portionField,
  REPORT_REASONS,
  REPORT_TARGET_TYPES,
  verdictField,
} from '@platazo/contract';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { getSampleEmail } from './logins';

// Rows refer to each other by key: a member is its login, a dish `place/recipe`, a review `place/recipe/login`.

const numberColumn = z.coerce.number();
const listColumn = z.string().transform((text) => text.split(' ').filter(Boolean));
const dietTagsColumn = listColumn.pipe(z.array(dietTagField));
const localizedColumns = { es: z.string(), en: z.string() };

function readTable<Shape extends z.ZodRawShape>(fileName: string, columns: Shape) {
  const rows = parse(readFileSync(new URL(`data/${fileName}`, import.meta.url)), { columns: true });
  return z.array(z.strictObject(columns)).parse(rows);
}

function getByKey<Row extends { key: string }>(rows: Row[], key: string): Row {
  const row = rows.find((candidate) => candidate.key === key);
  if (!row) throw new Error(`The sample data has no row with the key "${key}".`);
  return row;
}

export const MEMBERS = readTable('members.csv', {
  login: z.string(),
  handle: z.string(),
  displayName: z.string(),
  language: languageField,
  role: z.enum(['member', 'moderator']),
  dietPrefs: dietTagsColumn,
  avatarEmoji: z.string(),
  /** Relative likelihood of being chosen as the author of a generated review. */
  reviewWeight: numberColumn,
  follows: listColumn,
  podium: listColumn,
  bio: z.string(),
}).map(({ login, ...member }) => ({ ...member, key: login, email: getSampleEmail(login) }));
export type SampleMember = (typeof MEMBERS)[number];

export const PLACES = readTable('places.csv', {
  key: z.string(),
  name: z.string(),
  address: z.string(),
  postalCode: z.string(),
  city: z.string(),
  lat: numberColumn,
  lng: numberColumn,
});
export type SamplePlace = (typeof PLACES)[number];

/** What the dishes of one kind share across places. `key` also names the illustration. */
const RECIPES = readTable('recipes.csv', {
  key: z.string(),
  noteTopic: z.string(),
  cuisine: cuisineField,
  dietTags: dietTagsColumn,
  packPhotos: listColumn,
});

export const DISHES = readTable('dishes.csv', {
  place: z.string(),
  recipe: z.string(),
  name: z.string(),
  price: numberColumn,
  portion: portionField,
  reviewCount: numberColumn,
  usualVerdict: verdictField,
}).map((dish) => ({ ...dish, key: `${dish.place}/${dish.recipe}`, recipe: getByKey(RECIPES, dish.recipe) }));
export type SampleDish = (typeof DISHES)[number];

export const NOTES = readTable('notes.csv', {
  topic: z.string(),
  tone: z.enum(['positive', 'mixed']),
  ...localizedColumns,
});

export const NOTE_ENDINGS = readTable('note-endings.csv', { verdict: verdictField, ...localizedColumns });

/** Reviews with fixed content: the top of the feed, and the spam that gets reported. */
export const SCRIPTED_REVIEWS = readTable('scripted-reviews.csv', {
  dish: z.string(),
  author: z.string(),
  verdict: verdictField,
  ageMinutes: numberColumn,
  ...localizedColumns,
});

export const LISTS = readTable('lists.csv', {
  key: z.string(),
  owner: z.string(),
  visibility: z.enum(['public', 'private']),
  title: z.string(),
  description: z.string(),
  dishes: listColumn,
  savedBy: listColumn,
});
export type SampleList = (typeof LISTS)[number];

export const REPORTS = readTable('reports.csv', {
  reporter: z.string(),
  targetType: z.enum(REPORT_TARGET_TYPES),
  target: z.string(),
  reason: z.enum(REPORT_REASONS),
  /** Empty for a report that stays open. */
  resolution: z.enum(['', 'hide', 'dismiss']),
  comment: z.string(),
});
export type SampleReport = (typeof REPORTS)[number];
