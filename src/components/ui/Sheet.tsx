import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { useAnimation } from './useAnimation';
import type { OverlayProps } from './Overlay';
import { Overlay } from './Overlay';
import { UserText } from './UserText';

interface SheetProps extends OverlayProps {
  title: string;
  /** False when the children include a FlatList, which scrolls by itself. */
  scrollable?: boolean;
  /** Keeps the height steady while the content changes, as search results do. */
  fullHeight?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  scrollable = true,
  fullHeight = false,
  footer,
  children,
  ...overlayProps
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const rise = useAnimation('rise');

  return (
    <Overlay {...overlayProps} label={title}>
      <View style={[styles.area, { paddingTop: insets.top + spacing.xl }]}>
        <Animated.View
          style={[
            styles.sheet,
            fullHeight && styles.grow,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
            rise,
          ]}
        >
          <View style={[layout.row, styles.header]}>
            <UserText
              role="heading"
              variant="title"
              numberOfLines={2}
              style={layout.fill}
            >
              {title}
            </UserText>
            <IconButton
              icon="close"
              tone="default"
              label={t('common.actions.close')}
              onPress={overlayProps.onClose}
            />
          </View>
          {scrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.grow, layout.shrink]}>
              {children}
            </View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 600,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  grow: { flexGrow: 1 },
  header: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
  },
  body: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
}));
