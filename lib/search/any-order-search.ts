import { containsPattern } from './match';
import { compileQuery, MIN_PREFIX_LENGTH, type Query } from './query';
import { findRecords, type TextIndex } from './text-index';

/** Returns the items that contain every word of `query` but not the phrase, in item order. */
export function findAnyOrderMatches<Item>(index: TextIndex<Item>, query: Query): Item[] {
  const records = query.words.length > 1 ? findRecords(index, query.spellingGroups) : [];
  if (records.length === 0) return [];
  const patterns = createWordPatterns(query);
  return records
    .filter(({ normText }) => patterns.every((pattern) => containsPattern(normText, pattern)))
    .filter(({ normText }) => !containsPattern(normText, query.phrasePattern))
    .map((record) => record.item);
}

/** Returns one pattern for each distinct word of `query`. */
export function createWordPatterns(query: Query): RegExp[] {
  return [...new Set(query.normText.split(' '))]
    .map(compileQuery)
    .map(({ letters, wholeWordPattern, wordStartPattern }) =>
      letters.length < MIN_PREFIX_LENGTH ? wholeWordPattern : wordStartPattern,
    );
}
