import { deleteExpiredRows } from '@platazo/backend/jobs';
import { describe, expect, test } from 'vitest';
import { createClient } from '../support/client';
import { useTestServer } from '../support/server';

const server = useTestServer();

function setSessionLifetime(userId: string, interval: string) {
  return server.query('update sessions set expires_at = now() + $2::interval where user_id = $1', [
    userId,
    interval,
  ]);
}

describe('tokens', () => {
  test('only the hash of a token is stored', async () => {
    const member = await server.createMember();
    expect(JSON.stringify(await server.query('select * from sessions'))).not.toContain(member.token);
  });

  test('an unknown token is 401 on a public call too', async () => {
    const response = await createClient(server.url, 'unknown').send('GET', '/auth/options');
    expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  });

  test('an expired token is 401', async () => {
    const member = await server.createMember();
    await setSessionLifetime(member.id, '-1 second');
    expect((await member.send('GET', '/me')).status).toBe(401);
  });

  test('use extends a token to 90 days', async () => {
    const member = await server.createMember();
    await setSessionLifetime(member.id, '1 day');
    await member.get('/me');
    const sessions = await server.query(
      `select from sessions where user_id = $1 and expires_at - now() between '89 days' and '91 days'`,
      [member.id],
    );
    expect(sessions).toHaveLength(1);
  });

  test('signing out revokes only that token', async () => {
    const phone = await server.createMember();
    const tablet = await server.signIn(phone.email);
    await phone.delete('/auth/session');
    expect((await phone.send('GET', '/me')).status).toBe(401);
    expect((await tablet.send('GET', '/me')).status).toBe(200);
  });

  test('signing out everywhere revokes the tokens of that account only', async () => {
    const [phone, otherMember] = await Promise.all([server.createMember(), server.createMember()]);
    const tablet = await server.signIn(phone.email);
    await phone.delete('/auth/sessions');
    expect((await tablet.send('GET', '/me')).status).toBe(401);
    expect((await otherMember.send('GET', '/me')).status).toBe(200);
  });

  test('the hourly sweep deletes expired sessions only', async () => {
    const [expired, active] = await Promise.all([server.createMember(), server.createMember()]);
    await setSessionLifetime(expired.id, '-1 second');
    await deleteExpiredRows(server.context);
    const sessions = await server.query('select user_id from sessions where user_id = any($1)', [
      [expired.id, active.id],
    ]);
    expect(sessions).toEqual([{ user_id: active.id }]);
  });
});

describe('the handle step', () => {
  test.each([
    ['handle', { handle: 'no_terms' }],
    ['terms', { acceptTerms: true }],
  ])('an account with only the %s cannot write', async (name, changes) => {
    const newcomer = await server.signIn(`${name}@example.test`);
    await newcomer.patch('/me', changes);
    const response = await newcomer.send('POST', '/lists', { title: 'Tapas' });
    expect(response).toMatchObject({ status: 403, body: { code: 'profile_incomplete' } });
  });

  test('a handle and accepted terms allow writing', async () => {
    const newcomer = await server.signIn('complete@example.test');
    await newcomer.patch('/me', { handle: 'complete', acceptTerms: true });
    expect((await newcomer.send('POST', '/lists', { title: 'Tapas' })).status).toBe(200);
  });

  test('a handle ignores case, outer spaces and a leading @', async () => {
    expect((await server.createMember({ handle: ' @Marta_99 ' })).handle).toBe('marta_99');
  });

  test.each(['ab', 'a'.repeat(21), 'josé', 'two words'])('refuses the handle %j', async (handle) => {
    const member = await server.createMember();
    const { body } = await member.send('PATCH', '/me', { handle });
    expect(body.details.fields.handle).toContain('3 to 20 characters');
  });

  test.each(['admin', 'Ad_min1', 'soporte', 'platazo_team'])('reserves the handle %j', async (handle) => {
    const member = await server.createMember();
    expect((await member.send('PATCH', '/me', { handle })).body.code).toBe('handle_taken');
  });

  test('one of two concurrent claims gets a handle', async () => {
    const members = await Promise.all([server.createMember(), server.createMember()]);
    const responses = await Promise.all(
      members.map((member) => member.send('PATCH', '/me', { handle: 'contested' })),
    );
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  test('a member cannot change the own role or address', async () => {
    const member = await server.createMember();
    const account = await member.patch('/me', { role: 'moderator', email: 'other@example.test' });
    expect(account).toMatchObject({ role: 'member', email: member.email });
  });
});
