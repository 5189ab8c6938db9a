import { containsPattern } from './match';
import { compileQuery, MIN_PREFIX_LENGTH, type Query } from './query';
import { findRecords, type TextIndex } from './text-index';

/**
 * Returns the items that contain every word of `query`, as often as it does, but not the phrase.
 * They are in item order.
 */
export function findAnyOrderMatches<Item>(index: TextIndex<Item>, query: Query): Item[] {
  const words = query.normText.split(' ');
  let records = words.length > 1 ? findRecords(index, query.spellingGroups) : [];
  for (const word of new Set(words)) {
    if (records.length === 0) break;
    const pattern = createWordPattern(word);
    const minCount = words.filter((otherWord) => otherWord === word).length;
    records = records.filter(({ normText }) => (normText.match(pattern)?.length ?? 0) >= minCount);
  }
  return records
    .filter(({ normText }) => !containsPattern(normText, query.phrasePattern))
    .map((record) => record.item);
}

export function createWordPattern(normWord: string): RegExp {
  const { letters, wholeWordPattern, wordStartPattern } = compileQuery(normWord);
  return letters.length < MIN_PREFIX_LENGTH ? wholeWordPattern : wordStartPattern;
}
