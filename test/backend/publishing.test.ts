import { expect, test } from 'vitest';
import { useTestServer } from '../support/server';

const server = useTestServer();

test('a first Perfect review gives the dish one review and a score of 2.33', async () => {
  const member = await server.createMember();

  const { dish } = await member.publishReview({ dishName: 'Tarta de queso', price: 5.5, verdict: 'perfect' });

  expect(await server.guest.get(`/dishes/${dish.id}`)).toMatchObject({
    name: 'Tarta de queso',
    reviewCount: 1,
    medianPrice: 5.5,
    score: expect.closeTo(2.33),
  });
});
