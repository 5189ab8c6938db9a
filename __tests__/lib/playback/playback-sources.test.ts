import { freeTracks } from '@/__tests__/support/audio-book';
import { startTestPlayback } from '@/__tests__/support/playback-harness';

const [track, otherTrack] = freeTracks;

function startLocalPlayback() {
  const harness = startTestPlayback({ localTracks: [track], connection: 'offline' });
  harness.playback.play(track);
  harness.player.emitUpdate('playing', 7000);
  return harness;
}

test('play uses the downloaded file while offline', () => {
  expect(startLocalPlayback().player.getSource()?.uri).toMatch(/^file:/);
});

test('play prefers the downloaded file to the stream', () => {
  const { playback, player } = startTestPlayback({ localTracks: [track] });
  playback.play(track);
  expect(player.getSource()?.uri).toMatch(/^file:/);
});

test('play streams over cellular although wifiOnly is on', () => {
  const { playback, player, getUrl } = startTestPlayback({
    connection: 'cellular',
    settings: { wifiOnly: true },
  });
  playback.play(track);
  expect(player.getSource()?.uri).toBe(getUrl(track));
});

test('play without a file or a connection reports offline and unloads the previous track', () => {
  const { playback, player } = startLocalPlayback();
  playback.play(otherTrack);
  expect(playback.getState()).toEqual({ track: otherTrack, status: 'offline', positionMs: 0 });
  expect(player.getSource()).toBeNull();
});

test('a restored connection clears the offline status without starting playback', () => {
  const { playback, player, connection } = startTestPlayback({ connection: 'offline' });
  playback.play(track);
  connection.replaceState('wifi');
  expect(playback.getState().status).toBe('paused');
  expect(player.loadRequests).toEqual([]);
});

test('play resumes a paused stream from the file that was downloaded meanwhile', async () => {
  const { playback, player, queue, downloadTrack } = startTestPlayback();
  playback.play(track, 7000);
  playback.pause();
  await downloadTrack(track);
  playback.play(track);
  expect(player.getSource()).toMatchObject({ uri: queue.findLocalUri(track), positionMs: 7000 });
});

test('deleting the playing file continues from the stream at the same position', () => {
  const { player, deleteTrack, connection, getUrl } = startLocalPlayback();
  connection.replaceState('wifi');
  deleteTrack(track);
  expect(player.getSource()).toMatchObject({ uri: getUrl(track), positionMs: 7000 });
});

test('deleting the playing file without a connection reports offline', () => {
  const { playback, deleteTrack } = startLocalPlayback();
  deleteTrack(track);
  expect(playback.getState()).toEqual({ track, status: 'offline', positionMs: 7000 });
});

test('deleting the file of a paused track unloads it and keeps the position', () => {
  const { playback, player, deleteTrack } = startLocalPlayback();
  playback.pause();
  deleteTrack(track);
  expect(playback.getState()).toEqual({ track, status: 'paused', positionMs: 7000 });
  expect(player.getSource()).toBeNull();
});

test('a change to another download does not reload the playing file', async () => {
  const { player, connection, downloadTrack } = startLocalPlayback();
  connection.replaceState('wifi');
  await downloadTrack(otherTrack);
  expect(player.loadRequests).toHaveLength(1);
});
