import {
  createSourceConfig,
  formatCategory,
  formatPoem,
  SOURCE_FILES,
} from '@/__tests__/support/content-files';
import { loadBookSource } from '@/scripts/content/book-source';
import { createTextPackage, findTextIssues } from '@/scripts/content/book-text';

const bookPackage = createTextPackage(loadBookSource(createSourceConfig()));

test('createTextPackage splits each section title into a label and a subject', () => {
  expect(bookPackage.sections).toMatchObject([
    { id: 's0', label: 'دیباچه', title: 'در آغاز' },
    { id: 's1', label: 'باب اول', title: 'در داد' },
    { id: 's2', label: 'باب دوم', title: 'در مهر و وفا' },
  ]);
});

test('createTextPackage makes only the preface and Chapter 1 free', () => {
  expect(bookPackage.sections.map((section) => section.isFree)).toEqual([true, true, false]);
});

test('createTextPackage removes the number prefix from poem titles', () => {
  expect(bookPackage.poems.map((poem) => poem.title)).toEqual([
    'سرآغاز',
    'حکایت',
    'حکایت',
    'پایان',
  ]);
});

test('createTextPackage links a poem to its section and couplets', () => {
  expect(bookPackage.poems[1]).toMatchObject({
    sectionId: 's1',
    order: 0,
    coupletIds: ['p2-0', 'p2-1'],
  });
});

test('createTextPackage stores cleaned and normalized hemistichs', () => {
  expect(bookPackage.couplets[1]).toMatchObject({ first: 'ابر آمد', normFirst: 'ابر امد' });
});

test('createTextPackage includes no summary from the source', () => {
  expect(JSON.stringify(bookPackage)).not.toContain('Summary');
});

test.each([
  ['a duplicate poemId', 'sh1.json', formatPoem(1, 'پایان', ['یک', 'دو']), 'Duplicate poemId p1'],
  [
    'a chapter title without a label',
    '_cat.json',
    formatCategory('مهر', [], ['sh1']),
    'Invalid chapter title',
  ],
])('findTextIssues reports %s', (_, fileName, text, expectedMessage) => {
  const source = loadBookSource(
    createSourceConfig({ ...SOURCE_FILES, [`chapter2/${fileName}`]: text }),
  );
  expect(findTextIssues(source)).toEqual([
    {
      location: expect.stringContaining(fileName),
      message: expect.stringContaining(expectedMessage),
    },
  ]);
});
