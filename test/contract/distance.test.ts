import { computeDistanceKm } from '@platazo/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

fc.configureGlobal({ seed: 1, numRuns: 1000 });

const TOLERANCE_KM = 0.001;

const positionArbitrary = fc.record({
  lat: fc.integer({ min: -90_000, max: 90_000 }).map((millidegrees) => millidegrees / 1000),
  lng: fc.integer({ min: -180_000, max: 180_000 }).map((millidegrees) => millidegrees / 1000),
});

test.each([
  ['from Madrid to Barcelona', 505, { lat: 40.4168, lng: -3.7038 }, { lat: 41.3874, lng: 2.1686 }],
  ['across longitude 180', 111, { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }],
  ['across the North Pole', 111, { lat: 89.5, lng: 0 }, { lat: 89.5, lng: 180 }],
  ['between antipodes', 20_015, { lat: 40, lng: -3 }, { lat: -40, lng: 177 }],
])('the distance %s is %i km', (_name, expectedKm, from, to) => {
  expect(computeDistanceKm(from, to)).toBeCloseTo(expectedKm, 0);
});

test('distances satisfy the triangle inequality', () => {
  fc.assert(
    fc.property(
      positionArbitrary,
      positionArbitrary,
      positionArbitrary,
      (from, via, to) =>
        computeDistanceKm(from, to) <=
        computeDistanceKm(from, via) + computeDistanceKm(to, via) + TOLERANCE_KM,
    ),
  );
});
