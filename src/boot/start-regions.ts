import { regionDevice } from '@/device/regions/region-device';
import type { Core } from '@/features/core';
import type { Recording } from '@/features/recording/recording.types';
import { nameOf, placeText } from '@/features/regions/place-names';
import { createRegions, type Regions } from '@/features/regions/regions';

export function startRegions(core: Core, recording: Recording): Regions {
  const regions = createRegions({ ...core, device: regionDevice, recording: recording.busy });
  recording.namePlacesWith((position) => nameOf(regions.streets.get(), position).then(placeText));
  return regions;
}
