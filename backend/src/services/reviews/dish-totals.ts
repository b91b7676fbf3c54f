import {
  computeDishScore,
  computeMedianVerdict,
  DIET_TAGS,
  type DietTag,
  type Dish,
  type Verdict,
} from '@platazo/contract';
import type { Row } from '../../db/tables';

export const TOTALS_SOURCE_COLUMNS = [
  'dish_name',
  'verdict',
  'price_cents',
  'currency',
  'portion',
  'cuisine',
  'diet_tags',
  'denied_diet_tags',
  'created_at',
] as const;

export type TotalsSource = Pick<Row<'reviews'>, (typeof TOTALS_SOURCE_COLUMNS)[number]>;

/** Returns the most frequent value. A tie goes to the value that appears first. */
function findMostFrequent<Value>(values: Value[]): Value | undefined {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(([, countA], [, countB]) => countB - countA)[0]?.[0];
}

// Vegan implies vegetarian, so "not vegetarian" implies "not vegan". A denial overrides a claim.
function deniesTag({ denied_diet_tags }: TotalsSource, tag: DietTag): boolean {
  return denied_diet_tags.includes(tag) || (tag === 'vegan' && denied_diet_tags.includes('vegetarian'));
}

function claimsTag(review: TotalsSource, tag: DietTag): boolean {
  const isClaimed =
    review.diet_tags.includes(tag) || (tag === 'vegetarian' && review.diet_tags.includes('vegan'));
  return isClaimed && !deniesTag(review, tag);
}

function computeDietTotals(reviews: TotalsSource[]) {
  const tagCounts: Dish['dietTagCounts'] = {};
  for (const tag of DIET_TAGS) {
    const claimCount = reviews.filter((review) => claimsTag(review, tag)).length;
    if (claimCount > reviews.filter((review) => deniesTag(review, tag)).length) tagCounts[tag] = claimCount;
  }
  return { diet_tags: DIET_TAGS.filter((tag) => tag in tagCounts), diet_tag_counts: tagCounts };
}

function computeMedian(sortedCents: number[]): number | null {
  const lower = sortedCents[Math.ceil(sortedCents.length / 2) - 1];
  const upper = sortedCents[Math.floor(sortedCents.length / 2)];
  return lower === undefined || upper === undefined ? null : Math.round((lower + upper) / 2);
}

/** Only prices in the most reported currency and portion are comparable. */
function computePriceTotals(reviews: TotalsSource[]) {
  const currency = findMostFrequent(reviews.map((review) => review.currency));
  const reviewsInCurrency = reviews.filter((review) => review.currency === currency);
  const portion = findMostFrequent(reviewsInCurrency.map((review) => review.portion));
  const comparableReviews = reviewsInCurrency.filter((review) => review.portion === portion);
  const sortedCents = comparableReviews.map((review) => review.price_cents).sort((a, b) => a - b);
  return {
    currency,
    portion: portion ?? 'full',
    median_price_cents: computeMedian(sortedCents),
    min_price_cents: sortedCents[0] ?? null,
    max_price_cents: sortedCents.at(-1) ?? null,
    latest_price_at: comparableReviews.at(-1)?.created_at ?? null,
  };
}

/**
 * Derives the columns of a dish from its visible reviews, which must be ordered oldest first.
 * With no review, `name` and `currency` are undefined and the dish keeps its stored values.
 */
export function computeDishTotals(reviews: TotalsSource[]) {
  const countVerdict = (verdict: Verdict) => reviews.filter((review) => review.verdict === verdict).length;
  const verdictCounts = {
    good: countVerdict('good'),
    veryGood: countVerdict('very_good'),
    perfect: countVerdict('perfect'),
  };
  return {
    name: findMostFrequent(reviews.map((review) => review.dish_name)),
    cuisine: findMostFrequent(reviews.flatMap((review) => review.cuisine ?? [])) ?? 'other',
    review_count: reviews.length,
    good_count: verdictCounts.good,
    very_good_count: verdictCounts.veryGood,
    perfect_count: verdictCounts.perfect,
    score: computeDishScore(verdictCounts),
    median_verdict: computeMedianVerdict(verdictCounts),
    ...computeDietTotals(reviews),
    ...computePriceTotals(reviews),
  };
}
