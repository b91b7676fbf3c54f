import { existsSync } from 'node:fs';
import path from 'node:path';
import { encodePhoto } from '@platazo/backend/services/photos/encoding';
import memoize from 'lodash/memoize.js';
import { createPictureRenderer } from './art/renderer';
import { getCyclicItem } from './random';
import { REVIEWS, type SampleReview } from './reviews';

// Rendering and encoding take most of the seeding time, so the reviews of a recipe share a few pictures.
const REVIEWS_PER_PICTURE = 7;

/** Supplies encoded photos: the sample pack's where it has the dish, and built-in illustrations otherwise. */
export async function createPhotoSource(packDirectory?: string) {
  const renderer = await createPictureRenderer();
  const encodePackPhoto = memoize((filePath: string) => encodePhoto(filePath));
  const encodeIllustration = memoize(
    async (recipeKey: string, variant: number) => encodePhoto(await renderer.renderDish(recipeKey, variant)),
    (recipeKey, variant) => `${recipeKey}/${variant}`,
  );

  function findPackPhotos(fileNames: string[]): string[] {
    if (!packDirectory) return [];
    return fileNames.map((fileName) => path.join(packDirectory, 'photos', fileName)).filter(existsSync);
  }

  function getReviewPhoto(review: SampleReview) {
    const { recipe } = review.dish;
    const recipeReviews = REVIEWS.filter(({ dish }) => dish.recipe === recipe);
    const reviewIndex = recipeReviews.indexOf(review);
    const packPhotos = findPackPhotos(recipe.packPhotos);
    if (packPhotos.length > 0) return encodePackPhoto(getCyclicItem(packPhotos, reviewIndex));
    return encodeIllustration(
      recipe.key,
      reviewIndex % Math.ceil(recipeReviews.length / REVIEWS_PER_PICTURE),
    );
  }

  return {
    getReviewPhoto,
    getAvatar: async (emojiName: string) => encodePhoto(await renderer.renderAvatar(emojiName)),
  };
}
