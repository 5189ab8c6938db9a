import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { sampleBook } from '@/__tests__/support/books';
import {
  createGlossaryFiles,
  createSourceConfig,
  type FileTree,
  TABLE_FILES,
  writeFileTree,
} from '@/__tests__/support/content-files';
import { runScript } from '@/__tests__/support/run-script';
import type { BookPackage } from '@/lib/book/book-package';

const MISSING_SOURCE = { BOOK_SOURCE_DIRECTORY: 'missing-source' };

/** A project without the server's packages. With --help, Expo prints its usage and exits. */
function createProject(files: FileTree = {}) {
  const glossaryFiles = Object.entries(createGlossaryFiles([], []));
  const workingDirectory = writeFileTree({
    'content/book.config.json': JSON.stringify(createSourceConfig()),
    'content/poems/all.tsv': TABLE_FILES['poems/all.tsv'],
    'content/paraphrases/all.tsv': TABLE_FILES['paraphrases/all.tsv'],
    ...Object.fromEntries(glossaryFiles.map(([name, text]) => [`content/glossary/${name}`, text])),
    ...files,
  });
  return {
    readBook: (): BookPackage =>
      JSON.parse(readFileSync(path.join(workingDirectory, 'dev/generated/book.json'), 'utf8')),
    startDev: (variables = {}) =>
      runScript('dev/launcher/start-dev.ts', {
        scriptArguments: ['--help'],
        workingDirectory,
        variables: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
      }),
  };
}

test('the dev launcher gives every poem a track with a cue per couplet', async () => {
  const project = createProject();
  await project.startDev();
  expect(project.readBook().audioTracks.map(({ cues }) => cues.length)).toEqual([1, 2, 1, 1]);
});

test('the dev launcher generates the stand-in tracks once', async () => {
  const project = createProject();
  expect((await project.startDev()).stdout).toContain('Generating 4 stand-in tracks');
  expect((await project.startDev()).stdout).not.toContain('Generating');
});

test('the dev launcher prints a notice when it uses the sample book', async () => {
  expect((await createProject().startDev(MISSING_SOURCE)).stderr).toContain('the sample book');
});

test('the dev launcher replaces the tracks when the book changes', async () => {
  const project = createProject();
  await project.startDev();
  await project.startDev(MISSING_SOURCE);
  expect(project.readBook().audioTracks.map(({ poemId }) => poemId)).toEqual(
    sampleBook.poems.map(({ id }) => id),
  );
});

test('the dev launcher stops on invalid content', async () => {
  expect(await createProject({ 'content/book.config.json': '{' }).startDev()).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Invalid JSON'),
  });
});

test("the dev launcher starts Expo without the server's packages", async () => {
  expect(await createProject().startDev()).toEqual({
    exitCode: 0,
    stderr: expect.stringContaining('Run "npm ci --prefix server"'),
    stdout: expect.stringContaining('expo start'),
  });
});

test('the dev launcher starts Expo when PostgreSQL is unreachable', async () => {
  const database = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(database, 'listening');
  const DATABASE_URL = `postgres://user@127.0.0.1:${(database.address() as AddressInfo).port}/media`;
  const project = createProject({ 'server/node_modules/.package-lock.json': '{}' });
  const result = await project.startDev({ DATABASE_URL });
  database.close();
  expect(result).toEqual({
    exitCode: 0,
    stderr: expect.stringMatching(/PostgreSQL is unavailable.*\n.*set DATABASE_URL/),
    stdout: expect.stringContaining('expo start'),
  });
});
