import type { ReactNode } from 'react';
import { List } from '@/components/ui/List';
import { useBook } from '@/contexts/BookContext';
import { useProgress } from '@/contexts/ProgressContext';
import { useListScroll } from '@/hooks/use-list-scroll';
import type { Poem, Section } from '@/lib/book/book-package';
import { findCurrentPoemId } from '@/lib/progress/poem-progress';
import { PoemRow } from './PoemRow';

/** Shows that other poems precede the current one. */
const CURRENT_ROW_MARGIN = 120;

/** Opens with the current poem in view. */
export function PoemList({ section }: { section: Section }): ReactNode {
  const book = useBook();
  const currentPoemId = useProgress((records) => findCurrentPoemId(records, section.poemIds));
  const index = currentPoemId ? book.getPoem(currentPoemId).order : 0;
  const { listProps } = useListScroll<Poem>(
    index > 0 ? { index, topMargin: CURRENT_ROW_MARGIN } : null,
  );
  return (
    <List
      {...listProps}
      data={section.poemIds.map(book.getPoem)}
      keyExtractor={(poem) => poem.id}
      renderItem={({ item: poem }) => <PoemRow poem={poem} isCurrent={poem.id === currentPoemId} />}
    />
  );
}
