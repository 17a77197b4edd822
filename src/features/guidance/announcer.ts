import type { Speech } from '@/device/sound/speech.types';
import type { Core } from '@/features/core';

export type Announcer = { say(text: string): void; hush(): void };

/** The voice of guidance: silent while muted or in a call. */
export function createAnnouncer({
  notices,
  settings,
  system,
  speech,
}: Pick<Core, 'notices' | 'settings' | 'system'> & { speech: Speech }): Announcer {
  let failing = false;
  return {
    say(text) {
      if (settings.get().voiceMuted || system.inCall.get()) return;
      // The engine joins a road's names with slashes, which a voice would read out.
      speech.say(text.replaceAll('/', ', ')).then(
        () => (failing = false),
        (error) => {
          if (!failing) notices.failure('Directions cannot be spoken')(error);
          failing = true;
        },
      );
    },
    hush: () => void speech.stop().catch(notices.failure('The voice did not stop')),
  };
}
