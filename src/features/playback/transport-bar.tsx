import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { ThemedText } from '@/components/themed-text';
import { Opacity, Radius, Spacing, Target } from '@/constants/theme';
import { useObservable } from '@/hooks/use-observable';
import { useTheme } from '@/hooks/use-theme';

import { RATES, SKIP_SEC, type Transport } from './transport';

type Props = {
  transport: Transport;
  /** False while there is no picture. Seeking still moves the marker and the readout. */
  canPlay: boolean;
  rate: number;
  onRate(rate: number): void;
  enlarged: boolean;
  onEnlarged(on: boolean): void;
};

export function TransportBar(props: Props): ReactElement {
  const { transport, canPlay, rate, onRate, enlarged, onEnlarged } = props;
  const { accentFill } = useTheme();
  const playing = useObservable(transport.playing);
  return (
    <View style={styles.bar}>
      <Key
        label={`Playback speed ${rate}×`}
        disabled={!canPlay}
        onPress={() => onRate(RATES[(RATES.indexOf(rate) + 1) % RATES.length])}>
        <ThemedText
          type="subheadline"
          themeColor={rate === 1 ? 'text' : 'accentText'}
          allowFontScaling={false}
          style={styles.rate}>
          {`${rate}×`}
        </ThemedText>
      </Key>
      <SkipKey transport={transport} sec={-SKIP_SEC} />
      <IconButton
        icon="frameBack"
        label="Back one frame"
        disabled={!canPlay}
        onPress={() => transport.step(-1)}
      />
      <Key
        label={playing ? 'Pause' : 'Play'}
        disabled={!canPlay}
        onPress={playing ? transport.pause : transport.play}>
        <View style={[styles.disc, { backgroundColor: accentFill }]}>
          <Icon name={playing ? 'pause' : 'play'} themeColor="onFill" />
        </View>
      </Key>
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
    <Key
      label={`${sec < 0 ? 'Back' : 'Forward'} ${SKIP_SEC} seconds`}
      onPress={() => transport.skip(sec)}>
      <Icon name={sec < 0 ? 'rewind' : 'skip'} size={28} />
      <ThemedText type="caption2" allowFontScaling={false} style={styles.seconds}>
        {SKIP_SEC}
      </ThemedText>
    </Key>
  );
}

type KeyProps = { label: string; disabled?: boolean; onPress(): void; children: ReactNode };

function Key({ label, disabled, onPress, children }: KeyProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.key,
        pressed && { opacity: Opacity.pressedCard },
        disabled && { opacity: Opacity.disabled },
      ]}>
      {children}
    </Pressable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: Spacing.one,
    paddingBottom: Spacing.two,
  },
  key: { width: Target.min, height: Target.min, ...centred },
  disc: { width: Target.min, height: Target.min, borderRadius: Radius.pill, ...centred },
  rate: { fontWeight: '600' },
  seconds: { position: 'absolute', fontSize: 10, paddingTop: 1 },
});
