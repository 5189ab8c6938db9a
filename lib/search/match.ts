import type { Query } from './query';
import { prioritizeItems } from './ranking';
import { findRecords, type TextIndex } from './text-index';

export interface Match<Item> {
  item: Item;
  /** The match starts and ends on word boundaries. */
  isWholeWord: boolean;
}

/** Returns the matches in item order. */
export function findMatches<Item>(index: TextIndex<Item>, query: Query): Match<Item>[] {
  const matches: Match<Item>[] = [];
  for (const { item, normText } of findRecords(index, query.spellingGroups)) {
    const isWholeWord = containsPattern(normText, query.wholeWordPattern);
    // `includes` decides most records, at a fraction of the pattern's cost.
    if (
      isWholeWord ||
      normText.includes(query.normText) ||
      containsPattern(normText, query.phrasePattern)
    ) {
      matches.push({ item, isWholeWord });
    }
  }
  return matches;
}

/** Unlike `RegExp.test`, `String.search` ignores the `lastIndex` of a global pattern. */
export function containsPattern(normText: string, pattern: RegExp): boolean {
  return normText.search(pattern) !== -1;
}

/** Returns the items with whole-word matches first, and otherwise in the order of `matches`. */
export function rankMatches<Item>(matches: Match<Item>[]): Item[] {
  return prioritizeItems(matches, (match) => match.isWholeWord).map((match) => match.item);
}
