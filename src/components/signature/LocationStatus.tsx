import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StoreApi } from 'zustand';
import { useStore } from 'zustand';
import type { SignatureLocation } from '../../domain/signatureLocation';
import { formatLocation } from '../../i18n/formatText';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { IconText } from '../ui/IconText';
import type { PressHandler } from '../ui/Touchable';

interface LocationStatusProps {
  state: StoreApi<SignatureLocation>;
  onOpenSettings: PressHandler;
}

export function LocationStatus({ state, onOpenSettings }: LocationStatusProps) {
  const { t } = useTranslation();
  const location = useStore(state);

  switch (location.status) {
    case 'located':
      return (
        <IconText icon="location" tone="success">
          {formatLocation(location.fix, t)}
        </IconText>
      );
    case 'locating':
      return (
        <IconText icon="locate-outline">{t('signatures.locating')}</IconText>
      );
    case 'unavailable':
      return (
        <IconText icon="location-outline" tone="warning">
          {t('signatures.locationUnavailable')}
        </IconText>
      );
    case 'denied':
      return (
        <View style={[layout.row, styles.denied]}>
          <View style={layout.fill}>
            <IconText icon="location-outline" tone="warning">
              {t('projects.location.denied')}
            </IconText>
          </View>
          <Button
            variant="link"
            label={t('common.actions.openSettings')}
            onPress={onOpenSettings}
          />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  // The link's touch target is taller than its text and uses the space around the line.
  denied: { marginVertical: -spacing.sm },
});
