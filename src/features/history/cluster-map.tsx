import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { Radius, Spacing, Target } from '@/constants/theme';
import { outlineOf, readStartGroups, type StartGroup } from '@/db/history-places';
import type { Area, ClipFilter } from '@/db/history-scope';
import type { MapPin } from '@/features/map/map-surface.types';
import { MovableMap } from '@/features/map/movable-map';
import { fitBesideButtons, useMapCamera } from '@/features/map/use-map-camera';
import { DAY_FORMAT } from '@/features/timeline/clip-time';
import { useCore } from '@/features/use-core';
import { STORED_QUERY } from '@/features/use-stored';
import { useTheme } from '@/hooks/use-theme';
import { countText, wallTime } from '@/utils/format';
import type { LatLon } from '@/utils/geo';

import { clusterGroups, datesText, gridFor, isOnePlace } from './clusters';
import { NotLoaded } from './history-states';

const PADDING_PX = 48;
/** A tap on a cluster always gets this much closer. */
const MIN_ZOOM_FACTOR = 2;
const EDGE_DEG = 1e-9;

type Props = {
  filter: ClipFilter;
  /** Places that span the clips, at least one. */
  outline: LatLon[];
  isShown: boolean;
  onOpen(clipId: string): void;
  onList(area: Area): void;
};

function labelOf({ count, firstSec, lastSec, hasImpact }: StartGroup): string {
  const [first, last] = [firstSec, lastSec].map((sec) => wallTime(sec * 1000, 0));
  const days = [...new Set([first, last].map((start) => start.format(DAY_FORMAT)))].join(' to ');
  const what =
    count === 1
      ? `Clip of ${days}, ${first.format('HH:mm')}`
      : `${countText(count, 'clip')}, ${days}`;
  return hasImpact ? `${what}, with an impact` : what;
}

export function ClusterMap({ filter, outline, isShown, onOpen, onList }: Props): ReactElement {
  const { database } = useCore();
  const camera = useMapCamera(outline, PADDING_PX);
  const grid = camera.viewport && gridFor(camera.viewport);
  const { data, error, refetch } = useQuery({
    ...STORED_QUERY,
    enabled: isShown,
    placeholderData: keepPreviousData,
    queryKey: ['clips', 'clusters', filter, grid],
    queryFn: async () =>
      grid ? clusterGroups(await readStartGroups(database, filter, grid), grid) : [],
  });
  if (error) return <NotLoaded error={error} onRetry={() => void refetch()} />;

  function choose(cluster: StartGroup): void {
    const { south, north, west, east } = cluster;
    if (cluster.count === 1) return onOpen(cluster.clipId);
    // The corners come through JSON, which drops a double's last digits.
    if (isOnePlace(cluster))
      return onList({
        south: south - EDGE_DEG,
        north: north + EDGE_DEG,
        west: west - EDGE_DEG,
        east: east + EDGE_DEG,
      });
    camera.move((view) => {
      const fitted = fitBesideButtons(outlineOf(cluster), view, PADDING_PX);
      return { ...fitted, scale: Math.max(fitted.scale, view.scale * MIN_ZOOM_FACTOR) };
    });
  }

  function pinOf(cluster: StartGroup): MapPin {
    const label = labelOf(cluster);
    return {
      key: `${cluster.clipId} ${label}`,
      place: cluster,
      face: <ClusterFace cluster={cluster} />,
      press: { label, run: () => choose(cluster) },
    };
  }

  return (
    <MovableMap
      label="Map of where clips start"
      camera={camera}
      pins={data?.map(pinOf)}
      style={styles.map}
    />
  );
}

/** A lone clip's time, or a count, over the date. */
function ClusterFace({ cluster }: { cluster: StartGroup }): ReactElement {
  const { accentFill, background, onFill } = useTheme();
  const { count, firstSec, hasImpact } = cluster;
  const [fill, rim, ink] =
    count === 1
      ? [background, accentFill, 'text' as const]
      : [accentFill, onFill, 'onFill' as const];
  return (
    <View style={[styles.face, { backgroundColor: fill, borderColor: rim }]}>
      <View style={styles.top}>
        {hasImpact && (
          <Icon name="impact" size={12} themeColor={count === 1 ? 'accentText' : ink} />
        )}
        <ThemedText type="footnote" themeColor={ink} allowFontScaling={false} style={styles.count}>
          {count === 1
            ? wallTime(firstSec * 1000, 0).format('HH:mm')
            : count.toLocaleString('en-US')}
        </ThemedText>
      </View>
      <ThemedText type="caption2" themeColor={ink} allowFontScaling={false} numberOfLines={1}>
        {datesText(cluster)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginHorizontal: Spacing.three, marginBottom: Spacing.two },
  face: {
    width: 68,
    height: Target.min,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.control,
    borderWidth: 2,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: Spacing.half },
  count: { fontWeight: '700' },
});
