import { z } from 'zod';
import { clampCoupletIndex } from '@/lib/book/book';
import type { Poem } from '@/lib/book/book-package';
import type { CoupletRange } from '@/lib/book/couplet-range';

const commonFields = {
  id: z.string().min(1),
  poemId: z.string(),
  createdAt: z.iso.datetime(),
  /** `FavoritesController` limits its length, so that loading never discards a note. */
  note: z.string().optional(),
};

export const favoriteSchema = z.discriminatedUnion('kind', [
  z.object({ ...commonFields, kind: z.literal('poem'), fromIndex: z.null(), toIndex: z.null() }),
  z
    .object({
      ...commonFields,
      kind: z.literal('couplets'),
      fromIndex: z.int().min(0),
      toIndex: z.int(),
    })
    .refine(({ fromIndex, toIndex }) => fromIndex <= toIndex),
]);

export type Favorite = z.infer<typeof favoriteSchema>;

/** What a favorite refers to: a range of a poem, or the whole poem when `range` is null. */
export interface FavoriteTarget {
  poemId: string;
  range: CoupletRange | null;
}

/** A favorite without its id, which is local to one phone. */
export interface PortableFavorite extends FavoriteTarget {
  createdAt: string;
  note?: string;
}

export function createFavorite(target: FavoriteTarget, id: string, createdAt: string): Favorite {
  const { poemId, range } = target;
  if (range === null)
    return { id, poemId, createdAt, kind: 'poem', fromIndex: null, toIndex: null };
  const { fromIndex, toIndex } = range;
  if (fromIndex > toIndex) {
    throw new RangeError(
      `Invalid range for poemId ${poemId}: fromIndex ${fromIndex} is greater than toIndex ${toIndex}`,
    );
  }
  return { id, poemId, createdAt, kind: 'couplets', fromIndex, toIndex };
}

/** Returns the stored target, whose range may exceed its poem in the current package. */
export function getFavoriteTarget(favorite: Favorite): FavoriteTarget {
  const { kind, poemId, fromIndex, toIndex } = favorite;
  return { poemId, range: kind === 'couplets' ? { fromIndex, toIndex } : null };
}

/** Two favorites have the same key exactly when their stored targets are equal. */
export function getTargetKey({ poemId, fromIndex, toIndex }: Favorite): string {
  return `${poemId}:${fromIndex}:${toIndex}`;
}

/** Returns the range clamped to `poem`, or null for a whole poem. The result is never stored. */
export function getDisplayedRange(favorite: Favorite, poem: Poem): CoupletRange | null {
  if (favorite.kind === 'poem') return null;
  return {
    fromIndex: clampCoupletIndex(poem, favorite.fromIndex),
    toIndex: clampCoupletIndex(poem, favorite.toIndex),
  };
}

export function isDisplayedAs(favorite: Favorite, poem: Poem, range: CoupletRange | null): boolean {
  if (favorite.poemId !== poem.id) return false;
  const displayedRange = getDisplayedRange(favorite, poem);
  return (
    displayedRange?.fromIndex === range?.fromIndex && displayedRange?.toIndex === range?.toIndex
  );
}
