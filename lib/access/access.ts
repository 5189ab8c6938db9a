import type { Book } from '@/lib/book/book';
import type { Couplet, Section } from '@/lib/book/book-package';
import type { Entitlement } from './entitlement';

/** The part of a couplet that the reader may see. `second` is null when the couplet is locked. */
export interface VisibleCouplet {
  first: string;
  second: string | null;
}

/** The one access rule. Every other check derives from it. */
export function isSectionAccessible(section: Section, entitlement: Entitlement): boolean {
  return section.isFree || entitlement.full;
}

export function isPoemAccessible(book: Book, poemId: string, entitlement: Entitlement): boolean {
  return isSectionAccessible(book.getSection(book.getPoem(poemId).sectionId), entitlement);
}

export function getVisibleCouplet(
  book: Book,
  couplet: Couplet,
  entitlement: Entitlement,
): VisibleCouplet {
  const isAccessible = isPoemAccessible(book, couplet.poemId, entitlement);
  return { first: couplet.first, second: isAccessible ? couplet.second : null };
}
