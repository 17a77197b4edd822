import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { PageHeader } from '@/components/page';
import { ThemedText } from '@/components/themed-text';
import { OVERLAY_FONT_SCALE, Spacing } from '@/constants/theme';
import { clockAt, DAY_FORMAT } from '@/features/timeline/clip-time';
import type { Trip } from '@/features/timeline/trip';

type Props = {
  trip: Trip;
  index: number;
  /** Has room for the date or the stepper, not both. */
  narrow: boolean;
  onTurn(by: 1 | -1): void;
  onBack(): void;
};

/** Back, the clip's date, and the way to the clips beside it. */
export function ClipHeader({
  trip: { clips },
  index,
  narrow,
  onTurn,
  onBack,
}: Props): ReactElement {
  const stepper = clips.length > 1 && (
    <View style={styles.stepper}>
      <IconButton
        icon="previous"
        label="Previous clip"
        size={18}
        disabled={index === 0}
        onPress={() => onTurn(-1)}
      />
      <ThemedText
        type="footnote"
        themeColor="textSecondary"
        tabular
        maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
        {`${index + 1} of ${clips.length}`}
      </ThemedText>
      <IconButton
        icon="next"
        label="Next clip"
        size={18}
        disabled={index === clips.length - 1}
        onPress={() => onTurn(1)}
      />
    </View>
  );
  if (!narrow || !stepper) {
    return (
      <PageHeader
        title={clockAt(clips[index]).format(DAY_FORMAT)}
        onBack={onBack}
        accessory={stepper}
      />
    );
  }
  return (
    <View style={styles.narrow}>
      <IconButton icon="back" label="Back" size={24} onPress={onBack} />
      {stepper}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  narrow: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: Spacing.one },
});
