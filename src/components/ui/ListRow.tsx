import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { spacing, targetSizes } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import type { PressHandler, TouchableProps } from './Touchable';
import { Touchable } from './Touchable';
import { UserText } from './UserText';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled' | 'repeatable'
> {
  title: string;
  subtitle?: string | null;
  /** Limits the title and the subtitle, where the full text is one tap away. */
  numberOfLines?: number;
  icon?: IconName;
  /** Colours the icon and the title. */
  tone?: Tone;
  /** An avatar, icon circle or checkbox, in place of `icon`. */
  leading?: ReactNode;
  /** A badge or value inside the pressable area. Replaces the chevron. */
  accessory?: ReactNode;
  /** A control of its own, beside the pressable area. Replaces the chevron. */
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?: PressHandler;
}

export function ListRow({
  title,
  subtitle,
  numberOfLines,
  icon,
  tone,
  leading,
  accessory,
  trailing,
  onPress,
  chevron = Boolean(onPress) && !accessory && !trailing,
  ...touchableProps
}: ListRowProps) {
  const mainStyle = [styles.main, Boolean(trailing) && styles.beforeTrailing];
  const content = (
    <>
      {icon ? <Icon name={icon} size="lg" tone={tone ?? 'primary'} /> : leading}
      <View style={layout.fill}>
        <UserText weight="medium" tone={tone} numberOfLines={numberOfLines}>
          {title}
        </UserText>
        {subtitle ? (
          <AppText variant="caption" tone="muted" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {accessory}
      {chevron && <Icon name="chevron-forward" tone="muted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable {...touchableProps} onPress={onPress} style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSizes.large,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  beforeTrailing: { paddingEnd: spacing.xs },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingEnd: spacing.sm,
  },
});
