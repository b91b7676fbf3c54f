import { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { DeviceAdapters } from '../device';
import { getDeviceLanguage, i18n } from '../i18n';
import { createApiClient } from './api-client';
import { persistQueryCache } from './queries/persistence';
import { NetworkError } from './request-error';
import { createAppStore, observeStore } from './store';
import { loadPersistedState, persistStore } from './store/persistence';
import { endSession } from './store/session';
import { createToggleQueue } from './toggle-queue';

const STALE_TIME_MS = 30_000;

export interface AppConfiguration {
  apiUrl: string;
  device: DeviceAdapters;
}

// A timeout is not retried, so that no screen waits longer than the request timeout.
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < 1 && error instanceof NetworkError && error.reason !== 'timeout';
}

/** Restores everything saved on the device and connects the store, the cache and the API client. */
export async function createServices({ apiUrl, device }: AppConfiguration) {
  const store = createAppStore(await loadPersistedState(device));
  persistStore(store, device);

  const applyLanguage = () =>
    i18n.changeLanguage(store.getState().preferences.language ?? getDeviceLanguage());
  observeStore(store, (state) => state.preferences.language, applyLanguage);
  await applyLanguage();

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, retry: shouldRetryQuery },
      // Offline, a write fails with a message instead of waiting. Only the outbox queues.
      mutations: { networkMode: 'always' },
    },
  });
  await persistQueryCache(queryClient, store);

  const getToken = () => store.getState().session.token;
  function onTokenRejected(token: string): void {
    if (token === getToken()) store.dispatch(endSession({ hasExpired: true }));
  }

  return {
    apiUrl,
    device,
    store,
    queryClient,
    api: createApiClient({ apiUrl, getToken, onTokenRejected }),
    /** Returns a client that keeps the current token, for a sequence of calls that must not change account. */
    createSessionClient() {
      const token = getToken();
      return createApiClient({ apiUrl, getToken: () => token, onTokenRejected });
    },
    enqueueToggle: createToggleQueue(queryClient),
  };
}

export type Services = Awaited<ReturnType<typeof createServices>>;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor.');
  return services;
}
