import type { Random } from '../../random';
import { createBlob, ORIGIN } from '../geometry';
import { drawBerries, drawLeaves } from '../ingredients';
import {
  drawAt,
  drawClipped,
  drawFill,
  drawGlow,
  drawGradient,
  drawPatches,
  drawSolid,
  drawSpecks,
  drawStroke,
  type Drawing,
} from '../shapes';
import { drawPlate } from '../tableware';

// Three-quarter views.

function drawDessertPlate(random: Random): Drawing {
  return [
    drawAt([0, 125], drawPlate(random), { aspect: 0.46, scale: 1.06 }),
    drawAt([20, 140], drawGlow(ORIGIN, 280, '#1c080088', 40), { aspect: 0.3 }),
  ];
}

export function drawCheesecake(random: Random): Drawing {
  const cutFace = 'M-250-12L215-62Q232 40 218 132L-215 186Q-282 190-262 140Q-240 80-250-12Z';
  const top = 'M-250-12Q-90-110 70-178Q190-170 228-84Q232-58 212-50Q0-16-240 2Q-256 0-250-12Z';
  return [
    drawDessertPlate(random),
    drawSolid(cutFace, '#fbe6ae'),
    drawGradient(cutFace, 'horizontal', {
      0: '#ffdf8c',
      35: '#fff1c4',
      86: '#f9e0a0',
      96: '#dd9c42',
      100: '#9c4e14',
    }),
    drawClipped(cutFace, [
      drawSpecks(random, ['#dfb56666', '#fffbe8aa'], {
        count: 150,
        radius: 190,
        center: [110, 50],
        width: 3.5,
      }),
      drawStroke('M-250 4Q0-14 220-52', '#e3a03c88', 26),
      drawStroke('M-150 180L224 130', '#b5702a', 30),
    ]),
    drawGradient(
      'M-250 70Q-170 60-110 110Q-60 140-40 172Q-90 214-200 212Q-300 208-288 172Q-252 140-250 70Z',
      'vertical',
      { 0: '#ffe7a300', 40: '#ffe49a', 100: '#f2c15c' },
    ),
    drawStroke('M-258 170Q-236 150-228 118M-190 190Q-140 194-104 180', '#fffdf0bb', 6),
    drawSolid(top, '#cf7f22', [
      drawPatches(random, '#6e2a08ee', { count: 40, radius: 230, center: [30, -90], size: 54 }),
      drawPatches(random, '#2e1004cc', { count: 12, radius: 120, center: [70, -95], size: 40 }),
      drawStroke('M-150-46Q-40-104 60-142', '#ffe2a855', 7),
    ]),
    drawSolid(createBlob(random, [150, 200], 112, { aspect: 0.32, angle: -6, roughness: 0.16 }), '#a30f2c'),
    drawAt([150, 178], drawBerries(random, { count: 5, radius: 42 }), { scale: 1.3 }),
    drawLeaves(random, { count: 2, radius: 36, center: [120, -150], scale: 0.8 }),
    drawAt([85, -128], drawBerries(random, { count: 3, radius: 30 }), { scale: 1.3 }),
  ];
}

export function drawLavaCake(random: Random): Drawing {
  const cake = [
    drawSolid(
      'M-150-95H150L176 120C130 190-130 190-176 120Z',
      '#54260f',
      drawSpecks(random, ['#2a0f0499', '#8a4a2288'], { count: 420, radius: 230, center: [0, 40], width: 5 }),
    ),
    drawAt(
      [0, -95],
      [
        drawSolid(createBlob(random, ORIGIN, 156, { roughness: 0.02 }), '#63301a'),
        drawGlow(ORIGIN, 120, '#fff6ea88'),
        drawSpecks(random, ['#ffffffdd'], { count: 500, radius: 135, width: 3.4, length: 1 }),
      ],
      { aspect: 0.42 },
    ),
    drawStroke('M-70 150Q-66 20 0-14Q66 20 76 150', '#7d421f', 20),
    drawGradient(
      'M0-12Q58 20 66 130Q80 168 150 186Q190 226 70 242Q-60 256-130 226Q-160 196-90 176Q-62 160-60 120Q-56 20 0-12Z',
      'vertical',
      { 0: '#140502', 50: '#3d1506', 100: '#2a0d04' },
    ),
    drawStroke('M-22 50Q-30 110-36 150Q-46 186-92 202M30 214Q76 216 108 206', '#e9b99488', 7),
    drawLeaves(random, { count: 2, radius: 34, center: [34, -128], scale: 0.8 }),
    drawAt([-6, -122], drawBerries(random, { count: 3, radius: 30 }), { scale: 1.3 }),
  ];
  const iceCream = drawSolid(
    createBlob(random, [205, 70], 96, { roughness: 0.04, vertexCount: 30 }),
    '#fff3d1',
    drawSpecks(random, ['#e3c68a88', '#fffdf5'], { count: 50, radius: 96, center: [205, 70], length: 14 }),
  );
  return [
    drawDessertPlate(random),
    iceCream,
    drawAt([-55, 0], cake),
    drawBerries(random, { count: 3, radius: 34, center: [205, 185] }),
  ];
}

export function drawTiramisu(random: Random): Drawing {
  const sides = 'M-225-95L-30-20L225-100V120L-30 215L-225 125Z';
  const top = 'M-228-96L20-172L228-100L-30-14Z';
  const spongeLayers = [68, 172].map((depth) =>
    drawAt(
      [0, depth],
      [
        drawStroke('M-240-98Q-130-44-30-16Q100-66 240-100', '#c48a45', 52),
        drawStroke('M-240-106Q-130-62-30-24Q100-56 240-110', '#7a421a', 28),
      ],
    ),
  );
  return [
    drawDessertPlate(random),
    drawAt([0, 150], drawSpecks(random, ['#6e3616aa'], { count: 500, radius: 290, length: 1 }), {
      aspect: 0.4,
    }),
    drawSolid(sides, '#fdf0cf', [
      spongeLayers,
      drawSpecks(random, ['#a8682c44'], { count: 400, radius: 270 }),
      drawFill('M-30-20L225-100V120L-30 215Z', '#3a140026'),
    ]),
    drawSolid(
      top,
      '#6b3316',
      drawSpecks(random, ['#3d1a08', '#96552a'], {
        count: 1100,
        radius: 235,
        center: [0, -95],
        width: 3.4,
        length: 1,
      }),
    ),
    drawLeaves(random, { count: 2, radius: 36, center: [22, -112], scale: 0.9 }),
    drawAt([-14, -112], drawBerries(random, { count: 1, radius: 0 }), { scale: 1.4 }),
  ];
}
