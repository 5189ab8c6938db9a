import { assert, nat, pre, property, tuple } from 'fast-check';
import { createBookFromCouplets } from '@/__tests__/support/books';
import { PROPERTY_OPTIONS, persianText } from '@/__tests__/support/persian-arbitraries';
import { book } from '@/__tests__/support/sample-content';
import type { TextSpan } from '@/lib/book/book-package';
import { normalizeText, splitWords } from '@/lib/persian/normalize';
import {
  findCoupletHighlights,
  findHeadwordHighlights,
  findTextHighlights,
  matchesOnlySecondHemistich,
} from '@/lib/search/highlight';

function createCouplet(first: string, second: string) {
  const [couplet] = createBookFromCouplets([[[first, second]]]).couplets;
  return { couplet, text: `${couplet.first}\n${couplet.second}` };
}

function sliceSpans(text: string, spans: TextSpan[]) {
  return spans.map(({ start, end }) => text.slice(start, end));
}

const example = createCouplet('«کوزه\u200cگر» به آسمانِ بلند', 'نگاه کرد، و کوزه ساخت');

/** A random couplet, with a substring of it as the query. */
const searchedCouplet = tuple(persianText, persianText, nat(30), nat(20)).map(
  ([first, second, start, length]) => {
    const { couplet, text } = createCouplet(first, second);
    return { couplet, text, query: text.slice(start, start + length) };
  },
);

test.each([
  ['extends a match to the whole word and its marks', 'اسما', ['آسمانِ']],
  ['marks every match, with a ZWNJ inside its word', 'کوزه', ['کوزه\u200cگر', 'کوزه']],
  ['returns one span for a phrase', 'کرد و کوزه', ['کرد، و کوزه']],
  ['splits a match at the end of the first hemistich', 'بلند نگاه', ['بلند', 'نگاه']],
  ['marks both words for a joined ب', 'باسمان', ['به آسمانِ']],
  ['returns no span without a match', 'دریا', []],
  ['returns no span for punctuation', '«', []],
])('findCoupletHighlights %s', (_, query, expectedTexts) => {
  expect(sliceSpans(example.text, findCoupletHighlights(example.couplet, query))).toEqual(
    expectedTexts,
  );
});

test.each([
  ['anyOrder', 'نگاه آسمان', ['آسمانِ', 'نگاه']],
  ['fuzzy', 'به آسمان کبود نگاه کرد', ['به آسمانِ', 'نگاه کرد']],
  ['fuzzy', 'آصمانی', ['آسمانِ']],
] as const)(
  'findCoupletHighlights marks the words of the %s match «%s»',
  (kind, query, expectedTexts) => {
    const spans = findCoupletHighlights(example.couplet, query, kind);
    expect(sliceSpans(example.text, spans)).toEqual(expectedTexts);
  },
);

test.each(['anyOrder', 'fuzzy', 'poem'] as const)(
  'findTextHighlights of kind %s skips a word that only ends with a query word',
  (kind) => {
    const text = 'کاروان و نوشیروان با آب روان';
    expect(sliceSpans(text, findTextHighlights(text, 'روان آب', kind))).toEqual(['آب روان']);
  },
);

test('findTextHighlights of kind poem marks other forms of the terms, and no stop word', () => {
  const text = 'یتیم و درویشی';
  const spans = findTextHighlights(text, 'درویش و یتیمان', 'poem');
  expect(sliceSpans(text, spans)).toEqual(['یتیم', 'درویشی']);
});

test.each([
  ['marks the headword for one of its forms', 'بهل', [{ start: 0, end: 5 }]],
  ['marks nothing for a word of the meaning', 'رها', []],
  ['marks nothing without a query', '', []],
])('findHeadwordHighlights %s', (_, query, expectedSpans) => {
  expect(findHeadwordHighlights(book.getGlossEntry('heshtan-let'), query)).toEqual(expectedSpans);
});

test('findTextHighlights returns offsets into the displayed text', () => {
  expect(findTextHighlights('زَخمی، آزرده', 'ازر')).toEqual([{ start: 7, end: 12 }]);
});

describe.each(['exact', 'anyOrder', 'fuzzy', 'poem'] as const)(
  'findCoupletHighlights of kind %s',
  (kind) => {
    test('returns strictly increasing offsets', () => {
      assert(
        property(searchedCouplet, ({ couplet, query }) => {
          const offsets = findCoupletHighlights(couplet, query, kind).flatMap(({ start, end }) => [
            start,
            end,
          ]);
          expect(offsets).toEqual([...new Set(offsets)].sort((left, right) => left - right));
        }),
        PROPERTY_OPTIONS,
      );
    });

    test('returns spans of whole words inside one hemistich', () => {
      assert(
        property(searchedCouplet, ({ couplet, text, query }) => {
          const words = splitWords(text);
          for (const { start, end } of findCoupletHighlights(couplet, query, kind)) {
            expect(words.map((word) => word.start)).toContain(start);
            expect(words.map((word) => word.end)).toContain(end);
            expect(text.slice(start, end)).not.toContain('\n');
          }
        }),
        PROPERTY_OPTIONS,
      );
    });
  },
);

test('findCoupletHighlights covers the text of the query', () => {
  assert(
    property(searchedCouplet, ({ couplet, text, query }) => {
      pre(normalizeText(query) !== '');
      const highlightedText = sliceSpans(text, findCoupletHighlights(couplet, query)).join(' ');
      expect(normalizeText(highlightedText)).toContain(normalizeText(query));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['نگاه', true],
  ['کوزه', false],
  ['هواپیما', false],
])('matchesOnlySecondHemistich for «%s» is %s', (query, expectedResult) => {
  const { couplet } = example;
  expect(matchesOnlySecondHemistich(couplet, findCoupletHighlights(couplet, query))).toBe(
    expectedResult,
  );
});
