import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { detectDirection } from '../../i18n/bidi';
import { layout } from '../../theme/layout';
import type { AppTextProps } from './AppText';
import { AppText } from './AppText';

interface UserTextProps extends Omit<
  AppTextProps,
  'children' | 'style' | 'centered'
> {
  children: string;
  style?: StyleProp<ViewStyle>;
}

/** A name or label that the user typed: it reads in its own direction, from the interface's start edge. */
export function UserText({ children, style, ...textProps }: UserTextProps) {
  return (
    <View style={[styles.line, style]}>
      <AppText
        direction={detectDirection(children) ?? undefined}
        {...textProps}
        style={layout.shrink}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1 },
});
