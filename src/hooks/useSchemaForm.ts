import { zodResolver } from '@hookform/resolvers/zod';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { createInputErrorMap } from '../i18n/describeError';

/** A form that validates on every change, with messages in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
) {
  const { t } = useTranslation();
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: createInputErrorMap(t) }),
    defaultValues,
    mode: 'onChange',
  });
}
