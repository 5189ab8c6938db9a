import { rm } from 'node:fs/promises';
import { DataSource } from 'typeorm';
import { describe, expect, test } from 'vitest';
import { startServer } from './support/test-server.js';

async function startUnmigratedServer() {
  const server = await startServer();
  await server.app.get(DataSource).query('DROP TABLE audio_object, migrations');
  return server;
}

describe('GET /health', () => {
  test('returns 503 with the remedy while migrations are pending', async () => {
    const { client } = await startUnmigratedServer();
    const { body } = await client.get('/health').expect(503);
    expect(body.error.database.message).toContain('npm run migration:run');
  });

  test('returns 200 once the migrations have run, without a restart', async () => {
    const { app, client } = await startUnmigratedServer();
    await client.get('/health');
    await app.get(DataSource).runMigrations();
    await client.get('/health').expect(200);
  });

  test('returns 503 with the cause when MEDIA_DIRECTORY is unreadable', async () => {
    const { client, environment } = await startServer();
    await rm(environment.MEDIA_DIRECTORY, { recursive: true });
    const { body } = await client.get('/health').expect(503);
    expect(body.error.mediaDirectory.message).toBe('MEDIA_DIRECTORY is unavailable (ENOENT)');
  });
});
