import type { Book } from '@/lib/book/book';
import type { AudioTrack } from '@/lib/book/book-package';
import type { LockScreenMetadata } from './audio-player';

/** The section takes the `artist` field, because most lock screens omit `albumTitle`. */
export function getLockScreenMetadata(book: Book, track: AudioTrack): LockScreenMetadata {
  const poem = book.getPoem(track.poemId);
  const section = book.getSection(poem.sectionId);
  return { title: poem.title, artist: section.title, albumTitle: book.title };
}
