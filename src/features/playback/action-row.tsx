import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon-set';
import { ThemedText } from '@/components/themed-text';
import { Opacity, Radius, Spacing, Target, type ThemeColor } from '@/constants/theme';
import type { Clip } from '@/db/schema';
import { ExportControl } from '@/features/export/export-control';
import { useTheme } from '@/hooks/use-theme';

import {
  canToggleProtection,
  type ClipActions,
  isBeingRecorded,
  REFUSALS,
} from './use-clip-actions';

/** What can be done with a clip in its present state. */
export function ActionRow({ clip, actions }: { clip: Clip; actions: ClipActions }): ReactElement {
  return (
    <View style={styles.row}>
      {canToggleProtection(clip) && (
        <Tile
          icon={clip.protected ? 'protected' : 'unprotected'}
          label={clip.protected ? 'Unprotect' : 'Protect'}
          color={clip.protected ? 'blueText' : 'text'}
          onPress={() => actions.toggleProtection(clip)}
        />
      )}
      {clip.state === 'saved' && (
        <View style={styles.export}>
          <ExportControl clip={clip} />
        </View>
      )}
      {!isBeingRecorded(clip) && (
        <Tile
          icon="delete"
          label="Delete"
          color="accentText"
          refusal={clip.protected ? REFUSALS.protected : undefined}
          onPress={() => actions.remove(clip)}
        />
      )}
    </View>
  );
}

type TileProps = {
  icon: IconName;
  label: string;
  color: ThemeColor;
  /** Disables it, and tells a screen reader why. */
  refusal?: string;
  onPress(): void;
};

function Tile({ icon, label, color, refusal, onPress }: TileProps): ReactElement {
  const { backgroundElement } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={refusal}
      disabled={refusal !== undefined}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        { backgroundColor: backgroundElement },
        pressed && { opacity: Opacity.pressedCard },
        refusal !== undefined && { opacity: Opacity.disabled },
      ]}>
      <Icon name={icon} size={18} themeColor={color} />
      <ThemedText type="caption1" themeColor={color}>
        {label}
      </ThemedText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: Spacing.two },
  export: { flexGrow: 1, flexBasis: 120, flexDirection: 'row' },
  tile: {
    minWidth: 80,
    minHeight: Target.main,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.half,
    paddingHorizontal: Spacing.two,
    borderRadius: Radius.button,
  },
});
