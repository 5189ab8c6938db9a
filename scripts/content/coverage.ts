import { createBook } from '@/lib/book/book';
import type { BookPackage, Couplet } from '@/lib/book/book-package';

interface Coverage {
  poemCount: number;
  coupletCount: number;
  occurrenceCount: number;
  perCouplet: number;
  unglossedPoemCount: number;
}

/** Returns the glossary coverage under each section id, and of the whole book under "total". */
export function measureCoverage(bookPackage: BookPackage): Record<string, Coverage> {
  const book = createBook(bookPackage);
  const sectionRows = book.sections.map(({ id }) => [
    id,
    measureCouplets(book.couplets.filter(({ poemId }) => book.getPoem(poemId).sectionId === id)),
  ]);
  return { ...Object.fromEntries(sectionRows), total: measureCouplets(book.couplets) };
}

function measureCouplets(couplets: Couplet[]): Coverage {
  const occurrenceCount = couplets.flatMap((couplet) => couplet.wordRefs).length;
  const glossedCouplets = couplets.filter((couplet) => couplet.wordRefs.length > 0);
  return {
    poemCount: countPoems(couplets),
    coupletCount: couplets.length,
    occurrenceCount,
    perCouplet: Number((occurrenceCount / couplets.length).toFixed(2)),
    unglossedPoemCount: countPoems(couplets) - countPoems(glossedCouplets),
  };
}

function countPoems(couplets: Couplet[]): number {
  return new Set(couplets.map((couplet) => couplet.poemId)).size;
}
