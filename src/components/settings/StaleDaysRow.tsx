import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STALE_DAYS_RANGE } from '../../domain/limits';
import { parseStaleDays } from '../../domain/settingsInput';
import { spacing } from '../../theme/tokens';
import { useFontScale } from '../../theme/useFontScale';
import { InlineError } from '../ui/InlineError';
import { ListRow } from '../ui/ListRow';
import { TextField } from '../ui/TextField';

/** Fits "365 days". */
const TEXT_WIDTH = 64;

interface StaleDaysRowProps {
  /** Read once, on mount. */
  initialDays: number;
  onChange: (staleDays: number) => void;
}

export function StaleDaysRow({ initialDays, onChange }: StaleDaysRowProps) {
  const { t } = useTranslation();
  const width = TEXT_WIDTH * useFontScale() + 3 * spacing.md;
  const [text, setText] = useState(String(initialDays));
  const daysBeforeEdit = useRef(initialDays);
  const typedDays = parseStaleDays(text);

  // Typing "400" passes through 4 and 40, so invalid text puts the earlier value back.
  function changeText(nextText: string) {
    setText(nextText);
    onChange(parseStaleDays(nextText) ?? daysBeforeEdit.current);
  }

  function endEdit() {
    if (typedDays !== null) {
      daysBeforeEdit.current = typedDays;
      setText(String(typedDays));
    }
  }

  return (
    <View>
      <ListRow
        icon="time-outline"
        title={t('settings.staleDays')}
        trailing={
          <TextField
            hideLabel
            selectTextOnFocus
            label={t('settings.staleDays')}
            suffix={t('settings.daysUnit', { count: typedDays ?? 0 })}
            inputMode="numeric"
            returnKeyType="done"
            value={text}
            onChangeText={changeText}
            onBlur={endEdit}
            style={[styles.field, { width }]}
          />
        }
      />
      {typedDays === null && (
        <View style={styles.error}>
          <InlineError
            message={t('common.validation.staleDays', STALE_DAYS_RANGE)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginVertical: spacing.xs, marginEnd: spacing.xs },
  error: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
