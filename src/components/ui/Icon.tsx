import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import type { TextTone } from '../../theme/textTone';
import { getTextColor } from '../../theme/textTone';
import { iconSizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  tone?: TextTone;
  /** Overrides `tone` over a photo or a signature. */
  color?: string;
}

const DIRECTIONAL_NAME_PATTERN = /^(chevron|arrow)-(back|forward|undo|redo)/;

/** Decorative: the control or text beside an icon carries its meaning for screen readers. */
export function Icon({
  name,
  size = 'md',
  tone = 'default',
  color,
}: IconProps) {
  const theme = useTheme();
  const isMirrored =
    useLanguage().direction === 'rtl' && DIRECTIONAL_NAME_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={color ?? getTextColor(theme, tone)}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
