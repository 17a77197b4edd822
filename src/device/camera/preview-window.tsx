import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type LayoutRectangle, StyleSheet, View, type ViewStyle } from 'react-native';

import { useObservable } from '@/hooks/use-observable';
import { createObservable } from '@/utils/observable';

const narrowedTo = createObservable<LayoutRectangle | null>(null);

/** Holds the app's one preview, behind the screens. It fills them, unless one has narrowed it. */
export function PreviewWindow({ children }: { children: ReactNode }): ReactElement {
  const place = useObservable(narrowedTo);
  return (
    <View collapsable={false} style={place ? placedAt(place) : StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/** Narrows the preview to a part of the screen, for as long as the caller is mounted. */
export function usePreviewWindow({ x, y, width, height }: LayoutRectangle): void {
  useEffect(() => {
    if (width > 0) narrowedTo.set({ x, y, width, height });
  }, [x, y, width, height]);
  useEffect(() => () => narrowedTo.set(null), []);
}

function placedAt({ x, y, width, height }: LayoutRectangle): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
