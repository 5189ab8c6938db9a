import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { closeSync, openSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { type MediaStore, publishRecording } from '@/scripts/audio/media-store-client';
import type { Recording } from '@/scripts/audio/recordings';
import { prepareDatabase } from './dev-database';
import { assertPortAvailable, isPortListening, LOOPBACK_HOST } from './loopback-port';
import {
  assertServerInstalled,
  isServerBuildCurrent,
  runServerScript,
  SERVER_ENTRY_PATH,
} from './server-package';

const MEDIA_DIRECTORY = 'dev/generated/media';
/** The terminal belongs to Expo. */
const LOG_PATH = 'dev/generated/media-store.log';
const POLL_INTERVAL_MS = 100;

interface ServerOptions {
  host: string;
  port: number;
  /** Stops the server. */
  signal: AbortSignal;
}

/** Starts the server and publishes `recordings`. Reading needs no server, so a failure only warns. */
export async function serveRecordings(
  recordings: Recording[],
  options: ServerOptions,
): Promise<void> {
  try {
    const databaseUrl = await prepareServer(options.signal);
    const mediaStore = await startServer(databaseUrl, options);
    for (const recording of recordings) await publishRecording(mediaStore, recording);
    console.log(
      `Media store: ${recordings.length} tracks on port ${options.port}, log in ${LOG_PATH}`,
    );
  } catch (error) {
    options.signal.throwIfAborted();
    console.warn(`Starting without audio. ${(error as Error).message}`);
  }
}

/** Builds the server, and returns the URL of the migrated database. */
async function prepareServer(signal: AbortSignal): Promise<string> {
  assertServerInstalled();
  const databaseUrl = await prepareDatabase();
  console.log('Starting the media store');
  if (!isServerBuildCurrent()) await runServerScript('build', { signal });
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  await runServerScript('migration:run', { env, signal });
  return databaseUrl;
}

async function startServer(
  databaseUrl: string,
  { host, port, signal }: ServerOptions,
): Promise<MediaStore> {
  await assertPortAvailable(port);
  signal.throwIfAborted();
  // Random for each run, because the server may be reachable from the local network.
  const uploadToken = randomUUID();
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY,
    UPLOAD_TOKEN: uploadToken,
    HOST: host,
    PORT: String(port),
    NO_COLOR: '1',
  };
  const logFile = openSync(LOG_PATH, 'w');
  const server = spawn(process.execPath, [SERVER_ENTRY_PATH], {
    env,
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);
  signal.addEventListener('abort', () => server.kill());

  while (!(await isPortListening(port))) {
    const exitStatus = server.exitCode ?? server.signalCode;
    if (exitStatus !== null)
      throw new Error(`The server exited with ${exitStatus}; see ${LOG_PATH}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
  return { mediaUrl: `http://${LOOPBACK_HOST}:${port}`, uploadToken };
}
