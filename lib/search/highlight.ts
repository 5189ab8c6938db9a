import type { Couplet, GlossEntry, TextSpan } from '@/lib/book/book-package';
import {
  joinWords,
  normalizeText,
  removeSeparators,
  splitWords,
  type Word,
} from '@/lib/persian/normalize';
import { getSecondOffset, joinHemistichs } from '@/lib/reading/text-segments';
import { createWordPattern } from './any-order-search';
import { findSimilarWords } from './fuzzy-search';
import { findTermWords } from './poem-terms';
import { parseQuery, type Query } from './query';

/** The rule by which a result matched. The same rule selects its highlighted words. */
export type MatchKind = 'exact' | 'anyOrder' | 'fuzzy' | 'poem';

const WORD_FINDERS: Record<MatchKind, (words: Word[], query: Query) => Word[]> = {
  exact: (words, query) => findMatchedWords(words, [query.phrasePattern]),
  anyOrder: (words, query) =>
    findMatchedWords(words, query.normText.split(' ').map(createWordPattern)),
  fuzzy: findSimilarWords,
  poem: findTermWords,
};

/** Returns the matches of `queryText` as offsets into `first + "\n" + second`. */
export function findCoupletHighlights(
  couplet: Couplet,
  queryText: string,
  matchKind?: MatchKind,
): TextSpan[] {
  return findTextHighlights(joinHemistichs(couplet), queryText, matchKind);
}

/** True when `couplet` has `highlights`, and its first hemistich has none of them. */
export function matchesOnlySecondHemistich(
  couplet: Couplet,
  highlights: readonly TextSpan[],
): boolean {
  return (
    highlights.length > 0 && highlights.every(({ start }) => start >= getSecondOffset(couplet))
  );
}

/** An entry that was found only by one of its forms has its whole headword highlighted. */
export function findHeadwordHighlights(entry: GlossEntry, queryText: string): TextSpan[] {
  const spans = findTextHighlights(entry.headword, queryText);
  const letters = removeSeparators(normalizeText(queryText));
  const matchesForm =
    letters !== '' &&
    entry.normForms.some((normForm) => removeSeparators(normForm).startsWith(letters));
  return spans.length === 0 && matchesForm ? [{ start: 0, end: entry.headword.length }] : spans;
}

/**
 * Returns sorted spans, one for each run of matched words within a line. They cover whole words,
 * because a span boundary inside a word breaks letter joining on Android.
 */
export function findTextHighlights(
  text: string,
  queryText: string,
  matchKind: MatchKind = 'exact',
): TextSpan[] {
  const query = parseQuery(queryText);
  if (query === null) return [];
  const words = splitWords(text);
  const matchedWords = new Set(WORD_FINDERS[matchKind](words, query));
  const spans: TextSpan[] = [];
  let currentSpan: TextSpan | null = null;
  for (const word of words) {
    if (!matchedWords.has(word)) {
      currentSpan = null;
    } else if (currentSpan === null || text.slice(currentSpan.end, word.start).includes('\n')) {
      currentSpan = { start: word.start, end: word.end };
      spans.push(currentSpan);
    } else {
      currentSpan.end = word.end;
    }
  }
  return spans;
}

/** The number of spaces before an offset of the normalized text is the index of its word. */
function findMatchedWords(words: Word[], patterns: RegExp[]): Word[] {
  const normText = joinWords(words);
  const matches = patterns.flatMap((pattern) => [...normText.matchAll(pattern)]);
  return matches.flatMap(({ 0: matchedText, index }) => {
    const firstWordIndex = countSpaces(normText.slice(0, index));
    return words.slice(firstWordIndex, firstWordIndex + countSpaces(matchedText) + 1);
  });
}

function countSpaces(text: string): number {
  return text.split(' ').length - 1;
}
