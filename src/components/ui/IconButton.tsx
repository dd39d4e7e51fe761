import { createThemedStyles } from '../../theme/createThemedStyles';
import type { TextTone } from '../../theme/textTone';
import { radii, targetSizes } from '../../theme/tokens';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import type { TouchableProps } from './Touchable';
import { Touchable } from './Touchable';

const ICON_TONES = {
  plain: 'primary',
  filled: 'onFill',
  outlined: 'primary',
} satisfies Record<string, TextTone>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof ICON_TONES;
  size?: 'medium' | 'large';
  tone?: TextTone;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 'medium',
  tone = ICON_TONES[variant],
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {touchableProps.busy ? (
        <Spinner tone={tone} />
      ) : (
        <Icon name={icon} size="lg" tone={tone} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  medium: { width: targetSizes.min, minHeight: targetSizes.min },
  large: { width: targetSizes.large, minHeight: targetSizes.large },
  plain: {},
  filled: { backgroundColor: tones.primary.fill },
  outlined: {
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
