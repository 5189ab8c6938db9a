import { DataSource } from 'typeorm';
import { describe, expect, test } from 'vitest';
import { startDatabaseProxy } from './support/database-proxy.js';
import { createEnvironment, listFileNames, startServer } from './support/test-server.js';
import { AUDIO_PATH, CONTENT, uploadAudio } from './support/transfers.js';

async function startProxiedServer() {
  const environment = await createEnvironment();
  const proxy = await startDatabaseProxy(environment.DATABASE_URL);
  const server = await startServer({ ...environment, DATABASE_URL: proxy.url });
  return { server, proxy };
}

describe('during a database outage', () => {
  test('GET /health returns 503', async () => {
    const { server, proxy } = await startProxiedServer();
    await server.client.get('/health').expect(200);
    proxy.startOutage();
    await server.client.get('/health').expect(503);
  });

  test('GET returns an uncacheable 503 for a key that is not in the cache', async () => {
    const { server, proxy } = await startProxiedServer();
    await uploadAudio(server);
    proxy.startOutage();
    await server.client.get(AUDIO_PATH).expect(503).expect('Cache-Control', 'no-store');
  });

  test('GET still serves an object that was requested before', async () => {
    const { server, proxy } = await startProxiedServer();
    await uploadAudio(server);
    await server.client.get(AUDIO_PATH);
    proxy.startOutage();
    await server.client.get(AUDIO_PATH).expect(200, CONTENT);
  });

  test('PUT returns 503 and leaves no file', async () => {
    const { server, proxy } = await startProxiedServer();
    proxy.startOutage();
    await uploadAudio(server).expect(503);
    expect(await listFileNames(server)).toEqual([]);
  });
});

test('the server reconnects after a database outage', async () => {
  const { server, proxy } = await startProxiedServer();
  await uploadAudio(server);
  proxy.startOutage();
  await server.client.get(AUDIO_PATH).expect(503);
  proxy.endOutage();
  await server.client.get(AUDIO_PATH).expect(200, CONTENT);
});

describe('after a failover that leaves every pooled connection unresponsive', () => {
  const POOL_SIZE = 10;

  function runConcurrently<Result>(task: () => PromiseLike<Result>) {
    return Promise.all(Array.from({ length: POOL_SIZE }, task));
  }

  test.each([AUDIO_PATH, '/health'])('GET %s recovers after one query timeout', async (urlPath) => {
    const { server, proxy } = await startProxiedServer();
    await uploadAudio(server);
    await runConcurrently(() => server.app.get(DataSource).query('SELECT 1'));
    proxy.startFailover();
    await runConcurrently(() => server.client.get('/audio/unknown.mp3'));
    await server.client.get(urlPath).expect(200);
  });
});
