import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DateTimeInputProps } from '../dateTimeInput';

/**
 * The picker edits a shifted date in GMT. Its own offset option is deprecated,
 * and iOS ignores an offset of 0.
 */
function getPickerOptions({
  mode,
  value,
  maximumDate,
  utcOffsetMinutes,
  onChange,
}: DateTimeInputProps) {
  return {
    mode,
    timeZoneName: 'GMT',
    value: addMinutes(value, utcOffsetMinutes),
    maximumDate: addMinutes(maximumDate, utcOffsetMinutes),
    onValueChange: (_event: unknown, shiftedDate: Date) =>
      onChange(subMinutes(shiftedDate, utcOffsetMinutes)),
  };
}

/** The library's component reopens the dialog whenever a callback prop changes. */
function AndroidDialog(props: DateTimeInputProps) {
  const { mode } = props;
  const getOptions = useEffectEvent(() => getPickerOptions(props));
  const close = useEffectEvent(props.onClose);

  useEffect(() => {
    let isOpen = true;
    function handleClose() {
      if (isOpen) {
        isOpen = false;
        close();
      }
    }
    DateTimePickerAndroid.open({
      ...getOptions(),
      onValueChange(event, shiftedDate) {
        getOptions().onValueChange(event, shiftedDate);
        handleClose();
      },
      onDismiss: handleClose,
      onError: handleClose,
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(mode).catch(console.warn);
      }
    };
  }, [mode]);

  return null;
}

export function NativeDateTimeInput(props: DateTimeInputProps) {
  if (Platform.OS === 'android') {
    return <AndroidDialog {...props} />;
  }
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      display="spinner"
      // A Saudi locale defaults to the Hijri calendar and Arabic-Indic digits.
      locale={`${props.language}@calendar=gregorian;numbers=latn`}
      accessibilityLabel={props.accessibilityLabel}
    />
  );
}
