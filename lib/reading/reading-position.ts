import { z } from 'zod';
import type { Book } from '@/lib/book/book';
import type { Poem } from '@/lib/book/book-package';

export const readingPositionSchema = z.object({
  poemId: z.string(),
  coupletIndex: z.int().min(0),
  updatedAt: z.iso.datetime(),
});

export type ReadingPosition = z.infer<typeof readingPositionSchema>;

export function clampCoupletIndex(poem: Poem, coupletIndex: number): number {
  return Math.min(coupletIndex, poem.coupletIds.length - 1);
}

/** Fits a stored position to the current package. Returns null when its poem no longer exists. */
export function reconcilePosition(
  book: Book,
  position: ReadingPosition | null,
): ReadingPosition | null {
  const poem = position && book.findPoem(position.poemId);
  if (!poem) return null;
  return { ...position, coupletIndex: clampCoupletIndex(poem, position.coupletIndex) };
}
