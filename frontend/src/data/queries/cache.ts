import type { Endpoint, EndpointInput, EndpointResponse } from '@platazo/contract';
import type { QueryClient } from '@tanstack/react-query';
import mapValues from 'lodash/mapValues';
import orderBy from 'lodash/orderBy';
import { shallowEqual } from 'react-redux';

/** Keys start with the endpoint's path, so that one endpoint's queries can be addressed together. */
export function buildQueryKey<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  kind: 'single' | 'paged' = 'single',
) {
  return [endpoint.path, kind, input] as const;
}

export async function invalidateEndpoints(
  queryClient: QueryClient,
  endpoints: Endpoint[],
  kind?: 'single' | 'paged',
): Promise<void> {
  await Promise.all(
    endpoints.map(({ path }) => queryClient.invalidateQueries({ queryKey: kind ? [path, kind] : [path] })),
  );
}

export function setEndpointData<E extends Endpoint>(
  queryClient: QueryClient,
  endpoint: E,
  input: EndpointInput<E>,
  data: EndpointResponse<E>,
): void {
  const queryKey = buildQueryKey(endpoint, input);
  // A request in flight would overwrite the new data with older data.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<unknown>(queryKey, data);
}

type EntityMatcher<Entity> = (candidate: Partial<Entity>) => boolean;

function listEntities<Entity>(data: unknown, isMatch: EntityMatcher<Entity>): Entity[] {
  if (typeof data !== 'object' || data === null) return [];
  return isMatch(data)
    ? [data as Entity]
    : Object.values(data).flatMap((child) => listEntities(child, isMatch));
}

/** Lists the matching objects at any depth of any cached reply, newest reply first. */
export function listCachedEntities<Entity>(
  queryClient: QueryClient,
  isMatch: EntityMatcher<Entity>,
): Entity[] {
  const queries = orderBy(queryClient.getQueryCache().getAll(), (query) => query.state.dataUpdatedAt, 'desc');
  return queries.flatMap((query) => listEntities(query.state.data, isMatch));
}

/** Patches every cached copy of an object, at any depth of any reply. */
export function patchCachedEntities<Entity>(
  queryClient: QueryClient,
  isMatch: EntityMatcher<Entity>,
  getChanges: (entity: Entity) => Partial<Entity>,
): void {
  /** Returns `value` itself when nothing in it changes, so that unaffected rows do not render again. */
  function patchValue(value: unknown): unknown {
    if (typeof value !== 'object' || value === null) return value;
    if (isMatch(value)) return { ...value, ...getChanges(value as Entity) };
    const patched = Array.isArray(value) ? value.map(patchValue) : mapValues(value, patchValue);
    return shallowEqual(patched, value) ? value : patched;
  }

  for (const query of queryClient.getQueryCache().getAll()) {
    const data = patchValue(query.state.data);
    // setQueryData would also mark the query as fresh and clear a pending invalidation.
    if (data !== query.state.data) query.setState({ data });
  }
}
