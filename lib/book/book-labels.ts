import type { CoupletRange } from '@/lib/reading/couplet-range';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import type { Book } from './book';
import type { Poem, Section } from './book-package';

export function formatSectionName(section: Section): string {
  return joinLabels(section.label, section.title);
}

export function formatSectionDetail(section: Section): string {
  return joinLabels(section.label, t('book.poemCount', { total: section.poemIds.length }));
}

function formatPoemNumber(poem: Poem): string {
  return t('book.poemNumber', { number: poem.order + 1 });
}

/** Many poems share a title, so the number is part of a poem's name. */
export function formatPoemName(poem: Poem): string {
  return joinLabels(formatPoemNumber(poem), poem.title);
}

/** The line under a poem's title that tells it apart from poems with the same title. */
export function formatPoemLocation(book: Book, poem: Poem): string {
  return joinLabels(formatSectionName(book.getSection(poem.sectionId)), formatPoemNumber(poem));
}

export function formatCoupletNumber(coupletIndex: number): string {
  return t('book.coupletNumber', { number: coupletIndex + 1 });
}

export function formatRange({ fromIndex, toIndex }: CoupletRange): string {
  if (fromIndex === toIndex) return formatCoupletNumber(fromIndex);
  return t('book.coupletRange', { from: fromIndex + 1, to: toIndex + 1 });
}
