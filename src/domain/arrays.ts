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

/** Consecutive slices of `chunkSize` elements; the last can be shorter. */
export function splitIntoChunks<Element>(
  elements: readonly Element[],
  chunkSize: number,
): Element[][] {
  const chunks: Element[][] = [];
  for (let start = 0; start < elements.length; start += chunkSize) {
    chunks.push(elements.slice(start, start + chunkSize));
  }
  return chunks;
}
