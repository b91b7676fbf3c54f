import { beforeAll, expect, test } from 'vitest';
import { MADRID } from '../support/client';
import { useTestServer, type TestMember } from '../support/server';

const SLUR = 'sudaca';

const server = useTestServer();
let member: TestMember;

beforeAll(async () => {
  member = await server.createMember();
});

function buildRejection(word: string) {
  return { status: 422, body: { code: 'offensive_text', details: { word } } };
}

test.each([
  ['handle', 'PATCH', '/me', {}],
  ['displayName', 'PATCH', '/me', {}],
  ['bio', 'PATCH', '/me', {}],
  ['name', 'POST', '/places', MADRID],
  ['address', 'POST', '/places', { name: 'Casa Pepe', ...MADRID }],
  ['postalCode', 'POST', '/places', { name: 'Casa Pepe', ...MADRID }],
  ['city', 'POST', '/places', { name: 'Casa Pepe', ...MADRID }],
  ['title', 'POST', '/lists', { visibility: 'public' }],
  ['description', 'POST', '/lists', { title: 'Tapas', visibility: 'public' }],
])('a slur in %s is rejected by %s %s', async (field, method, path, otherFields) => {
  expect(await member.send(method, path, { ...otherFields, [field]: SLUR })).toMatchObject(
    buildRejection(SLUR),
  );
});

test.each(['dishName', 'note'])('a slur in the %s of a review is rejected', async (field) => {
  const body = await member.buildReviewBody({ [field]: `Cocina ${SLUR}` });

  expect(await member.send('POST', '/reviews', body)).toMatchObject(buildRejection(SLUR));
});

test('a rejected edit changes nothing', async () => {
  const { review } = await member.publishReview({ note: 'Muy rica' });

  await member.send('PATCH', `/reviews/${review.id}`, { price: 9, note: SLUR });

  expect(await member.get(`/reviews/${review.id}`)).toEqual(review);
});

test.each([
  ['¡MARICÓN!', 'MARICÓN'],
  ['eres un maricon', 'maricon'],
  ['su\u200ddacas', 'sudacas'],
  ['el_sudaca88', 'sudaca'],
  ['Moro  de mierda', 'Moro de mierda'],
  ['Faggots and peas, served by a faggot', 'faggot'],
])('"%s" is rejected for "%s"', async (bio, word) => {
  expect(await member.send('PATCH', '/me', { bio })).toMatchObject(buildRejection(word));
});

test('the message names the word in the language of the request', async () => {
  const { body } = await member.send('PATCH', '/me', { bio: SLUR }, { 'accept-language': 'es' });

  expect(body.message).toBe(`Quita la palabra ofensiva «${SLUR}».`);
});

test.each([
  'Arroz negro',
  'Moros y cristianos',
  'Brazo de gitano',
  'Faggots & peas',
  'Spotted dick',
  'Spaghetti alla puttanesca',
  'Kaffir lime curry',
  'Negroni',
  'Cheese and crackers',
  'Spicy nigiri',
  'Pasta e fagioli',
  'Judías verdes',
  'Panchitos de Kike',
])('the dish name "%s" is accepted', async (dishName) => {
  const { dish } = await member.publishReview({ dishName });

  expect(dish.name).toBe(dishName);
});

test('a note may repeat a word that its dish name uses harmlessly', async () => {
  const note = 'The faggots were rich and peppery';

  const { review } = await member.publishReview({ dishName: 'Faggots and peas', note });

  expect(review.note).toBe(note);
});

test('the comment of a report may quote a slur', async () => {
  const reportedMember = await server.createMember();
  const report = {
    targetType: 'user',
    targetId: reportedMember.id,
    reason: 'spam',
    comment: `Me llamó ${SLUR}`,
  };

  expect(await member.send('POST', '/reports', report)).toMatchObject({ status: 200 });
});
