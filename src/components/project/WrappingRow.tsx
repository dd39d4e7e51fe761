import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

interface WrappingRowProps {
  start: ReactNode;
  /** Sits at the far edge, and moves to a second line when it does not fit. */
  children: ReactNode;
}

export function WrappingRow({ start, children }: WrappingRowProps) {
  return (
    <View style={[styles.row, styles.spread]}>
      {start}
      <View style={[styles.row, styles.end]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  spread: { justifyContent: 'space-between' },
  end: { maxWidth: '100%' },
});
