export const PHOTO_ASPECT_RATIO = 4 / 5;

export const PHOTO_SIZES = ['small', 'medium', 'large'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const PHOTO_WIDTHS: Record<PhotoSize, number> = { small: 288, medium: 640, large: 1080 };

/** `photoUrl` and `avatarUrl` serve the large size unless `size` is given. */
export function getSizedPhotoUrl(photoUrl: string, size: PhotoSize): string {
  return `${photoUrl}?size=${size}`;
}
