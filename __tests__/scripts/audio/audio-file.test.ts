import path from 'node:path';
import { readAudioFixture } from '@/__tests__/support/audio-fixtures';
import { writeFileTree } from '@/__tests__/support/content-files';
import { measureAudioFile } from '@/scripts/audio/audio-file';

// The real package, loaded by Node, because Jest cannot load an ES module.
jest.mock('music-metadata', () =>
  process.getBuiltinModule('node:module').createRequire(__filename)('music-metadata'),
);

const MP3_NAMES = ['cbr.mp3', 'cbr-headerless.mp3', 'vbr.mp3', 'vbr-headerless.mp3', 'tagged.mp3'];

function measureContent(fileName: string, content = readAudioFixture(fileName)) {
  return measureAudioFile(path.join(writeFileTree({ [fileName]: content }), fileName));
}

test.each([...MP3_NAMES, 'aac.m4a', 'tagged.m4a'])(
  'measureAudioFile measures the duration of %s',
  async (fileName) => {
    expect((await measureContent(fileName)).durationMs / 1000).toBeCloseTo(4, 0);
  },
);

test.each([
  ['cbr.mp3', 'misnamed.wav', { extension: '.mp3', contentType: 'audio/mpeg' }],
  ['aac.m4a', 'misnamed.mp3', { extension: '.m4a', contentType: 'audio/mp4' }],
  ['pcm.wav', 'misnamed.m4a', { extension: '.wav', contentType: 'audio/wav' }],
])('measureAudioFile detects the format of %s in %s', async (fixture, fileName, expectedFormat) => {
  expect(await measureContent(fileName, readAudioFixture(fixture))).toMatchObject(expectedFormat);
});

test.each([
  ['cbr.mp3', false],
  ['cbr-headerless.mp3', false],
  ['aac.m4a', false],
  ['vbr.mp3', true],
  ['vbr-headerless.mp3', true],
])('measureAudioFile reports isVbrMp3 of %s as %s', async (fileName, isVbrMp3) => {
  expect(await measureContent(fileName)).toMatchObject({ isVbrMp3 });
});

describe.each([0.25, 0.9])('with %d of the bytes', (fraction) => {
  test.each([...MP3_NAMES, 'aac.m4a', 'pcm.wav'])('measureAudioFile rejects %s', async (name) => {
    const content = readAudioFixture(name);
    const truncatedContent = content.subarray(0, content.length * fraction);
    await expect(measureContent(name, truncatedContent)).rejects.toThrow('truncated');
  });
});

test('measureAudioFile rejects joined MP3 files whose header covers only the first', async () => {
  const content = readAudioFixture('cbr.mp3');
  await expect(measureContent('1.mp3', Buffer.concat([content, content]))).rejects.toThrow(
    'header declares 4.18 s, but the file has 8.50 s',
  );
});

test('measureAudioFile names an unknown length in the header of a complete WAV', async () => {
  const content = readAudioFixture('pcm.wav');
  for (const chunkId of ['RIFF', 'data']) {
    content.writeUInt32LE(0xffff_ffff, content.indexOf(chunkId) + 4);
  }
  await expect(measureContent('1.wav', content)).rejects.toThrow('header has an unknown length');
});

test('measureAudioFile rejects AIFF named .wav', async () => {
  await expect(measureContent('1.wav', readAudioFixture('pcm.aiff'))).rejects.toThrow(
    'Unsupported format PCM in AIFF',
  );
});

test('measureAudioFile rejects video named .m4a', async () => {
  await expect(measureContent('1.m4a', readAudioFixture('video.mp4'))).rejects.toThrow(
    'contains video',
  );
});

test.each(['', '<html>Not found</html>'])(
  'measureAudioFile rejects the text "%s"',
  async (text) => {
    await expect(measureContent('1.mp3', Buffer.from(text))).rejects.toThrow('contains no audio');
  },
);

test('measureAudioFile accepts exactly 40 MB', async () => {
  const content = Buffer.concat([readAudioFixture('pcm.wav')], 40_000_000);
  expect(await measureContent('1.wav', content)).toMatchObject({ bytes: 40_000_000 });
});

test('measureAudioFile rejects more than 40 MB', async () => {
  await expect(measureContent('1.wav', Buffer.alloc(40_000_001))).rejects.toThrow(
    'The file has 40000001 bytes; the limit is 40000000',
  );
});
