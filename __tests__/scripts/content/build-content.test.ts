import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  createGlossaryFiles,
  createSourceConfig,
  type FileTree,
  formatPoem,
  SOURCE_FILES,
  TABLE_FILES,
  writeFileTree,
} from '@/__tests__/support/content-files';

const PREVIOUS_OUTPUT = 'previous package';

/** Runs the command on valid inputs, of which `files` and `sourceDirectory` replace some. */
function runContentBuild(files: FileTree = {}, sourceDirectory = '') {
  const directory = writeFileTree({
    'config.json': JSON.stringify(createSourceConfig()),
    'recitations.json': '[]',
    'output.json': PREVIOUS_OUTPUT,
    ...TABLE_FILES,
    ...createGlossaryFiles(['rostan-grow|رُستن|روییدن'], ['p2-1|rostan-grow||رست']),
    ...files,
  });
  const fileOptions = ['config', 'recitations', 'output'].map(
    (name) => `--${name}=${path.join(directory, `${name}.json`)}`,
  );
  const directoryOptions = [
    `--poems=${path.join(directory, 'poems')}`,
    `--paraphrases=${path.join(directory, 'paraphrases')}`,
    `--glossary=${directory}`,
  ];
  const result = spawnSync(
    process.execPath,
    ['--import=tsx', 'scripts/content/build-content.ts', ...directoryOptions, ...fileOptions],
    {
      encoding: 'utf8',
      env: { ...process.env, BOOK_SOURCE_DIRECTORY: sourceDirectory, BOOK_REPOSITORY: '' },
    },
  );
  return { ...result, outputText: readFileSync(path.join(directory, 'output.json'), 'utf8') };
}

test('content:build writes the package', () => {
  const { status, outputText } = runContentBuild();
  expect(status).toBe(0);
  expect(JSON.parse(outputText)).toMatchObject({
    version: 3,
    glossEntries: [{ id: 'rostan-grow' }],
  });
});

test('content:build writes the same bytes for the same inputs in another directory', () => {
  expect(runContentBuild().outputText).toBe(runContentBuild().outputText);
});

test('content:build prints the coverage of each section', () => {
  expect(runContentBuild().stdout).toMatch(/s1\W+2\W+3\W+1\W+0\.33\W+1\W/);
});

test('content:build reports the errors of all inputs in one run', () => {
  const sourceDirectory = writeFileTree({
    ...SOURCE_FILES,
    'chapter2/sh1.json': formatPoem(4, 'پایان', ['یک']),
  });
  const files = {
    ...createGlossaryFiles(['moon|مه|ماه'], ['p9-0|moon||مه']),
    'recitations.json': '{}',
  };
  expect(runContentBuild(files, sourceDirectory).stderr).toMatch(
    /Checksum mismatch.*Unpaired verse.*unknown coupletId.*recitations\.json/s,
  );
});

test('content:build fails and keeps the previous package when an input is invalid', () => {
  expect(runContentBuild({ 'recitations.json': '[' })).toMatchObject({
    status: 1,
    outputText: PREVIOUS_OUTPUT,
  });
});
