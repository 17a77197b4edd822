import { router, Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useNotices } from '@/hooks/use-notices';
import { useObservable } from '@/hooks/use-observable';
import { FixedScheme } from '@/hooks/use-theme';

import { AimView } from './aim-view';
import { OFFER_ID } from './offer';
import { ReportView } from './report-view';
import { useCameraCheck } from './use-camera-check';

const leave = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export function CameraCheckScreen(): ReactElement {
  const notices = useNotices();
  const check = useCameraCheck();
  const state = useObservable(check.state);

  useEffect(() => {
    notices.withdraw(OFFER_ID);
    return () => void check.reset();
  }, [check, notices]);

  return (
    <>
      {/* The preview shows through this screen, and does not slide with it. */}
      <Stack.Screen options={{ animation: 'fade' }} />
      {state.kind === 'done' ? (
        <ReportView lines={state.lines} text={state.text} onBack={check.reset} onDone={leave} />
      ) : (
        <FixedScheme value="dark">
          <AimView state={state} onBack={leave} />
        </FixedScheme>
      )}
    </>
  );
}
