import Supercluster from 'supercluster';

import type { ClipStart } from '@/db/history';
import { toPlace, type Viewport } from '@/features/map/viewport';
import type { LatLon } from '@/utils/geo';

const TILE_PX = 256;
const RADIUS_PX = 56;
/** Clips that are still together at this zoom, within about 100 m, share a place. */
const PLACE_ZOOM = 16;

export type Spot = { key: string; place: LatLon } & (
  | { clip: ClipStart }
  | {
      count: number;
      members(): ClipStart[];
      /** The viewport scale at which it comes apart; null when its clips share a place. */
      splitScale(): number | null;
    }
);

/** The clips and clusters in a view. */
type Clusters = (viewport: Viewport) => Spot[];

export function clusterStarts(starts: ClipStart[]): Clusters {
  const index = new Supercluster<ClipStart>({
    radius: RADIUS_PX,
    extent: TILE_PX,
    maxZoom: PLACE_ZOOM,
  });
  index.load(
    starts.map((start) => ({
      type: 'Feature',
      properties: start,
      geometry: { type: 'Point', coordinates: [start.lon, start.lat] },
    })),
  );

  return (viewport) => {
    const { center, width, height, scale } = viewport;
    const [north, south] = [-RADIUS_PX, height + RADIUS_PX].map(
      (y) => toPlace(viewport, { x: 0, y }).lat,
    );
    const reachDeg = (width / 2 + RADIUS_PX) / scale;
    // Rounded, as a phone's map comes to rest near the scale that it was asked for, not on it.
    const zoom = Math.min(PLACE_ZOOM, Math.round(Math.log2((scale * 360) / TILE_PX)));
    return index
      .getClusters([center.lon - reachDeg, south, center.lon + reachDeg, north], zoom)
      .map(({ geometry, properties }): Spot => {
        const place = { lat: geometry.coordinates[1], lon: geometry.coordinates[0] };
        if (!('cluster' in properties)) return { key: properties.id, place, clip: properties };
        const { cluster_id: id, point_count: count } = properties;
        return {
          key: `${id} of ${count}`,
          place,
          count,
          members: () => index.getLeaves(id, Infinity).map((leaf) => leaf.properties),
          splitScale() {
            const splitZoom = index.getClusterExpansionZoom(id);
            return splitZoom > PLACE_ZOOM ? null : (TILE_PX * 2 ** splitZoom) / 360;
          },
        };
      });
  };
}
