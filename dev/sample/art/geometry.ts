import { convertToRadians } from '@platazo/contract';
import { getCyclicItem, type Random } from '../random';

/** Picture coordinates: the origin is the centre of the dish, and a dinner plate has a radius of 350. */
export type Point = readonly [x: number, y: number];

export const ORIGIN: Point = [0, 0];

const GOLDEN_ANGLE = 137.508;

export const formatPoint = ([x, y]: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

export const translatePoint = ([x, y]: Point, offsetX: number, offsetY: number): Point => [
  x + offsetX,
  y + offsetY,
];

/** Returns the point at `distance` from `center`. Angles are degrees, clockwise from the x axis. */
export function getPolarPoint(distance: number, angle: number, center = ORIGIN): Point {
  const radians = convertToRadians(angle);
  return translatePoint(center, distance * Math.cos(radians), distance * Math.sin(radians));
}

/** Spreads `count` points evenly over a disc, from the rim inwards, so that later items lie on top. */
export function scatterPoints(random: Random, count: number, radius: number, center = ORIGIN): Point[] {
  const startAngle = random.getNumber(0, 360);
  return Array.from({ length: count }, (_, index) => {
    const point = getPolarPoint(
      radius * Math.sqrt(1 - (index + 0.5) / count),
      startAngle + index * GOLDEN_ANGLE,
      center,
    );
    return getPolarPoint(
      random.getNumber(0, (0.4 * radius) / Math.sqrt(count)),
      random.getNumber(0, 360),
      point,
    );
  });
}

/** Returns `count` evenly spaced positions on a circle, each with its angle. */
export function arrangeInRing(count: number, radius: number, startAngle = 0, center = ORIGIN) {
  return Array.from({ length: count }, (_, index) => {
    const angle = startAngle + (index * 360) / count;
    return { angle, point: getPolarPoint(radius, angle, center) };
  });
}

export interface BlobOptions {
  /** Height divided by width. */
  aspect?: number;
  angle?: number;
  /** The largest deviation of the outline, as a fraction of the radius. */
  roughness?: number;
  /** 0 gives an ellipse and 1 a rectangle. */
  squareness?: number;
  vertexCount?: number;
}

/** Returns the path data of a smooth, irregular outline. */
export function createBlob(random: Random, center: Point, radius: number, options: BlobOptions = {}): string {
  const {
    aspect = 1,
    angle = random.getNumber(0, 360),
    roughness = 0.1,
    squareness = 0,
    vertexCount = 12,
  } = options;
  const applySquareness = (value: number) => Math.sign(value) * Math.abs(value) ** (1 - squareness);
  const vertices = arrangeInRing(vertexCount, 1).map(({ point: [x, y] }) => {
    const scale = radius * random.getNumber(1 - roughness, 1 + roughness);
    const pointOnAxis = getPolarPoint(applySquareness(x) * scale, angle, center);
    return getPolarPoint(applySquareness(y) * scale * aspect, angle + 90, pointOnAxis);
  });
  const formatMidpoint = (index: number) => {
    const [x1, y1] = getCyclicItem(vertices, index);
    const [x2, y2] = getCyclicItem(vertices, index + 1);
    return formatPoint([(x1 + x2) / 2, (y1 + y2) / 2]);
  };
  const curves = vertices.map((vertex, index) => `Q${formatPoint(vertex)} ${formatMidpoint(index)}`);
  return `M${formatMidpoint(vertexCount - 1)}${curves.join('')}Z`;
}

/** Returns the path data of a clockwise circular arc. */
export function createArc(center: Point, radius: number, startAngle: number, sweepAngle: number): string {
  const start = formatPoint(getPolarPoint(radius, startAngle, center));
  const end = formatPoint(getPolarPoint(radius, startAngle + sweepAngle, center));
  return `M${start}A${radius} ${radius} 0 ${Number(sweepAngle > 180)} 1 ${end}`;
}

export const createCircle = (center: Point, radius: number) => `${createArc(center, radius, 0, 359)}Z`;

export function createSegment(center: Point, length: number, angle: number): string {
  const [start, end] = [-length / 2, length / 2].map((distance) =>
    formatPoint(getPolarPoint(distance, angle, center)),
  );
  return `M${start}L${end}`;
}
