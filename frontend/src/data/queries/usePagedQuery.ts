import type { Endpoint, EndpointInput, EndpointResponse, Page } from '@platazo/contract';
import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';
import { isUnavailableError } from '../request-error';
import { useServices } from '../services';
import { buildQueryKey } from './cache';
import { keepFirstPage } from './persistence';

type PagedEndpoint = Endpoint & { query: z.ZodType; response: z.ZodType<Page<unknown>> };
type PageOf<E extends PagedEndpoint> = EndpointResponse<E> & Page<unknown>;
type ItemOf<E extends PagedEndpoint> = z.output<E['response']>['items'][number];

export interface PagedQuery<Item> {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  error: Error | null;
  hasNextPage: boolean;
  isRefetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): void;
  /** Starts again from the first page. */
  refetch(): Promise<unknown>;
}

interface PagedQueryOptions {
  isEnabled?: boolean;
  /** Shows the results of the previous input until the new ones arrive. */
  keepsPreviousResults?: boolean;
  /** Never refetches on foreground or reconnect, which would move the rows under the user's thumb. */
  holdsPosition?: boolean;
}

export function usePagedQuery<E extends PagedEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { isEnabled, keepsPreviousResults, holdsPosition }: PagedQueryOptions = {},
): PagedQuery<ItemOf<E>> & { firstPage: EndpointResponse<E> | undefined } {
  const { api, queryClient } = useServices();
  const queryKey = buildQueryKey(endpoint, input, 'paged');
  const shouldRefetch = ({ state }: { state: { status: string } }) =>
    !holdsPosition || state.status === 'error';
  const { data, error, hasNextPage, fetchNextPage, refetch, isRefetching, isFetchingNextPage } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam: cursor, signal }) =>
        api.call(endpoint, { ...input, query: { ...(input.query as object), cursor } }, signal) as Promise<
          PageOf<E>
        >,
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.nextCursor,
      enabled: isEnabled,
      placeholderData: keepsPreviousResults ? keepPreviousData : undefined,
      refetchOnWindowFocus: shouldRefetch,
      refetchOnReconnect: shouldRefetch,
    });
  const pages = isUnavailableError(error) ? undefined : data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  return {
    items,
    firstPage: pages?.[0],
    error,
    hasNextPage,
    isRefetching,
    isFetchingNextPage,
    fetchNextPage() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
    refetch() {
      queryClient.setQueryData<InfiniteData<PageOf<E>>>(
        queryKey,
        (cached) => cached && keepFirstPage(cached),
      );
      return refetch();
    },
  };
}
