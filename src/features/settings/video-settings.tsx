import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { CLIP_MINUTES } from '@/features/preferences/settings';
import { useChangeSettings, useSettings } from '@/features/preferences/use-settings';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import { countText } from '@/utils/format';

import { SettingsGroup } from './settings-group';
import { ChoiceRow, PressableRow, SwitchRow, WarningRow } from './settings-row';
import { resolutionText } from './storage-forecast';

const RESOLUTION_CHOICES = [
  { value: 'low', label: 'Low' },
  { value: 'medium', label: 'Medium' },
  { value: 'high', label: 'High' },
] as const;

const LENGTH_CHOICES = CLIP_MINUTES.map((value) => ({
  value,
  label: String(value),
  spokenLabel: countText(value, 'minute'),
}));

export function VideoSettings(): ReactElement {
  const settings = useSettings();
  const change = useChangeSettings();
  const { permissions, notices } = useCore();
  const { microphone } = useObservable(permissions.status);
  const { openSettings } = permissions;

  function setAudio(audio: boolean): void {
    change({ audio });
    if (audio)
      permissions.request('microphone').catch(notices.failure('The microphone is unavailable'));
  }

  return (
    <SettingsGroup title="Video">
      <ChoiceRow
        label="Resolution"
        detail={resolutionText(settings.resolution)}
        choices={RESOLUTION_CHOICES}
        value={settings.resolution}
        onChange={(resolution) => change({ resolution })}
      />
      <ChoiceRow
        label="Clip length"
        detail={countText(settings.clipMinutes, 'minute')}
        choices={LENGTH_CHOICES}
        value={settings.clipMinutes}
        onChange={(clipMinutes) => change({ clipMinutes })}
      />
      <SwitchRow
        label="Audio"
        detail="Records what is said in the car"
        value={settings.audio}
        onChange={setAudio}
      />
      {settings.audio && microphone === 'denied' && (
        <WarningRow
          text={`Clips stay silent until you allow the microphone in the ${openSettings ? 'system' : 'browser’s site'} settings.`}>
          {openSettings && (
            <Button
              compact
              look="secondary"
              label="Open system settings"
              onPress={() => openSettings().catch(notices.failure('The settings did not open'))}
            />
          )}
        </WarningRow>
      )}
      <SwitchRow
        label="Stabilization"
        detail="Steadier, with a narrower view"
        value={settings.stabilization}
        onChange={(stabilization) => change({ stabilization })}
      />
      <SwitchRow
        label="Video rotation lock"
        detail="One orientation for the whole trip"
        value={settings.rotationLock}
        onChange={(rotationLock) => change({ rotationLock })}
      />
      <PressableRow
        label="Camera check"
        detail="Aim the camera, and test this phone"
        onPress={() => router.push('/camera-check')}>
        <Icon name="forward" size={18} themeColor="textSecondary" />
      </PressableRow>
    </SettingsGroup>
  );
}
