import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Control } from '@/components/control';
import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { Opacity, OVERLAY_FONT_SCALE, Radius, Spacing, Target } from '@/constants/theme';
import { clockAt } from '@/features/timeline/clip-time';
import { isImpact, type Moment, type Timeline } from '@/features/timeline/timeline';
import { positionAt, type TripClip } from '@/features/timeline/trip';
import { useTheme } from '@/hooks/use-theme';
import type { Observable } from '@/utils/observable';

import type { Transport } from './transport';
import { useDerived } from './use-derived';

type Props = {
  transport: Transport;
  clip: TripClip;
  timeline: Timeline;
  moment: Observable<Moment | null>;
};

/** One tap to the clip's impact, or else the trip's. On an impact, it leads to the next. */
export function ImpactChip({ transport, clip, timeline, moment }: Props): ReactElement | null {
  const { accentFill } = useTheme();
  const impacts = timeline.events.filter(isImpact);
  const shown = useDerived(moment, (now) => now?.impact);
  const at = impacts.findIndex(({ id }) => id === shown?.id);
  const impact =
    at >= 0
      ? impacts[(at + 1) % impacts.length]
      : (impacts.find(({ tripSec }) => tripSec >= clip.tripSec) ?? impacts.at(-1));
  // On the only impact there is nowhere to go, and the picture is left clear.
  if (!impact || impact.id === shown?.id) return null;

  const position = positionAt(timeline.trip, impact.tripSec);
  const time = clockAt(position.clip, position.tSec).format('HH:mm:ss');
  const name = shown ? 'Next impact' : 'Impact';
  return (
    <Control
      label={`Go to the ${name.toLowerCase()} at ${time}`}
      pressedOpacity={Opacity.pressedFill}
      onPress={() => transport.goTo(impact.tripSec)}
      style={styles.target}>
      <View style={[styles.chip, { backgroundColor: accentFill }]}>
        <Icon name="impact" size={14} themeColor="onFill" />
        <ThemedText
          type="caption1"
          themeColor="onFill"
          tabular
          maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
          {`${name} ${time}`}
        </ThemedText>
      </View>
    </Control>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, left: 0, minHeight: Target.min, padding: Spacing.two },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.one,
    minHeight: 28,
    paddingHorizontal: Spacing.two + Spacing.half,
    borderRadius: Radius.pill,
  },
});
