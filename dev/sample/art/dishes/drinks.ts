import type { Random } from '../../random';
import { createBlob, createCircle, ORIGIN, scatterPoints } from '../geometry';
import { CITRUS_COLORS, drawCitrusSlice, drawLeaves, drawSphere } from '../ingredients';
import {
  drawAt,
  drawClipped,
  drawFill,
  drawGlow,
  drawGradient,
  drawSpecks,
  drawStroke,
  drawTube,
  type Drawing,
  type Spread,
} from '../shapes';

// Side views of glasses that stand at y = 240.

function drawIceCubes(random: Random, { count, radius, center }: Spread): Drawing {
  return scatterPoints(random, count, radius, center).map((point) => {
    const cube = createBlob(random, point, 58, { squareness: 0.75, roughness: 0.04, vertexCount: 16 });
    return [
      drawGradient(cube, 'diagonal', { 0: '#ffffff99', 50: '#ffffff1a', 100: '#ffffff44' }),
      drawStroke(cube, '#ffffff66', 3),
    ];
  });
}

function drawGlass(outline: string, rim: { y: number; radius: number }, content: Drawing): Drawing {
  return [
    drawClipped(outline, [drawFill(outline, '#ffffff1a'), content]),
    drawGradient(outline, 'horizontal', {
      0: '#ffffff55',
      7: '#ffffff08',
      14: '#ffffff70',
      22: '#ffffff00',
      70: '#00000000',
      92: '#00000038',
      100: '#ffffff55',
    }),
    drawStroke(outline, '#ffffff77', 3.5),
    drawAt(
      [0, rim.y],
      [
        drawFill(createCircle(ORIGIN, rim.radius), '#ffffff22'),
        drawStroke(createCircle(ORIGIN, rim.radius - 4), '#ffffffbb', 14),
      ],
      { aspect: 0.13 },
    ),
  ];
}

function drawCoaster(lightColor: string): Drawing {
  return drawAt(
    [0, 240],
    [
      drawGlow([20, 50], 300, '#000000aa', 60),
      drawFill(createCircle([0, 40], 235), '#6e4420'),
      drawFill(createCircle(ORIGIN, 235), '#c4955a'),
      drawGlow([20, 20], 215, lightColor, 30),
    ],
    { aspect: 0.22 },
  );
}

export function drawGinTonic(random: Random): Drawing {
  return [
    drawCoaster('#e9f7d488'),
    drawFill(
      'M-30 70Q-8 100-8 150Q-8 216-30 222L-120 240Q0 268 120 240L30 222Q8 216 8 150Q8 100 30 70Z',
      '#eef7f2aa',
    ),
    drawGlass(
      'M-150-290Q0-270 150-290C240-140 190 60 0 82C-190 60-240-140-150-290Z',
      { y: -290, radius: 150 },
      [
        drawGradient('M-220-232H220V90H-220Z', 'vertical', { 0: '#e4f7eacc', 100: '#8fcfc0aa' }),
        drawIceCubes(random, { count: 6, radius: 125, center: [0, -115] }),
        drawCitrusSlice([-50, -90], 76, CITRUS_COLORS.lime),
        scatterPoints(random, 5, 80, [60, -180]).map((point) => drawSphere(point, 12, '#3a2f66')),
        drawSpecks(random, ['#ffffffcc'], {
          count: 130,
          radius: 165,
          center: [0, -70],
          width: 5,
          length: 0.5,
        }),
      ],
    ),
    drawLeaves(random, { count: 3, radius: 36, center: [-60, -292] }),
    drawCitrusSlice([150, -280], 72, CITRUS_COLORS.lemon),
  ];
}

export function drawSunsetCocktail(random: Random): Drawing {
  return [
    drawCoaster('#f2451acc'),
    drawTube('M-10 100L-88-380', '#1f6f6a', 16),
    drawGlass('M-138-270Q0-252 138-270L114 232Q0 262-114 232Z', { y: -270, radius: 138 }, [
      drawGradient('M-140-222Q0-204 140-222V196Q0 232-140 196Z', 'vertical', {
        0: '#ffd23c',
        40: '#ff9a14',
        72: '#f2451a',
        100: '#b50f2c',
      }),
      drawIceCubes(random, { count: 3, radius: 80, center: [0, -160] }),
      drawIceCubes(random, { count: 2, radius: 60, center: [0, -10] }),
      drawSpecks(random, ['#ffffff77'], { count: 120, radius: 230, width: 5, length: 1 }),
    ]),
    drawCitrusSlice([138, -255], 92, CITRUS_COLORS.orange),
    drawTube('M44-280Q46-330 76-356', '#6e3a14', 4),
    drawSphere([42, -262], 31, '#c40f24'),
  ];
}

export function drawVermouth(random: Random): Drawing {
  return [
    drawCoaster('#b5300ccc'),
    drawCitrusSlice([88, -170], 112, CITRUS_COLORS.orange),
    drawGlass('M-190-180Q0-154 190-180L166 226Q0 268-166 226Z', { y: -180, radius: 190 }, [
      drawGradient('M-190-104Q0-80 190-104V176Q0 220-190 176Z', 'vertical', {
        0: '#c4480ff2',
        50: '#7d1a08',
        100: '#4a0c06',
      }),
      drawGlow([20, 110], 150, '#f2701a99'),
      drawIceCubes(random, { count: 4, radius: 105, center: [0, -20] }),
      drawSpecks(random, ['#ffffff55'], { count: 90, radius: 200, center: [0, 40], width: 5, length: 1 }),
    ]),
    drawTube('M-10-70L-190-320', '#e8c98f', 7),
    drawSphere([-98, -192], 38, '#93a626'),
    drawSphere([-140, -252], 36, '#a3ad2e'),
  ];
}
