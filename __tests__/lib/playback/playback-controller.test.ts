import { audioBook, freeTracks, paidTracks } from '@/__tests__/support/audio-book';
import { startTestPlayback } from '@/__tests__/support/playback-harness';
import { IDLE_PLAYBACK } from '@/lib/playback/playback-state';

const [track, otherTrack] = freeTracks;
const [paidTrack] = paidTracks;

function startPlayingAt(positionMs: number, playedTrack = track) {
  const harness = startTestPlayback();
  harness.playback.play(playedTrack);
  harness.player.emitUpdate('playing', positionMs);
  return harness;
}

test('play loads the stream', () => {
  const { playback, player, getUrl } = startTestPlayback();
  playback.play(track);
  expect(player.getSource()?.uri).toBe(getUrl(track));
});

test('a track buffers until the player reports playback', () => {
  const { playback } = startTestPlayback();
  playback.play(track);
  expect(playback.getState()).toEqual({ track, status: 'buffering', positionMs: 0 });
});

test("the state follows the player's updates", () => {
  const { playback } = startPlayingAt(250);
  expect(playback.getState()).toEqual({ track, status: 'playing', positionMs: 250 });
});

test('play passes the poem name and the section title to the lock screen', () => {
  const poem = audioBook.getPoem(track.poemId);
  expect(startPlayingAt(0).player.getSource()?.metadata).toMatchObject({
    title: poem.name,
    artist: expect.stringContaining(audioBook.getSection(poem.sectionId).title),
  });
});

test('play resumes a paused track without loading it again', () => {
  const { playback, player } = startPlayingAt(5000);
  playback.pause();
  playback.play(track);
  expect(playback.getState()).toMatchObject({ status: 'playing', positionMs: 5000 });
  expect(player.getSource()?.isPlaying).toBe(true);
  expect(player.loadRequests).toHaveLength(1);
});

test('play returns to buffering when the track was paused before it had loaded', () => {
  const { playback } = startTestPlayback();
  playback.play(track);
  playback.pause();
  playback.play(track);
  expect(playback.getState().status).toBe('buffering');
});

test('repeated play calls load the track once', () => {
  const { playback, player } = startTestPlayback();
  playback.play(track);
  playback.play(track);
  expect(player.loadRequests).toHaveLength(1);
});

test('play with positionMs seeks within the current track', () => {
  const { playback, player } = startPlayingAt(5000);
  playback.play(track, 30_000);
  expect(player.getSource()?.positionMs).toBe(30_000);
  expect(player.loadRequests).toHaveLength(1);
});

test('play replaces the current track and starts the new one from its beginning', () => {
  const { playback, player, getUrl } = startPlayingAt(5000);
  playback.play(otherTrack);
  expect(player.getSource()).toMatchObject({ uri: getUrl(otherTrack), positionMs: 0 });
});

test('play restarts an ended track', () => {
  const { playback, player } = startPlayingAt(5000);
  player.emitUpdate('ended', 59_700);
  playback.play(track);
  expect(player.getSource()).toMatchObject({ positionMs: 0, isPlaying: true });
});

test('an ended track is at its rounded duration', () => {
  const { playback, player } = startPlayingAt(5000);
  player.emitUpdate('ended', 59_300);
  expect(playback.getState().positionMs).toBe(60_000);
});

test('play resumes in the last second without a seek', () => {
  const { playback, player } = startPlayingAt(59_250);
  playback.pause();
  playback.play(track);
  expect(player.getSource()?.positionMs).toBe(59_250);
});

test('a paused update after the end keeps the ended status', () => {
  const { playback, player } = startPlayingAt(5000);
  player.emitUpdate('ended', 60_000);
  player.emitUpdate('paused');
  expect(playback.getState().status).toBe('ended');
});

test('seekTo in an ended track pauses at the new position', () => {
  const { playback, player } = startPlayingAt(5000);
  player.emitUpdate('ended', 60_000);
  playback.seekTo(20_000);
  expect(playback.getState()).toMatchObject({ status: 'paused', positionMs: 20_000 });
});

test.each([
  [5000, 10_000, 15_000],
  [5000, -10_000, 0],
  [55_000, 10_000, 59_000],
])('seekBy from %i ms by %i ms reaches %i ms', (positionMs, deltaMs, expectedMs) => {
  const { playback, player } = startPlayingAt(positionMs);
  playback.seekBy(deltaMs);
  expect(playback.getState().positionMs).toBe(expectedMs);
  expect(player.getSource()?.positionMs).toBe(expectedMs);
});

test('pause and seekTo do nothing while idle', () => {
  const { playback } = startTestPlayback();
  playback.pause();
  playback.seekTo(1000);
  expect(playback.getState()).toEqual(IDLE_PLAYBACK);
});

test('a pause from the lock screen reaches the state', () => {
  const { playback, player } = startPlayingAt(5000);
  player.emitUpdate('paused');
  expect(playback.getState().status).toBe('paused');
});

test('a resume from the lock screen reaches the state', () => {
  const { playback, player } = startPlayingAt(5000);
  playback.pause();
  player.emitUpdate('playing');
  expect(playback.getState().status).toBe('playing');
});

test('each track is loaded at the saved rate', () => {
  const { playback, player } = startTestPlayback({ settings: { playbackRate: 1.25 } });
  playback.play(track);
  playback.play(otherTrack);
  expect(player.loadRequests.map(({ rate }) => rate)).toEqual([1.25, 1.25]);
});

test('a rate change applies to a paused track without starting it', () => {
  const { playback, player, updateSettings } = startPlayingAt(5000);
  playback.pause();
  updateSettings({ playbackRate: 1.5 });
  expect(player.getSource()).toMatchObject({ rate: 1.5, isPlaying: false });
});

test('stop unloads the player and returns to idle', () => {
  const { playback, player } = startPlayingAt(5000);
  playback.stop();
  expect(playback.getState()).toEqual(IDLE_PLAYBACK);
  expect(player.getSource()).toBeNull();
});

test('the teardown unloads the player', () => {
  const { player, stopPlayback } = startPlayingAt(5000);
  stopPlayback();
  expect(player.getSource()).toBeNull();
});

test('play ignores a locked track, even a downloaded one', () => {
  const { playback, player } = startTestPlayback({ isFull: false, localTracks: [paidTrack] });
  playback.play(paidTrack);
  expect(playback.getState()).toEqual(IDLE_PLAYBACK);
  expect(player.loadRequests).toEqual([]);
});

test('a revoked entitlement stops a track that has become locked', () => {
  const { playback, player, setFullVersion } = startPlayingAt(5000, paidTrack);
  setFullVersion(false);
  expect(playback.getState()).toEqual(IDLE_PLAYBACK);
  expect(player.getSource()).toBeNull();
});

test('a revoked entitlement does not stop a free track', () => {
  const { playback, setFullVersion } = startPlayingAt(5000);
  setFullVersion(false);
  expect(playback.getState().status).toBe('playing');
});
