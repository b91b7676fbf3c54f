import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { resolveBackendPath } from '@platazo/backend/paths';
import { reservePort } from './ports';

export async function buildProductionServer(): Promise<void> {
  await promisify(execFile)(process.execPath, [resolveBackendPath('build.mjs')]);
}

/** Runs the built server. It inherits only PATH, so that no setting of the developer's shell reaches it. */
export function spawnProductionServer(variables: Record<string, string>) {
  const child = spawn(process.execPath, [resolveBackendPath('dist/main.js')], {
    env: { PATH: process.env.PATH, ...variables },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  return { child, output, exitCode };
}

/** Resolves once the server listens on a free loopback port. */
export async function startProductionServer(variables: Record<string, string>) {
  const port = await reservePort();
  const { child, output, exitCode } = spawnProductionServer({ ...variables, PORT: String(port) });
  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', () => output.stdout.includes('Server listening') && resolve());
    void exitCode.then(() => reject(new Error(`The server exited at startup: ${output.stderr}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    output,
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitCode;
    },
  };
}

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;
