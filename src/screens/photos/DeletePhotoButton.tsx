import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { IconButton } from '../../components/ui/IconButton';
import type { Photo } from '../../domain/entities';
import { useDeletePhoto } from '../../hooks/usePhotoMarkup';
import { describeError } from '../../i18n/describeError';

interface DeletePhotoButtonProps {
  photo: Photo;
  disabled: boolean;
  /** Called once the dialog has closed, so it may remove the screen. */
  onDeleted: () => void;
}

export function DeletePhotoButton({
  photo,
  disabled,
  onDeleted,
}: DeletePhotoButtonProps) {
  const { t } = useTranslation();
  const deletion = useDeletePhoto();
  const [isAsking, setIsAsking] = useState(false);

  function askToDelete() {
    deletion.reset();
    setIsAsking(true);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        tone="default"
        label={t('photos.delete.action')}
        disabled={disabled}
        onPress={askToDelete}
      />
      <ConfirmDialog
        destructive
        visible={isAsking && !deletion.isSuccess}
        title={t('photos.delete.title')}
        message={t(
          `photos.delete.${photo.markedPath ? 'markedMessage' : 'message'}`,
        )}
        confirmLabel={t('common.actions.delete')}
        busy={deletion.isPending}
        error={deletion.error && describeError(deletion.error, t)}
        onConfirm={() => deletion.mutate(photo.id)}
        onClose={() => setIsAsking(false)}
        onClosed={() => deletion.isSuccess && onDeleted()}
      />
    </>
  );
}
