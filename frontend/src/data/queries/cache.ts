import type { Endpoint, EndpointInput, EndpointResponse } from '@platazo/contract';
import type { QueryClient } from '@tanstack/react-query';
import clone from 'lodash/clone';
import orderBy from 'lodash/orderBy';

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

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Lists the matching objects at any depth of any cached reply, newest reply first. */
export function listCachedEntities<Entity>(
  queryClient: QueryClient,
  isMatch: EntityMatcher<Entity>,
): Entity[] {
  const entities: Entity[] = [];
  function collectEntities(value: unknown): void {
    if (!isObject(value)) return;
    if (isMatch(value as Partial<Entity>)) entities.push(value as Entity);
    else for (const key in value) collectEntities(value[key]);
  }

  const queries = orderBy(queryClient.getQueryCache().getAll(), (query) => query.state.dataUpdatedAt, 'desc');
  for (const query of queries) collectEntities(query.state.data);
  return entities;
}

/** Patches every cached copy of an object, at any depth of any reply. */
export function patchCachedEntities<Entity>(
  queryClient: QueryClient,
  isMatch: EntityMatcher<Entity>,
  getChanges: (entity: Entity) => Partial<Entity>,
): void {
  /** Returns `value` itself when nothing in it changes, so that unaffected rows do not render again. */
  function patchValue(value: unknown): unknown {
    if (!isObject(value)) return value;
    if (isMatch(value as Partial<Entity>)) return { ...value, ...getChanges(value as Entity) };
    let copy: typeof value | undefined;
    for (const key in value) {
      const child = patchValue(value[key]);
      if (child === value[key]) continue;
      copy ??= clone(value);
      copy[key] = child;
    }
    return copy ?? value;
  }

  for (const query of queryClient.getQueryCache().getAll()) {
    const data = patchValue(query.state.data);
    // setQueryData would also mark the query as fresh and clear a pending invalidation.
    if (data !== query.state.data) query.setState({ data });
  }
}
