/** The list is ordered oldest first, so adding a favorite never changes another one's index. */

import { type Book, clampCoupletIndex } from '@/lib/book/book';
import { type CoupletRange, getRangeLength, isInRange } from '@/lib/reading/couplet-range';
import { type Favorite, getFavoriteTarget, hasTarget } from './favorite';

export interface Removal {
  favorite: Favorite;
  /** The favorite's index in the list when it was removed. */
  index: number;
  removedAt: string;
}

export type FavoriteFilter = 'all' | Favorite['kind'];

/**
 * Reverts `removals`, latest first. A target that was saved again since its removal is replaced by
 * the original record, so it keeps its id, date and index and is not duplicated.
 */
export function restoreFavorites(favorites: Favorite[], removals: Removal[]): Favorite[] {
  let restoredFavorites = favorites;
  for (const { favorite, index, removedAt } of [...removals].reverse()) {
    const target = getFavoriteTarget(favorite);
    restoredFavorites = restoredFavorites.filter(
      (other) => other.createdAt < removedAt || !hasTarget(other, target),
    );
    restoredFavorites.splice(index, 0, favorite);
  }
  return restoredFavorites;
}

/** Counts a target once, however often it was saved and removed again. */
export function countRemovedFavorites(removals: Removal[]): number {
  return restoreFavorites([], removals).length;
}

/** Keeps each favorite whose poem is in the package, and clamps ranges to the poem's length. */
export function reconcileFavorites(book: Book, favorites: Favorite[]): Favorite[] {
  return favorites.flatMap((favorite): Favorite[] => {
    const poem = book.findPoem(favorite.poemId);
    if (!poem) return [];
    if (favorite.kind === 'poem') return [favorite];
    const fromIndex = clampCoupletIndex(poem, favorite.fromIndex);
    const toIndex = clampCoupletIndex(poem, favorite.toIndex);
    return [{ ...favorite, fromIndex, toIndex }];
  });
}

export function listNewestFirst(favorites: Favorite[], filter: FavoriteFilter): Favorite[] {
  return favorites.filter(({ kind }) => filter === 'all' || kind === filter).reverse();
}

export function listFavoriteRanges(favorites: Favorite[], poemId: string): CoupletRange[] {
  return favorites
    .filter((favorite) => favorite.poemId === poemId)
    .flatMap((favorite) => getFavoriteTarget(favorite).range ?? []);
}

/** Prefers the shortest range, because a longer one is reachable from its other couplets. */
export function findFavoriteRange(
  ranges: CoupletRange[],
  coupletIndex: number,
): CoupletRange | null {
  const candidates = ranges.filter((range) => isInRange(range, coupletIndex));
  return candidates.sort((left, right) => getRangeLength(left) - getRangeLength(right))[0] ?? null;
}
