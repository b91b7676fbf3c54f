import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { Server } from 'socket.io';
import type { Connection } from '../db/connection';
import { getFollowersRoom, getSessionRoom, getUserRoom, type SocketServer } from '../realtime';
import { findViewer } from '../services/accounts/sessions';

const HANDSHAKE_TIMEOUT_MS = 15_000;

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

/**
 * The adapter calls `connect` only for its LISTEN connection, and never releases one that drops. Each database
 * restart would therefore leak one slot of the pool.
 */
function createAdapterPool(pool: pg.Pool, onListenerConnect: () => void): pg.Pool {
  async function connect(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    client.once('end', () => client.release(true));
    onListenerConnect();
    return client;
  }
  return { connect, query: pool.query.bind(pool) } as pg.Pool;
}

/** Attaches Socket.IO. The token alone decides which rooms a socket joins. */
export function createSocketServer(app: FastifyInstance, connection: Connection): SocketServer {
  // Events, sign-outs and blocks from other servers are lost while the listener is down. Closing the
  // transports makes each client reconnect, authenticate again and refetch.
  const adapterPool = createAdapterPool(connection.pool, () => {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  });
  const io: SocketServer = new Server(app.server, {
    // Without HTTP polling, a load balancer needs no sticky sessions.
    transports: ['websocket'],
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    serveClient: false,
    maxHttpBufferSize: 4096,
    adapter: createAdapter(adapterPool, {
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
