import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { IconButton } from '../../components/ui/IconButton';
import type { Photo } from '../../domain/entities';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeletePhoto } from '../../hooks/usePhotoMarkup';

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
  const deletion = useConfirmation(useDeletePhoto(), onDeleted);

  return (
    <>
      <IconButton
        icon="trash-outline"
        tone="default"
        label={t('photos.delete.action')}
        disabled={disabled}
        onPress={() => deletion.openDialog(photo.id)}
      />
      <ConfirmDialog
        {...deletion.dialog}
        destructive
        title={t('photos.delete.title')}
        message={t(
          `photos.delete.${photo.markedPath ? 'markedMessage' : 'message'}`,
        )}
        confirmLabel={t('common.actions.delete')}
      />
    </>
  );
}
