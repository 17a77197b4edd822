import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ThemedText } from '@/components/themed-text';
import { Spacing } from '@/constants/theme';
import { clockAt } from '@/features/timeline/clip-time';
import type { Timeline, TripEvent } from '@/features/timeline/timeline';
import type { TripClip } from '@/features/timeline/trip';
import { countText } from '@/utils/format';

import { weightiest } from './event-looks';
import { EventRow, type SnapshotEvent } from './event-row';
import { SnapshotViewer } from './snapshot-viewer';
import type { Transport } from './transport';

/** More wait behind a button, so that what lies below them can be reached. */
const FIRST_EVENTS = 8;

type Props = {
  transport: Transport;
  clip: TripClip;
  timeline: Timeline | null;
  events: TripEvent[];
  onLayout(event: LayoutChangeEvent): void;
  above: ReactNode;
  below: ReactNode;
};

/** The part of Clip detail that scrolls: the clip's events, and what stands above and below them. */
export function ClipPanel({
  transport,
  clip,
  timeline,
  events,
  onLayout,
  above,
  below,
}: Props): ReactElement {
  const [allOf, setAllOf] = useState<string | null>(null);
  const [snapshot, setSnapshot] = useState<SnapshotEvent | null>(null);
  const listed = allOf === clip.id ? events : weightiest(events, FIRST_EVENTS);

  function show(event: SnapshotEvent): void {
    transport.goTo(event.tripSec);
    setSnapshot(event);
  }

  return (
    <>
      <FlatList
        testID="clip-panel"
        onLayout={onLayout}
        style={styles.list}
        data={listed}
        renderItem={({ item }) =>
          timeline && (
            <EventRow
              event={item}
              clip={clip}
              timeline={timeline}
              onGo={({ tripSec }) => transport.goTo(tripSec)}
              onShow={show}
            />
          )
        }
        initialNumToRender={FIRST_EVENTS}
        windowSize={5}
        // Android would detach the map when it scrolls out of view.
        removeClippedSubviews={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.group}>
            {above}
            <ThemedText type="title3" role="heading" style={styles.heading}>
              Events and snapshots
            </ThemedText>
            {timeline && !events.length && (
              <ThemedText type="subheadline" themeColor="textSecondary">
                None in this clip.
              </ThemedText>
            )}
          </View>
        }
        ListFooterComponent={
          <View style={[styles.group, styles.heading]}>
            {listed.length < events.length && (
              <Button
                compact
                look="secondary"
                label={`Show all ${countText(events.length, 'event')}`}
                onPress={() => setAllOf(clip.id)}
              />
            )}
            {below}
          </View>
        }
      />
      {snapshot && (
        <SnapshotViewer
          title={`Snapshot at ${clockAt(clip, snapshot.tripSec - clip.tripSec).format('HH:mm:ss')}`}
          path={snapshot.filePath}
          onClose={() => setSnapshot(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: Spacing.one },
  content: { paddingHorizontal: Spacing.three, paddingBottom: Spacing.four },
  group: { gap: Spacing.two },
  heading: { marginTop: Spacing.two },
});
