import { createBook } from '@/lib/book/book';
import type { Couplet, GlossEntry } from '@/lib/book/book-package';
import { createSearchIndex, type SearchIndex } from '@/lib/search/search';
import type { SourceCouplet } from '@/scripts/content/ganjoor-source';
import { createBookFromCouplets } from './books';

/** Returns the index of a book with one poem. */
export function createTestIndex(
  couplets: SourceCouplet[],
  glossEntries: GlossEntry[] = [],
): SearchIndex {
  return createSearchIndex(createBook({ ...createBookFromCouplets([couplets]), glossEntries }));
}

export function listCoupletIndexes(couplets?: Couplet[]): number[] | undefined {
  return couplets?.map((couplet) => couplet.index);
}
