import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createRemovalSnackbar } from '../../../components/checklistEditor/createRemovalSnackbar';
import { useSnackbar } from '../../../components/ui/SnackbarProvider';
import type { EditableEntry } from '../../../domain/checklistEdit';
import { isPlainItem } from '../../../domain/checklistEdit';
import {
  useMoveChecklistItem,
  useRemoveChecklistItem,
  useRestoreChecklistItem,
} from '../../../hooks/useChecklistEdit';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { describeError } from '../../../i18n/describeError';

function useFailureSnackbar() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return useCallback(
    (error: unknown) => {
      showSnackbar({
        message: t('common.changeNotSaved', {
          cause: describeError(error, t),
        }),
      });
    },
    [showSnackbar, t],
  );
}

/** `pendingMove` is shown until it is stored, so a failed write puts the row back. */
export function useEntryMove(visitId: string) {
  const showFailure = useFailureSnackbar();
  const { mutateAsync: moveEntry } = useMoveChecklistItem(visitId);
  const [pendingMove, setPendingMove] = useState<{
    itemId: string;
    toIndex: number;
  } | null>(null);

  const onMove = useCallback(
    async (itemId: string, toIndex: number) => {
      const move = { itemId, toIndex };
      setPendingMove(move);
      await moveEntry(move).catch(showFailure);
      setPendingMove(current => (current === move ? null : current));
    },
    [moveEntry, showFailure],
  );

  return { pendingMove, onMove };
}

/** Removes a plain item at once and offers Undo; any other waits for `dialog`. */
export function useEntryRemoval() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const showFailure = useFailureSnackbar();
  const { mutateAsync: removeEntry } = useRemoveChecklistItem();
  const { mutateAsync: restoreEntry } = useRestoreChecklistItem();
  const { input, openDialog, dialog } = useConfirmation(
    useRemoveChecklistItem(),
  );

  const onRemove = useCallback(
    async (entry: EditableEntry) => {
      if (!isPlainItem(entry)) {
        openDialog(entry);
        return;
      }
      try {
        const removed = await removeEntry(entry);
        const undoRemoval = () => restoreEntry(removed).catch(showFailure);
        showSnackbar(createRemovalSnackbar(removed.item.label, undoRemoval, t));
      } catch (error) {
        showFailure(error);
      }
    },
    [openDialog, removeEntry, restoreEntry, showFailure, showSnackbar, t],
  );

  return {
    onRemove,
    /** The props of RemoveItemDialog. */
    dialog: { ...dialog, entry: input },
  };
}
