import { freeTracks } from '@/__tests__/support/audio-book';
import { startTestPlayback } from '@/__tests__/support/playback-harness';

jest.useFakeTimers();

const [track] = freeTracks;

function startStream() {
  const harness = startTestPlayback();
  harness.playback.play(track, 7000);
  return harness;
}

test('the first error reloads the stream at the same position', () => {
  const { playback, player } = startStream();
  player.emitUpdate('playing', 9000);
  player.emitError();
  expect(player.loadRequests.map(({ positionMs }) => positionMs)).toEqual([7000, 9000]);
  expect(playback.getState().status).toBe('buffering');
});

test.each([
  ['unplayable', 'failed'],
  ['unreachable', 'offline'],
] as const)('a second %s error unloads the player and reports %s', (error, status) => {
  const { playback, player } = startStream();
  player.emitError(error);
  player.emitError(error);
  expect(playback.getState()).toEqual({ track, status, positionMs: 7000 });
  expect(player.getSource()).toBeNull();
});

test.each([
  [10_000, 'failed'],
  [10_001, 'buffering'],
])('an error %i ms after the retried position leads to %s', (elapsedMs, status) => {
  const { playback, player } = startStream();
  player.emitError();
  player.emitUpdate('playing', 7000 + elapsedMs);
  player.emitError();
  expect(playback.getState().status).toBe(status);
});

test('play reloads a failed track from its position, with a new retry', () => {
  const { playback, player } = startStream();
  player.emitError();
  player.emitError();
  playback.play(track);
  player.emitError();
  expect(playback.getState()).toMatchObject({ status: 'buffering', positionMs: 7000 });
});

test.each([0, 1])('an error without a connection reports offline after %i retries', (count) => {
  const { playback, player, connection } = startStream();
  if (count === 1) player.emitError();
  connection.replaceState('offline');
  player.emitError();
  expect(playback.getState().status).toBe('offline');
});

test('an error while paused does not start playback', () => {
  const { playback, player } = startStream();
  playback.pause();
  player.emitError();
  expect(playback.getState().status).toBe('paused');
  expect(player.getSource()).toBeNull();
});

test('20 seconds of buffering count as an error', () => {
  const { player } = startStream();
  jest.advanceTimersByTime(19_999);
  expect(player.loadRequests).toHaveLength(1);
  jest.advanceTimersByTime(1);
  expect(player.loadRequests).toHaveLength(2);
});

test('a second timeout reports failed', () => {
  const { playback } = startStream();
  jest.advanceTimersByTime(40_000);
  expect(playback.getState().status).toBe('failed');
});

test('updates that repeat the same position do not postpone the timeout', () => {
  const { player } = startStream();
  jest.advanceTimersByTime(15_000);
  player.emitUpdate('buffering');
  jest.advanceTimersByTime(5000);
  expect(player.loadRequests).toHaveLength(2);
});

test('progress postpones the timeout', () => {
  const { player } = startStream();
  jest.advanceTimersByTime(15_000);
  player.emitUpdate('playing', 7250);
  jest.advanceTimersByTime(15_000);
  expect(player.loadRequests).toHaveLength(1);
});

test('a paused track does not time out', () => {
  const { playback, player } = startStream();
  playback.pause();
  jest.advanceTimersByTime(60_000);
  expect(player.getSource()).toMatchObject({ isPlaying: false });
});
