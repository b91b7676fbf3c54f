import { ERRORS } from '@platazo/contract';
import { expect, test } from 'vitest';
import { hideAsModerator } from '../support/lists';
import { useApp } from './support/app';
import { chooseMenuAction, publishNearby } from './support/flows';

const { server, openPhone } = useApp();

async function openQueue() {
  const phone = await openPhone({ member: await server.createMember({ role: 'moderator' }) });
  await phone.tapTab('Profile');
  await phone.tapButton(/Reports/);
  return phone;
}

test("a member's report reaches the queue with its reason, comment and preview", async () => {
  await publishNearby(await server.createMember(), { dishName: 'Vegan burger', note: 'With extra bacon.' });
  const reporterPhone = await openPhone({ member: await server.createMember() });

  await chooseMenuAction(reporterPhone, 'Report');
  await reporterPhone.getByRole('radio', 'Wrong diet tag').click();
  await reporterPhone.fillField('More detail (optional)', 'Bacon is not vegan');
  await reporterPhone.tapButton('Send report');
  await reporterPhone.expectText('A moderator will look at it.');

  const card = (await openQueue()).getByTestId('report-card');
  expect(await card.innerText()).toMatch(
    /Vegan burger.*With extra bacon\..*Wrong diet tag.*Bacon is not vegan/s,
  );
});

test('a member has no Reports entry', async () => {
  const phone = await openPhone({ member: await server.createMember() });

  await phone.tapTab('Profile');

  await phone.expectText('Podium');
  expect(await phone.getByText('Reports').count()).toBe(0);
});

test('a hide can be undone from the Resolved tab', async () => {
  const { review } = await publishNearby(await server.createMember());
  await (
    await server.createMember()
  ).post('/reports', { targetType: 'review', targetId: review.id, reason: 'spam' });
  const phone = await openQueue();
  await phone.tapButton('Hide');
  await phone.expectText('The queue is clear.');

  await phone.tapTab('Resolved');
  await phone.tapButton('Restore');

  await phone.expectText('Restored');
  expect((await server.guest.send('GET', `/reviews/${review.id}`)).status).toBe(200);
});

test('a moderator merges a duplicate dish and lands on the one that is kept', async () => {
  const { place } = await publishNearby(await server.createMember(), { dishName: 'Croquetas' });
  const { dish: duplicate } = await (
    await server.createMember()
  ).publishReview({ placeId: place.id, dishName: 'Cocretas' });
  const phone = await openPhone({
    member: await server.createMember({ role: 'moderator' }),
    path: `/s/dish/${duplicate.id}`,
  });

  await chooseMenuAction(phone, 'Merge a duplicate');
  await phone.tapButton(/^Croquetas/);
  await phone.tapButton('Merge');

  await phone.expectRole('heading', 'Croquetas');
  await expect.poll(() => phone.getByTestId('review-row').count()).toBe(2);
});

test('a moderator renames a dish', async () => {
  const { dish } = await publishNearby(await server.createMember(), { dishName: 'Cocretas' });
  const phone = await openPhone({
    member: await server.createMember({ role: 'moderator' }),
    path: `/s/dish/${dish.id}`,
  });

  await chooseMenuAction(phone, 'Rename');
  await phone.fillField('Name', 'Croquetas');
  await phone.tapButton('Save');

  await phone.expectText('Croquetas');
});

test.each(['Post', 'Profile'])('a hidden member is told so on the %s tab', async (tab) => {
  const member = await server.createMember();
  await hideAsModerator(server, 'user', member.id);
  const phone = await openPhone({ member });

  await phone.tapTab(tab);

  await phone.expectText(ERRORS.account_hidden.en);
});
