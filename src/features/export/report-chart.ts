import { Colors } from '@/constants/theme';
import { pathData } from '@/features/map/track-drawing';
import { eventsWithin, isImpact } from '@/features/timeline/timeline';
import { G_LABELS } from '@/utils/format';
import type { Pausable } from '@/utils/pacing';
import { SPEED_LABELS, speedIn } from '@/utils/units';

import { overlapOf, spanAround } from './export-span';
import type { Subject } from './overlay-plan';

export const CHART_SIDE_SEC = 15;
const STEP_SEC = 0.1;
const TICK_SEC = 5;
const BOX = { width: 360, height: 130, left: 34, right: 344, top: 22, bottom: 112 };
const { text, textSecondary, border, blueText, warningText } = Colors.light;

type Curve = { label: string; color: string; dashed?: boolean; values: (number | null)[] };

function plot(
  title: string,
  secs: number[],
  curves: Curve[],
  [low, high]: number[],
  marks: number[],
): string {
  const x = (sec: number): number =>
    BOX.left + ((sec + CHART_SIDE_SEC) / (2 * CHART_SIDE_SEC)) * (BOX.right - BOX.left);
  const y = (value: number): number =>
    BOX.bottom - ((value - low) / (high - low)) * (BOX.bottom - BOX.top);
  const shapes = [low, (low + high) / 2, high].map(
    (value) =>
      `<path d="M${BOX.left} ${y(value)}H${BOX.right}" stroke="${border}" stroke-width=".5"/>` +
      `<text x="${BOX.left - 4}" y="${y(value) + 3}" text-anchor="end">${value}</text>`,
  );
  for (let sec = -CHART_SIDE_SEC; sec <= CHART_SIDE_SEC; sec += TICK_SEC) {
    shapes.push(
      `<text x="${x(sec)}" y="${BOX.height - 5}" text-anchor="middle">${sec > 0 ? '+' : ''}${sec} s</text>`,
    );
  }
  for (const sec of marks) {
    shapes.push(
      `<path d="M${x(sec).toFixed(1)} ${BOX.top}V${BOX.bottom}" stroke="${text}" stroke-width=".7"/>`,
    );
  }
  for (const { color, dashed, values } of curves) {
    // A line is broken where nothing was measured.
    const runs: { x: number; y: number }[][] = [];
    values.forEach((value, index) => {
      if (value === null) return;
      if ((values[index - 1] ?? null) === null) runs.push([]);
      runs[runs.length - 1].push({ x: x(secs[index]), y: y(value) });
    });
    const pen = `fill="none" stroke="${color}" stroke-width="1.5"${dashed ? ' stroke-dasharray="3 2"' : ''}`;
    shapes.push(`<path d="${runs.map(pathData).join('')}" ${pen}/>`);
  }
  const isEmpty = curves.every(({ values }) => values.every((value) => value === null));
  const key = isEmpty
    ? 'not measured'
    : curves.map(({ label, color }) => `<tspan fill="${color}">${label}</tspan>`).join(' ');
  return (
    `<svg role="img" aria-label="${title}" viewBox="0 0 ${BOX.width} ${BOX.height}" font-size="9" fill="${textSecondary}">` +
    `<text y="11" font-size="11"><tspan font-weight="600" fill="${text}">${title}</tspan> ${key}</text>${shapes.join('')}</svg>`
  );
}

/** Speed and G around a moment, as two SVG elements. Upright lines mark the moment and each impact. */
export function* chartsOf({ timeline, units }: Subject, momentSec: number): Pausable<string[]> {
  const shown = overlapOf(timeline, spanAround(momentSec, CHART_SIDE_SEC));
  const secs: number[] = [];
  const [speeds, forward, side]: Curve['values'][] = [[], [], []];
  for (
    let step = Math.ceil((shown.fromSec - momentSec) / STEP_SEC);
    momentSec + step * STEP_SEC <= shown.toSec;
    step++
  ) {
    const { motion, g } = timeline.at(momentSec + step * STEP_SEC);
    secs.push(step * STEP_SEC);
    speeds.push(typeof motion?.speedMps === 'number' ? speedIn(units, motion.speedMps) : null);
    forward.push(g?.longG ?? null);
    side.push(g?.latG ?? null);
    yield;
  }
  const impacts = eventsWithin(timeline.events, shown).filter(isImpact);
  const marks = [0, ...impacts.map(({ tripSec }) => tripSec - momentSec)];
  const top = (values: Curve['values'], step: number): number =>
    step * Math.max(1, Math.ceil(Math.max(...values.map((value) => Math.abs(value ?? 0))) / step));
  const speed = plot(
    'Speed',
    secs,
    [{ label: SPEED_LABELS[units], color: blueText, values: speeds }],
    [0, top(speeds, 20)],
    marks,
  );
  yield;
  const topG = top([...forward, ...side], 0.5);
  const forces = [
    { label: `— ${G_LABELS.longG} (braking is below 0)`, color: blueText, values: forward },
    { label: `- - ${G_LABELS.latG}`, color: warningText, dashed: true, values: side },
  ];
  return [speed, plot('G, smoothed', secs, forces, [-topG, topG], marks)];
}
