import { StyleSheet } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { type Colors, THEMES, type Theme } from '@/theme/tokens';

type ThemedStyles<Styles> = Record<Theme['colorScheme'], Styles>;

/** Creates a component's style sheet once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): ThemedStyles<Styles> {
  return {
    light: StyleSheet.create(createStyles(THEMES.day.colors)),
    dark: StyleSheet.create(createStyles(THEMES.night.colors)),
  };
}

export function useStyles<Styles>(themedStyles: ThemedStyles<Styles>): Styles {
  return themedStyles[useTheme().colorScheme];
}
