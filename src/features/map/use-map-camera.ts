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

/** Shows all of `places`, at least one, until it is moved. Then it keeps its view at any size. */
export function useMapCamera(places: LatLon[], paddingPx: number): MapCamera {
  const [size, onLayout] = useSize();
  const [moved, setMoved] = useState<Viewport | null>(null);
  const viewOf = (chosen: Viewport | null): Viewport | null =>
    size && (chosen ? { ...chosen, ...size } : fitBesideButtons(places, size, paddingPx));
  return {
    viewport: viewOf(moved),
    onLayout,
    move: (change) =>
      setMoved((old) => {
        const view = viewOf(old);
        return view && change(view);
      }),
    refit: () => setMoved(null),
  };
}
