import { z } from 'zod';
import { cuisineField, dietTagField, languageField, portionField, verdictField } from './fields';

/** ISO 8601, UTC. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

export const photoSchema = z.object({ photoUrl: z.string(), photoThumbhash: z.string() });

export const userSummarySchema = z.object({
  id: z.string(),
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  /** Whether the viewer follows this user. */
  isFollowed: z.boolean(),
});
export type UserSummary = z.infer<typeof userSummarySchema>;

export const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  address: z.string(),
  postalCode: z.string(),
  city: z.string(),
  /** ISO 3166-1 alpha-2; null when no known town is near. */
  country: z.string().nullable(),
  /** Dishes with at least one visible review. */
  dishCount: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

export const dishSchema = z.object({
  id: z.string(),
  placeId: z.string(),
  place: placeSchema,
  name: z.string(),
  nameNorm: z.string(),
  cuisine: cuisineField,
  dietTags: z.array(dietTagField),
  /** For each of `dietTags`, the number of reviews that state it. */
  dietTagCounts: z.partialRecord(dietTagField, z.number()),
  reviewCount: z.number(),
  verdictCounts: z.object({ good: z.number(), veryGood: z.number(), perfect: z.number() }),
  score: z.number(),
  medianPrice: z.number().nullable(),
  priceRange: z.object({ min: z.number(), max: z.number() }).nullable(),
  latestPriceAt: timestampSchema.nullable(),
  currency: z.string(),
  portion: portionField,
  photoUrl: z.string().nullable(),
  photoThumbhash: z.string().nullable(),
  /** Up to three verdicts by users whom the viewer follows, best first. */
  followedVerdicts: z.array(z.object({ author: userSummarySchema, verdict: verdictField })),
  followedVerdictCount: z.number(),
});
export type Dish = z.infer<typeof dishSchema>;

export const reviewSchema = z.object({
  id: z.string(),
  dishId: z.string(),
  dish: z.object({ id: z.string(), name: z.string() }),
  place: placeSchema,
  authorId: z.string(),
  author: userSummarySchema,
  ...photoSchema.shape,
  price: z.number(),
  currency: z.string(),
  portion: portionField,
  verdict: verdictField,
  note: z.string().nullable(),
  lang: languageField,
  cuisine: cuisineField.nullable(),
  dietTags: z.array(dietTagField),
  /** Tags that the author says the dish does not meet. */
  deniedDietTags: z.array(dietTagField),
  /** `draft`, `uploading` and `failed` exist on the device only, and hidden reviews are never served. */
  status: z.literal('published'),
  likeCount: z.number(),
  isLiked: z.boolean(),
  /** Whether the dish is in one of the viewer's lists. */
  isDishSaved: z.boolean(),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
});
export type Review = z.infer<typeof reviewSchema>;
