import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useLanguage } from '../i18n/useLanguage';
import { layout } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { BackPressProvider } from './ui/BackButton';
import { SnackbarProvider } from './ui/SnackbarProvider';

/** What every screen relies on: direction, gestures, insets, the keyboard and snackbars. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { direction } = useLanguage();
  const { scheme, colors } = useTheme();
  const rootStyle = { direction, backgroundColor: colors.background };
  return (
    <GestureHandlerRootView style={[layout.fill, rootStyle]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <SnackbarProvider>
            <BackPressProvider>{children}</BackPressProvider>
          </SnackbarProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
