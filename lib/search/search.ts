import { listAccessiblePoemIds } from '@/lib/access/access';
import type { Entitlement } from '@/lib/access/entitlement';
import type { Book } from '@/lib/book/book';
import type { Couplet, Poem, Section } from '@/lib/book/book-package';
import { findAnyOrderMatches } from './any-order-search';
import { createFuzzyIndex, findFuzzyMatches } from './fuzzy-search';
import { createGlossaryIndex, findGlossEntries, type GlossaryIndex } from './glossary-search';
import { findMatches } from './match';
import { createPoemIndex, findPoems, type PoemIndex } from './poem-search';
import { MIN_QUERY_LENGTH, parseQuery } from './query';
import { type CappedResults, capResults } from './result-cap';
import { createTextIndex, type TextIndex } from './text-index';

export type SearchScope = 'all' | 'verses' | 'glossary';

export interface SearchIndex {
  sections: Section[];
  poems: PoemIndex;
  couplets: TextIndex<Couplet>;
  fuzzyCouplets: TextIndex<Couplet>;
  glossary: GlossaryIndex;
}

export interface SearchResults extends CappedResults {
  /** Best first. */
  poems: Poem[];
  /** Closest first. Empty when any couplet matches. */
  fuzzyCouplets: Couplet[];
}

export function createSearchIndex(book: Book): SearchIndex {
  const couplets = createTextIndex(
    book.couplets,
    (couplet) => `${couplet.normFirst} ${couplet.normSecond}`,
  );
  return {
    sections: book.sections,
    poems: createPoemIndex(book.poems),
    couplets,
    fuzzyCouplets: createFuzzyIndex(couplets),
    glossary: createGlossaryIndex(book.glossEntries),
  };
}

/** Returns null when `queryText` has fewer than MIN_QUERY_LENGTH characters after normalization. */
export function searchBook(
  index: SearchIndex,
  queryText: string,
  scope: SearchScope,
  entitlement: Entitlement,
): SearchResults | null {
  const query = parseQuery(queryText);
  if (query === null || query.letters.length < MIN_QUERY_LENGTH) return null;
  const includesVerses = scope !== 'glossary';
  const exactMatches = includesVerses ? findMatches(index.couplets, query) : [];
  const anyOrderCouplets = includesVerses ? findAnyOrderMatches(index.couplets, query) : [];
  const glossEntries = scope === 'verses' ? [] : findGlossEntries(index.glossary, query);
  const hasMatches = exactMatches.length + anyOrderCouplets.length > 0;
  const fuzzyCouplets =
    includesVerses && !hasMatches ? findFuzzyMatches(index.fuzzyCouplets, query) : [];
  const hasCoupletResults = hasMatches || fuzzyCouplets.length > 0;
  const accessiblePoemIds = new Set(listAccessiblePoemIds(index.sections, entitlement));
  return {
    ...capResults({ exactMatches, anyOrderCouplets, glossEntries }, accessiblePoemIds),
    poems: includesVerses ? findPoems(index.poems, query, hasCoupletResults) : [],
    fuzzyCouplets,
  };
}
