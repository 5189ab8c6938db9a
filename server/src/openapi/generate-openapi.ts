import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument, OPENAPI_FILE_URL } from './openapi-document.js';

const document = await createOpenApiDocument();
await writeFile(OPENAPI_FILE_URL, `${JSON.stringify(document, null, 2)}\n`);
