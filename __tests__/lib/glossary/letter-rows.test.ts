import { book } from '@/__tests__/support/sample-content';
import { groupSenses, insertLetterHeadings, isLetterHeading } from '@/lib/glossary/letter-rows';

test('groupSenses joins the senses of one spelling, also when they are not adjacent', () => {
  const entries = ['ravan-flowing', 'malek-king', 'ravan-soul', 'molk-kingdom'].map(
    book.getGlossEntry,
  );

  const groupedIds = groupSenses(entries).map((group) => group.map((entry) => entry.id));

  expect(groupedIds).toEqual([
    ['ravan-flowing', 'ravan-soul'],
    ['malek-king', 'molk-kingdom'],
  ]);
});

test('insertLetterHeadings adds each letter once', () => {
  const expectedLetters = [...new Set(book.glossEntries.map((entry) => entry.letter))];

  const rows = insertLetterHeadings(groupSenses(book.glossEntries));

  expect(rows.filter(isLetterHeading)).toEqual(expectedLetters);
});
