import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useController } from 'react-hook-form';
import type { TextFieldProps } from './TextField';
import { TextField } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null | undefined>;
  /** Hides the error until the field is left or the form submitted: for values that are invalid while half typed. */
  deferError?: boolean;
  /** Rewrites the text as it is typed. It must keep the length, or the cursor jumps. */
  transformText?: (text: string) => string;
}

/** A `TextField` bound to a form. Move to it with the form's `setFocus(name)`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  deferError = false,
  transformText = text => text,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState, formState } = useController({ control, name });
  const isErrorHidden =
    deferError && !fieldState.isTouched && !formState.isSubmitted;
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={text => field.onChange(transformText(text))}
      onBlur={field.onBlur}
      error={isErrorHidden ? undefined : fieldState.error?.message}
    />
  );
}
