import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { BackButton } from '../ui/BackButton';
import type { PressHandler } from '../ui/Touchable';

interface MarkupHeaderProps {
  /** Omitted while the photo loads. */
  photoNumber?: number;
  onClose: PressHandler;
  /** The actions. */
  children?: ReactNode;
}

export function MarkupHeader({
  photoNumber,
  onClose,
  children,
}: MarkupHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.header]}>
      <BackButton
        icon="close"
        label={t('common.actions.close')}
        onPress={onClose}
      />
      {photoNumber !== undefined && (
        <AppText role="heading" variant="subheading" style={layout.fill}>
          {t('common.photoNumber', { number: photoNumber })}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingVertical: spacing.sm,
    paddingStart: spacing.xs,
    paddingEnd: spacing.lg,
  },
});
