export function insertAt<Element>(
  elements: readonly Element[],
  index: number,
  element: Element,
): Element[] {
  return [...elements.slice(0, index), element, ...elements.slice(index)];
}

/** A copy of `items` in which the item with `itemId` is at `toIndex`. */
export function moveItem<Item extends { id: string }>(
  items: readonly Item[],
  itemId: string,
  toIndex: number,
): Item[] {
  const item = items.find(({ id }) => id === itemId);
  const otherItems = items.filter(({ id }) => id !== itemId);
  return item ? insertAt(otherItems, toIndex, item) : otherItems;
}
