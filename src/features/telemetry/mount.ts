import { cross, dot, plus, unit, type Vector } from './vector';

/** The car's axes, as unit vectors on the phone's. */
export type Mount = { up: Vector; forward: Vector; right: Vector };

const CAMERA_AXIS: Vector = { x: 0, y: 0, z: -1 };
const TOP_EDGE: Vector = { x: 0, y: 1, z: 0 };
/** Within about 10° of lying flat, the camera's axis says nothing of where the road is. */
const FLAT_COSINE = 0.985;

/** Forward is where the camera looks, flattened onto the horizontal, so roll does not matter. */
export function mountOf(gravity: Vector): Mount {
  const up = unit(gravity);
  const ahead = Math.abs(up.z) > FLAT_COSINE ? TOP_EDGE : CAMERA_AXIS;
  const forward = unit(plus(ahead, up, -dot(ahead, up)));
  return { up, forward, right: cross(forward, up) };
}
