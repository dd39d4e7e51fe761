import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { IconName } from './Icon';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: 'md' | 'xl';
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = 'md',
}: IconCircleProps) {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View style={[styles.circle, styles[size], { backgroundColor }]}>
      <Icon name={icon} size={size} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  md: { width: 40, height: 40 },
  xl: { width: 112, height: 112 },
});
