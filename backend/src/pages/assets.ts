import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolveBackendPath } from '../paths';
import { COLORS } from './tokens';

function readFontFile(packagePath: string): Buffer {
  return readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/${packagePath}`));
}

export const FONT_FILES = {
  display: readFontFile('bebas-neue/400Regular/BebasNeue_400Regular.ttf'),
  regular: readFontFile('dm-sans/400Regular/DMSans_400Regular.ttf'),
  bold: readFontFile('dm-sans/700Bold/DMSans_700Bold.ttf'),
};

export const MARK_SVG = readFileSync(resolveBackendPath('assets', 'mark.svg'));
export const MARK_URL = '/assets/mark.svg';

const colorProperties = Object.entries(COLORS).map(([name, color]) => `--${name}: ${color};`);
const stylesheet = [
  `:root { ${colorProperties.join(' ')} }`,
  ...['base.css', 'share.css'].map((fileName) =>
    readFileSync(resolveBackendPath('assets', fileName), 'utf8'),
  ),
].join('\n');

/** The version lets browsers cache the stylesheet and still load a new release at once. */
export const STYLESHEET_URL = `/assets/pages.css?v=${hash('sha256', stylesheet).slice(0, 12)}`;

export const STATIC_ASSETS = [
  { path: '/assets/pages.css', type: 'text/css; charset=utf-8', content: stylesheet },
  { path: MARK_URL, type: 'image/svg+xml', content: MARK_SVG },
  { path: '/assets/bebas-neue.ttf', type: 'font/ttf', content: FONT_FILES.display },
  { path: '/assets/dm-sans.ttf', type: 'font/ttf', content: FONT_FILES.regular },
  { path: '/assets/dm-sans-bold.ttf', type: 'font/ttf', content: FONT_FILES.bold },
];
