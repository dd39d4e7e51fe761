import { useContext } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import type { TextTone } from '../../theme/textTone';
import { radii, spacing, targetSizes } from '../../theme/tokens';
import { AppText } from './AppText';
import { ButtonLayoutContext } from './buttonLayout';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import type { TouchableProps } from './Touchable';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'onFill',
  secondary: 'primary',
  neutral: 'default',
  destructive: 'onFill',
  destructiveOutline: 'danger',
  link: 'primary',
} satisfies Record<string, TextTone>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_TONES;
  size?: 'small' | 'medium' | 'large';
  /** Overrides the label colour of a link. */
  tone?: TextTone;
  icon?: IconName;
}

export function Button({
  label,
  variant = 'primary',
  size = variant === 'link' ? 'small' : 'medium',
  tone = LABEL_TONES[variant],
  icon,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const buttonLayout = useContext(ButtonLayoutContext);
  const isCompact = buttonLayout === 'compactFooter';
  const isInRow = buttonLayout !== 'standalone';
  // A label of one word cannot wrap, so its button must not shrink.
  const canShrink = isInRow && label.includes(' ');

  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isInRow && styles.inRow,
        buttonLayout === 'footer' && variant === 'primary' && styles.mainAction,
        isCompact && styles.compact,
        canShrink && layout.shrink,
        style,
      ]}
    >
      {touchableProps.busy ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <AppText
        centered
        variant={size === 'small' || isCompact ? 'label' : 'subheading'}
        tone={tone}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    minWidth: targetSizes.min,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1, maxWidth: '100%' },
  small: { minHeight: targetSizes.min },
  medium: { minHeight: targetSizes.button },
  large: { minHeight: targetSizes.large },
  primary: { backgroundColor: tones.primary.fill },
  secondary: {
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.border,
  },
  neutral: { backgroundColor: colors.surfaceAlt },
  destructive: { backgroundColor: tones.danger.fill },
  destructiveOutline: { borderWidth: 1, borderColor: tones.danger.tintBorder },
  link: { paddingHorizontal: 0 },
  inRow: { flexGrow: 1, paddingHorizontal: spacing.md },
  mainAction: { flexGrow: 3 },
  compact: { flexDirection: 'column', paddingHorizontal: spacing.sm },
}));
