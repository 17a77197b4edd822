import type { Player } from '@/device/player/player.types';
import type { TripClip } from '@/features/timeline/trip';
import { type Cancel, createObservable, type Observable, watch } from '@/utils/observable';

import { type ClipVideo, openClipVideo, type VideoListeners } from './clip-video';

/** Why there is no picture. */
export type Obstacle = { kind: 'recording' } | { kind: 'missing' | 'unplayable'; cause: unknown };

export type DeckNeeds = Parameters<typeof openClipVideo>[0] & {
  /** Rejects when the file is missing. */
  uriOf(path: string): Promise<string>;
  /** Keeps a clip from recycling. */
  hold(clipId: string): Cancel;
  /** While it is true, no player may exist. */
  forbidden: Observable<boolean>;
};

export type VideoDeck = {
  video(): ClipVideo | null;
  player: Observable<Player | null>;
  obstacle: Observable<Obstacle | null>;
  /** Opens a clip's video, and keeps it open as far as that is allowed. */
  load(clip: TripClip): Cancel;
};

type Listeners = Omit<VideoListeners, 'onStatus'> & { onOpened(video: ClipVideo): void };

/** Holds the one video that is open. */
export function createVideoDeck(needs: DeckNeeds, listeners: Listeners): VideoDeck {
  const player = createObservable<Player | null>(null);
  const obstacle = createObservable<Obstacle | null>(null);
  let video: ClipVideo | null = null;

  function close(): void {
    const open = video;
    video = null;
    player.set(null);
    open?.close();
  }

  function open(uri: string): void {
    video = openClipVideo(needs, uri, {
      ...listeners,
      onStatus: (cause) => obstacle.set(cause === null ? null : { kind: 'unplayable', cause }),
    });
    player.set(video.player);
    listeners.onOpened(video);
  }

  return {
    video: () => video,
    player,
    obstacle,
    load({ id, filePath }) {
      const release = needs.hold(id);
      let isWanted = true;
      let stopWatching: Cancel | undefined;
      obstacle.set(null);
      needs.uriOf(filePath).then(
        (uri) => {
          if (!isWanted) return;
          // Not through a render: the player must be gone before the camera sets the audio mode.
          stopWatching = watch(needs.forbidden, (isForbidden) => {
            close();
            obstacle.set(isForbidden ? { kind: 'recording' } : null);
            if (!isForbidden) open(uri);
          });
        },
        (cause) => isWanted && obstacle.set({ kind: 'missing', cause }),
      );
      return () => {
        isWanted = false;
        stopWatching?.();
        close();
        release();
      };
    },
  };
}
