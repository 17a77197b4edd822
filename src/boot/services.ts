import type { Core } from '@/features/core';
import type { Recording } from '@/features/recording/recording.types';

import type { startExportQueue } from './start-export-queue';
import type { startGuidance } from './start-guidance';
import type { startSpeedWatch } from './start-speed-watch';

export type Services = {
  core: Core;
  recording: Recording;
  guidance: Awaited<ReturnType<typeof startGuidance>>;
  exportQueue: Awaited<ReturnType<typeof startExportQueue>>;
  speedWatch: Awaited<ReturnType<typeof startSpeedWatch>>;
};
