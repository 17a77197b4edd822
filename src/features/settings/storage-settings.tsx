import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { Button } from '@/components/button';
import { RANGES } from '@/features/preferences/settings';
import { useChangeSettings, useSettings } from '@/features/preferences/use-settings';
import { useCore } from '@/features/use-core';
import { useStored } from '@/features/use-stored';
import { messageOf } from '@/utils/errors';

import { SettingsGroup } from './settings-group';
import { NoteRow, SwitchRow, WarningRow } from './settings-row';
import { StepperRow } from './stepper-row';
import { capDurationText, overCapWarning, smallCapWarning } from './storage-forecast';
import { StorageMeter } from './storage-meter';

export function StorageSettings(): ReactElement {
  const settings = useSettings();
  const change = useChangeSettings();
  const { library } = useCore();
  const { data: summary, error, refetch } = useStored(['clips', 'summary'], library.summary);

  // Other apps change the free space too.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const smallCap = smallCapWarning(settings);
  const overCap = summary && overCapWarning(settings, summary.clipBytes);

  return (
    <SettingsGroup
      title="Storage"
      footer={
        settings.recycle
          ? 'Past either limit, the oldest unprotected clips are deleted. Protected clips are never recycled.'
          : 'Both limits apply only with auto-recycle on. Without it no clip is deleted, and recording stops when the phone is full.'
      }>
      {error ? (
        <WarningRow text={`Storage could not be measured: ${messageOf(error)}`}>
          <Button compact look="secondary" label="Try again" onPress={() => void refetch()} />
        </WarningRow>
      ) : summary ? (
        <StorageMeter {...summary} />
      ) : (
        <NoteRow icon="storage" text="Measuring…" />
      )}
      <SwitchRow
        label="Auto-recycle"
        detail="Deletes old clips to make room"
        value={settings.recycle}
        onChange={(recycle) => change({ recycle, recycleAnswered: true })}
      />
      <StepperRow
        label="Storage cap"
        detail={capDurationText(settings)}
        value={settings.capGB}
        unit="GB"
        range={RANGES.capGB}
        onChange={(capGB) => change({ capGB })}
      />
      {smallCap && <WarningRow text={smallCap} />}
      {overCap && <WarningRow text={overCap} />}
      <StepperRow
        label="Minimum free space"
        value={settings.minFreeGB}
        unit="GB"
        range={RANGES.minFreeGB}
        onChange={(minFreeGB) => change({ minFreeGB })}
      />
    </SettingsGroup>
  );
}
