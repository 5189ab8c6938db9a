import path from 'node:path';
import { formatCueFile, formatPoemAudio } from '@/__tests__/support/audio-fixtures';
import { createTestBook } from '@/__tests__/support/books';
import { writeFileTree } from '@/__tests__/support/content-files';
import { createBook } from '@/lib/book/book';
import { readRecordingCues } from '@/scripts/audio/recording-cues';

const POEM = createBook(createTestBook({ poemCount: 1, coupletCount: 3 })).getPoem('p1');
const MD5 = 'a'.repeat(32);
const OTHER_MD5 = 'b'.repeat(32);

function formatElement(entries: string, fields = {}) {
  return formatPoemAudio(entries, { PoemId: 1, OneSecondBugFix: 1000, ...fields });
}

function formatXml(entries: string, fields = {}) {
  return formatCueFile(formatElement(entries, fields));
}

function readXml(xml: string) {
  const filePath = path.join(writeFileTree({ '1.xml': xml }), '1.xml');
  return readRecordingCues(filePath, POEM, { md5: MD5, durationMs: 60_000 });
}

/** Returns a space-separated list of coupletIndex@startMs. */
function readCues(xml: string) {
  const { cues } = readXml(xml);
  return cues.map(({ coupletIndex, startMs }) => `${coupletIndex}@${startMs}`).join(' ');
}

function readMismatches(xml: string) {
  return readXml(xml).mismatches.map(({ message }) => message);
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
])('readRecordingCues %s', (_description, entries, expectedCues) => {
  expect(readCues(formatXml(entries))).toBe(expectedCues);
});

test('readRecordingCues divides by 2000 when OneSecondBugFix is absent', () => {
  expect(readCues(formatCueFile(formatPoemAudio('0@3001', { PoemId: 1 })))).toBe('0@1500');
});

test('readRecordingCues reads a file with a BOM, a declaration and CRLF', () => {
  const xml = `\ufeff<?xml version="1.0" encoding="utf-8"?>\n${formatXml('0@100')}`;
  expect(readCues(xml.replaceAll('\n', '\r\n'))).toBe('0@100');
});

test('readRecordingCues selects the PoemAudio element of its poem', () => {
  const xml = formatCueFile(formatElement('', { PoemId: 2 }), formatElement('0@200'));
  expect(readCues(xml)).toBe('0@200');
});

test('readRecordingCues selects among the elements of one poem by FileCheckSum', () => {
  const xml = formatCueFile(
    formatElement('0@100', { FileCheckSum: OTHER_MD5 }),
    formatElement('0@200', { FileCheckSum: MD5 }),
  );
  expect(readCues(xml)).toBe('0@200');
});

test.each([{}, { FileCheckSum: '' }, { FileCheckSum: MD5 }, { FileCheckSum: MD5.toUpperCase() }])(
  'readRecordingCues reports no mismatch for %j',
  (fields) => {
    expect(readMismatches(formatXml('0@100 5@200 -2@300', fields))).toEqual([]);
  },
);

test("readRecordingCues reports another recording's FileCheckSum", () => {
  expect(readMismatches(formatXml('0@100', { FileCheckSum: OTHER_MD5 }))).toEqual([
    `FileCheckSum ${OTHER_MD5} does not match the recording's MD5 ${MD5}`,
  ]);
});

test('readRecordingCues reports more couplets than the poem has', () => {
  expect(readMismatches(formatXml('0@100 6@200'))).toEqual([
    'The cue file has 4 couplets, but the poem has 3',
  ]);
});

test.each([
  ['another PoemId', formatXml('0@1', { PoemId: 2 }), 'PoemId 2 does not match'],
  ['an empty time', formatXml('0@'), 'AudioMiliseconds: Expected an integer, received ""'],
  ['a decimal time', formatXml('0@1.5'), 'Expected an integer, received "1.5"'],
  ['a divisor of 0', formatXml('0@1', { OneSecondBugFix: 0 }), 'OneSecondBugFix'],
  ['a file with no usable cue', formatXml('0@60000'), 'No cue is within 3 couplets and 60000 ms'],
  ['an empty SyncArray', formatXml(''), 'SyncArray has no verse timings'],
  ['two SyncArray elements', formatXml('0@1', { SyncArray: '' }), 'SyncArray: Expected one'],
  ['an empty PoemAudio', formatCueFile('<PoemAudio />'), 'PoemId: Expected one element'],
  ['a file without PoemAudio', formatCueFile(), 'The file has no PoemAudio element'],
  [
    'ambiguous PoemAudio elements',
    formatCueFile(formatElement('0@1'), formatElement('0@2')),
    'The poem has 2 PoemAudio elements',
  ],
  ['a truncated file', formatXml('0@1').replace(/<\/SyncArray>.*/s, ''), 'Invalid XML'],
  ['another XML format', '<playlist/>', 'DesktopGanjoorPoemAudioList: Expected one element'],
])('readRecordingCues rejects %s', (_description, xml, expectedMessage) => {
  expect(() => readXml(xml)).toThrow(expectedMessage);
});
