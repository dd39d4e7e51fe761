import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { invalidateRecords } from '../context/recordQueries';
import { useRuntime } from '../context/RuntimeContext';
import type { ChecklistItem } from '../domain/entities';
import { normalizeLine } from '../domain/text';
import { itemLabelInputSchema } from '../domain/visitInput';
import { renameChecklistItem } from '../usecases/checklist/editItem';

/** The props of the field that renames `item`. Invalid text is shown but not written. */
export function useAutosavedLabel(item: ChecklistItem) {
  const runtime = useRuntime();
  const { autosave } = runtime;
  const queryClient = useQueryClient();
  const draftKey = `label:${item.id}`;
  const initialText = autosave.getDraftTexts().get(draftKey) ?? item.label;
  const textBeforeEdit = useRef(initialText);

  useEffect(() => () => void autosave.flushDrafts(), [autosave]);

  function onChangeText(text: string) {
    // Erasing a label letter by letter would otherwise leave its first letter stored.
    const draftText = normalizeLine(text) || textBeforeEdit.current;
    const { data: label } = itemLabelInputSchema.safeParse(draftText);
    if (label) {
      autosave.setDraft(draftKey, {
        text: label,
        async write() {
          await renameChecklistItem(runtime, item, label);
          void invalidateRecords(queryClient);
        },
      });
    }
  }

  function onBlur(text: string) {
    if (itemLabelInputSchema.safeParse(text).success) {
      textBeforeEdit.current = text;
    }
    void autosave.flushDrafts();
  }

  return { initialText, onChangeText, onBlur };
}
