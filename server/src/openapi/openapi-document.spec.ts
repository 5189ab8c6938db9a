import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { createOpenApiDocument, OPENAPI_FILE_URL } from './openapi-document.js';

test('openapi.json equals the document generated from the code', async () => {
  const committedDocument: unknown = JSON.parse(await readFile(OPENAPI_FILE_URL, 'utf8'));
  expect(committedDocument, 'openapi.json is stale: run "npm run openapi:generate"').toEqual(
    await createOpenApiDocument(),
  );
});
