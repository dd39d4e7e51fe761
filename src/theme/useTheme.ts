import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import type { Theme } from './colors';
import { darkTheme, lightTheme } from './colors';

/** Forces a theme on a subtree: `<ThemeOverride value={darkTheme}>`. */
export const ThemeOverride = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const systemTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return useContext(ThemeOverride) ?? systemTheme;
}
