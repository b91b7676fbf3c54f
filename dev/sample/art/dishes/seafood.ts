import type { Random } from '../../random';
import {
  arrangeInRing,
  createArc,
  createBlob,
  createCircle,
  getPolarPoint,
  ORIGIN,
  scatterPoints,
  type Point,
} from '../geometry';
import {
  CITRUS_COLORS,
  drawCitrusSlice,
  drawHerbs,
  drawLeaves,
  drawLettuce,
  drawMussel,
  drawOilDrops,
  drawPrawn,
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
import { drawBoard, drawBowl, drawClayDish, drawPan, drawPlate } from '../tableware';

export function drawPaella(random: Random): Drawing {
  const startAngle = random.getNumber(0, 72);
  return [
    drawPan(random, '#d18a12'),
    drawSpecks(random, ['#9c500a', '#e9a51c', '#f7c233', '#ffdb66'], {
      count: 850,
      radius: 304,
      width: 6.5,
      length: 10,
    }),
    drawPatches(random, '#8a3a0866', { count: 14, radius: 280, size: 46 }),
    scatterPoints(random, 34, 290).map((point) => drawSphere(point, 10, '#5fa32a')),
    arrangeInRing(5, 118, startAngle + 36).map(({ point, angle }) =>
      drawAt(point, drawTube('M-44 0Q0-16 48 2', '#d42a12', 19), { angle }),
    ),
    arrangeInRing(5, 240, startAngle + 36).map(({ point, angle }) => drawMussel(random, point, angle, 0.88)),
    arrangeInRing(5, 200, startAngle).map(({ point, angle }) => drawPrawn(point, angle - 60, 0.98)),
    drawCitrusSlice(ORIGIN, 60, CITRUS_COLORS.lemon),
    drawHerbs(random, { count: 26, radius: 280 }),
  ];
}

export function drawGarlicPrawns(random: Random): Drawing {
  return [
    drawClayDish('#d9940f'),
    drawGlow(ORIGIN, 270, '#f9cb3c'),
    drawOilDrops(random, '#ffe27a99', { count: 90, radius: 272 }),
    [...arrangeInRing(7, 182).map(({ point }) => point), ORIGIN].map((point) =>
      drawPrawn(point, random.getNumber(0, 360), 1.15),
    ),
    drawChunks(random, ['#fbe9b4', '#efc673'], { count: 20, radius: 255, size: 20, aspect: 0.65 }),
    drawRings(random, '#a8160c', { count: 9, radius: 230 }),
    drawHerbs(random, { count: 48, radius: 255 }),
  ];
}

export function drawOctopus(random: Random): Drawing {
  const slices = scatterPoints(random, 22, 228).map((center) => {
    const radius = random.getNumber(36, 48);
    const suckers = arrangeInRing(9, radius + 5, random.getNumber(0, 360), center).slice(0, 3);
    return [
      suckers.map(({ point }) => [
        drawSolid(createCircle(point, 13), '#c4626a'),
        drawFill(createCircle(point, 5), '#6e1f30'),
      ]),
      drawSolid(createBlob(random, center, radius + 4, { roughness: 0.06 }), '#962f45'),
      drawGradient(createBlob(random, center, radius - 6), 'radial', {
        0: '#f1d3bd',
        25: '#fff7ea',
        80: '#fdebdc',
        100: '#e9a9a0',
      }),
      drawPatches(random, '#d9400fb0', { count: 2, radius: 24, center, size: 22 }),
    ];
  });
  return [
    drawBoard(random),
    drawGlow(ORIGIN, 315, '#e08a0fcc', 70),
    drawChunks(random, ['#f7d774', '#f2cb5c'], { count: 15, radius: 250, size: 68, roughness: 0.04 }),
    slices,
    drawSpecks(random, ['#c22d0a', '#a31f08'], { count: 300, radius: 270, width: 2.6, length: 1 }),
    drawSpecks(random, ['#ffffff'], { count: 50, radius: 240, width: 5 }),
  ];
}

export function drawMussels(random: Random): Drawing {
  return drawBowl(random, '#dd7f2a', [
    drawOilDrops(random, '#f7c24d', { count: 60, radius: 275 }),
    scatterPoints(random, 17, 215).map((point) => drawMussel(random, point, random.getNumber(0, 360), 1.15)),
    drawCitrusSlice([170, -160], 68, CITRUS_COLORS.lemon),
    drawHerbs(random, { count: 50, radius: 250 }),
  ]);
}

export function drawSardines(random: Random): Drawing {
  const body = 'M-250 2C-200-52-20-58 190-10L252-44Q232 0 252 44L190 10C0 56-190 52-250 2Z';
  const drawSardine = () => [
    drawSolid(body, '#c9d0d2', [
      drawGradient(body, 'vertical', { 5: '#1f3a52', 40: '#6f93a6', 58: '#e9ecea', 100: '#e3c288' }),
      [-110, -55, 0, 55, 110].map((x) => [
        drawGlow([x, 0], 38, '#b8701e99'),
        drawStroke(`M${x + 12}-34l-22 64`, '#33190acc', random.getNumber(6, 11)),
      ]),
    ]),
    drawStroke('M-172-28Q-150 0-172 30', '#2a3540aa', 4),
    drawFill(createCircle([-208, -5], 11), '#f7efd8'),
    drawFill(createCircle([-208, -5], 6), '#1a1718'),
  ];
  const sardines = [-140, -47, 47, 140].map((y) =>
    drawAt([random.getNumber(-14, 14), y], drawSardine(), { scale: 1.08 - Math.abs(y) / 900 }),
  );
  return [
    drawPlate(random, { base: '#f3e9d6', accent: random.pickItem(['#b5482a', '#24508f']) }),
    drawAt(
      ORIGIN,
      [
        sardines,
        drawCitrusSlice([30, -232], 62, CITRUS_COLORS.lemon),
        drawCitrusSlice([60, 222], 62, CITRUS_COLORS.lemon),
      ],
      { angle: random.getNumber(15, 55) },
    ),
    drawHerbs(random, { count: 36, radius: 250 }),
    drawSpecks(random, ['#ffffff'], { count: 70, radius: 220, width: 5 }),
  ];
}

export function drawSalmon(random: Random): Drawing {
  const asparagus = [70, 100, 130, 160].map((y) => [
    drawTube(`M-190 ${y}L170 ${y - 14}`, '#5c9a2a', 22),
    drawSolid(createBlob(random, [185, y - 15], 34, { aspect: 0.45, angle: 0 }), '#3f7a24'),
  ]);
  const fillet = drawSolid(
    createBlob(random, [0, -14], 200, {
      aspect: 0.46,
      squareness: 0.6,
      roughness: 0.03,
      angle: 0,
      vertexCount: 20,
    }),
    '#f57f45',
    [
      Array.from({ length: 11 }, (_, index) =>
        drawStroke(`M${index * 38 - 210}-115q52 100 0 200`, '#ffd9b8aa', 5),
      ),
      drawPatches(random, '#9c3d0aa0', { count: 20, radius: 200, size: 46 }),
      drawSpecks(random, ['#2a1608'], { count: 110, radius: 200, width: 3, length: 1 }),
    ],
  );
  const tomatoes = scatterPoints(random, 4, 62, [-50, -180]).map((point) => drawSphere(point, 32, '#dc2c14'));
  return [
    drawPlate(random),
    drawAt(ORIGIN, [asparagus, tomatoes, fillet, drawCitrusSlice([120, -135], 66, CITRUS_COLORS.lemon)], {
      angle: random.getNumber(-40, -10),
    }),
    drawHerbs(random, { count: 26, radius: 170 }),
  ];
}

export function drawCeviche(random: Random): Drawing {
  return drawBowl(random, '#f3e3ac', [
    drawLettuce(random, { count: 4, radius: 70, center: [-130, -140] }),
    drawChunks(random, ['#f2811d'], { count: 3, radius: 60, center: [170, 110], size: 60, roughness: 0.03 }),
    drawChunks(random, ['#f2c443', '#d99a2b'], {
      count: 22,
      radius: 70,
      center: [-150, 150],
      size: 15,
      aspect: 0.8,
    }),
    drawChunks(random, ['#fff6ea', '#fbe6da'], { count: 26, radius: 150, size: 39, squareness: 0.55 }),
    drawStrands(random, ['#a3286e', '#cf6aa3'], { count: 15, radius: 105, width: 8, curlRadius: 52 }),
    drawRings(random, '#dc2410', { count: 7, radius: 170 }),
    drawLeaves(random, { count: 7, radius: 190, scale: 0.55 }),
    drawEmoji('lime', [165, -150], 170, 20),
  ]);
}

export function drawTastingCourse(random: Random): Drawing {
  const startAngle = random.getNumber(0, 360);
  const drawFlower = (center: Point) => [
    arrangeInRing(5, 13, startAngle, center).map(({ point }) =>
      drawSolid(createCircle(point, 10), '#b77be0'),
    ),
    drawFill(createCircle(center, 6), '#ffd84d'),
  ];
  const scallops = arrangeInRing(3, 108, startAngle).map(({ point: center, angle }) => [
    drawSolid(createBlob(random, center, 92), '#7db53a'),
    drawSolid(createBlob(random, center, 68, { roughness: 0.04 }), '#fcebcb', [
      drawGlow(center, 60, '#cf7a1c', 55),
      drawPatches(random, '#7a3208cc', { count: 8, radius: 42, center, size: 15 }),
    ]),
    scatterPoints(random, 7, 18, center).map((point) => drawSphere(point, 8, '#f7570f')),
    drawLeaves(random, { count: 2, radius: 24, center: getPolarPoint(150, angle + 60), scale: 0.6 }),
    drawFlower(getPolarPoint(132, angle + 60)),
  ]);
  return [
    drawPlate(random, { base: random.pickItem(['#232226', '#f6efe2']), accent: '#c9a15a' }),
    drawTube(createArc(ORIGIN, 232, startAngle, 190), '#a3163c', 11),
    [0, 1, 2, 3, 4, 5].map((index) =>
      drawSphere(getPolarPoint(232, startAngle + 215 + index * 23), 20 - index * 2.4, '#f7b21e'),
    ),
    scallops,
  ];
}
