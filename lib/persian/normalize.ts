import type { TextSpan } from '@/lib/book/book-package';

export const ALPHABET = 'ابپتثجچحخدذرزژسشصضطظعغفقکگلمنوهی';
export const ZWNJ = '\u200c';

/** A word's offsets in the original text, with its normalized form. */
export interface Word extends TextSpan {
  normText: string;
}

/** Whitespace, punctuation and symbols separate words. Marks and a ZWNJ are inside a word. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}\p{Cf}]*/gu;

const PLAIN_WORD_PATTERN = new RegExp(`^[${ALPHABET}]+$`);

/** Combining marks, format characters other than ZWNJ, and tatweel. */
const IGNORED_PATTERN = /[^\p{L}\p{N}\u200c]|\u0640/gu;

/**
 * Returns the normalized words of `text`, separated by single spaces. A ZWNJ between two letters
 * is kept, because search treats it both as no separator and as a word boundary.
 */
export function normalizeText(text: string): string {
  return joinWords(splitWords(text));
}

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  for (const { 0: word, index: start } of text.matchAll(WORD_PATTERN)) {
    const normText = normalizeWord(word);
    if (normText !== '') words.push({ start, end: start + word.length, normText });
  }
  return words;
}

export function joinWords(words: Word[]): string {
  return words.map((word) => word.normText).join(' ');
}

export function removeSeparators(normText: string): string {
  return normText.replaceAll(' ', '').replaceAll(ZWNJ, '');
}

/** Returns only the letters of `text`. Unlike `normalizeText`, it keeps آ, ة and hamza distinct. */
export function getSpelling(text: string): string {
  return removeSeparators(normalizeCharacters(text));
}

function normalizeWord(word: string): string {
  // No rule changes a word of plain letters, and highlighting normalizes every rendered word.
  if (PLAIN_WORD_PATTERN.test(word)) return word;
  return trimNonJoiners(foldDigits(foldLetterVariants(normalizeCharacters(word))));
}

function normalizeCharacters(text: string): string {
  return foldKeyboardVariants(removeIgnoredCharacters(text.normalize('NFKC').toLowerCase()));
}

function removeIgnoredCharacters(text: string): string {
  return text.replace(IGNORED_PATTERN, '');
}

/** Maps the yeh, kaf and heh code points of Arabic and Urdu keyboards, and ۀ, to ی, ک and ه. */
function foldKeyboardVariants(text: string): string {
  return text
    .replace(/[\u0649\u064a\u06d2]/g, 'ی')
    .replace(/\u0643/g, 'ک')
    .replace(/[\u06be\u06c0-\u06c2\u06d5]/g, 'ه');
}

function foldLetterVariants(text: string): string {
  return text
    .replace(/[آأإٱ]/g, 'ا')
    .replace(/[ةۃ]/g, 'ه')
    .replace(/ؤ/g, 'و')
    .replace(/ئ/g, 'ی')
    .replace(/ء/g, '');
}

/** Maps Latin and Arabic digits to Persian. A digit's value is the last hex digit of its code point. */
function foldDigits(text: string): string {
  return text.replace(/[0-9\u0660-\u0669]/g, (digit) =>
    String.fromCharCode(0x06f0 + (digit.charCodeAt(0) % 16)),
  );
}

function trimNonJoiners(word: string): string {
  return word.split(ZWNJ).filter(Boolean).join(ZWNJ);
}
