import { normalizeText, removeSeparators, ZWNJ } from '@/lib/persian/normalize';
import { listSpellings } from './spellings';

/** Counted in `Query.letters`. */
export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

/** A shorter word starts some word of almost every couplet, so by itself it must match a whole word. */
export const MIN_PREFIX_LENGTH = 3;

const SEPARATOR = `[ ${ZWNJ}]`;
const WORD_START = `(?<![^ ${ZWNJ}])`;
const WORD_END = `(?![^ ${ZWNJ}])`;

/** From this many letters, a match that ends inside a word may also span an omitted space. */
const MIN_JOINED_PREFIX_LENGTH = 6;

/**
 * A compiled query. Its patterns are global and run on normalized text. Each matches wherever the
 * one before it does.
 */
export interface Query {
  normText: string;
  /** `normText` split at spaces and ZWNJ. */
  words: string[];
  /** `normText` without separators. */
  letters: string;
  /** Longest word first, without separators. A match contains one spelling of every word. */
  spellingGroups: string[][];
  wholeWordPattern: RegExp;
  /** The last word may be incomplete, or have a suffix. */
  wordStartPattern: RegExp;
  /** The match may also start inside a word. */
  phrasePattern: RegExp;
}

/** Compiles the first MAX_QUERY_LENGTH characters of `text`; null when they contain no word. */
export function parseQuery(text: string): Query | null {
  const normText = normalizeText(text.slice(0, MAX_QUERY_LENGTH));
  return normText === '' ? null : compileQuery(normText);
}

/** `normText` holds only letters, digits and separators, so the patterns need no escaping. */
export function compileQuery(normText: string): Query {
  const words = normText.split(new RegExp(SEPARATOR));
  const spellingsByWord = listSpellings(words);
  const letters = removeSeparators(normText);
  const wordSources = spellingsByWord.map(createWordSource);
  // In a short query the last word must be unbroken, or «سرد» would match «سر دشمن».
  const prefixSources =
    letters.length < MIN_JOINED_PREFIX_LENGTH
      ? [...wordSources.slice(0, -1), ...words.slice(-1)]
      : wordSources;
  const wholeWordSource = WORD_START + wordSources.join(`${SEPARATOR}?`) + WORD_END;
  const wordStartSource = `${wholeWordSource}|${WORD_START}${prefixSources.join(`${SEPARATOR}?`)}`;
  return {
    normText,
    words,
    letters,
    spellingGroups: spellingsByWord
      .map((spellings) => spellings.map(removeSeparators))
      .sort(([left = ''], [right = '']) => right.length - left.length),
    wholeWordPattern: new RegExp(wholeWordSource, 'g'),
    wordStartPattern: new RegExp(wordStartSource, 'g'),
    phrasePattern: new RegExp(`${wordStartSource}|${createSubstringSource(normText)}`, 'g'),
  };
}

/** Matches anywhere in a word. A space is significant; a ZWNJ is ignored on both sides. */
function createSubstringSource(normText: string): string {
  return [...normText.replaceAll(ZWNJ, '')].join(`${ZWNJ}?`);
}

/** Matches a word in any of its `spellings`, with a space, a ZWNJ or nothing between letters. */
function createWordSource(spellings: string[]): string {
  return `(?:${spellings.map(createSpellingSource).join('|')})`;
}

/** A space inside `spelling` requires a separator, so that «بنام» does not match «بهنام». */
function createSpellingSource(spelling: string): string {
  return spelling
    .split(' ')
    .map((word) => [...word].join(`${SEPARATOR}?`))
    .join(SEPARATOR);
}
