import type { Book } from '@/lib/book/book';
import { formatSectionName } from '@/lib/book/book-labels';
import type { Couplet, GlossEntry, Poem } from '@/lib/book/book-package';
import type { SearchResults } from '@/lib/search/search';
import { t } from '@/locales/i18n';

const GROUP_TITLES = {
  poem: t('search.poems'),
  anyOrder: t('search.anyOrderMatches'),
  fuzzy: t('search.fuzzyMatches'),
  entry: t('glossary.title'),
};

interface GroupRow<Kind, Item> {
  kind: Kind;
  item: Item;
  group: { title: string; total: number };
  isFirst: boolean;
  isLast: boolean;
}

export type ResultRow =
  | GroupRow<'poem', Poem>
  | GroupRow<'exact' | 'anyOrder' | 'fuzzy', Couplet>
  | GroupRow<'entry', GlossEntry>;

/** Lists poems, exact couplets by section, couplets in any order, fuzzy couplets, then entries. */
export function createResultRows(book: Book, results: SearchResults): ResultRow[] {
  const coupletsBySectionId = new Map<string, Couplet[]>();
  for (const couplet of results.exactCouplets) {
    const { sectionId } = book.getPoem(couplet.poemId);
    const couplets = coupletsBySectionId.get(sectionId) ?? [];
    couplets.push(couplet);
    coupletsBySectionId.set(sectionId, couplets);
  }
  return [
    ...createGroup(GROUP_TITLES.poem, 'poem', results.poems),
    ...[...coupletsBySectionId].flatMap(([sectionId, couplets]) =>
      createGroup(formatSectionName(book.getSection(sectionId)), 'exact', couplets),
    ),
    ...createGroup(GROUP_TITLES.anyOrder, 'anyOrder', results.anyOrderCouplets),
    ...createGroup(GROUP_TITLES.fuzzy, 'fuzzy', results.fuzzyCouplets),
    ...createGroup(GROUP_TITLES.entry, 'entry', results.glossEntries),
  ];
}

function createGroup<Kind extends ResultRow['kind'], Item>(
  title: string,
  kind: Kind,
  items: Item[],
): GroupRow<Kind, Item>[] {
  const group = { title, total: items.length };
  return items.map((item, index) => ({
    kind,
    item,
    group,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}
