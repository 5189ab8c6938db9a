import { freePoem, freeSection, shortPoem } from '@/__tests__/support/sample-content';
import {
  countFinishedPoems,
  findCurrentPoemId,
  findLatestUnfinished,
  getResumeIndex,
  type PoemProgress,
} from '@/lib/progress/poem-progress';
import { createProgressController } from '@/lib/progress/progress-controller';
import { createValueStore } from '@/lib/store/store';

const { records, saveCoupletIndex, finishPoem, clearProgress } = createProgressController(
  createValueStore<PoemProgress[]>([]),
);
const { poemIds } = freeSection;

beforeEach(clearProgress);

describe('getResumeIndex', () => {
  test('returns the couplet of an unfinished poem after another poem was read', () => {
    saveCoupletIndex(freePoem.id, 20);
    saveCoupletIndex(shortPoem.id, 2);

    expect(getResumeIndex(records.getState(), freePoem)).toBe(20);
  });

  test('returns 0 for a finished poem, also after it is read again', () => {
    finishPoem(freePoem.id);
    saveCoupletIndex(freePoem.id, 20);

    expect(getResumeIndex(records.getState(), freePoem)).toBe(0);
  });

  test('clamps an index past the end of the poem', () => {
    saveCoupletIndex(shortPoem.id, 40);

    expect(getResumeIndex(records.getState(), shortPoem)).toBe(4);
  });
});

test('countFinishedPoems counts each finished poem of poemIds once', () => {
  finishPoem(freePoem.id);
  finishPoem(freePoem.id);
  finishPoem('p999');
  saveCoupletIndex(shortPoem.id, 2);

  expect(countFinishedPoems(records.getState(), poemIds)).toBe(1);
});

test('findLatestUnfinished follows the latest update, not the first', () => {
  saveCoupletIndex(freePoem.id, 1);
  saveCoupletIndex(shortPoem.id, 2);
  saveCoupletIndex(freePoem.id, 3);

  expect(findLatestUnfinished(records.getState(), poemIds)?.poemId).toBe(freePoem.id);
});

test('findLatestUnfinished skips finished poems and poems outside poemIds', () => {
  saveCoupletIndex(freePoem.id, 1);
  finishPoem(shortPoem.id);
  saveCoupletIndex('p999', 1);

  expect(findLatestUnfinished(records.getState(), poemIds)?.poemId).toBe(freePoem.id);
});

describe('findCurrentPoemId', () => {
  test('returns undefined for a section that was not read', () => {
    saveCoupletIndex('p999', 1);

    expect(findCurrentPoemId(records.getState(), poemIds)).toBeUndefined();
  });

  test('returns the poem read last', () => {
    saveCoupletIndex(poemIds[2], 1);
    saveCoupletIndex(poemIds[1], 1);

    expect(findCurrentPoemId(records.getState(), poemIds)).toBe(poemIds[1]);
  });

  test('returns the next unfinished poem after a finished one', () => {
    finishPoem(poemIds[2]);
    finishPoem(poemIds[1]);

    expect(findCurrentPoemId(records.getState(), poemIds)).toBe(poemIds[3]);
  });
});
