import { createListeningController } from '@/lib/playback/listening-controller';
import { createPlaybackController } from '@/lib/playback/playback-controller';
import type { PoemProgress } from '@/lib/progress/poem-progress';
import { createProgressController } from '@/lib/progress/progress-controller';
import type { ReadingPosition } from '@/lib/reading/reading-position';
import { createValueStore } from '@/lib/store/store';
import { type FakeHarnessOptions, startFakeQueue } from './download-harness';
import { createFakeAudioPlayer } from './fake-audio-player';
import { book } from './sample-content';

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
  const stopPlayback = playback.subscribeToDependencies();
  teardowns.push(stopPlayback);
  return { ...harness, player, playback, stopPlayback };
}

/** Adds a listening controller. In the default book, couplet N starts at 1,000 + 5,000 × N ms. */
export function startTestListening(options: FakeHarnessOptions = {}) {
  const harness = startTestPlayback({ book, ...options });
  const dependencies = {
    progress: createProgressController(createValueStore<PoemProgress[]>([])),
    position: createValueStore<ReadingPosition | null>(null),
    onMissingSource: jest.fn(),
  };
  const listening = createListeningController({ ...harness, ...dependencies });
  listening.subscribeToPlayback();
  return { ...harness, ...dependencies, listening };
}
