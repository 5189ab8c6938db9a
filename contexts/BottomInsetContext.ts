import { createContext, useContext } from 'react';

interface BottomInsets {
  /** The height of a screen's content that lies under the home indicator: 0 above a footer. */
  safeArea: number;
  /** The height above `safeArea` that snackbars and floating controls cover. */
  overlay: number;
}

export const BottomInsetContext = createContext<BottomInsets>({ safeArea: 0, overlay: 0 });

/** Returns the end padding with which scrolling content clears the home indicator and snackbars. */
export function useBottomInset(): number {
  const { safeArea, overlay } = useContext(BottomInsetContext);
  return safeArea + overlay;
}

/** For fixed content, which must not move when a snackbar appears. */
export function useBottomSafeArea(): number {
  return useContext(BottomInsetContext).safeArea;
}
