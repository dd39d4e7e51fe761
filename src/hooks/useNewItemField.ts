import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { VISIT_LIMITS } from '../domain/limits';
import { normalizeLine } from '../domain/text';
import { itemLabelInputSchema } from '../domain/visitInput';
import { describeError, describeInputError } from '../i18n/describeError';

/** The field that adds an item to a checklist of `itemCount` items. */
export function useNewItemField(itemCount: number) {
  const { t } = useTranslation();
  const ref = useRef<TextInput>(null);
  const [value, setValue] = useState('');
  const [error, setError] = useState<string>();
  const hasText = normalizeLine(value) !== '';

  function setText(text: string) {
    setValue(text);
    setError(undefined);
  }

  /** Puts back a label whose write failed, before any text typed since. */
  function restoreLabel(label: string, writeError: unknown) {
    setValue(typedText => `${label} ${typedText}`.trim());
    setError(describeError(writeError, t));
  }

  function focusInput() {
    ref.current?.focus();
  }

  /** The typed label, or null after showing why it cannot be added. */
  function parseLabel(): string | null {
    if (!hasText) {
      focusInput();
      return null;
    }
    const limit = VISIT_LIMITS.checklistItems;
    if (itemCount >= limit) {
      setError(t('visitTypes.items.limit', { limit }));
      return null;
    }
    setError(describeInputError(itemLabelInputSchema, value, t));
    return itemLabelInputSchema.safeParse(value).data ?? null;
  }

  return {
    hasText,
    setText,
    restoreLabel,
    focusInput,
    parseLabel,
    fieldProps: { ref, value, error, onChangeText: setText },
  };
}
