import type { Core } from '@/features/core';
import { PROTECTED_SPAN_SEC } from '@/features/storage/protection';

import { type ClipLog, inThousandths } from './clip-log';
import type { Journal } from './journal';
import type { Recording } from './recording.types';

/** Files each sample under the clip that its timestamp lies in, whenever it arrives. */
export function fileSamples(
  { telemetry, newId }: Pick<Core, 'telemetry' | 'newId'>,
  journal: Journal,
): Pick<Recording, 'noteSpeedLimit'> {
  /** The clip of the last trusted fix, where the next fix's step begins. */
  let stepFrom: ClipLog | undefined;

  telemetry.fixes.subscribe((fix) => {
    const log = journal.logAt(fix.atSec);
    log?.unsaved.track.push([
      log.tSec(fix.atSec),
      fix.lat,
      fix.lon,
      fix.speedMps,
      fix.headingDeg,
      fix.accuracyM,
    ]);
    if (!fix.trusted) return;
    if (log) {
      const { distanceM = 0, maxSpeedMps = 0, startLat } = log.row;
      const stepIsRecorded = stepFrom && stepFrom.startSec >= log.unbrokenSinceSec;
      log.set({
        distanceM: distanceM + (stepIsRecorded ? fix.stepM : 0),
        maxSpeedMps: Math.max(maxSpeedMps, fix.speedMps ?? 0),
        ...(startLat === undefined && { startLat: fix.lat, startLon: fix.lon }),
      });
    }
    stepFrom = log;
  });

  telemetry.gReadings.subscribe(({ atSec, longG, latG }) => {
    const log = journal.logAt(atSec);
    log?.unsaved.g.push([log.tSec(atSec), inThousandths(longG), inThousandths(latG)]);
  });

  telemetry.gEvents.subscribe(({ atSec, id, kind, peakG }) => {
    // An impact during an interruption is evidence too, so it stays with the clip before.
    const log = journal.logAt(atSec, kind === 'impact' ? PROTECTED_SPAN_SEC : undefined);
    log?.unsaved.gEvents.push({ id, kind, peakG, clipId: log.row.id, tSec: log.tSec(atSec) });
    if (kind === 'impact') void journal.flush();
  });

  return {
    noteSpeedLimit({ atSec, ...event }) {
      const log = journal.logAt(atSec);
      if (!log) return;
      log.unsaved.speedLimits.push({
        ...event,
        id: newId(),
        clipId: log.row.id,
        tSec: log.tSec(atSec),
      });
      if (event.exceeded) log.set({ speedingCount: (log.row.speedingCount ?? 0) + 1 });
    },
  };
}
