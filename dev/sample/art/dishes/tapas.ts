import type { Random } from '../../random';
import {
  arrangeInRing,
  createArc,
  createBlob,
  createSegment,
  getPolarPoint,
  ORIGIN,
  scatterPoints,
  translatePoint,
  type Point,
} from '../geometry';
import {
  CITRUS_COLORS,
  drawCitrusSlice,
  drawFriedEgg,
  drawFritter,
  drawHerbs,
  drawLeaves,
  drawOilDrops,
} from '../ingredients';
import {
  drawAt,
  drawChunks,
  drawFill,
  drawGlow,
  drawGradient,
  drawPatches,
  drawSolid,
  drawSpecks,
  drawStroke,
  drawTube,
  type Drawing,
} from '../shapes';
import { drawBowl, drawClayDish, drawPan, drawPlate, drawRamekin } from '../tableware';

function drawTortillaPiece(random: Random, outline: string): Drawing {
  const potatoSlices = drawSpecks(random, ['#f5b81f', '#fff1b8', '#ffe58f'], {
    count: 150,
    radius: 260,
    width: 11,
    length: 20,
  });
  return [
    [46, 32, 16].map((depth) =>
      drawAt(
        [0, depth],
        depth === 46 ? drawSolid(outline, '#f7c63f', potatoSlices) : drawFill(outline, '#fbd45c66'),
      ),
    ),
    drawSolid(outline, '#f6c445', [
      drawPatches(random, '#ffeb9ccc', { count: 30, radius: 240, size: 44 }),
      drawPatches(random, '#c4650ccc', { count: 30, radius: 215, size: 64 }),
      drawPatches(random, '#8f3f08a0', { count: 46, radius: 215, size: 19 }),
      drawSpecks(random, ['#a8520c55', '#fff3c066'], { count: 260, radius: 245, width: 3, length: 5 }),
    ]),
  ];
}

export function drawTortilla(random: Random): Drawing {
  const cutAngle = random.pickItem([18, 30, 100, 112]);
  const wedgeAngle = 52;
  const middleAngle = cutAngle + wedgeAngle / 2;
  return [
    drawPlate(random),
    drawAt(getPolarPoint(-16, middleAngle, [0, -26]), [
      drawSolid(createBlob(random, getPolarPoint(140, middleAngle, [0, 40]), 120), '#ffb514'),
      drawTortillaPiece(random, `${createArc(ORIGIN, 240, cutAngle + wedgeAngle, 360 - wedgeAngle)}L0 0Z`),
      drawAt(
        getPolarPoint(92, middleAngle),
        drawTortillaPiece(random, `${createArc(ORIGIN, 225, cutAngle + 3, wedgeAngle - 6)}L0 0Z`),
      ),
      drawLeaves(random, { count: 3, radius: 34, center: [-10, -70], scale: 0.75 }),
      drawSpecks(random, ['#fffdf5'], { count: 26, radius: 150, center: [0, -50] }),
    ]),
  ];
}

export function drawCroquettes(random: Random): Drawing {
  const drawOpenHalf = (center: Point) => [
    drawFritter(random, center, 62, '#d98a26'),
    drawGradient(createBlob(random, center, 51, { roughness: 0.05 }), 'convex', {
      0: '#fffbea',
      100: '#efd49a',
    }),
    drawSpecks(random, ['#b5402f', '#d9776a'], { count: 5, radius: 36, center, width: 9, length: 6 }),
  ];
  return [
    drawPlate(random),
    arrangeInRing(6, 188, random.getNumber(0, 60)).map(({ point, angle }) =>
      drawFritter(random, point, 98, '#de9229', {
        aspect: 0.56,
        squareness: 0.25,
        angle: angle + random.getNumber(40, 58),
      }),
    ),
    drawLeaves(random, { count: 4, radius: 80 }),
    drawOpenHalf([-42, -26]),
    drawOpenHalf([46, 30]),
    drawHerbs(random, { count: 22, radius: 260 }),
  ];
}

export function drawBravas(random: Random): Drawing {
  const potatoes = scatterPoints(random, 28, 232).map((center) =>
    drawSolid(
      createBlob(random, center, 48, { squareness: 0.65, roughness: 0.12 }),
      '#f7c752',
      drawPatches(random, '#b85e0ecc', { count: 4, radius: 62, center, size: 32 }),
    ),
  );
  const saucePoints = scatterPoints(random, 22, 150);
  const sauceOutline = saucePoints.map((point) =>
    createBlob(random, point, 58, { roughness: 0.2, aspect: 0.5 }),
  );
  const sauce = drawSolid(sauceOutline.join(''), '#de400f', [
    drawPatches(random, '#f78a2e99', { count: 12, radius: 160, size: 34 }),
    drawSpecks(random, ['#9c1e0899'], { count: 200, radius: 190, width: 2.6, length: 1 }),
    saucePoints.map((point) => drawStroke(createArc(point, 20, 205, 45), '#ffffff55', 3)),
  ]);
  const aioli = drawTube(
    'M-165 0q22-130 50 0q28 250 58 0q28-290 58 0q28 290 58 0q28-250 58 0q22 130 48 0',
    '#fff6dc',
    11,
  );
  return [
    random.getBoolean(0.5) ? drawClayDish('#6f2a0c') : drawPlate(random),
    potatoes,
    sauce,
    drawAt(ORIGIN, aioli, { angle: random.getNumber(-40, 40) }),
    drawHerbs(random, { count: 24, radius: 210 }),
  ];
}

export function drawPadronPeppers(random: Random): Drawing {
  const peppers = scatterPoints(random, 17, 205).map((point) => {
    const pepper = [
      drawTube('M-62 0Q-92-2-104-24', '#8aa63c', 9),
      drawSolid(
        'M-66-6C-66-46-10-40 24-28S84-8 86 8C70 30 30 28 0 34S-66 36-66-6Z',
        random.pickItem(['#4c8f1f', '#63a122', '#3c7d1c']),
        [
          drawPatches(random, '#c9c467cc', { count: 5, radius: 55, size: 24 }),
          drawPatches(random, '#241604', { count: 7, radius: 60, size: 17 }),
        ],
      ),
      drawStroke('M-44-20Q-14-28 22-15', '#ffffff70', 4),
    ];
    return drawAt(point, pepper, { angle: random.getNumber(0, 360) });
  });
  return [
    drawPlate(random, { base: '#f3e9d6', accent: '#24508f' }),
    peppers,
    drawSpecks(random, ['#ffffff'], { count: 90, radius: 220, width: 5 }),
  ];
}

export function drawOlives(random: Random): Drawing {
  const olives = scatterPoints(random, 34, 232).map((point) => [
    drawSolid(
      createBlob(random, point, 54, { aspect: 0.76, roughness: 0.01 }),
      random.pickItem(['#8fa022', '#a6ad2e', '#788f1e', '#4a2430']),
    ),
    drawGlow(translatePoint(point, -12, -15), 15, '#ffffffcc', 20),
  ]);
  return [
    drawClayDish('#b98a14'),
    drawCitrusSlice([150, -160], 96, CITRUS_COLORS.orange),
    olives,
    drawHerbs(random, { count: 36, radius: 240 }),
    drawTube('M20-10L250-260', '#e8c98f', 8),
  ];
}

export function drawCalamari(random: Random): Drawing {
  const rings = scatterPoints(random, 14, 175, [-18, 18]).map((center) => {
    const radius = random.getNumber(50, 64);
    const outline = createBlob(random, center, radius, { roughness: 0.06, vertexCount: 18 });
    return [
      drawTube(outline, '#cf8a2c', 36),
      drawStroke(outline, '#f0c063', 24),
      arrangeInRing(9, radius, 0, center).map(({ point }) =>
        drawSpecks(random, ['#b86c1a99', '#ffeab0'], { count: 6, radius: 17, center: point }),
      ),
    ];
  });
  return [
    drawPlate(random),
    rings,
    drawRamekin([175, -165], 82, '#fbefc4'),
    drawCitrusSlice([200, 120], 68, CITRUS_COLORS.lemon),
    drawHerbs(random, { count: 22, radius: 230 }),
  ];
}

export function drawBrokenEggs(random: Random): Drawing {
  const startAngle = random.getNumber(0, 120);
  const hamSlices = arrangeInRing(3, 195, startAngle + 60).map(({ point, angle }) =>
    drawSolid(
      createBlob(random, point, 84, { aspect: 0.5, roughness: 0.22, vertexCount: 16, angle: angle + 70 }),
      '#ad2f2c',
      [-22, 2, 28].map((offset) =>
        drawStroke(
          createSegment(getPolarPoint(offset, angle - 20, point), 190, angle + 70 + offset / 5),
          '#f7d5c0cc',
          4 + Math.abs(offset) / 4,
        ),
      ),
    ),
  );
  return [
    drawPan(random, '#b9701a'),
    drawChunks(random, ['#f5c34d', '#eeb13a', '#f9d46e'], {
      count: 64,
      radius: 250,
      size: 72,
      aspect: 0.24,
      squareness: 0.7,
      roughness: 0.04,
    }),
    arrangeInRing(3, 118, startAngle).map(({ point }) => drawFriedEgg(random, point, 112)),
    hamSlices,
    drawHerbs(random, { count: 22, radius: 240 }),
    drawSpecks(random, ['#b8300f'], { count: 70, radius: 200, width: 3 }),
  ];
}

export function drawGazpacho(random: Random): Drawing {
  return drawBowl(random, '#e04a1e', [
    drawGlow([-30, -30], 240, '#f7803ccc'),
    drawSpecks(random, ['#b92c0f66', '#ffa56666'], { count: 260, radius: 275 }),
    drawTube(createArc(ORIGIN, 200, 150, 230) + createArc([10, 0], 150, 320, 250), '#e3b71e', 9),
    drawOilDrops(random, '#e8bd22', { count: 22, radius: 250 }),
    drawChunks(random, ['#cfe6a0', '#5c9e2e', '#c9220f', '#fbf1dc', '#eab558'], {
      count: 36,
      radius: 100,
      size: 19,
      squareness: 0.7,
    }),
    drawLeaves(random, { count: 2, radius: 40 }),
  ]);
}
