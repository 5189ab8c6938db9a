import { z } from 'zod';
import { clampCoupletIndex } from '@/lib/book/book';
import type { Poem } from '@/lib/book/book-package';

export const poemProgressSchema = z.object({
  poemId: z.string(),
  coupletIndex: z.int().min(0),
  /** Stays true when the poem is read again. */
  isFinished: z.boolean(),
  updatedAt: z.iso.datetime(),
});

/** One record per poem that was read or heard. The stored list is ordered least recent first. */
export type PoemProgress = z.infer<typeof poemProgressSchema>;

export function findPoemProgress(
  records: PoemProgress[],
  poemId: string,
): PoemProgress | undefined {
  return records.find((record) => record.poemId === poemId);
}

/** An unfinished poem resumes. Any other opens at its top. */
export function getResumeIndex(records: PoemProgress[], poem: Poem): number {
  const record = findPoemProgress(records, poem.id);
  return record && !record.isFinished ? clampCoupletIndex(poem, record.coupletIndex) : 0;
}

export function countFinishedPoems(records: PoemProgress[], poemIds: string[]): number {
  return records.filter(({ poemId, isFinished }) => isFinished && poemIds.includes(poemId)).length;
}

export function findLatestUnfinished(
  records: PoemProgress[],
  poemIds: string[],
): PoemProgress | undefined {
  return records.findLast(({ poemId, isFinished }) => !isFinished && poemIds.includes(poemId));
}

/** Returns the poem of `poemIds` that was read last or, if it is finished, the next unfinished one. */
export function findCurrentPoemId(records: PoemProgress[], poemIds: string[]): string | undefined {
  const latestRecord = records.findLast(({ poemId }) => poemIds.includes(poemId));
  if (!latestRecord) return undefined;
  return poemIds
    .slice(poemIds.indexOf(latestRecord.poemId))
    .find((poemId) => !findPoemProgress(records, poemId)?.isFinished);
}
