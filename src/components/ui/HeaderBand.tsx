import type { ViewProps } from 'react-native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** The surface behind a header, extended under the status bar. */
export function HeaderBand({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.band, { paddingTop }]}>
      <View style={style}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  band: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
