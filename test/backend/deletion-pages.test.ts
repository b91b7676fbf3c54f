import { DEV_RATE_LIMITS } from '@platazo/dev/server/dev-server';
import { describe, expect, test } from 'vitest';
import { useTestServer, type TestServer } from '../support/server';

/** Submits the form of `page` as a browser does: its present values, overridden by `typedFields`. */
async function submitForm(server: TestServer, page: string, typedFields: Record<string, string> = {}) {
  const action = /<form[^>]* action="([^"]+)"/.exec(page)?.[1];
  const presentFields = [...page.matchAll(/name="(\w+)"\s+value="([^"]*)"/g)].map(([, name, value]) => [
    name,
    value,
  ]);
  const body = new URLSearchParams({ ...Object.fromEntries(presentFields), ...typedFields });
  const response = await fetch(`${server.url}${action}`, { method: 'POST', body });
  return { status: response.status, page: await response.text() };
}

async function requestCode(server: TestServer, address: string, query = '') {
  return submitForm(server, await server.guest.get(`/delete-account${query}`), { recipient: address });
}

describe('deleting an account on the web', () => {
  const server = useTestServer();

  const getCode = (address: string) => server.inbox.listMessages(address)[0].code;
  const getWrongCode = (address: string) => (getCode(address) === '000000' ? '111111' : '000000');

  async function completeSteps(typedAddress: string, address = typedAddress) {
    const codeStep = await requestCode(server, typedAddress);
    const confirmationStep = await submitForm(server, codeStep.page, { code: getCode(address) });
    return [codeStep, confirmationStep, await submitForm(server, confirmationStep.page)];
  }

  test('erases the account after the address, the code and the confirmation', async () => {
    const member = await server.createMember();

    await completeSteps(` ${member.email.toUpperCase()} `, member.email);

    expect(await server.query('select from users where id = $1', [member.id])).toEqual([]);
  });

  test('works with a phone number', async () => {
    await server.query(`insert into users (phone, language) values ('+34600123456', 'es')`);

    await completeSteps('+34 600 12 34 56', '+34600123456');

    expect(await server.query('select from users where phone is not null')).toEqual([]);
  });

  test('keeps the account until the confirmation', async () => {
    const member = await server.createMember();
    const { page } = await requestCode(server, member.email);

    await submitForm(server, page, { code: getCode(member.email) });

    expect((await member.send('GET', '/me')).status).toBe(200);
  });

  test('checks the code again at the confirmation', async () => {
    const [member, otherMember] = [await server.createMember(), await server.createMember()];
    const codeStep = await requestCode(server, member.email);
    const { page } = await submitForm(server, codeStep.page, { code: getCode(member.email) });

    const { status } = await submitForm(server, page, { recipient: otherMember.email });

    expect(status).toBe(400);
    expect((await otherMember.send('GET', '/me')).status).toBe(200);
  });

  test('answers the same for an address that has no account', async () => {
    const member = await server.createMember();
    const getMaskedReplies = async (address: string) =>
      JSON.stringify(await completeSteps(address))
        .replaceAll(address, 'ADDRESS')
        .replaceAll(getCode(address), 'CODE');

    expect(await getMaskedReplies('unknown@example.test')).toBe(await getMaskedReplies(member.email));
  });

  test('lets a wrong code be corrected', async () => {
    const address = 'typo@example.test';
    const codeStep = await requestCode(server, address);

    const retryStep = await submitForm(server, codeStep.page, { code: getWrongCode(address) });
    const confirmationStep = await submitForm(server, retryStep.page, { code: getCode(address) });

    expect(retryStep).toMatchObject({ status: 400, page: expect.stringContaining('That code is not right') });
    expect(confirmationStep.page).toContain('Step 3 of 3');
  });

  test('shows an invalid address again as text', async () => {
    const { status, page } = await requestCode(server, '"><b>cook');

    expect(status).toBe(400);
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;cook"');
  });

  test('shows errors in the chosen language', async () => {
    expect((await requestCode(server, 'cook', '?lang=es')).page).toContain('Escribe un correo');
  });
});

describe('rate limits', () => {
  const oneRequest = { perAddress: 1, windowMinutes: 10 };
  const server = useTestServer({
    rateLimits: { ...DEV_RATE_LIMITS, signInCode: oneRequest, signIn: oneRequest },
  });

  test('are shared with sign-in', async () => {
    const email = 'cook@example.test';
    const { page } = await requestCode(server, email);
    await submitForm(server, page, { code: '000000' });

    expect((await server.guest.send('POST', '/auth/code', { email })).body.code).toBe('rate_limited');
    expect((await server.guest.send('POST', '/auth/session', { email, code: '000000' })).body.code).toBe(
      'rate_limited',
    );
    expect(await submitForm(server, page, { code: '000000' })).toMatchObject({
      status: 429,
      page: expect.stringContaining('You have reached the limit'),
    });
  });
});
