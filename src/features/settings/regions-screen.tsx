import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/dialog';
import { IconButton } from '@/components/icon-button';
import type { InstalledRegion } from '@/features/regions/region-store';
import { regionFacts } from '@/features/regions/region-text';
import { useRegions } from '@/features/regions/use-regions';
import { useNotices } from '@/hooks/use-notices';
import { useObservable } from '@/hooks/use-observable';

import { AddRegion } from './add-region';
import { FormPage } from './form-page';
import { RegionImport } from './region-import';
import { SettingsGroup } from './settings-group';
import { NoteRow, Row, WarningRow } from './settings-row';

const WITH_ENGINE =
  'A region puts streets, search and directions on this phone. Inside it you need no signal and no server.';
const WITHOUT_ENGINE =
  'A region puts streets and their names on your maps. Search and directions need a routing server in this version of the app.';

function RegionRow({ region }: { region: InstalledRegion }): ReactElement {
  const { remove, turnRoutesOn } = useRegions();
  const notices = useNotices();
  const [asking, setAsking] = useState(false);
  const { name } = region.manifest;
  return (
    <View>
      <Row label={name} detail={regionFacts(region.manifest)}>
        <IconButton icon="delete" label={`Remove ${name}`} onPress={() => setAsking(true)} />
      </Row>
      {region.routesOff && (
        <WarningRow text="Directions from this region are off, as the app ended while it planned a route. If that happens again, install it anew.">
          <Button
            compact
            look="secondary"
            label="Turn directions on"
            onPress={() => turnRoutesOn(region).catch(notices.failure('Directions stay off'))}
          />
        </WarningRow>
      )}
      {asking && (
        <ConfirmDialog
          title={`Remove ${name}?`}
          text="Its streets, names and directions go. Your clips stay."
          confirmLabel="Remove"
          onClose={() => setAsking(false)}
          onConfirm={() => remove(region).catch(notices.failure(`${name} was not removed`))}
        />
      )}
    </View>
  );
}

export function RegionsScreen(): ReactElement {
  const { installed, engine } = useRegions();
  const regions = useObservable(installed);
  const credits = new Set(regions.map(({ manifest }) => manifest.credit));
  return (
    <FormPage
      title="Regions"
      onBack={() => (router.canGoBack() ? router.back() : router.replace('/settings'))}>
      <SettingsGroup>
        <NoteRow icon="map" text={engine ? WITH_ENGINE : WITHOUT_ENGINE} />
      </SettingsGroup>
      {regions.length > 0 && (
        <SettingsGroup title="On this phone" footer={[...credits].join('\n')}>
          {regions.map((region) => (
            <RegionRow key={region.id} region={region} />
          ))}
        </SettingsGroup>
      )}
      <AddRegion />
      <RegionImport />
    </FormPage>
  );
}
