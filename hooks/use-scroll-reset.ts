import type { FlashListRef } from '@shopify/flash-list';
import { type Ref, useEffect, useRef } from 'react';

/** Returns a list ref that scrolls to the top when `resetKey` changes, keeping the mounted rows. */
export function useScrollReset<Item>(resetKey: string): Ref<FlashListRef<Item>> {
  const listRef = useRef<FlashListRef<Item>>(null);

  // biome-ignore lint/correctness/useExhaustiveDependencies: resetKey is the trigger.
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [resetKey]);

  return listRef;
}
