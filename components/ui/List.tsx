import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { Keyboard } from 'react-native';
import { useBottomInset } from '@/contexts/BottomInsetContext';
import { SPACING } from '@/theme/tokens';

/** How far beyond the viewport rows are mounted. */
const DRAW_DISTANCE = 200;
/** The default fills the first screen two rows per layout pass. */
const FIRST_RENDER_PROPS = { initialDrawBatchSize: 16 };

export interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Adds the page margins, for a list of cards. */
  hasMargins?: boolean;
}

/**
 * A virtualized list. Rows are recycled, so a row keeps no state of its own. To open or scroll it
 * at a row, use `useListScroll`.
 */
export function List<Item>({ hasMargins = false, ...listProps }: ListProps<Item>): ReactNode {
  const margin = hasMargins ? SPACING.lg : 0;
  const paddingBottom = useBottomInset() + margin;
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_RENDER_PROPS}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      // The default would hide a row that is inserted at the top, as by Undo.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: margin, paddingBottom }}
      {...listProps}
    />
  );
}
