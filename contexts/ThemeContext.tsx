import { setBackgroundColorAsync } from 'expo-system-ui';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
} from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { THEMES, type Theme } from '@/theme/tokens';
import { useUserData } from './UserDataContext';

/** The default serves the error screen, which renders outside the provider. */
const ThemeContext = createContext<Theme>(THEMES.day);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const preference = useStore(useUserData().settings, (settings) => settings.theme);
  const systemTheme = useColorScheme() === 'dark' ? THEMES.night : THEMES.day;
  const theme = preference === 'system' ? systemTheme : THEMES[preference];

  useEffect(() => {
    // Native views, such as the share sheet and the text selection menu, follow this color scheme.
    Appearance.setColorScheme(
      preference === 'system' ? 'unspecified' : THEMES[preference].colorScheme,
    );
  }, [preference]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
