import type { CameraConfig } from '@/device/camera/camera.types';
import type { Core } from '@/features/core';
import { createHolds } from '@/utils/holds';
import { failureMessage } from '@/utils/notices';
import type { Observable } from '@/utils/observable';

import type { CameraKeeper } from './camera-keeper';
import type { Recording } from './recording.types';

const NOTICE_ID = 'preview';

type Needs = Pick<Core, 'camera' | 'notices' | 'permissions' | 'settings' | 'system'> & {
  keeper: CameraKeeper;
  busy: Observable<boolean>;
  wantedConfig(): CameraConfig;
};

/** While no trip needs the camera, keeps it open for as long as its picture is on screen. */
export function keepPreview(needs: Needs): Recording['holdPreview'] {
  const { busy, camera, keeper, notices, permissions, settings, system, wantedConfig } = needs;
  const viewers = createHolds();

  const isSpokenFor = (): boolean => keeper.lent.get() || (busy.get() && system.foreground.get());
  const isWanted = (): boolean =>
    viewers.held.get() && system.foreground.get() && permissions.status.get().camera === 'granted';

  function report(error: unknown): void {
    if (isSpokenFor() || !system.foreground.get()) return;
    // The error seldom says which of the two it was.
    const what = keeper.setup.get()?.hasAudio ? 'The camera or the microphone' : 'The camera';
    void keeper.close();
    notices.post({
      id: NOTICE_ID,
      action: { label: 'Try again', run: follow },
      ...failureMessage(`${what} is not available`, error),
    });
  }

  /** A busy microphone can fail the whole camera, so the picture alone is tried before giving up. */
  async function open(config: CameraConfig): Promise<void> {
    try {
      await keeper.open(config);
    } catch (error) {
      if (!config.audio || isSpokenFor() || !isWanted()) throw error;
      await keeper.open({ ...config, audio: false });
    }
  }

  function follow(): void {
    if (isSpokenFor()) return;
    if (isWanted()) open(wantedConfig()).catch(report);
    else void keeper.close();
  }

  for (const source of [
    busy,
    keeper.lent,
    viewers.held,
    settings,
    permissions.status,
    system.foreground,
    system.inCall,
  ]) {
    source.subscribe(follow);
  }
  camera.lost.subscribe(report);
  keeper.setup.subscribe((setup) => setup && notices.withdraw(NOTICE_ID));
  return viewers.take;
}
