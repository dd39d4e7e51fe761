import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { spacing, typography } from '../../theme/tokens';
import { useFontScale } from '../../theme/useFontScale';
import type { AppTextProps } from './AppText';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';

interface IconTextProps extends Omit<AppTextProps, 'style'> {
  icon: IconName;
}

/** A detail such as a date or a location, with an icon beside its first line. */
export function IconText({
  icon,
  variant = 'detail',
  tone = 'muted',
  ...textProps
}: IconTextProps) {
  const height = typography[variant].lineHeight * useFontScale();
  const gap = variant === 'caption' ? spacing.xs : spacing.sm;
  return (
    <View style={[styles.row, { gap }]}>
      <View style={[styles.icon, { height }]}>
        <Icon name={icon} size="sm" tone={tone} />
      </View>
      <AppText
        {...textProps}
        variant={variant}
        tone={tone}
        style={layout.shrink}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1 },
  icon: { justifyContent: 'center' },
});
