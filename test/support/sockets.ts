import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects as the app does and records the events received. Rejects when the server refuses the token. */
export async function connectSocket(url: string, token?: unknown, handshakeFields: object = {}) {
  const socket = io(url, { transports: ['websocket'], auth: { ...handshakeFields, token }, forceNew: true });
  onTestFinished(() => void socket.close());
  const events: { name: string; payload?: any }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return { socket, events };
}
