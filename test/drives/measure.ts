import { createFixCleaner } from '@/features/telemetry/fix-cleaner';
import { createGMeter } from '@/features/telemetry/g-meter';
import { RAD_PER_DEG, turnDeg } from '@/utils/geo';

export const G = 9.81;

export const sum = (values) => values.reduce((total, value) => total + value, 0);
export const mean = (values) => sum(values) / values.length;
export const within = (rows, fromSec, toSec) =>
  rows.filter(({ atSec }) => atSec >= fromSec && atSec <= toSec);

/** Runs a drive through the telemetry rules, without a clock or a recorder. */
export function measure({ fixes: rawFixes = [], samples = [] }) {
  const fixes = [];
  const readings = [];
  const events = new Map();
  let ids = 0;
  const cleaner = createFixCleaner({
    onFix: (fix) => fix.trusted && meter.addFix(fix),
    onTrackFix: (fix) => fixes.push(fix),
  });
  const meter = createGMeter({
    newId: () => `event-${ids++}`,
    onReading: (reading) => readings.push(reading),
    onExcursion: (event) => events.set(event.id, event),
  });

  let next = 0;
  function addFixesUntil(sec) {
    for (; next < rawFixes.length && rawFixes[next].atSec <= sec; next++)
      cleaner.add(rawFixes[next], rawFixes[next].atSec);
  }
  for (const sample of samples) {
    addFixesUntil(sample.atSec);
    meter.addSample(sample);
  }
  addFixesUntil(Infinity);
  cleaner.flush();
  meter.flush();
  const distanceM = sum(fixes.map((fix) => fix.stepM));
  return { fixes, readings, events: [...events.values()], distanceM };
}

/** An event is false when GPS speed shows no change of 0.3 g the same way within 3 s. */
export function isFalse({ kind, atSec }, fixes) {
  const sign = kind === 'hardBrake' ? -1 : 1;
  const near = within(fixes, atSec - 3, atSec + 3).filter((fix) => fix.speedMps !== null);
  return !near.slice(1).some((to, index) => {
    const spanSec = to.atSec - near[index].atSec;
    return spanSec > 0.5 && (sign * (to.speedMps - near[index].speedMps)) / spanSec >= 0.3 * G;
  });
}

/** The least RMS error of `readings` against `truth` over delays of 0 to 0.5 s. */
export function rmsError(readings, truth, axis) {
  const byTick = new Map(
    readings.map((reading) => [Math.round(reading.atSec * 10), reading[axis]]),
  );
  const errors = [0, 1, 2, 3, 4, 5].map((delay) => {
    const pairs = truth
      .map((row) => [row[axis], byTick.get(Math.round(row.atSec * 10) + delay)])
      .filter(([wanted, got]) => wanted !== null && got !== undefined);
    return Math.sqrt(mean(pairs.map(([wanted, got]) => (got - wanted) ** 2)));
  });
  return Math.min(...errors);
}

/** Stretches of 4 s or more in which speed × turn rate stays above 0.3 g one way. */
export function longCorners(fixes) {
  const usable = fixes.filter((fix) => fix.speedMps !== null && fix.headingDeg !== null);
  const corners = [];
  let open = null;
  usable.slice(1).forEach((to, index) => {
    const from = usable[index];
    const rate = (turnDeg(from.headingDeg, to.headingDeg) * RAD_PER_DEG) / (to.atSec - from.atSec);
    const latG = (((from.speedMps + to.speedMps) / 2) * rate) / G;
    if (!(Math.abs(latG) >= 0.3) || (open && latG * open.values[0] < 0)) open = null;
    else if (open) Object.assign(open, { toSec: to.atSec, values: [...open.values, latG] });
    else corners.push((open = { fromSec: from.atSec, toSec: to.atSec, values: [latG] }));
  });
  return corners
    .filter(({ values }) => values.length >= 4)
    .map(({ fromSec, toSec, values }) => ({ fromSec, toSec, latG: mean(values) }));
}

/** The camera's axis, flattened onto the plane that the drive's mean reading stands on. */
export function backwardOf(samples) {
  const up = ['x', 'y', 'z'].map((axis) => mean(samples.map((sample) => sample[axis])));
  const square = sum(up.map((part) => part ** 2));
  const flat = up.map((part, index) => (index === 2 ? 1 : 0) - (part * up[2]) / square);
  return flat.map((part) => part / Math.hypot(...flat));
}

/** Adds `sizeG(atSec)` along a unit vector. */
export function withAdded(samples, [dx, dy, dz], sizeG) {
  return samples.map(({ atSec, x, y, z }) => {
    const added = sizeG(atSec) * G;
    return { atSec, x: x + dx * added, y: y + dy * added, z: z + dz * added };
  });
}
