import type { Book } from '@/lib/book/book';
import type { Couplet, GlossEntry } from '@/lib/book/book-package';
import {
  findGlossEntries,
  type GlossaryIndex,
  getGlossaryIndex,
} from '@/lib/glossary/glossary-index';
import { findMatches, type Match, rankMatches } from './match';
import { findNearCouplets } from './near-matches';
import { MIN_QUERY_LENGTH, parseQuery, type Query } from './query';
import { createTextIndex, type TextIndex } from './text-index';

export const MAX_RESULT_COUNT = 200;

/** The rows that the glossary keeps when the verses alone would fill the results. */
const RESERVED_GLOSSARY_ROW_COUNT = 20;

export type SearchScope = 'all' | 'verses' | 'glossary';

export interface SearchIndex {
  couplets: TextIndex<Couplet>;
  glossary: GlossaryIndex;
}

export interface SearchResults {
  /** Headword matches, then meaning matches. */
  glossEntries: GlossEntry[];
  /** In book order. */
  couplets: Couplet[];
  /** Closest first. Empty unless `totalCount` is 0. */
  nearCouplets: Couplet[];
  /** The number of matching entries and couplets before the cap of MAX_RESULT_COUNT. */
  totalCount: number;
}

export function createSearchIndex(book: Book): SearchIndex {
  return {
    couplets: createTextIndex(
      book.couplets,
      (couplet) => `${couplet.normFirst} ${couplet.normSecond}`,
    ),
    glossary: getGlossaryIndex(book.glossEntries),
  };
}

/** Returns null when `queryText` has fewer than MIN_QUERY_LENGTH characters after normalization. */
export function searchBook(
  index: SearchIndex,
  queryText: string,
  scope: SearchScope,
): SearchResults | null {
  const query = parseQuery(queryText);
  if (query === null || query.letters.length < MIN_QUERY_LENGTH) return null;
  const coupletMatches = scope === 'glossary' ? [] : findCoupletMatches(index.couplets, query);
  const matchingEntries = scope === 'verses' ? [] : findGlossEntries(index.glossary, query);
  const totalCount = matchingEntries.length + coupletMatches.length;
  const maxEntryCount = Math.max(
    RESERVED_GLOSSARY_ROW_COUNT,
    MAX_RESULT_COUNT - coupletMatches.length,
  );
  const glossEntries = matchingEntries.slice(0, maxEntryCount);
  return {
    glossEntries,
    couplets: selectCouplets(coupletMatches, MAX_RESULT_COUNT - glossEntries.length),
    nearCouplets:
      totalCount === 0 && scope !== 'glossary' ? findNearCouplets(index.couplets, query) : [],
    totalCount,
  };
}

function findCoupletMatches(index: TextIndex<Couplet>, query: Query): Match<Couplet>[] {
  const matches = findMatches(index, query);
  return matches.length > 0 ? matches : findQuotedCouplets(index, query);
}

/** Text copied from the app holds whole couplets, followed by the section and poem titles. */
function findQuotedCouplets(index: TextIndex<Couplet>, query: Query): Match<Couplet>[] {
  return [...index.recordsByEndOffset.values()]
    .filter((record) => query.letters.includes(record.letters))
    .map(({ item }) => ({ item, isWholeWord: true }));
}

/** Keeps the `maxCount` highest-ranked matches, in book order. */
function selectCouplets(matches: Match<Couplet>[], maxCount: number): Couplet[] {
  const keptCouplets = new Set(rankMatches(matches).slice(0, maxCount));
  return matches.filter((match) => keptCouplets.has(match.item)).map((match) => match.item);
}
