import { LIMITS, PHOTO_ASPECT_RATIO, PHOTO_WIDTHS, type PhotoSize } from '@platazo/contract';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { toneMapAvif } from './tone-mapping';
import { isExpensiveToDecode, readValidMetadata, rejectUnreadable, type PhotoInput } from './validation';

export interface EncodedPhoto {
  files: Record<PhotoSize, Buffer>;
  thumbhash: string;
}

const WEBP_QUALITY: Record<PhotoSize, number> = { small: 70, medium: 76, large: 78 };
const THUMBHASH_WIDTH = 32;

// Concurrency bounds memory: two ordinary photos at a time, or one expensive photo.
const limitDecoding = pLimit(2);
const limitExpensiveDecoding = pLimit(1);
sharp.cache(false);

const getDimensions = (width: number) => ({ width, height: width / PHOTO_ASPECT_RATIO });

/** The width of the largest 4:5 crop, as a multiple of 4 so that the height is an integer. */
function computeOutputWidth({ autoOrient }: Metadata): number {
  const cropWidth = Math.min(autoOrient.width, autoOrient.height * PHOTO_ASPECT_RATIO, PHOTO_WIDTHS.large);
  return Math.max(PHOTO_WIDTHS.small, Math.floor(cropWidth / 4) * 4);
}

async function transcodePhoto(input: PhotoInput, metadata: Metadata): Promise<EncodedPhoto> {
  const outputWidth = computeOutputWidth(metadata);
  // Raw pixels carry no metadata, so no EXIF or XMP can reach the output.
  const { data, info } = await sharp(input, { limitInputPixels: LIMITS.maxPhotoPixels, failOn: 'error' })
    .autoOrient()
    .resize(getDimensions(outputWidth))
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUnreadable);
  const pixels = metadata.format === 'heif' ? await toneMapAvif(input, data) : data;

  const resizePixels = (width: number) =>
    sharp(pixels, { raw: { width: info.width, height: info.height, channels: info.channels } }).resize(
      getDimensions(Math.min(width, outputWidth)),
    );
  const encodeSize = (size: PhotoSize) =>
    resizePixels(PHOTO_WIDTHS[size]).webp({ quality: WEBP_QUALITY[size], effort: 2 }).toBuffer();

  const [small, medium, large, thumbnail] = await Promise.all([
    encodeSize('small'),
    encodeSize('medium'),
    encodeSize('large'),
    resizePixels(THUMBHASH_WIDTH).ensureAlpha().raw().toBuffer({ resolveWithObject: true }),
  ]);
  const thumbhash = rgbaToThumbHash(thumbnail.info.width, thumbnail.info.height, thumbnail.data);
  return { files: { small, medium, large }, thumbhash: Buffer.from(thumbhash).toString('base64') };
}

/** Validates a photo by its content and returns it upright, cropped to 4:5 and encoded in every size. */
export async function encodePhoto(input: PhotoInput): Promise<EncodedPhoto> {
  const metadata = await readValidMetadata(input);
  const transcode = () => limitDecoding(() => transcodePhoto(input, metadata));
  // An expensive photo also takes the second slot. Its own queue keeps it from delaying every ordinary photo.
  return isExpensiveToDecode(metadata) ? limitExpensiveDecoding(() => limitDecoding(transcode)) : transcode();
}
