import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { useTestServer, type TestMember } from '../support/server';
import { listIds } from '../support/social';
import { createDishes, createList, hideAsModerator } from '../support/lists';

const server = useTestServer();
let owner: TestMember;
let reader: TestMember;

beforeEach(async () => {
  [owner, reader] = await Promise.all([server.createMember(), server.createMember()]);
});

describe('creating', () => {
  test('a new list is private and empty', async () => {
    const list = await owner.post('/lists', { title: '  Want to try ' });

    expect(list).toMatchObject({ title: 'Want to try', visibility: 'private', description: null, items: [] });
  });

  test('concurrent requests with one client id create one list', async () => {
    const body = { id: randomUUID(), title: 'Tapas' };

    await Promise.all([owner.post('/lists', body), owner.post('/lists', body), owner.post('/lists', body)]);

    expect(await listIds(owner, '/me/lists')).toEqual([body.id]);
  });

  test("the id of another member's list is refused", async () => {
    const { id } = await createList(owner);

    expect((await reader.send('POST', '/lists', { id, title: 'Mine' })).body.code).toBe('id_conflict');
  });

  test('the id of a deleted list is refused', async () => {
    const { id, path } = await createList(owner);
    await owner.delete(path);

    expect((await reader.send('POST', '/lists', { id, title: 'Mine' })).body.code).toBe('id_conflict');
  });

  test('concurrent requests stop at 50 lists', async () => {
    const responses = await Promise.all(
      Array.from({ length: 54 }, () => owner.send('POST', '/lists', { title: 'Tapas' })),
    );

    expect(responses.filter((response) => response.body.code === 'too_many_lists')).toHaveLength(4);
    expect((await owner.get('/me/lists')).items).toHaveLength(50);
  });
});

describe('editing', () => {
  test('an empty description clears it and leaves the other fields', async () => {
    const list = await createList(owner, [], { description: 'In order' });

    const updatedList = await owner.patch(list.path, { description: ' ' });

    expect(updatedList).toMatchObject({ title: 'Tapas', description: null, visibility: 'public' });
  });

  test.each([
    ['public', 403],
    ['private', 404],
  ])("every write to another member's %s list answers %i", async (visibility, expectedStatus) => {
    const [dishId] = await createDishes(server, owner, 1);
    const { path } = await createList(owner, [dishId], { visibility });

    const responses = await Promise.all([
      reader.send('PATCH', path, { title: 'Mine' }),
      reader.send('PUT', `${path}/items/${dishId}`),
      reader.send('DELETE', `${path}/items/${dishId}`),
      reader.send('PUT', `${path}/order`, { dishIds: [dishId] }),
      reader.send('DELETE', path),
    ]);

    expect(responses.map((response) => response.status)).toEqual(Array(5).fill(expectedStatus));
  });
});

describe('browsing', () => {
  test('a private list appears on a profile only for its owner', async () => {
    const publicList = await createList(owner);
    const privateList = await createList(owner, [], { visibility: 'private' });

    expect(await listIds(reader, `/users/${owner.id}/lists`)).toEqual([publicList.id]);
    expect(await listIds(owner, `/users/${owner.id}/lists`)).toEqual([privateList.id, publicList.id]);
  });

  test('own lists tell which of them contain a dish', async () => {
    const [dishId] = await createDishes(server, owner, 1);
    const emptyList = await createList(owner);
    const containingList = await createList(owner, [dishId]);

    expect((await owner.get('/me/lists', { dishId })).items).toMatchObject([
      { id: containingList.id, containsDish: true },
      { id: emptyList.id, containsDish: false },
    ]);
  });

  test("a third member's list shows no photo by a blocked author", async () => {
    const author = await server.createMember();
    const { dish } = await author.publishReview();
    const list = await createList(owner, [dish.id]);

    await reader.put(`/users/${author.id}/block`);

    expect(await reader.get(list.path)).toMatchObject({
      coverPhotos: [],
      items: [{ dish: { photoUrl: null, reviewCount: 1 } }],
    });
    expect((await owner.get(list.path)).coverPhotos).toMatchObject([{ photoUrl: dish.photoUrl }]);
  });
});

describe.each<[string, (list: { id: string; path: string }) => Promise<unknown>]>([
  ['is private', (list) => owner.patch(list.path, { visibility: 'private' })],
  ['is deleted', (list) => owner.delete(list.path)],
  ['is hidden', (list) => hideAsModerator(server, 'list', list.id)],
  ['has a hidden owner', () => hideAsModerator(server, 'user', owner.id)],
  ['has an owner who blocks the reader', () => owner.put(`/users/${reader.id}/block`)],
])('a list that %s', (_state, makeUnavailable) => {
  test('looks the same as an unknown list', async () => {
    const list = await createList(owner);
    const { status, body } = await reader.send('GET', `/lists/${randomUUID()}`);

    await makeUnavailable(list);

    expect(await reader.send('GET', list.path)).toMatchObject({ status, body });
    expect(await reader.send('PUT', `${list.path}/save`)).toMatchObject({ status, body });
  });

  test('stays among the saved lists as no longer available', async () => {
    const list = await createList(owner);
    await reader.put(`${list.path}/save`);

    await makeUnavailable(list);

    expect((await reader.get('/me/saved-lists')).items).toMatchObject([{ listId: list.id, list: null }]);
  });
});

describe('saving', () => {
  test('repeated saves count once', async () => {
    const list = await createList(owner);

    await Promise.all([reader.put(`${list.path}/save`), reader.put(`${list.path}/save`)]);

    expect(await reader.get(list.path)).toMatchObject({ saveCount: 1, isSaved: true });
  });

  test('only a new save is announced to the owner', async () => {
    const list = await createList(owner);
    const announceActivity = vi.spyOn(server.context.realtime, 'announceActivity');

    await reader.put(`${list.path}/save`);
    await reader.put(`${list.path}/save`);

    expect(announceActivity.mock.calls).toEqual([[owner.id]]);
  });

  test('an own list cannot be saved', async () => {
    const list = await createList(owner);

    expect((await owner.send('PUT', `${list.path}/save`)).body.code).toBe('cannot_save_own_list');
  });

  test('a deleted list can be unsaved', async () => {
    const list = await createList(owner);
    await reader.put(`${list.path}/save`);
    await owner.delete(list.path);

    await reader.delete(`${list.path}/save`);

    expect((await reader.get('/me/saved-lists')).items).toEqual([]);
  });

  test('deleting an account takes its saves out of the count', async () => {
    const list = await createList(owner);
    await reader.put(`${list.path}/save`);

    await reader.delete('/me');

    expect((await owner.get(list.path)).saveCount).toBe(0);
  });

  test('saved lists are paged newest first', async () => {
    const lists = [await createList(owner), await createList(owner), await createList(owner)];
    for (const list of lists) await reader.put(`${list.path}/save`);

    const firstPage = await reader.get('/me/saved-lists', { limit: 2 });
    const lastPage = await reader.get('/me/saved-lists', { limit: 2, cursor: firstPage.nextCursor });

    const listIds = [...firstPage.items, ...lastPage.items].map((item) => item.listId);
    expect(listIds).toEqual(lists.map((list) => list.id).reverse());
    expect(lastPage.nextCursor).toBeNull();
  });
});
