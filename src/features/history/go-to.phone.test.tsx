import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openTab, pass, press, renderApp } from '#test/app';
import { clipRow } from '#test/clips';
import { fakePicker } from '#test/fakes/@react-native-community__datetimepicker';
import { layOutClip, saveClip } from '#test/playback';

async function pick(label, wall) {
  if (Platform.OS === 'android')
    fireEvent.press(screen.getByHintText(`Changes the ${label.toLowerCase()}`));
  act(() => fakePicker.choose(fakePicker.dialog ?? screen.getByLabelText(label).props, wall));
  await pass(0.1);
}

test('a date and time opens that moment, or offers the nearest', async () => {
  const app = await renderApp();
  await saveClip(app, clipRow('clip', { durationSec: 300 }));
  await openTab('History');
  await press('Go to date and time');
  await pick('Date', '2026-03-14T09:00');
  await press('Open this moment');
  expect(screen.getByRole('alert')).toHaveTextContent(
    /^Nothing was recorded at 09:00 that day.* nearest video is from Sat 14 Mar 2026, 14:03\.$/,
  );
  expect(screen.getByRole('button', { name: 'Open the nearest' })).toBeEnabled();

  await pick('Time', '2026-03-14T14:05');
  await press('Open this moment');
  await layOutClip();
  expect(screen.getByTestId('readout-time')).toHaveTextContent(/14:05:00/);
});
