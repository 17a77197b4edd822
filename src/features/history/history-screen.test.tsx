import { act, fireEvent, screen } from '@testing-library/react-native';
import fs from 'node:fs';

import { openTab, pass, press, renderApp } from '#test/app';
import { clipRow } from '#test/clips';
import { fakeDisk } from '#test/fakes/expo-file-system';
import { fakeMaps } from '#test/fakes/react-native-maps';
import { gesture, layOut, MAP_SIZE, saveClip } from '#test/playback';
import * as historyQueries from '@/db/history';
import * as placeQueries from '@/db/history-places';

const swipe = (id, px = 120) =>
  gesture(
    `swipe ${id}`,
    [0, 20, px].map((left) => ({ translationX: -left })),
  );
const rows = () => screen.queryAllByRole('button', { name: /^Clip at/ });
const labels = () => rows().map(({ props }) => props.accessibilityLabel);
const minutesAgo = (minutes) =>
  new Date(Date.parse('2026-03-14T13:03:00Z') - minutes * 60_000).toISOString();

async function openHistory(...clips) {
  const app = await renderApp();
  // Listed newest first, and so recorded in reverse.
  for (const clip of clips.reverse()) await saveClip(app, ...[clip].flat());
  await openTab('History');
  return app;
}

test('acceptance 1: a fresh install has no clips, and History says so', async () => {
  const app = await openHistory();
  expect(screen.getByText('No clips yet — tap Record to start.')).toBeVisible();
  expect(await app.clips()).toEqual([]);
  await press('Map', 'radio');
  expect(screen.getByText('No clips yet — tap Record to start.')).toBeVisible();
});

test('acceptance 7: swiping a protected clip is refused with a message', async () => {
  const clip = clipRow('kept', { protected: true });
  const app = await openHistory(clip);
  await swipe('kept');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'This clip is protected. Unprotect it before deleting it.',
  );
  expect(screen.queryByText('Delete this clip?')).toBeNull();
  expect([rows().length, (await app.clips()).length]).toEqual([1, 1]);
  expect(fs.existsSync(fakeDisk.media(clip.filePath))).toBe(true);
});

test('a full swipe asks, and then deletes; a short one does nothing', async () => {
  const clip = clipRow('clip');
  await openHistory(clip);
  await swipe('clip', 40);
  expect(screen.queryByText('Delete this clip?')).toBeNull();
  await swipe('clip');
  await press('Delete clip');
  expect([rows(), fs.existsSync(fakeDisk.media(clip.filePath))]).toEqual([[], false]);
});

test('a clip that is protected while the question is open is kept', async () => {
  const { core } = await openHistory(clipRow('clip'));
  await swipe('clip');
  await act(() => core.library.setProtected('clip', true));
  await press('Delete clip');
  expect(screen.getByRole('alert')).toHaveTextContent(/is protected/);
  expect(rows()).toHaveLength(1);
});

test('a failed deletion names its cause', async () => {
  const { core } = await openHistory(clipRow('clip'));
  jest.spyOn(core.files, 'remove').mockRejectedValue(new Error('EACCES: read-only'));
  await swipe('clip');
  await press('Delete clip');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'The clip was not deleted. Access was refused. Allow it in the system settings.',
  );
  expect(rows()).toHaveLength(1);
});

test('a long press protects, and a screen reader can unprotect and delete', async () => {
  await openHistory(clipRow('clip'));
  await gesture('hold clip', []);
  expect(labels()).toEqual([expect.stringMatching(/Protected$/)]);

  async function choose(label) {
    const { name } = rows()[0].props.accessibilityActions.find((action) => action.label === label);
    fireEvent(rows()[0], 'accessibilityAction', { nativeEvent: { actionName: name } });
    await pass(0.1);
    await press(`${label} clip`);
  }
  await choose('Unprotect');
  await choose('Delete');
  expect(rows()).toEqual([]);
});

test('rows show their facts and badges under the day of their own clock', async () => {
  const driven = { startLat: 47, startLon: 9, distanceM: 4200 };
  await openHistory(
    clipRow('a', {
      ...driven,
      durationSec: 299.97,
      maxSpeedMps: 25,
      sizeBytes: 3e8,
      protected: true,
      speedingCount: 2,
    }),
    clipRow('b', { ...driven, startedAt: minutesAgo(5), recovered: true }),
    clipRow('c', { startedAt: minutesAgo(10), state: 'corrupt' }),
    clipRow('d', { startedAt: '2026-03-14T06:50:00.000Z', utcOffsetMin: -420 }),
  );
  expect(labels()).toEqual([
    'Clip at 14:03, 5 min, 4.2 km, max 90 km/h, 300 MB, Protected, Speeding',
    'Clip at 13:58, 1 min, 4.2 km, Cut off, Recovered',
    'Clip at 13:53, The video does not play, Corrupt',
    'Clip at 23:50, 1 min, No GPS',
  ]);
  expect(screen.getAllByText(/Mar 2026/).map(({ props }) => props.children)).toEqual([
    'Sat 14 Mar 2026',
    'Fri 13 Mar 2026',
  ]);
  expect(screen.getByText('Trip, 14:03 –\u2060 14:07')).toBeVisible();
  expect(screen.getByText('5 min · 4.2 km · 1 clip · 300 MB')).toBeVisible();
});

test('the clip being recorded shows as such, cannot be deleted, and plays once saved', async () => {
  const app = await renderApp();
  await press('Start recording');
  await openTab('History');
  expect(labels()).toEqual([expect.stringMatching(/Recording$/)]);
  await swipe((await app.clips())[0].id);
  expect(screen.getByRole('alert')).toHaveTextContent(/being recorded/);
  await press(/^Clip at/);
  expect(screen.getByText('This clip is being recorded')).toBeVisible();
  act(() => void app.recording.stop());
  await pass(3);
  expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();
});

test('the list reads one page, draws part of it, and reads on at its end', async () => {
  await openHistory(
    ...Array.from({ length: 90 }, (_, index) =>
      clipRow(`${index}`, { startedAt: minutesAgo(index) }),
    ),
  );
  const list = () => screen.UNSAFE_getByProps({ testID: 'clip-list' });
  const loaded = () => list().props.data.filter(({ kind }) => kind === 'clip').length;
  const counts = [loaded()];
  expect(rows().length).toBeLessThan(20);
  for (let page = 0; page < 3; page++) {
    act(list().props.onEndReached);
    await pass(0.2, 0.1);
    counts.push(loaded());
  }
  expect(counts).toEqual([40, 80, 90, 90]);
});

test('on the map a cluster zooms in, clips from one place are listed, and a single clip opens', async () => {
  const at = (id, minutes, startLat) =>
    clipRow(id, { startedAt: minutesAgo(minutes), startLat, startLon: 9 });
  await openHistory(
    at('home', 0, 47),
    at('home again', 1, 47.0001),
    at('shop', 2, 47.01),
    at('far', 3, 49),
    clipRow('nowhere', { startedAt: minutesAgo(4) }),
  );
  await press('Map', 'radio');
  await layOut(screen.getByLabelText('Map of where clips start'), MAP_SIZE);
  expect(screen.getByText('1 clip without a position: see List.')).toBeVisible();

  async function tapPin(label) {
    fireEvent.press(screen.getByLabelText(label));
    await pass(1, 0.2);
  }
  await tapPin('3 clips, Sat 14 Mar 2026');
  expect(fakeMaps.maps[0].region.latitudeDelta).toBeLessThan(0.05);
  await tapPin('2 clips, Sat 14 Mar 2026');
  expect(labels()).toEqual([expect.stringMatching(/14:03/), expect.stringMatching(/14:02/)]);
  await press('Back to the map');
  expect(fakeMaps.markers.filter(({ showsCallout }) => showsCallout)).toEqual([]);

  // Neither a switch nor a rotation changes the view.
  const { region } = fakeMaps.maps[0];
  await press('List', 'radio');
  await press('Map', 'radio');
  await layOut(screen.getByLabelText('Map of where clips start'), { width: 600, height: 240 });
  await pass(1, 0.2);
  expect(fakeMaps.maps.map((map) => map.region)).toEqual([region]);
  await tapPin('Clip of Sat 14 Mar 2026, 14:01');
  expect(screen.getByTestId('readout-time')).toHaveTextContent('14:01:00');
});

const crash = { events: [{ id: 'crash', kind: 'impact', tSec: 12, peakG: 4.2 }] };

test('the filters show impacts or protected clips, and say when there are none', async () => {
  await openHistory(clipRow('plain'), [clipRow('hit', { startedAt: minutesAgo(5) }), crash]);
  await press('Impacts', 'radio');
  expect(labels()).toEqual(['Clip at 13:58, 1 min, No GPS, Impact 4.2 g']);
  await press('Protected', 'radio');
  expect(screen.getByText('No protected clips')).toBeVisible();
});

test('a trip is unprotected and deleted with one question each, which names its impact', async () => {
  const part = (minutes, more) =>
    clipRow(`${minutes}`, { tripId: 'trip', startedAt: minutesAgo(minutes), ...more });
  const app = await openHistory(
    ...Array.from({ length: 48 }, (_, minutes) => part(minutes)),
    [part(48, { protected: true }), crash],
    part(49, { protected: true }),
    clipRow('other', { startedAt: minutesAgo(300) }),
  );
  async function chooseTrip() {
    await press('Select clips');
    await press(/^Trip, 13:14 –\u2060 14:04/, 'checkbox');
    expect(screen.getByText('50 selected')).toBeVisible();
  }
  const impact = /4\.2 g on Sat 14 Mar 2026, 13:15:12/;
  await chooseTrip();
  await press('Unprotect');
  expect(screen.getByText(impact)).toBeVisible();
  await press('Unprotect 2 clips');

  await chooseTrip();
  await press(/^Clip at 14:03/, 'checkbox');
  expect(screen.getByRole('checkbox', { name: /^Trip, 13:14/ })).toBePartiallyChecked();
  await press('Delete');
  expect(screen.getByText(impact)).toBeVisible();
  await press('Delete 49 clips');
  expect(screen.getByText('49 clips deleted')).toBeVisible();
  expect((await app.clips()).map(({ id }) => id)).toEqual(['other', '0']);
  expect(rows()).toHaveLength(2);
});

test('an address of a clip that is gone leads back to History', async () => {
  await renderApp({ url: '/clip/gone' });
  await pass(0.5, 0.1);
  expect(screen.getByText('This clip is gone')).toBeVisible();
  await press('Back to History');
  expect(screen.getByText('No clips yet — tap Record to start.')).toBeVisible();
});

test.each([
  ['List', historyQueries, 'readClipPage', () => expect(rows()).toHaveLength(2)],
  [
    'Map',
    placeQueries,
    'readStartExtent',
    () => expect(screen.getByText(/^2 clips without/)).toBeVisible(),
  ],
])(
  'out of sight the %s reads nothing, and it catches up on return',
  async (view, queries, query, check) => {
    const app = await openHistory(clipRow('old', { startedAt: minutesAgo(5) }));
    await press(view, 'radio');
    await openTab('Settings');
    const read = jest.spyOn(queries, query);
    await saveClip(app, clipRow('new'));
    await pass(0.5, 0.1);
    expect(read).not.toHaveBeenCalled();
    await openTab('History');
    expect(read).toHaveBeenCalledTimes(1);
    check();
    read.mockRestore();
  },
);
