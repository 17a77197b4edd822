import type { ReactElement } from 'react';

import { RoundControl } from '@/components/round-control';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { PROTECTED_SPAN_TEXT } from '@/features/storage/protection';
import { useObservable } from '@/hooks/use-observable';

import { Shutter } from './shutter';

const LARGE_SIZE = 68;

export function ProtectControl(): ReactElement {
  const recording = useRecordingService();
  const idle = useObservable(recording.status).kind === 'idle';
  return (
    <RoundControl
      icon="protected"
      caption="Protect"
      label="Protect this moment"
      hint={
        idle ? 'Start recording first' : `Keeps the ${PROTECTED_SPAN_TEXT} before and after now`
      }
      size={LARGE_SIZE}
      disabled={idle}
      onPress={recording.protect}
    />
  );
}

/** Snapshot, Record and Protect, for a row or a column. */
export function DriveControls(): ReactElement {
  const recording = useRecordingService();
  const rolling = useObservable(recording.status).kind === 'recording';
  const hasStills = useObservable(recording.cameraSetup)?.photos;
  return (
    <>
      <RoundControl
        icon="snapshot"
        caption="Snapshot"
        label="Take a snapshot"
        hint={rolling ? undefined : 'Start recording first'}
        size={LARGE_SIZE}
        disabled={!rolling || !hasStills}
        onPress={recording.snapshot}
      />
      <Shutter />
      <ProtectControl />
    </>
  );
}
