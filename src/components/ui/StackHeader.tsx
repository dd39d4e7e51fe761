import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { HeaderBand } from './HeaderBand';
import type { PressHandler } from './Touchable';
import { UserText } from './UserText';

interface StackHeaderProps {
  title: string;
  /** A string, or an element when the line updates by itself. */
  subtitle?: ReactNode;

  onBack: PressHandler;
  actions?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,

  onBack,
  actions,
}: StackHeaderProps) {
  const { t } = useTranslation();
  return (
    <HeaderBand style={styles.row}>
      <BackButton
        icon="chevron-back"
        label={t('common.actions.back')}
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
