import { createBook, formatCoupletId } from '@/lib/book/book';
import type { Poem } from '@/lib/book/book-package';
import { addTestTracks, sampleBook } from './books';

export const bookPackage = addTestTracks(sampleBook);
export const book = createBook(bookPackage);

export const freeSection = book.getSection('s1');
export const lockedSection = book.getSection('s3');
/** 36 couplets; the first poem of Chapter 1. */
export const freePoem = book.getPoem('p103');
/** 5 couplets; follows `freePoem`. */
export const shortPoem = book.getPoem('p104');
/** 4 couplets; the first poem of Chapter 3. */
export const lockedPoem = book.getPoem('p109');

export function getCouplet(poem: Poem, coupletIndex: number) {
  return book.getCouplet(formatCoupletId(poem.id, coupletIndex));
}

export function getTrack(poem: Poem) {
  const track = book.findTrack(poem.audioId);
  if (!track) throw new Error(`No track for poemId ${poem.id}`);
  return track;
}
