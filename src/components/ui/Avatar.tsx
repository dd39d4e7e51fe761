import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { circleSizes, radii } from '../../theme/tokens';
import { AppText } from './AppText';
import { getInitials } from './getInitials';
import { IconCircle } from './IconCircle';

export function Avatar({ name }: { name: string }) {
  const styles = useStyles();
  const initials = getInitials(name);
  if (initials === '') {
    return <IconCircle icon="person-outline" />;
  }
  return (
    <View aria-hidden style={styles.circle}>
      <AppText
        variant="label"
        weight="bold"
        tone="primary"
        allowFontScaling={false}
      >
        {initials}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  circle: {
    width: circleSizes.md,
    height: circleSizes.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.primary.tint,
  },
}));
