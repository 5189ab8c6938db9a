import { once } from 'node:events';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { createEnvironment, startServer } from './support/test-server.js';
import {
  AUDIO_PATH,
  CONTENT,
  LARGE_CONTENT,
  openDownload,
  SHA256,
  startServerWithAudio,
  uploadAudio,
} from './support/transfers.js';

const ETAG = `"${SHA256}"`;

describe('GET /audio/{objectKey}', () => {
  test('returns the file with its content type', async () => {
    const { client } = await startServerWithAudio();
    await client.get(AUDIO_PATH).expect(200, CONTENT).expect('Content-Type', 'audio/mpeg');
  });

  test('marks the file as immutable, with its sha256 as the ETag', async () => {
    const { client } = await startServerWithAudio();
    await client
      .get(AUDIO_PATH)
      .expect('ETag', ETAG)
      .expect('Cache-Control', 'public, max-age=31536000, immutable');
  });

  test.each([
    { range: 'bytes=0-1', start: 0, end: 1 },
    { range: 'bytes=400-', start: 400, end: 999 },
    { range: 'bytes=-128', start: 872, end: 999 },
    { range: 'bytes=-1000', start: 0, end: 999 },
    { range: 'bytes=-1001', start: 0, end: 999 },
    { range: 'bytes=900-5000', start: 900, end: 999 },
  ])('returns 206 for the range $range', async ({ range, start, end }) => {
    const { client } = await startServerWithAudio();
    await client
      .get(AUDIO_PATH)
      .set('Range', range)
      .expect(206, CONTENT.subarray(start, end + 1))
      .expect('Content-Range', `bytes ${start}-${end}/1000`);
  });

  test('resumes when If-Range is the ETag', async () => {
    const { client } = await startServerWithAudio();
    await client
      .get(AUDIO_PATH)
      .set({ Range: 'bytes=600-', 'If-Range': ETAG })
      .expect(206, CONTENT.subarray(600));
  });

  test.each([
    ['another ETag', '"other"'],
    ['a weak ETag', `W/${ETAG}`],
    ['a list of ETags', `"other", ${ETAG}`],
    ['a date', 'Fri, 01 Jan 2100 00:00:00 GMT'],
  ])('returns the whole file when If-Range is %s', async (_description, ifRange) => {
    const { client } = await startServerWithAudio();
    await client
      .get(AUDIO_PATH)
      .set({ Range: 'bytes=600-', 'If-Range': ifRange })
      .expect(200, CONTENT);
  });

  test.each(['bytes=first-', 'seconds=0-1', 'bytes=0-1,500-501'])(
    'returns the whole file for the range %s',
    async (range) => {
      const { client } = await startServerWithAudio();
      await client.get(AUDIO_PATH).set('Range', range).expect(200, CONTENT);
    },
  );

  test('returns a range of several megabytes', async () => {
    const { client } = await startServerWithAudio(LARGE_CONTENT);
    const { body } = await client.get(AUDIO_PATH).set('Range', 'bytes=123-3000000').expect(206);
    expect(LARGE_CONTENT.subarray(123, 3_000_001).equals(body)).toBe(true);
  });

  test.each([
    { ifMatch: `"other", ${ETAG}`, status: 200 },
    { ifMatch: '*', status: 200 },
    { ifMatch: '"other"', status: 412 },
  ])('returns $status when If-Match is $ifMatch', async ({ ifMatch, status }) => {
    const { client } = await startServerWithAudio();
    await client.get(AUDIO_PATH).set('If-Match', ifMatch).expect(status);
  });

  test('returns 304 when If-None-Match is the ETag', async () => {
    const { client } = await startServerWithAudio();
    await client.get(AUDIO_PATH).set('If-None-Match', ETAG).expect(304).expect('ETag', ETAG);
  });

  test('returns 416 with the file size for a range past the end', async () => {
    const { client } = await startServerWithAudio();
    await client
      .get(AUDIO_PATH)
      .set('Range', 'bytes=1000-')
      .expect(416)
      .expect('Content-Range', 'bytes */1000');
  });

  test("omits the file's caching headers from a 416", async () => {
    const { client } = await startServerWithAudio();
    const { headers } = await client.get(AUDIO_PATH).set('Range', 'bytes=1000-');
    expect(headers['cache-control']).toBe('no-store');
    expect(headers).not.toHaveProperty('etag');
  });

  test('returns an uncacheable 404 for an unknown key', async () => {
    const { client } = await startServer();
    await client.get(AUDIO_PATH).expect(404).expect('Cache-Control', 'no-store');
  });

  test('logs no error when the client aborts', async () => {
    const server = await startServerWithAudio(LARGE_CONTENT);
    const download = await openDownload(server);
    download.destroy();
    await server.client.get(AUDIO_PATH).set('Range', 'bytes=0-999').expect(206, CONTENT);
    await server.app.close();
    expect(server.logger.error).not.toHaveBeenCalled();
  });

  test('logs no error when a write to the client fails', async () => {
    const server = await startServerWithAudio(LARGE_CONTENT);
    const [[socket]] = await Promise.all([
      once(server.app.getHttpServer(), 'connection'),
      openDownload(server),
    ]);
    socket.destroy(Object.assign(new Error('write EPIPE'), { code: 'EPIPE', syscall: 'write' }));
    await server.app.close();
    expect(server.logger.error).not.toHaveBeenCalled();
  });

  test('allows every origin', async () => {
    const { client } = await startServerWithAudio();
    await client
      .get(AUDIO_PATH)
      .set('Origin', 'http://localhost:8081')
      .expect('Access-Control-Allow-Origin', '*');
  });

  test('serves from a MEDIA_DIRECTORY inside a dot directory', async () => {
    const environment = await createEnvironment();
    const MEDIA_DIRECTORY = path.join(environment.MEDIA_DIRECTORY, '.local', 'media');
    const server = await startServer({ ...environment, MEDIA_DIRECTORY });
    await uploadAudio(server);
    await server.client.get(AUDIO_PATH).expect(200, CONTENT);
  });

  test('serves a key that another instance uploaded after a 404', async () => {
    const firstServer = await startServer();
    const secondServer = await startServer(firstServer.environment);
    await secondServer.client.get(AUDIO_PATH).expect(404);
    await uploadAudio(firstServer);
    await secondServer.client.get(AUDIO_PATH).expect(200, CONTENT);
  });
});

describe('HEAD /audio/{objectKey}', () => {
  test("returns the file's headers", async () => {
    const { client } = await startServerWithAudio();
    await client
      .head(AUDIO_PATH)
      .expect(200)
      .expect('Accept-Ranges', 'bytes')
      .expect('Content-Length', '1000')
      .expect('ETag', ETAG);
  });

  test('returns 404 for an unknown key', async () => {
    const { client } = await startServer();
    await client.head(AUDIO_PATH).expect(404);
  });
});

test('GET /audio returns no listing', async () => {
  const { client } = await startServerWithAudio();
  await client.get('/audio').expect(404);
});
