import { Directory, File, Paths } from 'expo-file-system';
import { createDeviceAudioFiles } from '@/services/files/device-audio-files';

// expo-file-system runs on its own in-memory native mock. That of expo-crypto returns zeros.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: (algorithm: string, data: Uint8Array) =>
    jest.requireActual('node:crypto').subtle.digest(algorithm, data),
}));

const files = createDeviceAudioFiles();

function writeFile(path: string, content: string) {
  const file = new File(Paths.document, path);
  file.create({ intermediates: true });
  file.write(content);
}

afterEach(() => {
  const directory = new Directory(Paths.document, 'audio');
  if (directory.exists) directory.delete();
});

test('listFiles returns nothing before the directory exists', () => {
  expect(files.listFiles()).toEqual([]);
});

test('listFiles returns relative paths with sizes', () => {
  writeFile('audio/track.mp3', 'abc');
  expect(files.listFiles()).toEqual([{ path: 'audio/track.mp3', bytes: 3 }]);
});

test('findUri resolves a path against the document directory', () => {
  writeFile('audio/track.mp3', 'abc');
  expect(files.findUri('audio/track.mp3')).toBe(`${Paths.document.uri}audio/track.mp3`);
});

test('computeSha256 returns the hexadecimal digest of the content', async () => {
  writeFile('audio/track.mp3', 'abc');
  expect(await files.computeSha256('audio/track.mp3')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('moveFile replaces the destination', () => {
  writeFile('audio/track.part', 'abc');
  writeFile('audio/track.mp3', 'a');
  files.moveFile('audio/track.part', 'audio/track.mp3');
  expect(files.listFiles()).toEqual([{ path: 'audio/track.mp3', bytes: 3 }]);
});

test('removeFile deletes a file, and can be repeated', () => {
  writeFile('audio/track.mp3', 'abc');
  files.removeFile('audio/track.mp3');
  files.removeFile('audio/track.mp3');
  expect(files.findUri('audio/track.mp3')).toBeNull();
});

test.each([
  [4096, 4096],
  [null, Number.POSITIVE_INFINITY],
])('getFreeBytes maps availableDiskSpace %p to %p', (availableBytes, expectedBytes) => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(availableBytes as number);
  expect(files.getFreeBytes()).toBe(expectedBytes);
});

test('listFiles lists a resume state as the partial file that it represents', () => {
  writeFile('audio/track.part.resume', '{"resumeData":"YWJj","receivedBytes":780}');
  expect(files.listFiles()).toEqual([{ path: 'audio/track.part', bytes: 780 }]);
});

test('getFileBytes returns 0 for a truncated resume state', () => {
  writeFile('audio/track.part.resume', '{"resumeData":"YW');
  expect(files.getFileBytes('audio/track.part')).toBe(0);
});
