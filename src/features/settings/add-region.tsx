import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Spacing } from '@/constants/theme';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { readRegionAddress } from '@/features/regions/region-link';
import { useRegions } from '@/features/regions/use-regions';
import { useNotices } from '@/hooks/use-notices';
import { useObservable } from '@/hooks/use-observable';

import { AddressField } from './address-field';
import { SettingsGroup } from './settings-group';
import { WarningRow } from './settings-row';

const HOW =
  'Make a region on a computer with “npm run region”. With “--serve” it shows a QR code: scan that with this phone’s camera app.';

export function AddRegion(): ReactElement {
  const { install, pick } = useRegions();
  const notices = useNotices();
  const recording = useRecordingService();
  const busy = useObservable(recording.busy);
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string | null>(null);

  function download(): void {
    const { url, problem: wrong } = readRegionAddress(typed);
    setProblem(wrong ?? null);
    if (!url) return;
    Keyboard.dismiss();
    void install({ url });
  }

  function choose(): void {
    pick().then((file) => file && install({ file }), notices.failure('The file was not opened'));
  }

  return (
    <SettingsGroup title="Add a region" footer={HOW}>
      {busy ? (
        <WarningRow text="A region cannot be installed while you record.">
          <Button
            compact
            look="secondary"
            label="Stop recording"
            onPress={() => void recording.stop()}
          />
        </WarningRow>
      ) : (
        <View style={styles.form}>
          <Button compact label="Choose a file" onPress={choose} />
          <AddressField
            label="Or download from"
            placeholder="Such as 192.168.1.20:8003"
            enterKeyHint="go"
            value={typed}
            problem={problem}
            onSubmitEditing={download}
            onChangeText={(text) => {
              setTyped(text);
              setProblem(null);
            }}
          />
          <Button compact look="secondary" label="Download" onPress={download} />
        </View>
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({ form: { gap: Spacing.three, padding: Spacing.three } });
