import type { Random } from '../random';
import { arrangeInRing, createArc, createCircle, ORIGIN, translatePoint, type Point } from './geometry';
import {
  drawAt,
  drawClipped,
  drawFill,
  drawGlow,
  drawGradient,
  drawShadow,
  drawSpecks,
  drawStroke,
  drawTube,
  type Drawing,
} from './shapes';

const PLATE_GLAZES = [
  { base: '#f6efe2', accent: '#24508f' },
  { base: '#f3e9d6', accent: '#b5482a' },
  { base: '#eef0e6', accent: '#2f6b55' },
  { base: '#2d5f66', accent: '#a8d0c8' },
  { base: '#2b2a2e', accent: '#c9a15a' },
  { base: '#263f6b', accent: '#d9e2f0' },
];

/** The shadow, body and lit rim of any round vessel. */
function drawDisc(center: Point, radius: number, color: string): Drawing {
  const outline = createCircle(center, radius);
  return [
    drawGlow(translatePoint(center, radius * 0.06, radius * 0.1), radius * 1.16, '#000000a8', 76),
    drawFill(outline, color),
    drawGradient(outline, 'diagonal', { 15: '#ffffff26', 50: '#ffffff00', 51: '#20100000', 90: '#20100038' }),
    drawStroke(createArc(center, radius - 4, 185, 80), '#ffffff70', 3),
  ];
}

function drawHollow(center: Point, radius: number, shadowColor = '#1c080080'): Drawing {
  return [
    drawGradient(createCircle(center, radius), 'concave', { 74: '#1c080000', 100: shadowColor }),
    drawStroke(createArc(center, radius, 5, 85), '#ffffff55', 3),
  ];
}

function drawRimPattern(random: Random, color: string): Drawing {
  const petals = arrangeInRing(36, 312).map(({ point, angle }) =>
    drawAt(point, drawFill('M-15 0Q0-13 15 0Q0 13-15 0', color), { angle: angle + 55 }),
  );
  const dots = arrangeInRing(60, 318).map(({ point }) => drawFill(createCircle(point, 4.5), color));
  const band = drawStroke(createCircle(ORIGIN, 326), color, 2);
  const freckles = drawSpecks(random, [`${color}66`], { count: 500, radius: 335, width: 2.4, length: 1 });
  return [drawStroke(createCircle(ORIGIN, 340), color, 6), random.pickItem([petals, dots, band, freckles])];
}

export function drawPlate(random: Random, { base, accent } = random.pickItem(PLATE_GLAZES)): Drawing {
  return [drawDisc(ORIGIN, 350, base), drawRimPattern(random, accent), drawHollow(ORIGIN, 282, '#1c08003d')];
}

/** A bowl filled to a radius of 290 with `color`, then `content`. */
export function drawBowl(random: Random, color: string, content: Drawing): Drawing {
  const { base, accent } = random.pickItem(PLATE_GLAZES);
  return [
    drawDisc(ORIGIN, 340, base),
    drawStroke(createCircle(ORIGIN, 331), accent, 7),
    drawHollow(ORIGIN, 322),
    drawFill(createCircle(ORIGIN, 290), color),
    drawHollow(ORIGIN, 290, '#3a120070'),
    content,
  ];
}

export function drawClayDish(color: string): Drawing {
  return [
    drawDisc(ORIGIN, 340, '#b4552a'),
    drawFill(createCircle(ORIGIN, 308), '#84330f'),
    drawFill(createCircle(ORIGIN, 284), color),
    drawHollow(ORIGIN, 308),
  ];
}

export function drawPan(random: Random, color: string): Drawing {
  const handleColor = random.pickItem(['#b92c1c', '#3c3a3c']);
  return [
    arrangeInRing(2, 335, random.getNumber(110, 135)).map(({ point, angle }) =>
      drawAt(point, drawTube('M0-70L52-54Q76 0 52 54L0 70', handleColor, 19), { angle }),
    ),
    drawDisc(ORIGIN, 350, '#353235'),
    drawFill(createCircle(ORIGIN, 337), '#1a1718'),
    drawGradient(createCircle(ORIGIN, 320), 'radial', { 84: color, 100: '#5c2208' }),
  ];
}

export function drawWoodGrain(random: Random): Drawing {
  return Array.from({ length: 110 }, (_, index) => {
    const x = -660 + index * 12 + random.getNumber(-6, 6);
    const line = `M${x}-700q${random.getNumber(-16, 16)} 230 0 470t0 470t0 470`;
    return drawStroke(line, random.pickItem(['#1c08001c', '#1c08000f', '#ffdcaa10']), random.getNumber(1, 7));
  });
}

export function drawBoard(random: Random): Drawing {
  return [
    drawDisc(ORIGIN, 358, random.pickItem(['#b97f45', '#9c6234', '#c9975c'])),
    drawClipped(createCircle(ORIGIN, 356), drawAt(ORIGIN, drawWoodGrain(random), { angle: 65 })),
    drawHollow(ORIGIN, 325, '#1c080040'),
  ];
}

/** A small vessel seen from above: a sauce dish, or the body of a cup. */
export function drawRamekin(center: Point, radius: number, color: string, glaze = '#f4ecdd'): Drawing {
  return [
    drawDisc(center, radius, glaze),
    drawFill(createCircle(center, radius * 0.82), color),
    drawHollow(center, radius * 0.9, '#1c080066'),
    drawStroke(createArc(center, radius * 0.68, 20, 45), '#ffffff38', radius / 16),
  ];
}

export function drawCup(center: Point, radius: number, color: string, glaze = '#f4ecdd'): Drawing {
  const handle = drawTube(`M0 0H${radius * 1.26}`, glaze, radius * 0.24);
  return [drawAt(center, handle, { angle: 25 }), drawRamekin(center, radius, color, glaze)];
}

const CUTLERY_OUTLINES = {
  fork: 'M-27-230h8l3 80h7l2-80h9l2 80h7l3-80h8l6 100q-2 34-22 52l7 290q-15 26-30 0l7-290q-20-18-22-52Z',
  spoon: 'M0-230C55-225 56-120 7-92l8 304q-15 26-30 0l8-304C-56-120-55-225 0-230Z',
};

export type Utensil = keyof typeof CUTLERY_OUTLINES | 'chopsticks';

export function drawUtensil(random: Random, utensil: Utensil): Drawing {
  if (utensil === 'chopsticks')
    return drawTube('M-8-280L-18 280M10-280L18 280', random.pickItem(['#d9ac6c', '#a52a1c']), 13);
  const [light, dark] = random.pickItem([
    ['#f6dd9a', '#a87a2c'],
    ['#f1f1ee', '#85868a'],
  ] as const);
  const outline = CUTLERY_OUTLINES[utensil];
  return [drawShadow(outline), drawGradient(outline, 'horizontal', { 0: dark, 40: light, 100: dark })];
}
