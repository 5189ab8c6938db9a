import { freeTracks } from '@/__tests__/support/audio-book';
import { startTestPlayback } from '@/__tests__/support/playback-harness';

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

const [track, otherTrack] = freeTracks;

const PLAYING_FILE = { uri: expect.stringMatching(/^file:/), positionMs: 7000, isPlaying: true };

function startStream() {
  const harness = startTestPlayback();
  harness.playback.play(track);
  harness.player.emitUpdate('playing', 7000);
  return harness;
}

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

test('play without a file or a connection leaves the current track playing', () => {
  const { playback, player } = startLocalPlayback();
  playback.play(otherTrack);
  expect(playback.getState()).toEqual({ track, status: 'playing', positionMs: 7000 });
  expect(player.getSource()?.isPlaying).toBe(true);
});

function resumeStreamOffline() {
  const harness = startStream();
  harness.playback.pause();
  harness.connection.replaceState('offline');
  harness.playback.play(track);
  return harness;
}

test('resuming a stream without a connection reports offline', () => {
  const { playback } = resumeStreamOffline();
  expect(playback.getState()).toEqual({ track, status: 'offline', positionMs: 7000 });
});

test('a restored connection clears the offline status without starting playback', () => {
  const { playback, connection } = resumeStreamOffline();
  connection.replaceState('wifi');
  expect(playback.getState().status).toBe('paused');
});

describe.each([
  ['unreachable', 'offline'],
  ['unplayable', 'failed'],
] as const)('after a stream was %s twice', (error, status) => {
  function failStream() {
    const harness = startStream();
    harness.player.emitError(error);
    harness.player.emitError(error);
    return harness;
  }

  test(`downloading its track clears the ${status} status`, async () => {
    const { playback, downloadTrack } = failStream();
    await downloadTrack(track);
    expect(playback.getState()).toEqual({ track, status: 'paused', positionMs: 7000 });
  });

  test(`downloading another track keeps the ${status} status`, async () => {
    const { playback, downloadTrack } = failStream();
    await downloadTrack(otherTrack);
    expect(playback.getState().status).toBe(status);
  });
});

test('downloading another track keeps the failed status of a local file', async () => {
  const { playback, player, downloadTrack } = startTestPlayback({ localTracks: [track] });
  playback.play(track);
  player.emitError();
  player.emitError();
  await downloadTrack(otherTrack);
  expect(playback.getState().status).toBe('failed');
});

test('a buffering stream switches to its file when the download finishes', async () => {
  const { player, downloadTrack } = startStream();
  player.emitUpdate('buffering');
  await downloadTrack(track);
  expect(player.getSource()).toMatchObject(PLAYING_FILE);
});

describe('a playing stream whose download has finished', () => {
  test('is not interrupted', async () => {
    const { player, downloadTrack } = startStream();
    await downloadTrack(track);
    player.emitUpdate('playing', 7250);
    expect(player.loadRequests).toHaveLength(1);
  });

  test('switches to the file when it buffers', async () => {
    const { player, downloadTrack } = startStream();
    await downloadTrack(track);
    player.emitUpdate('buffering');
    expect(player.getSource()).toMatchObject(PLAYING_FILE);
  });

  test('switches to the file after 1 second without progress', async () => {
    const { player, downloadTrack } = startStream();
    await downloadTrack(track);
    jest.advanceTimersByTime(1000);
    expect(player.getSource()).toMatchObject(PLAYING_FILE);
  });

  test('switches to the file when its retry fails', async () => {
    const { player, downloadTrack } = startStream();
    player.emitError();
    player.emitUpdate('playing');
    await downloadTrack(track);
    player.emitError();
    expect(player.getSource()).toMatchObject(PLAYING_FILE);
  });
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

test('a file that is deleted and downloaded again clears its failed status', async () => {
  const { playback, player, deleteTrack, downloadTrack } = startTestPlayback({
    localTracks: [track],
  });
  playback.play(track);
  player.emitError();
  player.emitError();
  deleteTrack(track);
  await downloadTrack(track);
  expect(playback.getState().status).toBe('paused');
});

test('a change to another download does not reload the playing file', async () => {
  const { player, connection, downloadTrack } = startLocalPlayback();
  connection.replaceState('wifi');
  await downloadTrack(otherTrack);
  expect(player.loadRequests).toHaveLength(1);
});
