import path from 'node:path';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { AppContext } from '../../context';
import { ApiError, requireFound } from '../../errors';
import { findVisibleStorageKey, readPhotoFile } from '../../services/photos/media';
import type { PreviewPhoto } from './artwork';
import type { PreviewCard } from './card';
import { drawPreview } from './drawing';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;
const MAX_CONCURRENT_RENDERS = 2;
const MAX_QUEUED_RENDERS = 50;
// Keeps even a photo of pure noise under the 300 KB that messaging apps accept.
const JPEG_QUALITY = 80;

async function loadPhoto(context: AppContext, photoUrl: string | null): Promise<PreviewPhoto> {
  if (!photoUrl) return null;
  const storageKey = requireFound(await findVisibleStorageKey(context, null, path.posix.basename(photoUrl)));
  const content = requireFound(await readPhotoFile(context, storageKey, 'medium'));
  // The SVG renderer cannot decode WebP.
  return sharp(content).jpeg({ quality: 95 }).toBuffer();
}

async function renderCard(context: AppContext, card: PreviewCard): Promise<Buffer> {
  const photos = await Promise.all(card.photoUrls.map((photoUrl) => loadPhoto(context, photoUrl)));
  const svg = Buffer.from(drawPreview(card, photos).markup);
  return sharp(svg).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}

/** Returns a function that renders a card as JPEG. Concurrent calls for equal cards share one render. */
export function createPreviewRenderer(context: AppContext): (card: PreviewCard) => Promise<Buffer> {
  const limitRendering = pLimit(MAX_CONCURRENT_RENDERS);
  const cache = new LRUCache<string, Buffer, PreviewCard>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (image) => image.length,
    fetchMethod: async (_key, _staleImage, { context: card }) => {
      if (limitRendering.pendingCount >= MAX_QUEUED_RENDERS) throw new ApiError('service_unavailable');
      return limitRendering(() => renderCard(context, card));
    },
  });
  return (card) => cache.forceFetch(JSON.stringify(card), { context: card });
}
