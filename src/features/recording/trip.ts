import { findOpenTrip } from '@/db/open-trip';
import type { Core } from '@/features/core';
import { secondsSince } from '@/utils/clock';

/** Away for longer than this, the driver is on another drive. */
export const SAME_DRIVE_SEC = 30 * 60;

/** One press of Record, resumes included. */
export type Trip = {
  id: string;
  /** The uptime at its first frame, where its timeline starts; null until there is one. */
  zeroUptimeSec: number | null;
  /** The length of its clips that have ended. */
  recordedSec: number;
  /** Where on its timeline a kill cut it off; null for a trip that began in this launch. */
  cutOffSec: number | null;
};

export function newTrip(id: string): Trip {
  return { id, zeroUptimeSec: null, recordedSec: 0, cutOffSec: null };
}

/** The trip that was open when the app last died, unless that was another drive. */
export async function loadCutOffTrip({
  clock,
  database,
}: Pick<Core, 'clock' | 'database'>): Promise<Trip | null> {
  const open = await findOpenTrip(database);
  if (!open) return null;
  const { tripId, tripSec, durationSec, endReason, startedAt, uptimeSec } = open.lastClip;
  if (uptimeSec === null || endReason === 'stop' || endReason === 'storage') return null;
  const sinceStartSec = secondsSince(clock, { uptimeSec, epochMs: Date.parse(startedAt) });
  if (sinceStartSec - durationSec > SAME_DRIVE_SEC) return null;
  return {
    id: tripId,
    zeroUptimeSec: clock.uptimeSec() - Math.max(sinceStartSec, durationSec) - tripSec,
    recordedSec: open.recordedSec,
    cutOffSec: tripSec + durationSec,
  };
}
