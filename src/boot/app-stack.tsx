import { DarkTheme, DefaultTheme, Stack, ThemeProvider, usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { edition } from '@/boot/edition';
import { AboveModals, useIsOnTop } from '@/components/modal-layer';
import { FloatingNotice } from '@/components/notice-slot';
import { Overlay } from '@/constants/theme';
import { CameraPreview } from '@/device/camera/camera-preview';
import { SvgStage } from '@/device/export/svg-stage';
import type { Core } from '@/features/core';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { SpeedingOverlay } from '@/features/speed-limits/speeding-overlay';
import { useCore } from '@/features/use-core';
import { FixedScheme, useScheme } from '@/hooks/use-theme';

import { createLaunchOptions } from './launch-options';

const launchOptions = new WeakMap<Core, () => void>();

export function AppStack(): ReactElement {
  const core = useCore();
  const recording = useRecordingService();
  const theme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;

  // Here, as the launch options navigate; their listeners are added once, however often this mounts.
  useEffect(() => {
    const onOpened = launchOptions.get(core) ?? createLaunchOptions(core, recording);
    launchOptions.set(core, onOpened);
    onOpened();
  }, [core, recording]);

  return (
    <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background: 'transparent' } }}>
      <AboveModals value={<AboveEveryScreen />}>
        {edition.Banner && <edition.Banner />}
        <View style={styles.screens}>
          {/* Behind the navigator, which detaches hidden screens: Android's camera restarts when its preview is detached. Record shows it through; every other screen is opaque. */}
          <CameraPreview feed={core.camera.feed} />
          <Stack screenOptions={{ headerShown: false }} />
          <AboveEveryScreen />
        </View>
      </AboveModals>
      <SvgStage />
    </ThemeProvider>
  );
}

/** Over Record, a white card would dazzle at night. */
function AboveEveryScreen(): ReactElement {
  const onRecord = usePathname() === '/';
  const onTop = useIsOnTop();
  return (
    <FixedScheme value={onRecord ? 'dark' : null}>
      {onTop && <SpeedingOverlay />}
      <FloatingNotice />
    </FixedScheme>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1, backgroundColor: Overlay.black },
});
