import { useEffect, useRef, useState } from 'react';

import type { PermissionName } from '@/device/permissions/permissions.types';
import { useSettings } from '@/features/preferences/use-settings';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';

export type Access = {
  /** The first permission that is neither given nor waived. */
  missing: PermissionName | undefined;
  /** Waives that one alone. Recording starts once no other is missing. */
  recordAnyway(): void;
};

export function useAccess(focused: boolean): Access {
  const status = useObservable(useCore().permissions.status);
  const recording = useRecordingService();
  const onTrip = useObservable(recording.status).kind !== 'idle';
  const { audio } = useSettings();
  const [waived, setWaived] = useState<PermissionName[]>([]);
  const startWanted = useRef(false);

  const needed: PermissionName[] = audio
    ? ['camera', 'microphone', 'location']
    : ['camera', 'location'];
  const lacking = needed.filter(
    (name) => (status[name] === 'unasked' || status[name] === 'denied') && !waived.includes(name),
  );
  // Auto-start and the quick action go straight to the notices, and no card covers a trip.
  const waivable = lacking.filter((name) => name !== 'camera');
  if (onTrip && waivable.length > 0) setWaived([...waived, ...waivable]);
  const missing: PermissionName | undefined = lacking[0];

  useEffect(() => {
    if (!focused) startWanted.current = false;
    if (missing || !startWanted.current) return;
    startWanted.current = false;
    void recording.start();
  }, [focused, missing, recording]);

  return {
    missing,
    recordAnyway() {
      startWanted.current = true;
      setWaived([...waived, waivable[0]]);
    },
  };
}
