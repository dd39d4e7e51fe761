import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing, typography } from '../../theme/tokens';
import { AppTextInput } from '../ui/AppTextInput';
import { InlineError } from '../ui/InlineError';
import type { NoteFieldProps } from '../visit/VisitNotesCard';

interface ItemNoteFieldProps extends NoteFieldProps {
  itemLabel: string;
}

export function ItemNoteField({
  itemLabel,
  error,
  ...inputProps
}: ItemNoteFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppTextInput
        {...inputProps}
        multiline
        label={t('visits.issue.note', { label: itemLabel })}
        placeholder={t('visits.issue.notePlaceholder')}
        accessibilityHint={error}
        style={styles.input}
      />
      <InlineError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs, marginBottom: spacing.sm },
  input: {
    ...typography.detail,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
}));
