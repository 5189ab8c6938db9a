import type { Book } from '@/lib/book/book';
import type { Poem } from '@/lib/book/book-package';
import {
  type CoupletRange,
  createRange,
  getRangeLength,
  isInRange,
} from '@/lib/book/couplet-range';
import { type Favorite, getDisplayedRange } from './favorite';

/** A stored favorite as the current package displays it. */
export interface ListedFavorite {
  favorite: Favorite;
  poem: Poem;
  /** Clamped to `poem`. Null for a whole poem. */
  range: CoupletRange | null;
}

/** Returns the favorites whose poem is in `book`, newest first. The stored order has no effect. */
export function listFavorites(book: Book, favorites: Favorite[]): ListedFavorite[] {
  return [...favorites].sort(compareNewestFirst).flatMap((favorite) => {
    const poem = book.findPoem(favorite.poemId);
    return poem ? { favorite, poem, range: getDisplayedRange(favorite, poem) } : [];
  });
}

/** Returns the saved ranges of `poem`, clamped to its length. */
export function listFavoriteRanges(favorites: Favorite[], poem: Poem): CoupletRange[] {
  return favorites
    .filter((favorite) => favorite.poemId === poem.id)
    .flatMap((favorite) => getDisplayedRange(favorite, poem) ?? []);
}

export function findFavoriteRange(
  ranges: CoupletRange[],
  coupletIndex: number,
): CoupletRange | null {
  return findShortestRange(ranges, createRange(coupletIndex));
}

/** Returns the saved range that `selection` lies inside, or null if `selection` is itself saved. */
export function findEnclosingRange(
  ranges: CoupletRange[],
  selection: CoupletRange,
): CoupletRange | null {
  const range = findShortestRange(ranges, selection);
  return range && getRangeLength(range) > getRangeLength(selection) ? range : null;
}

/** Prefers the shortest range around `innerRange`: a longer one is reachable from its other couplets. */
function findShortestRange(ranges: CoupletRange[], innerRange: CoupletRange): CoupletRange | null {
  const candidates = ranges.filter(
    (range) => isInRange(range, innerRange.fromIndex) && isInRange(range, innerRange.toIndex),
  );
  return candidates.sort((left, right) => getRangeLength(left) - getRangeLength(right))[0] ?? null;
}

function compareNewestFirst(left: Favorite, right: Favorite): number {
  if (left.createdAt !== right.createdAt) return left.createdAt < right.createdAt ? 1 : -1;
  return left.id < right.id ? 1 : -1;
}
