import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { endpoints, LIMITS } from '@platazo/contract';
import { documentPhotoFiles } from '@platazo/frontend/src/adapters/document-photo-files';
import { createPhoto } from '../../support/photos';
import { writeCacheFile } from '../support/photos';
import { createClient, createMember } from '../support/server';

const createPhotoPart = async () => documentPhotoFiles.createUploadPart(writeCacheFile(await createPhoto()));

describe('with the real server', () => {
  test('a write without a request body or a response body succeeds', async () => {
    const [follower, followee] = await Promise.all([createMember(), createMember()]);
    await follower.api.call(endpoints.followUser, { params: { id: followee.account.id } });
    expect(await follower.api.call(endpoints.getAccount, {})).toMatchObject({ followingCount: 1 });
  });

  test('an error response keeps its status and code', async () => {
    await expect(createClient().call(endpoints.getAccount, {})).rejects.toMatchObject({
      status: 401,
      code: 'unauthenticated',
    });
  });

  test('a native file part uploads and reports progress', async () => {
    const { api } = await createMember();
    const mediaId = randomUUID();
    const onProgress = jest.fn();
    expect(await api.uploadPhoto(mediaId, await createPhotoPart(), onProgress)).toMatchObject({
      id: mediaId,
    });
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});

describe('with a faulty network', () => {
  let handleRequest: RequestListener;
  const server = createServer((request, response) => handleRequest(request, response));
  const createFaultyClient = () =>
    createClient(null, `http://127.0.0.1:${(server.address() as AddressInfo).port}`);

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterEach(() => {
    jest.useRealTimers();
    server.closeAllConnections();
  });
  afterAll(() => once(server.close(), 'close'));

  function exceedTimeoutOnRequest(): void {
    jest.useFakeTimers({ doNotFake: ['nextTick'] });
    handleRequest = () => void jest.advanceTimersByTimeAsync(2 * LIMITS.requestTimeoutMs);
  }

  test("a captive portal's page counts as unreachable", async () => {
    handleRequest = (_request, response) => response.end('<html>Sign in to the Wi-Fi</html>');
    await expect(createFaultyClient().call(endpoints.getAccount, {})).rejects.toMatchObject({
      reason: 'unreachable',
    });
  });

  test('a dropped connection counts as unreachable', async () => {
    handleRequest = (request) => request.socket.destroy();
    await expect(createFaultyClient().call(endpoints.getAccount, {})).rejects.toMatchObject({
      reason: 'unreachable',
    });
  });

  test('a request without a response times out', async () => {
    exceedTimeoutOnRequest();
    await expect(createFaultyClient().call(endpoints.getAccount, {})).rejects.toMatchObject({
      reason: 'timeout',
    });
  });

  test('a stalled upload times out', async () => {
    const part = await createPhotoPart();
    exceedTimeoutOnRequest();
    await expect(createFaultyClient().uploadPhoto(randomUUID(), part)).rejects.toMatchObject({
      reason: 'timeout',
    });
  });
});
