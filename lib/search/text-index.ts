import { removeSeparators } from '@/lib/persian/normalize';
import { findLineIndexes, indexLines, type JoinedLines } from './joined-lines';

export interface TextRecord<Item> {
  item: Item;
  normText: string;
}

/** One normalized text per item. */
export interface TextIndex<Item> {
  records: TextRecord<Item>[];
  /** One line per record: its text without separators. */
  letters: JoinedLines;
}

export function createTextIndex<Item>(
  items: Item[],
  getNormText: (item: Item) => string,
): TextIndex<Item> {
  const records = items.map((item) => ({ item, normText: getNormText(item) }));
  const joinedText = records.map((record) => record.normText).join('\n');
  return { records, letters: indexLines(removeSeparators(joinedText)) };
}

/**
 * Returns the records whose letters contain a substring of every group, in item order. The first
 * group is scanned for, so it should be the rarest, and its substrings must not be empty.
 */
export function findRecords<Item>(
  { records, letters }: TextIndex<Item>,
  [firstGroup = [], ...otherGroups]: string[][],
): TextRecord<Item>[] {
  let lineIndexes = [
    ...new Set(firstGroup.flatMap((substring) => findLineIndexes(letters, substring))),
  ];
  for (const group of otherGroups) {
    lineIndexes = lineIndexes.filter((lineIndex) =>
      group.some((substring) => letters.lines[lineIndex]?.includes(substring)),
    );
  }
  return lineIndexes
    .sort((left, right) => left - right)
    .map((lineIndex) => records[lineIndex])
    .filter((record) => record !== undefined);
}
