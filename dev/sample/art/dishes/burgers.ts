import type { Random } from '../../random';
import { createBlob, ORIGIN } from '../geometry';
import {
  drawAt,
  drawChunks,
  drawGlow,
  drawGradient,
  drawSolid,
  drawSpecks,
  drawStroke,
  drawTube,
  type Drawing,
} from '../shapes';
import { drawBoard } from '../tableware';

// Side views, stacked from the board upwards.

function createLayer(random: Random, y: number, halfWidth: number, halfHeight: number): string {
  return createBlob(random, [0, y], halfWidth, {
    aspect: halfHeight / halfWidth,
    angle: 0,
    squareness: 0.5,
    roughness: 0.045,
    vertexCount: 48,
  });
}

function drawPatty(random: Random, y: number, color: string): Drawing {
  const crust = drawSpecks(random, ['#1c0a0488', '#c9783c66'], {
    count: 260,
    radius: 250,
    width: 9,
    length: 9,
  });
  return drawSolid(createLayer(random, y, 232, 44), color, drawAt([0, y], crust, { aspect: 0.45 }));
}

function drawCheese(y: number): Drawing {
  return drawAt(
    [0, y],
    drawSolid(
      'M-226-14H226Q238 22 208 26Q170 14 140 24Q100 66 70 68Q30 50-20 24Q-70 14-110 30Q-140 60-160 50Q-176 18-214 24Q-238 16-226-14Z',
      '#ffb818',
    ),
  );
}

function drawLettuceFrill(random: Random, y: number): Drawing {
  return [-195, 195, -120, 120, -40, 40].map((x) =>
    drawSolid(
      createBlob(random, [x, y], 62, { aspect: 0.4, angle: x / 14, roughness: 0.26, vertexCount: 24 }),
      random.pickItem(['#62ad2c', '#86c63a']),
    ),
  );
}

/** `filling` occupies y from -25 to 125. */
function drawBurger(random: Random, filling: Drawing): Drawing {
  const topBun = 'M-228-98C-232-290 232-290 228-98Q226-66 180-66Q0-52-180-66Q-226-66-228-98Z';
  const sesameSeeds = drawChunks(random, ['#fff1cc'], {
    count: 44,
    radius: 175,
    size: 10,
    aspect: 0.6,
    roughness: 0,
  });
  return [
    drawAt([0, 205], drawBoard(random), { aspect: 0.3 }),
    drawAt([0, 187], drawBoard(random), { aspect: 0.3 }),
    drawAt([14, 205], drawGlow(ORIGIN, 280, '#000000bb', 55), { aspect: 0.2 }),
    drawSolid('M-214 128H214Q226 204 150 212Q0 226-150 212Q-226 204-214 128Z', '#e39a3c'),
    drawLettuceFrill(random, 132),
    filling,
    [-98, 98].map((x) => drawAt([x, 0], drawSolid(createLayer(random, -32, 116, 19), '#de2c14'))),
    drawTube('M-180-54Q-90-38 0-52M-10-50Q90-36 184-56', '#a8407f', 13),
    drawLettuceFrill(random, -66),
    drawTube('M6-230L14-335', '#e8c98f', 7),
    drawSolid('M14-335l74 16l-70 28Z', random.pickItem(['#c24608', '#f6efe2'])),
    drawSolid(
      topBun,
      '#d9822a',
      drawGradient(topBun, 'vertical', { 0: '#b85812', 55: '#dd8a2a', 100: '#f7cd7c' }),
    ),
    drawAt([-70, -188], drawGlow(ORIGIN, 105, '#fff3d188'), { aspect: 0.36, angle: -14 }),
    drawAt([0, -160], sesameSeeds, { aspect: 0.42 }),
  ];
}

export function drawBeefBurger(random: Random): Drawing {
  return drawBurger(random, [
    drawPatty(random, 86, '#57260f'),
    drawCheese(56),
    drawPatty(random, 18, '#632c12'),
    drawCheese(-12),
  ]);
}

export function drawVeganBurger(random: Random): Drawing {
  const avocadoSlices = [-150, -75, 0, 75, 150].map((x) =>
    drawSolid(createBlob(random, [x, 6], 70, { aspect: 0.4, angle: -16, roughness: 0.02 }), '#bcd455'),
  );
  return drawBurger(random, [drawPatty(random, 72, '#8a4a1e'), avocadoSlices]);
}

export function drawHalloumiBurger(random: Random): Drawing {
  const grillMarks = [-170, -100, -30, 40, 110, 180].map((x) => [
    drawStroke(`M${x + 20}-30l-50 160`, '#d98c2c77', 34),
    drawStroke(`M${x + 20}-30l-50 160`, '#7d3c10', 12),
  ]);
  return drawBurger(
    random,
    [86, 18].map((y) => drawSolid(createLayer(random, y, 218, 36), '#fbe9bd', grillMarks)),
  );
}
