import { book } from '@/__tests__/support/sample-content';
import { splitVerseRuns } from '@/lib/reading/verse-runs';

function splitHemistich(first: string, glossedTexts: string[]) {
  const wordRefs = glossedTexts.map((text) => {
    const start = first.indexOf(text);
    return { start, end: start + text.length, glossId: text };
  });
  return splitVerseRuns({ ...book.couplets[0], first, wordRefs })[0].map((run) => run.text);
}

test('plain words between glossed words form one run', () => {
  expect(splitHemistich('به باغ آمد آن خواجه با اسب خویش', ['خواجه'])).toEqual([
    'به باغ آمد آن',
    'خواجه',
    'با اسب خویش',
  ]);
});

test('adjacent glossed phrases are separate runs', () => {
  expect(splitHemistich('سر از خواب بر کرد خواجه', ['بر کرد', 'خواجه'])).toEqual([
    'سر از خواب',
    'بر کرد',
    'خواجه',
  ]);
});

test('punctuation stays with its word', () => {
  expect(splitHemistich('بگفت: «خواجه، برخیز زود!»', ['خواجه'])).toEqual([
    'بگفت:',
    '«خواجه،',
    'برخیز زود!»',
  ]);
});

test('a space before a quotation mark is kept inside a run', () => {
  expect(splitHemistich('بگفت : «برخیز»', [])).toEqual(['بگفت : «برخیز»']);
});

test('the runs of every sample couplet join to its hemistichs', () => {
  for (const couplet of book.couplets) {
    const hemistichs = splitVerseRuns(couplet).map((runs) => runs.map((run) => run.text).join(' '));

    expect(hemistichs).toEqual([couplet.first, couplet.second]);
  }
});
