import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { writeFileTree } from '@/__tests__/support/content-files';

function readTypes(directory: string) {
  return readFileSync(path.join(directory, 'types.gen.ts'), 'utf8');
}

test('services/api/generated equals the output of "npm run api:generate"', () => {
  const outputDirectory = writeFileTree({});
  execFileSync('npm', ['run', 'api:generate', '--', '--output', outputDirectory]);
  expect(readTypes('services/api/generated')).toBe(readTypes(outputDirectory));
});
