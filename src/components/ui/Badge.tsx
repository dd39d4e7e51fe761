import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const backgroundColor = useTheme().tones[tone].tint;
  // The outer row stops the pill from stretching across a column.
  return (
    <View style={styles.row}>
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size="xs" tone={tone} />}
        <AppText
          variant="caption"
          weight="semibold"
          tone={tone}
          style={layout.shrink}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.lg,
  },
});
