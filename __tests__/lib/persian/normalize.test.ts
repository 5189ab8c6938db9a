import { assert, nat, property, string } from 'fast-check';
import {
  ignoredCharacter,
  PROPERTY_OPTIONS,
  persianText,
} from '@/__tests__/support/persian-arbitraries';
import { getSpelling, normalizeText, splitWords } from '@/lib/persian/normalize';

test.each([
  ['removes vowel marks', 'مُعَلِّمْ', 'معلم'],
  ['folds Arabic yeh and kaf', '\u064a\u0643\u0649', 'یکی'],
  ['folds alef variants', 'آب أب إب ٱب', 'اب اب اب اب'],
  ['folds teh marbuta', 'رحمة', 'رحمه'],
  ['folds every form of ezafe on heh', 'خانه\u0654 خان\u06c0 خانهء', 'خانه خانه خانه'],
  ['folds Urdu heh', 'ما\u06c1 \u06beوا', 'ماه هوا'],
  ['folds hamza on yeh and waw', 'پائیز مؤمن', 'پاییز مومن'],
  ['removes hamza', 'امضاء ء', 'امضا'],
  ['removes tatweel', 'بـــاغ', 'باغ'],
  ['expands presentation forms', '\ufeb3\ufefc\ufee1', 'سلام'],
  ['removes format characters', '\u200fبا\u200dغ\u200e\ufeff', 'باغ'],
  ['replaces punctuation with a word boundary', '«گل»،سرو / بید؟', 'گل سرو بید'],
  ['collapses whitespace', ' گل \u00a0\n\tسرو ', 'گل سرو'],
  ['keeps one ZWNJ between letters', 'می\u200c\u200cرود', 'می\u200cرود'],
  ['removes a ZWNJ at a word boundary', 'گل\u200c \u200cسرو', 'گل سرو'],
  ['keeps digits', 'بیت ۱۲', 'بیت ۱۲'],
  ['folds Latin and Arabic digits', '09 \u0660\u0669', '۰۹ ۰۹'],
  ['folds Latin case', 'Exam', 'exam'],
])('normalizeText %s', (_, text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test('normalizeText is idempotent', () => {
  assert(
    property(persianText, (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('normalizeText gives one result for composed and decomposed text', () => {
  assert(
    property(persianText, (text) => {
      expect(normalizeText(text.normalize('NFKD'))).toBe(normalizeText(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('normalizeText ignores a mark or format character at any offset', () => {
  assert(
    property(persianText, nat(40), ignoredCharacter, (text, offset, character) => {
      const markedText = text.slice(0, offset) + character + text.slice(offset);
      expect(normalizeText(markedText)).toBe(normalizeText(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('normalizeText returns only letters, digits and single separators for any Unicode text', () => {
  assert(
    property(string({ unit: 'binary' }), persianText, (unicodeText, text) => {
      expect(normalizeText(unicodeText + text)).toMatch(
        /^([\p{L}\p{N}]+([ \u200c][\p{L}\p{N}]+)*)?$/u,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('splitWords includes marks and a ZWNJ in a word and excludes punctuation', () => {
  expect(splitWords('«گلِ بی\u200cخار»')).toEqual([
    { start: 1, end: 4, normText: 'گل' },
    { start: 5, end: 11, normText: 'بی\u200cخار' },
  ]);
});

test('getSpelling ignores vowel marks and separators', () => {
  expect(getSpelling('دَست\u200cگیر')).toBe('دستگیر');
});

test.each(['آز', 'جزء'])('getSpelling keeps the letters of %s', (word) => {
  expect(getSpelling(word)).toBe(word);
});
