import { endpoints, type ActivityGroup } from '@platazo/contract';
import { useEffect } from 'react';
import { invalidateEndpoints } from '../../data/queries/cache';
import { useServices } from '../../data/services';

/** Clears the badge for the activity on screen. The rows keep their highlight until the page closes. */
export function useMarkActivityRead(newestGroup: ActivityGroup | undefined): void {
  const { api, queryClient } = useServices();
  const until = newestGroup?.isUnread ? newestGroup.createdAt : undefined;
  useEffect(() => {
    if (!until) return;
    // On failure the badge stays, and the next visit tries again.
    api.call(endpoints.markActivityRead, { body: { until } }).then(
      () => invalidateEndpoints(queryClient, [endpoints.countUnreadActivity]),
      () => undefined,
    );
    return () => void invalidateEndpoints(queryClient, [endpoints.listActivity]);
  }, [api, queryClient, until]);
}
