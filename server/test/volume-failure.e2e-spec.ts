import { open, rename, writeFile } from 'node:fs/promises';
import { describe, expect, test, vi } from 'vitest';
import { listRows, startServer } from './support/test-server.js';
import {
  AUDIO_PATH,
  LARGE_CONTENT,
  startServerWithAudio,
  uploadAudio,
} from './support/transfers.js';

vi.mock('node:fs/promises', { spy: true });

function createSystemError(code: string) {
  return Object.assign(new Error(code), { code });
}

/** Like a volume that fills up, the next write fails after it has consumed part of the body. */
function failNextWrite(code: string) {
  vi.mocked(writeFile).mockImplementationOnce(async (_filePath, content) => {
    for await (const _chunk of content as AsyncIterable<Buffer>) throw createSystemError(code);
  });
}

describe('PUT /audio/{objectKey}', () => {
  test.each([
    { code: 'ENOSPC', status: 507, message: 'MEDIA_DIRECTORY has no free space (ENOSPC)' },
    { code: 'EDQUOT', status: 507, message: 'MEDIA_DIRECTORY has no free space (EDQUOT)' },
    { code: 'EROFS', status: 503, message: 'MEDIA_DIRECTORY is unavailable (EROFS)' },
  ])('returns $status with the cause for $code', async ({ code, status, message }) => {
    const server = await startServer();
    failNextWrite(code);
    expect(await uploadAudio(server, LARGE_CONTENT)).toMatchObject({ status, body: { message } });
  });

  test('inserts no row when the rename fails', async () => {
    const server = await startServer();
    vi.mocked(rename).mockRejectedValueOnce(createSystemError('ENOSPC'));
    await uploadAudio(server).expect(507);
    expect(await listRows(server)).toEqual([]);
  });
});

test('GET /audio/{objectKey} returns 503 with the cause for an unreadable file', async () => {
  const { client } = await startServerWithAudio();
  vi.mocked(open).mockRejectedValueOnce(createSystemError('EACCES'));
  const { body } = await client.get(AUDIO_PATH).expect(503);
  expect(body.message).toBe('MEDIA_DIRECTORY is unavailable (EACCES)');
});
