import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { Card } from '../ui/Card';
import { InlineError } from '../ui/InlineError';

export interface NoteFieldProps {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

export function VisitNotesCard({
  error,
  onBlur,
  ...inputProps
}: NoteFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Card
        style={[
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        <AppText variant="caption" weight="semibold" tone="muted">
          {t('visits.notes.label')}
        </AppText>
        <AppTextInput
          {...inputProps}
          multiline
          label={t('visits.notes.label')}
          placeholder={t('visits.notes.placeholder')}
          accessibilityHint={error}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
        />
      </Card>
      <InlineError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  field: { gap: spacing.xs },
  focused: { borderColor: tones.primary.fill },
  invalid: { borderColor: tones.danger.fill },
}));
