import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { HeaderBand } from './HeaderBand';
import { IconButton } from './IconButton';
import type { PressHandler } from './Touchable';
import { UserText } from './UserText';

const BACK_ICONS = { back: 'chevron-back', close: 'close' } as const;

interface StackHeaderProps {
  title: string;
  /** A string, or an element when the line updates by itself. */
  subtitle?: ReactNode;
  backVariant?: keyof typeof BACK_ICONS;
  onBack: PressHandler;
  actions?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  backVariant = 'back',
  onBack,
  actions,
}: StackHeaderProps) {
  const { t } = useTranslation();
  return (
    <HeaderBand style={styles.row}>
      <IconButton
        icon={BACK_ICONS[backVariant]}
        tone="default"
        label={t(`common.actions.${backVariant}`)}
        onPress={onBack}
      />
      <View style={styles.titles}>
        <UserText role="heading" variant="subheading" numberOfLines={1}>
          {title}
        </UserText>
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <AppText variant="caption" tone="muted" numberOfLines={1}>
                {subtitle}
              </AppText>
            )
          : subtitle}
      </View>
      {actions}
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingStart: spacing.xs,
    paddingEnd: spacing.sm,
  },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
});
