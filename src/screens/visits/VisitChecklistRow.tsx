import { memo } from 'react';
import { ChecklistRow } from '../../components/checklist/ChecklistRow';
import { ItemNoteField } from '../../components/checklist/ItemNoteField';
import { canUnflag, getIssueStatus } from '../../domain/issues';
import type { ChecklistEntry } from '../../domain/summaries';
import { useChecklistItem, useItemNote } from '../../hooks/useChecklistItem';
import type { AddPhotos } from './useAddPhotos';
import { useItemFailureSnackbar } from './useItemFailureSnackbar';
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
  const { showFailure, showFailureIfUnfocused } = useItemFailureSnackbar();
  const item = useChecklistItem(entry, error =>
    showFailureIfUnfocused(entry.label, error),
  );
  const issue = getIssueStatus(entry, item.done, visitNumber);
  const unflag = canUnflag(entry)
    ? () => item.unflag().catch(error => showFailure(entry.label, error))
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
