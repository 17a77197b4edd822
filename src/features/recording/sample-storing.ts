import type { Core } from '@/features/core';
import type { Fix } from '@/features/telemetry/telemetry.types';

import type { ClipLifecycle } from './clip-lifecycle';
import { BRIDGED_GAP_SEC, inThousandths, type OpenClip, type Step } from './open-clip';
import type { Recording } from './recording.types';

/** A long step, as through a tunnel, may have this share of its time in the gaps between clips. */
const UNFILMED_SHARE = 0.1;
/** The wall clock has been set when it differs from a clip's own count by more than this. */
const CLOCK_STEP_SEC = 1;

/** Stores each sample in the clip that its timestamp lies in, whenever it arrives. */
export function storeSamplesInClips(
  { clock, newId, telemetry }: Pick<Core, 'clock' | 'newId' | 'telemetry'>,
  clips: ClipLifecycle,
): Pick<Recording, 'noteSpeedLimit'> {
  let lastTrustedSec = Infinity;

  /** Shares a step out among the clips that filmed it. Across a break, the way is not known. */
  function shareStep({ atSec, stepM, speedMps }: Fix): void {
    const fromSec = Math.min(lastTrustedSec, atSec);
    lastTrustedSec = atSec;
    const step: Step = { fromSec, toSec: atSec, distanceM: stepM, speedMps: speedMps ?? 0 };
    const touched = clips
      .recent()
      .filter((clip) => clip.startSec <= atSec && clip.endSec > fromSec);
    const spanSec = atSec - fromSec;
    const unfilmedSec = touched.reduce((sec, clip) => sec - clip.filmedSec(step), spanSec);
    if (unfilmedSec > Math.max(BRIDGED_GAP_SEC, spanSec * UNFILMED_SHARE)) step.distanceM = 0;
    for (const clip of touched) clip.addStep(step);
  }

  /** The error is that of the clock which labelled the clip, so none is taken once that was set. */
  function noteClockError(clip: OpenClip, clockErrorSec: number): void {
    if (clip.row.clockErrorSec === clockErrorSec) return;
    const wallSec = (clock.epochMs() - Date.parse(clip.row.startedAt)) / 1000;
    if (Math.abs(wallSec - clip.tSec(clock.nowSec())) < CLOCK_STEP_SEC) clip.set({ clockErrorSec });
  }

  function storePoint(fix: Fix): OpenClip | undefined {
    const { atSec, lat, lon, speedMps, headingDeg, accuracyM, impossible } = fix;
    const clip = clips.clipAt(atSec);
    clip?.add('track', [
      clip.tSec(atSec),
      lat,
      lon,
      speedMps,
      headingDeg,
      accuracyM,
      Number(impossible),
    ]);
    return clip;
  }

  // A kill must not take the first fixes while they wait for their verdict, which then replaces them.
  telemetry.fixes.subscribe((fix) => fix.confirmed || storePoint(fix));

  telemetry.trackFixes.subscribe((fix) => {
    const { lat, lon, trusted } = fix;
    if (trusted) shareStep(fix);
    const clip = storePoint(fix);
    if (!clip || !trusted) return;
    noteClockError(clip, inThousandths(fix.clockErrorSec));
    if (clip.row.startLat === undefined) clip.set({ startLat: lat, startLon: lon });
  });

  telemetry.gReadings.subscribe(({ atSec, longG, latG }) => {
    const clip = clips.clipAt(atSec);
    clip?.add('g', [clip.tSec(atSec), inThousandths(longG), inThousandths(latG)]);
  });

  telemetry.gEvents.subscribe(({ atSec, ...event }) => {
    // Impacts take a quicker way: see `incidents.ts`.
    const clip = event.kind === 'impact' ? undefined : clips.clipAt(atSec);
    clip?.add('gEvents', { ...event, clipId: clip.row.id, tSec: clip.tSec(atSec) });
  });

  return {
    noteSpeedLimit({ atSec, ...event }) {
      const clip = clips.clipAt(atSec);
      if (!clip) return;
      clip.add('speedLimits', {
        ...event,
        id: newId(),
        clipId: clip.row.id,
        tSec: clip.tSec(atSec),
      });
      if (event.exceeded) clip.set({ speedingCount: (clip.row.speedingCount ?? 0) + 1 });
    },
  };
}
