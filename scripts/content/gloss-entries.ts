import type { Couplet, GlossEntry } from '@/lib/book/book-package';
import { createSortKey, findInitialLetter } from '@/lib/persian/alphabet';
import { getSpelling, normalizeText } from '@/lib/persian/normalize';
import { getSpanText } from '@/lib/reading/text-segments';
import type { ValidationIssue } from './content-error';
import type { EntryRow } from './glossary-source';

const GLOSS_ID_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

/** Returns the entries in alphabetical order, linked to `couplets` through their `wordRefs`. */
export function createGlossEntries(
  rows: EntryRow[],
  couplets: Couplet[],
  issues: ValidationIssue[],
): GlossEntry[] {
  issues.push(...rows.flatMap(findEntryIssues));
  const coupletIdsByGlossId = groupValues(
    couplets.flatMap(({ id, wordRefs }) => wordRefs.map(({ glossId }) => [glossId, id] as const)),
  );
  const normFormsByGlossId = groupValues(
    couplets.flatMap((couplet) =>
      couplet.wordRefs.map(
        (wordRef) => [wordRef.glossId, normalizeText(getSpanText(couplet, wordRef))] as const,
      ),
    ),
  );
  const sortedRows = sortRows(rows);
  const glossIdsBySpelling = groupValues(
    sortedRows.map(({ headword, glossId }) => [getSpelling(headword), glossId]),
  );
  return sortedRows.map(({ glossId, headword, meaning }) => {
    const senseIds = [...(glossIdsBySpelling.get(getSpelling(headword)) ?? [])];
    const normHeadword = normalizeText(headword);
    const normForms = [...(normFormsByGlossId.get(glossId) ?? [])];
    return {
      id: glossId,
      headword,
      normHeadword,
      normForms: normForms.filter((normForm) => normForm !== normHeadword),
      letter: findInitialLetter(headword) ?? '',
      meaning,
      normMeaning: normalizeText(meaning),
      coupletIds: [...(coupletIdsByGlossId.get(glossId) ?? [])],
      otherSenseIds: senseIds.filter((senseId) => senseId !== glossId),
    };
  });
}

function findEntryIssues({ location, glossId, headword, meaning }: EntryRow): ValidationIssue[] {
  const causes: string[] = [];
  if (!GLOSS_ID_PATTERN.test(glossId)) {
    causes.push('the id must be lower-case ASCII letters and digits, joined by hyphens');
  }
  if (findInitialLetter(headword) === undefined) {
    causes.push(`headword "${headword}" does not start with a Persian letter`);
  }
  if (normalizeText(meaning) === '') causes.push(`meaning "${meaning}" has no words`);
  return causes.map((cause) => ({
    location,
    message: `Invalid entry for glossId "${glossId}": ${cause}`,
  }));
}

/** Equal headwords are ordered by id, so the order of the files and rows has no effect. */
function sortRows(rows: EntryRow[]): EntryRow[] {
  return rows
    .map((row) => ({ ...row, sortKey: createSortKey(row.headword) }))
    .sort(
      (left, right) =>
        compareCodeUnits(left.sortKey, right.sortKey) ||
        compareCodeUnits(left.glossId, right.glossId),
    );
}

function compareCodeUnits(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

function groupValues(pairs: (readonly [key: string, value: string])[]): Map<string, Set<string>> {
  const valuesByKey = new Map<string, Set<string>>();
  for (const [key, value] of pairs) {
    valuesByKey.set(key, (valuesByKey.get(key) ?? new Set<string>()).add(value));
  }
  return valuesByKey;
}
