import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Control } from '@/components/control';
import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon-set';
import { ThemedText } from '@/components/themed-text';
import { Opacity, Radius, Spacing, Target, type ThemeColor } from '@/constants/theme';
import type { Clip } from '@/db/schema';
import { useTheme } from '@/hooks/use-theme';

import {
  canToggleProtection,
  type ClipActions,
  isBeingRecorded,
  REFUSALS,
} from './use-clip-actions';

type Props = {
  clip: Clip;
  actions: ClipActions;
  /** The main action, between the others. */
  children?: ReactNode;
};

/** What can be done with a clip in its present state. */
export function ActionRow({ clip, actions, children }: Props): ReactElement {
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
      {children && <View style={styles.main}>{children}</View>}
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
    <Control
      label={label}
      hint={refusal}
      disabled={refusal !== undefined}
      pressedOpacity={Opacity.pressedCard}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: backgroundElement }]}>
      <Icon name={icon} size={18} themeColor={color} />
      <ThemedText type="caption1" themeColor={color}>
        {label}
      </ThemedText>
    </Control>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: Spacing.two },
  main: { flexGrow: 6, flexBasis: 104, flexDirection: 'row' },
  tile: {
    minWidth: 76,
    flexGrow: 1,
    minHeight: Target.main,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.half,
    paddingHorizontal: Spacing.two,
    borderRadius: Radius.button,
  },
});
