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
import { freeTracks, paidTracks } from '@/__tests__/support/audio-book';
import { startTestPlayback } from '@/__tests__/support/playback-harness';
import { isPoemAccessible } from '@/lib/access/access';
import { isPlaybackActive } from '@/lib/playback/playback-state';
import { PLAYBACK_RATES } from '@/lib/settings/settings';

jest.useFakeTimers();

type Harness = ReturnType<typeof startTestPlayback>;
type Action = (harness: Harness) => unknown;

const tracks = constantFrom(freeTracks[0], freeTracks[1], paidTracks[0], paidTracks[1]);

const actions = oneof(
  {
    weight: 4,
    arbitrary: tracks.map<Action>((track) => (harness) => harness.playback.play(track)),
  },
  constantFrom<Action>(
    ({ playback }) => playback.pause(),
    ({ playback }) => playback.stop(),
    () => jest.advanceTimersByTime(20_000),
  ),
  integer({ min: -70_000, max: 70_000 }).map<Action>(
    (deltaMs) => (harness) => harness.playback.seekBy(deltaMs),
  ),
  constantFrom('buffering', 'playing', 'paused', 'ended').map<Action>(
    (status) => (harness) => harness.player.getSource() && harness.player.emitUpdate(status),
  ),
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

function expectPlayerMatchesState(harness: Harness) {
  const { book, playback, player, queue, entitlement, settings, getUrl } = harness;
  const { track, status, positionMs } = playback.getState();
  const source = player.getSource();
  expect(source?.isPlaying ?? false).toBe(isPlaybackActive(status));
  if (track === null) {
    expect({ status, source }).toEqual({ status: 'idle', source: null });
    return;
  }
  expect(isPoemAccessible(book, track.poemId, entitlement.getState())).toBe(true);
  if (source === null) return;
  expect([getUrl(track), queue.findLocalUri(track)]).toContain(source.uri);
  expect(source).toMatchObject({ positionMs, rate: settings.getState().playbackRate });
}

test('only the current, accessible track is ever loaded, and it plays only while active', () => {
  assert(
    property(array(actions, { maxLength: 40, size: 'max' }), (sequence) => {
      const harness = startTestPlayback({ localTracks: [freeTracks[0], paidTracks[0]] });
      for (const applyAction of sequence) {
        applyAction(harness);
        expectPlayerMatchesState(harness);
      }
      harness.stopPlayback();
    }),
    { seed: 1257, numRuns: 300 },
  );
});
