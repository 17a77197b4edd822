import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { ThemedText } from '@/components/themed-text';
import { OVERLAY_FONT_SCALE, Radius, Spacing } from '@/constants/theme';
import { useChangeSettings, useSettings } from '@/features/preferences/use-settings';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import { useTheme } from '@/hooks/use-theme';
import { wallTime } from '@/utils/format';

import { DirectionMark } from './direction-mark';
import type { Directions } from './directions';
import { durationText, headlineOf } from './headline';
import { ManeuverArrow } from './maneuver-arrow';
import { shownDistance } from './turn-distance';
import { useGuidance } from './use-guidance';

const capped = { maxFontSizeMultiplier: OVERLAY_FONT_SCALE, numberOfLines: 1 } as const;

function Aside({
  directions: { status, estimated, then },
}: {
  directions: Directions;
}): ReactElement | null {
  const { backgroundElement } = useTheme();
  if (status !== 'onRoute' || (!then && !estimated)) return null;
  const label = [estimated && 'No GPS: the distance is an estimate.', then && `Then: ${then.text}`];
  return (
    <View
      accessible
      role="img"
      aria-label={label.filter(Boolean).join(' ')}
      style={[styles.aside, { backgroundColor: backgroundElement }]}>
      <ThemedText {...capped} type="subheadline" style={styles.strong}>
        {then ? 'Then' : 'No GPS'}
      </ThemedText>
      {then && <ManeuverArrow instruction={then} size={22} themeColor="text" />}
    </View>
  );
}

function Summary({ directions }: { directions: Directions }): ReactElement {
  const { clock } = useCore();
  const { units } = useSettings();
  const { status, arrivalMs, remainingSec, remainingM, course } = directions;
  if (status !== 'onRoute') {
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
      <ThemedText {...capped} tabular type="subheadline" style={styles.strong}>
        {`Arrive ${arrival}`}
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
  if (!directions) return null;

  const { lead, detail } = headlineOf(directions, units);
  const fill = directions.status === 'offRoute' ? theme.backgroundSelected : theme.blueFill;
  return (
    <View
      role="region"
      aria-label="Guidance"
      style={[styles.banner, { backgroundColor: theme.backgroundElement }]}>
      <View style={[styles.turn, { backgroundColor: fill }]}>
        <DirectionMark directions={directions} size={60} />
        <View style={styles.fill}>
          <View style={styles.row}>
            <ThemedText {...capped} tabular type="title1" themeColor="onFill" style={styles.lead}>
              {lead}
            </ThemedText>
            <Aside directions={directions} />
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
  banner: { borderRadius: Radius.button, overflow: 'hidden' },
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
