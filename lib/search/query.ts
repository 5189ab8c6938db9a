import { normalizeText, removeSeparators, ZWNJ } from '@/lib/persian/normalize';
import { listSpellings } from './spellings';

/** Counted in `Query.letters`. */
export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

const SEPARATOR = `[ ${ZWNJ}]`;
const WORD_START = `(?<![^ ${ZWNJ}])`;
const WORD_END = `(?![^ ${ZWNJ}])`;

/** A compiled query. Its patterns are global and run on normalized text. */
export interface Query {
  normText: string;
  /** `normText` without separators. */
  letters: string;
  /** The spellings of the longest word, without separators. Every match contains one of them. */
  keywords: string[];
  wholeWordPattern: RegExp;
  partialPattern: RegExp;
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
  const wordLengths = words.map((word) => word.length);
  const longestWordSpellings = spellingsByWord[wordLengths.indexOf(Math.max(...wordLengths))] ?? [];
  const partialSources = [createSubstringSource(normText)];
  if (words.length > 1) {
    // The last word may be incomplete while the query is being typed.
    const leadingWordsSource = createWordsSource(spellingsByWord.slice(0, -1));
    partialSources.push(`${WORD_START}${leadingWordsSource}${SEPARATOR}${words.at(-1)}`);
  }
  return {
    normText,
    letters: removeSeparators(normText),
    keywords: longestWordSpellings.map(removeSeparators),
    wholeWordPattern: new RegExp(WORD_START + createWordsSource(spellingsByWord) + WORD_END, 'g'),
    partialPattern: new RegExp(partialSources.join('|'), 'g'),
  };
}

/** Matches anywhere in a word. A space is significant; a ZWNJ is ignored on both sides. */
function createSubstringSource(normText: string): string {
  return [...normText.replaceAll(ZWNJ, '')].join(`${ZWNJ}?`);
}

/** Matches the words in any of their spellings, with a space, a ZWNJ or nothing between letters. */
function createWordsSource(spellingsByWord: string[][]): string {
  return spellingsByWord
    .map((spellings) => `(?:${spellings.map(createSpellingSource).join('|')})`)
    .join(`${SEPARATOR}?`);
}

/** A space inside `spelling` requires a separator, so that «بنام» does not match «بهنام». */
function createSpellingSource(spelling: string): string {
  return spelling
    .split(' ')
    .map((word) => [...word].join(`${SEPARATOR}?`))
    .join(SEPARATOR);
}
