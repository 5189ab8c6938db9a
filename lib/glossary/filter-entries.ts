import type { GlossEntry } from '@/lib/book/book-package';
import { MIN_QUERY_LENGTH, parseQuery } from '@/lib/search/query';
import { findGlossEntries, getGlossaryIndex } from './glossary-index';

/** Matches and ranks as search does. A `queryText` without words keeps every entry. */
export function filterGlossEntries(entries: GlossEntry[], queryText: string): GlossEntry[] {
  const query = parseQuery(queryText);
  if (query === null) return entries;
  // A single letter occurs in most entries, so it matches only the start of a headword.
  if (query.letters.length < MIN_QUERY_LENGTH) {
    return entries.filter((entry) => entry.letter === query.letters);
  }
  return findGlossEntries(getGlossaryIndex(entries), query);
}
