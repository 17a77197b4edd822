/** On the phone's axes. */
export type Vector = { x: number; y: number; z: number };

export function dot(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function cross(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function sizeOf(a: Vector): number {
  return Math.sqrt(dot(a, a));
}

export function distanceBetween(a: Vector, b: Vector): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return Math.sqrt(x * x + y * y + z * z);
}

function scaled(a: Vector, factor: number): Vector {
  return { x: a.x * factor, y: a.y * factor, z: a.z * factor };
}

/** `a` + `b` × `factor`. */
export function plus(a: Vector, b: Vector, factor: number): Vector {
  return { x: a.x + b.x * factor, y: a.y + b.y * factor, z: a.z + b.z * factor };
}

export function unit(a: Vector): Vector {
  return scaled(a, 1 / sizeOf(a));
}

export function meanOf(vectors: Vector[]): Vector {
  const sum = { x: 0, y: 0, z: 0 };
  for (const { x, y, z } of vectors) {
    sum.x += x;
    sum.y += y;
    sum.z += z;
  }
  return scaled(sum, 1 / vectors.length);
}
