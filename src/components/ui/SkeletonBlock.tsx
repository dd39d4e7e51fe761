import type { DimensionValue } from 'react-native';
import { View } from 'react-native';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = 'sm',
}: SkeletonBlockProps) {
  const backgroundColor = useTheme().colors.border;
  return (
    <View
      style={{ width, height, borderRadius: radii[radius], backgroundColor }}
    />
  );
}
