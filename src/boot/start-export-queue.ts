import { album } from '@/device/album/album';
import { createExportKit } from '@/device/export/export-kit';
import type { Core } from '@/features/core';
import { openExportQueue } from '@/features/export/export-queue';
import type { ExportQueue } from '@/features/export/export-queue.types';
import type { Recording } from '@/features/recording/recording.types';
import type { Regions } from '@/features/regions/regions';

export function startExportQueue(
  core: Core,
  recording: Recording,
  regions: Regions,
): Promise<ExportQueue> {
  const streets = () => regions.loaded.then(() => regions.streets.get());
  return openExportQueue({ ...core, recording, album, streets, kit: createExportKit(core.files) });
}
