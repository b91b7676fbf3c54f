import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import type { Connection } from '../db/connection';
import { getFollowersRoom, getSessionRoom, getUserRoom, type SocketServer } from '../realtime';
import { findViewer } from '../services/accounts/sessions';

async function listRooms(connection: Connection, token: unknown): Promise<string[] | null> {
  const viewer = typeof token === 'string' ? await findViewer(connection, token) : null;
  if (!viewer) return null;
  const follows = await connection.db
    .selectFrom('follows')
    .select('followee_id')
    .where('follower_id', '=', viewer.id)
    .execute();
  return [
    getUserRoom(viewer.id),
    getSessionRoom(viewer.tokenHash),
    ...follows.map((follow) => getFollowersRoom(follow.followee_id)),
  ];
}

/** Attaches Socket.IO. The token alone decides which rooms a socket joins. */
export function createSocketServer(app: FastifyInstance, connection: Connection): SocketServer {
  const io: SocketServer = new Server(app.server, {
    // Without HTTP polling, a load balancer needs no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    adapter: createAdapter(connection.pool, {
      errorHandler: (error) => app.log.error({ err: error }, 'socket_adapter_failed'),
    }),
  });

  io.use(async (socket, next) => {
    try {
      const rooms = await listRooms(connection, socket.handshake.auth.token);
      if (!rooms) return next(new Error('unauthenticated'));
      socket.data.rooms = rooms;
      next();
    } catch (error) {
      app.log.error({ err: error }, 'socket_handshake_failed');
      // A client retries after a closed transport, but never after a middleware error.
      socket.conn.close();
    }
  });
  io.on('connection', (socket) => socket.join(socket.data.rooms));

  // Open WebSockets would keep the HTTP server from closing. Clients reconnect to another server.
  app.addHook('preClose', async () => {
    io.engine.close();
  });
  return io;
}
