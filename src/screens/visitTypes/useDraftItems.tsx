import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { EditableItem } from '../../components/checklistEditor/ChecklistEditor';
import { createRemovalSnackbar } from '../../components/checklistEditor/createRemovalSnackbar';
import { ItemLabelField } from '../../components/checklistEditor/ItemLabelField';
import { insertAt, moveItem } from '../../domain/arrays';
import { useScreenSnackbar } from '../useScreenSnackbar';

/** A default checklist that is edited in memory until the form is saved. */
export function useDraftItems(storedItems: EditableItem[]) {
  const { t } = useTranslation();
  // Undo cannot act once the form has closed.
  const showSnackbar = useScreenSnackbar();
  const [items, setItems] = useState(storedItems);

  const renderLabel = useCallback(
    ({ id, label }: EditableItem) => (
      <ItemLabelField
        initialText={label}
        onChangeText={text =>
          setItems(current =>
            current.map(item => (item.id === id ? { id, label: text } : item)),
          )
        }
      />
    ),
    [],
  );

  const onMove = useCallback((itemId: string, toIndex: number) => {
    setItems(current => moveItem(current, itemId, toIndex));
  }, []);

  const onRemove = useCallback(
    (item: EditableItem, index: number) => {
      setItems(current => current.filter(({ id }) => id !== item.id));
      const restoreItem = () =>
        setItems(current => insertAt(current, index, item));
      showSnackbar(createRemovalSnackbar(item.label, restoreItem, t));
    },
    [showSnackbar, t],
  );

  return {
    labels: items.map(item => item.label),
    isDirty:
      items.length !== storedItems.length ||
      items.some((item, index) => item.label !== storedItems[index]?.label),
    addItem(label: string) {
      setItems(current => [...current, { id: createUuid(), label }]);
    },
    editorProps: { items, renderLabel, onMove, onRemove },
  };
}
