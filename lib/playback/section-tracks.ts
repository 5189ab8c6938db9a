import type { Book } from '@/lib/book/book';
import type { AudioTrack, Section } from '@/lib/book/book-package';

export function listSectionTracks(book: Book, section: Section): AudioTrack[] {
  return section.poemIds.flatMap((poemId) => book.findTrack(book.getPoem(poemId).audioId) ?? []);
}

/** Returns the tracks after `track` in its section. */
export function listFollowingTracks(book: Book, track: AudioTrack): AudioTrack[] {
  const tracks = listSectionTracks(book, book.getSection(book.getPoem(track.poemId).sectionId));
  return tracks.slice(tracks.findIndex(({ id }) => id === track.id) + 1);
}
