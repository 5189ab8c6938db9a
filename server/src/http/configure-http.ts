import type { NestApplicationOptions } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';

/** Node's default of 5 minutes would abort a 40 MB upload on a link slower than 1 Mbit/s. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;

/** Releases the socket, file and buffers of a paused player, which resumes with a range request. */
const IDLE_TIMEOUT_MS = 60_000;

/** The only request body is an upload, which is streamed to disk. */
export const APP_OPTIONS: NestApplicationOptions = { bodyParser: false };

export function configureHttp(app: NestExpressApplication): void {
  app.disable('x-powered-by');
  // Audio responses carry their sha256 as the ETag, and no other response is cacheable.
  app.disable('etag');
  // The audio is public and there are no cookies, so every origin may read it.
  app.enableCors({
    methods: ['GET', 'HEAD'],
    exposedHeaders: ['Accept-Ranges', 'Content-Range', 'ETag'],
  });
  const server = app.getHttpServer();
  server.requestTimeout = REQUEST_TIMEOUT_MS;
  server.timeout = IDLE_TIMEOUT_MS;
}
