import { startTestListening } from '@/__tests__/support/playback-harness';
import { book, freePoem, getTrack, shortPoem } from '@/__tests__/support/sample-content';
import { createPosition } from '@/__tests__/support/stored-data';

// No test advances the timers: Android stops them in the background.
jest.useFakeTimers();

const track = getTrack(freePoem);
const otherPosition = createPosition(book.getPoem('p101'), 2);

function startListening(options: Parameters<typeof startTestListening>[0] = {}) {
  const harness = startTestListening(options);
  harness.listening.playTrack(track, 0);
  return harness;
}

describe("a poem's progress", () => {
  test('follows the recited couplet', () => {
    const { player, progress } = startListening();
    player.emitUpdate('playing', 16_000);
    expect(progress.records.getState()).toMatchObject([
      { poemId: freePoem.id, coupletIndex: 3, isFinished: false },
    ]);
  });

  test('is written once per couplet', () => {
    const { player, progress } = startListening();
    const listener = jest.fn();
    progress.records.subscribe(listener);
    for (const positionMs of [6000, 6250, 10_750, 11_000]) player.emitUpdate('playing', positionMs);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('is saved when another track starts at the same couplet', () => {
    const { listening, player, progress } = startListening();
    player.emitUpdate('playing', 16_000);
    listening.playTrack(getTrack(shortPoem), 16_000);
    expect(progress.records.getState()[1]).toMatchObject({ poemId: shortPoem.id, coupletIndex: 3 });
  });

  test.each([true, false])(
    'is finished when its track ends, with autoAdvance %p',
    (autoAdvance) => {
      const { player, progress } = startListening({ settings: { autoAdvance } });
      player.emitUpdate('ended');
      expect(progress.records.getState()).toMatchObject([
        { poemId: freePoem.id, isFinished: true },
      ]);
    },
  );

  test('is not changed by a track without cues', () => {
    const { listening, player, progress } = startTestListening();
    progress.saveCoupletIndex(freePoem.id, 20);
    listening.playTrack({ ...track, cues: [] }, 0);
    player.emitUpdate('playing', 16_000);
    expect(progress.records.getState()).toMatchObject([{ coupletIndex: 20 }]);
  });
});

describe('the reading position', () => {
  test('moves to the saved couplet of a poem whose track is started', () => {
    const { listening, position, progress } = startTestListening();
    progress.saveCoupletIndex(freePoem.id, 20);
    position.replaceState(otherPosition);
    listening.playTrack({ ...track, cues: [] }, 0);
    expect(position.getState()).toMatchObject({ poemId: freePoem.id, coupletIndex: 20 });
  });

  test('follows the recited couplet', () => {
    const { player, position } = startListening();
    player.emitUpdate('playing', 16_000);
    expect(position.getState()).toMatchObject({ poemId: freePoem.id, coupletIndex: 3 });
  });

  test('stays at its couplet when a track without cues starts in the same poem', () => {
    const { listening, position } = startTestListening();
    position.replaceState(createPosition(freePoem, 12));
    listening.playTrack({ ...track, cues: [] }, 0);
    expect(position.getState()?.coupletIndex).toBe(12);
  });

  test('follows playback to the next poem', () => {
    const { player, position } = startListening();
    player.emitUpdate('ended');
    expect(position.getState()).toMatchObject({ poemId: shortPoem.id, coupletIndex: 0 });
  });

  test.each(['playing', 'ended'] as const)(
    'stays in a poem opened since, after a %s update',
    (status) => {
      const { player, position } = startListening();
      position.replaceState(otherPosition);
      player.emitUpdate(status, 16_000);
      expect(position.getState()).toBe(otherPosition);
    },
  );
});
