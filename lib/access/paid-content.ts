import type { Book } from '@/lib/book/book';

interface PaidContent {
  sectionCount: number;
  poemCount: number;
  coupletCount: number;
  trackCount: number;
}

/** Counts what the full version adds to the free one. */
export function countPaidContent(book: Book): PaidContent {
  const sections = book.sections.filter((section) => !section.isFree);
  const poems = sections.flatMap((section) => section.poemIds.map(book.getPoem));
  return {
    sectionCount: sections.length,
    poemCount: poems.length,
    coupletCount: poems.reduce((count, poem) => count + poem.coupletIds.length, 0),
    trackCount: poems.filter((poem) => poem.audioId !== null).length,
  };
}
