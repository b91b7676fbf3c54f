import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { useTestServer, type TestMember } from '../support/server';
import { connectSocket } from '../support/sockets';

const server = useTestServer();
let author: TestMember;
let otherMember: TestMember;

beforeEach(async () => {
  author = await server.createMember();
  otherMember = await server.createMember();
});

const getStatus = async (path: string) => (await server.guest.send('GET', path)).status;
const listOwnReviews = async () => (await author.get(`/users/${author.id}/reviews`)).items;

describe('publishing', () => {
  test('a first Perfect review gives the dish one review and a score of 2.33', async () => {
    const { dish } = await author.publishReview({
      dishName: 'Tarta de queso',
      price: 5.5,
      verdict: 'perfect',
    });

    expect(await server.guest.get(`/dishes/${dish.id}`)).toMatchObject({
      name: 'Tarta de queso',
      reviewCount: 1,
      medianPrice: 5.5,
      score: expect.closeTo(2.33),
    });
  });

  test('the reply ranks the dish among those of its place', async () => {
    const { dish } = await author.publishReview({ dishName: 'Flan', verdict: 'perfect' });

    const reply = await author.publishReview({
      placeId: dish.placeId,
      dishName: 'Natillas',
      verdict: 'good',
    });

    expect(reply.rankAtPlace).toBe(2);
  });

  test('names that differ in case, accents or Unicode form are one dish', async () => {
    const placeId = (await author.createPlace()).id;
    const thirdMember = await server.createMember();

    await author.publishReview({ placeId, dishName: 'PINA  ASADA' });
    await otherMember.publishReview({ placeId, dishName: 'Piña asada'.normalize('NFD') });
    const { dish } = await thirdMember.publishReview({ placeId, dishName: 'Piña asada' });

    expect(dish).toMatchObject({ name: 'Piña asada', reviewCount: 3 });
  });

  test('30 members publishing the same new dish at once give one dish with 30 reviews', async () => {
    const placeId = (await author.createPlace()).id;
    const members = await Promise.all(Array.from({ length: 30 }, () => server.createMember()));
    const bodies = await Promise.all(members.map((member) => member.buildReviewBody({ placeId })));

    await Promise.all(members.map((member, index) => member.post('/reviews', bodies[index])));

    expect((await server.guest.get(`/places/${placeId}/dishes`)).items).toMatchObject([{ reviewCount: 30 }]);
  });

  test.each([4.35, 1250.5, 0, 10_000])(
    'the price %d is stored exactly, also after an edit',
    async (price) => {
      const { review } = await author.publishReview({ price });

      const editedReview = await author.patch(`/reviews/${review.id}`, {
        price: review.price,
        verdict: 'good',
      });

      expect(editedReview.price).toBe(price);
    },
  );

  test.each([10_000.01, -1, 1.255, '', null])('the price %j is refused', async (price) => {
    const response = await author.send('POST', '/reviews', await author.buildReviewBody({ price }));

    expect(response).toMatchObject({
      status: 400,
      body: { details: { fields: { price: expect.any(String) } } },
    });
  });

  const LONGEST_NOTE = `${'a'.repeat(499)}\u{1F469}\u200D\u{1F373}`;

  test('a joined emoji counts as one of the 500 characters of a note', async () => {
    expect((await author.publishReview({ note: LONGEST_NOTE })).review.note).toBe(LONGEST_NOTE);
  });

  test('a note of 501 characters is refused with a message that names the limit', async () => {
    const response = await author.send(
      'POST',
      '/reviews',
      await author.buildReviewBody({ note: `a${LONGEST_NOTE}` }),
    );

    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining('500') } });
  });

  test('a refused publish leaves its photo usable', async () => {
    const body = await author.buildReviewBody();
    await expect(author.post('/reviews', { ...body, placeId: randomUUID() })).rejects.toThrow(
      'place_not_found',
    );

    expect((await author.send('POST', '/reviews', body)).status).toBe(200);
  });
});

describe('retries', () => {
  test('a publish sent three times at once gives one review and one feed:new', async () => {
    const { events } = await connectSocket(server.url, author.token);
    const reviewId = randomUUID();
    const body = await author.buildReviewBody({ id: reviewId });

    await Promise.all([1, 2, 3].map(() => author.post('/reviews', body)));

    expect(await listOwnReviews()).toMatchObject([{ id: reviewId }]);
    // Events arrive in order, so a duplicate would precede the event of this later review.
    const laterReviewId = (await author.publishReview()).review.id;
    await expect.poll(() => events.map((event) => event.payload.reviewId)).toEqual([reviewId, laterReviewId]);
  });

  test('a repeated publish does not revive a deleted review', async () => {
    const body = await author.buildReviewBody({ id: randomUUID() });
    const { review } = await author.post('/reviews', body);
    await author.delete(`/reviews/${review.id}`);

    await expect(author.post('/reviews', body)).rejects.toThrow('review_removed');
  });

  test('of two members who publish the same id at once, one is refused', async () => {
    const id = randomUUID();
    const members = [author, otherMember];
    const bodies = await Promise.all(members.map((member) => member.buildReviewBody({ id })));

    const responses = await Promise.all(
      members.map((member, index) => member.send('POST', '/reviews', bodies[index])),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  test('a repeated edit returns the first result', async () => {
    const { review } = await author.publishReview();
    const changes = { note: 'Runny inside', mediaId: (await author.uploadPhoto()).id };
    const firstResult = await author.patch(`/reviews/${review.id}`, changes);

    expect(await author.patch(`/reviews/${review.id}`, changes)).toEqual(firstResult);
  });

  test('a repeated delete succeeds', async () => {
    const { review } = await author.publishReview();
    await author.delete(`/reviews/${review.id}`);

    expect((await author.send('DELETE', `/reviews/${review.id}`)).status).toBe(204);
  });
});

describe('one review for each member and dish', () => {
  test('a second review is refused with the id of the first', async () => {
    const { review, dish } = await author.publishReview();

    const response = await author.send(
      'POST',
      '/reviews',
      await author.buildReviewBody({ placeId: dish.placeId }),
    );

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'already_reviewed', details: { reviewId: review.id } },
    });
  });

  test('repeating a request that has no id answers already_reviewed', async () => {
    const body = await author.buildReviewBody();
    await author.post('/reviews', body);

    await expect(author.post('/reviews', body)).rejects.toThrow('already_reviewed');
  });

  test('replacing makes a new review without the likes of the first', async () => {
    const { review, dish } = await author.publishReview();
    await otherMember.put(`/reviews/${review.id}/like`);

    const replacement = await author.publishReview({ placeId: dish.placeId, replace: true });

    expect(await listOwnReviews()).toMatchObject([{ id: replacement.review.id, likeCount: 0 }]);
  });

  test('moving a review to a dish that its author has reviewed needs `replace`', async () => {
    const { dish } = await author.publishReview({ dishName: 'Flan' });
    const { review } = await author.publishReview({ placeId: dish.placeId, dishName: 'Natillas' });
    await expect(author.patch(`/reviews/${review.id}`, { dishName: 'Flan' })).rejects.toThrow(
      'already_reviewed',
    );

    await author.patch(`/reviews/${review.id}`, { dishName: 'Flan', replace: true });

    expect(await listOwnReviews()).toMatchObject([{ id: review.id, dishId: dish.id }]);
  });
});

describe('editing and deleting', () => {
  test('an edit keeps the id, likes, feed position and other fields', async () => {
    const { review } = await author.publishReview({
      note: 'Runny inside',
      dietTags: ['vegetarian'],
      portion: 'tapa',
    });
    await otherMember.put(`/reviews/${review.id}/like`);

    expect(await author.patch(`/reviews/${review.id}`, { verdict: 'perfect' })).toEqual({
      ...review,
      verdict: 'perfect',
      likeCount: 1,
      editedAt: expect.any(String),
    });
  });

  test('an edit can clear the optional fields', async () => {
    const { review } = await author.publishReview({
      note: 'Runny inside',
      cuisine: 'tapas',
      dietTags: ['halal'],
    });

    const editedReview = await author.patch(`/reviews/${review.id}`, {
      note: ' ',
      cuisine: null,
      dietTags: [],
    });

    expect(editedReview).toMatchObject({ note: null, cuisine: null, dietTags: [] });
  });

  test('the language follows an edited note', async () => {
    const { review } = await author.publishReview({ note: 'The best one that I have had in this town' });

    const editedReview = await author.patch(`/reviews/${review.id}`, {
      note: 'Muy jugosa y con mucha cebolla',
    });

    expect([review.lang, editedReview.lang]).toEqual(['en', 'es']);
  });

  test('a replaced photo stops being served', async () => {
    const { review } = await author.publishReview();
    const newPhoto = await author.uploadPhoto();

    expect((await author.patch(`/reviews/${review.id}`, { mediaId: newPhoto.id })).photoUrl).toBe(
      newPhoto.url,
    );
    expect(await getStatus(review.photoUrl)).toBe(404);
  });

  test('a deleted review and its photo answer 404', async () => {
    const { review } = await author.publishReview();

    await author.delete(`/reviews/${review.id}`);

    expect(await getStatus(`/reviews/${review.id}`)).toBe(404);
    expect(await getStatus(review.photoUrl)).toBe(404);
  });

  test.each(['PATCH', 'DELETE'])('%s by another member is forbidden and changes nothing', async (method) => {
    const { review } = await author.publishReview();

    expect((await otherMember.send(method, `/reviews/${review.id}`, { price: 1 })).status).toBe(403);
    expect(await listOwnReviews()).toEqual([review]);
  });

  test.each(['PATCH', 'DELETE'])('%s by a blocked member does not reveal the review', async (method) => {
    const { review } = await author.publishReview();
    await author.put(`/users/${otherMember.id}/block`);

    expect((await otherMember.send(method, `/reviews/${review.id}`, { price: 1 })).status).toBe(404);
  });
});
