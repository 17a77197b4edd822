import { VectorTile, type VectorTileLayer } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

import type { Pacer } from '@/utils/pacing';

import { type Point, type Rect, rectAround, type TileLayers } from './tile-format';

/** In its tile's units. */
export type Outline = Rect & {
  points: Point[];
  /** SVG path data for all after the first point. It is relative, so it serves at any offset. */
  steps: string;
};

export type TileContent = { [Layer in keyof TileLayers]: (TileLayers[Layer] & Outline)[] };

function stepsOf(points: Point[]): string {
  let steps = 'l';
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    steps += `${to.x - from.x} ${to.y - from.y} `;
  }
  return steps;
}

async function decodeLayer<Tags>(
  layer: VectorTileLayer | undefined,
  pacer: Pacer,
): Promise<(Tags & Outline)[]> {
  const shapes: (Tags & Outline)[] = [];
  for (let index = 0; layer && index < layer.length; index++) {
    if (pacer.due()) await pacer.rest();
    const feature = layer.feature(index);
    for (const points of feature.loadGeometry()) {
      // Wound against the rest, a hole cancels them in any one path.
      if (feature.properties.hole) points.reverse();
      const outline = Object.assign(rectAround(points), { points, steps: stepsOf(points) });
      shapes.push(Object.assign(outline, feature.properties as Tags));
    }
  }
  return shapes;
}

export async function decodeTile(bytes: Uint8Array, pacer: Pacer): Promise<TileContent> {
  const { layers } = new VectorTile(new PbfReader(bytes));
  return {
    lines: await decodeLayer(layers.lines, pacer),
    areas: await decodeLayer(layers.areas, pacer),
    towns: await decodeLayer(layers.towns, pacer),
  };
}
