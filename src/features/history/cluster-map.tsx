import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { Radius, Spacing, Target } from '@/constants/theme';
import type { ClipStart } from '@/db/history';
import { IconFace } from '@/features/map/map-faces';
import type { MapPin } from '@/features/map/map-surface.types';
import { MovableMap } from '@/features/map/movable-map';
import { fitBesideButtons, useMapCamera } from '@/features/map/use-map-camera';
import { clockAt, DAY_FORMAT } from '@/features/timeline/clip-time';
import { useTheme } from '@/hooks/use-theme';
import { countText } from '@/utils/format';

import { clusterStarts, type Spot } from './clusters';

const PADDING_PX = 44;
const CLIP_FACE_PX = 36;

type Props = {
  /** At least one. */
  starts: ClipStart[];
  onOpen(clipId: string): void;
  onList(clipIds: string[]): void;
};

export function ClusterMap({ starts, onOpen, onList }: Props): ReactElement {
  const camera = useMapCamera(starts, PADDING_PX);
  // Indexing 10,000 clips for each step of a pan must not hang on what the compiler caches.
  const spotsIn = useMemo(() => clusterStarts(starts), [starts]);

  function pinOf(spot: Spot): MapPin {
    const { key, place } = spot;
    if ('clip' in spot) {
      const label = `Clip of ${clockAt(spot.clip).format(`${DAY_FORMAT}, HH:mm`)}`;
      const face = <IconFace icon="record" themeColor="accentText" size={CLIP_FACE_PX} />;
      return { key, place, face, press: { label, run: () => onOpen(spot.clip.id) } };
    }
    const run = (): void => {
      const members = spot.members();
      const splitScale = spot.splitScale();
      if (splitScale === null) return onList(members.map(({ id }) => id));
      camera.move((view) => {
        const fitted = fitBesideButtons(members, view, PADDING_PX);
        return { ...fitted, scale: Math.max(fitted.scale, splitScale) };
      });
    };
    const face = <CountFace count={spot.count} />;
    return { key, place, face, press: { label: countText(spot.count, 'clip'), run } };
  }

  return (
    <MovableMap
      label="Map of where clips start"
      camera={camera}
      pins={camera.viewport ? spotsIn(camera.viewport).map(pinOf) : []}
      style={styles.map}
    />
  );
}

function CountFace({ count }: { count: number }): ReactElement {
  const { accentFill, onFill } = useTheme();
  return (
    <View style={[styles.count, { backgroundColor: accentFill, borderColor: onFill }]}>
      <ThemedText
        type={count < 1000 ? 'headline' : 'caption1'}
        themeColor="onFill"
        allowFontScaling={false}>
        {count}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginHorizontal: Spacing.three, marginBottom: Spacing.two },
  count: {
    width: Target.min,
    height: Target.min,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    borderWidth: 2,
  },
});
