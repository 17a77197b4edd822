import type { Database } from '@/db/database';
import type { TrackPoint } from '@/db/schema';
import {
  nextUnjudgedTrack,
  readLeadIn,
  readTrackPart,
  storeTrackVerdict,
  type TrackVerdict,
} from '@/db/unjudged-tracks';
import { isTrusted } from '@/utils/geo';

import { createPlausibilityJudge } from './plausibility';

async function judgeTrack(database: Database, clipId: string): Promise<TrackVerdict> {
  const verdict: TrackVerdict = {
    impossibleSecs: [],
    figures: { maxSpeedMps: 0, startLat: null, startLon: null },
  };
  const { impossibleSecs, figures } = verdict;
  const judge = createPlausibilityJudge<TrackPoint & { atSec: number }>({
    onFinal({ fix, impossible }) {
      if (fix.clipId !== clipId) return;
      if (impossible) impossibleSecs.push(fix.atSec);
      if (impossible || !isTrusted(fix.accuracyM)) return;
      figures.maxSpeedMps = Math.max(figures.maxSpeedMps, fix.speedMps ?? 0);
      figures.startLat ??= fix.lat;
      figures.startLon ??= fix.lon;
    },
  });
  // Without the way there, the last speed before a crash at a clip's start would seem a spike.
  for (const point of await readLeadIn(database, clipId))
    if (point.tSec < 0) judge.add({ ...point, atSec: point.tSec });
  let part = await readTrackPart(database, clipId, Number.MIN_SAFE_INTEGER);
  while (part.length) {
    for (const point of part) judge.add({ ...point, atSec: point.tSec });
    part = await readTrackPart(database, clipId, part[part.length - 1].tSec);
  }
  judge.settle();
  return verdict;
}

/**
 * Marks the impossible fixes in tracks that were stored without marks, and puts their clips' top
 * speed and start right. Each track is judged once; a launch goes on where the last one stopped.
 */
export async function judgeStoredTracks(database: Database): Promise<void> {
  for (let next; (next = await nextUnjudgedTrack(database));)
    await storeTrackVerdict(database, next, await judgeTrack(database, next.clipId));
}
