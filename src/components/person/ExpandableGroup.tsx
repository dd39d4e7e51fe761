import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PAGE_SIZE } from '../../domain/paging';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';

const INITIAL_ROW_COUNT = 5;

interface ExpandableGroupProps<Item> {
  items: readonly Item[];
  /** Returns an element with a key. */
  renderRow: (item: Item) => ReactElement;
}

/** Rows inside other scrolling content, where a list cannot be virtualized: a few at first, more on request. */
export function ExpandableGroup<Item>({
  items,
  renderRow,
}: ExpandableGroupProps<Item>) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;
  return (
    <ListGroup>
      {items.slice(0, rowCount).map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('people.showMore', { hiddenCount })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
