import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { type MediaStore, publishRecording } from '@/scripts/audio/media-store-client';
import type { Recording } from '@/scripts/audio/recordings';
import { prepareDatabase } from './dev-database';
import { LOOPBACK_HOST } from './loopback-port';
import {
  assertServerInstalled,
  runMigrations,
  SERVER_DIRECTORY,
  type ServerOptions,
  startServer,
} from './server-package';

const MEDIA_DIRECTORY = path.resolve('dev/generated/media');
/** The server logs to a file, because Expo's interactive CLI uses stdout. */
const LOG_PATH = 'dev/generated/media-store.log';

/** Starts the server and publishes `recordings`. Reading needs no server, so a failure only warns. */
export async function serveRecordings(
  recordings: Recording[],
  options: ServerOptions,
): Promise<void> {
  try {
    const mediaStore = await startMediaStore(options);
    for (const recording of recordings) await publishRecording(mediaStore, recording);
    console.log(
      `Media store: ${recordings.length} tracks on port ${options.port}, log in ${LOG_PATH}`,
    );
  } catch (error) {
    options.signal.throwIfAborted();
    console.warn(`Starting without audio. ${(error as Error).message}`);
  }
}

async function startMediaStore(options: ServerOptions): Promise<MediaStore> {
  assertServerInstalled();
  const databaseUrl = await prepareDatabase();
  console.log('Starting the media store');
  // Random for each run, because the server may be reachable from the local network.
  const uploadToken = randomUUID();
  const variables = { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY, UPLOAD_TOKEN: uploadToken };
  await startServer(options, { directory: SERVER_DIRECTORY, variables, logPath: LOG_PATH });
  await runMigrations(databaseUrl, options.signal);
  return { mediaUrl: `http://${LOOPBACK_HOST}:${options.port}`, uploadToken };
}
