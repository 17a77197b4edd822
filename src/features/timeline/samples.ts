import type { Database } from '@/db/database';
import { type PackedG, readGSamples, readTrack, readTrackCorners } from '@/db/timeline';
import type { LatLon } from '@/utils/geo';

import { createTimeline, loadTimeline, MAX_BRIDGE_SEC, type Timeline } from './timeline';

const OPENING_SEC = 15;

export type Samples = {
  timeline: Timeline;
  g: PackedG[];
  /** The box around the whole path; empty when there is none. */
  corners: LatLon[];
  /** Later moments are not loaded, which is not the same as having no GPS. */
  knownUntilSec: number;
};

/** Enough for the first marker and readout, at much the same cost for any length of clip. */
export async function loadOpeningSamples(database: Database, clipId: string): Promise<Samples> {
  const [track, g, corners] = await Promise.all([
    readTrack(database, clipId, OPENING_SEC + MAX_BRIDGE_SEC),
    readGSamples(database, clipId, OPENING_SEC + 1),
    readTrackCorners(database, clipId),
  ]);
  return { timeline: createTimeline(track), g, corners, knownUntilSec: OPENING_SEC };
}

export async function loadAllSamples(
  database: Database,
  clipId: string,
  { corners }: Samples,
): Promise<Samples> {
  const [timeline, g] = await Promise.all([
    loadTimeline(database, clipId),
    readGSamples(database, clipId),
  ]);
  return { timeline, g, corners, knownUntilSec: Infinity };
}
