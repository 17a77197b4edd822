import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Failure } from '@/components/failure';
import { Page } from '@/components/page';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { useObservable } from '@/hooks/use-observable';

/** Takes the place of a screen that threw. The camera and the recorder live outside the screens. */
export function ScreenFailure({ error, retry }: ErrorBoundaryProps): ReactElement {
  const recording = useRecordingService();
  const { kind } = useObservable(recording.status);
  return (
    <Page title="This screen failed" onBack={router.canGoBack() ? router.back : undefined}>
      <Failure
        fill
        what={kind === 'recording' ? 'Recording goes on' : 'Nothing is being recorded'}
        error={error}>
        <Button label="Try again" onPress={retry} />
        {kind === 'recording' && (
          <Button look="secondary" label="Protect this moment" onPress={recording.protect} />
        )}
        {kind !== 'idle' && (
          <Button look="destructive" label="Stop recording" onPress={recording.stop} />
        )}
      </Failure>
    </Page>
  );
}
