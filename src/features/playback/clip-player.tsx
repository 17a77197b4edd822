import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Failure } from '@/components/failure';
import { useNoticeRoom } from '@/components/notice-room';
import { Spacing } from '@/constants/theme';
import type { Clip } from '@/db/schema';
import { ExportControl } from '@/features/export/export-control';
import { useSize } from '@/features/map/use-size';
import type { Trip } from '@/features/timeline/trip';
import { useLandscape } from '@/hooks/use-landscape';
import { useTheme } from '@/hooks/use-theme';
import { clamp } from '@/utils/numbers';

import { ActionRow } from './action-row';
import { ClipFacts, ClipNotes } from './clip-facts';
import { ClipHeader } from './clip-header';
import { ClipPanel } from './clip-panel';
import { eventsOfClip } from './event-looks';
import { ImpactChip } from './impact-chip';
import { Picture } from './picture';
import { PlaceRow } from './place-row';
import { Readout } from './readout';
import { Scrubber } from './scrubber';
import { TrackMap } from './track-map';
import { TransportBar } from './transport-bar';
import type { ClipActions } from './use-clip-actions';
import { useMoment, useTimeline } from './use-timeline';
import { useTransport } from './use-transport';

/** The map takes every drag, so it leaves much of the panel to scroll by. The least holds its buttons. */
const MAP = { share: 0.58, leastPx: 104, mostPx: 360 };
const SIDE_PX = { least: 236, most: 380 };

type Props = {
  trip: Trip;
  /** One of the trip's. It follows `onClip`. */
  clip: Clip;
  /** The moment of `clip` that a link asks for. */
  linkedSec: number | undefined;
  actions: ClipActions;
  /** The playhead has moved on to another clip. */
  onClip(clipId: string): void;
  onBack(): void;
};

/** One trip: mount it anew for another. */
export function ClipPlayer(props: Props): ReactElement {
  const { trip, clip, linkedSec, actions, onBack } = props;
  const { background } = useTheme();
  const paddingTop = useNoticeRoom();
  const landscape = useLandscape();
  const { width, height } = useWindowDimensions();
  const [panel, onPanelLayout] = useSize();
  const [enlarged, setEnlarged] = useState(false);
  const index = trip.clips.findIndex(({ id }) => id === clip.id);
  const tripClip = trip.clips[index];
  const transport = useTransport(trip, tripClip, linkedSec ?? 0);
  const { timeline, error } = useTimeline(trip, transport);
  const moment = useMoment(transport, timeline);
  const events = timeline ? eventsOfClip(timeline, trip, index) : [];

  const onClip = useEffectEvent(props.onClip);
  useEffect(() => transport.clip.subscribe(({ id }) => onClip(id)), [transport]);
  const linkedTripSec = linkedSec === undefined ? undefined : clip.tripSec + linkedSec;
  useEffect(() => {
    if (linkedTripSec !== undefined) transport.goTo(linkedTripSec);
  }, [transport, linkedTripSec]);

  const header = (
    <ClipHeader
      trip={trip}
      index={index}
      narrow={landscape}
      onTurn={transport.turn}
      onBack={onBack}
    />
  );
  const shape = !landscape ? 'row' : enlarged ? 'column' : 'block';
  const readout = (
    <Readout trip={trip} clip={clip} transport={transport} moment={moment} shape={shape} />
  );
  const fills = landscape || enlarged;
  const sidePx = clamp(width * 0.34, SIDE_PX.least, SIDE_PX.most);
  // The picture keeps its place in the tree through every layout, or a browser would load it again.
  return (
    <SafeAreaView
      style={[styles.fill, landscape && styles.row, { backgroundColor: background, paddingTop }]}>
      {!landscape && header}
      <View style={fills && styles.fill}>
        <View style={[fills && styles.fill, landscape && styles.row]}>
          <Picture
            transport={transport}
            trip={trip}
            thumbPath={clip.thumbPath}
            style={fills ? styles.fill : { height: Math.min((width * 9) / 16, height * 0.28) }}>
            {timeline && (
              <ImpactChip
                transport={transport}
                clip={tripClip}
                timeline={timeline}
                moment={moment}
              />
            )}
          </Picture>
          {shape !== 'block' && readout}
        </View>
        <View style={shape === 'column' && styles.oneLine}>
          <View style={shape === 'column' && styles.fill}>
            <Scrubber
              transport={transport}
              trip={trip}
              index={index}
              timeline={timeline}
              events={events}
            />
          </View>
          <TransportBar
            transport={transport}
            enlarged={enlarged}
            onEnlarged={setEnlarged}
            style={shape === 'column' && styles.keys}
          />
        </View>
      </View>
      {!enlarged && (
        <View style={landscape ? { width: sidePx } : styles.fill}>
          {landscape && header}
          {landscape && readout}
          <ClipPanel
            transport={transport}
            clip={tripClip}
            timeline={timeline}
            events={events}
            onLayout={onPanelLayout}
            above={
              <>
                {error ? (
                  <Failure what="The track was not loaded" error={error} />
                ) : (
                  <TrackMap
                    transport={transport}
                    clip={tripClip}
                    timeline={timeline}
                    events={events}
                    height={clamp((panel?.height ?? 0) * MAP.share, MAP.leastPx, MAP.mostPx)}
                  />
                )}
                <ActionRow clip={clip} actions={actions}>
                  <ExportControl
                    trip={trip}
                    clip={clip}
                    events={timeline?.events}
                    playheadSec={transport.frameSec}
                  />
                </ActionRow>
                <PlaceRow moment={moment} onPause={transport.pause} />
                <ClipNotes clip={clip} trip={trip} index={index} />
              </>
            }
            below={<ClipFacts clip={clip} trip={trip} index={index} />}
          />
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  oneLine: { flexDirection: 'row', alignItems: 'center', paddingBottom: Spacing.half },
  keys: { width: 316 },
});
