/** The package that the preview serves: the real book, or the sample book without its source. */

import { readFileSync } from 'node:fs';
import { createBook, formatCoupletId } from '@/lib/book/book';
import type { Poem } from '@/lib/book/book-package';

export const book = createBook(JSON.parse(readFileSync('dev/generated/book.json', 'utf8')));

export const freeSection = book.sections[1];
export const lockedSection = book.sections[3];
export const freePoem = book.getPoem(freeSection.poemIds[0]);
export const lockedPoem = book.getPoem(lockedSection.poemIds[0]);

const poemsByLength = [...book.poems].sort((a, b) => a.coupletIds.length - b.coupletIds.length);
export const longestPoem = poemsByLength[poemsByLength.length - 1];
export const medianPoem = poemsByLength[Math.floor(poemsByLength.length / 2)];

export function getCouplet(poem: Poem, coupletIndex: number) {
  return book.getCouplet(formatCoupletId(poem.id, coupletIndex));
}
