import { isPoemAccessible } from '@/lib/access/access';
import type { Entitlement } from '@/lib/access/entitlement';
import { type Book, listSectionTracks } from '@/lib/book/book';
import type { AudioTrack, Section } from '@/lib/book/book-package';
import type { CoupletRange } from '@/lib/book/couplet-range';
import { findPoemProgress, getResumeIndex } from '@/lib/progress/poem-progress';
import type { ProgressController } from '@/lib/progress/progress-controller';
import type { ReadingPosition } from '@/lib/reading/reading-position';
import type { Settings } from '@/lib/settings/settings';
import { createValueStore, type ReadonlyStore, type ValueStore } from '@/lib/store/store';
import { findTimeRange, getCoupletStartMs, type TimeRange } from './cues';
import type { PlaybackController } from './playback-controller';
import {
  findResumePositionMs,
  isPlaybackActive,
  type PlaybackState,
  selectRecitedIndex,
} from './playback-state';

interface ListeningDependencies {
  book: Book;
  playback: PlaybackController;
  settings: ReadonlyStore<Settings>;
  entitlement: ReadonlyStore<Entitlement>;
  progress: ProgressController;
  position: ValueStore<ReadingPosition | null>;
  /** Called when a command is refused because its track needs a connection or a download. */
  onMissingSource(): void;
}

interface Loop extends TimeRange {
  track: AudioTrack;
  range: CoupletRange;
}

/**
 * Starts tracks, repeats a range, advances through a section and saves the progress. Only player
 * events drive it, because Android stops JavaScript timers in the background.
 */
export interface ListeningController {
  loop: ReadonlyStore<Loop | null>;
  playTrack(track: AudioTrack, positionMs: number): void;
  /** Resumes the first unfinished poem that can play. A finished section starts again. */
  playSection(section: Section): void;
  /** Ignores a range without cues. */
  repeatRange(track: AudioTrack, range: CoupletRange): void;
  /** Playback continues from its position. */
  clearLoop(): void;
  subscribeToPlayback(): () => void;
}

export function createListeningController(
  dependencies: ListeningDependencies,
): ListeningController {
  const { book, playback, settings, entitlement, progress, position } = dependencies;
  const loop = createValueStore<Loop | null>(null);

  function validateTrackSource(track: AudioTrack): boolean {
    if (!isPoemAccessible(book, track.poemId, entitlement.getState())) return false;
    const hasSource = playback.hasSource(track);
    if (!hasSource) dependencies.onMissingSource();
    return hasSource;
  }

  function getSavedIndex(track: AudioTrack): number {
    return getResumeIndex(progress.records.getState(), book.getPoem(track.poemId));
  }

  /** False once another poem has been opened, whose reading position listening must not replace. */
  function hasReadingPosition(track: AudioTrack): boolean {
    return position.getState()?.poemId === track.poemId;
  }

  function saveReadingPosition({ poemId }: AudioTrack, coupletIndex: number): void {
    position.replaceState({ poemId, coupletIndex, updatedAt: new Date().toISOString() });
  }

  function playTrack(track: AudioTrack, positionMs: number): void {
    if (!validateTrackSource(track)) return;
    clearLoop();
    if (!hasReadingPosition(track)) saveReadingPosition(track, getSavedIndex(track));
    playback.play(track, positionMs);
  }

  function playSection(section: Section): void {
    const tracks = listSectionTracks(book, section);
    const unfinishedTracks = tracks.filter(
      ({ poemId }) => !findPoemProgress(progress.records.getState(), poemId)?.isFinished,
    );
    const candidates = unfinishedTracks.length > 0 ? unfinishedTracks : tracks;
    const track = candidates.find(playback.hasSource) ?? candidates[0];
    if (!track) return;
    const resumeMs = findResumePositionMs(playback.getState(), track);
    playTrack(track, resumeMs ?? getCoupletStartMs(track.cues, getSavedIndex(track)));
  }

  function repeatRange(track: AudioTrack, range: CoupletRange): void {
    const timeRange = findTimeRange(track.cues, range);
    if (timeRange === null || !validateTrackSource(track)) return;
    loop.replaceState({ track, range, ...timeRange });
    playback.play(track, timeRange.startMs);
  }

  function clearLoop(): void {
    loop.replaceState(null);
  }

  function applyLoop({ track, startMs, endMs }: Loop, { status, positionMs }: PlaybackState): void {
    const isPastEnd = isPlaybackActive(status) && positionMs >= endMs;
    if (isPastEnd || status === 'ended') playback.play(track, startMs);
  }

  function finishTrack(track: AudioTrack): void {
    progress.finishPoem(track.poemId);
    if (!settings.getState().autoAdvance) return;
    const nextTrack = listFollowingTracks(book, track).find(playback.hasSource);
    if (!nextTrack) return;
    if (hasReadingPosition(track)) saveReadingPosition(nextTrack, 0);
    playback.play(nextTrack, 0);
  }

  function saveRecitedCouplet(state: PlaybackState, previousState: PlaybackState): void {
    const { track } = state;
    const coupletIndex = selectRecitedIndex(state);
    if (track === null || coupletIndex === null) return;
    if (track === previousState.track && coupletIndex === selectRecitedIndex(previousState)) return;
    progress.saveCoupletIndex(track.poemId, coupletIndex);
    if (hasReadingPosition(track)) saveReadingPosition(track, coupletIndex);
  }

  function handlePlaybackChange(state: PlaybackState, previousState: PlaybackState): void {
    if (loop.getState()?.track !== state.track) clearLoop();
    const currentLoop = loop.getState();
    const hasJustEnded = state.status === 'ended' && previousState.status !== 'ended';
    if (currentLoop) applyLoop(currentLoop, state);
    else if (state.track && hasJustEnded) finishTrack(state.track);
    else saveRecitedCouplet(state, previousState);
  }

  return {
    loop,
    playTrack,
    playSection,
    repeatRange,
    clearLoop,
    subscribeToPlayback: () => playback.subscribe(handlePlaybackChange),
  };
}

/** Returns the tracks after `track` in its section. */
function listFollowingTracks(book: Book, track: AudioTrack): AudioTrack[] {
  const tracks = listSectionTracks(book, book.getSection(book.getPoem(track.poemId).sectionId));
  return tracks.slice(tracks.findIndex(({ id }) => id === track.id) + 1);
}
