import type { Core } from '@/features/core';
import { snapshotFolder } from '@/features/storage/media-paths';

import type { ClipLog } from './clip-log';
import type { Journal } from './journal';

/** Time and position are those of the press, however long the camera takes. */
export async function takeSnapshot(
  { camera, clock, newId, telemetry }: Pick<Core, 'camera' | 'clock' | 'newId' | 'telemetry'>,
  journal: Journal,
  log: ClipLog,
): Promise<void> {
  const id = newId();
  const position = telemetry.position.get();
  const snapshot = {
    id,
    clipId: log.row.id,
    tSec: log.tSec(clock.nowSec()),
    filePath: `${snapshotFolder(log.row.filePath)}/${id}.jpg`,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
  };
  await camera.takePhoto(snapshot.filePath);
  log.unsaved.snapshots.push(snapshot);
  await journal.flush();
}
