import type { Book } from '@/lib/book/book';
import { formatSectionName } from '@/lib/book/book-labels';
import type { Couplet, GlossEntry } from '@/lib/book/book-package';
import type { SearchResults } from '@/lib/search/search';
import { t } from '@/locales/i18n';

/** A list row. The first row of a group carries the group's heading. */
export interface ResultRow {
  result: Couplet | GlossEntry;
  heading: string | null;
  isLast: boolean;
}

export function isGlossEntry(result: Couplet | GlossEntry): result is GlossEntry {
  return 'headword' in result;
}

/** Groups the couplets by section, in book order, and ends with the glossary's group. */
export function createResultRows(book: Book, results: SearchResults): ResultRow[] {
  const coupletsBySectionId = new Map<string, Couplet[]>();
  for (const couplet of results.couplets) {
    const { sectionId } = book.getPoem(couplet.poemId);
    const couplets = coupletsBySectionId.get(sectionId) ?? [];
    couplets.push(couplet);
    coupletsBySectionId.set(sectionId, couplets);
  }
  return [
    ...[...coupletsBySectionId].flatMap(([sectionId, couplets]) =>
      createGroup(formatSectionName(book.getSection(sectionId)), couplets),
    ),
    ...createGroup(t('glossary.title'), results.glossEntries),
    ...createGroup(t('search.nearMatches'), results.nearCouplets),
  ];
}

function createGroup(title: string, results: (Couplet | GlossEntry)[]): ResultRow[] {
  return results.map((result, index) => ({
    result,
    heading: index === 0 ? t('search.group', { title, total: results.length }) : null,
    isLast: index === results.length - 1,
  }));
}
