import {
  addBomAndCrlf,
  createSourceConfig,
  formatPoem,
  SOURCE_FILES,
  writeFileTree,
} from '@/__tests__/support/content-files';
import { loadBookSource } from '@/scripts/content/book-source';

test('loadBookSource reads the poems in the order of the category files', () => {
  const { sections } = loadBookSource(createSourceConfig());
  const poemIds = sections.map((section) => section.poems.map((poem) => poem.poemId));
  expect(poemIds).toEqual([['p1'], ['p2', 'p3'], ['p4']]);
});

test('loadBookSource accepts a copy with BOM and CRLF under the same checksum', () => {
  const sourceDirectory = writeFileTree(addBomAndCrlf(SOURCE_FILES));
  expect(loadBookSource({ ...createSourceConfig(), sourceDirectory }).issues).toEqual([]);
});

test('loadBookSource reports both checksums for a modified text', () => {
  const { sha256 } = createSourceConfig();
  const modifiedPoem = SOURCE_FILES['chapter2/sh1.json'].replace('ماه', 'مهر');
  const modifiedConfig = createSourceConfig({ ...SOURCE_FILES, 'chapter2/sh1.json': modifiedPoem });
  expect(loadBookSource({ ...modifiedConfig, sha256 }).issues).toEqual([
    {
      location: modifiedConfig.sourceDirectory,
      message: expect.stringContaining(
        `expected sha256 ${sha256}, computed ${modifiedConfig.sha256}`,
      ),
    },
  ]);
});

test.each([
  [
    'an unpaired verse',
    formatPoem(4, 'پایان', ['یک', 'دو', 'سه']),
    'Unpaired verse in coupletId p4-1',
  ],
  ['a poem without verses', formatPoem(4, 'پایان', []), 'Verses: '],
  ['a truncated file', '{"Id": 4,', 'Invalid JSON'],
])('loadBookSource reports %s with its file', (_, poemText, expectedMessage) => {
  const config = createSourceConfig({ ...SOURCE_FILES, 'chapter2/sh1.json': poemText });
  expect(loadBookSource(config).issues).toEqual([
    {
      location: expect.stringMatching(/chapter2.sh1\.json$/),
      message: expect.stringContaining(expectedMessage),
    },
  ]);
});

test('loadBookSource rejects a directory that holds no book', () => {
  expect(() => loadBookSource(createSourceConfig({}))).toThrow('_cat.json: Cannot read the file');
});
