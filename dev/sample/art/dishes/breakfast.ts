import type { Random } from '../../random';
import { arrangeInRing, createBlob, createCircle, getPolarPoint, ORIGIN, type Point } from '../geometry';
import { drawBerries, drawBreadSlice, drawFriedEgg, drawLeaves, drawSphere } from '../ingredients';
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
  drawStroke,
  drawTube,
  type Drawing,
} from '../shapes';
import { drawBowl, drawCup, drawPlate } from '../tableware';

export function drawAvocadoToast(random: Random): Drawing {
  const slice = 'M10-122C-78-80-78 80 10 122C-22 60-22-60 10-122Z';
  const toast = [
    drawBreadSlice(random, ORIGIN, 262, 0),
    [-160, -118, -76, -34, 8, 50, 92, 134, 176].map((x) =>
      drawAt(
        [x + 14, 0],
        [
          drawSolid(slice, '#8fbc38'),
          drawGradient(slice, 'horizontal', { 0: '#3f8424', 22: '#9cc840', 70: '#e6e885' }),
        ],
        { scale: 1.14 - Math.abs(x) / 620 },
      ),
    ),
    drawFriedEgg(random, [62, -4], 112),
    drawSphere([-70, 218], 31, '#de2c12'),
    drawSphere([0, 230], 28, '#f28a14'),
    drawLeaves(random, { count: 3, radius: 40, center: [20, -220], scale: 0.85 }),
  ];
  return [
    drawPlate(random),
    drawAt(ORIGIN, toast, { angle: random.getNumber(-45, -10) }),
    drawSpecks(random, ['#bd260c', '#241608', '#fff3d1'], { count: 36, radius: 180 }),
  ];
}

export function drawFruitBowl(random: Random): Drawing {
  const bananaSlices = [150, 174, 198, 222, 246].map((angle) => {
    const center = getPolarPoint(208, angle);
    return [
      drawSolid(createCircle(center, 52), '#fcefbd'),
      drawGlow(center, 32, '#e3c070'),
      drawSpecks(random, ['#7a5428'], { count: 6, radius: 14, center, length: 1 }),
    ];
  });
  const kiwiSlices = [-60, -28, 4].map((angle) => {
    const center = getPolarPoint(195, angle);
    return [
      drawSolid(createCircle(center, 64), '#7fb82a'),
      drawGlow(center, 38, '#f7f7c4', 40),
      arrangeInRing(14, 31, 0, center).map(({ point }) => drawFill(createCircle(point, 3), '#1c1408')),
    ];
  });
  const toppings = [
    drawChunks(random, ['#d99a45', '#b8742a', '#ecc078'], {
      count: 80,
      radius: 108,
      center: [-25, -35],
      size: 14,
      roughness: 0.3,
    }),
    bananaSlices,
    kiwiSlices,
    drawBerries(random, { count: 13, radius: 88, center: [-30, 165] }),
    drawEmoji('strawberry', [150, 140], 150, -30),
    drawEmoji('strawberry', [75, 50], 140, 20),
    drawSpecks(random, ['#fffdf5'], { count: 46, radius: 230, width: 5, length: 16 }),
  ];
  return drawBowl(random, '#7a1f55', drawAt(ORIGIN, toppings, { angle: random.getNumber(-40, 40) }));
}

export function drawWaffles(random: Random): Drawing {
  const offsets = [-124, -58, 8, 74];
  const waffle = [
    drawSolid(
      'M-120-150H120Q150-150 150-120V120Q150 150 120 150H-120Q-150 150-150 120V-120Q-150-150-120-150Z',
      '#efb552',
    ),
    offsets.map((x) =>
      offsets.map((y) =>
        drawGradient(`M${x} ${y}h50v50h-50Z`, 'diagonal', { 0: '#7d3a0a', 45: '#c47a20', 100: '#de9c38' }),
      ),
    ),
  ];
  return [
    drawPlate(random),
    drawAt([-62, -58], waffle, { angle: random.getNumber(-25, -8) }),
    drawAt([52, 48], waffle, { angle: random.getNumber(8, 28) }),
    [66, 46, 24].map((radius) =>
      drawSolid(createBlob(random, [24 + radius / 6, radius / 4], radius), '#fffaf0'),
    ),
    drawBerries(random, { count: 7, radius: 70, center: [-150, 150] }),
    drawBerries(random, { count: 5, radius: 120, center: [70, 20] }),
    drawEmoji('strawberry', [170, -165], 140, 25),
    drawSpecks(random, ['#ffffffcc'], { count: 420, radius: 240, width: 2.4, length: 1 }),
  ];
}

export function drawCroissant(random: Random): Drawing {
  const roll = 'M-72-112Q0-152 72-112Q84-10 42 100Q0 120-42 100Q-84-10-72-112Z';
  const layers = [-54, -38, -20, 0, 20, 38, 54].map((x) =>
    drawStroke(`M${x}-135Q${x * 1.35}-10 ${x * 0.6} 115`, x % 4 === 0 ? '#7d350a55' : '#ffe2a088', 3),
  );
  const drawRoll = (step: number) =>
    drawAt(
      getPolarPoint(190, step * 23 - 90, [0, 135]),
      [
        drawSolid(roll, '#eeb04c', [
          drawAt([0, -20], drawGlow(ORIGIN, 78, '#a8480c', 25), { aspect: 1.8 }),
          layers,
        ]),
        drawGlow([-18, -62], 36, '#fff3d166'),
      ],
      { angle: step * 23, scale: 1.08 - Math.abs(step) * 0.17 },
    );
  const serving = [
    [-3.7, 3.7, -3, 3, -2.1, 2.1, -1.1, 1.1, 0].map(drawRoll),
    drawSolid(createBlob(random, [0, 185], 46), '#b5142a'),
    drawGlow([-12, 172], 16, '#ffffff99'),
  ];
  return [
    drawPlate(random),
    drawSpecks(random, ['#d9963c', '#b8681c'], { count: 20, radius: 260, width: 5, length: 6 }),
    drawAt(ORIGIN, serving, { angle: random.getNumber(-40, 25) }),
  ];
}

export function drawChurros(random: Random): Drawing {
  const loop = 'M-44 170C10 60 84-40 58-116C38-172-38-172-58-116C-84-40-10 60 44 170';
  const ridges = [
    ['#b8681a', 46],
    ['#f2bc58', 36],
    ['#bd6e1c', 22],
    ['#f9d078', 10],
  ] as const;
  const churro = [
    drawTube(loop, '#b8681a', 48),
    ridges.map(([color, width]) => drawStroke(loop, color, width)),
  ];
  const positions: Point[] = [
    [-150, -30],
    [-65, 55],
    [55, 115],
  ];
  return [
    drawPlate(random),
    positions.map((point, index) => drawAt(point, churro, { angle: index * 28 + random.getNumber(0, 22) })),
    drawSpecks(random, ['#ffffffdd'], { count: 520, radius: 235, center: [-30, 40], width: 2.8, length: 1 }),
    drawCup([135, -170], 148, '#42190a'),
    drawStroke('M85-170a50 50 0 1 1 56 48a30 30 0 1 1 20-52', '#7a3c1c99', 8),
  ];
}

export function drawTorrija(random: Random): Drawing {
  const drawSlice = (center: Point) => {
    const outline = createBlob(random, center, 168, {
      aspect: 0.6,
      angle: -28,
      squareness: 0.5,
      roughness: 0.04,
      vertexCount: 20,
    });
    return [
      drawAt([4, 28], drawSolid(outline, '#f7d488')),
      drawSolid(outline, '#e9a336', [
        drawPatches(random, '#8a3608dd', { count: 26, radius: 160, center, size: 38 }),
        drawSpecks(random, ['#fff6dccc', '#5c240888'], {
          count: 280,
          radius: 175,
          center,
          width: 3,
          length: 1,
        }),
      ]),
    ];
  };
  return [
    drawPlate(random),
    drawFill(createBlob(random, [0, 15], 232), '#dd9420bb'),
    drawSlice([-48, -92]),
    drawSlice([30, 68]),
    drawTube('M-225 90L-95 225', '#7d3c16', 20),
    drawTube('M-238 125L-70 215', '#96501f', 18),
    drawSolid(createBlob(random, [165, -105], 68, { roughness: 0.05, vertexCount: 24 }), '#fff6dc'),
    drawLeaves(random, { count: 2, radius: 24, center: [175, -130], scale: 0.65 }),
  ];
}

export function drawLatte(random: Random): Drawing {
  const glaze = random.pickItem(['#2d6f74', '#b5482a', '#27457a', '#f4ecdd']);
  const heart = 'M0 140C-60 96-150 50-140-40C-130-124-30-132 0-66C30-132 130-124 140-40C150 50 60 96 0 140Z';
  const foam = [
    drawStroke(heart, '#e3b273aa', 22),
    drawFill(heart, '#fff6e4'),
    [0.8, 0.6, 0.4].map((scale) =>
      drawAt([0, (scale - 1) * 36], drawStroke(heart, '#cf9450cc', 7 / scale), { scale }),
    ),
    drawStroke('M0-70V150', '#d9a566', 3),
  ];
  return [
    drawPlate(random, { base: glaze, accent: '#d9b36a' }),
    drawCup(ORIGIN, 252, '#8a4718', glaze),
    drawGradient(createCircle(ORIGIN, 206), 'radial', { 55: '#c98642', 88: '#a85e22', 100: '#6e3410' }),
    drawAt(ORIGIN, foam, { angle: random.getNumber(-30, 30) }),
    arrangeInRing(14, 192).map(({ point: center }) =>
      drawSpecks(random, ['#eec48a99'], { count: 5, radius: 11, center, width: 3, length: 0.5 }),
    ),
  ];
}
