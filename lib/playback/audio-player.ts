export interface LockScreenMetadata {
  title: string;
  artist: string;
  albumTitle: string;
}

export interface PlayerUpdate {
  status: 'buffering' | 'playing' | 'paused' | 'ended';
  positionMs: number;
}

/** `unreachable`: the host of a stream did not respond. `unplayable`: every other cause. */
export type PlayerError = 'unreachable' | 'unplayable';

export interface LoadRequest {
  uri: string;
  positionMs: number;
  rate: number;
  metadata: LockScreenMetadata;
  /** Also reports the changes made from the lock screen or by an audio interruption. */
  onUpdate(update: PlayerUpdate): void;
  onError(error: PlayerError): void;
}

/** Holds at most one source. Callbacks are asynchronous, and no method throws. */
export interface AudioPlayer {
  /** Replaces the source and plays it. The previous request receives no further callback. */
  load(request: LoadRequest): void;
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  /** Does not start playback. */
  setRate(rate: number): void;
  /** Releases the source and clears the lock screen. */
  unload(): void;
}
