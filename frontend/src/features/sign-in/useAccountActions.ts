import { endpoints, type EndpointInput } from '@platazo/contract';
import { setEndpointData } from '../../data/queries/cache';
import { useServices } from '../../data/services';
import { endSession, setAccount } from '../../data/store/session';

export function useAccountActions() {
  const { api, queryClient, store } = useServices();
  return {
    async updateAccount(changes: EndpointInput<typeof endpoints.updateAccount>['body']): Promise<void> {
      const account = await api.call(endpoints.updateAccount, { body: changes });
      setEndpointData(queryClient, endpoints.getAccount, {}, account);
      store.dispatch(setAccount(account));
    },
    signOut(): void {
      // Signing out must work offline; a token that is not revoked here expires on the server.
      api.call(endpoints.deleteSession, {}).catch(() => undefined);
      store.dispatch(endSession({ hasExpired: false }));
    },
  };
}
