import type { Book } from '@/lib/book/book';
import { formatPoemNumber, formatSectionName } from '@/lib/book/book-labels';
import type { Poem } from '@/lib/book/book-package';
import { type CoupletRange, isInRange } from '@/lib/book/couplet-range';
import { joinLabels } from '@/locales/labels';

/** One couplet per line, then the section and the poem. Without `range`, the whole poem. */
export function formatShareText(book: Book, poem: Poem, range?: CoupletRange): string {
  const lines = poem.coupletIds
    .map(book.getCouplet)
    .filter((couplet) => !range || isInRange(range, couplet.index))
    .map((couplet) => `${couplet.first} / ${couplet.second}`);
  const sectionName = formatSectionName(book.getSection(poem.sectionId));
  return [...lines, joinLabels(book.title, sectionName, formatPoemNumber(poem), poem.title)].join(
    '\n',
  );
}
