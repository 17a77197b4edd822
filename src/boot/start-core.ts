import { openDatabase } from '@/db/database';
import type { Core } from '@/features/core';
import { loadSettings } from '@/features/preferences/settings';
import { createRecording } from '@/features/recording/recording';
import type { Recording } from '@/features/recording/recording.types';
import { keepFocusOnRoad } from '@/features/recording/road-focus';
import { createLibrary } from '@/features/storage/library';
import { loadProtection } from '@/features/storage/protection';
import { startRecovery } from '@/features/storage/recovery';
import { judgeStoredTracks } from '@/features/telemetry/stored-tracks';
import { createTelemetry } from '@/features/telemetry/telemetry';
import { createHolds } from '@/utils/holds';
import { failureMessage, type Notices } from '@/utils/notices';

import { endNoticesAtTripStart, soundAlarms } from './attend-notices';
import type { Devices } from './devices';

export type StartedCore = {
  core: Core;
  recording: Recording;
  /** Recovery runs on behind the first screen, so that it never delays a recording. */
  recovered: Promise<void>;
};

/** Plain TypeScript: the phone, the browser, the commands and the tests all start from here. */
export async function startCore(devices: Devices, notices: Notices): Promise<StartedCore> {
  const { camera, clock, display, files, footage, newId, permissions, region, sound, system } =
    devices;
  soundAlarms(notices, sound);
  const database = await openDatabase(devices.sql, devices.migrations);
  const library = createLibrary({ database, files });
  const recovery = await startRecovery({
    clock,
    database,
    files,
    footage,
    library,
    newId,
    notices,
  });
  const protection = await loadProtection({ clock, database, files, notices });
  const settings = await loadSettings(devices.storage, devices.units, (error) =>
    notices.post({
      id: 'settings',
      ...failureMessage('Your settings could not be read, so the defaults apply', error, 'warning'),
    }),
  );

  const awake = createHolds();
  const applyAwake = (): Promise<void> =>
    display.setAwake(awake.held.get()).catch(notices.failure('The screen may not stay awake'));
  awake.held.subscribe(applyAwake);
  system.foreground.subscribe((foreground) => foreground && awake.held.get() && applyAwake());

  const core: Core = {
    camera,
    clock,
    database,
    files,
    newId,
    notices,
    permissions,
    region,
    settings,
    sound,
    system,
    setDimmed: display.setDimmed,
    holdAwake: awake.take,
    library,
    telemetry: createTelemetry({ ...devices, notices }),
  };
  const recovered = recovery.finished.then(() =>
    judgeStoredTracks(database).catch(
      notices.failure('Older clips were not checked for GPS errors'),
    ),
  );
  const recording = createRecording({ ...core, footage, protection });
  keepFocusOnRoad(core, recording.cameraSetup);
  endNoticesAtTripStart(notices, recording.status);
  return { core, recovered, recording };
}
