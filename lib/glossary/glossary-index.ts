import type { GlossEntry } from '@/lib/book/book-package';
import { removeSeparators } from '@/lib/persian/normalize';
import { findMatches, rankMatches } from '@/lib/search/match';
import type { Query } from '@/lib/search/query';
import { createTextIndex, type TextIndex } from '@/lib/search/text-index';

export interface GlossaryIndex {
  headwords: TextIndex<GlossEntry>;
  meanings: TextIndex<GlossEntry>;
}

const indexesByEntries = new WeakMap<GlossEntry[], GlossaryIndex>();

/** Returns the index of `entries`. It is built once per array, for both search and the filter. */
export function getGlossaryIndex(entries: GlossEntry[]): GlossaryIndex {
  const index = indexesByEntries.get(entries) ?? {
    headwords: createTextIndex(entries, (entry) => entry.normHeadword),
    meanings: createTextIndex(entries, (entry) => entry.normMeaning),
  };
  indexesByEntries.set(entries, index);
  return index;
}

/** Returns exact headwords, headwords that start with `query`, other headwords, then meanings. */
export function findGlossEntries(
  { headwords, meanings }: GlossaryIndex,
  query: Query,
): GlossEntry[] {
  const headwordEntries = findMatches(headwords, query).map((match) => match.item);
  const prefixEntries = headwordEntries.filter((entry) =>
    removeSeparators(entry.normHeadword).startsWith(query.letters),
  );
  const exactEntries = prefixEntries.filter(
    (entry) => removeSeparators(entry.normHeadword) === query.letters,
  );
  const meaningEntries = rankMatches(findMatches(meanings, query));
  return [...new Set(exactEntries.concat(prefixEntries, headwordEntries, meaningEntries))];
}
