import { loadAvailableInputs, writeDevBook } from './dev-book';
import { serveRecordings } from './dev-media-store';
import { runExpo, runLauncher } from './processes';

const MEDIA_PORT = 8092;
/** Every interface, for a phone on the same network. */
const MEDIA_HOST = '0.0.0.0';

runLauncher(async (signal) => {
  const recordings = await writeDevBook(loadAvailableInputs());
  await serveRecordings(recordings, { host: MEDIA_HOST, port: MEDIA_PORT, watch: true, signal });
  const variables = { EXPO_PUBLIC_DEV_MEDIA_PORT: String(MEDIA_PORT) };
  await runExpo(['start', ...process.argv.slice(2)], variables, signal);
});
