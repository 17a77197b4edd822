import type { RouteInstruction } from '@/features/routing/routing.types';
import { RAD_PER_DEG } from '@/utils/geo';
import { clamp } from '@/utils/numbers';

export const ARROW_VIEW_BOX = '-1 -1 50 50';
export const LANE_VIEW_BOX = '-3 -3 54 54';
const MIDDLE = 24;
const HEAD_LENGTH = 11;
const HEAD_HALF_WIDTH = 9;
const RING_RADIUS = 10;

/** SVG paths: the way to go, its filled head, and the roads that are not taken. */
export type ArrowShape = { way: string; head: string; others?: string };

type Point = [x: number, y: number];

/** Clockwise from up. */
function step([x, y]: Point, deg: number, length: number): Point {
  return [x + Math.sin(deg * RAD_PER_DEG) * length, y - Math.cos(deg * RAD_PER_DEG) * length];
}

const at = (point: Point): string => point.map((value) => value.toFixed(1)).join(' ');

function headAt(base: Point, deg: number, scale = 1): string {
  const [left, right] = [-90, 90].map((side) => step(base, deg + side, HEAD_HALF_WIDTH * scale));
  return `M${at(left)}L${at(step(base, deg, HEAD_LENGTH * scale))}L${at(right)}Z`;
}

function turn(bendDeg: number): ArrowShape {
  const size = Math.abs(bendDeg);
  const pivot: Point = [MIDDLE - Math.sin(bendDeg * RAD_PER_DEG) * 13, 26 - size / 8];
  const base = step(pivot, bendDeg, 12 + size / 12);
  const corner = `L${at(step(pivot, 180, 9))}Q${at(pivot)} ${at(step(pivot, bendDeg, 9))}`;
  return { way: `M${at([pivot[0], 44])}${corner}L${at(base)}`, head: headAt(base, bendDeg) };
}

function uTurn(side: number): ArrowShape {
  const [up, down] = [MIDDLE - side * 13, MIDDLE + side * 7];
  return {
    way: `M${up} 44V17A10 10 0 0 ${side > 0 ? 1 : 0} ${down} 17V28`,
    head: headAt([down, 28], 180),
  };
}

function fork(side: number): ArrowShape {
  const pivot: Point = [MIDDLE - side * 3, 28];
  const branch = (deg: number, length: number): string =>
    `M${pivot[0]} 44V34Q${at(pivot)} ${at(step(pivot, deg, 6))}L${at(step(pivot, deg, length))}`;
  return {
    way: branch(side * 35, 16),
    head: headAt(step(pivot, side * 35, 16), side * 35),
    others: branch(-side * 35, 20),
  };
}

function roundabout({ bendDeg = 0, exit, leftHandTraffic }: RouteInstruction): ArrowShape {
  const side = leftHandTraffic ? -1 : 1;
  // Back the way it came is nearly a full circle, whichever sign the bearings gave it.
  const comesBack = bendDeg * side > 150 && exit !== 1;
  const outDeg = comesBack ? -side * 135 : clamp(Math.round(bendDeg / 45) * 45, -135, 135);
  const centre: Point = [MIDDLE, MIDDLE];
  const arc = `A${RING_RADIUS} ${RING_RADIUS} 0`;
  const [bottom, top, out] = [180, 0, outDeg].map((deg) => at(step(centre, deg, RING_RADIUS)));
  const base = step(centre, outDeg, RING_RADIUS + 5.5);
  const flags = `${outDeg * side < 0 ? 1 : 0} ${leftHandTraffic ? 1 : 0}`;
  return {
    way: `M${MIDDLE} 45L${bottom}${arc} ${flags} ${out}L${at(base)}`,
    head: headAt(base, outDeg, 0.68),
    others: `M${bottom}${arc} 0 0 ${top}${arc} 0 0 ${bottom}`,
  };
}

/** Every arrow of a lane rises from the same stem. */
export function laneShape(bendDeg: number): ArrowShape {
  if (Math.abs(bendDeg) === 180) {
    const down = MIDDLE + Math.sign(bendDeg) * 15;
    const way = `M${MIDDLE} 46V14A7.5 7.5 0 0 ${bendDeg > 0 ? 1 : 0} ${down} 14`;
    return { way, head: headAt([down, 14], 180, 0.7) };
  }
  const pivot: Point = [MIDDLE, bendDeg ? 31 : 24];
  const base = step(pivot, bendDeg, 12);
  const corner = `V${pivot[1] + 7}Q${at(pivot)} ${at(step(pivot, bendDeg, 7))}`;
  return { way: `M${MIDDLE} 46${corner}L${at(base)}`, head: headAt(base, bendDeg, 0.85) };
}

export function isRoundabout({ maneuver }: RouteInstruction): boolean {
  return maneuver === 'roundabout' || maneuver === 'roundaboutExit';
}

export function arrowShape(instruction: RouteInstruction): ArrowShape {
  const { maneuver, bendDeg = 0 } = instruction;
  if (isRoundabout(instruction)) return roundabout(instruction);
  if (Math.abs(bendDeg) === 180) return uTurn(Math.sign(bendDeg));
  return maneuver === 'fork' && bendDeg ? fork(Math.sign(bendDeg)) : turn(bendDeg);
}
