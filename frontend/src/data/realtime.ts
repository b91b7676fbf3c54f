import { endpoints, type ServerEvents } from '@platazo/contract';
import { io, type Socket } from 'socket.io-client';
import { invalidateEndpoints } from './queries/cache';
import type { Services } from './services';

/** Refetches on server events. Returns the function that disconnects. Socket.IO reconnects with backoff. */
export function connectRealtime({ apiUrl, queryClient }: Services, token: string): () => void {
  const socket: Socket<ServerEvents> = io(apiUrl, { transports: ['websocket'], auth: { token } });

  // Only each feed's newest review is refetched; the feed then offers it without moving.
  const checkFeeds = () =>
    invalidateEndpoints(queryClient, [endpoints.getFollowingFeed, endpoints.getCommunityFeed], 'single');
  const refreshActivity = () =>
    invalidateEndpoints(queryClient, [endpoints.countUnreadActivity, endpoints.listActivity]);
  const refreshAccount = () => invalidateEndpoints(queryClient, [endpoints.getAccount]);

  socket.on('feed:new', checkFeeds);
  // The activity may be a moderator hiding or restoring the account.
  socket.on('activity:new', () => Promise.all([refreshActivity(), refreshAccount()]));
  socket.on('follower:new', () =>
    Promise.all([
      refreshActivity(),
      invalidateEndpoints(queryClient, [endpoints.getProfile, endpoints.listFollowers]),
    ]),
  );
  // Events sent while disconnected are lost.
  socket.on('connect', () => Promise.all([checkFeeds(), refreshActivity()]));
  // The server disconnects a revoked token, which the next request then confirms with a 401.
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && refreshAccount());

  return () => void socket.disconnect();
}
