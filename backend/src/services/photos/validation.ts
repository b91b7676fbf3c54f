import { LIMITS } from '@platazo/contract';
import sharp, { type Metadata } from 'sharp';
import { ApiError } from '../../errors';

/** A file path or the file's bytes. */
export type PhotoInput = string | Buffer;

const SUPPORTED_FORMATS = ['JPEG', 'PNG', 'WEBP', 'AVIF'];
/** sharp scales before it crops, so a thin strip of a few kilobytes would grow to gigabytes. */
const MAX_SIDE_RATIO = 10;
const MAX_DECODING_BYTES = 256_000_000;
const EXPENSIVE_DECODING_BYTES = 16_000_000;
const EXPENSIVE_PIXEL_COUNT = 16_000_000;

// Reading the metadata of an SVG file would parse the whole document.
sharp.block({ operation: ['VipsForeignLoadSvgFile'] });

export function rejectUnreadable(cause: unknown): never {
  throw new ApiError('photo_unreadable', undefined, { cause });
}

function getFormatName({ format, compression }: Metadata): string {
  if (format !== 'heif') return format.toUpperCase();
  return compression === 'av1' ? 'AVIF' : 'HEIC';
}

/** The decoder's worst-case memory per pixel. It is 0 for files that stream through a small buffer. */
function estimateBytesPerPixel({ format, isProgressive, channels, depth }: Metadata): number {
  const isEightBit = depth === 'uchar';
  if (format === 'heif') return isEightBit ? 20 : 26;
  if (isProgressive) return channels * (isEightBit ? 2 : 3);
  return format === 'webp' || !isEightBit ? 5 : 0;
}

export function isExpensiveToDecode(metadata: Metadata): boolean {
  const pixelCount = metadata.width * metadata.height;
  return (
    pixelCount > EXPENSIVE_PIXEL_COUNT ||
    pixelCount * estimateBytesPerPixel(metadata) > EXPENSIVE_DECODING_BYTES
  );
}

/** Reads only the header of a photo, and fails unless the photo can be decoded in bounded memory. */
export async function readValidMetadata(input: PhotoInput): Promise<Metadata> {
  const metadata = await sharp(input, { limitInputPixels: false }).metadata().catch(rejectUnreadable);
  const { width, height } = metadata;
  const format = getFormatName(metadata);
  if (!SUPPORTED_FORMATS.includes(format)) throw new ApiError('photo_format_unsupported', { format });
  if (width * height > LIMITS.maxPhotoPixels) throw new ApiError('photo_too_many_pixels');
  if (Math.max(width / height, height / width) > MAX_SIDE_RATIO)
    throw new ApiError('photo_too_narrow', { maxRatio: MAX_SIDE_RATIO });

  const bytesPerPixel = estimateBytesPerPixel(metadata);
  if (width * height * bytesPerPixel > MAX_DECODING_BYTES) {
    const maxMegapixels = Math.floor(MAX_DECODING_BYTES / bytesPerPixel / 1e6);
    throw new ApiError('photo_too_many_pixels_for_format', { format, maxMegapixels });
  }
  return metadata;
}
