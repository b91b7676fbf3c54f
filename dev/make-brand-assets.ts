// Writes the app's icons, splash image and welcome collage: `node --import tsx dev/make-brand-assets.ts`.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { resolveBackendPath } from '@platazo/backend/paths';
import sharp from 'sharp';
import { createPictureRenderer } from './sample/art/renderer';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '..', 'frontend', 'assets');
const PAGE_BACKGROUND = '<rect width="100%" height="100%" fill="#070405"/>';
const ICON_BACKGROUND = `${PAGE_BACKGROUND}
  <radialGradient id="glow" r=".68"><stop offset=".35" stop-color="#4d1706"/><stop offset=".7" stop-color="#260b06"/>
  <stop offset="1" stop-color="#070405"/></radialGradient><rect width="100%" height="100%" fill="url(#glow)"/>`;

const TILE = { width: 368, height: 460, gap: 20, cornerRadius: 44 };
const COLLAGE_COLUMNS = [
  { offsetY: -60, recipes: ['margherita_pizza', 'tortilla', 'sunset_cocktail', 'tacos'] },
  { offsetY: -150, recipes: ['sushi', 'paella', 'cheesecake', 'croquettes'] },
  { offsetY: -10, recipes: ['burger', 'tonkotsu_ramen', 'latte', 'shakshuka'] },
];

function renderSvg(width: number, height: number, content: string) {
  return sharp(Buffer.from(`<svg width="${width}" height="${height}">${content}</svg>`), { unlimited: true });
}

/** Renders the mark centred on a square, with a diameter of `markFraction` of the side. */
async function renderMark(size: number, markFraction: number, background = '') {
  const mark = await readFile(resolveBackendPath('assets', 'mark.svg'), 'utf8');
  const margin = (size * (1 - markFraction)) / 2;
  return renderSvg(
    size,
    size,
    `${background}<g transform="translate(${margin} ${margin}) scale(${markFraction})">${mark}</g>`,
  );
}

async function renderCollage() {
  const renderer = await createPictureRenderer();
  const { width, height, gap, cornerRadius } = TILE;
  const tiles = COLLAGE_COLUMNS.flatMap(({ offsetY, recipes }, columnIndex) =>
    recipes.map(async (recipe, rowIndex) => {
      const picture = await renderer.renderDish(recipe, 0);
      return `<image transform="translate(${columnIndex * (width + gap)} ${offsetY + rowIndex * (height + gap)})"
        width="${width}" height="${height}" clip-path="url(#tile)"
        href="data:image/jpeg;base64,${picture.toString('base64')}"/>`;
    }),
  );
  const content = `${PAGE_BACKGROUND}
    <clipPath id="tile"><rect width="${width}" height="${height}" rx="${cornerRadius}"/></clipPath>
    <g transform="rotate(-7 540 700) translate(-72 -20) scale(1.07)">${(await Promise.all(tiles)).join('')}</g>`;
  return renderSvg(1080, 1400, content).jpeg({ quality: 72, mozjpeg: true });
}

const images = {
  'icon.png': (await renderMark(1024, 0.7, ICON_BACKGROUND)).removeAlpha(),
  // Android guarantees only the central 66 of an adaptive icon's 108 dp.
  'adaptive-icon.png': await renderMark(1024, 0.52),
  'splash.png': await renderMark(1024, 1),
  'mark.png': await renderMark(192, 1),
  'welcome.jpg': await renderCollage(),
};
for (const [fileName, image] of Object.entries(images))
  await image.toFile(path.join(OUTPUT_DIRECTORY, fileName));
