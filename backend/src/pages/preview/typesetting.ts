import { sanitizeLine } from '@platazo/contract';
import { create, type Font } from 'fontkit';
import { FONT_FILES } from '../assets';
import { html, type Html } from '../html';

// Text is drawn as glyph outlines, so the result does not depend on the fonts of the machine.
const FONTS = {
  display: create(FONT_FILES.display) as Font,
  regular: create(FONT_FILES.regular) as Font,
  bold: create(FONT_FILES.bold) as Font,
};

const ESSENTIAL_CHARACTER = /[\p{L}\p{N}\p{Sc}]/gu;

export interface TextStyle {
  font: keyof typeof FONTS;
  size: number;
  color: string;
}

function hasGlyph(character: string): boolean {
  return Object.values(FONTS).every((font) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

/** Returns the character, else its base letter (o for ở), else an empty string, as for an emoji. */
function substituteCharacter(character: string): string {
  const [baseCharacter = character] = character.normalize('NFKD');
  return [character, baseCharacter].find(hasGlyph) ?? '';
}

/** True when `text` has letters, digits or currency signs and the fonts can draw all of them. */
export function isDrawable(text: string): boolean {
  return (
    text.match(ESSENTIAL_CHARACTER)?.every((character) => substituteCharacter(character) !== '') ?? false
  );
}

export function measureText(text: string, { font, size }: TextStyle): number {
  return (FONTS[font].layout(text).advanceWidth * size) / FONTS[font].unitsPerEm;
}

/** Returns the length of the longest prefix of `text` that is at most `maxWidth` wide, and at least 1. */
function findFittingLength(text: string, { font, size }: TextStyle, maxWidth: number): number {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    width +=
      (FONTS[font].glyphForCodePoint(text.charCodeAt(index)).advanceWidth * size) / FONTS[font].unitsPerEm;
    if (width > maxWidth) return Math.max(1, index);
  }
  return text.length;
}

/** Substitutes the characters that the fonts lack and breaks at spaces, or inside a word wider than a line. */
export function wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
  const lines: string[] = [];
  let remainder = sanitizeLine([...sanitizeLine(text)].map(substituteCharacter).join(''));
  while (remainder !== '') {
    const fittingLength = findFittingLength(remainder, style, maxWidth);
    const spaceIndex = `${remainder} `.lastIndexOf(' ', fittingLength);
    const lineLength = spaceIndex > 0 ? spaceIndex : fittingLength;
    lines.push(remainder.slice(0, lineLength));
    remainder = remainder.slice(lineLength).trimStart();
  }
  return lines;
}

/** Keeps at most `maxLineCount` lines, ending with an ellipsis when some are cut. */
export function truncateLines(lines: string[], maxLineCount: number): string[] {
  if (lines.length <= maxLineCount) return lines;
  return [...lines.slice(0, maxLineCount - 1), `${lines[maxLineCount - 1]}…`];
}

/** Draws one line that starts at `x`, with its baseline at `y`. */
export function drawText(text: string, style: TextStyle, x: number, y: number): Html {
  const font = FONTS[style.font];
  const scale = style.size / font.unitsPerEm;
  const { glyphs, positions } = font.layout(text);
  const paths: Html[] = [];
  let offset = 0;
  for (const [index, glyph] of glyphs.entries()) {
    paths.push(html`<path transform="translate(${offset})" d="${glyph.path.toSVG()}" />`);
    offset += positions[index]?.xAdvance ?? 0;
  }
  return html`<g fill="${style.color}" transform="translate(${x} ${y}) scale(${scale} ${-scale})"
    >${paths}</g
  >`;
}
