import { hash } from 'node:crypto';
import path from 'node:path';
import {
  formatCueFile,
  formatPoemAudio,
  readAudioFixture,
} from '@/__tests__/support/audio-fixtures';
import { createTestBook, createTestRecitation } from '@/__tests__/support/books';
import {
  createSourceConfig,
  type FileTree,
  writeFileTree,
} from '@/__tests__/support/content-files';
import { startFakeUploadServer, UPLOAD_TOKEN } from '@/__tests__/support/fake-upload-server';
import { runScript } from '@/__tests__/support/run-script';
import { createToneCueFile, createToneWav } from '@/dev/launcher/test-tone';
import { createBook } from '@/lib/book/book';
import { readRecitations } from '@/scripts/content/recitations';

/** In the source of `createSourceConfig`, p2 also has two couplets. */
const book = createBook(createTestBook({ poemCount: 2, coupletCount: 2 }));
const WAV = createToneWav(book.getPoem('p2'));
const CUE_FILE = createToneCueFile(book.getPoem('p2'));
const SHA256 = hash('sha256', WAV);
const OBJECT_KEY = `p2-${SHA256.slice(0, 16)}.wav`;
const RECITER = 'گویندهٔ تازه';

let server: Awaited<ReturnType<typeof startFakeUploadServer>>;

beforeEach(async () => {
  server = await startFakeUploadServer();
});

afterEach(() => server.close());

function createProject(files: FileTree) {
  const workingDirectory = writeFileTree({
    'content/book.config.json': JSON.stringify(createSourceConfig()),
    'content/recitations.json': '[]',
    ...files,
  });
  return {
    readTrackList: () => readRecitations(path.join(workingDirectory, 'content/recitations.json')),
    publishAudio: (variables = {}, scriptArguments = ['audio', '--reciter', RECITER]) =>
      runScript('scripts/audio/publish-audio.ts', {
        scriptArguments,
        workingDirectory,
        variables: { EXPO_PUBLIC_MEDIA_URL: server.url, UPLOAD_TOKEN, ...variables },
      }),
  };
}

test('audio:publish records the measurements, reciter and cues', async () => {
  const project = createProject({ 'audio/2-fz.wav': WAV, 'audio/2-fz.xml': CUE_FILE });
  expect(await project.publishAudio()).toMatchObject({ exitCode: 0, stderr: '' });
  expect(project.readTrackList()).toEqual([
    {
      poemId: 'p2',
      objectKey: OBJECT_KEY,
      bytes: WAV.length,
      durationSec: 5,
      sha256: SHA256,
      reciter: RECITER,
      cues: [
        { coupletIndex: 0, startMs: 500 },
        { coupletIndex: 1, startMs: 2500 },
      ],
    },
  ]);
});

test('audio:publish uploads a misnamed file with the type of its content', async () => {
  await createProject({ 'audio/2.mp3': WAV }).publishAudio();
  expect(server.uploads).toMatchObject([
    { objectKey: OBJECT_KEY, contentType: 'audio/wav', sha256: SHA256 },
  ]);
});

test('audio:publish publishes a VBR MP3 with a warning and its remedy', async () => {
  const project = createProject({ 'audio/2.mp3': readAudioFixture('vbr.mp3') });
  expect(await project.publishAudio()).toMatchObject({
    exitCode: 0,
    stderr: expect.stringMatching(/2\.mp3: .*VBR MP3.*ffmpeg/),
  });
});

describe('with a cue file of another recording', () => {
  const files = {
    'audio/2.wav': WAV,
    'audio/2.xml': formatCueFile(formatPoemAudio('0@0 2@10', { PoemId: 2, FileCheckSum: 'ab' })),
  };

  test('audio:publish reports the mismatch and the option that accepts it', async () => {
    expect(await createProject(files).publishAudio()).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(`2.xml: .* MD5 ${hash('md5', WAV)}\n.*--allow-cue-mismatch`),
    });
  });

  test('audio:publish uploads nothing', async () => {
    await createProject(files).publishAudio();
    expect(server.uploads).toEqual([]);
  });

  test('audio:publish --allow-cue-mismatch publishes the cues', async () => {
    const project = createProject(files);
    await project.publishAudio({}, ['audio', '--reciter', RECITER, '--allow-cue-mismatch']);
    expect(project.readTrackList()[0]?.cues).toHaveLength(2);
  });
});

describe('for a poem whose recitation has cues', () => {
  const cues = [{ coupletIndex: 1, startMs: 7 }];
  const recitation = { ...createTestRecitation(book.getPoem('p2')), sha256: SHA256, cues };
  const files = { 'content/recitations.json': JSON.stringify([recitation]) };

  test('audio:publish keeps them for the same audio without a cue file', async () => {
    const project = createProject({ ...files, 'audio/2.wav': WAV });
    await project.publishAudio();
    expect(project.readTrackList()).toMatchObject([{ reciter: RECITER, cues }]);
  });

  test('audio:publish replaces them from a cue file', async () => {
    const project = createProject({ ...files, 'audio/2.wav': WAV, 'audio/2.xml': CUE_FILE });
    await project.publishAudio();
    expect(project.readTrackList()[0]?.cues.map(({ startMs }) => startMs)).toEqual([500, 2500]);
  });

  test('audio:publish removes them for other audio, with a warning', async () => {
    const project = createProject({ ...files, 'audio/2.mp3': readAudioFixture('cbr.mp3') });
    expect((await project.publishAudio()).stderr).toContain('replaces another that had cues');
    expect(project.readTrackList()).toMatchObject([{ cues: [] }]);
  });
});

test('audio:publish replaces the recitation of its poem and keeps the others', async () => {
  const existingRecitations = book.poems.map(createTestRecitation);
  const project = createProject({
    'audio/2.wav': WAV,
    'content/recitations.json': JSON.stringify(existingRecitations),
  });
  await project.publishAudio();
  expect(project.readTrackList()).toMatchObject([
    existingRecitations[0],
    { objectKey: OBJECT_KEY },
  ]);
});

test('audio:publish keeps the track list when an upload is interrupted', async () => {
  const project = createProject({ 'audio/1.wav': WAV, 'audio/2.wav': WAV });
  server.dropConnectionsAfter(1);
  expect((await project.publishAudio()).exitCode).toBe(1);
  expect(project.readTrackList()).toEqual([]);
});

test('audio:publish uploads only the remaining files when it is repeated', async () => {
  const project = createProject({ 'audio/1.wav': WAV, 'audio/2.wav': WAV });
  server.dropConnectionsAfter(1);
  await project.publishAudio();
  server.dropConnectionsAfter(2);
  expect((await project.publishAudio()).stdout).toMatch(
    /\[1\/2\] .*1\.wav .*: already stored\n\[2\/2\] .*2\.wav .*: uploaded/,
  );
});

test('audio:publish uploads a file again when the stored one is truncated', async () => {
  server.uploads.push({
    objectKey: OBJECT_KEY,
    contentType: 'audio/wav',
    sha256: SHA256,
    bytes: 1,
  });
  await createProject({ 'audio/2.wav': WAV }).publishAudio();
  expect(server.uploads.at(-1)?.bytes).toBe(WAV.length);
});

test('audio:publish names every unusable file before it uploads anything', async () => {
  const project = createProject({
    'audio/1.wav': WAV,
    'audio/2.mp3': '<html>Not found</html>',
    'audio/3.wav': WAV,
    'audio/3.xml': CUE_FILE,
    'audio/4.mp3': readAudioFixture('cbr.mp3').subarray(0, 1000),
    'audio/99.wav': WAV,
  });
  const { stderr } = await project.publishAudio();
  expect(stderr).toContain('2.mp3: The file contains no audio');
  expect(stderr).toContain('3.xml: PoemId 2 does not match poemId p3');
  expect(stderr).toContain('4.mp3: The file is truncated');
  expect(stderr).toContain('99.wav: Unknown poemId p99');
  expect(server.uploads).toEqual([]);
});

test('audio:publish names an invalid cue file whose audio file is invalid too', async () => {
  const project = createProject({ 'audio/2.mp3': '', 'audio/2.xml': '' });
  expect((await project.publishAudio()).stderr).toMatch(/2\.mp3: .*\n.*2\.xml:1: Invalid XML/);
});

test('audio:publish warns when some couplets have no cue', async () => {
  const cueFile = CUE_FILE.replace('2500', '9000');
  const project = createProject({ 'audio/2.wav': WAV, 'audio/2.xml': cueFile });
  expect(await project.publishAudio()).toMatchObject({
    exitCode: 0,
    stderr: expect.stringContaining('has cues for 1 of 2 couplets'),
  });
});

test("audio:publish prints the server's reason for a rejected upload", async () => {
  const project = createProject({ 'audio/2.wav': WAV });
  const { stderr } = await project.publishAudio({ UPLOAD_TOKEN: 'other-token' });
  expect(stderr).toContain('returned 401 Unauthorized: Wrong token');
});

test('audio:publish fails against a website that answers every request with 200', async () => {
  const project = createProject({ 'audio/2.wav': WAV });
  const { stderr } = await project.publishAudio({ EXPO_PUBLIC_MEDIA_URL: `${server.url}/website` });
  expect(stderr).toContain('The response is not from a media store');
});

test.each([
  { description: 'no reciter', scriptArguments: ['audio'] },
  { description: 'an unquoted name', scriptArguments: ['audio', '--reciter', 'First', 'Last'] },
])('audio:publish prints its usage for $description', async ({ scriptArguments }) => {
  expect(await createProject({}).publishAudio({}, scriptArguments)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});
