import { StyleSheet } from 'react-native';
import type { Theme } from './colors';
import { darkTheme, lightTheme } from './colors';
import { useTheme } from './useTheme';

/** Builds a style sheet for each theme, and returns the hook that selects the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightTheme)),
    dark: StyleSheet.create(buildStyles(darkTheme)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
