import { useTranslation } from 'react-i18next';
import type { LocationResult } from '../../services/locationSource';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface CurrentLocationControlProps {
  isLocating: boolean;
  /** Of the latest attempt. */
  result: LocationResult | undefined;
  onLocate: () => void;
  onOpenSettings: () => unknown;
}

export function CurrentLocationControl({
  isLocating,
  result,
  onLocate,
  onOpenSettings,
}: CurrentLocationControlProps) {
  const { t } = useTranslation();
  const settingsAction = {
    label: t('common.actions.openSettings'),
    onPress: onOpenSettings,
  };
  return (
    <>
      {/* The result takes the button's position, which is in view; below it could be behind the footer. */}
      {result?.status === 'located' && (
        <Banner
          announce
          tone="success"
          icon="checkmark-circle-outline"
          title={t('projects.location.accuracy', {
            meters: Math.round(result.fix.accuracyM),
          })}
        />
      )}
      {result && result.status !== 'located' && (
        <Banner
          announce
          tone="warning"
          icon="location-outline"
          title={t(`projects.location.${result.status}`)}
          detail={t(`projects.location.${result.status}Detail`)}
          action={result.status === 'denied' ? settingsAction : undefined}
        />
      )}
      <Button
        variant="secondary"
        icon="locate-outline"
        label={t(
          isLocating ? 'projects.location.busy' : 'projects.location.use',
        )}
        busy={isLocating}
        onPress={onLocate}
      />
    </>
  );
}
