import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, typography } from '../../theme/tokens';
import { AppTextInput } from '../ui/AppTextInput';
import { InlineError } from '../ui/InlineError';
import type { NoteFieldProps } from '../visit/VisitNotesCard';

interface ItemNoteFieldProps extends NoteFieldProps {
  itemLabel: string;
}

/** It has no frame, so a written note reads as part of its row. */
export function ItemNoteField({
  itemLabel,
  error,
  ...inputProps
}: ItemNoteFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppTextInput
        {...inputProps}
        multiline
        label={t('visits.issue.note', { label: itemLabel })}
        placeholder={t('visits.issue.notePlaceholder')}
        accessibilityHint={error}
        style={typography.detail}
      />
      <InlineError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The label's touch target is taller than its text, so the note moves up to sit under it.
  field: { marginTop: -spacing.sm, marginBottom: spacing.xs },
});
