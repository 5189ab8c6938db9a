import { z } from 'zod';
import { type Book, clampCoupletIndex } from '@/lib/book/book';

export const readingPositionSchema = z.object({
  poemId: z.string(),
  coupletIndex: z.int().min(0),
  updatedAt: z.iso.datetime(),
});

export type ReadingPosition = z.infer<typeof readingPositionSchema>;

export function isSamePosition(left: ReadingPosition, right: ReadingPosition): boolean {
  return left.poemId === right.poemId && left.coupletIndex === right.coupletIndex;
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
