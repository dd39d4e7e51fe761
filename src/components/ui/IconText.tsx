import { View } from 'react-native';
import { layout } from '../../theme/layout';
import type { AppTextProps } from './AppText';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';

interface IconTextProps extends Omit<AppTextProps, 'style'> {
  icon: IconName;
}

/** A detail line that starts with an icon, such as a date or a location. */
export function IconText({
  icon,
  variant = 'detail',
  tone = 'muted',
  ...textProps
}: IconTextProps) {
  return (
    <View style={[layout.row, layout.shrink]}>
      <Icon name={icon} size="sm" tone={tone} />
      <AppText
        {...textProps}
        variant={variant}
        tone={tone}
        style={layout.shrink}
      />
    </View>
  );
}
