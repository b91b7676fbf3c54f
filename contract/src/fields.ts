import { z } from 'zod';
import { CUISINES, DIET_TAGS, LANGUAGES, PORTIONS, VERDICTS, type LocalizedText } from './enums';
import { LIMITS } from './limits';
import { countCharacters, sanitizeLine, sanitizeText } from './rules/text';

// Bounds storage: one grapheme can hold any number of combining marks.
const MAX_CODE_UNITS_PER_CHARACTER = 16;

interface LengthLimit {
  min: number;
  max: number;
}

function defineText({ min, max }: LengthLimit, sanitize: (text: string) => string) {
  return z
    .string()
    .overwrite(sanitize)
    .superRefine((text, context) => {
      if (text.length > max * MAX_CODE_UNITS_PER_CHARACTER || countCharacters(text) > max) {
        context.addIssue({ code: 'too_big', origin: 'string', maximum: max });
      } else if (countCharacters(text) < min) {
        context.addIssue({ code: 'too_small', origin: 'string', minimum: min });
      }
    })
    .describe(`${min} to ${max} characters`);
}

export const defineLineField = (limit: LengthLimit) => defineText(limit, sanitizeLine);
export const defineMultilineField = (limit: LengthLimit) => defineText(limit, sanitizeText);

/** Options for `.refine()` that carry the user-facing message read by `describeIssue`. */
export function defineIssueMessage(text: LocalizedText) {
  return { error: text.en, params: { text } };
}

/** Unlike `z.coerce.number()`, rejects an empty query parameter instead of reading it as 0. */
export function defineQueryNumber(schema: z.ZodNumber) {
  return z.preprocess(
    (value: number) => (typeof value === 'string' && /\S/.test(value) ? Number(value) : value),
    schema,
  );
}

/** A comma-separated query parameter. The client passes an array. */
export function defineQueryList<Item extends z.ZodType<string, string>>(itemSchema: Item) {
  return z.preprocess(
    (value: z.input<Item>[]) =>
      String(value)
        .split(',')
        .map((item) => item.trim())
        .filter(Boolean),
    z.array(itemSchema),
  );
}

function defineCoordinate(maxDegrees: number) {
  // PostgreSQL raises an underflow error when the distance formula squares a value such as 1e-200.
  const flushToZero = (degrees: number) => (Math.abs(degrees) < Number.EPSILON ? 0 : degrees);
  return z.number().min(-maxDegrees).max(maxDegrees).overwrite(flushToZero);
}

export const queryBooleanField = z.union([z.boolean(), z.stringbool()]);

export const idField = z.guid().toLowerCase();
export const latitudeField = defineCoordinate(90);
export const longitudeField = defineCoordinate(180);
export const languageField = z.enum(LANGUAGES);
export const verdictField = z.enum(VERDICTS);
export const cuisineField = z.enum(CUISINES);
export const portionField = z.enum(PORTIONS);
export const dietTagField = z.enum(DIET_TAGS);
export const dietTagsField = z.array(dietTagField).overwrite((tags) => [...new Set(tags)]);
export const searchTextField = defineLineField(LIMITS.searchTextLength).default('');

export const idParams = z.object({ id: idField });

export const positionQuery = z.object({
  lat: defineQueryNumber(latitudeField),
  lng: defineQueryNumber(longitudeField),
});

const POSITION_PAIR_MESSAGE = defineIssueMessage({
  en: 'Latitude and longitude must be given together.',
  es: 'La latitud y la longitud deben ir juntas.',
});

/** Adds optional `lat` and `lng` parameters, which must be given together. */
export function defineOptionalPositionQuery<Shape extends z.ZodRawShape>(shape: Shape) {
  return z
    .object({ ...positionQuery.partial().shape, ...shape })
    .refine((query) => 'lat' in query === 'lng' in query, POSITION_PAIR_MESSAGE);
}

export function getQueryPosition({ lat, lng }: { lat?: number; lng?: number }) {
  return lat === undefined || lng === undefined ? null : { lat, lng };
}

export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: defineQueryNumber(z.number().int().min(1).max(LIMITS.maxPageSize)).default(LIMITS.defaultPageSize),
});
export type PageQuery = z.output<typeof pageQuery>;

export function definePage<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
