import { startTestListening } from '@/__tests__/support/playback-harness';
import { book, bookPackage, freeSection, getTrack } from '@/__tests__/support/sample-content';
import { createBook } from '@/lib/book/book';

// No test advances the timers: Android stops them in the background.
jest.useFakeTimers();

const tracks = freeSection.poemIds.map(book.getPoem).map(getTrack);
const [firstTrack, secondTrack, thirdTrack, lastTrack] = tracks;

const bookWithoutSecondTrack = createBook({
  ...bookPackage,
  poems: book.poems.map((poem) =>
    poem.audioId === secondTrack.id ? { ...poem, audioId: null } : poem,
  ),
  audioTracks: book.audioTracks.filter((track) => track !== secondTrack),
});

describe('when a track ends', () => {
  function finishTrack(track = firstTrack, options: Parameters<typeof startTestListening>[0] = {}) {
    const harness = startTestListening(options);
    harness.listening.playTrack(track, 0);
    jest.spyOn(harness.player, 'unload');
    harness.player.emitUpdate('ended');
    return harness;
  }

  test("the section's next track starts from its beginning", () => {
    const { playback } = finishTrack();
    expect(playback.getState()).toEqual({ track: secondTrack, status: 'buffering', positionMs: 0 });
  });

  test('the player is not unloaded, so it keeps the lock screen', () => {
    expect(finishTrack().player.unload).not.toHaveBeenCalled();
  });

  test('a pause that iOS reports before the end does not prevent the next track', () => {
    const { listening, playback, player } = startTestListening();
    listening.playTrack(firstTrack, 0);
    player.emitUpdate('paused', 181_000);
    player.emitUpdate('ended');
    expect(playback.getState().track).toBe(secondTrack);
  });

  test("playback stops at the section's end", () => {
    const { playback } = finishTrack(lastTrack);
    expect(playback.getState()).toMatchObject({ track: lastTrack, status: 'ended' });
  });

  test('playback stops when autoAdvance is off', () => {
    const { playback } = finishTrack(firstTrack, { settings: { autoAdvance: false } });
    expect(playback.getState()).toMatchObject({ track: firstTrack, status: 'ended' });
  });

  test('a half-read next poem starts from its beginning too', () => {
    const { listening, playback, player, progress } = startTestListening();
    progress.saveCoupletIndex(secondTrack.poemId, 3);
    listening.playTrack(firstTrack, 0);
    player.emitUpdate('ended');
    expect(playback.getState()).toMatchObject({ track: secondTrack, positionMs: 0 });
  });

  test('deleting its file later does not start the next track', () => {
    const localTracks = [firstTrack];
    const harness = finishTrack(firstTrack, { connection: 'offline', localTracks });
    harness.connection.replaceState('wifi');
    harness.deleteTrack(firstTrack);
    expect(harness.playback.getState().status).toBe('ended');
  });

  test('a poem without a track is skipped', () => {
    const { playback } = finishTrack(firstTrack, { book: bookWithoutSecondTrack });
    expect(playback.getState().track).toBe(thirdTrack);
  });

  test('offline, tracks that are not downloaded are skipped', () => {
    const localTracks = [firstTrack, lastTrack];
    const { playback } = finishTrack(firstTrack, { connection: 'offline', localTracks });
    expect(playback.getState().track).toBe(lastTrack);
  });

  test('offline, playback stops when no later track is downloaded', () => {
    const localTracks = [firstTrack, secondTrack];
    const { playback } = finishTrack(secondTrack, { connection: 'offline', localTracks });
    expect(playback.getState()).toMatchObject({ track: secondTrack, status: 'ended' });
  });
});

describe('playSection', () => {
  test('starts at the first unfinished poem', () => {
    const { listening, playback, progress } = startTestListening();
    progress.finishPoem(firstTrack.poemId);
    progress.saveCoupletIndex(thirdTrack.poemId, 1);
    listening.playSection(freeSection);
    expect(playback.getState()).toMatchObject({ track: secondTrack, positionMs: 0 });
  });

  test('resumes that poem at its saved couplet', () => {
    const { listening, playback, progress } = startTestListening();
    progress.saveCoupletIndex(firstTrack.poemId, 4);
    listening.playSection(freeSection);
    expect(playback.getState()).toMatchObject({ track: firstTrack, positionMs: 21_000 });
  });

  test('resumes a paused track at its position', () => {
    const { listening, playback, player } = startTestListening();
    listening.playSection(freeSection);
    player.emitUpdate('playing', 23_500);
    playback.pause();
    listening.playSection(freeSection);
    expect(playback.getState()).toMatchObject({ status: 'playing', positionMs: 23_500 });
  });

  test('starts a finished section from its beginning', () => {
    const { listening, playback, progress } = startTestListening();
    progress.saveCoupletIndex(firstTrack.poemId, 35);
    for (const poemId of freeSection.poemIds) progress.finishPoem(poemId);
    listening.playSection(freeSection);
    expect(playback.getState()).toMatchObject({ track: firstTrack, positionMs: 0 });
  });

  test('offline, starts at the first downloaded track', () => {
    const localTracks = [thirdTrack];
    const { listening, playback } = startTestListening({ connection: 'offline', localTracks });
    listening.playSection(freeSection);
    expect(playback.getState().track).toBe(thirdTrack);
  });

  test('offline without a download, reports the missing source', () => {
    const { listening, onMissingSource } = startTestListening({ connection: 'offline' });
    listening.playSection(freeSection);
    expect(onMissingSource).toHaveBeenCalledTimes(1);
  });
});
