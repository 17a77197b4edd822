import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MessageCard } from '@/components/message-card';
import { Radius, Spacing } from '@/constants/theme';
import type { ClipDetail } from '@/db/clip-detail';
import { useSettings } from '@/features/preferences/use-settings';
import type { TripPlace } from '@/features/timeline/trip';
import { useLandscape } from '@/hooks/use-landscape';
import { messageOf } from '@/utils/errors';

import { ActionRow } from './action-row';
import { ClipFacts } from './clip-facts';
import { MomentList } from './moment-list';
import { momentsOf } from './moments';
import { Picture } from './picture';
import { Readout } from './readout';
import { Scrubber } from './scrubber';
import { TrackMap } from './track-map';
import { TransportBar } from './transport-bar';
import type { ClipActions } from './use-clip-actions';
import { useSamples } from './use-samples';
import { useTransport } from './use-transport';

const LOWEST_MAP_PX = 160;

/** What carries over from one clip of a trip to the next. */
export type Viewing = { rate: number; enlarged: boolean };

type Props = {
  detail: ClipDetail;
  place: TripPlace;
  actions: ClipActions;
  autoplay: boolean;
  viewing: Viewing;
  onViewing(viewing: Viewing): void;
  onFinished(): void;
};

/** One saved clip: mount it anew for another. */
export function ClipPlayer(props: Props): ReactElement {
  const { detail, place, actions, autoplay, viewing, onViewing } = props;
  const { clip } = detail;
  const { rate, enlarged } = viewing;
  const landscape = useLandscape();
  const { width, height } = useWindowDimensions();
  const moments = momentsOf(detail, useSettings().units);
  const { samples, error } = useSamples(clip.id);
  const { transport, obstacle } = useTransport(clip, autoplay);

  const onFinished = useEffectEvent(props.onFinished);
  useEffect(() => transport.finished.subscribe(() => onFinished()), [transport]);
  useEffect(() => transport.setRate(rate), [transport, rate]);

  const readout = <Readout clip={clip} transport={transport} samples={samples} />;
  const beside = landscape && !enlarged;
  const fills = landscape || enlarged;
  return (
    <View style={[styles.fill, landscape && styles.row]}>
      <View style={[fills && styles.stage, landscape && enlarged && styles.row]}>
        <Picture
          transport={transport}
          obstacle={obstacle}
          thumbPath={clip.thumbPath}
          style={[
            fills ? styles.fill : { height: Math.min((width * 9) / 16, height * 0.35) },
            beside && styles.inset,
          ]}
        />
        <View style={landscape && enlarged && styles.narrowControls}>
          {!beside && readout}
          <Scrubber transport={transport} timeline={samples?.timeline ?? null} moments={moments} />
          <TransportBar
            transport={transport}
            canPlay={!obstacle}
            rate={rate}
            onRate={(chosen) => onViewing({ ...viewing, rate: chosen })}
            enlarged={enlarged}
            onEnlarged={(on) => onViewing({ ...viewing, enlarged: on })}
          />
        </View>
      </View>
      {!enlarged && (
        <View style={landscape ? styles.side : styles.fill}>
          {beside && readout}
          <ScrollView contentContainerStyle={styles.details}>
            {error ? (
              <MessageCard tone="error" text={`The track was not loaded: ${messageOf(error)}`} />
            ) : (
              <TrackMap
                transport={transport}
                samples={samples}
                moments={moments}
                height={Math.max(LOWEST_MAP_PX, height * (landscape ? 0.44 : 0.25))}
              />
            )}
            <ActionRow clip={clip} actions={actions} />
            <MomentList
              clip={clip}
              moments={moments}
              onSeek={transport.seek}
              onPause={transport.pause}
            />
            <ClipFacts clip={clip} place={place} />
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  stage: { flex: 5 },
  side: { flex: 4 },
  narrowControls: { width: 320, justifyContent: 'center' },
  inset: { marginHorizontal: Spacing.three, borderRadius: Radius.card },
  details: { gap: Spacing.three, paddingHorizontal: Spacing.three, paddingBottom: Spacing.four },
});
