import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Test } from '@nestjs/testing';
import request from 'supertest';
import { DataSource } from 'typeorm';
import { onTestFinished, vi } from 'vitest';
import { AppModule } from '../../src/app.module.js';
import { AudioObject } from '../../src/audio/audio-object.entity.js';
import { type Environment, environmentConfig } from '../../src/config/environment.js';
import { APP_OPTIONS, configureHttp } from '../../src/http/configure-http.js';
import { createTestDatabase } from './test-database.js';

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** Creates an empty schema and media directory, which are removed after the test. */
export async function createEnvironment() {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'toranj-media-'));
  onTestFinished(async () => {
    await database.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  });
  return {
    DATABASE_URL: database.url,
    MEDIA_DIRECTORY: mediaDirectory,
    UPLOAD_TOKEN: randomUUID(),
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

/** Starts the application on a free loopback port, and stops it after the test. */
export async function startServer(customEnvironment?: Environment) {
  const environment = customEnvironment ?? (await createEnvironment());
  const logger = { log: vi.fn(), warn: vi.fn(), error: vi.fn() };
  const testingModule = await Test.createTestingModule({ imports: [AppModule] })
    .overrideProvider(environmentConfig.KEY)
    .useValue(environment)
    .setLogger(logger)
    .compile();
  const app = testingModule.createNestApplication<NestExpressApplication>(APP_OPTIONS);
  configureHttp(app);
  await app.listen(environment.PORT, environment.HOST);
  onTestFinished(() => app.close());

  const url = await app.getUrl();
  return { app, environment, logger, url, client: request(url) };
}

export function listRows({ app }: TestServer) {
  return app.get(DataSource).manager.find(AudioObject);
}

/** Includes temporary files. */
export async function listFileNames({ environment }: TestServer) {
  const options = { recursive: true, withFileTypes: true } as const;
  const entries = await readdir(environment.MEDIA_DIRECTORY, options);
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
