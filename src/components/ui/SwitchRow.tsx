import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { ListRowProps } from './ListRow';
import { ListRow } from './ListRow';
import { SwitchMark } from './SwitchMark';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'icon' | 'tone'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A row that is one switch. With `tone` it stands alone on a tinted card. */
export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps) {
  const { tones } = useTheme();
  const toneColors = rowProps.tone && tones[rowProps.tone];
  return (
    <View
      style={
        toneColors && [
          styles.card,
          {
            backgroundColor: toneColors.tint,
            borderColor: toneColors.tintBorder,
          },
        ]
      }
    >
      <ListRow
        {...rowProps}
        repeatable
        role="switch"
        aria-label={rowProps.title}
        aria-checked={value}
        accessory={<SwitchMark checked={value} />}
        onPress={() => onValueChange(!value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.md },
});
