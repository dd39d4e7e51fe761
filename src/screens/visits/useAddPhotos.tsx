import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useSnackbar } from '../../components/ui/SnackbarProvider';
import { VisitLimitError } from '../../domain/errors';
import { useUrlOpener } from '../../hooks/useUrlOpener';
import type { PhotoSource } from '../../hooks/useVisitPhotos';
import { usePhotoPicker } from '../../hooks/useVisitPhotos';
import { describeError } from '../../i18n/describeError';
import { usePhotosAddedNotice } from './useAdditionNotices';

export type AddPhotos = (
  source: PhotoSource,
  checklistItemId?: string,
) => Promise<void>;

/** Opens the camera or the gallery, and says why when a photo cannot be added. */
export function useAddPhotos(visitId: string) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const urlOpener = useUrlOpener();
  const openPicker = usePhotoPicker(visitId);
  const confirmPhotos = usePhotosAddedNotice();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  const addPhotos = useCallback<AddPhotos>(
    async (source, checklistItemId) => {
      Keyboard.dismiss();
      try {
        const result = await openPicker(source, checklistItemId ?? null);
        if (result.status === 'denied') {
          setDeniedSource(source);
        } else if (result.status === 'unavailable') {
          showSnackbar({ message: t(`visits.photos.${source}.unavailable`) });
        } else if (result.status === 'queued' && result.skippedCount > 0) {
          showSnackbar({
            message: t('visits.photos.skipped', {
              count: result.skippedCount,
              cause: describeError(new VisitLimitError('photos'), t),
            }),
          });
        } else if (result.status === 'queued' && !checklistItemId) {
          // Not awaited, so the camera is ready again at once. An item's row shows its own photos.
          void confirmPhotos(result.photoIds);
        }
      } catch (error) {
        showSnackbar({ message: describeError(error, t) });
      }
    },
    [confirmPhotos, openPicker, showSnackbar, t],
  );

  function openSettings() {
    setDeniedSource(null);
    return urlOpener.openAppSettings();
  }

  const source = deniedSource ?? 'camera';
  const permissionDialog = (
    <ConfirmDialog
      visible={deniedSource !== null}
      title={t(`visits.photos.${source}.deniedTitle`)}
      message={t(`visits.photos.${source}.deniedMessage`)}
      confirmLabel={t('common.actions.openSettings')}
      onConfirm={openSettings}
      onClose={() => setDeniedSource(null)}
    />
  );
  return { addPhotos, permissionDialog };
}
