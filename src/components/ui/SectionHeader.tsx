import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { spacing, targetSizes } from '../../theme/tokens';
import { AppText } from './AppText';
import type { ButtonProps } from './Button';
import { Button } from './Button';

interface SectionHeaderProps {
  title: string;
  /** A count, or a summary such as "3 of 5 done". */
  detail?: string | number;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View style={[layout.row, styles.header]}>
      <View style={styles.titles}>
        <AppText role="heading" variant="subheading" weight="bold">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {action && <Button variant="link" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The action's touch target is taller than its text, so the header sits closer to its section.
  header: { minHeight: targetSizes.min, marginBottom: -spacing.sm },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  action: { maxWidth: '50%', justifyContent: 'flex-end' },
});
