import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { Spacing } from '@/constants/theme';
import { useSettings } from '@/features/preferences/use-settings';
import { type RowText, SwitchRow } from '@/features/settings/settings-row';
import { useObservable } from '@/hooks/use-observable';
import type { Writable } from '@/utils/observable';

import type { DemoControls } from './simulator';
import { TOWN_NAME } from './town/town';

function Condition({ state, ...text }: RowText & { state: Writable<boolean> }): ReactElement {
  return <SwitchRow {...text} value={useObservable(state)} onChange={state.set} />;
}

type Props = { demo: DemoControls; onClose(): void };

export function ControlsDialog({ demo, onClose }: Props): ReactElement {
  const { routingUrl } = useSettings();
  const parked = useObservable(demo.parked);
  const events = [
    { label: 'Hard brake', cause: demo.brakeHard },
    { label: 'Crash', cause: demo.crash },
    parked
      ? { label: 'Drive on', cause: demo.driveOn }
      : { label: 'Wrong turn', cause: demo.takeWrongTurn },
    { label: 'Phone call', cause: demo.ringPhone },
  ];
  const navigation = routingUrl
    ? 'To navigate, search for “museum” or “station”.'
    : 'Navigation is off: the demo has no routing server on this computer.';

  return (
    <Dialog
      title="Simulator"
      text={`${TOWN_NAME} is made up; the recorder is real. Start recording, then try these. ${navigation}`}
      onClose={onClose}>
      <View style={styles.events}>
        {events.map(({ label, cause }) => (
          <Button
            key={label}
            compact
            look="secondary"
            label={label}
            style={styles.event}
            onPress={() => {
              onClose();
              cause();
            }}
          />
        ))}
      </View>
      <View style={styles.conditions}>
        <Condition state={demo.speeding} label="Over the limit" detail="Turns the speed alert on" />
        <Condition state={demo.gpsLost} label="No GPS" />
        <Condition state={demo.offline} label="No connection" />
        <Condition state={demo.hot} label="Overheating" />
      </View>
      <Button compact label="Done" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  events: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.two },
  event: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: Spacing.two },
  conditions: { marginHorizontal: -Spacing.three, marginVertical: -Spacing.two },
});
