import { endpoints, type Profile } from '@platazo/contract';
import { patchCachedEntities, setEndpointData } from '../../data/queries/cache';
import { useServices } from '../../data/services';

export function useSetPodium() {
  const { api, queryClient, store } = useServices();
  return async function setPodium(dishIds: string[]): Promise<void> {
    const { podium } = await api.call(endpoints.setPodium, { body: { dishIds } });
    const ownId = store.getState().session.account?.id;
    setEndpointData(queryClient, endpoints.getPodium, {}, { podium });
    patchCachedEntities<Profile>(
      queryClient,
      (profile) => profile.id === ownId && 'podium' in profile,
      () => ({ podium }),
    );
  };
}
