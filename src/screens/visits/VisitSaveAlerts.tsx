import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { UnreadablePhotoError } from '../../domain/errors';
import { useQueuedPhotos, useRetryPhotos } from '../../hooks/useVisitPhotos';
import { useVisitSaveFailure } from '../../hooks/useVisitSaveStatus';
import { describeError } from '../../i18n/describeError';
import { spacing } from '../../theme/tokens';

/** What could not be stored and why. It stays under the header, however far the list has scrolled. */
export function VisitSaveAlerts({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const { error, retry } = useVisitSaveFailure();
  const retryPhotos = useRetryPhotos();
  const failedPhotos = useQueuedPhotos(visitId).filter(
    photo => photo.status === 'failed',
  );
  const photoCauses = new Set(
    failedPhotos.map(photo =>
      photo.error instanceof UnreadablePhotoError
        ? t('visits.photos.unreadable')
        : describeError(photo.error, t),
    ),
  );

  if (error === null && failedPhotos.length === 0) {
    return null;
  }
  const retryLabel = t('common.actions.retry');
  return (
    <View style={styles.alerts}>
      {error !== null && (
        <Banner
          announce
          tone="danger"
          icon="alert-circle"
          title={t('visits.changesNotSaved')}
          detail={describeError(error, t)}
          action={{ label: retryLabel, onPress: retry }}
        />
      )}
      {failedPhotos.length > 0 && (
        <Banner
          announce
          tone="danger"
          icon="alert-circle"
          title={t('visits.photos.notSaved', { count: failedPhotos.length })}
          detail={[...photoCauses].join(' ')}
          action={{
            label: retryLabel,
            onPress: () => retryPhotos(failedPhotos),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alerts: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
