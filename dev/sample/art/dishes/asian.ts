import type { Random } from '../../random';
import { arrangeInRing, createArc, createBlob, createCircle, ORIGIN, type Point } from '../geometry';
import {
  CITRUS_COLORS,
  drawBoiledEgg,
  drawCitrusSlice,
  drawHerbs,
  drawLeaves,
  drawOilDrops,
  drawPrawn,
  drawRice,
  drawRings,
} from '../ingredients';
import {
  drawAt,
  drawChunks,
  drawEmoji,
  drawGlow,
  drawPatches,
  drawSolid,
  drawSpecks,
  drawStrands,
  drawStroke,
  drawTube,
  type Drawing,
} from '../shapes';
import { drawBoard, drawBowl, drawPlate, drawRamekin } from '../tableware';

function drawChashu(random: Random, center: Point): Drawing {
  const outline = createBlob(random, center, 80, { roughness: 0.05 });
  return [
    drawSolid(outline, '#e2a988', [
      drawStroke(
        createArc(center, 52, random.getNumber(0, 360), 280) +
          createArc(center, 22, random.getNumber(0, 360), 230),
        '#fbe8d0',
        11,
      ),
      drawPatches(random, '#8a3d14a0', { count: 6, radius: 72, center, size: 26 }),
    ]),
    drawStroke(outline, '#8a4318', 8),
  ];
}

export function drawRamen(random: Random, brothColor: string, oilColor: string): Drawing {
  const nori = drawSolid(
    'M-70-90H70V90H-70Z',
    '#1d2e1c',
    drawSpecks(random, ['#4a653588', '#0c150c'], { count: 160, radius: 115, width: 2.5, length: 8 }),
  );
  const chashuCenters: Point[] = [
    [-150, -95],
    [-178, 0],
    [-140, 95],
  ];
  const toppings = [
    drawAt([20, -235], nori, { angle: -4 }),
    drawAt([105, -215], nori, { angle: 22 }),
    drawStrands(random, ['#f8d977', '#f2ca5c', '#fce69a'], {
      count: 85,
      radius: 150,
      width: 11,
      curlRadius: 78,
    }),
    chashuCenters.map((center) => drawChashu(random, center)),
    drawChunks(random, ['#fbc926'], { count: 24, radius: 52, center: [-10, 205], size: 12, squareness: 0.3 }),
    drawBoiledEgg([182, -20], 20),
    drawBoiledEgg([132, 112], 55),
    drawRings(random, '#4c9e2a', { count: 16, radius: 58 }),
    drawRings(random, '#b4dc6e', { count: 9, radius: 66 }),
    drawSpecks(random, ['#fff3d1', '#241608', '#c9280c'], { count: 30, radius: 235, length: 4 }),
  ];
  return drawBowl(random, brothColor, [
    drawOilDrops(random, oilColor, { count: 130, radius: 278 }),
    drawAt(ORIGIN, toppings, { angle: random.getNumber(-50, 30) }),
  ]);
}

export function drawPho(random: Random): Drawing {
  return drawBowl(random, '#c48a35', [
    drawOilDrops(random, '#efc460aa', { count: 90, radius: 278 }),
    drawStrands(random, ['#fbf3df', '#efe1c0'], { count: 70, radius: 160, width: 14, curlRadius: 82 }),
    drawChunks(random, ['#8a4c2c', '#a3603a'], {
      count: 6,
      radius: 95,
      center: [-95, -55],
      size: 76,
      aspect: 0.6,
      roughness: 0.15,
    }),
    drawLeaves(random, { count: 7, radius: 75, center: [125, 70] }),
    drawCitrusSlice([130, -150], 62, CITRUS_COLORS.lime),
    drawRings(random, '#62ad32', { count: 20, radius: 210 }),
    drawRings(random, '#dc2410', { count: 7, radius: 75, center: [-40, 140] }),
  ]);
}

export function drawPadThai(random: Random): Drawing {
  return [
    drawPlate(random),
    drawGlow(ORIGIN, 240, '#8a4310', 75),
    drawStrands(random, ['#e39a3c', '#d5832a', '#efb459'], {
      count: 110,
      radius: 170,
      width: 15,
      curlRadius: 72,
    }),
    drawSpecks(random, ['#fbf3d9', '#3f8c2b'], { count: 14, radius: 190, width: 8, length: 52 }),
    arrangeInRing(3, 105, random.getNumber(0, 120)).map(({ point, angle }) => drawPrawn(point, angle, 0.92)),
    drawChunks(random, ['#e3b673', '#c9904a'], { count: 36, radius: 56, center: [-175, 150], size: 10 }),
    drawEmoji('lime', [195, -150], 180, 10),
    drawRings(random, '#dc2410', { count: 6, radius: 170 }),
  ];
}

function drawCurry(random: Random, sauceColor: string, pieces: Drawing): Drawing {
  const content = [
    drawOilDrops(random, '#f7c23c99', { count: 70, radius: 275 }),
    pieces,
    drawTube(createArc([40, 20], 175, -50, 150), '#fff6e0cc', 8),
    drawRice(random, [-125, -85], 138),
    drawLeaves(random, { count: 4, radius: 52, center: [10, 0], scale: 0.9 }),
    drawRings(random, '#d4200c', { count: 7, radius: 130, center: [80, 80] }),
  ];
  return drawBowl(random, sauceColor, drawAt(ORIGIN, content, { angle: random.getNumber(-20, 70) }));
}

export function drawGreenCurry(random: Random): Drawing {
  return drawCurry(
    random,
    '#b3bd55',
    drawChunks(random, ['#f5e6bd', '#f5e6bd', '#4c8f27', '#d93a1a'], {
      count: 24,
      radius: 238,
      size: 40,
      aspect: 0.65,
      squareness: 0.4,
    }),
  );
}

export function drawChickpeaCurry(random: Random): Drawing {
  return drawCurry(
    random,
    '#c9570f',
    drawChunks(random, ['#f0b04a', '#e59a33'], { count: 110, radius: 258, size: 19, roughness: 0.06 }),
  );
}

export function drawMapoTofu(random: Random): Drawing {
  return drawBowl(random, '#a8200a', [
    drawOilDrops(random, '#ee5a12', { count: 110, radius: 278 }),
    drawChunks(random, ['#fbdca6', '#f7c483', '#f2ae66'], {
      count: 30,
      radius: 228,
      size: 38,
      squareness: 0.8,
      roughness: 0.03,
      vertexCount: 16,
    }),
    drawChunks(random, ['#6e2a10', '#8a3512'], { count: 60, radius: 245, size: 10, roughness: 0.3 }),
    drawSpecks(random, ['#c4200a', '#3a1408'], { count: 110, radius: 250 }),
    drawRings(random, '#62b032', { count: 22, radius: 150 }),
  ]);
}

export function drawSushi(random: Random): Drawing {
  const drawNigiri = (color: string) => [
    drawSolid(
      createBlob(random, ORIGIN, 58, {
        aspect: 1.7,
        angle: 0,
        squareness: 0.4,
        roughness: 0.06,
        vertexCount: 40,
      }),
      '#fffaf0',
    ),
    drawSolid(
      createBlob(random, [0, -6], 50, { aspect: 2.15, angle: 0, squareness: 0.5, roughness: 0.03 }),
      color,
      [-90, -58, -26, 6, 38, 70].map((y) => drawStroke(`M-56 ${y}q60-4 112 40`, '#ffe6d488', 5)),
    ),
    drawStroke('M-28-76Q-34-40-30-10', '#ffffff66', 6),
  ];
  const drawMaki = (center: Point) => [
    drawSolid(createCircle(center, 60), '#16241a'),
    drawRice(random, center, 44),
    drawChunks(random, ['#f7763a'], { count: 1, radius: 0, center, size: 22, squareness: 0.5 }),
    drawChunks(random, ['#8fc43f'], { count: 1, radius: 20, center, size: 12 }),
  ];
  const pieces = [
    ['#f7763a', '#c9283a', '#f7763a', '#f5c9ae'].map((color, index) =>
      drawAt([index * 124 - 186, -105], drawNigiri(color)),
    ),
    [-195, -65, 65, 195].map((x) => drawMaki([x, 88])),
    drawChunks(random, ['#f7b9a8', '#f9cdb9'], {
      count: 6,
      radius: 30,
      center: [-70, 225],
      size: 32,
      aspect: 0.6,
      roughness: 0.25,
    }),
    drawChunks(random, ['#9cc44a'], { count: 2, radius: 10, center: [55, 225], size: 30, roughness: 0.2 }),
  ];
  return [
    drawBoard(random),
    drawAt(ORIGIN, pieces, { angle: random.getNumber(-28, 12) }),
    drawRamekin([255, -300], 88, '#2e1206'),
  ];
}

export function drawGyozas(random: Random): Drawing {
  const drawGyoza = () => [
    drawSolid('M-108 26C-90-74 90-74 108 26C60 56-60 56-108 26Z', '#f7e3b8', [
      drawAt([0, 30], drawGlow(ORIGIN, 112, '#c46f14', 45), { aspect: 0.42 }),
      drawPatches(random, '#6e2c08b0', { count: 5, radius: 44, center: [0, 44], size: 24 }),
    ]),
    [-66, -40, -14, 14, 40, 66].map((x) =>
      drawTube(`M${x} ${Math.abs(x) ** 2 / 170 - 44}q9 12 ${-x / 6} 28`, '#fcefcf', 6),
    ),
  ];
  return [
    drawPlate(random),
    arrangeInRing(6, 192, random.getNumber(0, 60)).map(({ point, angle }) =>
      drawAt(point, drawGyoza(), { angle: angle + 55 }),
    ),
    drawRamekin(ORIGIN, 88, '#3d1706'),
    drawRings(random, '#62b032', { count: 16, radius: 250 }),
    drawSpecks(random, ['#fff3d1', '#241608'], { count: 44, radius: 250, length: 4 }),
    drawHerbs(random, { count: 4, radius: 40 }),
  ];
}
