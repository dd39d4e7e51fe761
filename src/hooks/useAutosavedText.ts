import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { invalidateRecords } from '../context/recordQueries';
import { useRuntime } from '../context/RuntimeContext';
import { createInputErrorMap } from '../i18n/describeError';
import type { AppRuntime } from '../runtime';
import type { SaveStatus } from '../usecases/autosave/autosave';

interface AutosavedTextOptions<Value> {
  /** Identifies the field across screens, such as `visitNotes:<id>`. */
  key: string;
  /** Read once, on mount. */
  storedText: string | null;
  schema: z.ZodType<Value, string>;
  write(runtime: AppRuntime, value: Value): Promise<void>;
}

/** The props of a text field that is written after a pause, on blur and on unmount. Invalid text is not written. */
export function useAutosavedText<Value>({
  key,
  storedText,
  schema,
  write,
}: AutosavedTextOptions<Value>) {
  const runtime = useRuntime();
  const { autosave } = runtime;
  const queryClient = useQueryClient();
  const { t } = useTranslation();
  const [value, setValue] = useState(
    () => autosave.getDraftText(key) ?? storedText ?? '',
  );
  const [error, setError] = useState<string>();

  useEffect(() => () => void autosave.flush(), [autosave]);
  useEffect(
    () => (error ? autosave.markInvalid(key) : undefined),
    [autosave, key, error],
  );

  function onChangeText(text: string) {
    const result = schema.safeParse(text, { error: createInputErrorMap(t) });
    setValue(text);
    setError(result.error?.issues[0]?.message);
    if (result.success) {
      autosave.setDraft(key, {
        text,
        async write() {
          await write(runtime, result.data);
          void invalidateRecords(queryClient);
        },
      });
    }
  }

  return { value, error, onChangeText, onBlur: () => void autosave.flush() };
}

/** Whether all typed text is stored. */
export function useAutosaveStatus(): SaveStatus {
  return useStore(useRuntime().autosave.state, state => state.status);
}

/** `error` is null unless the latest write of typed text failed. */
export function useAutosaveFailure() {
  const { autosave } = useRuntime();
  const error = useStore(autosave.state, state => state.error);
  return { error, retry: autosave.flush };
}
