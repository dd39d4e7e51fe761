import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { radii, spacing, targetSizes } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { Button } from '../ui/Button';
import { CHECKBOX_SIZE } from '../ui/CheckboxMark';
import { Icon } from '../ui/Icon';
import { InlineError } from '../ui/InlineError';
import { Touchable } from '../ui/Touchable';

interface AddItemRowProps {
  value: string;
  error?: string;
  isChecklistEmpty: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => unknown;
}

/** The last row of the checklist's card: a button that turns into a field, which stays open for the next item. */
export function AddItemRow({
  value,
  error,
  isChecklistEmpty,
  onChangeText,
  onSubmit,
}: AddItemRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  const icon = (
    <View style={styles.icon}>
      <Icon name="add" size="lg" tone="primary" />
    </View>
  );

  return (
    <View style={[styles.row, isChecklistEmpty && styles.only]}>
      {isChecklistEmpty && (
        <AppText variant="detail" tone="muted" style={styles.empty}>
          {t('visits.checklist.empty')}
        </AppText>
      )}
      {isEditing || value !== '' ? (
        <View style={styles.line}>
          {icon}
          <AppTextInput
            autoFocus={isEditing}
            label={t('visitTypes.items.newItem')}
            placeholder={t('visits.checklist.newItemPlaceholder')}
            accessibilityHint={error}
            value={value}
            returnKeyType="next"
            blurOnSubmit={false}
            onChangeText={onChangeText}
            onSubmitEditing={
              value === '' ? () => setIsEditing(false) : onSubmit
            }
            onFocus={() => setIsEditing(true)}
            onBlur={() => setIsEditing(false)}
            style={layout.fill}
          />
          <Button
            variant="link"
            label={t('common.actions.add')}
            disabled={value.trim() === ''}
            onPress={onSubmit}
          />
        </View>
      ) : (
        <Touchable
          aria-label={t('visitTypes.items.add')}
          onPress={() => setIsEditing(true)}
          style={styles.line}
        >
          {icon}
          <AppText variant="label" tone="primary">
            {t('visitTypes.items.add')}
          </AppText>
        </Touchable>
      )}
      {error !== undefined && (
        <View style={styles.error}>
          <InlineError message={error} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomStartRadius: radii.md,
    borderBottomEndRadius: radii.md,
  },
  only: { borderRadius: radii.md },
  empty: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSizes.large,
    paddingHorizontal: spacing.md,
  },
  icon: { width: CHECKBOX_SIZE, alignItems: 'center' },
  error: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
