import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import type { Clip } from '@/db/schema';
import { openPlayer, playerSilencesRecording } from '@/device/player/player';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import { messageOf } from '@/utils/errors';
import { createToggle } from '@/utils/holds';
import { type Cancel, watch } from '@/utils/observable';

import { createTransport, type Transport } from './transport';
import { useFileUri } from './use-file-uri';

/** Why there is no picture. */
export type Obstacle = { kind: 'recording' } | { kind: 'missing' | 'unplayable'; cause: string };

function eachFrame(run: () => void): Cancel {
  let request = requestAnimationFrame(function onFrame() {
    request = requestAnimationFrame(onFrame);
    run();
  });
  return () => cancelAnimationFrame(request);
}

/** Keeps the clip's video open, and the clip from recycling, while the caller is mounted. */
export function useTransport(
  clip: Clip,
  autoplay: boolean,
): { transport: Transport; obstacle: Obstacle | null } {
  const { clock, library } = useCore();
  const { busy } = useRecordingService();
  const [transport] = useState(() => {
    const created = createTransport({
      durationSec: clip.durationSec,
      clock,
      openPlayer,
      eachFrame,
    });
    if (autoplay) created.play();
    return created;
  });
  const { data: uri, error } = useFileUri(clip.filePath);
  const failure = useObservable(transport.failure);
  const isRecording = useObservable(busy);

  useEffect(() => library.hold(clip.id, 'playback'), [library, clip.id]);
  useFocusEffect(useCallback(() => transport.pause, [transport]));
  useEffect(() => {
    if (!uri) return;
    const setOpen = createToggle(() => transport.open(uri));
    // Not through a render: the player must be gone before the camera sets the audio mode.
    const cancel = watch(busy, (isBusy) => setOpen(!(isBusy && playerSilencesRecording)));
    return () => {
      cancel();
      setOpen(false);
    };
  }, [transport, uri, busy]);

  let obstacle: Obstacle | null = null;
  if (error) obstacle = { kind: 'missing', cause: messageOf(error) };
  else if (isRecording && playerSilencesRecording) obstacle = { kind: 'recording' };
  else if (failure) obstacle = { kind: 'unplayable', cause: failure };

  // A trip can play on into a clip whose file is missing.
  useEffect(() => {
    if (error) transport.pause();
  }, [transport, error]);
  return { transport, obstacle };
}
