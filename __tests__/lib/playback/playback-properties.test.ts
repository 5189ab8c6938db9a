import {
  array,
  assert,
  boolean,
  constant,
  constantFrom,
  integer,
  oneof,
  property,
} from 'fast-check';
import { audioBook, freeTracks, paidTracks } from '@/__tests__/support/audio-book';
import { startTestListening } from '@/__tests__/support/playback-harness';
import { isPoemAccessible } from '@/lib/access/access';
import { isPlaybackActive } from '@/lib/playback/playback-state';
import { PLAYBACK_RATES } from '@/lib/settings/settings';

jest.useFakeTimers();

type Harness = ReturnType<typeof startTestListening>;
type Action = (harness: Harness) => unknown;

const tracks = constantFrom(freeTracks[0], freeTracks[1], paidTracks[0], paidTracks[1]);

const actions = oneof(
  {
    weight: 4,
    arbitrary: tracks.map<Action>((track) => (harness) => harness.playback.play(track)),
  },
  tracks.map<Action>(
    (track) => (harness) => harness.listening.repeatRange(track, { fromIndex: 1, toIndex: 2 }),
  ),
  constantFrom<Action>(
    ({ listening }) => listening.clearLoop(),
    ({ playback }) => playback.pause(),
    ({ playback }) => playback.stop(),
    () => jest.advanceTimersByTime(20_000),
  ),
  integer({ min: -70_000, max: 70_000 }).map<Action>(
    (deltaMs) => (harness) => harness.playback.seekBy(deltaMs),
  ),
  constantFrom('buffering', 'playing', 'paused').map<Action>(
    (status) => (harness) => harness.player.getSource() && harness.player.emitUpdate(status),
  ),
  constant<Action>(({ player }) => player.getSource() && player.emitUpdate('ended', 60_000)),
  constant<Action>(({ player }) => player.getSource() && player.emitError()),
  constantFrom('wifi', 'cellular', 'offline').map<Action>(
    (connection) => (harness) => harness.connection.replaceState(connection),
  ),
  constantFrom(...PLAYBACK_RATES).map<Action>(
    (playbackRate) => (harness) => harness.updateSettings({ playbackRate }),
  ),
  boolean().map<Action>((isFull) => (harness) => harness.setFullVersion(isFull)),
  tracks.map<Action>((track) => (harness) => harness.deleteTrack(track)),
);

/** Checks `expectInvariant` after each action of random sequences. */
function assertInvariant(expectInvariant: (harness: Harness) => void) {
  assert(
    property(array(actions, { maxLength: 40, size: 'max' }), (sequence) => {
      const localTracks = [freeTracks[0], paidTracks[0]];
      const harness = startTestListening({ book: audioBook, localTracks });
      for (const applyAction of sequence) {
        applyAction(harness);
        expectInvariant(harness);
      }
      harness.stopPlayback();
    }),
    { seed: 1257, numRuns: 200 },
  );
}

test('the player plays exactly while the status is active', () => {
  assertInvariant(({ playback, player }) => {
    const isPlaying = player.getSource()?.isPlaying ?? false;
    expect(isPlaying).toBe(isPlaybackActive(playback.getState().status));
  });
});

test('the status is idle exactly when there is no track', () => {
  assertInvariant(({ playback }) => {
    const { track, status } = playback.getState();
    expect(status === 'idle').toBe(track === null);
  });
});

test('the current track is never locked', () => {
  assertInvariant(({ book, playback, entitlement }) => {
    const { track } = playback.getState();
    if (track) expect(isPoemAccessible(book, track.poemId, entitlement.getState())).toBe(true);
  });
});

test("a loaded source is the current track's stream or its existing file", () => {
  assertInvariant(({ playback, player, queue, getUrl }) => {
    const { track } = playback.getState();
    const trackUris = track ? [getUrl(track), queue.findLocalUri(track)] : [];
    expect([undefined, ...trackUris]).toContain(player.getSource()?.uri);
  });
});

test("a loaded source is at the state's position", () => {
  assertInvariant(({ playback, player }) => {
    expect([undefined, playback.getState().positionMs]).toContain(player.getSource()?.positionMs);
  });
});

test('a loaded source has the saved rate', () => {
  assertInvariant(({ settings, player }) => {
    expect([undefined, settings.getState().playbackRate]).toContain(player.getSource()?.rate);
  });
});

test('a loop belongs to the current track', () => {
  assertInvariant(({ playback, listening }) => {
    expect([undefined, playback.getState().track]).toContain(listening.loop.getState()?.track);
  });
});
