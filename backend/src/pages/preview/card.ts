import {
  computeMedianVerdict,
  CUISINE_LABELS,
  formatPrice,
  joinDetails,
  type Language,
  type ListDetail,
  type Verdict,
} from '@platazo/contract';
import type { SharedDish, SharedProfile, SharedReview } from '../../services/sharing/content';
import { formatPlace } from '../format';
import type { PageLocale } from '../locale';
import { isDrawable } from './typesetting';

export const PREVIEW_WIDTH = 1200;
export const PREVIEW_HEIGHT = 630;

const MAX_COLLAGE_SIZE = 4;

/** Everything that a preview image shows. Equal cards give equal images, so a card is its own cache key. */
export interface PreviewCard {
  language: Language;
  overline: string;
  title: string;
  subtitle: string;
  /** The large gold text: a price or a count. */
  figure: string;
  verdict: Verdict | null;
  layout: 'photos' | 'podium';
  /** Null stands for a dish that has no photo. */
  photoUrls: (string | null)[];
}

/** Returns `fallback` for text in a script that the bundled fonts lack. */
function chooseDrawable(text: string, fallback: string): string {
  return isDrawable(text) ? text : fallback;
}

function formatDrawablePrice(price: number, currency: string, language: Language): string {
  return chooseDrawable(
    formatPrice(price, currency, language),
    `${price.toLocaleString(language)} ${currency}`,
  );
}

export function buildDishCard(
  { dish }: Pick<SharedDish, 'dish'>,
  { language, text }: PageLocale,
): PreviewCard {
  const { medianPrice, reviewCount } = dish;
  return {
    language,
    overline: joinDetails(
      dish.cuisine !== 'other' && CUISINE_LABELS[dish.cuisine][language],
      reviewCount > 0 ? text.formatReviewCount(reviewCount) : text.noReviews,
    ),
    title: chooseDrawable(dish.name, text.tagline),
    subtitle: chooseDrawable(formatPlace(dish.place), ''),
    figure: medianPrice === null ? '' : formatDrawablePrice(medianPrice, dish.currency, language),
    verdict: reviewCount > 0 ? computeMedianVerdict(dish.verdictCounts) : null,
    layout: 'photos',
    photoUrls: dish.photoUrl ? [dish.photoUrl] : [],
  };
}

export function buildReviewCard({ review, dish }: SharedReview, locale: PageLocale): PreviewCard {
  return {
    ...buildDishCard({ dish }, locale),
    overline: locale.text.formatReviewAuthor(review.author.handle),
    figure: formatDrawablePrice(review.price, review.currency, locale.language),
    verdict: review.verdict,
    photoUrls: [review.photoUrl],
  };
}

export function buildListCard(list: ListDetail, { language, text }: PageLocale): PreviewCard {
  const dishNames = list.items.slice(0, MAX_COLLAGE_SIZE).map((item) => item.dish.name);
  return {
    language,
    overline: text.formatListOwner(list.owner.handle),
    title: chooseDrawable(list.title, text.tagline),
    subtitle: chooseDrawable(list.description ?? '', joinDetails(...dishNames.filter(isDrawable))),
    figure: text.formatDishCount(list.itemCount),
    verdict: null,
    layout: 'photos',
    photoUrls: list.coverPhotos.map((cover) => cover.photoUrl),
  };
}

export function buildProfileCard(
  { profile, reviews }: SharedProfile,
  { language, text }: PageLocale,
): PreviewCard {
  const hasPodium = profile.podium.length > 0;
  return {
    language,
    overline: `@${profile.handle}`,
    title: chooseDrawable(profile.displayName, profile.handle),
    subtitle: chooseDrawable(profile.bio, text.tagline),
    figure: text.formatReviewCount(profile.reviewCount),
    verdict: null,
    layout: hasPodium ? 'podium' : 'photos',
    photoUrls: hasPodium
      ? profile.podium.map((entry) => entry.dish.photoUrl)
      : reviews.slice(0, MAX_COLLAGE_SIZE).map((review) => review.photoUrl),
  };
}
