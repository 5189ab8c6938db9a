import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { Keyboard } from 'react-native';
import { useBottomInset } from '@/contexts/BottomInsetContext';
import { SPACING } from '@/theme/tokens';

/** With the default, a row that is inserted at the top, as by Undo, would stay out of view. */
const FIXED_SCROLL_OFFSET = { disabled: true };

interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Adds the page margins, for a list of cards. */
  hasMargins?: boolean;
}

/** A virtualized list. Rows are recycled, so a row keeps no state of its own. */
export function List<Item>({ hasMargins = false, ...listProps }: ListProps<Item>): ReactNode {
  const margin = hasMargins ? SPACING.lg : 0;
  const paddingBottom = useBottomInset() + margin;
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      contentContainerStyle={{ paddingHorizontal: margin, paddingBottom }}
      {...listProps}
    />
  );
}
