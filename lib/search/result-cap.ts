import type { Couplet, GlossEntry } from '@/lib/book/book-package';
import { type Match, rankMatches } from './match';
import { prioritizeItems } from './ranking';

/** Of matching couplets and entries. Poems and fuzzy matches have their own limits. */
export const MAX_RESULT_COUNT = 200;

/** The rows that the glossary keeps when the verses alone would fill the results. */
const RESERVED_GLOSSARY_ROW_COUNT = 20;

interface AllMatches {
  exactMatches: Match<Couplet>[];
  anyOrderCouplets: Couplet[];
  glossEntries: GlossEntry[];
}

export interface CappedResults {
  /** They contain the query as a phrase. In book order. */
  exactCouplets: Couplet[];
  /** The other couplets that contain every word of the query, in book order. */
  anyOrderCouplets: Couplet[];
  /** Best first. */
  glossEntries: GlossEntry[];
  /** The number of matching couplets and entries before the cap. */
  totalCount: number;
}

/** Divides MAX_RESULT_COUNT rows among exact couplets, then entries, then any-order couplets. */
export function capResults(
  { exactMatches, anyOrderCouplets, glossEntries }: AllMatches,
  accessiblePoemIds: Set<string>,
): CappedResults {
  const maxEntryCount = Math.max(
    RESERVED_GLOSSARY_ROW_COUNT,
    MAX_RESULT_COUNT - exactMatches.length,
  );
  const keptEntries = glossEntries.slice(0, maxEntryCount);
  const isAccessible = ({ poemId }: Couplet): boolean => accessiblePoemIds.has(poemId);
  const rankedCouplets = prioritizeItems(rankMatches(exactMatches), isAccessible).concat(
    prioritizeItems(anyOrderCouplets, isAccessible),
  );
  const keptCouplets = new Set(rankedCouplets.slice(0, MAX_RESULT_COUNT - keptEntries.length));
  const isKept = (couplet: Couplet): boolean => keptCouplets.has(couplet);
  return {
    exactCouplets: exactMatches.map((match) => match.item).filter(isKept),
    anyOrderCouplets: anyOrderCouplets.filter(isKept),
    glossEntries: keptEntries,
    totalCount: rankedCouplets.length + glossEntries.length,
  };
}
