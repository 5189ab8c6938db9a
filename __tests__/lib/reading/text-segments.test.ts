import { splitText } from '@/lib/reading/text-segments';

test('splitText separates a span from the text around it', () => {
  const span = { start: 12, end: 14 };

  expect(splitText('a bc d', [span], 10)).toEqual([
    { text: 'a ', span: null },
    { text: 'bc', span },
    { text: ' d', span: null },
  ]);
});

test('splitText ignores spans outside the text', () => {
  const spans = [
    { start: 0, end: 4 },
    { start: 20, end: 22 },
  ];

  expect(splitText('abc', spans, 10)).toEqual([{ text: 'abc', span: null }]);
});
