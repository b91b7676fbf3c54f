import type { Random } from '../random';
import { arrangeInRing, createCircle, ORIGIN, translatePoint, type Point } from './geometry';
import { drawBreadSlice } from './ingredients';
import {
  drawAt,
  drawEmoji,
  drawFill,
  drawGlow,
  drawGradient,
  drawPatches,
  drawShadow,
  drawSpecks,
  drawStroke,
  type Drawing,
} from './shapes';
import { drawCup, drawRamekin, drawUtensil, drawWoodGrain, type Utensil } from './tableware';

/** The dish sits above the middle, because the app overlays text on the bottom quarter. */
export const VIEW_BOX = '-400 -450 800 1000';

const FRAME = 'M-400-450h800v1000h-800Z';
const WOOD_COLORS = ['#4a2a17', '#6b3f20', '#33201a', '#8a5a30'];
const PAINT_COLORS = ['#1f4a4d', '#23365a', '#7d2f1c', '#2f4630', '#b9822a', '#262428'];

const createOffsets = (count: number, step: number) =>
  Array.from({ length: count }, (_, index) => (index - (count - 1) / 2) * step);

function drawPlanks(random: Random): Drawing {
  const joints = createOffsets(8, 185).map((x) => drawStroke(`M${x}-750V750`, '#0c040088', 4));
  return [
    drawFill(FRAME, random.pickItem(random.getBoolean(0.7) ? WOOD_COLORS : PAINT_COLORS)),
    drawAt(ORIGIN, [drawWoodGrain(random), joints], { angle: random.pickItem([0, 90, 18, -24]) }),
  ];
}

function drawStone(random: Random): Drawing {
  return [
    drawFill(FRAME, random.pickItem(PAINT_COLORS)),
    drawPatches(random, '#ffffff14', { count: 12, radius: 620, size: 150 }),
    drawSpecks(random, ['#ffffff18', '#00000026'], { count: 700, radius: 680, width: 3 }),
  ];
}

function drawTiles(random: Random): Drawing {
  const tile = [
    drawStroke('M-85-85H85V85H-85Z', '#0c040055', 4),
    arrangeInRing(4, 38, 45).map(({ point, angle }) =>
      drawAt(point, drawFill('M-30 0Q6-30 40 0Q6 30-30 0', '#fff1d630'), { angle }),
    ),
    drawFill('M85 60l25 25l-25 25l-25-25Z', '#f6c76a55'),
  ];
  const offsets = createOffsets(8, 170);
  return [
    drawFill(FRAME, random.pickItem(PAINT_COLORS)),
    drawAt(
      ORIGIN,
      offsets.map((x) => offsets.map((y) => drawAt([x, y], tile))),
      { angle: random.pickItem([0, 45, 12]) },
    ),
  ];
}

function drawCloth(random: Random): Drawing {
  const outline = 'M-260-260H260V260H-260Z';
  const color = random.pickItem(['#b52a1c', '#24508f', '#3f6b45', '#c9861c']);
  const checks = createOffsets(9, 58).map((offset) => [
    drawFill(`M${offset - 14}-260h29v520h-29Z`, `${color}77`),
    drawFill(`M-260 ${offset - 14}h520v29h-520Z`, `${color}77`),
  ]);
  const stripes = [-222, -196, -182, 176, 190, 216].map((x) => drawFill(`M${x}-260h7v520h-7Z`, color));
  const weave = createOffsets(74, 7).map((offset) => `M${offset}-260v520M-260 ${offset}h520`);
  return [
    drawShadow(outline),
    drawFill(outline, '#eadfc8'),
    random.pickItem([checks, stripes, drawFill(outline, `${color}e0`)]),
    drawStroke(weave.join(''), '#3a200012', 1.5),
    drawGradient(outline, 'horizontal', {
      0: '#00000000',
      14: '#00000030',
      20: '#ffffff1c',
      48: '#00000000',
      74: '#00000030',
      80: '#ffffff1c',
      100: '#00000022',
    }),
  ];
}

const DRAWN_PROPS: Record<string, (random: Random, center: Point) => Drawing> = {
  bread: (random, center) => [
    drawBreadSlice(random, translatePoint(center, -35, -20), 92),
    drawBreadSlice(random, translatePoint(center, 30, 25), 92),
  ],
  wine: (_random, center) => drawRamekin(center, 92, '#5c0a1c', '#ffffff40'),
  beer: (random, center) => [
    drawRamekin(center, 88, '#e9a31c', '#ffffff40'),
    drawGlow(center, 72, '#fff6dc', 70),
    drawSpecks(random, ['#e3c07a'], { count: 40, radius: 60, center, length: 0.5 }),
  ],
  tea: (_random, center) => drawRamekin(center, 84, '#a8a63a', '#33403a'),
  coffee: (_random, center) => [drawCup(center, 92, '#4a220c'), drawGlow(center, 66, '#c98642', 45)],
};

/** `name` is a key of DRAWN_PROPS or the name of a Fluent Emoji. */
function drawProp(random: Random, name: string, center: Point): Drawing {
  return (
    DRAWN_PROPS[name]?.(random, center) ?? [
      drawGlow(translatePoint(center, 10, 22), 92, '#00000088', 25),
      drawEmoji(name, center, 175, random.getNumber(-35, 35)),
    ]
  );
}

function drawLighting(): Drawing {
  return drawGradient(FRAME, 'convex', {
    0: '#ffd9a014',
    45: '#ffd9a000',
    55: '#0c040000',
    100: '#0c040066',
  });
}

export interface TableSetting {
  utensil?: Utensil;
  props: string[];
}

/** A laid table seen from above. */
export function drawOverheadScene(random: Random, dish: Drawing, { utensil, props }: TableSetting): Drawing {
  const side = random.pickItem([-1, 1]);
  const propPositions: Point[] = [
    [side * 295, -360],
    [side * -290, 400],
    [side * -310, -372],
  ];
  const shuffledProps = random.shuffleItems(props);
  return [
    random.pickItem([drawPlanks, drawPlanks, drawStone, drawTiles])(random),
    drawAt([side * 215, random.getNumber(220, 330)], drawCloth(random), { angle: random.getNumber(-35, 35) }),
    propPositions.map((position, index) =>
      shuffledProps[index] ? drawProp(random, shuffledProps[index], position) : '',
    ),
    utensil
      ? drawAt([side * 235, 385], drawUtensil(random, utensil), { angle: side * random.getNumber(48, 60) })
      : '',
    drawAt([random.getNumber(-14, 14), random.getNumber(-10, 10)], dish, {
      scale: random.getNumber(1.06, 1.22),
    }),
    drawLighting(),
  ];
}

/** A counter seen from the side, with the room's lights out of focus behind it. */
export function drawCounterScene(random: Random, dish: Drawing): Drawing {
  const lights = Array.from({ length: 26 }, () => {
    const center: Point = [random.getNumber(-420, 420), random.getNumber(-450, -60)];
    return drawGlow(
      center,
      random.getNumber(18, 62),
      random.pickItem(['#ffc45a55', '#ff8a3c40', '#fff1cc38']),
      78,
    );
  });
  const counter = 'M-400 10h800v540h-800Z';
  return [
    drawGradient(FRAME, 'vertical', { 0: '#140a08', 45: random.pickItem(PAINT_COLORS) }),
    drawGradient(createCircle([0, -60], 420), 'radial', { 0: '#ffb34766', 100: '#ffb34700' }),
    lights,
    drawFill(counter, random.pickItem(WOOD_COLORS)),
    drawAt([0, 290], drawAt(ORIGIN, drawWoodGrain(random), { angle: 90 }), { aspect: 0.42 }),
    drawGradient(counter, 'vertical', { 0: '#ffd9a066', 2: '#0c040055', 35: '#ffd9a01c', 100: '#0c040033' }),
    drawAt([random.getNumber(-14, 14), 10], dish, { scale: random.getNumber(1.04, 1.16) }),
    drawLighting(),
  ];
}

export function drawAvatar(random: Random, emojiName: string): Drawing {
  const center: Point = [0, 50];
  return [
    drawFill(FRAME, random.pickItem(PAINT_COLORS)),
    drawGlow(center, 460, '#ffe2a866'),
    drawEmoji(emojiName, center, 520),
  ];
}
