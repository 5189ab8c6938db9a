import { createPlaybackController } from '@/lib/playback/playback-controller';
import { type FakeHarnessOptions, startFakeQueue } from './download-harness';
import { createFakeAudioPlayer } from './fake-audio-player';

const teardowns: (() => void)[] = [];

afterEach(() => {
  for (const teardown of teardowns.splice(0)) teardown();
});

/** Starts a playback controller over the fake player, with a queue over the fake files. */
export function startTestPlayback(options: FakeHarnessOptions = {}) {
  const harness = startFakeQueue(options);
  const player = createFakeAudioPlayer();
  const playback = createPlaybackController({
    ...harness,
    player,
    downloads: harness.queue,
    getStreamUrl: harness.getUrl,
    findLocalUri: harness.queue.findLocalUri,
  });
  const stopPlayback = playback.start();
  teardowns.push(stopPlayback);
  return { ...harness, player, playback, stopPlayback };
}
