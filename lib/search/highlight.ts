import type { Couplet, TextSpan } from '@/lib/book/book-package';
import { joinWords, removeSeparators, splitWords, type Word } from '@/lib/persian/normalize';
import { joinHemistichs } from '@/lib/reading/text-segments';
import { createNearTerms } from './near-matches';
import { parseQuery } from './query';

const WHOLE_TEXT_PATTERN = /.+/g;

/** Returns the matches of `queryText` as offsets into `first + "\n" + second`. */
export function findCoupletHighlights(couplet: Couplet, queryText: string): TextSpan[] {
  const query = parseQuery(queryText);
  if (query === null) return [];
  const isQuoted = query.letters.includes(removeSeparators(couplet.normFirst + couplet.normSecond));
  const patterns = isQuoted ? [WHOLE_TEXT_PATTERN] : [query.wholeWordPattern, query.partialPattern];
  return findHighlights(joinHemistichs(couplet), patterns);
}

/** Returns the words of `queryText` that a near match contains, in the same offsets. */
export function findNearHighlights(couplet: Couplet, queryText: string): TextSpan[] {
  const query = parseQuery(queryText);
  if (query === null) return [];
  const patterns = createNearTerms(query).map((term) => term.pattern);
  return findHighlights(joinHemistichs(couplet), patterns);
}

export function findTextHighlights(text: string, queryText: string): TextSpan[] {
  const query = parseQuery(queryText);
  return query === null ? [] : findHighlights(text, [query.wholeWordPattern, query.partialPattern]);
}

/**
 * Returns sorted spans, one for each run of matched words within a line. They cover whole words,
 * because a span boundary inside a word breaks letter joining on Android.
 */
function findHighlights(text: string, patterns: RegExp[]): TextSpan[] {
  const words = splitWords(text);
  const matchedWords = findMatchedWords(words, patterns);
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
function findMatchedWords(words: Word[], patterns: RegExp[]): Set<Word> {
  const normText = joinWords(words);
  const matches = patterns.flatMap((pattern) => [...normText.matchAll(pattern)]);
  return new Set(
    matches.flatMap(({ 0: matchedText, index }) => {
      const firstWordIndex = countSpaces(normText.slice(0, index));
      return words.slice(firstWordIndex, firstWordIndex + countSpaces(matchedText) + 1);
    }),
  );
}

function countSpaces(text: string): number {
  return text.split(' ').length - 1;
}
