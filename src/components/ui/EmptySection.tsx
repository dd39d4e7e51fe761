import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface EmptySectionProps {
  icon: IconName;
  title?: string;
  message: string;
}

/** Stands in for the rows of a section that has none yet. */
export function EmptySection({ icon, title, message }: EmptySectionProps) {
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} tone="neutral" />
      <View style={layout.fill}>
        {title !== undefined && <AppText weight="medium">{title}</AppText>}
        <AppText variant="detail" tone="muted">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
