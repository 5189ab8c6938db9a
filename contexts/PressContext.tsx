import { createContext, type PropsWithChildren, type ReactNode, useId, useState } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';
import { createDoubleTapFilter, type Press } from '@/lib/input/double-tap-filter';
import { useRequiredContext } from './use-required-context';

const PressContext = createContext<((press: Press) => boolean) | null>(null);

/** Shares one double-tap filter among all controls. */
export function PressProvider({ children }: PropsWithChildren): ReactNode {
  const [acceptPress] = useState(createDoubleTapFilter);
  return <PressContext value={acceptPress}>{children}</PressContext>;
}

/** Returns a predicate that records a press of the calling control, and tells whether to act on it. */
export function usePressFilter(actionName: string): (event: GestureResponderEvent) => boolean {
  const acceptPress = useRequiredContext(PressContext, 'PressContext');
  const actionId = useId() + actionName;
  return ({ nativeEvent, timeStamp }) => {
    const { pageX, pageY }: Partial<NativeTouchEvent> = nativeEvent;
    // A press from a screen reader or a keyboard has no coordinates.
    if (pageX === undefined || pageY === undefined) return true;
    return acceptPress({ actionId, x: pageX, y: pageY, timeMs: timeStamp });
  };
}
