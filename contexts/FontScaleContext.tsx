import { createContext, type PropsWithChildren, type ReactNode, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

const FontScaleContext = createContext(1);

/** Subscribes to the system font scale once, for every text. */
export function FontScaleProvider({ children }: PropsWithChildren): ReactNode {
  return <FontScaleContext value={useWindowDimensions().fontScale}>{children}</FontScaleContext>;
}

export function useFontScale(): number {
  return useContext(FontScaleContext);
}
