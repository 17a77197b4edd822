import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { LatLon } from '@/utils/geo';

import { useSize } from './use-size';
import { fitView, panned, type Size, type Viewport } from './viewport';

/** The strip at the right that the map's buttons cover. */
const BUTTONS_PX = 48;

/** Shows all of `places`, clear of the buttons. */
export function fitBesideButtons(places: LatLon[], size: Size, paddingPx: number): Viewport {
  const free = fitView(places, { width: size.width - BUTTONS_PX, height: size.height }, paddingPx);
  return panned({ ...free, width: size.width }, -BUTTONS_PX / 2, 0);
}

export type MapCamera = {
  /** Null until the map is laid out. */
  viewport: Viewport | null;
  onLayout(event: LayoutChangeEvent): void;
  move(change: (viewport: Viewport) => Viewport): void;
  refit(): void;
};

/** Shows all of `places`, at least one, until it is moved, and again after a change of size. */
export function useMapCamera(places: LatLon[], paddingPx: number): MapCamera {
  const [size, onLayout] = useSize();
  const [moved, setMoved] = useState<{ size: Size; viewport: Viewport } | null>(null);
  const fitted = size && fitBesideButtons(places, size, paddingPx);
  return {
    viewport: moved && moved.size === size ? moved.viewport : fitted,
    onLayout,
    move(change) {
      if (!size || !fitted) return;
      setMoved((old) => ({ size, viewport: change(old?.size === size ? old.viewport : fitted) }));
    },
    refit: () => setMoved(null),
  };
}
