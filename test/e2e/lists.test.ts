import { LIMITS } from '@platazo/contract';
import { expect, test } from 'vitest';
import { createDishes } from '../support/lists';
import type { TestMember } from '../support/server';
import { useApp } from './support/app';
import {
  chooseMenuAction,
  createList,
  holdRequest,
  publishDishes,
  publishNearby,
  readMatches,
} from './support/flows';
import type { Phone } from './support/phone';

const { server, openPhone } = useApp();

const fetchDishNames = async (owner: TestMember, list: any) =>
  (await owner.get(`/lists/${list.id}`)).items.map((item: any) => item.dish.name);

async function openOwnList() {
  const member = await server.createMember();
  const list = await createList(member, ['Dish A', 'Dish B', 'Dish C']);
  return { member, list, phone: await openPhone({ member, path: `/s/list/${list.id}` }) };
}

async function openItemMenu(phone: Phone, dishName: string) {
  await phone.tapButton('Edit');
  await phone.getByTestId('dish-row').filter({ hasText: dishName }).getByLabel('More options').click();
}

test('Save on a card puts the dish in a new private "Want to try" list', async () => {
  const member = await server.createMember();
  await publishNearby(await server.createMember());
  const phone = await openPhone({ member });

  await phone.tapButton('Save');

  await phone.expectText('Saved to “Want to try”');
  expect((await member.get('/me/lists')).items).toMatchObject([
    { title: 'Want to try', visibility: 'private', itemCount: 1 },
  ]);
});

test('"Change list" can add the dish to a list created on the spot', async () => {
  const member = await server.createMember();
  await publishNearby(await server.createMember());
  const phone = await openPhone({ member });
  await phone.tapButton('Save');

  await phone.tapButton('Change list');
  await phone.tapButton('New list');
  await phone.fillField('Title', 'Tortillas');
  await phone.tapButton('Create list');

  await expect.poll(() => phone.getByRole('checkbox', /Tortillas/).isChecked()).toBe(true);
});

test('Move down reorders without dragging', async () => {
  const { member, list, phone } = await openOwnList();

  await openItemMenu(phone, 'Dish A');
  await phone.tapButton('Move down');

  await expect.poll(() => fetchDishNames(member, list)).toEqual(['Dish B', 'Dish A', 'Dish C']);
});

test('Undo puts a removed dish back at its rank', async () => {
  const { member, list, phone } = await openOwnList();
  await openItemMenu(phone, 'Dish B');
  await phone.tapButton('Remove from list');

  await phone.tapButton('Undo');

  await expect.poll(() => fetchDishNames(member, list)).toEqual(['Dish A', 'Dish B', 'Dish C']);
});

test('a reorder made offline is rolled back with a message', async () => {
  const { phone } = await openOwnList();
  await openItemMenu(phone, 'Dish A');
  await phone.setOffline(true);

  await phone.tapButton('Move down');

  await phone.expectText("You're offline. Try again");
  expect(await readMatches(phone.getByTestId('dish-row'), /Dish \w/)).toEqual(['Dish A', 'Dish B', 'Dish C']);
});

test('sharing a private list asks to make it public, then shares its link', async () => {
  const { list, phone } = await openOwnList();

  await phone.tapButton('Share');
  await phone.tapButton('Make public and share');

  const link = await phone.getByRole('dialog', 'System share sheet').getByRole('link').innerText();
  expect(link).toBe(`${server.url}/s/list/${list.id}`);
  expect((await server.guest.send('GET', link)).status).toBe(200);
});

test('a deleted list leaves My lists', async () => {
  const member = await server.createMember();
  await createList(member, []);
  const phone = await openPhone({ member });
  await phone.tapButton('Lists');
  await phone.tapButton(/Sunday plans/);

  await chooseMenuAction(phone, 'Delete list');
  await phone.tapButton('Delete');

  await phone.expectText('Start your first list');
});

test('a saved list that turns private shows as "No longer available" and can be removed', async () => {
  const [owner, member] = [await server.createMember(), await server.createMember()];
  const list = await createList(owner, [], { visibility: 'public' });
  await member.put(`/lists/${list.id}/save`);
  await owner.patch(`/lists/${list.id}`, { visibility: 'private' });
  const phone = await openPhone({ member });

  await phone.tapButton('Lists');
  await phone.tapTab('Saved');
  await phone.expectText('No longer available');
  await phone.tapButton('Remove');

  await phone.expectText('No saved lists');
});

test('Podium positions can be swapped', async () => {
  const member = await server.createMember();
  await member.put('/me/podium', { dishIds: await publishDishes(member, ['Dish A', 'Dish B']) });
  const phone = await openPhone({ member });
  await phone.tapTab('Profile');

  await phone.tapButton('Edit Podium');
  await phone.tapButton('Move Dish B up');
  await phone.tapButton('Done');

  await phone.expectRole('button', '1. Dish B');
  expect((await member.get('/me/podium')).podium.map((entry: any) => entry.dish.name)).toEqual([
    'Dish B',
    'Dish A',
  ]);
});

test('Undo keeps a reorder made after the removal', async () => {
  const { member, list, phone } = await openOwnList();
  await openItemMenu(phone, 'Dish A');
  await phone.tapButton('Remove from list');
  // Dispatched without waiting for animations, because the Undo toast expires.
  await phone.getByTestId('dish-row').first().getByLabel('More options').dispatchEvent('click');
  await phone.getByRole('button', 'Move down').dispatchEvent('click');

  await phone.tapButton('Undo');

  await expect.poll(() => fetchDishNames(member, list)).toEqual(['Dish A', 'Dish C', 'Dish B']);
});

test('two queued reorders that fail restore the saved order', async () => {
  const { list, phone } = await openOwnList();
  const { heldRoute } = await holdRequest(phone, `**/lists/${list.id}/*`);
  await openItemMenu(phone, 'Dish A');
  await phone.tapButton('Move down');
  await phone.tapButton('Done');
  await openItemMenu(phone, 'Dish A');
  await phone.tapButton('Move down');

  await phone.setOffline(true);
  await (await heldRoute).abort();

  await expect
    .poll(() => readMatches(phone.getByTestId('dish-row'), /Dish \w/))
    .toEqual(['Dish A', 'Dish B', 'Dish C']);
});

test('Save offers the other lists when the list last used is full', async () => {
  const member = await server.createMember();
  const list = await createList(member, []);
  for (const dishId of await createDishes(server, member, LIMITS.maxListItems))
    await member.put(`/lists/${list.id}/items/${dishId}`);
  await publishNearby(await server.createMember());
  const phone = await openPhone({ member });

  await phone.tapButton('Save');

  await phone.expectRole('dialog', 'Add to list');
});

test('a list is ticked before the server answers', async () => {
  const member = await server.createMember();
  await createList(member, []);
  const { dish } = await publishNearby(member);
  const phone = await openPhone({ member, path: `/s/dish/${dish.id}` });
  await phone.page.route('**/items/*', () => undefined);
  await phone.tapButton('Add to list');

  await phone.getByRole('checkbox', /Sunday plans/).click();

  await expect.poll(() => phone.getByRole('checkbox', /Sunday plans/).isChecked()).toBe(true);
});
