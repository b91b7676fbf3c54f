import { z } from 'zod';
import {
  cuisineField,
  defineIssueMessage,
  defineLineField,
  defineMultilineField,
  definePage,
  dietTagsField,
  idField,
  idParams,
  pageQuery,
  portionField,
  verdictField,
} from '../fields';
import { LIMITS } from '../limits';
import { dishSchema, reviewSchema } from '../models';
import { convertFromCents, convertToCents, CURRENCIES } from '../rules/price';
import type { Endpoint, ErrorDefinition } from './definition';

export const dishNameField = defineLineField(LIMITS.dishNameLength);
export const noteField = defineMultilineField(LIMITS.noteLength);

const priceField = z
  .number()
  .min(0)
  .max(LIMITS.maxPrice)
  .refine(
    // The tolerance admits binary floating-point error, as in 0.1 + 0.2.
    (price) => Math.abs(convertFromCents(convertToCents(price)) - price) < 1e-9,
    defineIssueMessage({
      en: 'Price: use at most two decimals.',
      es: 'Precio: usa dos decimales como máximo.',
    }),
  );

const currencyField = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (currency) => CURRENCIES.includes(currency),
    defineIssueMessage({
      en: 'Currency: use a code such as EUR or USD.',
      es: 'Moneda: usa un código como EUR o USD.',
    }),
  );

const reviewContentSchema = z.object({
  mediaId: idField,
  placeId: idField,
  dishName: dishNameField,
  price: priceField,
  currency: currencyField,
  verdict: verdictField,
  portion: portionField.optional(),
  note: noteField.nullish(),
  cuisine: cuisineField.nullish(),
  dietTags: dietTagsField.optional(),
  deniedDietTags: dietTagsField.optional(),
  /** Deletes the author's earlier review of the same dish instead of answering `already_reviewed`. */
  replace: z.boolean().optional(),
});

export const newReviewSchema = reviewContentSchema.extend({ id: idField.optional() });
export type NewReview = z.output<typeof newReviewSchema>;

export const reviewChangesSchema = reviewContentSchema.partial();
export type ReviewChanges = z.output<typeof reviewChangesSchema>;

const dishDetailSchema = dishSchema.extend({ ownReviewId: z.string().nullable() });
export type DishDetail = z.infer<typeof dishDetailSchema>;

export const reviewEndpoints = {
  uploadMedia: {
    method: 'POST',
    path: '/media',
    summary: 'Uploads a photo in the multipart field `file`',
    access: 'member',
    query: z.object({ id: idField.optional() }),
    response: z.object({ id: z.string(), url: z.string() }),
  },
  publishReview: {
    method: 'POST',
    path: '/reviews',
    summary: 'Publishes a review, or answers 409 already_reviewed with details.reviewId',
    access: 'member',
    body: newReviewSchema,
    response: z.object({
      review: reviewSchema,
      dish: dishSchema,
      /** 1-based rank of the dish by score among the dishes of its place. */
      rankAtPlace: z.number(),
    }),
  },
  getReview: {
    method: 'GET',
    path: '/reviews/:id',
    summary: 'Returns a review',
    access: 'public',
    params: idParams,
    response: reviewSchema,
  },
  updateReview: {
    method: 'PATCH',
    path: '/reviews/:id',
    summary: 'Edits an own review',
    access: 'member',
    params: idParams,
    body: reviewChangesSchema,
    response: reviewSchema,
  },
  deleteReview: {
    method: 'DELETE',
    path: '/reviews/:id',
    summary: 'Deletes an own review',
    access: 'member',
    params: idParams,
  },
  getDish: {
    method: 'GET',
    path: '/dishes/:id',
    summary: 'Returns a dish',
    access: 'public',
    params: idParams,
    response: dishDetailSchema,
  },
  listDishReviews: {
    method: 'GET',
    path: '/dishes/:id/reviews',
    summary: 'Lists the reviews of a dish: followed authors first, then newest',
    access: 'public',
    params: idParams,
    query: pageQuery,
    response: definePage(reviewSchema),
  },
} as const satisfies Record<string, Endpoint>;

const maxPhotoMegabytes = LIMITS.maxPhotoBytes / 1024 / 1024;
const maxPhotoMegapixels = LIMITS.maxPhotoPixels / 1e6;

export const reviewErrors = {
  photo_missing: {
    status: 400,
    en: 'Send one photo in the multipart field “file”.',
    es: 'Envía una foto en el campo multipart «file».',
  },
  photo_unreadable: {
    status: 400,
    en: 'That file is damaged or is not a photo. Choose another.',
    es: 'Ese archivo está dañado o no es una foto. Elige otro.',
  },
  photo_too_narrow: {
    status: 400,
    en: 'One side of the photo is over {maxRatio} times the other. Crop it first.',
    es: 'Un lado de la foto mide más de {maxRatio} veces el otro. Recórtala antes.',
  },
  media_not_found: {
    status: 404,
    en: 'The photo is not available. Upload it again.',
    es: 'La foto no está disponible. Vuelve a subirla.',
  },
  place_not_found: {
    status: 404,
    en: 'That place is no longer available. Choose another.',
    es: 'Ese sitio ya no está disponible. Elige otro.',
  },
  review_removed: {
    status: 404,
    en: 'This review was published and has since been removed.',
    es: 'Esta reseña se publicó y después se retiró.',
  },
  already_reviewed: {
    status: 409,
    en: 'You have already reviewed this dish.',
    es: 'Ya has reseñado este plato.',
  },
  media_in_use: {
    status: 409,
    en: 'That photo is already in use. Upload it again.',
    es: 'Esa foto ya está en uso. Vuelve a subirla.',
  },
  dish_hidden: {
    status: 409,
    en: 'A moderator has removed the dish with this name.',
    es: 'Moderación ha retirado el plato con este nombre.',
  },
  photo_too_large: {
    status: 413,
    en: `The photo is over the ${maxPhotoMegabytes} MB limit.`,
    es: `La foto supera el límite de ${maxPhotoMegabytes} MB.`,
  },
  photo_too_many_pixels: {
    status: 413,
    en: `The photo is over the ${maxPhotoMegapixels} megapixel limit.`,
    es: `La foto supera el límite de ${maxPhotoMegapixels} megapíxeles.`,
  },
  photo_too_many_pixels_for_format: {
    status: 413,
    en: 'The limit for this kind of {format} file is {maxMegapixels} megapixels. Make the photo smaller.',
    es: 'El límite para este tipo de archivo {format} es de {maxMegapixels} megapíxeles. Reduce la foto.',
  },
  photo_format_unsupported: {
    status: 415,
    en: '{format} files are not supported. Use JPEG, PNG, WebP or AVIF.',
    es: 'No se admiten archivos {format}. Usa JPEG, PNG, WebP o AVIF.',
  },
  storage_unavailable: {
    status: 503,
    en: 'Photos are unavailable right now. Try again in a moment.',
    es: 'Las fotos no están disponibles ahora. Inténtalo en un momento.',
  },
} as const satisfies Record<string, ErrorDefinition>;
