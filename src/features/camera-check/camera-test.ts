import type { CameraConfig } from '@/device/camera/camera.types';
import type { FootageReader } from '@/device/footage/footage.types';
import type { MeasureVideo, VideoMeasures } from '@/device/footage/measure-video.types';
import type { PermissionStatus } from '@/device/permissions/permissions.types';
import type { Core } from '@/features/core';
import type { OverlaySample } from '@/features/export/overlay-sample';
import type { Recording } from '@/features/recording/recording.types';
import type { SpeedWatch } from '@/features/speed-limits/speed-watch';
import type { Fix } from '@/features/telemetry/telemetry.types';
import { instantAt } from '@/utils/clock';

import { attempt, type Outcome } from './outcome';
import { recordTestTakes, type TestFootage } from './test-takes';

export type TestNeeds = Pick<
  Core,
  'camera' | 'clock' | 'permissions' | 'settings' | 'sound' | 'system' | 'telemetry'
> & {
  recording: Pick<Recording, 'borrowCamera'>;
  signs: SpeedWatch['lastFrame'];
  footage: Pick<FootageReader, 'writeThumbnail'>;
  measureVideo: MeasureVideo;
  overlaySample: OverlaySample;
};

export type TestStep =
  { kind: 'opening' | 'measuring' | 'exporting' } | { kind: 'recording'; startSec: number };

/** All that the test has measured, not yet judged. */
export type Findings = Omit<TestFootage, 'takes'> & {
  asked: CameraConfig;
  location: PermissionStatus;
  videos: Outcome<{ measures: VideoMeasures[]; gapSec: number }>;
  samplesPerSec: number;
  accuraciesM: (number | null)[];
  signs: Outcome<number[]>;
  overlay: Outcome<{ framePath: string; tookSec: number }>;
};

type Order = { folder: string; signal: AbortSignal; onStep(step: TestStep): void };

/** Records with the driver's own settings, into `folder` and nowhere else. */
export async function runCameraTest(needs: TestNeeds, order: Order): Promise<Findings> {
  const { clock, footage, overlaySample, permissions, recording, settings, system, telemetry } =
    needs;
  const { folder, signal, onStep } = order;
  const { resolution, audio, stabilization } = settings.get();
  const { microphone, location } = permissions.status.get();
  const asked = { resolution, audio, stabilization };
  const config = { ...asked, audio: audio && microphone === 'granted' && !system.inCall.get() };

  const fixes: Fix[] = [];
  const readMs: number[] = [];
  let samples = 0;
  const listening = [telemetry.hold('display')];
  let fromSec = 0;
  function onRolling(startSec: number): void {
    onStep({ kind: 'recording', startSec });
    fromSec = clock.nowSec();
    listening.push(
      telemetry.fixes.subscribe((fix) => fixes.push(fix)),
      telemetry.accelerations.subscribe(() => samples++),
      needs.signs.subscribe((frame) => frame && 'tookMs' in frame && readMs.push(frame.tookMs)),
    );
  }

  const { takes, ...footageFacts } = await recording
    .borrowCamera(() => recordTestTakes(needs, { config, folder, signal, onRolling }))
    .finally(() => listening.forEach((release) => release()));
  const samplesPerSec = samples / (clock.nowSec() - fromSec);
  const lastFrame = needs.signs.get();
  const [first, second] = takes;

  onStep({ kind: 'measuring' });
  const videos = await attempt(async () => {
    const measures: VideoMeasures[] = [];
    for (const { path } of takes) measures.push(await needs.measureVideo(path, signal));
    return {
      measures,
      gapSec: Math.max(0, second.startSec - first.startSec - measures[0].durationSec),
    };
  });

  async function exportFirst(): Promise<{ framePath: string; tookSec: number }> {
    onStep({ kind: 'exporting' });
    const askedSec = clock.nowSec();
    const path = await overlaySample({
      videoPath: first.path,
      startedAt: new Date(instantAt(clock, first.startSec).epochMs).toISOString(),
      fixes: fixes.map((fix) => ({ ...fix, tSec: fix.atSec - first.startSec })),
      folder,
      signal,
    });
    const tookSec = clock.nowSec() - askedSec;
    const framePath = `${folder}/overlay.jpg`;
    await footage.writeThumbnail(path, framePath);
    return { framePath, tookSec };
  }

  return {
    ...footageFacts,
    asked,
    location,
    videos,
    samplesPerSec,
    accuraciesM: fixes.map((fix) => fix.accuracyM),
    signs: lastFrame && 'error' in lastFrame && readMs.length === 0 ? lastFrame : { value: readMs },
    overlay: await attempt(exportFirst),
  };
}
