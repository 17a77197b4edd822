import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/icon';
import { BareButton, IconButton } from '@/components/icon-button';
import { ThemedText } from '@/components/themed-text';
import { Radius, Spacing, Target } from '@/constants/theme';
import { useObservable } from '@/hooks/use-observable';
import { useTheme } from '@/hooks/use-theme';

import { RATES, SKIP_SEC, type Transport } from './transport';

type Props = {
  transport: Transport;
  enlarged: boolean;
  onEnlarged(on: boolean): void;
  style: StyleProp<ViewStyle>;
};

export function TransportBar({ transport, enlarged, onEnlarged, style }: Props): ReactElement {
  const { accentFill } = useTheme();
  const playing = useObservable(transport.playing);
  // Without a picture, skips still move the marker and the readout.
  const canPlay = useObservable(transport.obstacle) === null;
  const [rate, setRate] = useState(1);

  function chooseNextRate(): void {
    const next = RATES[(RATES.indexOf(rate) + 1) % RATES.length];
    setRate(next);
    transport.setRate(next);
  }

  return (
    <View style={[styles.bar, style]}>
      <BareButton label={`Playback speed ${rate}×`} disabled={!canPlay} onPress={chooseNextRate}>
        <ThemedText
          type="subheadline"
          themeColor={rate === 1 ? 'text' : 'accentText'}
          allowFontScaling={false}
          style={styles.rate}>
          {`${rate}×`}
        </ThemedText>
      </BareButton>
      <SkipKey transport={transport} sec={-SKIP_SEC} />
      <IconButton
        icon="frameBack"
        label="Back one frame"
        disabled={!canPlay}
        onPress={() => transport.step(-1)}
      />
      <BareButton
        label={playing ? 'Pause' : 'Play'}
        disabled={!canPlay}
        onPress={playing ? transport.pause : transport.play}>
        <View style={[styles.disc, { backgroundColor: accentFill }]}>
          <Icon name={playing ? 'pause' : 'play'} themeColor="onFill" />
        </View>
      </BareButton>
      <IconButton
        icon="frameForward"
        label="Forward one frame"
        disabled={!canPlay}
        onPress={() => transport.step(1)}
      />
      <SkipKey transport={transport} sec={SKIP_SEC} />
      <IconButton
        icon={enlarged ? 'map' : 'fit'}
        label={enlarged ? 'Show the map and events' : 'Enlarge the picture'}
        onPress={() => onEnlarged(!enlarged)}
      />
    </View>
  );
}

function SkipKey({ transport, sec }: { transport: Transport; sec: number }): ReactElement {
  return (
    <BareButton
      label={`${sec < 0 ? 'Back' : 'Forward'} ${SKIP_SEC} seconds`}
      onPress={() => transport.skip(sec)}>
      <Icon name={sec < 0 ? 'rewind' : 'skip'} size={28} />
      <ThemedText type="caption2" allowFontScaling={false} style={styles.seconds}>
        {SKIP_SEC}
      </ThemedText>
    </BareButton>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: Spacing.one,
    paddingBottom: Spacing.one,
  },
  disc: {
    width: Target.min,
    height: Target.min,
    borderRadius: Radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rate: { fontWeight: '600' },
  seconds: { position: 'absolute', fontSize: 10, paddingTop: 1 },
});
