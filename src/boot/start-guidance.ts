import { watchConnection } from '@/device/network';
import { createSpeech } from '@/device/speech';
import type { Core } from '@/features/core';
import { createGuidance, type Guidance } from '@/features/guidance/guidance';
import { createHttpRouting } from '@/features/guidance/http-routing';
import { serversOf } from '@/features/guidance/servers';

export function startGuidance(core: Core): Promise<Guidance> {
  return createGuidance({
    ...core,
    routing: createHttpRouting(core, () => serversOf(core.settings.get())),
    speech: createSpeech(),
    online: watchConnection(core.notices.failure('The connection cannot be watched')),
  });
}
