import type { GlossEntry } from '@/lib/book/book-package';
import { removeSeparators } from '@/lib/persian/normalize';
import { findMatches, rankMatches } from './match';
import { MIN_QUERY_LENGTH, parseQuery, type Query } from './query';
import { createTextIndex, findRecords, type TextIndex } from './text-index';

/** Encloses each form of an entry. No normalized text contains it. */
const FORM_DELIMITER = '/';

export interface GlossaryIndex {
  entries: GlossEntry[];
  headwords: TextIndex<GlossEntry>;
  forms: TextIndex<GlossEntry>;
  meanings: TextIndex<GlossEntry>;
}

export function createGlossaryIndex(entries: GlossEntry[]): GlossaryIndex {
  return {
    entries,
    headwords: createTextIndex(entries, (entry) => entry.normHeadword),
    forms: createTextIndex(
      entries.filter((entry) => entry.normForms.length > 0),
      (entry) => FORM_DELIMITER + entry.normForms.join(FORM_DELIMITER) + FORM_DELIMITER,
    ),
    meanings: createTextIndex(entries, (entry) => entry.normMeaning),
  };
}

/** Returns the entries that match `query` by headword, by a form in the poems or by meaning, best first. */
export function findGlossEntries(index: GlossaryIndex, query: Query): GlossEntry[] {
  const findByForm = (letters: string): GlossEntry[] =>
    findRecords(index.forms, [[FORM_DELIMITER + letters]]).map((record) => record.item);
  const headwordEntries = findMatches(index.headwords, query).map((match) => match.item);
  const prefixEntries = headwordEntries.filter((entry) =>
    removeSeparators(entry.normHeadword).startsWith(query.letters),
  );
  const exactEntries = prefixEntries.filter(
    (entry) => removeSeparators(entry.normHeadword) === query.letters,
  );
  const rankedEntries = exactEntries.concat(
    findByForm(query.letters + FORM_DELIMITER),
    prefixEntries,
    headwordEntries,
    findByForm(query.letters),
    rankMatches(findMatches(index.meanings, query)),
  );
  return [...new Set(rankedEntries)];
}

/** The Glossary screen's filter. A `queryText` without words keeps every entry. */
export function filterGlossEntries(index: GlossaryIndex, queryText: string): GlossEntry[] {
  const query = parseQuery(queryText);
  if (query === null) return index.entries;
  // A single letter occurs in most entries, so it matches only the start of a headword.
  if (query.letters.length < MIN_QUERY_LENGTH) {
    return index.entries.filter((entry) => entry.letter === query.letters);
  }
  return findGlossEntries(index, query);
}
