import { useEffect } from 'react';

import type { PermissionName } from '@/device/permissions/permissions.types';
import { useSettings } from '@/features/preferences/use-settings';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import type { Tone } from '@/utils/notices';

import { permissionAction } from './permission-action';

type Options = {
  tone?: Tone;
  /** Gives it a button that leads there. */
  permission?: PermissionName;
};

function useNoticeWhile(
  holds: boolean,
  text: string,
  { tone = 'warning', permission }: Options = {},
): void {
  const core = useCore();
  const status = useObservable(core.permissions.status);
  const unasked = permission !== undefined && status[permission] === 'unasked';
  useEffect(() => {
    if (!holds) return;
    const action = permission && permissionAction(core, permission, unasked);
    core.notices.post({ id: text, text, tone, action });
    return () => core.notices.withdraw(text);
  }, [core, holds, permission, text, tone, unasked]);
}

/** Posts a notice for as long as its cause lasts. One that is dismissed returns with its cause. */
export function useConditionNotices(): void {
  const { permissions, system } = useCore();
  const { location, microphone } = useObservable(permissions.status);
  const setup = useObservable(useRecordingService().cameraSetup);
  const { audio } = useSettings();

  useNoticeWhile(
    useObservable(system.unplugged),
    'Plug the phone in: video and GPS drain the battery fast.',
    { tone: 'info' },
  );
  useNoticeWhile(
    setup?.frames === false,
    'Sign reading is off: this phone cannot run it beside the video.',
  );
  useNoticeWhile(
    setup?.photos === false,
    'Snapshots are off: this phone cannot take them beside the video.',
  );
  useNoticeWhile(
    audio && microphone === 'granted' && setup?.hasAudio === false,
    'The microphone is busy. Sound returns with the first clip after it is free.',
  );
  useNoticeWhile(audio && microphone !== 'granted', 'No microphone access: clips have no sound.', {
    permission: 'microphone',
  });
  useNoticeWhile(
    location === 'approximate',
    'Location is only approximate. Allow precise location to record speed and track.',
    { permission: 'location' },
  );
  useNoticeWhile(
    location === 'unasked' || location === 'denied',
    'No location access: clips have no speed or track.',
    { permission: 'location' },
  );
}
