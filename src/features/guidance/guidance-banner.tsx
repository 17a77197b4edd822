import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { ThemedText } from '@/components/themed-text';
import { OVERLAY_FONT_SCALE, Radius, Spacing } from '@/constants/theme';
import { useChangeSettings, useSettings } from '@/features/preferences/use-settings';
import type { RouteInstruction } from '@/features/routing/routing.types';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import { useTheme } from '@/hooks/use-theme';
import { wallTime } from '@/utils/format';

import { DirectionMark } from './direction-mark';
import type { Directions } from './directions';
import { durationText, headlineOf, isOnCourse } from './headline';
import { LaneArrows } from './lane-arrows';
import { ManeuverArrow } from './maneuver-arrow';
import { shownDistance } from './turn-distance';
import { useGuidance } from './use-guidance';

const capped = { maxFontSizeMultiplier: OVERLAY_FONT_SCALE, numberOfLines: 1 } as const;

/** In a narrower banner the word "Then" would cut the distance short. */
const ROOMY_WIDTH = 300;

function Then({
  instruction,
  worded,
}: {
  instruction: RouteInstruction;
  worded: boolean;
}): ReactElement {
  const { backgroundElement } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`Then: ${instruction.text}`}
      style={[styles.aside, { backgroundColor: backgroundElement }]}>
      {worded && (
        <ThemedText {...capped} type="subheadline" style={styles.strong}>
          Then
        </ThemedText>
      )}
      <ManeuverArrow instruction={instruction} size={22} themeColor="text" />
    </View>
  );
}

/** Lanes take the summary's place near their junction, so that nothing below the banner moves. */
function Summary({ directions }: { directions: Directions }): ReactElement {
  const { clock } = useCore();
  const { units } = useSettings();
  const { status, estimated, lanes, arrivalMs, remainingSec, remainingM, course } = directions;
  if (lanes && !estimated) {
    return (
      <View style={styles.fill}>
        <LaneArrows lanes={lanes} size={40} />
      </View>
    );
  }
  if (status === 'arrived' || !isOnCourse(directions)) {
    return (
      <ThemedText {...capped} type="subheadline" themeColor="textSecondary" style={styles.fill}>
        {status === 'arrived' ? 'Guidance has ended' : `To ${course.destName}`}
      </ThemedText>
    );
  }
  const arrival = wallTime(arrivalMs, clock.utcOffsetMin()).format('HH:mm');
  const left = `${durationText(remainingSec)} · ${shownDistance(units, remainingM)}`;
  return (
    <View style={styles.fill}>
      <ThemedText
        {...capped}
        tabular
        type="subheadline"
        themeColor={estimated ? 'warningText' : 'text'}
        style={styles.strong}>
        {estimated ? 'No GPS: estimated' : `Arrive ${arrival}`}
      </ThemedText>
      <ThemedText {...capped} tabular type="footnote" themeColor="textSecondary">
        {left}
      </ThemedText>
    </View>
  );
}

export function GuidanceBanner(): ReactElement | null {
  const guidance = useGuidance();
  const directions = useObservable(guidance.directions);
  const { units, voiceMuted } = useSettings();
  const changeSettings = useChangeSettings();
  const theme = useTheme();
  const [width, setWidth] = useState(ROOMY_WIDTH);
  const textScale = Math.min(useWindowDimensions().fontScale, OVERLAY_FONT_SCALE);
  if (!directions) return null;

  const { lead, detail } = headlineOf(directions, units);
  const fill = isOnCourse(directions) ? theme.blueFill : theme.backgroundSelected;
  return (
    <View
      role="region"
      aria-label="Guidance"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[
        styles.banner,
        { backgroundColor: theme.backgroundElement, borderColor: theme.border },
      ]}>
      <View style={[styles.turn, { backgroundColor: fill }]}>
        <DirectionMark directions={directions} size={60} />
        <View style={styles.fill}>
          <View style={styles.row}>
            <ThemedText {...capped} tabular type="title1" themeColor="onFill" style={styles.lead}>
              {lead}
            </ThemedText>
            {directions.then && (
              <Then instruction={directions.then} worded={width >= ROOMY_WIDTH * textScale} />
            )}
          </View>
          <ThemedText
            {...capped}
            numberOfLines={2}
            aria-live="polite"
            type="headline"
            themeColor="onFill"
            style={styles.detail}>
            {detail}
          </ThemedText>
        </View>
      </View>
      <View style={[styles.row, styles.summary]}>
        <Summary directions={directions} />
        <IconButton
          icon={voiceMuted ? 'voiceOff' : 'voice'}
          label={voiceMuted ? 'Unmute directions' : 'Mute directions'}
          size={22}
          themeColor={voiceMuted ? 'warning' : 'text'}
          onPress={() => changeSettings({ voiceMuted: !voiceMuted })}
        />
        <IconButton
          icon="close"
          label="End route"
          size={24}
          themeColor="accentText"
          onPress={() => void guidance.end()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: Radius.button,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  turn: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.two,
    // Room for two lines, so that nothing below moves from one instruction to the next.
    minHeight: 88,
    paddingHorizontal: Spacing.two,
    paddingVertical: Spacing.one,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.two },
  fill: { flex: 1 },
  lead: { flex: 1, fontWeight: '700' },
  detail: { lineHeight: 21 },
  strong: { fontWeight: '600' },
  aside: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.one,
    minHeight: 28,
    paddingHorizontal: Spacing.two,
    borderRadius: Radius.control,
  },
  summary: { paddingLeft: Spacing.three, paddingRight: Spacing.one },
});
