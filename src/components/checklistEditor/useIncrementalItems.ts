import { useEffect, useMemo, useState } from 'react';

/** More than a screen of rows, and all of a usual checklist. */
const BATCH_SIZE = 25;

/**
 * A prefix of `items` that grows by one batch per frame until it is whole. The
 * sortable list cannot be virtualized, and mounting hundreds of its rows at
 * once blocks the UI for seconds.
 */
export function useIncrementalItems<Item>(items: Item[]): Item[] {
  const [mountedCount, setMountedCount] = useState(BATCH_SIZE);
  const isComplete = mountedCount >= items.length;

  useEffect(() => {
    if (isComplete) {
      return;
    }
    const frame = requestAnimationFrame(() =>
      setMountedCount(mountedCount + BATCH_SIZE),
    );
    return () => cancelAnimationFrame(frame);
  }, [isComplete, mountedCount]);

  return useMemo(() => items.slice(0, mountedCount), [items, mountedCount]);
}
