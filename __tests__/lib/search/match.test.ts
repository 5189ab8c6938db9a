import { assert, constantFrom, infiniteStream, nat, pre, property } from 'fast-check';
import { PROPERTY_OPTIONS, persianText, plainWords } from '@/__tests__/support/persian-arbitraries';
import { searchHemistichs } from '@/__tests__/support/search';

function countMatches(hemistich: string, query: string) {
  return searchHemistichs([hemistich], query)?.exactCouplets.length;
}

test.each([
  ['a part of a word', 'باغبان پیر', 'غبا'],
  ['parts of two adjacent words', 'باغبان پیر', 'بان پی'],
  ['a part of a word across a ZWNJ', 'کوزه\u200cگران', 'زهگر'],
  ['ا for آ', 'آسمانِ بلند', 'اسمان بلند'],
  ['across punctuation', 'بیا، ای پسر!', 'بیا ای پسر'],
  ['across both hemistichs', 'باغبان پیر', 'پیر / گل'],
  ['a space for a ZWNJ', 'آن کوزه\u200cگر', 'کوزه گر'],
  ['a ZWNJ for a space', 'آن کوزه گر', 'کوزه\u200cگر'],
  ['a space for no separator', 'آن باغبان', 'باغ بان'],
  ['no separator for a space', 'آن باغ بان', 'باغبان'],
  ['an added space in a word with a suffix', 'باغبانان', 'باغ بان'],
  ['an omitted space in a word with a suffix', 'باغ بانان', 'باغبان'],
  ['from a word boundary at a ZWNJ', 'بی\u200cبرگ و بار', 'برگو بار'],
  ['an incomplete last word after a respaced one', 'کوزه\u200cگر خندید', 'کوزه گر خن'],
  ['an incomplete last word after a ZWNJ', 'پیر فرخنده\u200cخوی', 'فرخنده خ'],
  ['a joined ب for «به »', 'به باغ رفت', 'بباغ'],
  ['«به » for a joined ب', 'بباغ رفت', 'به باغ'],
  ['«که » for a joined ک', 'گفت کاین باغ', 'که این'],
  ['a joined ک for «که »', 'گفت که این باغ', 'کاین'],
  ['«که از» for «کز»', 'کز باغ', 'که از باغ'],
  ['«کز» for «که از»', 'که از باغ', 'کز باغ'],
  ['«است» for a joined ست', 'کلیدی\u200cست', 'کلیدی است'],
  ['a joined ست for «است»', 'کلیدی است', 'کلیدیست'],
  ['an ezafe written as ی', 'نامهٔ درد', 'نامه\u200cی درد'],
  ['a query with pattern syntax', 'باغبان پیر', '(باغبان* \\پیر'],
])('searchBook matches %s', (_, hemistich, query) => {
  expect(countMatches(hemistich, query)).toBe(1);
});

test.each([
  ['an omitted space when the match starts inside a word', 'باغبان پیر', 'بانپیر'],
  ['an omitted space when a short match ends inside a word', 'سر دیوار', 'سرد'],
  ['a joined ب with the letters به of one word', 'بهنام آمد', 'بنام'],
  ['«باز» with «به از»', 'سیب به از نار', 'باز'],
  ['«به از» with «باز»', 'در باز شد', 'به از'],
  ['pattern syntax as a wildcard', 'باغبان پیر', 'با.*یر'],
])('searchBook does not match %s', (_, hemistich, query) => {
  expect(countMatches(hemistich, query)).toBe(0);
});

test('searchBook matches every substring of a hemistich', () => {
  assert(
    property(persianText, nat(10), nat(30), (hemistich, start, length) => {
      const matchCount = countMatches(hemistich, hemistich.slice(start, start + length));
      pre(matchCount !== undefined);
      expect(matchCount).toBe(1);
    }),
    PROPERTY_OPTIONS,
  );
});

test('searchBook matches whole words under any choice of separators', () => {
  assert(
    property(plainWords, infiniteStream(constantFrom(' ', '\u200c', '')), (words, separators) => {
      const joinRandomly = () => words.map((word) => word + separators.next().value).join('');
      expect(countMatches(joinRandomly(), joinRandomly())).toBe(1);
    }),
    PROPERTY_OPTIONS,
  );
});

test('searchBook keeps a match at every keystroke of a respaced compound', () => {
  const query = 'خاک خاور زمین';
  const prefixes = Array.from(query, (_, index) => query.slice(0, index + 2));
  expect(prefixes.filter((prefix) => countMatches('از خاک خاورزمینی', prefix) !== 1)).toEqual([]);
});
