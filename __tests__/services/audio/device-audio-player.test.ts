import { setImmediate as flushPromises } from 'node:timers/promises';
import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createMockNativePlayer } from '@/__tests__/support/mock-native-player';
import { reportError } from '@/lib/errors/report-error';
import { createDeviceAudioPlayer } from '@/services/audio/device-audio-player';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

const metadata = { title: 'Poem', artist: 'Section', albumTitle: 'Book' };

function createRequest({ uri = 'file:///audio/track.mp3', positionMs = 0 } = {}) {
  return { uri, positionMs, rate: 1.25, metadata, onUpdate: jest.fn(), onError: jest.fn() };
}

function loadSource(request = createRequest()) {
  const nativePlayer = createMockNativePlayer();
  jest.mocked(createAudioPlayer).mockReturnValue(nativePlayer as never);
  const player = createDeviceAudioPlayer();
  player.load(request);
  return { player, nativePlayer, request };
}

function playSource() {
  const context = loadSource();
  context.nativePlayer.finishLoading();
  return context;
}

beforeEach(() => jest.clearAllMocks());

test('createDeviceAudioPlayer calls nothing native before the first load', () => {
  createDeviceAudioPlayer().unload();
  expect(createAudioPlayer).not.toHaveBeenCalled();
  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

test('load enables exclusive background playback', () => {
  loadSource();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test('a second load reuses the native player and its lock screen activation', () => {
  const { player, nativePlayer } = playSource();
  const nextMetadata = { ...metadata, title: 'Next poem' };
  player.load({ ...createRequest(), metadata: nextMetadata });
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(nativePlayer.setActiveForLockScreen.mock.calls).toMatchObject([[true, metadata, {}]]);
  expect(nativePlayer.updateLockScreenMetadata).toHaveBeenCalledWith(nextMetadata);
});

test('a source is given its rate once it has loaded', () => {
  expect(playSource().nativePlayer.setPlaybackRate).toHaveBeenCalledWith(1.25, 'high');
});

test('a source seeks to its start position with no tolerance', () => {
  const { nativePlayer } = loadSource(createRequest({ positionMs: 7500 }));
  nativePlayer.finishLoading();
  expect(nativePlayer.seekTo).toHaveBeenCalledWith(7.5, 0, 0);
});

test('a source plays only after the seek to its start position', async () => {
  const { nativePlayer } = loadSource(createRequest({ positionMs: 7500 }));
  nativePlayer.finishLoading();
  expect(nativePlayer.play).not.toHaveBeenCalled();
  await flushPromises();
  expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test('a pause during loading keeps the loaded source paused', () => {
  const { player, nativePlayer } = loadSource();
  player.pause();
  nativePlayer.finishLoading();
  expect(nativePlayer.play).not.toHaveBeenCalled();
});

test('a seek during loading applies once the source has loaded', () => {
  const { player, nativePlayer } = loadSource();
  player.seekTo(3000);
  nativePlayer.finishLoading();
  expect(nativePlayer.seekTo.mock.calls).toEqual([[3, 0, 0]]);
});

test('a source loaded from the ended callback plays on the same native player', () => {
  const { player, nativePlayer, request } = playSource();
  request.onUpdate.mockImplementation(() => player.load(createRequest()));
  nativePlayer.emitStatus({ didJustFinish: true });
  nativePlayer.finishLoading();
  expect(nativePlayer.playing).toBe(true);
  expect(nativePlayer.release).not.toHaveBeenCalled();
});

test('a seek and a play from the ended callback resume playback', async () => {
  const { player, nativePlayer, request } = playSource();
  request.onUpdate.mockImplementation(() => {
    player.seekTo(1000);
    player.play();
  });
  nativePlayer.emitStatus({ didJustFinish: true });
  // iOS also reports the pause at the end of the item.
  nativePlayer.emitStatus({ playing: false });
  await flushPromises();
  expect(nativePlayer.playing).toBe(true);
});

test('an event of the previous source reaches neither request', () => {
  const { player, nativePlayer, request } = playSource();
  const nextRequest = createRequest();
  player.load(nextRequest);
  nativePlayer.emitStatus({ isLoaded: true, didJustFinish: true, currentTime: 60 });
  expect(request.onUpdate).not.toHaveBeenCalled();
  expect(nextRequest.onUpdate).not.toHaveBeenCalled();
  expect(nativePlayer.playing).toBe(false);
});

test('an event during a seek does not report the old position', () => {
  const { player, nativePlayer, request } = playSource();
  player.seekTo(30_000);
  nativePlayer.emitStatus({ currentTime: 2 });
  expect(request.onUpdate).not.toHaveBeenCalled();
});

test.each<[Partial<AudioStatus>, string]>([
  [{ playing: true }, 'playing'],
  [{ playing: true, isBuffering: true }, 'buffering'],
  [{ playing: false, isBuffering: true }, 'buffering'],
  [{ playing: false, didJustFinish: true }, 'ended'],
])('the event %j is reported as %s', (event, status) => {
  const { nativePlayer, request } = playSource();
  Object.assign(nativePlayer, event);
  nativePlayer.emitStatus({ ...event, currentTime: 1.5 });
  expect(request.onUpdate).toHaveBeenCalledWith({ status, positionMs: 1500 });
});

test('a pause and a resume from the lock screen are reported', () => {
  const { nativePlayer, request } = playSource();
  for (const playing of [false, true]) {
    nativePlayer.playing = playing;
    nativePlayer.emitStatus({ playing });
  }
  expect(request.onUpdate.mock.calls.map(([{ status }]) => status)).toEqual(['paused', 'playing']);
});

test('a playing event that predates a pause is reported as paused', () => {
  const { player, nativePlayer, request } = playSource();
  player.pause();
  nativePlayer.emitStatus({ playing: true });
  expect(request.onUpdate).toHaveBeenCalledWith({ status: 'paused', positionMs: 0 });
});

test('a resume by the platform is followed by one play call', () => {
  const { player, nativePlayer } = playSource();
  player.pause();
  nativePlayer.emitStatus({ playing: false });
  nativePlayer.play.mockClear();
  nativePlayer.playing = true;
  nativePlayer.emitStatus({ currentTime: 1 });
  nativePlayer.emitStatus({ currentTime: 2 });
  expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test('setRate leaves a paused source paused until play', () => {
  const { player, nativePlayer } = playSource();
  player.pause();
  player.setRate(1.5);
  expect(nativePlayer.setPlaybackRate).toHaveBeenLastCalledWith(1.5, 'high');
  expect(nativePlayer.playing).toBe(false);
  player.play();
  expect(nativePlayer.playing).toBe(true);
});

test('a seek after the end does not start playback', async () => {
  const { player, nativePlayer } = playSource();
  nativePlayer.emitStatus({ didJustFinish: true });
  player.seekTo(1000);
  await flushPromises();
  expect(nativePlayer.playing).toBe(false);
});

test.each([
  ['answers', 'unplayable', () => Promise.resolve({ status: 404 } as Response)],
  ['does not answer', 'unreachable', () => Promise.reject(new TypeError('Request failed'))],
])('a stream error whose host %s is reported once as %s', async (_case, error, fetchHead) => {
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchHead);
  const { nativePlayer, request } = loadSource(createRequest({ uri: 'http://127.0.0.1/a.mp3' }));
  nativePlayer.emitStatus({ error: 'Source error' });
  nativePlayer.emitStatus({ error: 'Source error' });
  await flushPromises();
  expect(request.onError.mock.calls).toEqual([[error]]);
});

test('a player error is logged with its URI', () => {
  loadSource().nativePlayer.emitStatus({ error: 'Source error' });
  expect(reportError).toHaveBeenCalledWith('play file:///audio/track.mp3', 'Source error');
});

test('a refused audio session is reported as an error', async () => {
  const { nativePlayer, request } = loadSource();
  nativePlayer.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });
  nativePlayer.finishLoading();
  await flushPromises();
  expect(request.onError).toHaveBeenCalledWith('unplayable');
});

test('an error is not reported after its source has been replaced', async () => {
  const { player, nativePlayer, request } = loadSource();
  nativePlayer.emitStatus({ error: 'Source error' });
  player.load(createRequest());
  await flushPromises();
  expect(request.onError).not.toHaveBeenCalled();
});

test('unload pauses, clears the lock screen and releases the native player', () => {
  const { player, nativePlayer } = playSource();
  player.unload();
  expect(nativePlayer.playing).toBe(false);
  expect(nativePlayer.clearLockScreenControls).toHaveBeenCalledTimes(1);
  expect(nativePlayer.release).toHaveBeenCalledTimes(1);
});
