import type { Book } from '@/lib/book/book';
import { formatPoemLocation } from '@/lib/book/book-labels';
import type { AudioTrack } from '@/lib/book/book-package';
import type { LockScreenMetadata } from './audio-player';

/** The section takes the `artist` field, because most lock screens omit `albumTitle`. */
export function getLockScreenMetadata(book: Book, track: AudioTrack): LockScreenMetadata {
  const poem = book.getPoem(track.poemId);
  return { title: poem.name, artist: formatPoemLocation(book, poem), albumTitle: book.title };
}
