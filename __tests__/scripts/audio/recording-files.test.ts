import path from 'node:path';
import { createTestBook } from '@/__tests__/support/books';
import { writeFileTree } from '@/__tests__/support/content-files';
import { findRecordingFiles } from '@/scripts/audio/recording-files';
import type { ValidationIssue } from '@/scripts/content/content-error';

const { poems } = createTestBook({ poemCount: 12, coupletCount: 1 });

function scanFiles(fileNames: string[]) {
  const directory = writeFileTree(Object.fromEntries(fileNames.map((name) => [name, ''])));
  const issues: ValidationIssue[] = [];
  const recordingFiles = findRecordingFiles(directory, poems, issues);
  return {
    poemIds: recordingFiles.map(({ poem }) => poem.id),
    cueNames: recordingFiles.map(({ cuePath }) => cuePath && path.basename(cuePath)),
    messages: issues.map(({ location, message }) => `${path.basename(location)}: ${message}`),
  };
}

test.each([
  '12.mp3',
  '12-fz.m4a',
  'p12.wav',
  'P12 (1).MP3',
  '12 حکایت.mp3',
  '۱۲.mp3',
  '١٢.mp3',
  '\u200f۱۲ حکایت.mp3',
  '\u202ap12.mp3',
])('findRecordingFiles reads the poem id of %s', (fileName) => {
  expect(scanFiles([fileName])).toMatchObject({ poemIds: ['p12'], messages: [] });
});

test('findRecordingFiles pairs a cue file by name, ignoring case', () => {
  expect(scanFiles(['1-fz.mp3', '1-FZ.XML', '2.mp3']).cueNames).toEqual(['1-FZ.XML', undefined]);
});

test('findRecordingFiles pairs names that differ in digits and direction marks', () => {
  expect(scanFiles(['\u200f۱۲.mp3', '12.xml']).cueNames).toEqual(['12.xml']);
});

test('findRecordingFiles ignores hidden files, other files and subdirectories', () => {
  expect(scanFiles(['1.mp3', '._1.mp3', 'Thumbs.db', 'cover.jpg', '2/2.mp3'])).toMatchObject({
    poemIds: ['p1'],
    messages: [],
  });
});

test.each([
  ['intro.mp3', 'The name must start with a poem id'],
  ['13.mp3', 'Unknown poemId p13'],
  ['2.ogg', 'Expected the extension .mp3, .m4a or .wav'],
  ['1-fz.xml', 'No audio file has the name of this cue file'],
  ['p1.wav', 'Duplicate poemId p1'],
])('findRecordingFiles reports %s beside 1.mp3', (fileName, expectedMessage) => {
  expect(scanFiles(['1.mp3', fileName]).messages).toEqual([
    expect.stringContaining(`${fileName}: ${expectedMessage}`),
  ]);
});

test('findRecordingFiles reports a directory without audio files', () => {
  expect(scanFiles([]).messages).toEqual([expect.stringContaining('has no MP3, M4A or WAV file')]);
});
