import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useLanguage } from '../../i18n/useLanguage';
import { fixedColors } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { durationsMs, radii } from '../../theme/tokens';
import { useReducedMotion } from '../../theme/useReducedMotion';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** The drawing of a switch. The row around it is the control. */
export function SwitchMark({ checked }: { checked: boolean }) {
  const styles = useStyles();
  const travel =
    useLanguage().direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const motion = {
    transform: [{ translateX: checked ? travel : 0 }],
    transitionProperty: 'transform',
    transitionDuration: useReducedMotion() ? 0 : durationsMs.fast,
  } as const;
  return (
    <View style={[styles.track, checked && styles.checked]}>
      <Animated.View style={[styles.thumb, motion]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.fill,
  },
  checked: { backgroundColor: tones.primary.fill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.paper,
  },
}));
