import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { ButtonLayoutContext } from './buttonLayout';
import type { OverlayProps } from './Overlay';
import { Overlay } from './Overlay';

export interface DialogProps extends OverlayProps {
  title: string;
  message?: string;
  /** Buttons, the main one last. They stack when they do not fit side by side. */
  actions?: ReactNode;
  animated?: boolean;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  actions,
  children,
  ...overlayProps
}: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay {...overlayProps} label={title}>
      <View
        style={[
          styles.area,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <View style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            <AppText role="heading" variant="heading" numberOfLines={4}>
              {title}
            </AppText>
            {message ? <AppText tone="secondary">{message}</AppText> : null}
            {children}
          </ScrollView>
          {actions ? (
            <View style={styles.actions}>
              <ButtonLayoutContext value="dialog">
                {actions}
              </ButtonLayoutContext>
            </View>
          ) : null}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  body: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
}));
