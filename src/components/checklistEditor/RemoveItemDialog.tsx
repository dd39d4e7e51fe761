import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { EditableEntry } from '../../domain/checklistEdit';
import { getIssueRemovalEffects } from '../../domain/issues';
import { isolateText } from '../../i18n/bidi';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import type { ConfirmationProps } from '../ui/ConfirmDialog';

interface RemoveItemDialogProps extends ConfirmationProps {
  /** Undefined while the dialog is closed. */
  entry: EditableEntry | undefined;
}

function describeIssueEffect(entry: EditableEntry, t: TFunction): string {
  const { reopenedCount, removedCount } = getIssueRemovalEffects([entry]);
  if (removedCount > 0) {
    return t('visitTypes.checklistEdit.issueDisappears');
  }
  return reopenedCount > 0
    ? t('visitTypes.checklistEdit.issueReopens')
    : t('visitTypes.checklistEdit.issueStays');
}

function describeRemoval(entry: EditableEntry, t: TFunction): string {
  return [
    entry.issueId && describeIssueEffect(entry, t),
    entry.note && t('visitTypes.checklistEdit.noteDeleted'),
    entry.photoCount > 0 &&
      t('visitTypes.checklistEdit.photosStay', { count: entry.photoCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Confirms the removal of an item that has an issue, a note or photos. */
export function RemoveItemDialog({
  entry,
  ...dialogProps
}: RemoveItemDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      destructive

      title={t('visitTypes.checklistEdit.removeTitle', {
        label: isolateText(entry?.label ?? ''),
      })}
      message={entry && describeRemoval(entry, t)}
      confirmLabel={t('common.actions.remove')}
    />
  );
}
