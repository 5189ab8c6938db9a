import type { FileHandle } from 'node:fs/promises';
import type { ServerResponse } from 'node:http';
import type { ByteRange } from './select-content.js';

/** Larger than Node's 64 KiB default: fewer reads per file, for more memory per connection. */
const BUFFER_BYTES = 512 * 1024;

/**
 * Copies a range of `file` to `response`, and returns early when the connection closes. It reuses
 * one buffer, where a read stream allocates one per chunk and holds two for a paused client.
 */
export async function writeFileRange(
  file: FileHandle,
  { start, end }: ByteRange,
  response: ServerResponse,
): Promise<void> {
  const buffer = Buffer.allocUnsafe(Math.min(BUFFER_BYTES, end + 1 - start));
  let position = start;
  while (position <= end) {
    const length = Math.min(buffer.length, end + 1 - position);
    const { bytesRead } = await file.read(buffer, 0, length, position);
    if (bytesRead === 0) throw new Error(`The file ends at byte ${position}, expected ${end + 1}`);
    if (response.req.destroyed) return;
    await flushChunk(buffer.subarray(0, bytesRead), response);
    position += bytesRead;
  }
}

function flushChunk(chunk: Buffer, response: ServerResponse): Promise<void> {
  return new Promise((resolve) => {
    // Node does not call the write callback of a connection that has closed.
    response.req.once('close', resolve);
    response.write(chunk, () => {
      response.req.off('close', resolve);
      resolve();
    });
  });
}
