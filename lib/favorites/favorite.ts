import { z } from 'zod';
import type { CoupletRange } from '@/lib/reading/couplet-range';

const commonFields = { id: z.string().min(1), poemId: z.string(), createdAt: z.iso.datetime() };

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

export function getFavoriteTarget(favorite: Favorite): FavoriteTarget {
  const { kind, poemId, fromIndex, toIndex } = favorite;
  return { poemId, range: kind === 'couplets' ? { fromIndex, toIndex } : null };
}

export function hasTarget(favorite: Favorite, { poemId, range }: FavoriteTarget): boolean {
  if (favorite.poemId !== poemId) return false;
  if (range === null) return favorite.kind === 'poem';
  return favorite.fromIndex === range.fromIndex && favorite.toIndex === range.toIndex;
}
