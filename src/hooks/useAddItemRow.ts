import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { itemLabelInputSchema } from '../domain/visitInput';
import { describeError, describeInputError } from '../i18n/describeError';
import { useAddChecklistItem } from './useChecklistEdit';
import { useVisitEdits } from './useVisitEdits';

/** The label being typed under Visit Detail's checklist. It is kept in the screen's edits, because its row can unmount. */
export function useAddItemRow(
  visitId: string,
  onError: (label: string, error: unknown) => void,
) {
  const { t } = useTranslation();
  const { state } = useVisitEdits();
  const value = useStore(state, ({ newItemLabel }) => newItemLabel);
  const [submitError, setSubmitError] = useState<string>();
  const { mutateAsync: addItem } = useAddChecklistItem(visitId);
  const isBlank = value.trim() === '';

  function onChangeText(newItemLabel: string) {
    setSubmitError(undefined);
    state.setState({ newItemLabel });
  }

  /** Resolves to whether an item was added. */
  async function submitLabel(): Promise<boolean> {
    const result = itemLabelInputSchema.safeParse(value);
    if (!result.success) {
      return false;
    }
    // The field clears at once, so the next label can be typed during the write.
    onChangeText('');
    try {
      await addItem(result.data);
      return true;
    } catch (error) {
      onChangeText(`${value} ${state.getState().newItemLabel}`.trim());
      setSubmitError(describeError(error, t));
      onError(result.data, error);
      return false;
    }
  }

  const inputError = isBlank
    ? undefined
    : describeInputError(itemLabelInputSchema, value, t);
  return { value, error: inputError ?? submitError, onChangeText, submitLabel };
}
