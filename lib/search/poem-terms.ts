import { foldHomophones } from '@/lib/persian/homophones';
import { splitWords, type Word, ZWNJ } from '@/lib/persian/normalize';
import { MIN_PREFIX_LENGTH, type Query } from './query';

/** Plural, indefinite, adjective and possessive endings. */
const SUFFIXES = ['', 'ان', 'یان', 'ها', 'های', 'ی', 'یی', 'ای', 'ش'];

/** Endings that replace each other: «پرنده» and «پرندگان». */
const SILENT_HEH_SUFFIXES = ['ه', 'گان', 'گی'];

/** Function words, and the words that introduce any story. All are normalized. */
const STOP_WORDS = new Set([
  ...SUFFIXES,
  ...'در اندر به از با بر بی تا که چه چو را این یک یکی هم هر می است بود برای درباره'.split(' '),
  ...'حکایت داستان قصه شعر گفتار'.split(' '),
]);

/** Each term costs one scan of the book, and no title or name is longer. */
const MAX_WORD_COUNT = 16;

const MIN_STEM_LENGTH = 3;
const VARIANT_WEIGHT = 0.5;
const COMPLETION_WEIGHT = 0.25;

/** One word of a query. */
export interface PoemTerm {
  /** Every word that the term matches contains it, once folded by sound. */
  foldedStem: string;
  /** Returns 1 for the word as typed, less for another form of it, and 0 for any other word. */
  weighWord(word: string): number;
}

export function createPoemTerms({ words }: Query): PoemTerm[] {
  return words.slice(0, MAX_WORD_COUNT).flatMap((word, index) => {
    if (!isContentWord(word)) return [];
    const [previousWord, nextWord] = [words[index - 1], words[index + 1]];
    // The book may write two words of the query as one: «پیر زن» and «پیرزن».
    const compounds: string[] = [];
    if (previousWord !== undefined) compounds.push(previousWord + word);
    if (nextWord !== undefined && isContentWord(nextWord)) compounds.push(word + nextWord);
    const mayBeIncomplete = nextWord === undefined && word.length >= MIN_PREFIX_LENGTH;
    return createTerm(word, compounds, mayBeIncomplete);
  });
}

/** Returns the words of `text` as terms match them. A word with a ZWNJ is there both split and joined. */
export function createTermText(text: string): string {
  return splitWords(text).flatMap(listTermWords).join(' ');
}

/** Returns those of `words` that a term of `query` matches. */
export function findTermWords(words: Word[], query: Query): Word[] {
  const terms = createPoemTerms(query);
  return words.filter((word) =>
    listTermWords(word).some((termWord) => terms.some((term) => term.weighWord(termWord) > 0)),
  );
}

function listTermWords({ normText }: Word): string[] {
  const parts = normText.split(ZWNJ);
  const words = parts.length > 1 ? [...parts, parts.join('')] : parts;
  return words.filter(isContentWord);
}

function isContentWord(normWord: string): boolean {
  return normWord.length > 1 && !STOP_WORDS.has(normWord);
}

function createTerm(queryWord: string, compounds: string[], mayBeIncomplete: boolean): PoemTerm {
  const inflections = new Set(
    [SUFFIXES, SILENT_HEH_SUFFIXES].flatMap((suffixes) =>
      listStems(queryWord, suffixes).flatMap((stem) => suffixes.map((suffix) => stem + suffix)),
    ),
  );
  const foldedWord = foldHomophones(queryWord);
  const stems = listStems(queryWord, [...SUFFIXES, ...SILENT_HEH_SUFFIXES]);
  return {
    foldedStem: foldedWord.slice(0, Math.min(...stems.map((stem) => stem.length))),
    weighWord(word) {
      if (word === queryWord || compounds.some((compound) => word.startsWith(compound))) return 1;
      const isHomophone = word.length === queryWord.length && foldHomophones(word) === foldedWord;
      if (isHomophone || inflections.has(word)) return VARIANT_WEIGHT;
      return mayBeIncomplete && word.startsWith(queryWord) ? COMPLETION_WEIGHT : 0;
    },
  };
}

function listStems(word: string, suffixes: string[]): string[] {
  return suffixes
    .filter((suffix) => word.endsWith(suffix))
    .map((suffix) => word.slice(0, word.length - suffix.length))
    .filter((stem) => stem === word || stem.length >= MIN_STEM_LENGTH);
}
