import { PHOTO_ASPECT_RATIO } from '@platazo/contract';
import { estimateViewport, fitCamera, normalizeViewport } from '@platazo/frontend/src/features/map/geometry';
import {
  clampTransform,
  computeCoverSize,
  computeCropRect,
} from '@platazo/frontend/src/features/photos/crop-geometry';
import fc from 'fast-check';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const defineRange = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000);

describe('cropping', () => {
  const frame = { width: 320, height: 320 / PHOTO_ASPECT_RATIO };
  const sideArbitrary = fc.integer({ min: 1, max: 8000 });
  const cropArbitrary = fc
    .tuple(
      fc.record({ width: sideArbitrary, height: sideArbitrary }),
      fc.record({
        zoom: defineRange(0, 6),
        offsetX: defineRange(-2000, 2000),
        offsetY: defineRange(-2000, 2000),
      }),
    )
    .map(([image, gesture]) => ({
      image,
      rect: computeCropRect(image, frame, clampTransform(gesture, computeCoverSize(image, frame), frame)),
    }));

  test('any gesture gives whole pixels inside the image', () => {
    fc.assert(
      fc.property(cropArbitrary, ({ image, rect }) => {
        expect(Object.values(rect).every((value) => Number.isInteger(value) && value >= 0)).toBe(true);
        expect(rect.originX + rect.width).toBeLessThanOrEqual(image.width);
        expect(rect.originY + rect.height).toBeLessThanOrEqual(image.height);
      }),
    );
  });

  test('any gesture gives 4:5 to within a pixel', () => {
    fc.assert(
      fc.property(cropArbitrary, ({ rect }) => {
        expect(Math.abs(rect.width - rect.height * PHOTO_ASPECT_RATIO)).toBeLessThanOrEqual(1);
      }),
    );
  });

  test('dragging a wide image fully right selects its left edge', () => {
    expect(
      computeCropRect({ width: 2000, height: 1000 }, frame, { zoom: 1, offsetX: 240, offsetY: 0 }),
    ).toEqual({ originX: 0, originY: 0, width: 800, height: 1000 });
  });
});

describe('the map', () => {
  test('any bounds normalize to valid coordinates', () => {
    const cornerArbitrary = fc.record({ south: defineRange(-100, 100), west: defineRange(-900, 900) });
    fc.assert(
      fc.property(cornerArbitrary, defineRange(0, 500), ({ south, west }, span) => {
        const viewport = normalizeViewport({ south, west, north: south + span, east: west + span });
        expect(Math.max(Math.abs(viewport.south), Math.abs(viewport.north))).toBeLessThanOrEqual(90);
        expect(Math.max(Math.abs(viewport.west), Math.abs(viewport.east))).toBeLessThanOrEqual(180);
      }),
    );
  });

  test('bounds across the antimeridian keep both sides', () => {
    expect(normalizeViewport({ south: -20, north: -10, west: 175, east: 185 })).toMatchObject({
      west: 175,
      east: -175,
    });
  });

  test('a fitted camera shows every position', () => {
    const positionArbitrary = fc.record({ lat: defineRange(-60, 60), lng: defineRange(-100, 30) });
    fc.assert(
      fc.property(fc.array(positionArbitrary, { minLength: 1 }), (positions) => {
        const { south, west, north, east } = estimateViewport(fitCamera(positions, 390), {
          width: 390,
          height: 390,
        });
        expect(
          positions.filter(({ lat, lng }) => lat < south || lat > north || lng < west || lng > east),
        ).toEqual([]);
      }),
    );
  });
});
