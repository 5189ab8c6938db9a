import type { AudioTrack } from '@/lib/book/book-package';

/** Relative to the document directory. It holds downloads and nothing else. */
export const AUDIO_DIRECTORY = 'audio';

/**
 * Only a verified file gets this path, and the path contains its sha256, so the file is identified
 * without a record. The extension is kept because iOS selects the decoder by it.
 */
export function getLocalPath(track: AudioTrack): string {
  const extension = /\.\w+$/.exec(track.objectKey)?.[0] ?? '';
  return `${AUDIO_DIRECTORY}/${track.id}-${track.sha256}${extension}`;
}

/** Holds the received bytes until they are complete and verified. */
export function getPartialPath(track: AudioTrack): string {
  return `${getLocalPath(track)}.part`;
}
