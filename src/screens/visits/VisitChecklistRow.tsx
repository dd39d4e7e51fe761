import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChecklistRow } from '../../components/checklist/ChecklistRow';
import { ItemNoteField } from '../../components/checklist/ItemNoteField';
import { useSnackbar } from '../../components/ui/SnackbarProvider';
import { canUnflag, getIssueStatus } from '../../domain/issues';
import type { ChecklistEntry } from '../../domain/summaries';
import { useChecklistItem, useItemNote } from '../../hooks/useChecklistItem';
import { isolateText } from '../../i18n/bidi';
import { describeError } from '../../i18n/describeError';
import type { AddPhotos } from './useAddPhotos';
import { ItemThumbnails } from './VisitPhotoRows';
import type { PhotoCell } from './visitRows';

function ItemNote({ entry }: { entry: ChecklistEntry }) {
  return <ItemNoteField {...useItemNote(entry)} itemLabel={entry.label} />;
}

interface VisitChecklistRowProps {
  entry: ChecklistEntry;
  visitNumber: number;
  isFirst: boolean;
  /** The item's photos, when it has any. */
  cells?: PhotoCell[];
  addPhotos: AddPhotos;
}

export const VisitChecklistRow = memo(function VisitChecklistRowContent({
  entry,
  visitNumber,
  isFirst,
  cells,
  addPhotos,
}: VisitChecklistRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();

  function reportFailure(error: unknown) {
    showSnackbar({
      message: t('visits.checklist.changeNotSaved', {
        label: isolateText(entry.label),
        cause: describeError(error, t),
      }),
    });
  }

  const item = useChecklistItem(entry, error => {
    // While the screen is open, its banner reports the failure.
    if (!navigation.isFocused()) {
      reportFailure(error);
    }
  });
  const issue = getIssueStatus(entry, item.done, visitNumber);
  const unflag = canUnflag(entry)
    ? () => item.unflag().catch(reportFailure)
    : undefined;

  return (
    <ChecklistRow
      label={entry.label}
      done={item.done}
      isFirst={isFirst}
      issue={issue}
      noteField={(issue !== null || item.hasNote) && <ItemNote entry={entry} />}
      thumbnails={cells && <ItemThumbnails cells={cells} />}
      onToggleDone={item.toggleDone}
      onToggleFlag={issue ? unflag : item.flag}
      onTakePhoto={() => addPhotos('camera', entry.id)}
    />
  );
});
