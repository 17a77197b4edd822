import { act, fireEvent, screen } from '@testing-library/react-native';
import { statSync, writeFileSync, readFileSync } from 'node:fs';

import { openTab, pass, press, renderApp } from '#test/app';
import { clipRow } from '#test/clips';
import { fakePhone } from '#test/fake-phone';
import { fakeDisk } from '#test/fakes/expo-file-system';
import { fakeLocation } from '#test/fakes/expo-location';
import { fakeNetwork } from '#test/fakes/expo-network';
import { fakeAccelerometer } from '#test/fakes/expo-sensors';
import { fakeSpeech } from '#test/fakes/expo-speech';
import { fakeEngine } from '#test/fakes/route-engine';
import { layOutClip, saveClip } from '#test/playback';
import { inTown, TOWN_REGION } from '#test/regions';

import { loadValhalla } from '../../routing-server/valhalla';

const HIDDEN = { includeHiddenElements: true };
let planning;

/** The real engine answers, on a thread of its own and so outside the fake clock. */
async function launchInTown() {
  fakeEngine.answer = (request, config) =>
    (planning = loadValhalla().open(config).route(JSON.parse(request)).then(JSON.stringify));
  const app = await renderApp({ settings: { units: 'kmh', recycleAnswered: true } });
  const saveAs = async (path) => writeFileSync(fakeDisk.media(path), readFileSync(TOWN_REGION));
  void app.regions.install(
    { file: { bytes: statSync(TOWN_REGION).size, saveAs } },
    { unasked: true },
  );
  await letEngineWork();
  expect(app.regions.importing.get().step).toBe('installed');
  return app;
}

async function letEngineWork() {
  for (let turn = 0; turn < 4; turn++) {
    await pass(0.25, 0.05);
    await act(() => planning);
  }
}

async function drive([fromX, fromY], [toX, toY], seconds) {
  const headingDeg = ((Math.atan2(toX - fromX, toY - fromY) * 180) / Math.PI + 360) % 360;
  const speedMps = Math.hypot(toX - fromX, toY - fromY) / seconds;
  for (let sec = 1; sec <= seconds; sec++) {
    const share = sec / seconds;
    const place = inTown(fromX + (toX - fromX) * share, fromY + (toY - fromY) * share);
    act(() => fakeLocation.emit({ ...place, speedMps, headingDeg }));
    await letEngineWork();
  }
}

test('with no network and no server, a place is found, and a new route comes in the background', async () => {
  const app = await launchInTown();
  act(() => fakeNetwork.setConnected(false));
  await press('Navigate');
  await drive([440, 219], [500, 226], 6);
  fireEvent.changeText(screen.getByLabelText('Search for a destination'), 'harbour mus');
  await pass(1, 0.1);
  await press(/^Harbour Museum/);
  await drive([500, 226], [520, 229], 2);
  const first = app.guidance.route.get();
  expect(first.destName).toBe('Harbour Museum');

  // Right into Church Street, where the route goes left.
  act(() => fakePhone.leave());
  await drive([520, 229], [640, 230], 10);
  await drive([640, 230], [658, 60], 16);
  expect(app.guidance.route.get().id).not.toBe(first.id);
  expect(JSON.stringify(fakeSpeech.spoken)).toContain('Church Street');
  expect(JSON.stringify(fakeSpeech.spoken)).not.toMatch(/offline|connection/i);
  expect(screen.queryByText(/offline|connection/i)).toBeNull();
});

test('an impact says where it happened', async () => {
  await launchInTown();
  await press('Start recording');
  await drive([440, 219], [500, 226], 6);
  for (const longG of [0, 0, 0, 0, -3, 0]) {
    act(() => fakeAccelerometer.emitG({ longG }));
    await pass(0.02);
  }
  await pass(0.5, 0.05);
  expect(
    screen.getByText(/^Impact detected: .*, Market Street, Larkmoor\. Its clips/),
  ).toBeOnTheScreen();
});

test('History and playback name the places, and offline the map shows the region’s streets', async () => {
  const app = await launchInTown();
  const track = [inTown(500, 226), inTown(510, 227), inTown(651, 120)].map((place, at) => ({
    ...place,
    clipId: 'clip',
    tSec: [0, 1, 30][at],
    speedMps: 10,
    headingDeg: [85, 85, 175][at],
    accuracyM: 5,
  }));
  const events = [{ id: 'blow', clipId: 'clip', tSec: 30, kind: 'impact', peakG: 3 }];
  const row = clipRow('clip', { startLat: track[0].lat, startLon: track[0].lon });
  await saveClip(app, row, { track, events });
  await openTab('History');
  await pass(1, 0.1);
  expect(screen.getByText(/^Market Street to Church Street, Larkmoor, \d/)).toBeOnTheScreen();

  await press(/^Clip at/);
  await layOutClip();
  await pass(1, 0.1);
  expect(screen.getByTestId('place-name')).toHaveTextContent('Market Street, Larkmoor');
  expect(
    screen.getByRole('button', { name: /^Impact at .*Church Street, Larkmoor/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId('streets', HIDDEN)).toBeNull();

  act(() => fakeNetwork.setConnected(false));
  await pass(1, 0.1);
  expect(screen.getByTestId('streets', HIDDEN)).toBeOnTheScreen();
  expect(screen.getByText('© OpenStreetMap contributors', HIDDEN)).toBeOnTheScreen();
});
