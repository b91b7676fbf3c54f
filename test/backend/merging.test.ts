import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { MADRID, moveNorth } from '../support/client';
import { hideTarget, reportTarget } from '../support/moderation';
import { useTestServer, type TestMember } from '../support/server';

const server = useTestServer();
let moderator: TestMember;
let ana: TestMember;
let ben: TestMember;
let placeId: string;

beforeAll(async () => {
  moderator = await server.createMember({ role: 'moderator' });
});

beforeEach(async () => {
  ana = await server.createMember();
  ben = await server.createMember();
  placeId = (await ana.createPlace()).id;
});

const publishDish = (author: TestMember, dishName: string, fields = {}) =>
  author.publishReview({ placeId, dishName, ...fields });
const mergeDish = (dishId: string, intoId: string) => moderator.post(`/dishes/${dishId}/merge`, { intoId });
const mergePlace = (sourceId: string, intoId: string) =>
  moderator.post(`/places/${sourceId}/merge`, { intoId });
const getDish = (dishId: string) => server.guest.get(`/dishes/${dishId}`);

describe('renaming', () => {
  test('a dish keeps its new name when one of its reviews is edited', async () => {
    const { review, dish } = await publishDish(ana, 'Tortila');
    await moderator.patch(`/dishes/${dish.id}`, { name: 'Tortilla' });

    await ana.patch(`/reviews/${review.id}`, { price: 3 });

    expect(await getDish(dish.id)).toMatchObject({ name: 'Tortilla', reviewCount: 1 });
  });

  test('search finds a dish by its new name only', async () => {
    const { dish } = await publishDish(ana, 'Salmorejo');

    await moderator.patch(`/dishes/${dish.id}`, { name: 'Cachopo' });

    expect((await ana.get('/dishes/search', { q: 'cachopo', ...MADRID })).items).toMatchObject([
      { id: dish.id },
    ]);
    expect((await ana.get('/dishes/search', { q: 'salmorejo', ...MADRID })).items).toEqual([]);
  });

  test('a dish cannot take the name of another dish of its place', async () => {
    const { dish } = await publishDish(ana, 'Flan');
    await publishDish(ana, 'Piña');

    await expect(moderator.patch(`/dishes/${dish.id}`, { name: 'PINA' })).rejects.toThrow('dish_name_taken');
  });

  test('after a dish takes the name of one merged into it, both names lead to it', async () => {
    const source = await publishDish(ana, 'Bravas');
    const survivor = await publishDish(ana, 'Patatas bravas');
    await mergeDish(source.dish.id, survivor.dish.id);

    await moderator.patch(`/dishes/${survivor.dish.id}`, { name: 'Bravas' });

    const expectedDish = { id: survivor.dish.id, name: 'Bravas' };
    expect((await publishDish(ben, 'Patatas bravas')).dish).toMatchObject(expectedDish);
    expect((await publishDish(moderator, 'Bravas')).dish).toMatchObject(expectedDish);
  });

  test('place search finds a place by its new name', async () => {
    await moderator.patch(`/places/${placeId}`, { name: 'Taberna Zuloaga' });

    expect((await ana.get('/places/search', { q: 'zuloaga', ...MADRID })).items).toMatchObject([
      { id: placeId, name: 'Taberna Zuloaga' },
    ]);
  });
});

describe('merging dishes', () => {
  let source: any;
  let survivor: any;

  beforeEach(async () => {
    source = await publishDish(ana, 'Bravas', { verdict: 'good', price: 4 });
    survivor = await publishDish(ben, 'Patatas bravas', { verdict: 'perfect', price: 6 });
  });

  test('the survivor keeps its name and totals the reviews of both', async () => {
    await mergeDish(source.dish.id, survivor.dish.id);

    expect(await getDish(survivor.dish.id)).toMatchObject({
      name: 'Patatas bravas',
      verdictCounts: { good: 1, veryGood: 0, perfect: 1 },
      medianPrice: 5,
      place: { dishCount: 1 },
    });
  });

  test('likes, list items and Podium entries move to the survivor', async () => {
    const list = await ben.post('/lists', { title: 'Tapas', visibility: 'private' });
    await ben.put(`/lists/${list.id}/items/${source.dish.id}`);
    await ben.put('/me/podium', { dishIds: [source.dish.id] });
    await ben.put(`/reviews/${source.review.id}/like`);

    await mergeDish(source.dish.id, survivor.dish.id);

    const dish = { id: survivor.dish.id };
    expect(await ben.get(`/reviews/${source.review.id}`)).toMatchObject({ dish, likeCount: 1 });
    expect((await ben.get(`/lists/${list.id}`)).items).toMatchObject([{ dish }]);
    expect((await ben.get(`/users/${ben.id}`)).podium).toMatchObject([{ dish }]);
  });

  test('of two reviews by one member, the newer counts and the older stays stored', async () => {
    const newer = await publishDish(ana, 'Patatas bravas', { verdict: 'very_good' });

    await mergeDish(source.dish.id, survivor.dish.id);

    expect((await getDish(survivor.dish.id)).verdictCounts).toEqual({ good: 0, veryGood: 1, perfect: 1 });
    expect((await ana.get('/me/export')).reviews).toMatchObject([
      { id: source.review.id, status: 'superseded' },
      { id: newer.review.id, status: 'published' },
    ]);
  });

  test('a hidden review does not supersede a visible one', async () => {
    const newer = await publishDish(ana, 'Patatas bravas');
    await hideTarget(moderator, 'review', newer.review.id);

    await mergeDish(source.dish.id, survivor.dish.id);

    expect((await ana.get(`/dishes/${survivor.dish.id}`)).ownReviewId).toBe(source.review.id);
  });

  test('posting the merged name adds to the survivor without renaming it', async () => {
    await mergeDish(source.dish.id, survivor.dish.id);

    await publishDish(ana, 'bravas', { replace: true });
    const { dish } = await publishDish(moderator, 'bravas');

    expect(dish).toMatchObject({ id: survivor.dish.id, name: 'Patatas bravas', reviewCount: 3 });
  });

  test('the id of a dish leads to the last survivor of a chain of merges', async () => {
    const lastSurvivor = await publishDish(moderator, 'Papas bravas');
    await mergeDish(source.dish.id, survivor.dish.id);

    await mergeDish(survivor.dish.id, lastSurvivor.dish.id);

    expect(await getDish(source.dish.id)).toMatchObject({ id: lastSurvivor.dish.id, reviewCount: 3 });
  });

  test('the share link of the merged dish shows the survivor', async () => {
    await mergeDish(source.dish.id, survivor.dish.id);

    expect(await server.guest.get(`/s/dish/${source.dish.id}`)).toContain('Patatas bravas');
  });

  test('a repeated merge succeeds and is logged once', async () => {
    await mergeDish(source.dish.id, survivor.dish.id);
    await mergeDish(source.dish.id, survivor.dish.id);

    expect(
      await server.query('select action, details from moderation_log where target_id = $1', [source.dish.id]),
    ).toEqual([{ action: 'merge', details: { intoId: survivor.dish.id } }]);
  });

  test('a merge resolves the open reports of the merged dish', async () => {
    const report = await reportTarget(ben, 'dish', source.dish.id, { reason: 'duplicate' });

    await mergeDish(source.dish.id, survivor.dish.id);

    const { items } = await moderator.get('/reports', { status: 'resolved' });
    expect(items[0]).toMatchObject({ id: report.id, targetState: 'deleted' });
  });

  test('a dish cannot be merged into itself', async () => {
    await expect(mergeDish(source.dish.id, source.dish.id)).rejects.toThrow('merge_into_self');
  });

  test('dishes of different places cannot be merged', async () => {
    const { dish } = await ana.publishReview();

    await expect(mergeDish(source.dish.id, dish.id)).rejects.toThrow('merge_across_places');
  });
});

describe('merging places', () => {
  const SURVIVOR_POSITION = moveNorth(MADRID, 40);
  let survivorId: string;

  beforeEach(async () => {
    survivorId = (await ben.createPlace(SURVIVOR_POSITION)).id;
  });

  test('dishes move to the survivor, and those with the same name merge', async () => {
    const movedDish = (await publishDish(ana, 'Flan')).dish;
    const mergedDish = (await publishDish(ana, 'PINA ASADA')).dish;
    const survivingDish = (await publishDish(ben, 'Piña asada', { placeId: survivorId })).dish;

    await mergePlace(placeId, survivorId);

    expect(await getDish(movedDish.id)).toMatchObject({
      id: movedDish.id,
      place: { id: survivorId, dishCount: 2 },
    });
    expect(await getDish(mergedDish.id)).toMatchObject({
      id: survivingDish.id,
      name: 'Piña asada',
      reviewCount: 2,
    });
  });

  test('search finds a moved dish at the position of the survivor only', async () => {
    const { dish } = await publishDish(ana, 'Marmitako');

    await mergePlace(placeId, survivorId);

    const searchAt = async (position: object) =>
      (await ana.get('/dishes/search', { q: 'marmitako', ...position })).items;
    expect(await searchAt(SURVIVOR_POSITION)).toMatchObject([{ id: dish.id }]);
    expect(await searchAt(MADRID)).toEqual([]);
  });

  test('a queued review that names a merged place is published at the last survivor', async () => {
    const queuedBody = await ana.buildReviewBody({ placeId });
    const lastSurvivor = await ben.createPlace();
    await mergePlace(placeId, survivorId);
    await mergePlace(survivorId, lastSurvivor.id);

    expect((await ana.post('/reviews', queuedBody)).dish.placeId).toBe(lastSurvivor.id);
  });

  test('the id of the merged place leads to the survivor', async () => {
    await mergePlace(placeId, survivorId);

    expect((await server.guest.get(`/places/${placeId}`)).id).toBe(survivorId);
  });

  test('a hidden dish stays hidden at the survivor', async () => {
    const { dish } = await publishDish(ana, 'Flan');
    await hideTarget(moderator, 'dish', dish.id);

    await mergePlace(placeId, survivorId);

    await expect(getDish(dish.id)).rejects.toThrow('not_found');
  });

  test('a dish that is hidden at only one of the places stops the merge', async () => {
    const { dish } = await publishDish(ana, 'Flan');
    await publishDish(ben, 'Flan', { placeId: survivorId });
    await hideTarget(moderator, 'dish', dish.id);

    await expect(mergePlace(placeId, survivorId)).rejects.toThrow('“Flan” is at both places');
  });

  test('a restore does not bring back a merged place', async () => {
    await moderator.patch(`/places/${placeId}`, { name: 'Bodega Etxeberria' });
    const report = await reportTarget(ben, 'place', placeId, { reason: 'duplicate' });
    await mergePlace(placeId, survivorId);

    await moderator.post(`/reports/${report.id}/restore`);

    expect((await ana.get('/places/search', { q: 'etxeberria', ...MADRID })).items).toEqual([]);
  });

  test('of two opposite merges at once, exactly one succeeds', async () => {
    const responses = await Promise.all([
      moderator.send('POST', `/places/${placeId}/merge`, { intoId: survivorId }),
      moderator.send('POST', `/places/${survivorId}/merge`, { intoId: placeId }),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([204, 404]);
  });
});
