import { endpoints } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { registerEndpoint } from '../http/endpoint';
import { getRequestLanguage } from '../http/language';
import { loadAccount, updateAccount } from '../services/accounts/account';
import { sendSignInCode, signIn } from '../services/accounts/sign-in';

export function registerAccountRoutes(app: FastifyInstance, context: AppContext): void {
  registerEndpoint(app, endpoints.getSignInOptions, async () => ({
    isSmsEnabled: context.smsSender !== null,
  }));

  registerEndpoint(app, endpoints.requestSignInCode, ({ body, request }) =>
    sendSignInCode(context, body, getRequestLanguage(request)),
  );

  registerEndpoint(app, endpoints.createSession, async ({ body, request }) => {
    const { token, userId } = await signIn(context, body, getRequestLanguage(request));
    return { token, user: await loadAccount(context, userId) };
  });

  registerEndpoint(app, endpoints.deleteSession, async ({ viewer }) => {
    await context.db.deleteFrom('sessions').where('token_hash', '=', viewer.tokenHash).execute();
    context.realtime.disconnectSession(viewer.tokenHash);
  });

  registerEndpoint(app, endpoints.deleteAllSessions, async ({ viewer }) => {
    await context.db.deleteFrom('sessions').where('user_id', '=', viewer.id).execute();
    context.realtime.disconnectUser(viewer.id);
  });

  registerEndpoint(app, endpoints.getAccount, ({ viewer }) => loadAccount(context, viewer.id));

  registerEndpoint(app, endpoints.updateAccount, async ({ viewer, body }) => {
    await updateAccount(context, viewer, body);
    return loadAccount(context, viewer.id);
  });
}
