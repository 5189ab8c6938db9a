import { book, freePoem, getCouplet } from '@/__tests__/support/sample-content';
import { listHardWords } from '@/lib/reading/hard-words';

const couplet = getCouplet(freePoem, 7);
const wordRef = { start: 0, end: 2, glossId: 'ravan-soul' };

test.each([
  ['lists a repeated word once', undefined, ['جان، روح']],
  ['lists another form of the same entry separately', 'جانش', ['جان، روح', 'جانش']],
])('listHardWords %s', (_title, formMeaning, expectedMeanings) => {
  const wordRefs = [wordRef, { ...wordRef, start: 3, end: 5, formMeaning }];

  const words = listHardWords(book, { ...couplet, wordRefs });

  expect(words.map((word) => word.meaning)).toEqual(expectedMeanings);
});
