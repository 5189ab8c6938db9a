import { assert, property } from 'fast-check';
import { PROPERTY_OPTIONS, persianText } from '@/__tests__/support/persian-arbitraries';
import { normalizeText } from '@/lib/persian/normalize';
import { cleanText } from '@/scripts/content/clean-text';

test.each([
  ['removes ZWJ and direction marks', 'از\u200d\u200d باغ\u200e', 'از باغ'],
  ['removes a control character', 'باغ\u0000', 'باغ'],
  ['collapses whitespace and NBSP', ' گل\u00a0 سرخ ', 'گل سرخ'],
  ['removes a ZWNJ beside a space', 'گل\u200c \u200cسرخ', 'گل سرخ'],
  ['removes a ZWNJ beside punctuation', '«\u200cگل\u200c»', '«گل»'],
  ['removes a ZWNJ before a final mark', 'گل\u200c\u0650 سرخ', 'گلِ سرخ'],
  ['keeps one ZWNJ between letters', 'گل\u200c\u200e\u200cها', 'گل\u200cها'],
  ['keeps a ZWNJ after a mark', 'گلْ\u200cها', 'گلْ\u200cها'],
  ['attaches an isolated mark to the preceding word', 'گل \u0650 سرخ', 'گلِ سرخ'],
  ['puts marks in NFC order', 'در\u0651\u0650', 'در\u0650\u0651'],
])('cleanText %s', (_, text, expectedText) => {
  expect(cleanText(text)).toBe(expectedText);
});

test('cleanText changes no letter or mark', () => {
  const listVisible = (text: string) =>
    text
      .normalize('NFD')
      .match(/[\p{L}\p{M}]/gu)
      ?.sort();
  assert(
    property(persianText, (text) => {
      expect(listVisible(cleanText(text))).toEqual(listVisible(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('cleanText preserves the normalized form', () => {
  assert(
    property(persianText, (text) => {
      expect(normalizeText(cleanText(text))).toBe(normalizeText(text));
    }),
    PROPERTY_OPTIONS,
  );
});
