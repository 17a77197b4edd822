import { VectorTile, type VectorTileLayer } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

import type { Pacer } from '@/utils/pacing';

import { type Point, type Rect, rectAround, type TileLayers } from './tile-format';

/** In its tile's units. It holds no object for each point: collecting those stalls the thread. */
export type Outline = Rect & {
  start: Point;
  /** From each point to the next, as "dx dy dx dy". That is also SVG path data, at any offset. */
  steps: string;
};

export type TileContent = { [Layer in keyof TileLayers]: (TileLayers[Layer] & Outline)[] };

function outlineOf(points: Point[]): Outline {
  const steps: number[] = [];
  for (let index = 1; index < points.length; index++) {
    steps.push(points[index].x - points[index - 1].x, points[index].y - points[index - 1].y);
  }
  return Object.assign(rectAround(points), { start: points[0], steps: steps.join(' ') });
}

export function pointsOf({ start, steps }: Outline): Point[] {
  const numbers = steps.split(' ');
  const points = [start];
  for (let { x, y } = start, index = 1; index < numbers.length; index += 2) {
    points.push({ x: (x += Number(numbers[index - 1])), y: (y += Number(numbers[index])) });
  }
  return points;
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
      shapes.push(Object.assign(outlineOf(points), feature.properties as Tags));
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
