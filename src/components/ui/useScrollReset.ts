import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

/** The ref of a list that returns to its top whenever `resetKey` changes. */
export function useScrollReset<Row>(resetKey: string | number) {
  const listRef = useRef<FlatList<Row>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
