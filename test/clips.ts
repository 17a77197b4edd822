import { putClip } from '@/db/clip-writes';
import {
  gEvents,
  gSamples,
  protectMarks,
  snapshots,
  speedLimitEvents,
  trackPoints,
} from '@/db/schema';

/** A saved one-minute clip that began at 14:03:00 on its own clock. */
export function clipRow(id, fields = {}) {
  return {
    id,
    startedAt: '2026-03-14T13:03:00.000Z',
    utcOffsetMin: 60,
    durationSec: 60,
    tripSec: 0,
    filePath: `clips/${id}/video.mov`,
    resolution: 'medium',
    state: 'saved',
    endReason: 'stop',
    tripId: `trip of ${id}`,
    ...fields,
  };
}

/** Stores a clip and its child rows, as a finished recording leaves them. */
export async function storeClip(database, row, children = {}) {
  const { track = [], g = [], events = [], stills = [], limits = [], marks = [] } = children;
  const start = track[0] && { startLat: track[0].lat, startLon: track[0].lon };
  await database.transaction(async (tx) => {
    await putClip(tx, { ...start, ...row });
    const tables = [
      [trackPoints, track],
      [gSamples, g],
      [gEvents, events],
      [protectMarks, marks],
      [snapshots, stills],
      [speedLimitEvents, limits],
    ];
    for (const [table, rows] of tables) {
      for (let from = 0; from < rows.length; from += 1000) {
        await tx
          .insert(table)
          .values(rows.slice(from, from + 1000).map((child) => ({ ...child, clipId: row.id })));
      }
    }
  });
  database.changes.emit('clips');
}
