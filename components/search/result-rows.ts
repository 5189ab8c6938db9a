import type { Book } from '@/lib/book/book';
import { formatSectionName } from '@/lib/book/book-labels';
import type { Couplet, GlossEntry, Poem } from '@/lib/book/book-package';
import type { SearchResults } from '@/lib/search/search';
import { t } from '@/locales/i18n';

/** A list row. The first row of a group carries the group's heading. */
interface GroupRow<Kind, Item> {
  kind: Kind;
  item: Item;
  heading: string | null;
  isLast: boolean;
}

export type ResultRow =
  | GroupRow<'poem', Poem>
  | GroupRow<'exact' | 'anyOrder' | 'fuzzy', Couplet>
  | GroupRow<'entry', GlossEntry>;

/** Lists poems, exact couplets by section, couplets in any order, entries, then fuzzy matches. */
export function createResultRows(book: Book, results: SearchResults): ResultRow[] {
  const coupletsBySectionId = new Map<string, Couplet[]>();
  for (const couplet of results.exactCouplets) {
    const { sectionId } = book.getPoem(couplet.poemId);
    const couplets = coupletsBySectionId.get(sectionId) ?? [];
    couplets.push(couplet);
    coupletsBySectionId.set(sectionId, couplets);
  }
  return [
    ...createGroup(t('search.poems'), 'poem', results.poems),
    ...[...coupletsBySectionId].flatMap(([sectionId, couplets]) =>
      createGroup(formatSectionName(book.getSection(sectionId)), 'exact', couplets),
    ),
    ...createGroup(t('search.anyOrderMatches'), 'anyOrder', results.anyOrderCouplets),
    ...createGroup(t('glossary.title'), 'entry', results.glossEntries),
    ...createGroup(t('search.fuzzyMatches'), 'fuzzy', results.fuzzyCouplets),
  ];
}

function createGroup<Kind extends ResultRow['kind'], Item>(
  title: string,
  kind: Kind,
  items: Item[],
): GroupRow<Kind, Item>[] {
  return items.map((item, index) => ({
    kind,
    item,
    heading: index === 0 ? t('search.group', { title, total: items.length }) : null,
    isLast: index === items.length - 1,
  }));
}
