import { rm, truncate } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { DataSource } from 'typeorm';
import { describe, expect, test } from 'vitest';
import { AudioObject } from '../src/audio/audio-object.entity.js';
import { startServer } from './support/test-server.js';
import {
  AUDIO_PATH,
  CONTENT,
  LARGE_CONTENT,
  OBJECT_KEY,
  openDownload,
  SHA256,
  startServerWithAudio,
  uploadAudio,
} from './support/transfers.js';

describe('a lost row of a cached object', () => {
  async function startServerWithLostRow() {
    const server = await startServerWithAudio();
    await server.client.get(AUDIO_PATH).expect(200);
    await server.app.get(DataSource).manager.delete(AudioObject, OBJECT_KEY);
    return server;
  }

  test('gets 404 from HEAD', async () => {
    const { client } = await startServerWithLostRow();
    await client.head(AUDIO_PATH).expect(404);
  });

  test('is restored for other instances by an upload', async () => {
    const server = await startServerWithLostRow();
    await uploadAudio(server).expect(201);
    const otherServer = await startServer(server.environment);
    await otherServer.client.get(AUDIO_PATH).expect(200, CONTENT);
  });

  test('is replaced in the cache by an upload of other content', async () => {
    const server = await startServerWithLostRow();
    const otherContent = CONTENT.subarray(1);
    await uploadAudio(server, otherContent).expect(201);
    await server.client.get(AUDIO_PATH).expect(200, otherContent);
  });
});

describe.each([
  { state: 'missing', damageFile: rm, status: 404, cause: 'has a row but no file' },
  {
    state: 'truncated',
    damageFile: (filePath: string) => truncate(filePath, 400),
    status: 500,
    cause: 'has 400 bytes, expected 1000',
  },
  {
    state: 'too long',
    damageFile: (filePath: string) => truncate(filePath, 1001),
    status: 500,
    cause: 'has 1001 bytes, expected 1000',
  },
])('a stored file that is $state', ({ damageFile, status, cause }) => {
  async function startServerWithDamagedFile() {
    const server = await startServerWithAudio();
    await server.client.get(AUDIO_PATH).expect(200);
    await damageFile(path.join(server.environment.MEDIA_DIRECTORY, OBJECT_KEY));
    return server;
  }

  test.each([
    ['a plain GET', {}],
    ['a range request', { Range: 'bytes=0-1' }],
    ['a revalidation', { 'If-None-Match': `"${SHA256}"` }],
  ])(`gets an uncacheable ${status} from %s`, async (_description, headers) => {
    const { client } = await startServerWithDamagedFile();
    await client.get(AUDIO_PATH).set(headers).expect(status).expect('Cache-Control', 'no-store');
  });

  test(`gets ${status} from HEAD`, async () => {
    const { client } = await startServerWithDamagedFile();
    await client.head(AUDIO_PATH).expect(status);
  });

  test('is logged with its objectKey', async () => {
    const { client, logger } = await startServerWithDamagedFile();
    await client.get(AUDIO_PATH);
    expect(logger.error.mock.lastCall?.[0]).toContain(`${OBJECT_KEY} ${cause}`);
  });

  test('has its path omitted from the response', async () => {
    const { client, environment } = await startServerWithDamagedFile();
    expect((await client.get(AUDIO_PATH)).text).not.toContain(environment.MEDIA_DIRECTORY);
  });

  test('is restored by an upload', async () => {
    const server = await startServerWithDamagedFile();
    await uploadAudio(server).expect(200);
    await server.client.get(AUDIO_PATH).expect(200, CONTENT);
  });
});

test('a download is aborted when its file is truncated during the transfer', async () => {
  const server = await startServerWithAudio(LARGE_CONTENT);
  const download = await openDownload(server);
  await truncate(path.join(server.environment.MEDIA_DIRECTORY, OBJECT_KEY), 1000);
  await expect(buffer(download)).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('an upload restores a deleted MEDIA_DIRECTORY', async () => {
  const server = await startServerWithAudio();
  await rm(server.environment.MEDIA_DIRECTORY, { recursive: true });
  await uploadAudio(server).expect(200);
  await server.client.get(AUDIO_PATH).expect(200, CONTENT);
});
