import { array, constantFrom, string } from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 1257, numRuns: 500 };

/** Few letters, so that random queries match. They include those that the spelling rules use. */
const LETTERS = [...'ابتزسکهی'];
const LETTER_VARIANTS = [...'آأئؤةۀء\u064a\u0643\ufe91\ufefb'];
const IGNORED_CHARACTERS = ['\u064e', '\u0650', '\u0651', '\u0654', '\u0640', '\u200d', '\u200f'];
const SEPARATORS = [' ', ' ', ' ', ' ', '\u200c', '،', '«', '(', '*', '\\'];

/** Text with letter variants, marks, invisible characters and punctuation in any order. */
export const persianText = string({
  unit: constantFrom(
    ...LETTERS,
    ...LETTERS,
    ...LETTER_VARIANTS,
    ...IGNORED_CHARACTERS,
    ...SEPARATORS,
  ),
  maxLength: 40,
  size: 'max',
});

export const ignoredCharacter = constantFrom(...IGNORED_CHARACTERS);

export const plainWords = array(
  string({ unit: constantFrom(...LETTERS), minLength: 1, maxLength: 4 }),
  {
    minLength: 2,
    maxLength: 7,
  },
);
