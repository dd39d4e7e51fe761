import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { darkTheme, fixedColors } from '../../theme/colors';
import { radii, spacing, targetSizes } from '../../theme/tokens';
import { ThemeOverride } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { useAnimation } from './useAnimation';
import { useAnnouncement } from './useAnnouncement';

export interface SnackbarContent {
  message: string;
  /** Shortens a message that only quotes the user's text. */
  messageLineCount?: number;
  action?: { label: string; onPress: () => void };
}

export function Snackbar({
  message,
  messageLineCount,
  action,
}: SnackbarContent) {
  const rise = useAnimation('rise');
  useAnnouncement(message);
  return (
    <ThemeOverride value={darkTheme}>
      <Animated.View style={[styles.bar, rise]}>
        <AppText
          variant="detail"
          numberOfLines={messageLineCount}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && <Button variant="link" {...action} />}
      </Animated.View>
    </ThemeOverride>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    minHeight: targetSizes.field,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: darkTheme.colors.surfaceAlt,
    boxShadow: `0 4px 12px ${fixedColors.shadow}`,
  },
  message: { flexGrow: 1, flexBasis: '65%', marginVertical: spacing.md },
});
