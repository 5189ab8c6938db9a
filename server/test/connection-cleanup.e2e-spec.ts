import { once } from 'node:events';
import { open, truncate } from 'node:fs/promises';
import { connect } from 'node:net';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { listFileNames, startServer, type TestServer } from './support/test-server.js';
import {
  AUDIO_PATH,
  LARGE_CONTENT,
  OBJECT_KEY,
  openDownload,
  SHA256,
  startPartialUpload,
  startServerWithAudio,
} from './support/transfers.js';

vi.mock('node:fs/promises', { spy: true });

/** Runs `connect`, and returns its result with the server's socket of that connection. */
async function captureSocket<Result>(
  server: TestServer,
  connect: (server: TestServer) => Promise<Result>,
) {
  const [[request], result] = await Promise.all([
    once(server.app.getHttpServer(), 'request'),
    connect(server),
  ]);
  return { socket: request.socket, result };
}

async function expectFileClosed() {
  const file = await vi.mocked(open).mock.results.at(-1)?.value;
  await expect.poll(() => file.fd).toBe(-1);
}

beforeEach(() => void vi.clearAllMocks());

describe('the idle timeout', () => {
  test('is 60 s', async () => {
    const { socket } = await captureSocket(await startServerWithAudio(LARGE_CONTENT), openDownload);
    expect(socket.timeout).toBe(60_000);
  });

  test('closes the connection of a client that has stopped reading', async () => {
    const server = await startServerWithAudio(LARGE_CONTENT);
    const { socket, result: download } = await captureSocket(server, openDownload);
    await once(socket.setTimeout(1), 'close');
    await expect(buffer(download)).rejects.toMatchObject({ code: 'ECONNRESET' });
  });

  test('removes the temporary file of a stalled upload', async () => {
    const server = await startServer();
    const { socket } = await captureSocket(server, startPartialUpload);
    socket.setTimeout(1);
    await expect.poll(() => listFileNames(server)).toEqual([]);
  });
});

describe('the file descriptor is closed', () => {
  test('after the idle timeout', async () => {
    const { socket } = await captureSocket(await startServerWithAudio(LARGE_CONTENT), openDownload);
    socket.setTimeout(1);
    await expectFileClosed();
  });

  test('after the client aborts', async () => {
    (await openDownload(await startServerWithAudio(LARGE_CONTENT))).destroy();
    await expectFileClosed();
  });

  test('after the client aborts a pipelined request', async () => {
    const { hostname, port } = new URL((await startServerWithAudio(LARGE_CONTENT)).url);
    const socket = connect(Number(port), hostname);
    socket.write(`GET ${AUDIO_PATH} HTTP/1.1\r\nHost: ${hostname}\r\n\r\n`.repeat(2));
    await expect.poll(() => open).toHaveResolvedTimes(2);
    socket.destroy();
    await expectFileClosed();
  });

  test('after a size mismatch', async () => {
    const { client, environment } = await startServerWithAudio();
    await truncate(path.join(environment.MEDIA_DIRECTORY, OBJECT_KEY));
    await client.get(AUDIO_PATH).expect(500);
    await expectFileClosed();
  });

  test.each([
    { method: 'get', headers: {}, status: 200 },
    { method: 'head', headers: {}, status: 200 },
    { method: 'get', headers: { 'If-None-Match': `"${SHA256}"` }, status: 304 },
  ] as const)('after a $status response to $method', async ({ method, headers, status }) => {
    const { client } = await startServerWithAudio();
    await client[method](AUDIO_PATH).set(headers).expect(status);
    await expectFileClosed();
  });
});
