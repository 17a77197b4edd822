import { QueryClient } from '@tanstack/react-query';

// By its alias, which is what Metro swaps for the demo.
import { edition } from '@/boot/edition';
import { watchConnection } from '@/device/network/network';
import type { CameraCheck } from '@/features/camera-check/camera-check';
import { remindToRecord } from '@/features/dashboard/recording-reminder';
import type { Regions } from '@/features/regions/regions';
import { askAboutRecycling } from '@/features/storage/recycling-question';
import { createNotices } from '@/utils/notices';
import type { Observable } from '@/utils/observable';

import { openDevices } from './open-devices';
import { startCameraCheck } from './start-camera-check';
import { startCore, type StartedCore } from './start-core';
import { startExportQueue } from './start-export-queue';
import { startGuidance } from './start-guidance';
import { startRegions } from './start-regions';
import { startSpeedWatch } from './start-speed-watch';

export type Services = StartedCore & {
  queries: QueryClient;
  online: Observable<boolean>;
  regions: Regions;
  guidance: Awaited<ReturnType<typeof startGuidance>>;
  exportQueue: Awaited<ReturnType<typeof startExportQueue>>;
  speedWatch: Awaited<ReturnType<typeof startSpeedWatch>>;
  cameraCheck: CameraCheck;
};

async function startServices(): Promise<Services> {
  const notices = createNotices();
  const real = await openDevices(notices);
  const devices = (await edition.replaceDevices?.(real)) ?? real;
  const started = await startCore(devices, notices);
  const { core, recording } = started;

  askAboutRecycling(core);
  remindToRecord(core, recording);

  const queries = new QueryClient();
  core.database.changes.subscribe(async (subject) => {
    // Invalidating alone would let a first read that is under way keep its stale answer.
    await queries.cancelQueries({ queryKey: [subject] });
    await queries.invalidateQueries({ queryKey: [subject] });
  });

  const online = watchConnection(notices.failure('The connection cannot be watched'));
  const regions = startRegions(core, recording);
  const [guidance, exportQueue, speedWatch] = await Promise.all([
    startGuidance(core, regions, online),
    startExportQueue(core, recording, regions),
    startSpeedWatch(core, recording),
  ]);
  const features = { ...started, queries, online, regions, guidance, exportQueue, speedWatch };
  const services = { ...features, cameraCheck: startCameraCheck(devices, features) };
  await edition.onStarted?.(services);
  return services;
}

/**
 * The services belong to the process, not to a screen: Android can rebuild the whole interface,
 * and a second start would take the clip being recorded for one that a kill left open.
 */
export const running: { services: Promise<Services> | null } = { services: null };

export function getServices(): Promise<Services> {
  running.services ??= startServices().catch((error) => {
    running.services = null;
    throw error;
  });
  return running.services;
}
