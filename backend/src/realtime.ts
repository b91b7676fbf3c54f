import type { ServerEvents } from '@platazo/contract';
import type { Server } from 'socket.io';

interface SocketData {
  rooms: string[];
}

/** Clients send no events, so none can ask to join a room. */
export type SocketServer = Server<Record<string, never>, ServerEvents, Record<string, never>, SocketData>;

export const getUserRoom = (userId: string) => `user:${userId}`;
export const getSessionRoom = (tokenHash: string) => `session:${tokenHash}`;
/** Followers join the author's room, so a publish is one emit however many followers there are. */
export const getFollowersRoom = (authorId: string) => `followers:${authorId}`;

/** Call these after the transaction commits. They reach sockets on every server. */
export function createRealtime(io: SocketServer) {
  return {
    announceReview(authorId: string, reviewId: string) {
      io.to([getFollowersRoom(authorId), getUserRoom(authorId)]).emit('feed:new', { reviewId });
    },
    announceFollow(followerId: string, followeeId: string) {
      io.in(getUserRoom(followerId)).socketsJoin(getFollowersRoom(followeeId));
      io.to(getUserRoom(followeeId)).emit('follower:new', { userId: followerId });
    },
    announceUnfollow(followerId: string, followeeId: string) {
      io.in(getUserRoom(followerId)).socketsLeave(getFollowersRoom(followeeId));
    },
    announceActivity(userId: string) {
      io.to(getUserRoom(userId)).emit('activity:new');
    },
    disconnectSession(tokenHash: string) {
      io.in(getSessionRoom(tokenHash)).disconnectSockets(true);
    },
    disconnectUser(userId: string) {
      io.in(getUserRoom(userId)).disconnectSockets(true);
    },
  };
}

export type Realtime = ReturnType<typeof createRealtime>;
