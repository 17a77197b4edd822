import { album } from '@/device/album/album';
import { overlayKit } from '@/device/overlay/overlay-kit';
import type { Core } from '@/features/core';
import { openExportQueue } from '@/features/export/export-queue';
import type { ExportQueue } from '@/features/export/export-queue.types';
import type { Recording } from '@/features/recording/recording.types';

export function startExportQueue(core: Core, recording: Recording): Promise<ExportQueue> {
  return openExportQueue({ ...core, recording, album, kit: overlayKit });
}
