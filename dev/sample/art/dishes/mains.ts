import type { Random } from '../../random';
import {
  arrangeInRing,
  createArc,
  createBlob,
  createCircle,
  createSegment,
  ORIGIN,
  scatterPoints,
} from '../geometry';
import {
  CITRUS_COLORS,
  drawCitrusSlice,
  drawFriedEgg,
  drawFritter,
  drawHerbs,
  drawLeaves,
  drawLettuce,
  drawOilDrops,
  drawRings,
  drawSphere,
} from '../ingredients';
import {
  drawAt,
  drawChunks,
  drawEmoji,
  drawFill,
  drawGlow,
  drawGradient,
  drawPatches,
  drawSolid,
  drawSpecks,
  drawStrands,
  drawStroke,
  drawTube,
  type Drawing,
} from '../shapes';
import { drawBoard, drawBowl, drawPan, drawPlate, drawRamekin } from '../tableware';

function drawPizza(random: Random, toppings: Drawing): Drawing {
  const cutAngle = random.getNumber(0, 60);
  const charSpots = arrangeInRing(20, 298).map(({ point: center }) => [
    drawPatches(random, '#b8641acc', { count: 1, radius: 20, center, size: 44 }),
    drawPatches(random, '#2e1406', { count: 2, radius: 34, center, size: 10 }),
  ]);
  return [
    drawBoard(random),
    drawSolid(createBlob(random, ORIGIN, 328, { roughness: 0.02, vertexCount: 24 }), '#f0c47a', charSpots),
    drawGradient(createBlob(random, ORIGIN, 270, { roughness: 0.03, vertexCount: 30 }), 'radial', {
      0: '#e2481a',
      88: '#cf3210',
      100: '#9c2a0a',
    }),
    drawSpecks(random, ['#a3200a88', '#f7773a88'], { count: 200, radius: 255, width: 6, length: 7 }),
    toppings,
    [0, 60, 120].map((angle) => drawStroke(createSegment(ORIGIN, 640, cutAngle + angle), '#4a160666', 3.5)),
  ];
}

export function drawMargheritaPizza(random: Random): Drawing {
  const mozzarella = scatterPoints(random, 12, 220).map((center) => [
    drawGradient(createBlob(random, center, 50, { roughness: 0.25 }), 'radial', {
      55: '#fffaea',
      100: '#f9d9a0',
    }),
    drawPatches(random, '#d4892699', { count: 2, radius: 26, center, size: 13 }),
  ]);
  return drawPizza(random, [
    mozzarella,
    drawOilDrops(random, '#f2b81e88', { count: 24, radius: 240 }),
    drawLeaves(random, { count: 7, radius: 200, scale: 1.1 }),
  ]);
}

export function drawPepperoniPizza(random: Random): Drawing {
  return drawPizza(random, [
    drawFill(createBlob(random, ORIGIN, 246, { roughness: 0.07, vertexCount: 36 }), '#fbdc86'),
    drawPatches(random, '#e0701acc', { count: 44, radius: 240, size: 24 }),
    scatterPoints(random, 16, 218).map((center) => [
      drawSolid(createCircle(center, 41), '#bd2a14'),
      drawSpecks(random, ['#f29a6e', '#7d160a'], { count: 11, radius: 33, center, width: 5, length: 2 }),
    ]),
    drawHerbs(random, { count: 30, radius: 240 }),
  ]);
}

export function drawSpaghetti(random: Random): Drawing {
  const pastaColors = ['#f5c95c', '#efb545', '#f0a03c'];
  return [
    drawPlate(random),
    drawGlow(ORIGIN, 250, '#9c4a10', 80),
    [185, 150, 110].map((curlRadius) =>
      drawStrands(random, pastaColors, { count: 52, radius: 36, width: 10, curlRadius }),
    ),
    drawSolid(createBlob(random, ORIGIN, 122, { roughness: 0.2, vertexCount: 20 }), '#cf2f10'),
    drawChunks(random, ['#e2451c', '#bd260c'], { count: 22, radius: 105, size: 17, roughness: 0.25 }),
    scatterPoints(random, 5, 215).map((point) => drawSphere(point, 27, '#de2c12')),
    drawSpecks(random, ['#fff6d6', '#f7e6ae'], { count: 60, radius: 95, length: 9 }),
    drawLeaves(random, { count: 3, radius: 44 }),
  ];
}

export function drawTacos(random: Random): Drawing {
  const drawTaco = () => [
    drawSolid(
      createBlob(random, ORIGIN, 152, { roughness: 0.02, vertexCount: 20 }),
      '#f5d37f',
      drawPatches(random, '#a85a14b0', { count: 30, radius: 150, size: 13 }),
    ),
    [-62, 0, 62].map((x) => [
      drawStrands(random, ['#7a2a78', '#8fc43f'], {
        count: 9,
        radius: 42,
        center: [x, 0],
        width: 8,
        curlRadius: 38,
      }),
      drawChunks(random, ['#ee7a18', '#d95f10'], {
        count: 6,
        radius: 48,
        center: [x, 0],
        size: 23,
        squareness: 0.6,
      }),
    ]),
    drawTube('M-100 10q16-66 34-10t34 0t34 0t34 0t34 0t30-10', '#fff1d6', 8),
    drawStrands(random, ['#ee6a9c'], { count: 4, radius: 70, width: 6, curlRadius: 26 }),
    drawLeaves(random, { count: 4, radius: 80, scale: 0.45 }),
  ];
  return [
    random.getBoolean(0.4) ? drawBoard(random) : drawPlate(random),
    arrangeInRing(3, 162, random.getNumber(0, 120)).map(({ point, angle }) =>
      drawAt(point, drawTaco(), { angle: angle + 90 }),
    ),
    drawCitrusSlice(ORIGIN, 54, CITRUS_COLORS.lime),
  ];
}

/** Tortilla chips or pitta wedges around a dip. */
function drawTriangles(random: Random, count: number, color: string): Drawing {
  return arrangeInRing(count, 262).map(({ point, angle }) => {
    const triangle = drawSolid('M-62 50Q-34-14-4-72Q0-76 4-72Q40-10 64 50Q0 64-62 50Z', color, [
      drawPatches(random, '#b8641499', { count: 5, radius: 55, size: 20 }),
      drawSpecks(random, ['#8a4a1288'], { count: 30, radius: 70, width: 3, length: 1 }),
    ]);
    return drawAt(point, triangle, { angle: angle + random.getNumber(-110, -70) });
  });
}

export function drawGuacamole(random: Random): Drawing {
  return [
    drawPlate(random),
    drawTriangles(random, 17, '#f7c548'),
    drawRamekin(ORIGIN, 222, '#7fa62c', '#3a3638'),
    drawChunks(random, ['#9cc23c', '#b4d152', '#86b032'], {
      count: 46,
      radius: 155,
      size: 31,
      roughness: 0.25,
    }),
    drawChunks(random, ['#dc3218', '#dc3218', '#f7e9ee', '#a3387a'], {
      count: 22,
      radius: 140,
      size: 12,
      squareness: 0.7,
    }),
    drawLeaves(random, { count: 3, radius: 30, scale: 0.7 }),
    drawEmoji('lime', [135, -120], 150, 15),
  ];
}

export function drawHummus(random: Random): Drawing {
  return [
    drawBoard(random),
    drawTriangles(random, 11, '#f5dfb0'),
    drawRamekin(ORIGIN, 250, '#e6c283', random.pickItem(['#24508f', '#2d6f6a', '#b4552a'])),
    drawFill(createBlob(random, ORIGIN, 150, { roughness: 0.05 }), '#d9a514'),
    drawTube(createArc(ORIGIN, 170, 20, 335), '#efd39c', 44),
    drawTube(createArc([4, 0], 98, 190, 300), '#f2d9a6', 38),
    drawChunks(random, ['#e3ac52'], { count: 13, radius: 56, size: 17, roughness: 0.05 }),
    arrangeInRing(3, 150, random.getNumber(0, 120)).map(({ point: center }) => [
      drawGlow(center, 44, '#c9380c99'),
      drawSpecks(random, ['#b52a0a'], { count: 70, radius: 40, center, width: 3, length: 1 }),
    ]),
    drawHerbs(random, { count: 24, radius: 160 }),
  ];
}

export function drawFalafel(random: Random): Drawing {
  const balls = arrangeInRing(7, 158, random.getNumber(0, 360)).map(({ point: center }, index) => [
    drawFritter(random, center, 64, '#9c5a1c'),
    index % 3 === 1
      ? [
          drawFill(createBlob(random, center, 52), '#7fa332'),
          drawSpecks(random, ['#4a7a1e', '#d4d470'], { count: 50, radius: 46, center }),
        ]
      : '',
  ]);
  return [
    drawPlate(random),
    drawLettuce(random, { count: 22, radius: 228 }),
    arrangeInRing(7, 238, 20).map(({ point }) => drawSphere(point, 27, '#de2c12')),
    drawStrands(random, ['#c2408a'], { count: 10, radius: 230, width: 8, curlRadius: 34 }),
    balls,
    drawRamekin(ORIGIN, 84, '#f0dcae'),
    drawSpecks(random, ['#fff3d1'], { count: 60, radius: 220, length: 4 }),
    drawHerbs(random, { count: 5, radius: 40 }),
  ];
}

export function drawShakshuka(random: Random): Drawing {
  return [
    drawPan(random, '#c42c0e'),
    drawChunks(random, ['#dc4318', '#b5230a', '#ea6420'], {
      count: 80,
      radius: 285,
      size: 24,
      aspect: 0.6,
      roughness: 0.25,
    }),
    arrangeInRing(4, 152, random.getNumber(0, 90)).map(({ point }) => drawFriedEgg(random, point, 92)),
    drawChunks(random, ['#fffaf0'], { count: 20, radius: 270, size: 9, roughness: 0.3 }),
    drawLeaves(random, { count: 3, radius: 30, scale: 0.7 }),
    drawRings(random, '#4c9e2a', { count: 8, radius: 270 }),
    drawHerbs(random, { count: 44, radius: 270 }),
  ];
}

export function drawCaesarSalad(random: Random): Drawing {
  const chickenSlices = [-120, -60, 0, 60, 120].map((x) =>
    drawSolid(
      createBlob(random, [x, 0], 108 - Math.abs(x) / 4, {
        aspect: 0.32,
        angle: 90,
        squareness: 0.4,
        roughness: 0.04,
      }),
      '#e9b56a',
      [-60, -20, 20, 60].map((y) => drawStroke(`M${x - 40} ${y}l80-22`, '#6e3410bb', 10)),
    ),
  );
  return drawBowl(random, '#2c5a1c', [
    drawLettuce(random, { count: 40, radius: 240 }),
    drawChunks(random, ['#e3a343', '#d48c2c'], { count: 13, radius: 250, size: 25, squareness: 0.8 }),
    drawAt(ORIGIN, [chickenSlices, drawTube('M-170 0q24-110 56 0t56 0t56 0t56 0t56 0t56 0', '#fff6dc', 9)], {
      angle: random.getNumber(-40, 40),
    }),
    drawChunks(random, ['#fdf0c2'], {
      count: 12,
      radius: 235,
      size: 26,
      aspect: 0.45,
      squareness: 0.8,
      roughness: 0.25,
    }),
  ]);
}
