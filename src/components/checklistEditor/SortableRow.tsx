import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { layout } from '../../theme/layout';
import { spacing, targetSizes } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import type { PressHandler } from '../ui/Touchable';

interface SortableRowProps {
  label: string;
  index: number;
  itemCount: number;
  onMove: (toIndex: number) => void;
  onRemove: PressHandler;
  children: ReactNode;
}

export function SortableRow({
  label,
  index,
  itemCount,
  onMove,
  onRemove,
  children,
}: SortableRowProps) {
  const { t } = useTranslation();
  const moves = [
    { name: 'moveUp', label: t('visitTypes.items.moveUp'), toIndex: index - 1 },
    {
      name: 'moveDown',
      label: t('visitTypes.items.moveDown'),
      toIndex: index + 1,
    },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < itemCount);

  function runMove({ nativeEvent }: AccessibilityActionEvent) {
    const move = moves.find(({ name }) => name === nativeEvent.actionName);
    if (move) {
      onMove(move.toIndex);
      AccessibilityInfo.announceForAccessibility(
        t('visitTypes.items.moved', { position: move.toIndex + 1, itemCount }),
      );
    }
  }

  return (
    <Card style={styles.row}>
      <Sortable.Handle>
        <View
          accessible
          role="button"
          aria-label={t('visitTypes.items.reorder', { label })}
          accessibilityActions={moves}
          onAccessibilityAction={runMove}
          style={styles.handle}
        >
          <Icon name="reorder-two" size="lg" tone="muted" />
        </View>
      </Sortable.Handle>
      <View style={layout.fill}>{children}</View>
      <IconButton
        icon="remove-circle-outline"
        tone="danger"
        label={t('visitTypes.items.remove', { label })}
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: 0,
  },
  handle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: targetSizes.min,
  },
});
