import type { ReactElement } from 'react';

import { RANGES } from '@/features/preferences/settings';
import { useChangeSettings, useSettings } from '@/features/preferences/use-settings';
import { kmhIn, SPEED_LABELS } from '@/utils/units';

import { SettingsGroup } from './settings-group';
import { ChoiceRow, SwitchRow } from './settings-row';
import { StepperRow } from './stepper-row';

const UNIT_CHOICES = [
  { value: 'kmh', label: SPEED_LABELS.kmh },
  { value: 'mph', label: SPEED_LABELS.mph },
] as const;

export function DrivingSettings(): ReactElement {
  const settings = useSettings();
  const change = useChangeSettings();
  const { units } = settings;
  return (
    <>
      <SettingsGroup title="Recording">
        <SwitchRow
          label="Auto-start on launch"
          detail="Records as soon as the app opens"
          value={settings.autoStartOnLaunch}
          onChange={(autoStartOnLaunch) => change({ autoStartOnLaunch })}
        />
        <SwitchRow
          label="Auto-resume after interruption"
          detail="Goes on after a call or another app"
          value={settings.autoResume}
          onChange={(autoResume) => change({ autoResume })}
        />
        <SwitchRow
          label="Show map by default"
          value={settings.showMap}
          onChange={(showMap) => change({ showMap })}
        />
      </SettingsGroup>
      <SettingsGroup
        title="Speed"
        footer="Limits are read from signs by the camera, which can miss or misread one. The signs on the road are what count.">
        <ChoiceRow
          label="Units"
          choices={UNIT_CHOICES}
          value={units}
          onChange={(chosen) => change({ units: chosen })}
        />
        <SwitchRow
          label="Speed alert"
          detail="Warns after 3 seconds over the limit"
          value={settings.speedAlert}
          onChange={(speedAlert) => change({ speedAlert })}
        />
        <StepperRow
          label="Tolerance"
          detail="Allowed over the limit"
          value={Math.round(kmhIn(units, settings.toleranceKmh))}
          unit={SPEED_LABELS[units]}
          range={{
            min: RANGES.toleranceKmh.min,
            max: Math.floor(kmhIn(units, RANGES.toleranceKmh.max)),
          }}
          onChange={(shown) => change({ toleranceKmh: shown / kmhIn(units, 1) })}
        />
      </SettingsGroup>
    </>
  );
}
