import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { radii, spacing, targetSizes } from '../../theme/tokens';
import { AppText } from './AppText';
import type { AppTextInputProps } from './AppTextInput';
import { AppTextInput } from './AppTextInput';
import { InlineError } from './InlineError';

export interface TextFieldProps extends Omit<AppTextInputProps, 'style'> {
  required?: boolean;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** A unit after the value, such as "days". */
  suffix?: string;
  /** Makes the return key "Next", which calls it and keeps the keyboard open. */
  onNext?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  required = false,
  hideLabel = false,
  hint,
  error,
  suffix,
  onNext,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const nextKeyProps =
    onNext &&
    ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => onNext(),
    } as const);

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <View style={layout.row}>
          <AppText variant="label" style={layout.shrink}>
            {inputProps.label}
          </AppText>
          {required && (
            <AppText variant="caption" tone="muted">
              {t('ui.required')}
            </AppText>
          )}
        </View>
      )}
      <View
        style={[
          styles.frame,
          inputProps.multiline && !hideLabel && styles.tall,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <AppTextInput
          accessibilityHint={error ?? hint}
          {...nextKeyProps}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix !== undefined && (
          <AppText variant="detail" tone="muted" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
      </View>
      <InlineError message={error} />
      {hint !== undefined && !error && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    minHeight: targetSizes.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  tall: { minHeight: 2 * targetSizes.field },
  focused: {
    borderColor: tones.primary.fill,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: tones.primary.fill,
  },
  invalid: { borderColor: tones.danger.fill, outlineColor: tones.danger.fill },
  input: { flex: 1, paddingHorizontal: spacing.md },
  multiline: { paddingVertical: spacing.md },
  suffix: { alignSelf: 'center', paddingEnd: spacing.md },
}));
