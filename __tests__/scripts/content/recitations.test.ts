import path from 'node:path';
import { createTestRecitation, sampleBook } from '@/__tests__/support/books';
import { writeFileTree } from '@/__tests__/support/content-files';
import { readSampleInputs } from '@/dev/sample-book/sample-book';
import { buildBookPackage } from '@/scripts/content/build-package';
import type { Recitation } from '@/scripts/content/recitations';

const [firstRecitation, secondRecitation] = sampleBook.poems.map(createTestRecitation);

function buildWithRecitations(recitations: Recitation[]) {
  const directory = writeFileTree({ 'recitations.json': JSON.stringify(recitations) });
  return buildBookPackage({
    ...readSampleInputs(),
    recitationsPath: path.join(directory, 'recitations.json'),
  });
}

test('buildBookPackage creates a track per recitation, in book order', () => {
  expect(buildWithRecitations([secondRecitation, firstRecitation]).audioTracks).toEqual([
    { id: 'audio-p101', ...firstRecitation },
    { id: 'audio-p102', ...secondRecitation },
  ]);
});

test('buildBookPackage sets audioId only on a poem with a recitation', () => {
  const { poems } = buildWithRecitations([secondRecitation]);
  expect(poems.slice(0, 2).map((poem) => poem.audioId)).toEqual([null, 'audio-p102']);
});

test.each([
  ['an unknown poemId', { poemId: 'p999' }, 'Unknown poemId "p999"'],
  ['a duplicate poemId', { poemId: 'p101' }, 'Duplicate poemId p101'],
  ['a cue after the last couplet', { cues: [{ coupletIndex: 5, startMs: 0 }] }, 'coupletIndex 5'],
  ['unsorted cues', { cues: [...secondRecitation.cues].reverse() }, 'sorted by startMs'],
  ['an objectKey with a slash', { objectKey: 'a/b.mp3' }, '1.objectKey'],
  ['a truncated sha256', { sha256: 'abc' }, '1.sha256'],
])('buildBookPackage rejects a recitation with %s', (_, fields, expectedMessage) => {
  expect(() => buildWithRecitations([firstRecitation, { ...secondRecitation, ...fields }])).toThrow(
    expectedMessage,
  );
});
