import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';
import { Icon } from './Icon';

export const CHECKBOX_SIZE = 26;

/** The drawing of a checkbox. The row around it is the control, with `role="checkbox"`. */
export function CheckboxMark({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon name="checkmark" tone="onFill" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  box: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.textMuted,
    borderRadius: radii.sm,
  },
  checked: {
    backgroundColor: tones.primary.fill,
    borderColor: tones.primary.fill,
  },
}));
