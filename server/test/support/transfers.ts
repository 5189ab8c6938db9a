import { hash, randomBytes } from 'node:crypto';
import http from 'node:http';
import { expect, onTestFinished } from 'vitest';
import { listFileNames, startServer, type TestServer } from './test-server.js';

export const OBJECT_KEY = 'p1-0123abcd.mp3';
export const AUDIO_PATH = `/audio/${OBJECT_KEY}`;
export const CONTENT = randomBytes(1000);
export const SHA256 = hash('sha256', CONTENT);
/** Exceeds the socket buffers, so that a client that stops reading blocks the response. */
export const LARGE_CONTENT = Buffer.alloc(32_000_000, CONTENT);

function createUploadHeaders({ environment }: TestServer, content: Buffer) {
  return {
    Authorization: `Bearer ${environment.UPLOAD_TOKEN}`,
    'Content-Type': 'audio/mpeg',
    'X-Content-SHA256': hash('sha256', content),
  };
}

export function uploadAudio(server: TestServer, content: Buffer = CONTENT, urlPath = AUDIO_PATH) {
  return server.client.put(urlPath).set(createUploadHeaders(server, content)).send(content);
}

export async function startServerWithAudio(content: Buffer = CONTENT) {
  const server = await startServer();
  await uploadAudio(server, content).expect(201);
  return server;
}

/** Sends the headers of an upload of CONTENT, and leaves the body to the caller. */
export function openUpload(server: TestServer, headers: http.OutgoingHttpHeaders) {
  const request = http.request(server.url + AUDIO_PATH, {
    method: 'PUT',
    headers: { ...createUploadHeaders(server, CONTENT), ...headers },
  });
  const statusCode = new Promise<number | undefined>((resolve) => {
    request.on('response', (response) => resolve(response.resume().statusCode));
    request.on('error', () => resolve(undefined));
  });
  request.flushHeaders();
  onTestFinished(() => void request.destroy());
  return { request, statusCode };
}

/** Sends half of CONTENT, and waits until the server has created its temporary file. */
export async function startPartialUpload(server: TestServer) {
  const { request, statusCode } = openUpload(server, { 'Content-Length': CONTENT.length });
  request.write(CONTENT.subarray(0, 500));
  await expect.poll(() => listFileNames(server)).toHaveLength(1);
  return {
    abort: () => request.destroy(),
    finish() {
      request.end(CONTENT.subarray(500));
      return statusCode;
    },
  };
}

/** Resolves when the headers arrive, without reading the body. */
export async function openDownload(server: TestServer) {
  const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
    http.get(server.url + AUDIO_PATH, { agent: false }, resolve).on('error', reject);
  });
  onTestFinished(() => void response.destroy());
  return response;
}
