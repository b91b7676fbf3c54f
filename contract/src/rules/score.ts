import type { Verdict } from '../enums';

export const VERDICT_POINTS: Record<Verdict, number> = { good: 1, very_good: 2, perfect: 3 };

const PRIOR_POINTS = 2;
const PRIOR_WEIGHT = 2;

export interface VerdictCounts {
  good: number;
  veryGood: number;
  perfect: number;
}

/** Bayesian mean of the verdict points. */
export function computeDishScore({ good, veryGood, perfect }: VerdictCounts): number {
  const points =
    good * VERDICT_POINTS.good + veryGood * VERDICT_POINTS.very_good + perfect * VERDICT_POINTS.perfect;
  return (points + PRIOR_POINTS * PRIOR_WEIGHT) / (good + veryGood + perfect + PRIOR_WEIGHT);
}

/** An even count takes the lower of the two middle verdicts. */
export function computeMedianVerdict({ good, veryGood, perfect }: VerdictCounts): Verdict {
  const medianPosition = Math.ceil((good + veryGood + perfect) / 2);
  if (medianPosition <= good) return 'good';
  return medianPosition <= good + veryGood ? 'very_good' : 'perfect';
}
