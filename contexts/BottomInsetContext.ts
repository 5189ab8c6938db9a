import { createContext, useContext } from 'react';

/** The height of a screen's content that lies under the home indicator: 0 above a footer. */
export const BottomInsetContext = createContext(0);

export function useBottomInset(): number {
  return useContext(BottomInsetContext);
}
