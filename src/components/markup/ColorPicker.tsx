import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MarkupColor } from '../../domain/strokes';
import { fixedColors, markupColors } from '../../theme/colors';
import { radii, targetSizes } from '../../theme/tokens';
import { Touchable } from '../ui/Touchable';

const COLORS: MarkupColor[] = ['red', 'yellow', 'blue'];

interface ColorPickerProps {
  value: MarkupColor;
  disabled: boolean;
  onChange: (color: MarkupColor) => void;
}

export function ColorPicker({ value, disabled, onChange }: ColorPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('photos.color')} style={styles.row}>
      {COLORS.map(color => (
        <Touchable
          key={color}
          repeatable
          role="radio"
          aria-label={t(`photos.colors.${color}`)}
          aria-checked={color === value}
          disabled={disabled}
          onPress={() => onChange(color)}
          style={[styles.ring, color === value && styles.selected]}
        >
          <View
            style={[styles.swatch, { backgroundColor: markupColors[color] }]}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexGrow: 1, gap: 2 },
  ring: {
    width: targetSizes.min,
    height: targetSizes.min,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  selected: { borderColor: fixedColors.onPhoto },
  swatch: { flex: 1, borderRadius: radii.pill },
});
