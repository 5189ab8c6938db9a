import { createSortKey, findInitialLetter } from '@/lib/persian/alphabet';

test.each([
  ['پ between ب and ت', ['بید', 'پر', 'تار']],
  ['چ between ج and ح', ['جوی', 'چاه', 'حال']],
  ['ژ between ز and س', ['زین', 'ژاله', 'ساز']],
  ['ک and گ between ق and ل', ['قند', 'کوه', 'گاه', 'لب']],
  ['و before ه', ['نی', 'وی', 'هان', 'یار']],
  ['آ before ا', ['آهو', 'ابر']],
  ['without regard to marks', ['مُلک', 'مَلِکه', 'مِلل']],
  ['without regard to a ZWNJ', ['بیابان', 'بی\u200cبر', 'بید']],
  ['a phrase directly after its first word', ['سر', 'سر نهادن', 'سرا']],
  ['ؤ as و', ['مور', 'مؤمن', 'موی']],
])('createSortKey orders %s', (_, expectedWords) => {
  const sortedWords = [...expectedWords]
    .reverse()
    .sort((left, right) => (createSortKey(left) < createSortKey(right) ? -1 : 1));
  expect(sortedWords).toEqual(expectedWords);
});

test('findInitialLetter lists آ under ا', () => {
  expect(findInitialLetter('آز')).toBe('ا');
});

test('findInitialLetter returns undefined for a Latin word', () => {
  expect(findInitialLetter('rose')).toBeUndefined();
});
