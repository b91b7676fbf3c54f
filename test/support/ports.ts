import { once } from 'node:events';
import { createServer, type Server } from 'node:net';

// These ports lie below the ephemeral range, from which the system may assign a port to any socket at any time.
const FIRST_PORT = 20_000;
const PORT_COUNT = 2000;

async function tryToListen(port: number): Promise<Server | null> {
  const server = createServer().listen(port, '127.0.0.1').unref();
  try {
    await once(server, 'listening');
    return server;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return null;
    throw error;
  }
}

/**
 * Returns a free loopback port for a server that must know its URL before it listens. A listener on a paired
 * port keeps other test processes from choosing the same one, until this process exits.
 */
export async function reservePort(): Promise<number> {
  for (let port = FIRST_PORT; port < FIRST_PORT + PORT_COUNT; port++) {
    const lock = await tryToListen(port + PORT_COUNT);
    const probe = lock && (await tryToListen(port));
    if (!probe) continue;
    await once(probe.close(), 'close');
    return port;
  }
  throw new Error(`All ${PORT_COUNT} ports from ${FIRST_PORT} are in use.`);
}
