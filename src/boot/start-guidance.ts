import { createSpeech } from '@/device/sound/speech';
import type { Core } from '@/features/core';
import { createGuidance, type Guidance } from '@/features/guidance/guidance';
import { createRegionRouting } from '@/features/regions/region-routing';
import type { Regions } from '@/features/regions/regions';
import { createHttpRouting } from '@/features/routing/http-routing';
import { serversOf } from '@/features/routing/servers';
import type { Observable } from '@/utils/observable';

export function startGuidance(
  core: Core,
  regions: Regions,
  online: Observable<boolean>,
): Promise<Guidance> {
  const server = createHttpRouting(core, () => serversOf(core.settings.get()));
  return createGuidance({
    ...core,
    routing: createRegionRouting({ ...core, regions, server, foreground: core.system.foreground }),
    speech: createSpeech(),
    online,
  });
}
