import { hash } from 'node:crypto';
import type { Random } from '../random';
import {
  createArc,
  createBlob,
  createSegment,
  formatPoint,
  getPolarPoint,
  ORIGIN,
  scatterPoints,
  type BlobOptions,
  type Point,
} from './geometry';

// Light comes from the top left. Shading uses gradients only, because SVG filters are slow to render.

/** SVG markup. Later items are painted over earlier ones. */
export type Drawing = string | Drawing[];

export const serializeDrawing = (drawing: Drawing): string =>
  Array.isArray(drawing) ? drawing.map(serializeDrawing).join('') : drawing;

/** Colours by offset in percent. */
type ColorStops = Record<number, string>;

const GRADIENTS = {
  radial: ['radialGradient', ''],
  convex: ['radialGradient', 'cx=".4" cy=".34" r=".72"'],
  concave: ['radialGradient', 'cx=".54" cy=".55" r=".56"'],
  vertical: ['linearGradient', 'x2="0" y2="1"'],
  horizontal: ['linearGradient', ''],
  diagonal: ['linearGradient', 'y2="1"'],
} as const;

export function drawGradient(path: string, type: keyof typeof GRADIENTS, colorStops: ColorStops): Drawing {
  const [tag, attributes] = GRADIENTS[type];
  const stops = Object.entries(colorStops)
    .map(([offset, color]) => `<stop offset="${offset}%" stop-color="${color}"/>`)
    .join('');
  const id = `gradient-${hash('md5', type + stops)}`;
  return `<${tag} id="${id}" ${attributes}>${stops}</${tag}><path d="${path}" fill="url(#${id})"/>`;
}

export const drawFill = (path: string, color: string): Drawing => `<path d="${path}" fill="${color}"/>`;

export const drawStroke = (path: string, color: string, width: number): Drawing =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;

export function drawAt(
  position: Point,
  content: Drawing,
  { angle = 0, scale = 1, aspect = 1 } = {},
): Drawing {
  return [
    `<g transform="translate(${formatPoint(position)}) rotate(${angle}) scale(${scale} ${scale * aspect})">`,
    content,
    '</g>',
  ];
}

export function drawClipped(path: string, content: Drawing): Drawing {
  const id = `clip-${hash('md5', path)}`;
  return [`<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">`, content, '</g>'];
}

/** A spot of `color` (#rrggbb or #rrggbbaa) that fades out, starting at `corePercent` of the radius. */
export function drawGlow([x, y]: Point, radius: number, color: string, corePercent = 0): Drawing {
  const square = `M${x - radius} ${y - radius}h${2 * radius}v${2 * radius}h${-2 * radius}Z`;
  return drawGradient(square, 'radial', { [corePercent]: color, 100: `${color.slice(0, 7)}00` });
}

export const drawShadow = (path: string): Drawing =>
  drawAt(
    [3, 6],
    [drawStroke(path, '#1c080012', 13), drawStroke(path, '#1c08001a', 6), drawFill(path, '#1c080038')],
  );

const drawShading = (path: string): Drawing =>
  drawGradient(path, 'convex', { 0: '#fff6d84d', 42: '#fff6d800', 58: '#5a1c0000', 100: '#5a1c0070' });

/** A rounded object with its shadow. `texture` is clipped to the outline. */
export function drawSolid(path: string, color: string, texture?: Drawing): Drawing {
  return [
    drawShadow(path),
    drawFill(path, color),
    texture ? drawClipped(path, texture) : '',
    drawShading(path),
  ];
}

/** A cylinder along `path`, such as a noodle or a line of sauce. */
export function drawTube(path: string, color: string, width: number): Drawing {
  return [
    drawAt([1.5, 3], drawStroke(path, '#3a14004d', width + 3)),
    drawStroke(path, color, width),
    drawAt([-width / 9, -width / 6], drawStroke(path, '#fffbe840', width / 3)),
  ];
}

export interface Spread {
  count: number;
  /** The radius of the disc that the items cover. */
  radius: number;
  center?: Point;
}

/** Grains, crumbs or chopped herbs: `count` of each colour. */
export function drawSpecks(
  random: Random,
  colors: string[],
  { count, radius, center = ORIGIN, width = 4, length = 3 }: Spread & { width?: number; length?: number },
): Drawing {
  const createSpeck = () => {
    const position = getPolarPoint(radius * Math.sqrt(random.getNumber()), random.getNumber(0, 360), center);
    return createSegment(position, length * random.getNumber(0.5, 1.3), random.getNumber(0, 180));
  };
  return colors.map((color) => drawStroke(Array.from({ length: count }, createSpeck).join(''), color, width));
}

/** Soft patches, such as the browning on a baked surface. */
export function drawPatches(
  random: Random,
  color: string,
  { count, radius, center, size }: Spread & { size: number },
): Drawing {
  return scatterPoints(random, count, radius, center).map((point) =>
    drawAt(point, drawGlow(ORIGIN, size * random.getNumber(0.5, 1.4), color), {
      angle: random.getNumber(0, 180),
      aspect: 0.7,
    }),
  );
}

/** Irregular pieces with a radius of about `size`. */
export function drawChunks(
  random: Random,
  colors: string[],
  { count, radius, center, size, ...blobOptions }: Spread & BlobOptions & { size: number },
): Drawing {
  return scatterPoints(random, count, radius, center).map((point) =>
    drawSolid(
      createBlob(random, point, size * random.getNumber(0.85, 1.15), blobOptions),
      random.pickItem(colors),
    ),
  );
}

/** Curved strands, such as noodles or sliced onion. */
export function drawStrands(
  random: Random,
  colors: string[],
  { count, radius, center, width, curlRadius }: Spread & { width: number; curlRadius: number },
): Drawing {
  return scatterPoints(random, count, radius, center).map((point) => {
    const arc = createArc(
      point,
      curlRadius * random.getNumber(0.7, 1.2),
      random.getNumber(0, 360),
      random.getNumber(100, 190),
    );
    return drawTube(arc, random.pickItem(colors), width);
  });
}

/** Refers to a Fluent Emoji by name. The renderer defines the ones that a picture uses. */
export function drawEmoji(name: string, center: Point, size: number, angle = 0): Drawing {
  return drawAt(center, `<use href="#emoji-${name}"/>`, { angle, scale: size / 100 });
}
