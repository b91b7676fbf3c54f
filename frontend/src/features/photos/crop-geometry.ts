import { PHOTO_ASPECT_RATIO } from '@platazo/contract';

export interface Size {
  width: number;
  height: number;
}

/** `zoom` is 1 when the image just covers the frame. Offsets move the image, in points. */
export interface CropTransform {
  zoom: number;
  offsetX: number;
  offsetY: number;
}

const MAX_ZOOM = 4;

/** The size at which an image just covers a frame. */
export function computeCoverSize(image: Size, frame: Size): Size {
  const scale = Math.max(frame.width / image.width, frame.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

/** Limits a transform so that the image keeps covering the frame. */
export function clampTransform(transform: CropTransform, coverSize: Size, frame: Size): CropTransform {
  'worklet';
  const zoom = Math.min(MAX_ZOOM, Math.max(1, transform.zoom));
  const maxOffsetX = (coverSize.width * zoom - frame.width) / 2;
  const maxOffsetY = (coverSize.height * zoom - frame.height) / 2;
  return {
    zoom,
    offsetX: Math.min(maxOffsetX, Math.max(-maxOffsetX, transform.offsetX)),
    offsetY: Math.min(maxOffsetY, Math.max(-maxOffsetY, transform.offsetY)),
  };
}

/** Returns the framed part in whole image pixels. It never leaves the image, which the native crop rejects. */
export function computeCropRect(image: Size, frame: Size, { zoom, offsetX, offsetY }: CropTransform) {
  const pixelsPerPoint = image.width / (computeCoverSize(image, frame).width * zoom);
  const roundWithin = (value: number, min: number, max: number) =>
    Math.min(max, Math.max(min, Math.round(value)));
  const width = roundWithin(frame.width * pixelsPerPoint, 1, image.width);
  const height = roundWithin(width / PHOTO_ASPECT_RATIO, 1, image.height);
  return {
    width,
    height,
    originX: roundWithin((image.width - width) / 2 - offsetX * pixelsPerPoint, 0, image.width - width),
    originY: roundWithin((image.height - height) / 2 - offsetY * pixelsPerPoint, 0, image.height - height),
  };
}
