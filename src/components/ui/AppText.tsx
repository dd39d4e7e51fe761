import type { TextProps } from 'react-native';
import { StyleSheet, Text } from 'react-native';
import type { Direction } from '../../i18n/language';
import { useLanguage } from '../../i18n/useLanguage';
import type { TextTone } from '../../theme/textTone';
import { getTextColor } from '../../theme/textTone';
import type { FontWeight, TextVariant } from '../../theme/tokens';
import { fontFamilies, MAX_FONT_SCALE, typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  weight?: FontWeight;
  centered?: boolean;
  /** Defaults to the direction of the interface. */
  direction?: Direction;
}

/** Interface text. Use `UserText` for a name and `Paragraphs` for a note that the user typed. */
export function AppText({
  variant = 'body',
  tone = 'default',
  weight,
  centered,
  direction,
  style,
  ...textProps
}: AppTextProps) {
  const theme = useTheme();
  const interfaceDirection = useLanguage().direction;
  // Without `textAlign`, Android aligns to the start of the layout, and iOS to the start of `writingDirection`.
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        {
          color: getTextColor(theme, tone),
          writingDirection: direction ?? interfaceDirection,
        },
        weight && { fontFamily: fontFamilies[weight] },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
