import type { ViewProps } from 'react-native';
import { View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { PressHandler } from './Touchable';
import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'testID'> {
  stripe?: Tone;
  /** Makes the whole card one control, so it must hold no other. */
  onPress?: PressHandler;
}

export function Card({
  stripe,
  onPress,
  style,
  children,
  ...viewProps
}: CardProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const content = (
    <>
      {stripe && (
        <View
          style={[styles.stripe, { backgroundColor: tones[stripe].fill }]}
        />
      )}
      {children}
    </>
  );
  const cardStyle = [styles.card, stripe && styles.striped, style];
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View {...viewProps} style={cardStyle}>
      {content}
    </View>
  );
}

const STRIPE_WIDTH = 4;

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  striped: { paddingStart: spacing.lg + STRIPE_WIDTH },
  stripe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: STRIPE_WIDTH,
  },
}));
