import { useTranslation } from 'react-i18next';
import { ChecklistEditor } from '../../../components/checklistEditor/ChecklistEditor';
import { RemoveItemDialog } from '../../../components/checklistEditor/RemoveItemDialog';
import { Button } from '../../../components/ui/Button';
import { DiscardDialog } from '../../../components/ui/DiscardDialog';
import { Footer } from '../../../components/ui/Footer';
import { moveItem } from '../../../domain/arrays';
import type { EditableEntry } from '../../../domain/checklistEdit';
import { useAddChecklistItem } from '../../../hooks/useChecklistEdit';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useNewItemField } from '../../../hooks/useNewItemField';
import { useItemFailureSnackbar } from '../useItemFailureSnackbar';
import { EntryLabel } from './EntryLabel';
import { useEntryMove, useEntryRemoval } from './useEntryActions';

interface ChecklistEditFormProps {
  visitId: string;
  entries: EditableEntry[];
}

function renderLabel(entry: EditableEntry) {
  return <EntryLabel entry={entry} />;
}

export function ChecklistEditForm({
  visitId,
  entries,
}: ChecklistEditFormProps) {
  const { t } = useTranslation();

  const addEntry = useAddChecklistItem(visitId);
  const { pendingMove, onMove } = useEntryMove(visitId);
  const removal = useEntryRemoval();
  const newItem = useNewItemField(entries.length);
  const { showFailureIfUnfocused } = useItemFailureSnackbar();
  const leaveGuard = useLeaveGuard(newItem.hasText);

  /** Resolves to whether the typed item was stored. */
  async function addItem(): Promise<boolean> {
    const label = newItem.parseLabel();
    if (label === null) {
      return false;
    }
    // Cleared first, so that the next item can be typed during the write.
    newItem.setText('');
    try {
      await addEntry.mutateAsync(label);
      return true;
    } catch (error) {
      newItem.restoreLabel(label, error);
      showFailureIfUnfocused(label, error);
      return false;
    }
  }

  async function finishEditing() {
    if (!newItem.hasText || (await addItem())) {
      leaveGuard.leaveScreen();
    }
  }

  return (
    <>
      <ChecklistEditor
        items={
          pendingMove
            ? moveItem(entries, pendingMove.itemId, pendingMove.toIndex)
            : entries
        }
        emptyMessage={t('visitTypes.checklistEdit.empty')}
        renderLabel={renderLabel}
        onMove={onMove}
        onRemove={removal.onRemove}
        newItemField={newItem.fieldProps}
        onAdd={addItem}
        footer={
          <Footer>
            <Button
              icon="checkmark"
              label={t('common.actions.done')}
              onPress={finishEditing}
            />
          </Footer>
        }
      />
      <RemoveItemDialog {...removal.dialog} />
      <DiscardDialog
        {...leaveGuard.dialog}
        message={t('visits.unstoredText.newItem')}
      />
    </>
  );
}
