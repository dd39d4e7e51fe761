import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { itemLabelInputSchema } from '../../domain/visitInput';
import { describeInputError } from '../../i18n/describeError';
import { spacing, targetSizes } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import { UserText } from '../ui/UserText';

interface ItemLabelFieldProps {
  initialText: string;
  /** What else the item holds, such as "Issue · 2 photos". */
  detail?: string;
  onChangeText: (text: string) => void;
  onBlur?: (text: string) => void;
}

/** Text that becomes an input when tapped, because hundreds of inputs are slow to mount. */
export function ItemLabelField({
  initialText,
  detail,
  onChangeText,
  onBlur,
}: ItemLabelFieldProps) {
  const { t } = useTranslation();
  // The sortable list passes new props one render late, which would move the caret.
  const [value, setValue] = useState(initialText);
  const [isEditing, setIsEditing] = useState(false);
  const error = describeInputError(itemLabelInputSchema, value, t);

  if (isEditing || error) {
    return (
      <TextField
        hideLabel
        multiline
        autoFocus={isEditing}
        label={t('visitTypes.items.label')}
        returnKeyType="done"
        blurOnSubmit
        value={value}
        error={error}
        onChangeText={text => {
          setValue(text);
          onChangeText(text);
        }}
        onFocus={() => setIsEditing(true)}
        onBlur={() => {
          setIsEditing(false);
          onBlur?.(value);
        }}
        style={styles.field}
      />
    );
  }
  return (
    <Touchable
      accessibilityHint={t('visitTypes.items.renameHint')}
      onPress={() => setIsEditing(true)}
      style={styles.label}
    >
      <UserText>{value}</UserText>
      {detail ? (
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.xs },
  label: {
    justifyContent: 'center',
    minHeight: targetSizes.large,
    paddingVertical: spacing.sm,
  },
});
