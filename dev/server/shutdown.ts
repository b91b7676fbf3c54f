import once from 'lodash/once.js';

const CLOSE_TIMEOUT_MS = 10_000;

/** Runs `close` and exits. Repeated signals are ignored, because both the terminal and npm deliver one Ctrl-C. */
export function closeOnSignal(close: () => Promise<unknown>): void {
  const handleSignal = once(async () => {
    setTimeout(() => process.exit(1), CLOSE_TIMEOUT_MS);
    await close();
    process.exit(0);
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, handleSignal);
}
