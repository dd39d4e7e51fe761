import type { ReactNode } from 'react';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import type { SortableGridRenderItem } from 'react-native-sortables';
import Sortable from 'react-native-sortables';
import { layout } from '../../theme/layout';
import { durationsMs, spacing, targetSizes } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { FormScrollView } from '../ui/FormScrollView';
import { IconButton } from '../ui/IconButton';
import type { TextFieldProps } from '../ui/TextField';
import { TextField } from '../ui/TextField';
import { SortableRow } from './SortableRow';
import { useIncrementalItems } from './useIncrementalItems';

export interface EditableItem {
  id: string;
  label: string;
}

/** Every row renders again when `renderLabel`, `onMove` or `onRemove` changes, so keep them stable. */
interface ChecklistEditorProps<Item> {
  items: Item[];
  emptyMessage: string;
  renderLabel: (item: Item) => ReactNode;
  onMove: (itemId: string, toIndex: number) => void;
  onRemove: (item: Item, index: number) => unknown;
  newItemField: Pick<
    TextFieldProps,
    'value' | 'error' | 'onChangeText' | 'ref'
  >;
  onAdd: () => unknown;
  /** Scrolls with the list, above and below it. */
  before?: ReactNode;
  after?: ReactNode;
  footer: ReactNode;
}

/** The scrolling body of a screen that adds, renames, reorders and removes checklist items. */
export function ChecklistEditor<Item extends EditableItem>({
  items,
  emptyMessage,
  renderLabel,
  onMove,
  onRemove,
  newItemField,
  onAdd,
  before,
  after,
  footer,
}: ChecklistEditorProps<Item>) {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const isAdding = useRef(false);
  const itemCount = items.length;
  const mountedItems = useIncrementalItems(items);

  // Rows get no index, so that adding, moving or removing one does not render the others.
  const latestItems = useRef(items);
  useLayoutEffect(() => {
    latestItems.current = items;
  }, [items]);
  const findIndex = useCallback(
    (item: Item) => latestItems.current.findIndex(({ id }) => id === item.id),
    [],
  );

  const moveItemBy = useCallback(
    (item: Item, offset: number) => {
      const toIndex = findIndex(item) + offset;
      onMove(item.id, toIndex);
      AccessibilityInfo.announceForAccessibility(
        t('visitTypes.items.moved', {
          position: toIndex + 1,
          itemCount: latestItems.current.length,
        }),
      );
    },
    [findIndex, onMove, t],
  );

  const removeItem = useCallback(
    (item: Item) => onRemove(item, findIndex(item)),
    [findIndex, onRemove],
  );

  const renderItem = useCallback<SortableGridRenderItem<Item>>(
    ({ item, index }) => (
      <SortableRow
        item={item}
        isFirst={index === 0}
        isLast={index === itemCount - 1}
        renderLabel={renderLabel}
        onMoveBy={moveItemBy}
        onRemove={removeItem}
      />
    ),
    [itemCount, moveItemBy, removeItem, renderLabel],
  );

  function addItem() {
    isAdding.current = true;
    return onAdd();
  }

  /** A new row pushes the focused field towards the keyboard. */
  function revealNewItemField() {
    if (isAdding.current) {
      isAdding.current = false;
      scrollRef.current?.assureFocusedInputVisible();
    }
  }

  return (
    <FormScrollView
      ref={scrollRef}
      footer={footer}
      onContentSizeChange={revealNewItemField}
    >
      {before}
      <View style={styles.list}>
        <AppText variant="detail" tone="muted">
          {itemCount === 0 ? emptyMessage : t('visitTypes.items.hint')}
        </AppText>
        {itemCount > 0 && (
          <Sortable.Grid
            customHandle
            data={mountedItems}
            renderItem={renderItem}
            rowGap={spacing.sm}
            scrollableRef={scrollRef}
            overDrag="vertical"
            dragActivationDelay={0}
            enableActiveItemSnap={false}
            activeItemScale={1.02}
            inactiveItemOpacity={1}
            activationAnimationDuration={durationsMs.fast}
            dropAnimationDuration={durationsMs.fast}
            itemEntering={null}
            itemExiting={null}
            onDragEnd={({ key, fromIndex, toIndex }) => {
              if (toIndex !== fromIndex) {
                onMove(key, toIndex);
              }
            }}
          />
        )}
        <View style={styles.newItem}>
          <TextField
            {...newItemField}
            hideLabel
            label={t('visitTypes.items.newItem')}
            placeholder={t('visitTypes.items.newItemPlaceholder')}
            returnKeyType="next"
            blurOnSubmit={false}
            onSubmitEditing={addItem}
            style={layout.fill}
          />
          <IconButton
            icon="add"
            variant="outlined"
            label={t('visitTypes.items.add')}
            onPress={addItem}
            style={styles.addButton}
          />
        </View>
      </View>
      {after}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  newItem: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  addButton: { width: targetSizes.field, minHeight: targetSizes.field },
});
