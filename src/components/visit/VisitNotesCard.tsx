import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing, typography } from '../../theme/tokens';
import { useFontScale } from '../../theme/useFontScale';
import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { Card } from '../ui/Card';
import { InlineError } from '../ui/InlineError';
import { ShowMoreButton } from '../ui/ShowMoreButton';

export interface NoteFieldProps {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

const MAX_EXPANDED_LENGTH = 600;
const COLLAPSED_LINE_COUNT = 6;

/** Long notes start collapsed, so that they do not push the checklist out of reach. */
export function VisitNotesCard({
  error,
  onBlur,
  ...inputProps
}: NoteFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isCollapsed, setIsCollapsed] = useState(
    inputProps.value.length > MAX_EXPANDED_LENGTH,
  );
  const maxHeight =
    COLLAPSED_LINE_COUNT * typography.body.lineHeight * useFontScale();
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
        <View style={isCollapsed && [styles.collapsed, { maxHeight }]}>
          <AppTextInput
            {...inputProps}
            multiline
            label={t('visits.notes.label')}
            placeholder={t('visits.notes.placeholder')}
            accessibilityHint={error}
            onFocus={() => {
              setIsFocused(true);
              setIsCollapsed(false);
            }}
            onBlur={() => {
              setIsFocused(false);
              onBlur();
            }}
          />
        </View>
        {isCollapsed && (
          <ShowMoreButton onPress={() => setIsCollapsed(false)} />
        )}
      </Card>
      <InlineError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  field: { gap: spacing.xs },
  collapsed: { overflow: 'hidden' },
  focused: { borderColor: tones.primary.fill },
  invalid: { borderColor: tones.danger.fill },
}));
