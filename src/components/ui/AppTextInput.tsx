import type { Ref } from 'react';
import type { TextInputProps, TextStyle } from 'react-native';
import { TextInput } from 'react-native';
import { detectDirection } from '../../i18n/bidi';
import type { Direction } from '../../i18n/language';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_FONT_SCALE, targetSizes, typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface AppTextInputProps extends Omit<
  TextInputProps,
  'maxLength' | 'defaultValue'
> {
  /** The accessible name. */
  label: string;
  value: string;
  /** For codes, phone numbers, emails and coordinates. */
  forceLtr?: boolean;
  ref?: Ref<TextInput>;
}

// Unlike Text, TextInput does not mirror `textAlign` in a right-to-left layout.
const START_EDGES = { ltr: 'left', rtl: 'right' } as const;

/** An input with no frame or visible label. A multiline one grows with its text. */
export function AppTextInput({
  label,
  forceLtr = false,
  style,
  ...inputProps
}: AppTextInputProps) {
  const styles = useStyles();
  const { colors, tones, scheme } = useTheme();
  const interfaceDirection = useLanguage().direction;
  const { value, multiline } = inputProps;

  const textDirection: Direction = forceLtr
    ? 'ltr'
    : (detectDirection(value) ?? interfaceDirection);
  const lineStyle: TextStyle = {
    direction: textDirection,
    writingDirection: textDirection,
    textAlign: START_EDGES[interfaceDirection],
  };
  // With no direction set, the platform gives each paragraph the direction of its content.
  const hasParagraphs = multiline && value !== '';

  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={tones.primary.fill}
      keyboardAppearance={scheme}
      scrollEnabled={multiline ? false : undefined}
      {...inputProps}
      style={[
        styles.input,
        !hasParagraphs && lineStyle,
        multiline && styles.multiline,
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A `lineHeight` pushes single-line text off centre on iOS.
  input: {
    minWidth: 0,
    minHeight: targetSizes.min,
    paddingHorizontal: 0,
    paddingVertical: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
