import { startTestListening } from '@/__tests__/support/playback-harness';
import { freePoem, getTrack, shortPoem } from '@/__tests__/support/sample-content';

// No test advances the timers: Android stops them in the background.
jest.useFakeTimers();

const track = getTrack(shortPoem);
const otherTrack = getTrack(freePoem);
/** From 6,000 to 16,000 ms. */
const MIDDLE_RANGE = { fromIndex: 1, toIndex: 2 };
/** From 16,000 ms to the end of the track. */
const FINAL_RANGE = { fromIndex: 3, toIndex: 4 };

function startLoop(range = MIDDLE_RANGE) {
  const harness = startTestListening({ localTracks: [track] });
  harness.listening.repeatRange(track, range);
  harness.player.emitUpdate('playing');
  return harness;
}

test('repeatRange plays from the first couplet of the range', () => {
  expect(startLoop().player.getSource()).toMatchObject({ positionMs: 6000, isPlaying: true });
});

test.each([
  [15_999, 15_999],
  [16_000, 6000],
  [16_250, 6000],
])('an update at %i ms leaves the player at %i ms', (positionMs, expectedMs) => {
  const { player } = startLoop();
  player.emitUpdate('playing', positionMs);
  expect(player.getSource()).toMatchObject({ positionMs: expectedMs, isPlaying: true });
});

test('a range that ends the poem repeats each time the track ends', () => {
  const { playback, player } = startLoop(FINAL_RANGE);
  for (let passCount = 0; passCount < 3; passCount += 1) {
    player.emitUpdate('ended', 26_000);
    expect(playback.getState()).toEqual({ track, status: 'playing', positionMs: 16_000 });
  }
});

test('a loop saves no progress and does not finish the poem', () => {
  const { player, progress } = startLoop(FINAL_RANGE);
  player.emitUpdate('playing', 22_000);
  player.emitUpdate('ended', 26_000);
  expect(progress.records.getState()).toEqual([]);
});

test('a seek past the range while paused does not start playback', () => {
  const { playback } = startLoop();
  playback.pause();
  playback.seekTo(20_000);
  expect(playback.getState()).toMatchObject({ status: 'paused', positionMs: 20_000 });
});

test('a resume past the range returns to its start', () => {
  const { playback, player } = startLoop();
  playback.pause();
  playback.seekTo(20_000);
  playback.play(track);
  expect(player.getSource()).toMatchObject({ positionMs: 6000, isPlaying: true });
});

test('a loop continues after a retry', () => {
  const { player } = startLoop();
  player.emitError();
  player.emitUpdate('playing', 16_000);
  expect(player.getSource()?.positionMs).toBe(6000);
});

test('repeatRange replaces another track', () => {
  const { listening, playback, player } = startTestListening();
  listening.playTrack(otherTrack, 0);
  listening.repeatRange(track, MIDDLE_RANGE);
  player.emitUpdate('playing', 16_000);
  expect(playback.getState()).toMatchObject({ track, positionMs: 6000 });
});

test('after clearLoop, playback continues past the range', () => {
  const { listening, player } = startLoop();
  listening.clearLoop();
  player.emitUpdate('playing', 16_250);
  expect(player.getSource()).toMatchObject({ positionMs: 16_250, isPlaying: true });
});

test('playTrack from another couplet clears the loop', () => {
  const { listening, player } = startLoop();
  listening.playTrack(track, 21_000);
  expect(player.getSource()?.positionMs).toBe(21_000);
});

test('stop clears the loop', () => {
  const { listening, playback } = startLoop();
  playback.stop();
  expect(listening.loop.getState()).toBeNull();
});

describe('offline, on a track that is not downloaded', () => {
  test('playTrack keeps the current loop', () => {
    const { listening, connection } = startLoop();
    connection.replaceState('offline');
    listening.playTrack(otherTrack, 0);
    expect(listening.loop.getState()).toMatchObject({ track, range: MIDDLE_RANGE });
  });

  test('repeatRange keeps the current loop', () => {
    const { listening, connection } = startLoop();
    connection.replaceState('offline');
    listening.repeatRange(otherTrack, FINAL_RANGE);
    expect(listening.loop.getState()).toMatchObject({ track, range: MIDDLE_RANGE });
  });
});
