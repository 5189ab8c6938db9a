import { createAudioPlayer, type AudioPlayer as NativePlayer, setAudioModeAsync } from 'expo-audio';
import { reportError } from '@/lib/errors/report-error';
import type { AudioPlayer, LoadRequest, LockScreenMetadata } from '@/lib/playback/audio-player';
import { openSourceSession, type SourceSession } from './source-session';

const UPDATE_INTERVAL_MS = 250;

export function createDeviceAudioPlayer(): AudioPlayer {
  let nativePlayer: NativePlayer | null = null;
  let session: SourceSession | null = null;

  function load(request: LoadRequest): void {
    session?.close();
    // A track change updates the metadata only. Android cannot start the playback service from the
    // background, and on iOS each lock screen activation registers its command handlers again.
    if (nativePlayer === null) nativePlayer = createNativePlayer(request.metadata);
    else nativePlayer.updateLockScreenMetadata(request.metadata);
    session = openSourceSession(nativePlayer, request);
  }

  /** A player that is only paused keeps loading, and resumes when an interruption ends. */
  function unload(): void {
    session?.close();
    nativePlayer?.clearLockScreenControls();
    nativePlayer?.remove();
    nativePlayer?.release();
    session = null;
    nativePlayer = null;
  }

  return {
    load,
    play: () => session?.play(),
    pause: () => session?.pause(),
    seekTo: (positionMs) => session?.seekTo(positionMs),
    setRate: (rate) => session?.setRate(rate),
    unload,
  };
}

function createNativePlayer(metadata: LockScreenMetadata): NativePlayer {
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  }).catch((error: unknown) => reportError('enable background playback', error));
  // Without keepAudioSessionActive, iOS deactivates the session 100 ms after a pause, which can
  // stop the track that was started in the meantime.
  const player = createAudioPlayer(null, {
    updateInterval: UPDATE_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  player.setActiveForLockScreen(true, metadata, { showSeekBackward: true, showSeekForward: true });
  return player;
}
