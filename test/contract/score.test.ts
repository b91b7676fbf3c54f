import { computeDishScore, computeMedianVerdict } from '@platazo/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

fc.configureGlobal({ seed: 1, numRuns: 1000 });

const countsArbitrary = fc.record({ good: fc.nat(20), veryGood: fc.nat(20), perfect: fc.nat(20) });

test.each([
  [0, 0, 0, 2],
  [0, 0, 1, 2.33],
  [1, 0, 0, 1.67],
  [1, 2, 5, 2.4],
])('%i Good, %i Very Good and %i Perfect score %d', (good, veryGood, perfect, expected) => {
  expect(computeDishScore({ good, veryGood, perfect })).toBeCloseTo(expected);
});

test('a Perfect verdict always raises the score', () => {
  fc.assert(
    fc.property(
      countsArbitrary,
      (counts) => computeDishScore({ ...counts, perfect: counts.perfect + 1 }) > computeDishScore(counts),
    ),
  );
});

test('the median verdict is the lower middle of the sorted verdicts', () => {
  fc.assert(
    fc.property(countsArbitrary, (counts) => {
      const verdicts = [
        ...Array(counts.good).fill('good'),
        ...Array(counts.veryGood).fill('very_good'),
        ...Array(counts.perfect).fill('perfect'),
      ];
      fc.pre(verdicts.length > 0);
      expect(computeMedianVerdict(counts)).toBe(verdicts[Math.floor((verdicts.length - 1) / 2)]);
    }),
  );
});
