import type { Random } from '../random';
import {
  arrangeInRing,
  createArc,
  createBlob,
  createCircle,
  ORIGIN,
  scatterPoints,
  translatePoint,
  type BlobOptions,
  type Point,
} from './geometry';
import {
  drawAt,
  drawFill,
  drawGlow,
  drawGradient,
  drawPatches,
  drawShadow,
  drawSolid,
  drawSpecks,
  drawStroke,
  drawTube,
  type Drawing,
  type Spread,
} from './shapes';

export const CITRUS_COLORS = {
  lemon: { peel: '#f5c518', flesh: '#fbe26b' },
  lime: { peel: '#4c9427', flesh: '#b9dc62' },
  orange: { peel: '#f07d12', flesh: '#ffa62e' },
};

/** A shiny round object, such as a yolk, a berry or an olive. */
export function drawSphere(center: Point, radius: number, color: string): Drawing {
  return [
    drawSolid(createCircle(center, radius), color),
    drawStroke(createArc(center, radius * 0.62, 205, 42), '#ffffffb0', radius / 6),
  ];
}

export function drawHerbs(random: Random, spread: Spread): Drawing {
  return drawSpecks(random, ['#2c6a1c', '#5c9e2e'], { width: 5.5, length: 6, ...spread });
}

export function drawLeaves(
  random: Random,
  { count, radius, center, scale = 1 }: Spread & { scale?: number },
): Drawing {
  return scatterPoints(random, count, radius, center).map((point) => {
    const leaf = [
      drawSolid(
        'M-42 0C-32-36 18-34 46 0C18 32-32 34-42 0Z',
        random.pickItem(['#37852a', '#4a9a2e', '#2c7426']),
      ),
      drawStroke('M-46 0Q0-4 36 0M-22-1l16-15M-22-1l16 15M0-2l15-12M0-2l15 13', '#c8ee9a80', 2),
    ];
    return drawAt(point, leaf, {
      angle: random.getNumber(0, 360),
      scale: scale * random.getNumber(0.8, 1.15),
    });
  });
}

export function drawLettuce(random: Random, { count, radius, center }: Spread): Drawing {
  return scatterPoints(random, count, radius, center).map((point) => {
    const outline = createBlob(random, ORIGIN, 78, {
      aspect: 0.62,
      angle: 0,
      roughness: 0.17,
      vertexCount: 30,
    });
    const leaf = [
      drawSolid(outline, random.pickItem(['#5fa832', '#86c23f', '#3f8c2b', '#a9d45a'])),
      drawStroke('M-62 0Q0-8 56 0M-30-3l26-24M-30-3l26 26M6-4l22-20M6-4l22 22', '#eef9c499', 4),
    ];
    return drawAt(point, leaf, { angle: random.getNumber(0, 360) });
  });
}

/** Slices of spring onion or chilli. */
export function drawRings(random: Random, color: string, { count, radius, center }: Spread): Drawing {
  return scatterPoints(random, count, radius, center).map((point) =>
    drawTube(createBlob(random, point, random.getNumber(9, 13), { aspect: 0.8 }), color, 5.5),
  );
}

export function drawCitrusSlice(
  center: Point,
  radius: number,
  { peel, flesh }: typeof CITRUS_COLORS.lemon,
): Drawing {
  const segments = arrangeInRing(9, radius * 0.07).map(({ point, angle }) =>
    drawAt(point, drawFill(`${createArc(ORIGIN, radius * 0.74, angle - 18, 36)}L0 0Z`, flesh)),
  );
  return drawAt(center, [
    drawSolid(createCircle(ORIGIN, radius), peel),
    drawFill(createCircle(ORIGIN, radius * 0.89), '#fff6d6'),
    segments,
    drawGlow([-radius / 4, -radius / 4], radius / 2, '#ffffff55'),
  ]);
}

export function drawFriedEgg(random: Random, center: Point, radius: number): Drawing {
  const white = createBlob(random, center, radius, { roughness: 0.13, vertexCount: 14 });
  return [
    drawShadow(white),
    drawStroke(white, '#c9822ecc', 8),
    drawGradient(white, 'radial', { 60: '#fffdf6', 100: '#f3dfb8' }),
    drawSphere(
      translatePoint(center, random.getNumber(-12, 12), random.getNumber(-12, 12)),
      radius * 0.39,
      '#ffa70f',
    ),
  ];
}

export function drawBoiledEgg(center: Point, angle: number): Drawing {
  const white = 'M0-70C38-70 54-14 54 14C54 48 28 66 0 66S-54 48-54 14C-54-14-38-70 0-70Z';
  const egg = [
    drawShadow(white),
    drawGradient(white, 'radial', { 78: '#fffaf0', 100: '#d9b27c' }),
    drawGradient(createCircle([0, 12], 34), 'radial', { 30: '#f2740a', 80: '#ff9f14', 100: '#ffc94d' }),
    drawStroke(createArc([0, 12], 18, 200, 50), '#ffffff99', 5),
  ];
  return drawAt(center, egg, { angle });
}

/** A crumbed, deep-fried piece. */
export function drawFritter(
  random: Random,
  center: Point,
  radius: number,
  color: string,
  options: BlobOptions = {},
): Drawing {
  return drawSolid(
    createBlob(random, center, radius, { roughness: 0.025, vertexCount: 44, ...options }),
    color,
    [
      drawPatches(random, '#8a3a0880', { count: 6, radius, center, size: radius / 2 }),
      drawSpecks(random, ['#7d350a66', '#ffd98299', '#f7bd55aa'], {
        count: radius * 3,
        radius,
        center,
        width: 3.4,
      }),
    ],
  );
}

export function drawPrawn(center: Point, angle: number, scale = 1): Drawing {
  const segments = [14, 18, 22, 25, 28, 30, 31].map((radius, index) => {
    const segment = [
      drawSolid(createCircle([46, 0], radius), '#f4783c'),
      drawGlow([38, 0], radius * 0.9, '#ffe9d2', 20),
      drawStroke(createArc([46, 0], radius * 0.72, -60, 50), '#ffffff88', 3),
    ];
    return drawAt(ORIGIN, segment, { angle: 215 - index * 33 });
  });
  const tail = drawSolid('M-40-24Q-44-66-18-76L-16-56L6-58Q0-28-30-18Z', '#dc3c1a');
  return drawAt(center, [tail, segments], { angle, scale });
}

export function drawMussel(random: Random, center: Point, angle: number, scale = 1): Drawing {
  const shell = 'M-78 4C-50-34 10-50 52-36C88-22 86 26 48 36C6 44-44 24-78 4Z';
  const flesh = createBlob(random, [18, 0], 40, { aspect: 0.52, angle: 0 });
  const mussel = [
    drawSolid(shell, '#161a28'),
    drawAt([3, 0], drawGradient(shell, 'horizontal', { 0: '#d5dbe6', 55: '#6c7c9c', 100: '#28304a' }), {
      scale: 0.8,
    }),
    drawStroke(flesh, '#5a2a10', 5),
    drawSolid(flesh, '#f79436'),
    drawStroke('M-6 0Q18-9 44 0', '#b8500f', 3),
  ];
  return drawAt(center, mussel, { angle, scale });
}

export function drawBreadSlice(random: Random, center: Point, radius: number, angle?: number): Drawing {
  const outline = createBlob(random, center, radius, {
    aspect: 0.66,
    roughness: 0.04,
    squareness: 0.2,
    angle,
  });
  return [
    drawSolid(outline, '#f5dca6', [
      drawPatches(random, '#d9963c88', { count: 7, radius, center, size: radius / 2 }),
      drawSpecks(random, ['#c4934e99'], { count: 40, radius, center, width: 7, length: 5 }),
      drawSpecks(random, ['#c4934e77', '#fff6dc'], { count: 110, radius, center, width: 3 }),
    ]),
    drawStroke(outline, '#a85c1c', radius / 11),
  ];
}

export function drawRice(random: Random, center: Point, radius: number): Drawing {
  return [
    drawSolid(createBlob(random, center, radius, { roughness: 0.05 }), '#eadfc6'),
    drawSpecks(random, ['#cdbb98', '#f3ebd8', '#fffdf5'], {
      count: radius * 2,
      radius,
      center,
      width: 6.5,
      length: 14,
    }),
  ];
}

export function drawOilDrops(random: Random, color: string, { count, radius, center }: Spread): Drawing {
  return scatterPoints(random, count, radius, center).map((point) => {
    const dropRadius = random.getNumber(3, 12);
    return [
      drawFill(createCircle(point, dropRadius), color),
      drawStroke(createArc(point, dropRadius, 190, 80), '#ffffff70', 1.5),
    ];
  });
}

export function drawBerries(random: Random, { count, radius, center }: Spread): Drawing {
  return scatterPoints(random, count, radius, center).map((point, index) => {
    if (index % 2 === 1)
      return [
        drawSphere(point, 19, '#35407f'),
        drawStroke(createCircle(translatePoint(point, 3, 2), 4), '#171a3d', 3),
      ];
    const drupelets = [...arrangeInRing(9, 18, 0, point), ...arrangeInRing(4, 8, 20, point)];
    return [
      drawSolid(createCircle(point, 23), '#8f0f28'),
      drupelets.map((drupelet) =>
        drawGradient(createCircle(drupelet.point, 8), 'convex', {
          0: '#ffa3a8',
          30: '#e22c4a',
          100: '#9c1030',
        }),
      ),
    ];
  });
}
