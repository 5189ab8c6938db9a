import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useHeaderHeight } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { useBook } from '@/contexts/BookContext';
import { useFavoritesController } from '@/contexts/FavoritesContext';
import { useCoupletLayout } from '@/hooks/use-couplet-layout';
import type { CoupletSelection } from '@/hooks/use-couplet-selection';
import type { ListScroll } from '@/hooks/use-list-scroll';
import { useTemporaryValue } from '@/hooks/use-temporary-value';
import type { Couplet, Poem } from '@/lib/book/book-package';
import { type CoupletRange, createRange, isInRange } from '@/lib/book/couplet-range';
import { findFavoriteRange, listFavoriteRanges } from '@/lib/favorites/favorite-list';
import type { ReadonlyStore } from '@/lib/store/store';
import { type CoupletHandlers, CoupletRow } from './CoupletRow';
import type { OpenCouplet } from './CoupletSheet';
import { PoemFooter } from './PoemFooter';
import { PoemHeader } from './PoemHeader';

const HIGHLIGHT_TIMEOUT_MS = 2500;
/** Less than other lists use, because the rows under the footer are mounted too. */
const DRAW_DISTANCE = 120;

interface CoupletListProps {
  poem: Poem;
  listProps: ListScroll<Couplet>['listProps'];
  selection: CoupletSelection;
  /** Highlighted briefly after opening. */
  lookupRange: CoupletRange | null;
  openCouplet: ReadonlyStore<OpenCouplet | null>;
  onOpenCouplet(openCouplet: OpenCouplet): void;
  onNextPoem(): void;
}

export function CoupletList({
  poem,
  listProps,
  selection,
  lookupRange,
  openCouplet,
  onOpenCouplet,
  onNextPoem,
}: CoupletListProps): ReactNode {
  const book = useBook();
  // The list extends under the footer and has no bottom inset, so a change of bars resizes nothing.
  const height = useWindowDimensions().height - useHeaderHeight();
  const layout = useCoupletLayout();
  const highlightedRange = useTemporaryValue(lookupRange, HIGHLIGHT_TIMEOUT_MS);
  const favorites = useStore(useFavoritesController().favorites);
  const favoriteRanges = listFavoriteRanges(favorites, poem);
  const isSelecting = selection.range !== null;

  // During a selection, a tap anywhere on a couplet sets the range.
  const handlers: CoupletHandlers = {
    onPress: (couplet, wordRef) => {
      if (isSelecting) selection.extendSelection(couplet.index);
      else onOpenCouplet({ couplet, wordRef });
    },
    onLongPress: (index) => selection.selectRange(createRange(index)),
    onNumberPress: (index) => {
      if (isSelecting) selection.extendSelection(index);
      else selection.selectRange(findFavoriteRange(favoriteRanges, index) ?? createRange(index));
    },
  };

  return (
    <View style={[styles.viewport, { height }]}>
      <List
        {...listProps}
        role="list"
        drawDistance={DRAW_DISTANCE}
        contentContainerStyle={styles.content}
        // ScrollProgress shows the position, and the footer would cover the indicator's end.
        showsVerticalScrollIndicator={false}
        data={poem.coupletIds.map(book.getCouplet)}
        keyExtractor={(couplet) => couplet.id}
        ListHeaderComponent={<PoemHeader poem={poem} />}
        ListFooterComponent={<PoemFooter poem={poem} onNextPoem={onNextPoem} />}
        renderItem={({ item: couplet }) => (
          <CoupletRow
            couplet={couplet}
            layout={layout}
            isFavorite={favoriteRanges.some((range) => isInRange(range, couplet.index))}
            isSelected={isInRange(selection.range, couplet.index)}
            isSelecting={isSelecting}
            isHighlighted={isInRange(highlightedRange, couplet.index)}
            openCouplet={openCouplet}
            handlers={handlers}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', width: '100%' },
  content: { paddingBottom: 0 },
});
