import { type ReactElement, type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/icon-button';
import { ThemedText } from '@/components/themed-text';
import { OVERLAY_FONT_SCALE, Radius, Spacing, Target } from '@/constants/theme';
import { IconFace } from '@/features/map/map-faces';
import { OWN_LAYER } from '@/features/map/own-layer';
import { useSize } from '@/features/map/use-size';
import { clockAt, hundredthsText, lengthText } from '@/features/timeline/clip-time';
import type { Timeline, TripEvent } from '@/features/timeline/timeline';
import { positionAt, type Trip } from '@/features/timeline/trip';
import { useTheme } from '@/hooks/use-theme';
import { timerText } from '@/utils/format';

import { EVENT_LOOKS } from './event-looks';
import { clipScale, eventAtTouch, MARK_PX, marksOf, type Scale, tripScale } from './scrubber-scale';
import { SKIP_SEC, type Transport } from './transport';
import { TripStrip } from './trip-strip';
import { useDerived } from './use-derived';

const NEEDLE_PX = 3;
/** A finger that moves less than this is still tapping. */
const TAP_SLOP_PX = 6;
const KEY_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
};

type Props = {
  transport: Transport;
  trip: Trip;
  /** Of the open clip. */
  index: number;
  timeline: Timeline | null;
  /** The open clip's. Of the rest of the trip only impacts and presses of Protect are marked. */
  events: TripEvent[];
};

const isLandmark = ({ kind }: TripEvent): boolean => kind === 'impact' || kind === 'protect';

/** The trip from left to right, or its open clip alone: speed, breaks, events and the playhead. */
export function Scrubber({ transport, trip, index, timeline, events }: Props): ReactElement {
  const [size, onLayout] = useSize();
  const [zoomed, setZoomed] = useState(false);
  const width = size?.width ?? 0;
  const clip = trip.clips[index];
  const isTrip = trip.clips.length > 1;
  const zoomedTo = zoomed && isTrip ? clip : null;
  const scale = zoomedTo ? clipScale(zoomedTo, width) : tripScale(trip, width);
  const landmarks = timeline && !zoomedTo ? timeline.events.filter(isLandmark) : [];
  const marks = size ? marksOf(events.concat(landmarks), scale) : [];

  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId('scrub')
    .minDistance(0)
    .onBegin(({ x }) => transport.scrub(eventAtTouch(marks, x)?.tripSec ?? scale.secAt(x)))
    .onUpdate(({ x, translationX }) => {
      const isOnMark =
        Math.abs(translationX) < TAP_SLOP_PX && eventAtTouch(marks, x - translationX);
      if (!isOnMark) transport.scrub(scale.secAt(x));
    })
    .onFinalize(() => transport.endScrub());

  return (
    <View style={[styles.row, isTrip && styles.withButton]}>
      <View style={styles.fill}>
        <Slider transport={transport} trip={trip}>
          <GestureDetector gesture={drag}>
            <View testID="scrubber" collapsable={false} onLayout={onLayout} style={styles.track}>
              <TripStrip
                scale={scale}
                timeline={timeline}
                clip={isTrip && !zoomedTo ? clip : null}
              />
              {marks.map(({ event: { id, kind }, x }) => (
                <View key={id} testID="scrubber-mark" style={[styles.mark, { left: x }]}>
                  <IconFace
                    icon={EVENT_LOOKS[kind].icon}
                    themeColor={EVENT_LOOKS[kind].color}
                    size={MARK_PX}
                  />
                </View>
              ))}
              <Needle transport={transport} scale={scale} />
            </View>
          </GestureDetector>
        </Slider>
        <View style={styles.times}>
          <Elapsed transport={transport} trip={trip} />
          <ThemedText
            numberOfLines={1}
            themeColor="textSecondary"
            {...CAPTION}
            style={styles.extent}>
            {isTrip && !zoomedTo ? tripText(trip) : lengthText(clip.durationSec)}
          </ThemedText>
        </View>
      </View>
      {isTrip && (
        <IconButton
          icon={zoomed ? 'zoomOut' : 'zoomIn'}
          label={zoomed ? 'Scrub the whole trip' : 'Scrub this clip only'}
          size={20}
          themeColor={zoomed ? 'accentText' : 'textSecondary'}
          onPress={() => setZoomed(!zoomed)}
        />
      )}
    </View>
  );
}

const CAPTION = {
  type: 'caption1',
  tabular: true,
  maxFontSizeMultiplier: OVERLAY_FONT_SCALE,
} as const;

function tripText({ clips, fromSec, toSec }: Trip): string {
  const last = clips[clips.length - 1];
  const format = toSec - fromSec < 600 ? 'HH:mm:ss' : 'HH:mm';
  return `${clockAt(clips[0]).format(format)}–${clockAt(last, last.durationSec).format(format)}`;
}

type TimeProps = Pick<Props, 'transport' | 'trip'>;

/** The same control for screen readers and keyboards. */
function Slider({ transport, trip, children }: TimeProps & { children: ReactNode }): ReactElement {
  const wholeSec = useDerived(transport.frameSec, (sec) => Math.floor(sec - trip.fromSec));
  const text = useDerived(transport.frameSec, (sec) => {
    const { clip, index, tSec } = positionAt(trip, sec);
    const time = `${timerText(tSec)} of ${lengthText(clip.durationSec)}`;
    return trip.clips.length > 1 ? `${time}, clip ${index + 1} of ${trip.clips.length}` : time;
  });
  const keys = Platform.OS === 'web' && {
    tabIndex: 0 as const,
    onKeyDown: ({ key }: KeyboardEvent) => {
      const sec = KEY_STEPS[key];
      if (sec) transport.skip(sec);
      else if (key === 'Home' || key === 'End')
        transport.seek(key === 'Home' ? trip.fromSec : trip.toSec);
    },
  };
  return (
    <View
      accessible
      role="slider"
      aria-label="Position in the trip"
      aria-valuemin={0}
      aria-valuemax={Math.ceil(trip.toSec - trip.fromSec)}
      aria-valuenow={wholeSec}
      aria-valuetext={text}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) =>
        transport.skip(nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)
      }
      {...keys}>
      {children}
    </View>
  );
}

function Needle({ transport, scale }: { transport: Transport; scale: Scale }): ReactElement {
  const { text } = useTheme();
  // In thirds of a point: a pixel on the sharpest screens.
  const translateX = useDerived(transport.timeSec, (sec) => Math.round(scale.xOf(sec) * 3) / 3);
  return <View style={[styles.needle, { backgroundColor: text, transform: [{ translateX }] }]} />;
}

/** Into the clip. */
function Elapsed({ transport, trip }: TimeProps): ReactElement {
  const text = useDerived(transport.frameSec, (sec) => hundredthsText(positionAt(trip, sec).tSec));
  return (
    <ThemedText testID="elapsed" {...CAPTION}>
      {text}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: Spacing.three },
  withButton: { paddingRight: Spacing.one, gap: Spacing.one },
  track: { height: Target.min, justifyContent: 'flex-end', paddingBottom: Spacing.half },
  mark: { position: 'absolute', top: 0, marginLeft: -MARK_PX / 2, pointerEvents: 'none' },
  needle: {
    position: 'absolute',
    top: Spacing.one,
    bottom: 0,
    left: -NEEDLE_PX / 2,
    width: NEEDLE_PX,
    borderRadius: Radius.pill,
    pointerEvents: 'none',
    ...OWN_LAYER,
  },
  times: { flexDirection: 'row', justifyContent: 'space-between', gap: Spacing.two, ...OWN_LAYER },
  extent: { flexShrink: 1 },
});
