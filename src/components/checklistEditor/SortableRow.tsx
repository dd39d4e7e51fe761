import type { ReactNode } from 'react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { layout } from '../../theme/layout';
import { spacing, targetSizes } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface SortableRowProps<Item> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
  renderLabel: (item: Item) => ReactNode;
  /** For a screen reader's actions. `offset` is -1 or 1. */
  onMoveBy: (item: Item, offset: number) => void;
  onRemove: (item: Item) => unknown;
}

function Row<Item extends { label: string }>({
  item,
  isFirst,
  isLast,
  renderLabel,
  onMoveBy,
  onRemove,
}: SortableRowProps<Item>) {
  const { t } = useTranslation();
  const { label } = item;
  const moves = [
    { name: 'moveUp', label: t('visitTypes.items.moveUp'), offset: -1 },
    { name: 'moveDown', label: t('visitTypes.items.moveDown'), offset: 1 },
  ].filter(({ offset }) => (offset < 0 ? !isFirst : !isLast));

  function runMove({ nativeEvent }: AccessibilityActionEvent) {
    const move = moves.find(({ name }) => name === nativeEvent.actionName);
    if (move) {
      onMoveBy(item, move.offset);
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
      <View style={layout.fill}>{renderLabel(item)}</View>
      <IconButton
        icon="remove-circle-outline"
        tone="danger"
        label={t('visitTypes.items.remove', { label })}
        onPress={() => onRemove(item)}
      />
    </Card>
  );
}

// The type of memo() drops the type parameter.
export const SortableRow = memo(Row) as typeof Row;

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
