import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** A small version for a section or a sheet, whose parent scrolls. */
  compact?: boolean;
  /** The next actions, as buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  compact = false,
  children,
}: EmptyStateProps) {
  const content = (
    <View style={styles.column}>
      <IconCircle icon={icon} tone={tone} size={compact ? 'md' : 'xl'} />
      <AppText
        centered
        role="heading"
        variant={compact ? 'subheading' : 'title'}
        style={!compact && styles.title}
      >
        {title}
      </AppText>
      {message ? (
        <AppText centered variant={compact ? 'detail' : 'body'} tone="muted">
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
  return compact ? (
    <View style={styles.section}>{content}</View>
  ) : (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.screen}
    >
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  section: { alignItems: 'center', padding: spacing.lg },
  column: {
    width: '100%',
    maxWidth: 360,
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { marginTop: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.md },
});
