import { StyleSheet } from 'react-native';
import { spacing } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.md },
  /** The `contentContainerStyle` of a screen's ScrollView or FlatList. */
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
});
