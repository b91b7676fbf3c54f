import { expect, test } from 'vitest';
import { useApp } from './support/app';
import { createList, publishNearby, requestCode, signIn, signUp } from './support/flows';

const { server, openPhone } = useApp();

test("onboarding starts in the device's language and switches at once", async () => {
  const phone = await openPhone({ isFreshInstall: true, deviceLanguage: 'es' });
  await phone.expectText('Busca el plato');

  await phone.getByRole('radio', 'English').click();

  await phone.expectText('Find the dish');
});

test('signing up from onboarding leads to the feed and survives a relaunch', async () => {
  const phone = await openPhone({ isFreshInstall: true });

  await phone.tapButton('Sign in');
  await signUp(phone, server, 'new_cook');
  await phone.expectText('Community');

  await phone.relaunch();
  await phone.tapTab('Profile');
  await phone.expectText('@new_cook');
});

test('correcting digits costs no attempt, and a code pasted with a space works', async () => {
  const member = await server.createMember();
  const phone = await openPhone();
  await phone.tapButton('Sign in');
  await requestCode(phone, ` ${member.email.toUpperCase()}`);
  const { code } = server.inbox.listMessages(member.email)[0];

  await phone.fillField('Code', '000000');
  await phone.fillField('Code', '000011');
  await phone.fillField('Code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await phone.tapButton('Continue');

  await phone.expectText('Community');
  expect(await server.query('select daily_failure_count from sign_in_codes')).toEqual([
    { daily_failure_count: 0 },
  ]);
});

test("a wrong code shows the server's message and stays on the code step", async () => {
  const phone = await openPhone();
  await phone.tapButton('Sign in');
  await requestCode(phone, 'cook@example.test');

  await phone.fillField('Code', server.inbox.listMessages()[0].code === '000000' ? '111111' : '000000');
  await phone.tapButton('Continue');

  await phone.expectText('That code is not right.');
});

test('a taken handle is reported at its field', async () => {
  await server.createMember({ handle: 'lucia' });
  const phone = await openPhone();

  await phone.tapButton('Sign in');
  await signUp(phone, server, 'lucia');

  await phone.expectText('That handle is not available.');
});

test('a guest who taps Save on a list link and signs up is back on that list, saved once', async () => {
  const list = await createList(await server.createMember(), ['Croquetas'], { visibility: 'public' });
  const phone = await openPhone({ isFreshInstall: true, path: `/s/list/${list.id}` });

  await phone.tapButton('Save list');
  await signUp(phone, server, 'new_cook');

  await phone.expectText('List saved');
  await expect.poll(async () => (await server.guest.get(`/lists/${list.id}`)).saveCount).toBe(1);
});

test("a guest's like is dropped when they back out of sign-in", async () => {
  const member = await server.createMember();
  await publishNearby(await server.createMember());
  const phone = await openPhone();
  await phone.getByRole('checkbox', /Like/).click();
  await phone.tapButton('Back');

  await phone.tapButton('Sign in');
  await signIn(phone, server, member.email);
  await phone.tapButton('Save');

  await phone.expectText('Saved to');
  expect(await server.query('select from likes')).toEqual([]);
});

test('an expired token returns the user to sign-in', async () => {
  const phone = await openPhone({ member: await server.createMember() });
  await phone.expectText('The table is empty');
  // The app closes first, so that the 401 cannot arrive before the relaunch.
  await phone.page.goto('about:blank');

  await server.query("update sessions set expires_at = now() - interval '1 second'");
  await phone.relaunch();

  await phone.expectText('Your session has ended.');
});

test('a request that gets no answer shows a skeleton, and an error with Retry after 15 seconds', async () => {
  const phone = await openPhone();
  await phone.page.route('**/dishes/search?*', () => undefined);

  await phone.tapTab('Search');
  await phone.expectRole('progressbar', 'Loading');

  await phone.expectText('Platazo is taking too long to answer.');
  expect(await phone.getByRole('button', 'Retry').count()).toBe(1);
});

test('"Use another account" restarts sign-in and keeps the tap that opened it', async () => {
  const member = await server.createMember();
  await publishNearby(await server.createMember());
  const phone = await openPhone();
  await phone.getByRole('checkbox', /Like/).click();
  await signIn(phone, server, 'mistyped@example.test');

  await phone.tapButton('Use another account');
  await signIn(phone, server, member.email);

  await expect.poll(() => server.query('select user_id from likes')).toEqual([{ user_id: member.id }]);
});
