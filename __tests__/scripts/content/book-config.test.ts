import path from 'node:path';
import { createSourceConfig, writeFileTree } from '@/__tests__/support/content-files';
import { DEFAULT_PATHS, readBookConfig } from '@/scripts/content/book-config';

function writeConfig(text: string) {
  return path.join(writeFileTree({ 'config.json': text }), 'config.json');
}

test('readBookConfig applies the environment overrides', () => {
  const environment = { BOOK_SOURCE_DIRECTORY: 'local-copy', BOOK_REPOSITORY: 'mirror.git' };
  expect(readBookConfig(DEFAULT_PATHS.config, environment)).toMatchObject({
    sourceDirectory: 'local-copy',
    repository: 'mirror.git',
  });
});

test('readBookConfig ignores an empty override', () => {
  const config = createSourceConfig();
  expect(readBookConfig(writeConfig(JSON.stringify(config)), { BOOK_REPOSITORY: '' })).toEqual(
    config,
  );
});

test.each([
  ['a commit that is not a full hash', { commit: 'main' }, /config\.json: commit: /],
  ['an unknown field', { versoin: 2 }, /config\.json: .*"versoin"/],
])('readBookConfig rejects %s', (_, fields, expectedMessage) => {
  const configPath = writeConfig(JSON.stringify({ ...createSourceConfig(), ...fields }));
  expect(() => readBookConfig(configPath, {})).toThrow(expectedMessage);
});

test('readBookConfig names a file that is not JSON', () => {
  expect(() => readBookConfig(writeConfig('{"version":'), {})).toThrow('config.json: Invalid JSON');
});
