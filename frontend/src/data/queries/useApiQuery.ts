import type { Endpoint, EndpointInput, EndpointResponse } from '@platazo/contract';
import { skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { isUnavailableError } from '../request-error';
import { useServices } from '../services';
import { buildQueryKey } from './cache';

interface ApiQueryOptions<Data> extends Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'> {
  /** Shown until the first reply, and counted as stale. */
  initialCopy?: Data;
}

/** Reads an endpoint through the cache. A null `input` disables the query. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E> | null,
  { initialCopy, ...options }: ApiQueryOptions<EndpointResponse<E>> = {},
) {
  const { api } = useServices();
  const { data, error, refetch, isPlaceholderData } = useQuery<EndpointResponse<E>>({
    queryKey: input ? buildQueryKey(endpoint, input) : [],
    queryFn: input ? ({ signal }) => api.call(endpoint, input, signal) : skipToken,
    initialData: initialCopy,
    initialDataUpdatedAt: 0,
    ...options,
  });
  // A saved copy survives a failed request, but not the news that it is now private or deleted.
  return {
    data: isUnavailableError(error) ? undefined : data,
    error,
    isPlaceholderData,
    refetch: () => refetch(),
  };
}
