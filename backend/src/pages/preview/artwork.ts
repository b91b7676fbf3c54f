import { PHOTO_ASPECT_RATIO } from '@platazo/contract';
import { MARK_SVG } from '../assets';
import { html, type Html } from '../html';
import { COLORS } from '../tokens';
import { PREVIEW_HEIGHT, PREVIEW_WIDTH, type PreviewCard } from './card';
import { drawText, measureText, type TextStyle } from './typesetting';

/** JPEG bytes, or null for a dish that has no photo. */
export type PreviewPhoto = Buffer | null;

interface Tile {
  x: number;
  y: number;
  width: number;
  edgeColor: string;
}

const ARTWORK_WIDTH = PREVIEW_HEIGHT * PHOTO_ASPECT_RATIO;
const ARTWORK_X = PREVIEW_WIDTH - ARTWORK_WIDTH;
const CORNER_RADIUS = 22;

/** The position and width of each tile, by photo count. */
const COLLAGE_TILES: Record<number, Omit<Tile, 'edgeColor'>[]> = {
  2: [
    { x: 700, y: 60, width: 250 },
    { x: 910, y: 270, width: 240 },
  ],
  3: [
    { x: 696, y: 160, width: 248 },
    { x: 958, y: 40, width: 214 },
    { x: 958, y: 322, width: 214 },
  ],
  4: [
    { x: 722, y: 14, width: 240 },
    { x: 976, y: -16, width: 240 },
    { x: 722, y: 328, width: 240 },
    { x: 976, y: 298, width: 240 },
  ],
};

/** In position order: the winner stands in the middle. */
const PODIUM_STEPS = [
  { x: 816, width: 196, height: 270, edgeColor: COLORS.figure, fillColor: COLORS.winnerStep },
  { x: 658, width: 148, height: 210, edgeColor: COLORS.secondary, fillColor: COLORS.neutralFill },
  { x: 1022, width: 148, height: 160, edgeColor: COLORS.secondaryEdge, fillColor: COLORS.neutralFill },
];
const STEP_NUMBER_STYLE: TextStyle = { font: 'display', size: 84, color: COLORS.title };

export function drawMark(x: number, y: number, size: number): Html {
  const source = `data:image/svg+xml;base64,${MARK_SVG.toString('base64')}`;
  return html`<image x="${x}" y="${y}" width="${size}" height="${size}" href="${source}" />`;
}

/** Defines a vertical gradient from `color` to the page colour. */
export function defineFade(id: string, color: string): Html {
  return html`<linearGradient id="${id}" x2="0" y2="1">
    <stop stop-color="${color}" />
    <stop offset="1" stop-color="${COLORS.page}" />
  </linearGradient>`;
}

function drawPhoto(photo: Buffer, x: number, y: number, width: number): Html {
  const source = `data:image/jpeg;base64,${photo.toString('base64')}`;
  return html`<image
    x="${x}"
    y="${y}"
    width="${width}"
    height="${width / PHOTO_ASPECT_RATIO}"
    href="${source}"
  />`;
}

function drawTile(photo: PreviewPhoto, { x, y, width, edgeColor }: Tile): Html {
  const height = width / PHOTO_ASPECT_RATIO;
  const clipId = `tile-${x}-${y}`;
  const outline = html`<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${CORNER_RADIUS}" />`;
  const content = photo
    ? drawPhoto(photo, x, y, width)
    : drawMark(x + width / 4, y + height / 2 - width / 4, width / 2);
  return html`<clipPath id="${clipId}">${outline}</clipPath>
    <g clip-path="url(#${clipId})" fill="${COLORS.tile}">${outline} ${content}</g>
    <g fill="none" stroke="${edgeColor}" stroke-width="4">${outline}</g>`;
}

function drawCollage(photos: PreviewPhoto[]): Html {
  const tiles = COLLAGE_TILES[photos.length]?.map((tile, index) =>
    drawTile(photos[index] ?? null, { ...tile, edgeColor: index === 0 ? COLORS.figure : COLORS.panelEdge }),
  );
  return html`<g transform="rotate(-6 ${ARTWORK_X + ARTWORK_WIDTH / 2} ${PREVIEW_HEIGHT / 2})">${tiles}</g>`;
}

function drawPodium(photos: PreviewPhoto[]): Html[] {
  return PODIUM_STEPS.map(({ x, width, height, edgeColor, fillColor }, index) => {
    const photo = photos[index];
    const position = String(index + 1);
    const stepY = PREVIEW_HEIGHT - height;
    const tile = { x, y: stepY - 14 - width / PHOTO_ASPECT_RATIO, width, edgeColor };
    const numberX = x + (width - measureText(position, STEP_NUMBER_STYLE)) / 2;
    return html`${defineFade(`step-${position}`, fillColor)}
      <rect
        x="${x}"
        y="${stepY}"
        width="${width}"
        height="${height * 1.4}"
        rx="${CORNER_RADIUS}"
        fill="url(#step-${position})"
      />
      ${drawText(position, STEP_NUMBER_STYLE, numberX, stepY + 92)}
      ${photo !== undefined && drawTile(photo, tile)}`;
  });
}

/** Draws the right part of a preview image, which is the mark when there is no photo to show. */
export function drawArtwork(layout: PreviewCard['layout'], photos: PreviewPhoto[]): Html | Html[] {
  if (layout === 'podium') return drawPodium(photos);
  if (photos.length > 1) return drawCollage(photos);
  return photos[0] ? drawPhoto(photos[0], ARTWORK_X, 0, ARTWORK_WIDTH) : drawMark(ARTWORK_X + 50, 125, 380);
}
