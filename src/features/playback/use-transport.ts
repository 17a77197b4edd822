import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { modalIsOpen } from '@/components/modal-layer';
import { openPlayer, playerSilencesRecording } from '@/device/player/player';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { seamText } from '@/features/timeline/seams';
import type { Trip, TripClip } from '@/features/timeline/trip';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import { type Cancel, createObservable } from '@/utils/observable';

import { createTransport, type Transport } from './transport';

function eachFrame(run: () => void): Cancel {
  let request = requestAnimationFrame(function onFrame() {
    request = requestAnimationFrame(onFrame);
    run();
  });
  return () => cancelAnimationFrame(request);
}

/**
 * A playhead that begins `tSec` into `clip`. Its video is open while the caller is mounted, and
 * still while a dialog or another screen lies over it.
 */
export function useTransport(trip: Trip, clip: TripClip, tSec: number): Transport {
  const { clock, files, library, notices } = useCore();
  const { busy } = useRecordingService();
  const isFocused = useIsFocused();
  const isCovered = useObservable(modalIsOpen) || !isFocused;
  const [transport] = useState(() =>
    createTransport(
      {
        clock,
        openPlayer,
        eachFrame,
        uriOf: (path) => files.uri(path),
        hold: (clipId) => library.hold(clipId, 'playback'),
        forbidden: playerSilencesRecording ? busy : createObservable(false),
      },
      { trip, clip, tSec },
    ),
  );

  useEffect(() => transport.start(), [transport]);
  useEffect(() => transport.setTrip(trip), [transport, trip]);
  useEffect(() => (isCovered ? transport.rest() : undefined), [transport, isCovered]);
  useEffect(
    () =>
      transport.crossed.subscribe((seam) => {
        if (seam.kind !== 'split' || seam.clockNote) notices.flash(seamText(seam), 'warning');
      }),
    [transport, notices],
  );
  return transport;
}
