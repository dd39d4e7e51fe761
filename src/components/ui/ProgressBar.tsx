import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';
import { useAnimation } from './useAnimation';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. Omit it while the total is unknown. */
  progress?: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles();
  const sweep = useAnimation('sweep');
  // `|| 0` turns the NaN of 0 / 0 into an empty bar.
  const percent =
    progress === undefined
      ? undefined
      : Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {percent === undefined ? (
        <Animated.View style={[styles.bar, styles.indeterminate, sweep]} />
      ) : (
        <View style={[styles.bar, { width: `${percent}%` }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  bar: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: tones.primary.fill,
  },
  indeterminate: { width: '36%', alignSelf: 'center' },
}));
