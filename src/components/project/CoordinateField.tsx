import type { Control } from 'react-hook-form';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Axis } from '../../domain/coordinateInput';
import {
  isSingleKeystroke,
  parseCoordinatePair,
} from '../../domain/coordinateInput';
import type { Coordinates } from '../../domain/coordinates';
import type { ProjectFields, ProjectInput } from '../../domain/projectInput';
import type { TextFieldProps } from '../ui/TextField';
import { TextField } from '../ui/TextField';

/** Android's `numeric` pad has a minus sign and a decimal point; the iOS one has no minus sign. */
const KEYBOARD_TYPE = Platform.select<TextFieldProps['keyboardType']>({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

interface CoordinateFieldProps extends Pick<
  TextFieldProps,
  'enterKeyHint' | 'onNext' | 'style'
> {
  control: Control<ProjectInput, unknown, ProjectFields>;
  axis: Axis;
  onEdit: () => void;
  /** The text holds both coordinates. */
  onPair: (coordinates: Coordinates) => void;
}

export function CoordinateField({
  control,
  axis,
  onEdit,
  onPair,
  ...fieldProps
}: CoordinateFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: `coordinates.${axis}`,
    rules: { deps: ['coordinates.lat', 'coordinates.lng'] },
  });

  function changeText(text: string) {
    onEdit();
    // A pair that is being typed is incomplete, so it is split only on blur.
    const pair = isSingleKeystroke(field.value, text)
      ? null
      : parseCoordinatePair(text);
    if (pair) {
      onPair(pair);
    } else {
      field.onChange(text);
    }
  }

  function splitTypedPair() {
    field.onBlur();
    const pair = parseCoordinatePair(field.value);
    if (pair) {
      onPair(pair);
    }
  }

  return (
    <TextField
      {...fieldProps}
      forceLtr
      ref={field.ref}
      label={t(`projects.form.${axis}`)}
      value={field.value}
      error={fieldState.error?.message}
      keyboardType={KEYBOARD_TYPE}
      autoCorrect={false}
      onChangeText={changeText}
      onBlur={splitTypedPair}
    />
  );
}
