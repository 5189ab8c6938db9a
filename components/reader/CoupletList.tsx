import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { List } from '@/components/ui/List';
import { useBook } from '@/contexts/BookContext';
import { useFavoritesController } from '@/contexts/FavoritesContext';
import { useCoupletLayout } from '@/hooks/use-couplet-layout';
import type { CoupletSelection } from '@/hooks/use-couplet-selection';
import type { ReaderScroll } from '@/hooks/use-reader-scroll';
import type { Poem } from '@/lib/book/book-package';
import { findFavoriteRange, listFavoriteRanges } from '@/lib/favorites/favorite-list';
import { type CoupletRange, createRange, isInRange } from '@/lib/reading/couplet-range';
import type { ValueStore } from '@/lib/store/store';
import { type CoupletHandlers, CoupletRow } from './CoupletRow';
import { PoemFooter, PoemHeader } from './PoemEnds';
import type { WordOccurrence } from './WordSheet';

interface CoupletListProps {
  poem: Poem;
  listProps: ReaderScroll['listProps'];
  selection: CoupletSelection;
  highlightedRange: CoupletRange | null;
  openWordStore: ValueStore<WordOccurrence | null>;
}

export function CoupletList({
  poem,
  listProps,
  selection,
  highlightedRange,
  openWordStore,
}: CoupletListProps): ReactNode {
  const book = useBook();
  const layout = useCoupletLayout();
  const favorites = useStore(useFavoritesController().favorites);
  const favoriteRanges = listFavoriteRanges(favorites, poem);
  const isSelecting = selection.range !== null;

  // During a selection, a tap anywhere on a couplet sets the range.
  const handlers: CoupletHandlers = {
    onPress: selection.extendSelection,
    onLongPress: (index) => selection.selectRange(createRange(index)),
    onNumberPress: (index) => {
      if (isSelecting) selection.extendSelection(index);
      else selection.selectRange(findFavoriteRange(favoriteRanges, index) ?? createRange(index));
    },
    onWordPress: (couplet, wordRef) => {
      if (isSelecting) selection.extendSelection(couplet.index);
      else openWordStore.replaceState({ couplet, wordRef });
    },
  };

  return (
    <List
      maintainsScrollPosition
      role="list"
      data={poem.coupletIds.map(book.getCouplet)}
      keyExtractor={(couplet) => couplet.id}
      ListHeaderComponent={<PoemHeader poem={poem} />}
      ListFooterComponent={<PoemFooter poem={poem} />}
      renderItem={({ item: couplet }) => (
        <CoupletRow
          couplet={couplet}
          layout={layout}
          isFavorite={favoriteRanges.some((range) => isInRange(range, couplet.index))}
          isSelected={isInRange(selection.range, couplet.index)}
          isSelecting={isSelecting}
          isHighlighted={isInRange(highlightedRange, couplet.index)}
          openWordStore={openWordStore}
          handlers={handlers}
        />
      )}
      {...listProps}
    />
  );
}
