import { regionDevice } from '@/device/regions/region-device';
import type { Core } from '@/features/core';
import type { Recording } from '@/features/recording/recording.types';
import { createRegions, type Regions } from '@/features/regions/regions';

export function startRegions(core: Core, recording: Recording): Regions {
  return createRegions({ ...core, device: regionDevice, recording: recording.busy });
}
