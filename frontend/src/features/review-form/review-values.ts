import {
  describeIssue,
  dishNameField,
  getCountryCurrency,
  noteField,
  parsePrice,
  type Dish,
  type Language,
  type Place,
  type Review,
} from '@platazo/contract';
import { getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { ReviewValues } from '../../data/store/drafts';
import { formatAmount } from '../../i18n/formatting';

/** In the order in which the form shows them. */
export const VALIDATED_FIELDS = ['mediaId', 'place', 'dishName', 'verdict', 'priceText', 'note'] as const;
export type ValidatedField = (typeof VALIDATED_FIELDS)[number];
export type ReviewErrors = Partial<Record<ValidatedField, string>>;

export interface FieldProps {
  values: ReviewValues;
  errors: ReviewErrors;
  onChange: (changes: Partial<ReviewValues>) => void;
}

const textFieldsSchema = z.object({ dishName: dishNameField, note: noteField });

/** The currency of the place's country, or of the device's region until that is known. */
export function getDefaultCurrency(place: Place | null): string {
  return getCountryCurrency(place?.country ?? getLocales()[0]?.regionCode ?? null);
}

export function createReviewValues(place: Place | null = null): ReviewValues {
  return {
    mediaId: null,
    place,
    dishName: '',
    verdict: null,
    priceText: '',
    currency: getDefaultCurrency(place),
    portion: 'full',
    note: '',
    cuisine: null,
    dietTags: [],
    deniedDietTags: [],
  };
}

/** What choosing an existing dish fills in. Its price, verdict and diet tags are never assumed. */
export function getDishValues({ name, currency, portion }: Dish): Partial<ReviewValues> {
  return { dishName: name, currency, portion };
}

/** `mediaId` stays null until the author picks another photo. */
export function convertReviewToValues(review: Review, language: Language): ReviewValues {
  const { place, verdict, currency, portion, cuisine, dietTags, deniedDietTags } = review;
  return {
    mediaId: null,
    place,
    dishName: review.dish.name,
    verdict,
    priceText: formatAmount(review.price, language),
    currency,
    portion,
    note: review.note ?? '',
    cuisine,
    dietTags,
    deniedDietTags,
  };
}

export function validateReviewValues(
  values: ReviewValues,
  { hasPhoto, t, language }: { hasPhoto: boolean; t: TFunction; language: Language },
): ReviewErrors {
  const issues = textFieldsSchema.safeParse(values).error?.issues ?? [];
  const errors: ReviewErrors = Object.fromEntries(
    issues.map((issue) => [issue.path[0], describeIssue(issue, language)]),
  );
  const price = parsePrice(values.priceText);
  if (!hasPhoto) errors.mediaId = t('post.photoRequired');
  if (!values.place) errors.place = t('post.placeRequired');
  if (values.dishName.trim() === '') errors.dishName = t('post.dishRequired');
  if (!values.verdict) errors.verdict = t('post.verdictRequired');
  if (price.status !== 'valid') errors.priceText = t(`priceError.${price.status}`);
  return errors;
}
