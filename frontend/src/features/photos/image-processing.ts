import { PHOTO_WIDTHS } from '@platazo/contract';
import {
  ImageManipulator,
  SaveFormat,
  type ActionCrop,
  type ImageManipulatorContext,
} from 'expo-image-manipulator';
import type { Size } from './crop-geometry';

export interface LocalImage extends Size {
  uri: string;
}

// Enough for a sharp crop at twice the zoom, and small enough to pan smoothly.
const EDITING_SHORT_SIDE = 2 * PHOTO_WIDTHS.large;
const JPEG_QUALITY = { editing: 0.95, upload: 0.86 };

/** Encodes the result of `context` as a JPEG whose short side is at most `maxShortSide`. */
async function encodeJpeg(
  context: ImageManipulatorContext,
  maxShortSide: number,
  quality: number,
): Promise<LocalImage> {
  const fullImage = await context.renderAsync();
  const scale = Math.min(1, maxShortSide / Math.min(fullImage.width, fullImage.height));
  const resizedImage = await context
    .resize({ width: Math.round(fullImage.width * scale), height: Math.round(fullImage.height * scale) })
    .renderAsync();
  const file = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  // The bitmaps hold native memory that the garbage collector frees late.
  for (const nativeObject of [fullImage, resizedImage, context]) nativeObject.release();
  return file;
}

/** Converts any picked image, HEIC included, to an upright JPEG without metadata. */
export function prepareForCropping(uri: string): Promise<LocalImage> {
  return encodeJpeg(ImageManipulator.manipulate(uri), EDITING_SHORT_SIDE, JPEG_QUALITY.editing);
}

export function cropImage(uri: string, rect: ActionCrop['crop']): Promise<LocalImage> {
  return encodeJpeg(ImageManipulator.manipulate(uri).crop(rect), PHOTO_WIDTHS.large, JPEG_QUALITY.upload);
}
