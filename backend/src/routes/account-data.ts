import { endpoints } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { registerEndpoint } from '../http/endpoint';
import { loadAccount } from '../services/accounts/account';
import { exportAccountData } from '../services/accounts/export';
import { removeAccount } from '../services/accounts/removal';

export function registerAccountDataRoutes(app: FastifyInstance, context: AppContext): void {
  registerEndpoint(app, endpoints.deleteAccount, async ({ viewer }) => {
    const account = await loadAccount(context, viewer.id);
    await removeAccount(context, viewer.id);
    return { ...account, deleted: true as const };
  });

  registerEndpoint(app, endpoints.exportAccountData, ({ viewer }) => exportAccountData(context, viewer.id));
}
