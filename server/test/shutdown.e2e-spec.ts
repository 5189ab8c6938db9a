import { buffer } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';
import { startServer, type TestServer } from './support/test-server.js';
import {
  LARGE_CONTENT,
  openDownload,
  startPartialUpload,
  startServerWithAudio,
} from './support/transfers.js';

/** Resolves when the server has stopped accepting connections. */
async function startShutdown({ app }: TestServer) {
  void app.close();
  await expect.poll(() => app.getHttpServer().listening).toBe(false);
}

describe('shutdown', () => {
  test('lets a running download finish', async () => {
    const server = await startServerWithAudio(LARGE_CONTENT);
    const download = await openDownload(server);
    await startShutdown(server);
    expect((await buffer(download)).length).toBe(LARGE_CONTENT.length);
  });

  test('lets a running upload commit', async () => {
    const server = await startServer();
    const upload = await startPartialUpload(server);
    await startShutdown(server);
    expect(await upload.finish()).toBe(201);
  });

  test('closes the connection of a client that has stopped reading', async () => {
    const server = await startServerWithAudio(LARGE_CONTENT);
    const download = await openDownload(server);
    await server.app.close();
    await expect(buffer(download)).rejects.toMatchObject({ code: 'ECONNRESET' });
  });
});
