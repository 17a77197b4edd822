import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { CameraCheckContext } from '@/features/camera-check/use-camera-check';
import { ExportQueueContext } from '@/features/export/use-queued-exports';
import { GuidanceContext } from '@/features/guidance/use-guidance';
import { RecordingContext } from '@/features/recording/use-recording-service';
import { RegionsContext } from '@/features/regions/use-regions';
import { SpeedWatchContext } from '@/features/speed-limits/use-speed-watch';
import { CoreContext } from '@/features/use-core';
import { NoticesContext } from '@/hooks/use-notices';
import { OnlineContext } from '@/hooks/use-online';

import type { Services } from './services';

export function Providers({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  return (
    <QueryClientProvider client={services.queries}>
      <CoreContext value={services.core}>
        <NoticesContext value={services.core.notices}>
          <RecordingContext value={services.recording}>
            <GuidanceContext value={services.guidance}>
              <ExportQueueContext value={services.exportQueue}>
                <SpeedWatchContext value={services.speedWatch}>
                  <CameraCheckContext value={services.cameraCheck}>
                    <RegionsContext value={services.regions}>
                      <OnlineContext value={services.online}>{children}</OnlineContext>
                    </RegionsContext>
                  </CameraCheckContext>
                </SpeedWatchContext>
              </ExportQueueContext>
            </GuidanceContext>
          </RecordingContext>
        </NoticesContext>
      </CoreContext>
    </QueryClientProvider>
  );
}
