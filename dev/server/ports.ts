import { once } from 'node:events';
import { createServer } from 'node:net';
import { StartupError } from './startup-error';

/** Checks a port up front, because the servers listen only after seeding. */
export async function assertPortAvailable(host: string, port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'EADDRNOTAVAIL')
      throw new StartupError(`DEV_HOST ${host} is not an address of this computer.`);
    const reason =
      error.code === 'EADDRINUSE' ? 'is in use by another program' : `cannot be opened (${error.code})`;
    throw new StartupError(`Port ${port} ${reason}. Set ${variableName} to a free port.`);
  });
  await once(server.close(), 'close');
}
