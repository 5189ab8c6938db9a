import { freePoem, shortPoem } from '@/__tests__/support/sample-content';
import { createPosition } from '@/__tests__/support/stored-data';
import { createProgressController } from '@/lib/progress/progress-controller';
import { createPositionTracker } from '@/lib/reading/position-tracker';
import type { ReaderVisit } from '@/lib/reading/reader-visit';
import { createValueStore } from '@/lib/store/store';

jest.useFakeTimers();

function startVisit(visitFields: Partial<ReaderVisit> = {}) {
  const position = createValueStore(null);
  const progress = createProgressController(createValueStore([]));
  progress.saveCoupletIndex(freePoem.id, 20);
  const visit = { poemId: freePoem.id, ...visitFields };
  const tracker = createPositionTracker({ poem: freePoem, visit, position, progress });
  tracker.startVisit();
  return { tracker, position, records: progress.records };
}

test.each([
  ['its progress', {}, 20],
  ['coupletIndex', { coupletIndex: 5 }, 5],
  ['the last couplet for an index past the end', { coupletIndex: 99 }, 35],
  ['the start of a lookup range', { lookup: { range: { fromIndex: 7, toIndex: 9 } } }, 7],
  ['the top for a lookup of the whole poem', { lookup: { range: null } }, 0],
])('a visit starts at %s', (_title, visitFields, expectedIndex) => {
  expect(startVisit(visitFields).position.getState().coupletIndex).toBe(expectedIndex);
});

test.each([
  [999, 20],
  [1000, 22],
])('%i ms after the last of two changes, the stored index is %i', (delayMs, expectedIndex) => {
  const { tracker, position } = startVisit();
  tracker.setCoupletIndex(21);
  jest.advanceTimersByTime(600);
  tracker.setCoupletIndex(22);

  jest.advanceTimersByTime(delayMs);

  expect(position.getState().coupletIndex).toBe(expectedIndex);
});

test('a lookup changes no progress', () => {
  const { tracker, records } = startVisit({ lookup: { range: null } });

  tracker.setCoupletIndex(3);
  tracker.flushPosition();
  tracker.finishPoem();

  expect(records.getState()).toMatchObject([{ coupletIndex: 20, isFinished: false }]);
});

test('resumeVisit takes the position back from another poem', () => {
  const { tracker, position } = startVisit();
  position.replaceState(createPosition(shortPoem, 1));

  tracker.resumeVisit();

  expect(position.getState()).toMatchObject({ poemId: freePoem.id, coupletIndex: 20 });
});

test.each(['resumeVisit', 'flushPosition'])(
  '%s keeps a position that listening has advanced',
  (method) => {
    const { tracker, position } = startVisit();
    position.replaceState(createPosition(freePoem, 30));

    tracker[method]();

    expect(position.getState().coupletIndex).toBe(30);
  },
);

test('a visit at another couplet keeps the stored progress until the reader moves', () => {
  expect(startVisit({ coupletIndex: 5 }).records.getState()).toMatchObject([{ coupletIndex: 20 }]);
});
