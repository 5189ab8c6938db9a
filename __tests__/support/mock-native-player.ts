import type { AudioStatus } from 'expo-audio';

type StatusListener = (status: Partial<AudioStatus>) => void;

/** The part of expo-audio's player that the adapter uses, with methods to emit its events. */
export function createMockNativePlayer() {
  const listeners = new Set<StatusListener>();
  const player = {
    isLoaded: false,
    isBuffering: false,
    playing: false,
    play: jest.fn(() => {
      player.playing = true;
    }),
    pause: jest.fn(() => {
      player.playing = false;
    }),
    replace: jest.fn(() => {
      player.isLoaded = false;
    }),
    seekTo: jest.fn(async () => {}),
    setPlaybackRate: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    clearLockScreenControls: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener(_eventName: string, listener: StatusListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitStatus(status: Partial<AudioStatus>) {
      const event = { currentTime: 0, playing: player.playing, ...status };
      for (const listener of listeners) listener(event);
    },
    finishLoading() {
      player.isLoaded = true;
      player.emitStatus({ isLoaded: true });
    },
  };
  return player;
}
