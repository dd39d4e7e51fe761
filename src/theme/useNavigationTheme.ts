import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { fontFamilies } from './tokens';
import { useTheme } from './useTheme';

const NAVIGATION_FONTS: NavigationTheme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): NavigationTheme {
  const { scheme, colors, tones } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      colors: {
        primary: tones.primary.text,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: tones.danger.fill,
      },
      fonts: NAVIGATION_FONTS,
    }),
    [scheme, colors, tones],
  );
}
