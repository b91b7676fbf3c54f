// Stands in for the native module under React Native's own XMLHttpRequest and FormData.
import { EventEmitter, once } from 'node:events';
import { request, type ClientRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { File } from 'expo-file-system';

const BOUNDARY = 'native-form-boundary';

const emitter = new EventEmitter().setMaxListeners(0);
const requestsById = new Map<number, ClientRequest>();
let lastRequestId = 0;

/** Like NetworkingModule.kt, fails for a file part that has no content type or no file. */
function encodeFilePart({ uri, headers }: { uri: string; headers: Record<string, string> }): Uint8Array[] {
  if (!headers['content-type']) throw new Error(`The form part for uri=${uri} has no content type.`);
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  return [
    Buffer.from(`--${BOUNDARY}\r\n${headerLines.join('')}\r\n`),
    new File(uri).bytesSync(),
    Buffer.from('\r\n'),
  ];
}

function encodeBody(outgoing: ClientRequest, data: any): Buffer {
  if (!data?.getParts) return Buffer.from(data ?? '');
  const mediaType = outgoing.getHeader('content-type') ?? 'multipart/form-data';
  outgoing.setHeader('content-type', `${mediaType}; boundary=${BOUNDARY}`);
  return Buffer.concat([...data.getParts().flatMap(encodeFilePart), Buffer.from(`--${BOUNDARY}--\r\n`)]);
}

async function completeRequest(requestId: number, outgoing: ClientRequest, data: unknown): Promise<void> {
  const body = encodeBody(outgoing, data);
  outgoing.end(body, () => emitter.emit('didSendNetworkData', [requestId, body.length, body.length]));
  const [response] = await once(outgoing, 'response');
  emitter.emit('didReceiveNetworkResponse', [requestId, response.statusCode, response.headers]);
  emitter.emit('didReceiveNetworkData', [requestId, await text(response)]);
  emitter.emit('didCompleteNetworkResponse', [requestId, null]);
}

export default {
  addListener(eventName: string, listener: (eventArguments: unknown[]) => void) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  },
  sendRequest(...[method, , url, headers, data, , , timeoutMs, onCreated]: any[]) {
    const requestId = ++lastRequestId;
    const reportFailure = (error: Error) =>
      emitter.emit('didCompleteNetworkResponse', [requestId, error.message]);
    const outgoing = request(url, { method, headers, agent: false }).on('error', reportFailure);
    const reportTimeout = () => emitter.emit('didCompleteNetworkResponse', [requestId, 'Timed out', true]);
    const timer = timeoutMs > 0 ? setTimeout(reportTimeout, timeoutMs) : undefined;
    requestsById.set(requestId, outgoing);
    onCreated(requestId);
    void completeRequest(requestId, outgoing, data)
      .catch(reportFailure)
      .finally(() => {
        clearTimeout(timer);
        outgoing.destroy();
      });
  },
  abortRequest: (requestId: number) => requestsById.get(requestId)?.destroy(),
};
