import { randomBytes } from 'node:crypto';
import { endpoints } from '@platazo/contract';
import { createApiClient } from '@platazo/frontend/src/data/api-client';
import axios from 'axios';
import { fixtures } from './fixtures';

export function createClient(token: string | null = null, apiUrl = fixtures.apiUrl) {
  return createApiClient({ apiUrl, getToken: () => token, onTokenRejected: () => undefined });
}

export function createIdentity() {
  const handle = `user_${randomBytes(5).toString('hex')}`;
  return { handle, email: `${handle}@example.test` };
}

export async function readSignInCode(email: string): Promise<string> {
  const { data } = await axios.get(`${fixtures.apiUrl}/dev/inbox`, { params: { to: email } });
  return data.items[0].code;
}

export async function createMember() {
  const { handle, email } = createIdentity();
  const guest = createClient();
  await guest.call(endpoints.requestSignInCode, { body: { email } });
  const { token } = await guest.call(endpoints.createSession, {
    body: { email, code: await readSignInCode(email) },
  });
  const api = createClient(token);
  const account = await api.call(endpoints.updateAccount, { body: { handle, acceptTerms: true } });
  return { api, account, token };
}

export type Member = Awaited<ReturnType<typeof createMember>>;
