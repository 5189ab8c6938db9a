import type { Book } from '@/lib/book/book';
import type { Couplet, Section } from '@/lib/book/book-package';
import type { Entitlement } from './entitlement';

/** The part of a couplet that the reader may see. A locked couplet has only `first`. */
export interface VisibleCouplet {
  first: string;
  second: string | null;
  paraphrase: string | null;
}

/** The one access rule. Every other check derives from it. */
export function isSectionAccessible(section: Section, entitlement: Entitlement): boolean {
  return section.isFree || entitlement.full;
}

export function isPoemAccessible(book: Book, poemId: string, entitlement: Entitlement): boolean {
  return isSectionAccessible(book.getSection(book.getPoem(poemId).sectionId), entitlement);
}

export function listAccessiblePoemIds(sections: Section[], entitlement: Entitlement): string[] {
  return sections
    .filter((section) => isSectionAccessible(section, entitlement))
    .flatMap((section) => section.poemIds);
}

export function getVisibleCouplet(
  book: Book,
  couplet: Couplet,
  entitlement: Entitlement,
): VisibleCouplet {
  const { poemId, first, second, paraphrase } = couplet;
  if (isPoemAccessible(book, poemId, entitlement)) return { first, second, paraphrase };
  return { first, second: null, paraphrase: null };
}
