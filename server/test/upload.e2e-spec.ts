import { hash, randomBytes } from 'node:crypto';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createEnvironment, listFileNames, listRows, startServer } from './support/test-server.js';
import {
  AUDIO_PATH,
  CONTENT,
  OBJECT_KEY,
  openUpload,
  SHA256,
  startPartialUpload,
  startServerWithAudio,
  uploadAudio,
} from './support/transfers.js';

const EXPECTED_OBJECT = {
  objectKey: OBJECT_KEY,
  sha256: SHA256,
  bytes: CONTENT.length,
  contentType: 'audio/mpeg',
};

describe('PUT /audio/{objectKey}', () => {
  test('creates one row and one file', async () => {
    const server = await startServer();
    await uploadAudio(server).expect(201, EXPECTED_OBJECT);
    expect(await listRows(server)).toEqual([EXPECTED_OBJECT]);
    expect(await listFileNames(server)).toEqual([OBJECT_KEY]);
  });

  test('returns 200 for a repeated upload', async () => {
    const server = await startServerWithAudio();
    await uploadAudio(server).expect(200, EXPECTED_OBJECT);
    expect(await listFileNames(server)).toEqual([OBJECT_KEY]);
  });

  test('returns 409 for other content and keeps the existing object', async () => {
    const server = await startServerWithAudio();
    await uploadAudio(server, randomBytes(1000)).expect(409);
    await server.client.get(AUDIO_PATH).expect(200, CONTENT);
    expect(await listFileNames(server)).toEqual([OBJECT_KEY]);
  });

  test('stores nothing when the body does not match the declared sha256', async () => {
    const server = await startServer();
    await uploadAudio(server, randomBytes(1000)).set('X-Content-SHA256', SHA256).expect(400);
    expect(await listRows(server)).toEqual([]);
    expect(await listFileNames(server)).toEqual([]);
  });

  test('normalizes the declared sha256 and content type', async () => {
    await uploadAudio(await startServer())
      .set({ 'X-Content-SHA256': SHA256.toUpperCase(), 'Content-Type': 'Audio/MPEG; rate=8000' })
      .expect(201, EXPECTED_OBJECT);
  });

  test.each([
    { header: 'Authorization', value: '', status: 401 },
    { header: 'Authorization', value: 'Bearer wrong-token', status: 401 },
    { header: 'Content-Type', value: 'text/html', status: 415 },
    { header: 'Content-Type', value: 'application/octet-stream', status: 415 },
    { header: 'X-Content-SHA256', value: '', status: 400 },
    { header: 'X-Content-SHA256', value: 'abc', status: 400 },
  ])('returns $status when $header is $value', async ({ header, value, status }) => {
    const server = await startServer();
    await uploadAudio(server).set(header, value).expect(status);
    expect(await listFileNames(server)).toEqual([]);
  });

  test('returns 403 when the server has no UPLOAD_TOKEN', async () => {
    const server = await startServer({ ...(await createEnvironment()), UPLOAD_TOKEN: undefined });
    await uploadAudio(server).expect(403);
  });

  test('returns 400 for an empty body', async () => {
    await uploadAudio(await startServer(), Buffer.alloc(0)).expect(400);
  });

  test('returns 411 without Content-Length', async () => {
    const upload = openUpload(await startServer(), { 'Transfer-Encoding': 'chunked' });
    expect(await upload.statusCode).toBe(411);
  });

  test('accepts exactly 40 MB', async () => {
    await uploadAudio(await startServer(), Buffer.alloc(40_000_000)).expect(201);
  });

  test('returns 413 above 40 MB, before the body is sent', async () => {
    const upload = openUpload(await startServer(), { 'Content-Length': 40_000_001 });
    expect(await upload.statusCode).toBe(413);
  });
});

describe('an unfinished upload', () => {
  test('is not served', async () => {
    const server = await startServer();
    await startPartialUpload(server);
    await server.client.get(AUDIO_PATH).expect(404);
  });

  test('leaves no row, file or logged error when the client aborts', async () => {
    const server = await startServer();
    const upload = await startPartialUpload(server);
    upload.abort();
    await expect.poll(() => listFileNames(server)).toEqual([]);
    expect(await listRows(server)).toEqual([]);
    expect(server.logger.error).not.toHaveBeenCalled();
  });

  test('keeps its temporary file when another instance starts', async () => {
    const server = await startServer();
    const upload = await startPartialUpload(server);
    await startServer(server.environment);
    expect(await upload.finish()).toBe(201);
  });

  test('has its temporary file deleted by a start two days later', async () => {
    const server = await startServer();
    await startPartialUpload(server);
    vi.setSystemTime(Date.now() + 48 * 60 * 60_000);
    onTestFinished(() => void vi.useRealTimers());
    await startServer(server.environment);
    expect(await listFileNames(server)).toEqual([]);
  });
});

describe('concurrent uploads of one key to two instances', () => {
  async function uploadConcurrently(contents: Buffer[]) {
    const server = await startServer();
    const otherServer = await startServer(server.environment);
    const responses = await Promise.all(
      contents.map((content, index) => uploadAudio(index % 2 ? server : otherServer, content)),
    );
    return { server, statuses: responses.map((response) => response.status) };
  }

  test('all succeed when the content is equal', async () => {
    const { server, statuses } = await uploadConcurrently(Array.from({ length: 6 }, () => CONTENT));
    expect(statuses.toSorted((a, b) => a - b)).toEqual([200, 200, 200, 200, 200, 201]);
    expect(await listFileNames(server)).toEqual([OBJECT_KEY]);
  });

  test('store only the first when the content differs', async () => {
    const contents = Array.from({ length: 6 }, () => randomBytes(1000));
    const { server, statuses } = await uploadConcurrently(contents);
    expect(statuses.toSorted((a, b) => a - b)).toEqual([201, 409, 409, 409, 409, 409]);

    const { body, headers } = await server.client.get(AUDIO_PATH);
    expect(body).toEqual(contents[statuses.indexOf(201)]);
    expect(headers.etag).toBe(`"${hash('sha256', body)}"`);
  });
});
