import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import type { IconName } from '@/components/icon-set';
import { useNoticeRoom } from '@/components/notice-room';
import type { PermissionName } from '@/device/permissions/permissions.types';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import { useTheme } from '@/hooks/use-theme';

import { permissionAction } from './permission-action';

const CARDS: Record<PermissionName, { icon: IconName; title: string; why: string }> = {
  camera: {
    icon: 'cameraOff',
    title: 'Camera access is needed',
    why: 'Dash Cam films the road with the main camera. The video stays on this phone.',
  },
  microphone: {
    icon: 'microphoneOff',
    title: 'Microphone access is needed',
    why: 'Audio is on in Settings. Without the microphone, clips are silent.',
  },
  location: {
    icon: 'locationOff',
    title: 'Location access is needed',
    why: 'Your speed and position are stored with each clip, as evidence. Without location, clips have no track.',
  },
};

type Props = { missing: PermissionName; onRecordAnyway(): void };

/** Stands in front of the controls until a permission is given or, but for the camera, waived. */
export function AccessCard({ missing, onRecordAnyway }: Props): ReactElement {
  const core = useCore();
  const { background } = useTheme();
  const paddingTop = useNoticeRoom();
  const unasked = useObservable(core.permissions.status)[missing] === 'unasked';
  const { icon, title, why } = CARDS[missing];
  const inBrowser = !unasked && !core.permissions.openSettings;
  const { label, run } = permissionAction(core, missing, unasked);

  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.screen, { backgroundColor: background, paddingTop }]}>
      <EmptyState
        icon={icon}
        title={title}
        hint={inBrowser ? `${why} Allow it in the browser’s settings for this site.` : why}>
        <Button label={label} onPress={run} style={styles.button} />
        {missing !== 'camera' && (
          <Button
            look="secondary"
            label="Record anyway"
            onPress={onRecordAnyway}
            style={styles.button}
          />
        )}
      </EmptyState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  button: { minWidth: 240 },
});
