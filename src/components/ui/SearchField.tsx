import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/tokens';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  forceLtr?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  forceLtr,
  onChangeText,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[layout.row, styles.frame, isFocused && styles.focused]}>
      <Icon name="search" tone="muted" />
      <AppTextInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        forceLtr={forceLtr}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={layout.fill}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('ui.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  frame: {
    paddingStart: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  focused: { borderColor: tones.primary.fill },
}));
