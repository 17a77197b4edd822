import type { ReactElement } from 'react';

import type { LatLon } from '@/utils/geo';
import type { Observable } from '@/utils/observable';

import type { MapLine } from './track-drawing';
import type { Viewport } from './viewport';

export type Pose = LatLon & { headingDeg: number | null };

export type MapPin = {
  /** Changes whenever the face does: Android draws a face once. */
  key: string;
  place: LatLon;
  /** Centred on the place. */
  face: ReactElement;
  press?: { label: string; run(): void };
};

/** What the phone's own map and the plain drawing both show. Each fills its parent. */
export type SurfaceProps = {
  viewport: Viewport;
  lines?: MapLine[];
  pins?: MapPin[];
  /** Moves the marker alone, so it may change with every display frame. Null hides it. */
  car?: Observable<Pose | null>;
  /** Without it the map takes no gestures. */
  onMove?(change: (viewport: Viewport) => Viewport): void;
  onTap?(place: LatLon): void;
};

/** The map that moves with the car. It takes no gestures. */
export type DrivingSurfaceProps = {
  /** Changes many times a second, and moves the map without drawing it anew. */
  viewport: Observable<Viewport>;
  /** The last fix, for what need not follow each frame. */
  near: LatLon;
  /** Its heading counts from the top of the view. Null hides it. */
  car: Observable<Pose | null>;
  lines: MapLine[];
  pins: MapPin[];
  linePx: number;
  carPx: number;
};
