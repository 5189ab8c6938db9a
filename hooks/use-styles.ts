import { StyleSheet } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { type Colors, THEMES, type Theme } from '@/theme/tokens';

type StyleSheetsByScheme<Styles> = Record<Theme['colorScheme'], Styles>;

/** Creates a component's style sheet once for each theme. */
export function createStyleSheets<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): StyleSheetsByScheme<Styles> {
  return {
    light: StyleSheet.create(createStyles(THEMES.day.colors)),
    dark: StyleSheet.create(createStyles(THEMES.night.colors)),
  };
}

export function useStyles<Styles>(styleSheets: StyleSheetsByScheme<Styles>): Styles {
  return styleSheets[useTheme().colorScheme];
}
