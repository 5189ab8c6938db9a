import path from 'node:path';
import { createTestBook } from '@/__tests__/support/books';
import { writeFileTree } from '@/__tests__/support/content-files';
import { createBook } from '@/lib/book/book';
import { readCueFile } from '@/scripts/audio/cue-file';

const POEM = createBook(createTestBook({ poemCount: 1, coupletCount: 3 })).getPoem('p1');
const DURATION_MS = 60_000;
const HEADER = '<PoemId>1</PoemId><OneSecondBugFix>1000</OneSecondBugFix>';

/** `entries` is a space-separated list of VerseOrder@AudioMiliseconds. */
function formatCueFile(entries: string, header = HEADER) {
  const syncInfos = entries.replace(
    /(\S*)@(\S*)/g,
    '<SyncInfo><VerseOrder>$1</VerseOrder><AudioMiliseconds>$2</AudioMiliseconds></SyncInfo>\n',
  );
  return `<DesktopGanjoorPoemAudioList><PoemAudio>${header}
<SyncArray>${syncInfos}</SyncArray>
</PoemAudio></DesktopGanjoorPoemAudioList>`;
}

/** Returns a space-separated list of coupletIndex@startMs. */
function readCues(xml: string) {
  const filePath = path.join(writeFileTree({ '1.xml': xml }), '1.xml');
  return readCueFile(filePath, POEM, DURATION_MS)
    .map(({ coupletIndex, startMs }) => `${coupletIndex}@${startMs}`)
    .join(' ');
}

test.each([
  ['gives both hemistichs of a couplet one cue', '0@100 1@200 2@300 3@400', '0@100 1@300'],
  ['uses the second hemistich when the first has no entry', '0@100 3@400', '0@100 1@400'],
  ['reads a file with one entry', '0@100', '0@100'],
  ['drops a negative VerseOrder', '-1@0 0@100 -2@900', '0@100'],
  ['drops a VerseOrder past the last couplet', '5@100 6@200', '2@100'],
  ['drops a time outside the recording', '0@-5 2@100 4@60000', '1@100'],
  ['sorts by time', '2@1000 0@200', '0@200 1@1000'],
  ['merges repeated entries', '0@100 0@100 0@150', '0@100'],
  ['keeps a return to an earlier couplet', '0@100 2@200 0@300', '0@100 1@200 0@300'],
])('readCueFile %s', (_description, entries, expectedCues) => {
  expect(readCues(formatCueFile(entries))).toBe(expectedCues);
});

test('readCueFile divides by 2000 when OneSecondBugFix is absent', () => {
  expect(readCues(formatCueFile('0@3001', '<PoemId>1</PoemId>'))).toBe('0@1500');
});

test('readCueFile reads a file with a BOM, a declaration and CRLF', () => {
  const xml = `\ufeff<?xml version="1.0" encoding="utf-8"?>\n${formatCueFile('0@100')}`;
  expect(readCues(xml.replaceAll('\n', '\r\n'))).toBe('0@100');
});

test.each([
  ['another PoemId', formatCueFile('0@1', '<PoemId>2</PoemId>'), 'PoemId 2 does not match'],
  ['an empty time', formatCueFile('0@'), 'AudioMiliseconds: Expected an integer, received ""'],
  ['a decimal time', formatCueFile('0@1.5'), 'Expected an integer, received "1.5"'],
  ['a divisor of 0', formatCueFile('0@1', HEADER.replace('1000', '0')), 'OneSecondBugFix'],
  ['a file with no usable cue', formatCueFile('-1@0'), 'No cue is within 3 couplets'],
  ['a truncated file', formatCueFile('0@1').replace(/<\/SyncArray>.*/s, ''), 'Invalid XML'],
  ['another XML format', '<playlist/>', 'DesktopGanjoorPoemAudioList'],
])('readCueFile rejects %s', (_description, xml, expectedMessage) => {
  expect(() => readCues(xml)).toThrow(expectedMessage);
});
