import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import type { Book } from './book';
import type { Poem, Section } from './book-package';
import type { CoupletRange } from './couplet-range';

export function formatSectionName(section: Section): string {
  return joinLabels(section.label, section.title);
}

export function formatSectionDetail(section: Section, finishedCount = 0): string {
  const total = section.poemIds.length;
  const progress =
    finishedCount === total
      ? t('book.allFinished')
      : t('book.finishedCount', { total: finishedCount });
  return joinLabels(section.label, t('book.poemCount', { total }), finishedCount > 0 && progress);
}

export function formatPoemNumber(poem: Poem): string {
  return t('book.poemNumber', { number: poem.order + 1 });
}

export function formatPoemName(poem: Poem): string {
  return joinLabels(formatPoemNumber(poem), poem.name);
}

export function formatPoemLocation(book: Book, poem: Poem): string {
  return joinLabels(formatSectionName(book.getSection(poem.sectionId)), formatPoemNumber(poem));
}

/** The location without the section's subject. */
export function formatShortLocation(book: Book, poem: Poem): string {
  return joinLabels(book.getSection(poem.sectionId).label, formatPoemNumber(poem));
}

export function formatCoupletNumber(coupletIndex: number): string {
  return t('book.coupletNumber', { number: coupletIndex + 1 });
}

export function formatRange({ fromIndex, toIndex }: CoupletRange): string {
  if (fromIndex === toIndex) return formatCoupletNumber(fromIndex);
  return t('book.coupletRange', { from: fromIndex + 1, to: toIndex + 1 });
}
