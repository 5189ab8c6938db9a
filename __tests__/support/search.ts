import { FREE_ENTITLEMENT } from '@/lib/access/entitlement';
import { createBook } from '@/lib/book/book';
import type { BookPackage, Couplet, GlossEntry } from '@/lib/book/book-package';
import { createSearchIndex, type SearchScope, searchBook } from '@/lib/search/search';
import type { SourceCouplet } from '@/scripts/content/ganjoor-source';
import { createBookFromCouplets } from './books';

/** Returns a free book of one poem. */
export function createSearchBook(
  couplets: SourceCouplet[],
  glossEntries: GlossEntry[] = [],
): BookPackage {
  return { ...createBookFromCouplets([couplets]), glossEntries };
}

export function searchPackage(
  bookPackage: BookPackage,
  query: string,
  scope: SearchScope = 'all',
  entitlement = FREE_ENTITLEMENT,
) {
  return searchBook(createSearchIndex(createBook(bookPackage)), query, scope, entitlement);
}

/** Searches couplets that start with `hemistichs` and end with «گل سرخ». */
export function searchHemistichs(hemistichs: string[], query: string) {
  return searchPackage(
    createSearchBook(hemistichs.map((hemistich) => [hemistich, 'گل سرخ'])),
    query,
  );
}

export function listCoupletIndexes(couplets?: Couplet[]): number[] | undefined {
  return couplets?.map((couplet) => couplet.index);
}
