import type { ViewProps } from 'react-native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

interface ScreenProps extends ViewProps {
  /** For a screen with no header; a header covers the top inset itself. */
  insetTop?: boolean;
  /** For a screen with no footer or tab bar; those cover the bottom inset themselves. */
  insetBottom?: boolean;
}

export function Screen({
  insetTop = false,
  insetBottom = false,
  style,
  ...viewProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const screenStyle = {
    backgroundColor: useTheme().colors.background,
    paddingTop: insetTop ? insets.top : 0,
    paddingBottom: insetBottom ? insets.bottom : 0,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return <View {...viewProps} style={[layout.fill, screenStyle, style]} />;
}
