import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { createSourceConfig, SOURCE_FILES, writeFileTree } from '@/__tests__/support/content-files';
import { loadBookSource, SourceUnavailableError } from '@/scripts/content/book-source';
import { checkOutSource } from '@/scripts/content/source-checkout';

const GIT_SETTINGS = ['user.name=Test', 'user.email=test@example.invalid', 'commit.gpgsign=false'];

function createUnreachableConfig() {
  const config = createSourceConfig();
  return { ...config, sourceDirectory: path.join(config.sourceDirectory, 'missing') };
}

/** Returns a config pinned to a local repository whose latest commit has deleted the book. */
function createRepositoryConfig() {
  const config = createUnreachableConfig();
  const files = Object.entries(SOURCE_FILES).map(([name, text]) => [
    `${config.repositoryPath}/${name}`,
    text,
  ]);
  const repository = writeFileTree(Object.fromEntries(files));
  const runGit = (...gitArguments: string[]) =>
    execFileSync('git', [...GIT_SETTINGS.flatMap((setting) => ['-c', setting]), ...gitArguments], {
      cwd: repository,
      encoding: 'utf8',
      stdio: 'pipe',
    });
  runGit('init');
  runGit('config', 'uploadpack.allowFilter', 'true');
  runGit('add', '.');
  runGit('commit', '-m', 'Add the book');
  const commit = runGit('rev-parse', 'HEAD').trim();
  runGit('rm', '-r', config.repositoryPath);
  runGit('commit', '-m', 'Delete the book');
  return { ...config, repository, commit };
}

test('loadBookSource checks out the pinned commit when sourceDirectory is absent', () => {
  const source = loadBookSource(createRepositoryConfig(), writeFileTree({}));
  expect(source.issues).toEqual([]);
  expect(source.sections).toHaveLength(3);
});

test('loadBookSource accepts a relative repository path', () => {
  const config = createRepositoryConfig();
  const repository = path.relative(process.cwd(), config.repository);
  expect(loadBookSource({ ...config, repository }, writeFileTree({})).issues).toEqual([]);
});

test('loadBookSource reuses the cached checkout without the repository', () => {
  const config = createRepositoryConfig();
  const cacheDirectory = writeFileTree({});
  const expectedSource = loadBookSource(config, cacheDirectory);
  rmSync(config.repository, { recursive: true });
  expect(loadBookSource(config, cacheDirectory)).toEqual(expectedSource);
});

test('loadBookSource throws a SourceUnavailableError that names both options', () => {
  const loadSource = () => loadBookSource(createUnreachableConfig(), writeFileTree({}));
  expect(loadSource).toThrow(SourceUnavailableError);
  expect(loadSource).toThrow(/BOOK_SOURCE_DIRECTORY.*BOOK_REPOSITORY/);
});

test('loadBookSource caches nothing when the repository lacks the commit', () => {
  const config = { ...createRepositoryConfig(), commit: 'b'.repeat(40) };
  const cacheDirectory = writeFileTree({});
  expect(() => loadBookSource(config, cacheDirectory)).toThrow(SourceUnavailableError);
  expect(readdirSync(cacheDirectory)).toEqual([]);
});

test('checkOutSource times out when the server never responds', async () => {
  const server = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const repository = `git://127.0.0.1:${(server.address() as AddressInfo).port}/book.git`;
  const outputDirectory = path.join(writeFileTree({}), 'book');
  try {
    expect(() =>
      checkOutSource({ ...createSourceConfig(), repository }, outputDirectory, 1000),
    ).toThrow('ETIMEDOUT');
  } finally {
    server.close();
  }
});
