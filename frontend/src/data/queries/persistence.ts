import { endpoints } from '@platazo/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import orderBy from 'lodash/orderBy';
import { isUnavailableError } from '../request-error';
import { observeStore, type AppStore } from '../store';
import { selectMember } from '../store/session';

// Android cannot read a row over 2 MB, and one UTF-16 code unit takes at most three bytes in UTF-8.
const MAX_CACHE_LENGTH = 600_000;
const MAX_CACHE_AGE_MS = 30 * 24 * 3_600_000;

/** What stays readable offline. */
const PERSISTED_PATHS = new Set<unknown>(
  [
    endpoints.getFollowingFeed,
    endpoints.getCommunityFeed,
    endpoints.getProfile,
    endpoints.listUserReviews,
    endpoints.listUserLists,
    endpoints.listOwnLists,
    endpoints.listSavedLists,
    endpoints.getList,
    endpoints.getReview,
    endpoints.translateReview,
    endpoints.searchPlaces,
    endpoints.getNearestArea,
  ].map((endpoint) => endpoint.path),
);

type PersistedQuery = PersistedClient['clientState']['queries'][number];

export function keepFirstPage<Page>({ pages, pageParams }: InfiniteData<Page>): InfiniteData<Page> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

function compactQuery(query: PersistedQuery): PersistedQuery {
  const data =
    query.queryKey[1] === 'paged'
      ? keepFirstPage(query.state.data as InfiniteData<unknown>)
      : query.state.data;
  // Invalidated, so that a restored copy is shown at once and then refetched.
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Keeps the most recently fetched queries that fit in one storage row. */
function serializeCache(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries: PersistedQuery[] = [];
  for (const query of orderBy(client.clientState.queries, 'state.dataUpdatedAt', 'desc').map(compactQuery)) {
    remainingLength -= JSON.stringify(query).length;
    if (remainingLength < 0) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

// The default also drops a query whose last refetch failed, which is when its saved copy is needed.
function shouldDehydrateQuery({ queryKey, state }: Query): boolean {
  return PERSISTED_PATHS.has(queryKey[0]) && state.data !== undefined && !isUnavailableError(state.error);
}

/** Restores and saves the cache of the current member, and erases it when the member changes. */
export async function persistQueryCache(queryClient: QueryClient, store: AppStore): Promise<void> {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'query-cache',
    serialize: serializeCache,
  });
  const buildOptions = () => ({
    queryClient,
    persister,
    maxAge: MAX_CACHE_AGE_MS,
    buster: `${Constants.expoConfig?.version}:${selectMember(store.getState())?.id ?? 'guest'}`,
    dehydrateOptions: { shouldDehydrateQuery },
  });

  for (const path of PERSISTED_PATHS) queryClient.setQueryDefaults([path], { gcTime: Infinity });
  // An unreadable cache is discarded by the library, and the app starts without one.
  await persistQueryClientRestore(buildOptions()).catch(() => undefined);
  let unsubscribe = persistQueryClientSubscribe(buildOptions());

  observeStore(
    store,
    (state) => selectMember(state)?.id,
    (_memberId, previousMemberId) => {
      unsubscribe();
      void persister.removeClient();
      // A guest's data is public, so it may stay on screen while it is refetched for the member.
      if (previousMemberId) queryClient.clear();
      else void queryClient.invalidateQueries();
      unsubscribe = persistQueryClientSubscribe(buildOptions());
    },
  );
}
