import { computeDishTotals } from '@platazo/backend/services/reviews/dish-totals';
import { DIET_TAGS, PORTIONS, VERDICTS } from '@platazo/contract';
import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { recountDish } from '../support/dish-model';
import { useTestServer, type TestMember } from '../support/server';

describe('computeDishTotals', () => {
  const reviewsArbitrary = fc.array(
    fc.record({
      dish_name: fc.constantFrom('Piña asada', 'piña asada', 'PINA ASADA'),
      verdict: fc.constantFrom(...VERDICTS),
      price_cents: fc.nat(1_000_000),
      currency: fc.constantFrom('EUR', 'USD'),
      portion: fc.constantFrom(...PORTIONS),
      cuisine: fc.constantFrom(null, 'desserts', 'mexican'),
      diet_tags: fc.subarray([...DIET_TAGS]),
      denied_diet_tags: fc.subarray([...DIET_TAGS], { maxLength: 2 }),
      created_at: fc.constant(new Date(0)),
    }),
  );
  const parameters = { seed: 1, numRuns: 500 };

  test('equals an independent recount', () => {
    fc.assert(
      fc.property(reviewsArbitrary, (reviews) => {
        expect(computeDishTotals(reviews)).toMatchObject(recountDish(reviews));
      }),
      parameters,
    );
  });

  test('tags every vegan dish as vegetarian', () => {
    fc.assert(
      fc.property(reviewsArbitrary, (reviews) => {
        const tags = computeDishTotals(reviews).diet_tags;
        return !tags.includes('vegan') || tags.includes('vegetarian');
      }),
      parameters,
    );
  });
});

describe('the totals of a dish with two reviews', () => {
  const server = useTestServer();
  let ana: TestMember;
  let ben: TestMember;
  /** The reply to Ana's publish, which holds the dish as it was with her review alone. */
  let first: any;
  let secondReview: any;

  beforeAll(async () => {
    ana = await server.createMember();
    ben = await server.createMember();
  });

  beforeEach(async () => {
    first = await ana.publishReview({ dishName: 'Falafel', price: 4, verdict: 'good', dietTags: ['vegan'] });
    const second = await ben.publishReview({
      placeId: first.dish.placeId,
      dishName: 'FALAFEL',
      price: 7,
      verdict: 'very_good',
      cuisine: 'middle_eastern',
      dietTags: ['halal', 'vegetarian'],
      deniedDietTags: ['vegan'],
    });
    secondReview = second.review;
  });

  const getDish = (dishId = first.dish.id) => server.guest.get(`/dishes/${dishId}`);

  test('combine both reviews', async () => {
    expect(await getDish()).toMatchObject({
      name: 'Falafel',
      reviewCount: 2,
      verdictCounts: { good: 1, veryGood: 1, perfect: 0 },
      score: 1.75,
      medianPrice: 5.5,
      priceRange: { min: 4, max: 7 },
      cuisine: 'middle_eastern',
      dietTags: ['vegetarian', 'halal'],
      dietTagCounts: { vegetarian: 2, halal: 1 },
      photoUrl: secondReview.photoUrl,
    });
  });

  test('follow a replacement', async () => {
    const { review } = await ana.publishReview({
      placeId: first.dish.placeId,
      dishName: 'falafel',
      price: 9,
      verdict: 'perfect',
      replace: true,
    });

    expect(await getDish()).toMatchObject({
      name: 'FALAFEL',
      reviewCount: 2,
      verdictCounts: { good: 0, veryGood: 1, perfect: 1 },
      score: 2.25,
      medianPrice: 8,
      priceRange: { min: 7, max: 9 },
      dietTagCounts: { vegetarian: 1, halal: 1 },
      photoUrl: review.photoUrl,
    });
  });

  test('follow an edit', async () => {
    const photo = await ben.uploadPhoto();

    await ben.patch(`/reviews/${secondReview.id}`, {
      mediaId: photo.id,
      price: 0,
      verdict: 'good',
      cuisine: 'tapas',
      dietTags: [],
      deniedDietTags: [],
    });

    expect(await getDish()).toMatchObject({
      reviewCount: 2,
      verdictCounts: { good: 2, veryGood: 0, perfect: 0 },
      score: 1.5,
      medianPrice: 2,
      priceRange: { min: 0, max: 4 },
      cuisine: 'tapas',
      dietTags: ['vegetarian', 'vegan'],
      photoUrl: photo.url,
    });
  });

  test('follow a move to another place, at both ends', async () => {
    const placeId = (await ben.createPlace()).id;

    const { dishId } = await ben.patch(`/reviews/${secondReview.id}`, { placeId });

    expect(await getDish()).toEqual({ ...first.dish, ownReviewId: null });
    expect(await getDish(dishId)).toMatchObject({
      name: 'FALAFEL',
      place: { id: placeId, dishCount: 1 },
      reviewCount: 1,
      medianPrice: 7,
      photoUrl: secondReview.photoUrl,
    });
  });

  test('follow a delete', async () => {
    await ben.delete(`/reviews/${secondReview.id}`);

    expect(await getDish()).toEqual({ ...first.dish, ownReviewId: null });
  });

  test('are empty once both are deleted', async () => {
    await ben.delete(`/reviews/${secondReview.id}`);
    await ana.delete(`/reviews/${first.review.id}`);

    expect(await getDish()).toMatchObject({
      name: 'Falafel',
      place: { dishCount: 0 },
      reviewCount: 0,
      score: 2,
      medianPrice: null,
      priceRange: null,
      dietTags: [],
      photoUrl: null,
    });
  });

  test.each([{ currency: 'USD' }, { portion: 'tapa' }])('leave out a price with %j', async (changes) => {
    await ben.patch(`/reviews/${secondReview.id}`, changes);

    expect(await getDish()).toMatchObject({
      currency: 'EUR',
      portion: 'full',
      priceRange: { min: 4, max: 4 },
    });
  });

  test('take the cover from the most liked review', async () => {
    await ben.put(`/reviews/${first.review.id}/like`);

    expect((await getDish()).photoUrl).toBe(first.review.photoUrl);
  });
});
