import type { Core } from '@/features/core';
import { snapshotFolder } from '@/features/storage/media-paths';

import type { ClipWriter } from './clip-writer';
import type { OpenClip } from './open-clip';

/** Time and position are those of the press, however long the camera takes. */
export async function takeSnapshot(
  { camera, clock, newId, telemetry }: Pick<Core, 'camera' | 'clock' | 'newId' | 'telemetry'>,
  writer: ClipWriter,
  clip: OpenClip,
): Promise<void> {
  const id = newId();
  const position = telemetry.position.get();
  const snapshot = {
    id,
    clipId: clip.row.id,
    tSec: clip.tSec(clock.nowSec()),
    filePath: `${snapshotFolder(clip.row.filePath)}/${id}.jpg`,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
  };
  clip.holdsEvidence = true;
  await camera.takePhoto(snapshot.filePath);
  clip.add('snapshots', snapshot);
  await writer.flush();
}
