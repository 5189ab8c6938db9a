import type { ScrollViewProps } from 'react-native';

/** After this time, Pressable has reported a long press. */
const LONG_PRESS_MS = 500;

/** react-native-web adds this method to the element of a ScrollView. */
interface ScrollElement extends EventTarget {
  getScrollResponder?(): { props: { [Name in keyof ScrollViewProps]: () => void } };
}

/** On a phone, the release of a long press is not also a tap. */
export function suppressClickAfterLongPress(): void {
  let startMs = 0;
  addEventListener(
    'pointerdown',
    ({ timeStamp }) => {
      startMs = timeStamp;
    },
    true,
  );
  addEventListener(
    'click',
    (event) => {
      // Only a couplet has a long press. A keyboard click has a `detail` of 0.
      const owner = (event.target as Element).closest('button, [role=list]');
      const isOnCouplet = event.detail > 0 && owner?.role === 'list';
      if (isOnCouplet && event.timeStamp - startMs >= LONG_PRESS_MS) event.stopPropagation();
    },
    true,
  );
}

/** react-native-web never calls `onScrollBeginDrag`. The wheel counts as a drag too. */
export function reportScrollDrags(): void {
  function reportDrag(event: Event): void {
    const path: ScrollElement[] = event.composedPath();
    const scrollElement = path.find((element) => element.getScrollResponder);
    scrollElement?.getScrollResponder?.().props.onScrollBeginDrag?.();
  }
  // The browser cancels a pointer when it takes over the touch for scrolling.
  addEventListener('pointercancel', reportDrag, true);
  addEventListener('wheel', reportDrag, true);
}
