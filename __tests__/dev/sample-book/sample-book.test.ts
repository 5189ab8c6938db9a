import { sampleBook } from '@/__tests__/support/books';
import { createBook } from '@/lib/book/book';
import type { Couplet } from '@/lib/book/book-package';

const book = createBook(sampleBook);

function isCoupletFree(couplet: Couplet) {
  return book.getSection(book.getPoem(couplet.poemId).sectionId).isFree;
}

test('the sample book has a preface and ten chapters', () => {
  const poemCounts = book.sections.map((section) => section.poemIds.length);
  expect(poemCounts).toEqual([2, 4, 2, 2, 1, 1, 1, 1, 1, 1, 1]);
});

test('Chapter 1 of the sample book starts with a poem of 36 couplets', () => {
  expect(book.getPoem(book.getSection('s1').poemIds[0]).coupletIds).toHaveLength(36);
});

test('Chapter 1 of the sample book has two poems with the same title', () => {
  const titles = book.getSection('s1').poemIds.map((poemId) => book.getPoem(poemId).title);
  expect(titles.filter((title) => title === 'حکایت')).toHaveLength(2);
});

test('the sample book has «آسمان» in a free couplet and in each hemistich of a locked one', () => {
  const occurrences = book.couplets.flatMap((couplet) =>
    (['first', 'second'] as const)
      .filter((hemistich) => couplet[hemistich].includes('آسمان'))
      .map((hemistich) => ({ hemistich, isFree: isCoupletFree(couplet) })),
  );
  expect(occurrences).toEqual([
    { hemistich: 'first', isFree: true },
    { hemistich: 'first', isFree: false },
    { hemistich: 'second', isFree: false },
  ]);
});

test('the sample book has a couplet with one word in two senses', () => {
  const glossIds = book.getCouplet('p103-7').wordRefs.map((wordRef) => wordRef.glossId);
  expect(glossIds).toEqual(['ravan-flowing', 'ravan-soul']);
});

test('the sample book has an entry used in a free and a locked section', () => {
  const couplets = book.getGlossEntry('gazand-harm').coupletIds.map(book.getCouplet);
  expect(couplets.map(isCoupletFree)).toEqual([true, false]);
});

test('the sample glossary runs from the first letter of the alphabet to the last', () => {
  expect([book.glossEntries[0].letter, book.glossEntries.at(-1)?.letter]).toEqual(['ا', 'ی']);
});

test('the sample book names no poem by its title', () => {
  expect(book.poems.filter((poem) => poem.name === poem.title)).toEqual([]);
});

test('the sample book has a negated form with its own meaning', () => {
  expect(book.getCouplet('p103-23').wordRefs).toMatchObject([{ formMeaning: 'نترس' }]);
});
