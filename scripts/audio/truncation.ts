import { type IAudioMetadata, parseBuffer } from 'music-metadata';

/** The ids of the optional header that declares an MP3's frame count. */
const MP3_HEADER_ID_PATTERN = /Xing|Info|VBRI/g;
const MAX_MP3_FRAME_BYTES = 1441;
/** Encoders differ in which frames they count. */
const MAX_UNDECLARED_SEC = 1;

/**
 * music-metadata takes an MP3's duration from its header, and without one counts its complete
 * frames. Padding completes a partial last frame, and a renamed header forces the count.
 */
export async function assertMp3Complete(content: Buffer): Promise<void> {
  const declaredSec = await measureMp3(Buffer.concat([content, Buffer.alloc(MAX_MP3_FRAME_BYTES)]));
  const actualSec = await measureMp3(renameMp3Header(content));
  const [declared, actual] = [declaredSec, actualSec].map((seconds) => `${seconds.toFixed(2)} s`);
  if (actualSec < declaredSec) {
    throw new Error(`The file is truncated: it ends at ${actual}, expected at least ${declared}`);
  }
  if (actualSec > declaredSec + MAX_UNDECLARED_SEC) {
    throw new Error(`The header declares ${declared}, but the file has ${actual}. Encode it again`);
  }
}

export function assertWavComplete({ quality }: IAudioMetadata): void {
  if (quality.warnings.some(({ message }) => message.includes('exceeding file length'))) {
    throw new Error(
      'The file has fewer samples than its header declares: it is truncated, or its header has an unknown length, as when it is written to a pipe. Encode it again to a file',
    );
  }
}

async function measureMp3(content: Buffer): Promise<number> {
  return (await parseBuffer(content, 'audio/mpeg', { duration: true })).format.duration ?? 0;
}

/** Matches in tags and audio data change too, which leaves the frame count as it is. */
function renameMp3Header(content: Buffer): Buffer {
  const text = content.toString('latin1');
  return Buffer.from(
    text.replace(MP3_HEADER_ID_PATTERN, (id) => `${id.slice(0, -1)}_`),
    'latin1',
  );
}
