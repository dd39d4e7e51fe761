import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { circleSizes, radii } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { IconName } from './Icon';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof circleSizes;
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
  md: { width: circleSizes.md, height: circleSizes.md },
  xl: { width: circleSizes.xl, height: circleSizes.xl },
});
