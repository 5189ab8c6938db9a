import type { Couplet, Poem } from '@/lib/book/book-package';
import { isInRange } from '@/lib/book/couplet-range';
import { normalizeText } from '@/lib/persian/normalize';
import { findMatches } from '@/lib/search/match';
import { MIN_QUERY_LENGTH, parseQuery, type Query } from '@/lib/search/query';
import { createTextIndex, type TextIndex } from '@/lib/search/text-index';
import type { Favorite } from './favorite';
import type { ListedFavorite } from './favorite-list';

export type KindFilter = 'all' | Favorite['kind'];

export interface FavoriteIndex {
  items: ListedFavorite[];
  couplets: TextIndex<Couplet>;
  names: TextIndex<Poem>;
  notes: TextIndex<ListedFavorite>;
}

export interface FavoriteMatch {
  item: ListedFavorite;
  /** The first couplet of the favorite that contains the query. */
  coupletIndex: number | undefined;
}

export interface FilterResult {
  /** In the order of `FavoriteIndex.items`. */
  matches: FavoriteMatch[];
  /** Empty when the query is too short to filter by. */
  appliedQuery: string;
}

/**
 * Returns a function that indexes a list of favorites. It keeps each normalized text between calls,
 * so that a change to one favorite does not normalize every note again.
 */
export function createFavoriteIndexer(
  couplets: TextIndex<Couplet>,
): (items: ListedFavorite[]) => FavoriteIndex {
  const normTexts = new Map<string, string>();

  function getNormText(text: string): string {
    const normText = normTexts.get(text) ?? normalizeText(text);
    normTexts.set(text, normText);
    return normText;
  }

  return (items) => {
    const poems = [...new Set(items.map(({ poem }) => poem))];
    const names = createTextIndex(poems, ({ name }) => getNormText(name));
    const notes = createTextIndex(items, ({ favorite }) => getNormText(favorite.note ?? ''));
    return { items, couplets, names, notes };
  };
}

export function filterFavorites(
  index: FavoriteIndex,
  kind: KindFilter,
  queryText: string,
): FilterResult {
  const items = index.items.filter(({ favorite }) => kind === 'all' || favorite.kind === kind);
  const query = parseQuery(queryText);
  if (query === null || query.letters.length < MIN_QUERY_LENGTH) {
    return { matches: items.map((item) => ({ item, coupletIndex: undefined })), appliedQuery: '' };
  }
  const indexesByPoemId = findCoupletIndexes(index.couplets, query);
  const namedPoems = new Set(findMatches(index.names, query).map(({ item }) => item));
  const notedItems = new Set(findMatches(index.notes, query).map(({ item }) => item));
  const matches: FavoriteMatch[] = [];
  for (const item of items) {
    const { poem, range } = item;
    const coupletIndex = indexesByPoemId
      .get(poem.id)
      ?.find((candidateIndex) => range === null || isInRange(range, candidateIndex));
    if (coupletIndex !== undefined || namedPoems.has(poem) || notedItems.has(item)) {
      matches.push({ item, coupletIndex });
    }
  }
  return { matches, appliedQuery: queryText };
}

function findCoupletIndexes(couplets: TextIndex<Couplet>, query: Query): Map<string, number[]> {
  const indexesByPoemId = new Map<string, number[]>();
  for (const { item: couplet } of findMatches(couplets, query)) {
    const coupletIndexes = indexesByPoemId.get(couplet.poemId) ?? [];
    coupletIndexes.push(couplet.index);
    indexesByPoemId.set(couplet.poemId, coupletIndexes);
  }
  return indexesByPoemId;
}
