import { foldHomophones } from '@/lib/persian/homophones';
import { removeSeparators, type Word, ZWNJ } from '@/lib/persian/normalize';
import { findLineIndexes, indexLines } from './joined-lines';
import { MIN_PREFIX_LENGTH, type Query } from './query';
import { selectBestItems } from './ranking';
import type { TextIndex, TextRecord } from './text-index';

const MAX_FUZZY_MATCH_COUNT = 5;
const MIN_RELATIVE_SCORE = 0.6;
const TRIGRAM_LENGTH = 3;

/** Below the score of one whole couplet, so that a query of several couplets matches each. */
const MAX_REQUIRED_SCORE = 25;

/** Each trigram costs one scan of the book, so only the rarest select the candidates. */
const SCANNED_TRIGRAM_RATIO = 0.25;
const MIN_SCANNED_TRIGRAM_COUNT = 10;
const MAX_CANDIDATE_COUNT = 30;
const MIN_RELATIVE_CANDIDATE_SCORE = 0.25;

/** The folded alphabet, from the rarest letter in Persian verse to the most frequent. */
const LETTERS_BY_FREQUENCY = 'ژعجقچپفلخگزشکسمتبوهنیدرا';

/** Returns `index` with its letters folded by sound. */
export function createFuzzyIndex<Item>({ records, letters }: TextIndex<Item>): TextIndex<Item> {
  return { records, letters: indexLines(foldHomophones(letters.text)) };
}

/** Returns the items that resemble `query`, closest first. */
export function findFuzzyMatches<Item>(fuzzyIndex: TextIndex<Item>, query: Query): Item[] {
  const queryWords = query.words.map(foldHomophones);
  const trigrams = [...new Set(listTrigrams(queryWords.join('')))];
  // Some couplet shares a few trigrams with any Persian text, and more with a longer one.
  const requiredScore = Math.min(2 + 0.4 * trigrams.length, trigrams.length, MAX_REQUIRED_SCORE);
  const matches = findCandidates(fuzzyIndex, trigrams).flatMap(({ item, normText }) => {
    const words = foldHomophones(normText).replaceAll(ZWNJ, '').split(' ');
    const score = scoreSimilarity(words, queryWords, trigrams);
    const isMatch = score >= requiredScore && words.some((word) => isSimilarWord(word, queryWords));
    return isMatch ? { item, score } : [];
  });
  return selectBestItems(matches, MAX_FUZZY_MATCH_COUNT, MIN_RELATIVE_SCORE);
}

/** Returns those of a fuzzy match's `words` that resemble a part of `query`. */
export function findSimilarWords(words: Word[], query: Query): Word[] {
  const queryWords = query.words.map(foldHomophones);
  return words.filter(({ normText }) =>
    isSimilarWord(foldHomophones(removeSeparators(normText)), queryWords),
  );
}

function findCandidates<Item>(
  { records, letters }: TextIndex<Item>,
  trigrams: string[],
): TextRecord<Item>[] {
  const getRank = (trigram: string): number => LETTERS_BY_FREQUENCY.indexOf(trigram.charAt(0));
  const sortedTrigrams = [...trigrams].sort((left, right) => getRank(left) - getRank(right));
  const scannedCount = Math.max(MIN_SCANNED_TRIGRAM_COUNT, trigrams.length * SCANNED_TRIGRAM_RATIO);
  const countsByLineIndex = new Map<number, number>();
  for (const trigram of sortedTrigrams.slice(0, scannedCount)) {
    for (const lineIndex of findLineIndexes(letters, trigram)) {
      countsByLineIndex.set(lineIndex, (countsByLineIndex.get(lineIndex) ?? 0) + 1);
    }
  }
  const lines = Array.from(countsByLineIndex.keys(), (lineIndex) => ({
    item: lineIndex,
    score: countsByLineIndex.get(lineIndex) ?? 0,
  }));
  const lineIndexes = selectBestItems(lines, MAX_CANDIDATE_COUNT, MIN_RELATIVE_CANDIDATE_SCORE);
  return lineIndexes.flatMap((lineIndex) => records[lineIndex] ?? []);
}

/** Counts the query's trigrams in `words`. They ignore word boundaries, so its words count too. */
function scoreSimilarity(words: string[], queryWords: string[], trigrams: string[]): number {
  const letters = words.join('');
  const text = ` ${words.join(' ')} `;
  return (
    trigrams.filter((trigram) => letters.includes(trigram)).length +
    queryWords.filter((queryWord) => containsWord(text, queryWord)).length
  );
}

/** «نوشیروان» does not resemble «روان»: most of its trigrams are not in the query. */
function isSimilarWord(word: string, queryWords: string[]): boolean {
  if (queryWords.some((queryWord) => containsWord(` ${word} `, queryWord))) return true;
  const queryLetters = queryWords.join('');
  const trigrams = listTrigrams(word);
  const sharedCount = trigrams.filter((trigram) => queryLetters.includes(trigram)).length;
  return word.length >= TRIGRAM_LENGTH && sharedCount > trigrams.length / 2;
}

/** `paddedText` starts and ends with a space. */
function containsWord(paddedText: string, word: string): boolean {
  return paddedText.includes(word.length < MIN_PREFIX_LENGTH ? ` ${word} ` : ` ${word}`);
}

/** A shorter text is its own trigram. */
function listTrigrams(letters: string): string[] {
  const length = Math.max(1, letters.length - TRIGRAM_LENGTH + 1);
  return Array.from({ length }, (_, offset) => letters.slice(offset, offset + TRIGRAM_LENGTH));
}
