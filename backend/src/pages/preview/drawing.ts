import { VERDICT_LABELS, type Language, type Verdict } from '@platazo/contract';
import { html, type Html } from '../html';
import { COLORS, ICON_PATHS, VERDICT_COLORS } from '../tokens';
import { defineFade, drawArtwork, drawMark, type PreviewPhoto } from './artwork';
import { PREVIEW_HEIGHT, PREVIEW_WIDTH, type PreviewCard } from './card';
import { drawText, measureText, truncateLines, wrapText, type TextStyle } from './typesetting';

const MARGIN = 56;
const TEXT_WIDTH = 580;
const HEADING_CENTER_Y = 296;
const FOOTER_BASELINE_Y = 570;

const TITLE_SIZES = [120, 104, 88, 72, 62];
const MIN_TITLE_SIZE = 54;
const MAX_TITLE_HEIGHT = 216;
const OVERLINE_HEIGHT = 40;
const SUBTITLE_LINE_HEIGHT = 38;
const BADGE = { height: 64, padding: 24, iconSize: 32, gap: 10, marginLeft: 28 };
// Leaves room for the widest verdict badge.
const MAX_PRICE_WIDTH = 300;

const BRAND_STYLE: TextStyle = { font: 'display', size: 56, color: COLORS.title };
const OVERLINE_STYLE: TextStyle = { font: 'bold', size: 26, color: COLORS.heading };
const SUBTITLE_STYLE: TextStyle = { font: 'regular', size: 30, color: COLORS.body };
const FIGURE_STYLE: TextStyle = { font: 'display', size: 96, color: COLORS.figure };

/** Sets the title in the largest size at which it fits. */
function fitTitle(title: string): { style: TextStyle; lines: string[] } {
  const buildStyle = (size: number): TextStyle => ({ font: 'display', size, color: COLORS.title });
  const wrapTitle = (size: number) => wrapText(title, buildStyle(size), TEXT_WIDTH);
  const size =
    TITLE_SIZES.find((size) => wrapTitle(size).length * size <= MAX_TITLE_HEIGHT) ?? MIN_TITLE_SIZE;
  return {
    style: buildStyle(size),
    lines: truncateLines(wrapTitle(size), Math.floor(MAX_TITLE_HEIGHT / size)),
  };
}

function drawLines(lines: string[], style: TextStyle, topY: number, lineHeight: number): Html[] {
  const firstBaselineY = topY + lineHeight * 0.82;
  return lines.map((line, index) => drawText(line, style, MARGIN, firstBaselineY + index * lineHeight));
}

function drawHeading(card: PreviewCard): Html[] {
  const title = fitTitle(card.title);
  const overlineLines = truncateLines(wrapText(card.overline, OVERLINE_STYLE, TEXT_WIDTH), 1);
  const subtitleLines = truncateLines(wrapText(card.subtitle, SUBTITLE_STYLE, TEXT_WIDTH), 2);
  const titleHeight = title.lines.length * title.style.size;
  const topY =
    HEADING_CENTER_Y - (OVERLINE_HEIGHT + titleHeight + subtitleLines.length * SUBTITLE_LINE_HEIGHT) / 2;
  return [
    ...drawLines(overlineLines, OVERLINE_STYLE, topY, OVERLINE_STYLE.size),
    ...drawLines(title.lines, title.style, topY + OVERLINE_HEIGHT, title.style.size),
    ...drawLines(subtitleLines, SUBTITLE_STYLE, topY + OVERLINE_HEIGHT + titleHeight, SUBTITLE_LINE_HEIGHT),
  ];
}

function drawVerdictBadge(verdict: Verdict, language: Language, x: number): Html {
  const { height, padding, iconSize, gap } = BADGE;
  const { fill, text: color } = VERDICT_COLORS[verdict];
  const label = VERDICT_LABELS[verdict][language].toUpperCase();
  const labelStyle: TextStyle = { font: 'bold', size: 28, color };
  const labelX = padding + iconSize + gap;
  const width = labelX + measureText(label, labelStyle) + padding;
  const iconTransform = `translate(${padding} ${(height - iconSize) / 2}) scale(${iconSize / 24})`;
  return html`<g transform="translate(${x} ${FOOTER_BASELINE_Y - height})">
    <rect width="${width}" height="${height}" rx="${height / 2}" fill="${fill}" />
    <path d="${ICON_PATHS[verdict]}" fill="${color}" fill-rule="evenodd" transform="${iconTransform}" />
    ${drawText(label, labelStyle, labelX, 42)}
  </g>`;
}

function drawFooter({ figure, verdict, language }: PreviewCard): Html[] {
  if (!verdict) return [drawText(figure, FIGURE_STYLE, MARGIN, FOOTER_BASELINE_Y)];
  const scale = Math.min(1, MAX_PRICE_WIDTH / measureText(figure, FIGURE_STYLE));
  const priceStyle = { ...FIGURE_STYLE, size: FIGURE_STYLE.size * scale };
  return [
    drawText(figure, priceStyle, MARGIN, FOOTER_BASELINE_Y),
    drawVerdictBadge(verdict, language, MARGIN + measureText(figure, priceStyle) + BADGE.marginLeft),
  ];
}

/** Returns a self-contained SVG document. `photos` holds the content of `card.photoUrls`. */
export function drawPreview(card: PreviewCard, photos: PreviewPhoto[]): Html {
  const layers = [
    drawArtwork(card.layout, photos),
    drawMark(MARGIN, 48, 56),
    drawText('Platazo', BRAND_STYLE, MARGIN + 70, 96),
    drawHeading(card),
    drawFooter(card),
  ];
  return html`<svg xmlns="http://www.w3.org/2000/svg" width="${PREVIEW_WIDTH}" height="${PREVIEW_HEIGHT}">
    ${defineFade('glow', COLORS.glow)}
    <rect width="100%" height="100%" fill="url(#glow)" />
    ${layers}
  </svg>`;
}
