import { BASE_GRID, computeCircleBounds } from '@platazo/backend/geo/grid';
import { computeDistanceKm } from '@platazo/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { movePosition } from '../support/search';

const RUN_OPTIONS = { seed: 7, numRuns: 1000 };

const buildRangeArbitrary = (min: number, max: number) =>
  fc.nat(1e6).map((step) => min + ((max - min) * step) / 1e6);

const positionArbitrary = fc.record({
  lat: fc.oneof(buildRangeArbitrary(-90, 90), buildRangeArbitrary(89, 90), buildRangeArbitrary(-90, -89)),
  lng: fc.oneof(buildRangeArbitrary(-180, 180), buildRangeArbitrary(179.8, 180)),
});

function buildPointInCircleArbitrary(...radiiKm: number[]) {
  return fc
    .tuple(positionArbitrary, fc.constantFrom(...radiiKm), buildRangeArbitrary(0, 0.9999), fc.nat(359))
    .map(([center, radiusKm, fraction, bearing]) => ({
      center,
      radiusKm,
      point: movePosition(center, radiusKm * fraction, bearing),
    }));
}

test('the cells of a circle include the cell of any point in it, with a lower bound of its distance', () => {
  const property = fc.property(buildPointInCircleArbitrary(0.05, 1, 25), ({ center, radiusKm, point }) => {
    const cell = BASE_GRID.listCellsInCircle(center, radiusKm).find(
      ({ id }) => id === BASE_GRID.getCellId(point),
    );

    expect(cell?.minDistanceKm).toBeLessThanOrEqual(computeDistanceKm(center, point));
  });
  fc.assert(property, RUN_OPTIONS);
});

test('the band of a circle has any point in it', () => {
  const property = fc.property(buildPointInCircleArbitrary(1, 25, 2000), ({ center, radiusKm, point }) => {
    const { firstId, lastId } = BASE_GRID.getCellBand(computeCircleBounds(center, radiusKm));

    expect(BASE_GRID.getCellId(point)).toSatisfy((cellId: number) => firstId <= cellId && cellId <= lastId);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('a circle of 25 km has at most 100 cells at any latitude', () => {
  const property = fc.property(positionArbitrary, (center) => {
    expect(BASE_GRID.listCellsInCircle(center, 25).length).toBeLessThanOrEqual(100);
  });
  fc.assert(property, RUN_OPTIONS);
});
