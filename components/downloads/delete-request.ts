import type { AudioTrack } from '@/lib/book/book-package';

/** A deletion of several downloads that awaits its confirmation. */
export interface DeleteRequest {
  /** The question to confirm. */
  title: string;
  tracks: AudioTrack[];
}
