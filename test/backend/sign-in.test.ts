import { randomUUID } from 'node:crypto';
import { deleteExpiredRows } from '@platazo/backend/jobs';
import { SIGN_IN_CODE } from '@platazo/contract';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../support/server';

const server = useTestServer();

const createEmail = () => `${randomUUID()}@example.test`;
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');
const sendCodeRequest = (email: string, headers?: Record<string, string>) =>
  server.guest.send('POST', '/auth/code', { email }, headers);
const submitCode = (email: string, code: string, headers?: Record<string, string>) =>
  server.guest.send('POST', '/auth/session', { email, code }, headers);

async function requestCode(email: string): Promise<string> {
  await server.guest.post('/auth/code', { email });
  return server.inbox.listMessages(email)[0].code;
}

async function submitWrongCodes(email: string, code: string, count: number): Promise<void> {
  for (let attempt = 0; attempt < count; attempt += 1) await submitCode(email, getWrongCode(code));
}

function backdateCode(email: string, interval: string) {
  return server.query(
    `update sign_in_codes set sent_at = sent_at - $2::interval,
      failure_window_started_at = failure_window_started_at - $2::interval where recipient = $1`,
    [email, interval],
  );
}

describe('requesting a code', () => {
  test.each([
    ['en-GB', /^\d{6} is your Platazo code$/, 'expires in 10 minutes'],
    ['es-MX,es;q=0.9,en;q=0.5', /^\d{6} es tu código de Platazo$/, 'caduca en 10 minutos'],
  ])('mails six digits in the language of %s', async (language, subject, text) => {
    const email = createEmail();
    await sendCodeRequest(email, { 'accept-language': language });
    expect(server.inbox.listMessages(email)).toMatchObject([
      { subject: expect.stringMatching(subject), text: expect.stringContaining(text) },
    ]);
  });

  test('answers the same for a known and an unknown address', async () => {
    const member = await server.createMember();
    expect(await sendCodeRequest(member.email)).toMatchObject({ status: 204, body: '' });
    expect(await sendCodeRequest(createEmail())).toMatchObject({ status: 204, body: '' });
  });

  test('stores only a salted hash', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    const [row] = await server.query('select * from sign_in_codes where recipient = $1', [email]);
    expect(row.code_hash).toHaveLength(64);
    expect(Object.values(row)).not.toContain(code);
  });

  test.each([
    ['23 hours', 1],
    ['25 hours', 0],
  ])('after %s the sweep leaves %i rows for the address', async (age, expectedCount) => {
    const email = createEmail();
    await requestCode(email);
    await backdateCode(email, age);
    await deleteExpiredRows(server.context);
    expect(await server.query('select from sign_in_codes where recipient = $1', [email])).toHaveLength(
      expectedCount,
    );
  });

  test('refuses a resend within 30 seconds and says when to retry', async () => {
    const email = createEmail();
    await requestCode(email);
    const response = await sendCodeRequest(email);
    expect(response).toMatchObject({ status: 429, body: { code: 'resend_too_soon' } });
    expect(response.body.message).toContain(`${response.headers.get('retry-after')} s`);
  });

  test('sends one mail for concurrent requests', async () => {
    const email = createEmail();
    await Promise.all(Array.from({ length: 4 }, () => sendCodeRequest(email)));
    expect(server.inbox.listMessages(email)).toHaveLength(1);
  });

  test('a resend replaces the earlier code', async () => {
    const email = createEmail();
    const firstCode = await requestCode(email);
    await backdateCode(email, '30 seconds');
    const secondCode = await requestCode(email);
    expect((await submitCode(email, firstCode)).body.code).toBe('wrong_code');
    expect((await submitCode(email, secondCode)).status).toBe(200);
  });

  test.each([
    { email: 'a@example.test, b@example.test' },
    { email: 'a@example.test\r\nBcc: b@example.test' },
    { email: 'a@example.test', phone: '+34600123456' },
    { phone: '600 123 456' },
    {},
  ])('refuses %j and sends nothing', async (contact) => {
    const messageCount = server.inbox.listMessages().length;
    expect((await server.guest.send('POST', '/auth/code', contact)).status).toBe(400);
    expect(server.inbox.listMessages()).toHaveLength(messageCount);
  });
});

describe('entering a code', () => {
  test('creates an account in the language of the caller, with no handle', async () => {
    const email = createEmail();
    const { body } = await submitCode(email, await requestCode(email), { 'accept-language': 'es' });
    expect(body.user).toMatchObject({ email, language: 'es', handle: null, role: 'member' });
  });

  test('ignores case and outer spaces in the address', async () => {
    const first = await submitCode('cook@example.test', await requestCode('cook@example.test'));
    const second = await submitCode('COOK@example.test', await requestCode(' Cook@Example.test '));
    expect(second.body.user.id).toBe(first.body.user.id);
  });

  test.each(['$1 $2', '$1-$2', ' $1\u00a0$2\n'])('accepts a code pasted as %j', async (layout) => {
    const email = createEmail();
    const code = await requestCode(email);
    expect((await submitCode(email, code.replace(/(...)(...)/, layout))).status).toBe(200);
  });

  test('a code works once, even when sent concurrently', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    const responses = await Promise.all(Array.from({ length: 3 }, () => submitCode(email, code)));
    expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400]);
  });

  test('a wrong code is not a 401', async () => {
    const email = createEmail();
    const response = await submitCode(email, getWrongCode(await requestCode(email)));
    expect(response).toMatchObject({ status: 400, body: { code: 'wrong_code' } });
  });

  test('a code does not work for another address', async () => {
    const code = await requestCode(createEmail());
    expect((await submitCode(createEmail(), code)).body.code).toBe('expired_code');
  });

  test('an address that requested no code is not stored', async () => {
    const email = createEmail();
    await submitCode(email, '123456');
    expect(await server.query('select from sign_in_codes where recipient = $1', [email])).toEqual([]);
  });

  test('an incomplete code costs no attempt', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    for (let length = 0; length < code.length; length += 1) await submitCode(email, code.slice(0, length));
    expect((await submitCode(email, code)).status).toBe(200);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong codes the right one answers %i', async (wrongCount, expectedStatus) => {
    const email = createEmail();
    const code = await requestCode(email);
    await submitWrongCodes(email, code, wrongCount);
    expect((await submitCode(email, code)).status).toBe(expectedStatus);
  });

  test('concurrent wrong codes get five attempts in total', async () => {
    const email = createEmail();
    const wrongCode = getWrongCode(await requestCode(email));
    const responses = await Promise.all(Array.from({ length: 8 }, () => submitCode(email, wrongCode)));
    expect(responses.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(5);
  });

  test.each([
    ['9 minutes', 200],
    ['10 minutes 1 second', 400],
  ])('a code aged %s answers %i', async (age, expectedStatus) => {
    const email = createEmail();
    const code = await requestCode(email);
    await backdateCode(email, age);
    expect((await submitCode(email, code)).status).toBe(expectedStatus);
  });
});

describe('after 30 wrong codes in a day', () => {
  /** Returns a code that is still unexpired and has attempts left. */
  async function exhaustDailyFailures(email: string): Promise<string> {
    const failuresPerCode = 3;
    let code = '';
    for (let count = 0; count < SIGN_IN_CODE.maxDailyFailures; count += failuresPerCode) {
      code = await requestCode(email);
      await submitWrongCodes(email, code, failuresPerCode);
      await backdateCode(email, '30 seconds');
    }
    return code;
  }

  test('the right code is refused', async () => {
    const email = createEmail();
    const response = await submitCode(email, await exhaustDailyFailures(email));
    expect(response).toMatchObject({ status: 429, body: { code: 'too_many_wrong_codes' } });
  });

  test('no code is sent until the next day', async () => {
    const email = createEmail();
    await server.query('insert into sign_in_codes (recipient, daily_failure_count) values ($1, 30)', [email]);
    expect((await sendCodeRequest(email)).body.code).toBe('too_many_wrong_codes');
    await backdateCode(email, '1 day');
    expect((await submitCode(email, await requestCode(email))).status).toBe(200);
  });
});

describe('with SMS', () => {
  test('offers the phone option', async () => {
    expect(await server.guest.get('/auth/options')).toEqual({ isSmsEnabled: true });
  });

  test('signs in with a phone number however it is written', async () => {
    await server.guest.post('/auth/code', { phone: '0034 600-123-456' });
    const [{ code }] = server.inbox.listMessages('+34600123456');
    const { user } = await server.guest.post('/auth/session', { phone: '(+34) 600 12 34 56', code });
    expect(user).toMatchObject({ phone: '+34600123456', email: null });
  });
});

test.each([{ email: 'Cook+Tapas@Example.test' }, { phone: '+34 600 555 123' }])(
  'the dev inbox finds %j when its "+" is not escaped',
  async (contact) => {
    await server.guest.post('/auth/code', contact);
    const { items } = await server.guest.get(`/dev/inbox?to=${contact.email ?? contact.phone}`);
    expect(items).toHaveLength(1);
  },
);

describe('without SMS', () => {
  const mailOnlyServer = useTestServer({ adapters: { smsSender: null } });

  test('does not offer the phone option', async () => {
    expect(await mailOnlyServer.guest.get('/auth/options')).toEqual({ isSmsEnabled: false });
  });

  test('refuses a phone number', async () => {
    const response = await mailOnlyServer.guest.send('POST', '/auth/code', { phone: '+34600123456' });
    expect(response).toMatchObject({ status: 400, body: { code: 'sms_not_configured' } });
  });
});
