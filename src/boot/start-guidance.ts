import { watchConnection } from '@/device/network/network';
import { createSpeech } from '@/device/sound/speech';
import type { Core } from '@/features/core';
import { createGuidance, type Guidance } from '@/features/guidance/guidance';
import { createHttpRouting } from '@/features/routing/http-routing';
import { serversOf } from '@/features/routing/servers';

export function startGuidance(core: Core): Promise<Guidance> {
  return createGuidance({
    ...core,
    routing: createHttpRouting(core, () => serversOf(core.settings.get())),
    speech: createSpeech(),
    online: watchConnection(core.notices.failure('The connection cannot be watched')),
  });
}
