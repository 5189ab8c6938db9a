import type { PoemProgress } from '@/lib/progress/poem-progress';

/**
 * Returns one record per poem, least recent first. No progress moves backward, and a record of
 * `storedRecords` that the import does not advance is returned as the same object.
 */
export function mergeProgress(
  storedRecords: PoemProgress[],
  importedRecords: PoemProgress[],
): PoemProgress[] {
  const recordsByPoemId = new Map<string, PoemProgress>();
  for (const record of [...storedRecords, ...importedRecords]) {
    const existingRecord = recordsByPoemId.get(record.poemId);
    recordsByPoemId.set(record.poemId, advanceRecord(existingRecord ?? record, record));
  }
  return [...recordsByPoemId.values()].sort(
    (left, right) => Date.parse(left.updatedAt) - Date.parse(right.updatedAt),
  );
}

function advanceRecord(record: PoemProgress, otherRecord: PoemProgress): PoemProgress {
  const coupletIndex = Math.max(record.coupletIndex, otherRecord.coupletIndex);
  const isFinished = record.isFinished || otherRecord.isFinished;
  if (coupletIndex === record.coupletIndex && isFinished === record.isFinished) return record;
  const { updatedAt } = otherRecord.updatedAt > record.updatedAt ? otherRecord : record;
  return { ...record, coupletIndex, isFinished, updatedAt };
}
