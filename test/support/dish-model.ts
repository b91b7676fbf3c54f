import type { TotalsSource } from '@platazo/backend/services/reviews/dish-totals';

const POINTS = { good: 1, very_good: 2, perfect: 3 };

function findFirstMode<Value>(values: Value[]): Value | undefined {
  const countOccurrences = (value: Value) => values.filter((other) => other === value).length;
  return values.find((value) => values.every((other) => countOccurrences(other) <= countOccurrences(value)));
}

/** For each diet tag, 1 when the review says yes, -1 when it says no and 0 otherwise. */
function getDietVotes({ diet_tags: claims, denied_diet_tags: denials }: TotalsSource) {
  const getVote = (isClaimed: boolean, isDenied: boolean) => (isDenied ? -1 : Number(isClaimed));
  return {
    gluten_free: getVote(claims.includes('gluten_free'), denials.includes('gluten_free')),
    vegetarian: getVote(
      claims.includes('vegetarian') || claims.includes('vegan'),
      denials.includes('vegetarian'),
    ),
    vegan: getVote(claims.includes('vegan'), denials.includes('vegan') || denials.includes('vegetarian')),
    halal: getVote(claims.includes('halal'), denials.includes('halal')),
  };
}

const computeSum = (numbers: number[]) => numbers.reduce((sum, number) => sum + number, 0);

/** Drops the lowest and highest number until one or two remain. */
function findMiddleNumbers(numbers: number[]): number[] {
  const sortedNumbers = numbers.toSorted((a, b) => a - b);
  return sortedNumbers.length <= 2 ? sortedNumbers : findMiddleNumbers(sortedNumbers.slice(1, -1));
}

/** Recounts the columns of a dish from its visible reviews, oldest first, sharing no code with the server. */
export function recountDish(reviews: TotalsSource[]) {
  if (reviews.length === 0) return { review_count: 0, score: 2, diet_tags: [], median_price_cents: null };

  const points = reviews.map((review) => POINTS[review.verdict]);
  const currency = findFirstMode(reviews.map((review) => review.currency));
  const portion = findFirstMode(
    reviews.filter((review) => review.currency === currency).map((review) => review.portion),
  );
  const prices = reviews
    .filter((review) => review.currency === currency && review.portion === portion)
    .map((review) => review.price_cents);
  const middlePrices = findMiddleNumbers(prices);
  return {
    name: findFirstMode(reviews.map((review) => review.dish_name)),
    cuisine: findFirstMode(reviews.map((review) => review.cuisine).filter(Boolean)) ?? 'other',
    review_count: reviews.length,
    good_count: points.filter((point) => point === 1).length,
    very_good_count: points.filter((point) => point === 2).length,
    perfect_count: points.filter((point) => point === 3).length,
    score: (computeSum(points) + 2 * 2) / (reviews.length + 2),
    median_verdict: Object.keys(POINTS)[Math.min(...findMiddleNumbers(points)) - 1],
    diet_tags: (['gluten_free', 'vegetarian', 'vegan', 'halal'] as const).filter(
      (tag) => computeSum(reviews.map((review) => getDietVotes(review)[tag])) > 0,
    ),
    currency,
    portion,
    median_price_cents: Math.ceil(computeSum(middlePrices) / middlePrices.length),
    min_price_cents: Math.min(...prices),
    max_price_cents: Math.max(...prices),
  };
}
