import type { StyleProp, ViewStyle } from 'react-native';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing, targetSizes } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  /** Also shows `label` above the control, as a form field does. */
  showLabel?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  showLabel = false,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {showLabel && <AppText variant="label">{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              repeatable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <AppText
                centered
                variant="label"
                tone={isSelected ? 'onFill' : 'secondary'}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: { gap: spacing.xs },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceAlt,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: targetSizes.min,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: tones.primary.fill },
}));
