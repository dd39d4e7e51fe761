import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import { describeInputError } from '../i18n/describeError';
import type { AppRuntime } from '../runtime';
import { useVisitEdits } from './useVisitEdits';
import { useVisitEditWriter } from './useVisitEditWriter';

interface AutosavedTextOptions<Value> {
  /** The visit or checklist item that the text belongs to. */
  recordId: string;
  /** Shown until the user types. */
  storedText: string | null;
  schema: z.ZodType<Value, string>;
  write(runtime: AppRuntime, value: Value): Promise<Date>;
}

/** The props of a field of Visit Detail that is written after a pause and on blur. Invalid text is kept but not written. */
export function useAutosavedText<Value>({
  recordId,
  storedText,
  schema,
  write,
}: AutosavedTextOptions<Value>) {
  const { t } = useTranslation();
  const { autosave } = useRuntime();
  const edits = useVisitEdits();
  const writeEdit = useVisitEditWriter();
  const typedText = useStore(edits.state, state => state.texts.get(recordId));
  const value = typedText?.text ?? storedText ?? '';

  function onChangeText(text: string) {
    const result = schema.safeParse(text);
    edits.setText(recordId, { text, isValid: result.success });
    if (result.success) {
      autosave.setDraft(recordId, {
        text,
        write: () => writeEdit(runtime => write(runtime, result.data)),
      });
    }
  }

  return {
    value,
    error: describeInputError(schema, value, t),
    onChangeText,
    onBlur: () => void autosave.flushDrafts(),
  };
}
