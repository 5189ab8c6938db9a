import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import express from 'express';
import { readSampleInputs } from '@/dev/sample-book/sample-book';
import { loadAvailableInputs, writeDevBook } from './dev-book';
import { serveRecordings } from './dev-media-store';
import { assertPortAvailable, LOOPBACK_HOST } from './loopback-port';
import { PREVIEW_PORT } from './preview-port';
import { runExpo, runLauncher } from './processes';

const MEDIA_PORT = PREVIEW_PORT + 1;
const OUTPUT_DIRECTORY = path.resolve('dev/generated/preview');

async function exportApp(signal: AbortSignal): Promise<void> {
  // Metro's cache, under TMPDIR, keeps inlined EXPO_PUBLIC_ values. A separate cache for each
  // value is as correct as --clear, and keeps the next export incremental.
  const temporaryDirectory = path.join(tmpdir(), `toranj-preview-${MEDIA_PORT}`);
  mkdirSync(temporaryDirectory, { recursive: true });
  const variables = { EXPO_PUBLIC_DEV_MEDIA_PORT: String(MEDIA_PORT), TMPDIR: temporaryDirectory };
  const expoArguments = ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY];
  await runExpo(expoArguments, variables, signal);
}

async function serveExport(signal: AbortSignal): Promise<void> {
  const server = createServer(express().use(express.static(OUTPUT_DIRECTORY)));
  server.listen({ host: LOOPBACK_HOST, port: PREVIEW_PORT, signal }, () =>
    console.log(`Preview: http://${LOOPBACK_HOST}:${PREVIEW_PORT}`),
  );
  signal.addEventListener('abort', () => server.closeAllConnections());
  await once(server, 'close');
}

runLauncher(async (signal) => {
  const { values: options } = parseArgs({ options: { sample: { type: 'boolean' } } });
  await assertPortAvailable(PREVIEW_PORT);
  const recordings = await writeDevBook(
    options.sample ? readSampleInputs() : loadAvailableInputs(),
  );
  await serveRecordings(recordings, {
    host: LOOPBACK_HOST,
    port: MEDIA_PORT,
    watch: false,
    signal,
  });
  await exportApp(signal);
  await serveExport(signal);
});
