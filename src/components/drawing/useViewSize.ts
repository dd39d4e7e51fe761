import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../drawing/geometry';

/** Null until the view has been laid out. A hidden view, which measures 0, keeps its last size. */
export function useViewSize() {
  const [size, setSize] = useState<Size | null>(null);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }

  return { size, onLayout };
}
