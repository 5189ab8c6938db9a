import { removeSeparators } from '@/lib/persian/normalize';

const RECORD_TERMINATOR = '\n';

interface TextRecord<Item> {
  item: Item;
  normText: string;
  /** `normText` without separators. */
  letters: string;
}

/**
 * One normalized text per item. Without a JIT, `indexOf` on one long string is much faster than
 * a loop over the records, so the index also holds their letters concatenated.
 */
export interface TextIndex<Item> {
  joinedLetters: string;
  /** In item order. The key is the offset of the record's terminator in `joinedLetters`. */
  recordsByEndOffset: Map<number, TextRecord<Item>>;
}

export function createTextIndex<Item>(
  items: Item[],
  getNormText: (item: Item) => string,
): TextIndex<Item> {
  const normTexts = items.map(getNormText);
  const joinedLetters = removeSeparators(normTexts.join(RECORD_TERMINATOR)) + RECORD_TERMINATOR;
  const recordsByEndOffset = new Map<number, TextRecord<Item>>();
  let startOffset = 0;
  items.forEach((item, index) => {
    const endOffset = joinedLetters.indexOf(RECORD_TERMINATOR, startOffset);
    const letters = joinedLetters.slice(startOffset, endOffset);
    recordsByEndOffset.set(endOffset, { item, normText: normTexts[index] ?? '', letters });
    startOffset = endOffset + 1;
  });
  return { joinedLetters, recordsByEndOffset };
}

/** Returns the records whose letters contain one of the non-empty `keywords`, in item order. */
export function findRecords<Item>(index: TextIndex<Item>, keywords: string[]): TextRecord<Item>[] {
  const endOffsets = keywords.flatMap((keyword) => findEndOffsets(index.joinedLetters, keyword));
  return [...new Set(endOffsets)]
    .sort((left, right) => left - right)
    .map((endOffset) => index.recordsByEndOffset.get(endOffset))
    .filter((record) => record !== undefined);
}

function findEndOffsets(joinedLetters: string, keyword: string): number[] {
  const endOffsets: number[] = [];
  let keywordOffset = joinedLetters.indexOf(keyword);
  while (keywordOffset !== -1) {
    const endOffset = joinedLetters.indexOf(RECORD_TERMINATOR, keywordOffset);
    endOffsets.push(endOffset);
    keywordOffset = joinedLetters.indexOf(keyword, endOffset);
  }
  return endOffsets;
}
