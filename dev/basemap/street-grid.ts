import { convertToRadians, type Position } from '@platazo/contract';
import type { Feature } from 'geojson';
import range from 'lodash/range.js';
import { createRandom, type Random } from '../sample/random';
import { createFeature } from './features';

// Invented streets: a city is divided into Voronoi cells, with a road on each border and a grid inside each cell.

/** Metres east and north of the city centre. */
type Vector = readonly [x: number, y: number];

interface Line {
  origin: Vector;
  /** A unit vector. */
  direction: Vector;
}

const METRES_PER_DEGREE = 111_195;
const CELL_SIZE = 700;
const VERTEX_SPACING = 90;

const subtractVectors = (a: Vector, b: Vector): Vector => [a[0] - b[0], a[1] - b[1]];
const computeDotProduct = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1];
const getMidpoint = (a: Vector, b: Vector): Vector => [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2];
const getDirection = (radians: number): Vector => [Math.cos(radians), Math.sin(radians)];

function getPointOnLine({ origin, direction }: Line, distance: number): Vector {
  return [origin[0] + direction[0] * distance, origin[1] + direction[1] * distance];
}

/** Returns the vertices of the part of `line` that is nearer to `site` than to any of `neighbours`. */
function clipLineToCell(line: Line, site: Vector, neighbours: Vector[]): Vector[] {
  let start = -CELL_SIZE;
  let end = CELL_SIZE;
  for (const neighbour of neighbours) {
    const normal = subtractVectors(neighbour, site);
    const slope = computeDotProduct(line.direction, normal);
    const crossing =
      computeDotProduct(subtractVectors(getMidpoint(site, neighbour), line.origin), normal) / slope;
    if (slope > 0) end = Math.min(end, crossing);
    else start = Math.max(start, crossing);
  }
  return start < end
    ? [...range(start, end, VERTEX_SPACING), end].map((distance) => getPointOnLine(line, distance))
    : [];
}

function generateBorders(site: Vector, neighbours: Vector[]): Vector[][] {
  // Two cells share each border, and the western one generates it.
  return neighbours
    .filter((neighbour) => neighbour[0] > site[0])
    .map((neighbour) => {
      const [x, y] = subtractVectors(neighbour, site);
      const bisector = { origin: getMidpoint(site, neighbour), direction: getDirection(Math.atan2(x, -y)) };
      return clipLineToCell(
        bisector,
        site,
        neighbours.filter((other) => other !== neighbour),
      );
    });
}

function generateGrid(random: Random, site: Vector, neighbours: Vector[]): Vector[][] {
  // Blocks are smallest in the old centre.
  const blockSize = Math.min(130, 45 + Math.hypot(...site) / 70);
  const gridAngle = random.getNumber(-0.6, 0.6);
  return [gridAngle, gridAngle + Math.PI / 2].flatMap((angle) => {
    const crossAxis = { origin: site, direction: getDirection(angle + Math.PI / 2) };
    return range(-CELL_SIZE, CELL_SIZE, blockSize * random.getNumber(0.75, 1.3)).map((offset) => {
      const origin = getPointOnLine(crossAxis, offset + random.getNumber(-0.18, 0.18) * blockSize);
      return clipLineToCell(
        { origin, direction: getDirection(angle + random.getNumber(-0.04, 0.04)) },
        site,
        neighbours,
      );
    });
  });
}

export function generateStreets(center: Position, radiusMetres: number): Feature[] {
  const random = createRandom('streets');
  const addJitter = (value: number) => value + random.getNumber(-0.4, 0.4) * CELL_SIZE;
  const offsets = range(-radiusMetres - CELL_SIZE, radiusMetres + 2 * CELL_SIZE, CELL_SIZE);
  const sites = offsets.flatMap((x) => offsets.map((y): Vector => [addJitter(x), addJitter(y)]));

  function convertToCoordinates([x, y]: Vector): number[] {
    // The sine terms bend the streets slightly.
    const lng =
      center.lng + (x + 22 * Math.sin(y / 230)) / METRES_PER_DEGREE / Math.cos(convertToRadians(center.lat));
    const lat = center.lat + (y + 22 * Math.sin(x / 270)) / METRES_PER_DEGREE;
    return [lng, lat].map((degrees) => Math.round(degrees * 1e5) / 1e5);
  }

  function createLines(kind: 'road' | 'street', lines: Vector[][]): Feature {
    const coordinates = lines.filter((line) => line.length > 0).map((line) => line.map(convertToCoordinates));
    return createFeature(kind, { type: 'MultiLineString', coordinates });
  }

  return sites
    .filter((site) => Math.hypot(...site) < radiusMetres * random.getNumber(0.8, 1))
    .flatMap((site) => {
      const neighbours = sites.filter(
        (other) => other !== site && Math.hypot(...subtractVectors(other, site)) < 3 * CELL_SIZE,
      );
      return [
        createLines('road', generateBorders(site, neighbours)),
        createLines('street', generateGrid(random, site, neighbours)),
      ];
    });
}
