import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { radii, spacing, targetSizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import type { ButtonProps } from './Button';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import type { PressHandler } from './Touchable';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

type BannerProps = {
  tone: Tone;
  icon: IconName;
  title: string;
  /** Shortened on a pressable banner, which leads to the full text. */
  detail?: string | null;
  /** Speaks the banner when it appears: for the result of an action. */
  announce?: boolean;
} & (
  | { onPress?: PressHandler; action?: never }
  | {
      onPress?: never;
      action?: Pick<ButtonProps, 'label' | 'onPress'>;
    }
);

export function Banner({
  tone,
  icon,
  title,
  detail,
  announce = false,
  onPress,
  action,
}: BannerProps) {
  const { tint, tintBorder } = useTheme().tones[tone];
  useAnnouncement(announce ? title : null);
  const bannerStyle = [
    styles.banner,
    { backgroundColor: tint, borderColor: tintBorder },
  ];
  const message = (
    <View style={styles.message}>
      <Icon name={icon} tone={tone} />
      <View style={layout.fill}>
        <AppText variant="label" tone={tone}>
          {title}
        </AppText>
        {detail ? (
          <AppText
            variant="caption"
            tone="secondary"
            numberOfLines={onPress ? 2 : undefined}
          >
            {detail}
          </AppText>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-forward" tone={tone} />}
    </View>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={bannerStyle}>
        {message}
      </Touchable>
    );
  }
  // View flattening would move the text out of the live region.
  return (
    <View
      collapsable={false}
      aria-live={announce ? 'polite' : undefined}
      style={bannerStyle}
    >
      {message}
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // A long action wraps below the message instead of squeezing it.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  message: {
    flexGrow: 1,
    flexBasis: '70%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSizes.field,
    paddingVertical: 10,
  },
});
