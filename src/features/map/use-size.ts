import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from './viewport';

/** A view's size, null until it has one, and the `onLayout` that measures it. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen under another one is laid out at zero in the browser.
    if (width <= 0 || height <= 0) return;
    setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
  }
  return [size, onLayout];
}
