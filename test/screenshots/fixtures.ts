import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { seedSampleData } from '@platazo/dev/sample/seed';
import { PHONE_POSITION } from '../e2e/support/app';
import { moveNorth } from '../support/client';
import type { TestServer } from '../support/server';

export const SAMPLE_PACK_DIRECTORY = process.env.SAMPLE_PACK_DIR && path.resolve(process.env.SAMPLE_PACK_DIR);

const LONG_DISH_NAME = 'Carrillera de ternera confitada con parmentier trufado y chalotas caramelizadas';
const LONG_SENTENCE = 'Se deshace con el tenedor y la salsa pide pan hasta el final, sin resultar pesada. ';

/** Creates a member, place, review and list whose texts are close to every length limit. */
async function createLongContent(server: TestServer, photo: Buffer) {
  const author = await server.createMember({
    handle: 'maria_de_los_angeles',
    displayName: 'María de los Ángeles Fernández-Villaverde'.slice(0, 40),
    bio: LONG_SENTENCE.repeat(2).slice(0, 160),
  });
  const place = await author.createPlace({
    name: 'Antigua Casa de Comidas y Ultramarinos de la Viuda de Don Hermenegildo',
    address: 'Calle del Conde de Romanones y de la Concepción Jerónima 128, bajo',
    ...moveNorth(PHONE_POSITION, 2),
  });
  const { review } = await author.publishReview({
    placeId: place.id,
    mediaId: (await author.uploadPhoto(photo)).id,
    dishName: LONG_DISH_NAME,
    price: 1250.5,
    portion: 'per_person',
    cuisine: 'tasting_menu',
    dietTags: ['gluten_free', 'halal'],
    note: LONG_SENTENCE.repeat(6),
  });
  // Keeps it out of the top of the feeds.
  await server.query("update reviews set created_at = now() - interval '30 days' where id = $1", [review.id]);
  const list = await author.post('/lists', {
    title: 'Platos de cuchara para los domingos más fríos del invierno',
    description: LONG_SENTENCE.repeat(3),
    visibility: 'public',
  });
  await author.put(`/lists/${list.id}/items/${review.dishId}`);
  return { author, review, list };
}

export async function createFixtures(server: TestServer) {
  await seedSampleData(server, { packDirectory: SAMPLE_PACK_DIRECTORY });
  const member = await server.signIn('lucia@platazo.test');
  const account = await member.get('/me');
  const [dish] = (await member.get('/dishes/search', { q: 'tarta de queso', ...PHONE_POSITION })).items;
  const review = (await member.get(`/dishes/${dish.id}/reviews`)).items.find(
    (item: any) => item.note && item.authorId !== account.id,
  );
  const list = (await member.get('/me/lists')).items.find((item: any) => item.visibility === 'public');
  const photo: Buffer = (await server.guest.send('GET', dish.photoUrl)).bytes;
  const long = await createLongContent(server, photo);

  return {
    photo,
    place: dish.place,
    members: {
      member,
      author: long.author,
      newcomer: await server.signIn('nuevo@platazo.test'),
      moderator: await server.signIn('marta@platazo.test'),
    },
    links: {
      dish: `/s/dish/${dish.id}`,
      review: `/s/review/${review.id}`,
      profile: `/s/profile/${review.authorId}`,
      list: `/s/list/${list.id}`,
      longDish: `/s/dish/${long.review.dishId}`,
      longReview: `/s/review/${long.review.id}`,
      longProfile: `/s/profile/${long.author.id}`,
      longList: `/s/list/${long.list.id}`,
      unknownDish: `/s/dish/${randomUUID()}`,
    },
    getLatestCode: () => server.inbox.listMessages()[0].code,
    /** Deletes the review that a scene published, so that every scene sees the same data. */
    async undoPublishing() {
      const { ownReviewId } = await long.author.get(`/dishes/${dish.id}`);
      if (ownReviewId) await long.author.delete(`/reviews/${ownReviewId}`);
    },
  };
}

export type Fixtures = Awaited<ReturnType<typeof createFixtures>>;
