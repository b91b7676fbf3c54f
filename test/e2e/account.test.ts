import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { useApp } from './support/app';
import { addPhoto, chooseMenuAction, openSettings, publishNearby } from './support/flows';

const { server, openPhone } = useApp();

test('an edited name, bio and avatar show on the profile', async () => {
  const member = await server.createMember();
  const phone = await openPhone({ member });
  await phone.tapTab('Profile');
  await phone.tapButton('Edit profile');

  await phone.fillField('Name', 'Lucía <b>Marín</b>');
  await phone.fillField('Bio', 'Tortilla con cebolla.');
  await phone.tapButton('Change photo');
  await addPhoto(phone);
  await phone.tapButton('Save changes');

  await phone.expectText('Lucía <b>Marín</b>');
  expect(await member.get('/me')).toMatchObject({
    bio: 'Tortilla con cebolla.',
    avatarUrl: expect.stringContaining('/media/'),
  });
});

test('the language switches at once and is stored on the account', async () => {
  const member = await server.createMember();
  const phone = await openPhone({ member });
  await openSettings(phone);

  await phone.getByRole('radio', 'Español').click();

  await phone.expectText('Ajustes');
  await expect.poll(async () => (await member.get('/me')).language).toBe('es');
});

test('a diet preference set in Settings applies to Search', async () => {
  const phone = await openPhone({ member: await server.createMember() });
  await openSettings(phone);

  await phone.getByRole('checkbox', 'Gluten-free').click();
  await phone.tapButton('Back');
  await phone.tapTab('Search');

  expect(await phone.getByRole('checkbox', 'Gluten-free').isChecked()).toBe(true);
});

test('"Download my data" gives a JSON file with the reviews', async () => {
  const member = await server.createMember();
  await publishNearby(member, { dishName: 'Paella' });
  const phone = await openPhone({ member });
  await openSettings(phone);

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton('Download my data'),
  ]);

  expect(JSON.parse(await readFile(await download.path(), 'utf8')).reviews).toHaveLength(1);
});

test('deleting the account asks twice and leaves a guest', async () => {
  const member = await server.createMember();
  await publishNearby(member);
  const phone = await openPhone({ member });
  await openSettings(phone);

  await phone.tapButton('Delete account');
  await phone.tapButton('Continue');
  await phone.tapButton('Delete for good');

  await phone.expectText('The table is empty');
  expect(await server.query('select from users')).toEqual([]);
});

test('signing out revokes the token', async () => {
  const member = await server.createMember();
  const phone = await openPhone({ member });
  await openSettings(phone);

  await phone.tapButton(/^Sign out/);

  await expect.poll(async () => (await member.send('GET', '/me')).status).toBe(401);
});

test("blocking hides an author's reviews until they are unblocked in Settings", async () => {
  await publishNearby(await server.createMember(), { dishName: 'Paella' });
  const phone = await openPhone({ member: await server.createMember() });

  await chooseMenuAction(phone, /^Block @/);
  await phone.tapButton('Block');
  await phone.expectText('The table is empty');

  await openSettings(phone);
  await phone.tapButton('Blocked people');
  await phone.tapButton('Unblock');
  await phone.expectText('Nobody is blocked');
  await phone.relaunch();
  await phone.expectText('Paella');
});
