import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { PHOTO_ASPECT_RATIO, PHOTO_WIDTHS } from '@platazo/contract';
import memoize from 'lodash/memoize.js';
import sharp from 'sharp';
import { createRandom } from '../random';
import { drawIllustration } from './illustrations';
import { drawAvatar, VIEW_BOX } from './scenes';
import { serializeDrawing, type Drawing } from './shapes';

const EMOJI_SET_PATH = createRequire(import.meta.url).resolve('@iconify-json/fluent-emoji/icons.json');
const DISH_PICTURE_WIDTH = 720;
// Less blue, so that the emoji's pink reds match the warm light of the scenes.
const EMOJI_CHANNEL_GAINS = [0.97, 0.95, 0.62];

/** Loads the emoji set, which takes 100 MB until the renderer is released. Pictures are 4:5 JPEGs. */
export async function createPictureRenderer() {
  const { icons }: { icons: Record<string, { body: string }> } = JSON.parse(
    await readFile(EMOJI_SET_PATH, 'utf8'),
  );

  // Rasterized once, because each emoji holds many SVG filters.
  const defineEmoji = memoize(async (name: string) => {
    const icon = icons[name];
    if (!icon) throw new Error(`Fluent Emoji has no icon named "${name}".`);
    const png = await sharp(
      Buffer.from(`<svg width="224" height="224" viewBox="0 0 32 32">${icon.body}</svg>`),
    )
      .linear(EMOJI_CHANNEL_GAINS, [0, 0, 0])
      .png()
      .toBuffer();
    return `<image id="emoji-${name}" x="-50" y="-50" width="100" height="100" href="data:image/png;base64,${png.toString('base64')}"/>`;
  });

  async function renderDrawing(drawing: Drawing, width: number): Promise<Buffer> {
    const markup = serializeDrawing(drawing);
    const emojiNames = new Set(markup.match(/(?<=#emoji-)[\w-]+/g));
    const definitions = await Promise.all([...emojiNames].map((name) => defineEmoji(name)));
    const svg = `<svg width="${width}" height="${width / PHOTO_ASPECT_RATIO}" viewBox="${VIEW_BOX}"
      stroke-linecap="round" stroke-linejoin="round"><defs>${definitions.join('')}</defs>${markup}</svg>`;
    return sharp(Buffer.from(svg))
      .jpeg({ quality: 95, chromaSubsampling: '4:4:4', optimiseCoding: false })
      .toBuffer();
  }

  return {
    /** Each `variant` of a recipe has its own table, tableware and arrangement. */
    renderDish: (recipeKey: string, variant: number) =>
      renderDrawing(drawIllustration(createRandom(`${recipeKey}/${variant}`), recipeKey), DISH_PICTURE_WIDTH),
    renderAvatar: (emojiName: string) =>
      renderDrawing(drawAvatar(createRandom(emojiName), emojiName), PHOTO_WIDTHS.small),
  };
}
