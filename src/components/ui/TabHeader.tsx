import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { spacing, targetSizes } from '../../theme/tokens';
import { AppText } from './AppText';
import { HeaderBand } from './HeaderBand';

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
  /** Bands below the title, such as a search field and filter chips. */
  children?: ReactNode;
}

export function TabHeader({ title, action, children }: TabHeaderProps) {
  return (
    <HeaderBand style={styles.bands}>
      <View style={[layout.row, styles.titleRow]}>
        <AppText role="heading" variant="display" style={layout.fill}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  bands: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titleRow: { minHeight: targetSizes.min },
});
