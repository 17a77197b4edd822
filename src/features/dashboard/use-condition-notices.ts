import { useEffect } from 'react';

import { useSettings } from '@/features/preferences/use-settings';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import type { Tone } from '@/utils/notices';

function useNoticeWhile(holds: boolean, text: string, tone: Tone = 'warning'): void {
  const { notices } = useCore();
  useEffect(() => {
    if (!holds) return;
    notices.post({ id: text, text, tone });
    return () => notices.withdraw(text);
  }, [holds, notices, text, tone]);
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
    'info',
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
    'This clip has no sound. The next one will, if the microphone is free.',
  );
  useNoticeWhile(
    audio && microphone !== 'granted',
    'No microphone access: recording without sound.',
  );
  useNoticeWhile(
    location === 'approximate',
    'Location is only approximate. Allow precise location to record speed and track.',
  );
  useNoticeWhile(
    location === 'unasked' || location === 'denied',
    'No location access: recording without speed or track.',
  );
}
