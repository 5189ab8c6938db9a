import type { Couplet } from '@/lib/book/book-package';
import { containsPattern } from './match';
import { compileQuery, type Query } from './query';
import { findRecords, type TextIndex } from './text-index';

const MIN_WORD_COUNT = 4;
const MAX_NEAR_MATCH_COUNT = 3;

/** A shorter word occurs inside some word of almost every couplet. */
const MIN_PARTIAL_WORD_LENGTH = 3;

/** One query word or two adjacent ones. A text that matches `pattern` contains `words`. */
interface NearTerm {
  words: string[];
  pattern: RegExp;
}

/**
 * Returns the couplets that contain all words of `query` but one. Those that lack no word come
 * first, then those with the most words in the order of the query.
 */
export function findNearCouplets(index: TextIndex<Couplet>, query: Query): Couplet[] {
  const words = query.normText.split(' ');
  if (words.length < MIN_WORD_COUNT) return [];
  const distinctWords = [...new Set(words)];
  const terms = createNearTerms(query);
  return findRecords(index, listNearKeywords(distinctWords))
    .map(({ item, normText }) => {
      const foundTerms = terms.filter((term) => containsPattern(normText, term.pattern));
      const missingWords = distinctWords.filter(
        (word) => !foundTerms.some((term) => term.words.includes(word)),
      );
      return { item, missingCount: missingWords.length, termCount: foundTerms.length };
    })
    .filter(({ missingCount, termCount }) => missingCount <= 1 && termCount > 0)
    .sort(
      (left, right) => left.missingCount - right.missingCount || right.termCount - left.termCount,
    )
    .slice(0, MAX_NEAR_MATCH_COUNT)
    .map(({ item }) => item);
}

/** A pair of words also matches where the couplet writes the two as one word. */
export function createNearTerms(query: Query): NearTerm[] {
  const words = query.normText.split(' ');
  const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  return [...new Set([...words, ...pairs])].map(createNearTerm);
}

function createNearTerm(normText: string): NearTerm {
  const words = normText.split(' ');
  const { letters, wholeWordPattern, partialPattern } = compileQuery(normText);
  if (words.length > 1 || letters.length < MIN_PARTIAL_WORD_LENGTH) {
    return { words, pattern: wholeWordPattern };
  }
  return { words, pattern: new RegExp(`${wholeWordPattern.source}|${partialPattern.source}`, 'g') };
}

/** A couplet that lacks at most one of `words` contains one of the longest two. */
function listNearKeywords(words: string[]): string[] {
  const longestWords = [...words].sort((left, right) => right.length - left.length).slice(0, 2);
  return longestWords.flatMap((word) => compileQuery(word).keywords);
}
