import type { ReactNode } from 'react';
import { Children } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { useScaledWidth } from '../../theme/useScaledWidth';
import { ButtonLayoutContext } from './buttonLayout';

interface FooterProps {
  /** Shown above the buttons, such as the error of a failed save. */
  notice?: ReactNode;
  /** One to three buttons, as direct children. They share the width. */
  children: ReactNode;
}

/** By button count, the screen width below which icons move above their labels. */
const MIN_INLINE_WIDTHS: Record<number, number> = { 2: 310, 3: 375 };

export function Footer({ notice, children }: FooterProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const scaledWidth = useScaledWidth();
  const isCompact =
    scaledWidth < (MIN_INLINE_WIDTHS[Children.toArray(children).length] ?? 0);

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {notice}
      <View style={styles.buttons}>
        <ButtonLayoutContext value={isCompact ? 'compactFooter' : 'footer'}>
          {children}
        </ButtonLayoutContext>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
}));
