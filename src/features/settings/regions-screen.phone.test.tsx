import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';

import { pass, press, renderApp } from '#test/app';
import { fakeDisk } from '#test/fakes/expo-file-system';
import { fakeEngine } from '#test/fakes/route-engine';
import { changedRegion, TOWN_REGION } from '#test/regions';
import { regionLink } from '@/features/regions/region-link';

const ADDRESS = 'http://192.168.1.20:8003/region.zip';
const LINK = regionLink(ADDRESS).replace('dashcam:/', '');
const TOWN = readFileSync(TOWN_REGION);

const folders = () => readdirSync(fakeDisk.media('regions'));

async function choose(bytes) {
  writeFileSync((fakeDisk.picked = join(fakeDisk.root, 'Caches/My town.zip')), bytes);
  await press('Choose a file');
}

test('a file is picked, shown, installed, replaced and removed', async () => {
  await renderApp({ url: '/settings' });
  await press('Regions');
  await choose(changedRegion({ manifest: { mapDate: '2026-05-01' } }));
  expect(screen.getByText('Install Larkmoor?')).toBeVisible();
  expect(screen.getByText(/Map of 1 May 2026 · 1 MB\s+© OpenStreetMap contributors/)).toBeVisible();
  // Only iOS hands over a copy.
  expect(existsSync(fakeDisk.picked)).toBe(Platform.OS === 'android');
  await press('Install');
  expect(screen.getByText('Larkmoor is installed')).toBeVisible();
  expect(fakeEngine.requests).toHaveLength(1);
  await press('Done');

  await choose(changedRegion({ manifest: { mapDate: '2026-09-01' } }));
  await press('Replace');
  await renderApp({ url: '/regions' });
  expect(screen.getByText('Map of 1 Sep 2026 · 1 MB')).toBeVisible();
  expect(folders()).toHaveLength(1);

  await press('Remove Larkmoor');
  await press('Remove');
  expect(screen.queryByText('Larkmoor')).toBeNull();
  expect(folders()).toEqual([]);
});

test('a link asks before it downloads, shows progress, and says what the region costs', async () => {
  fakeDisk.served[ADDRESS] = TOWN;
  fakeDisk.freeBytes = 1.5e9;
  await renderApp({ url: LINK });
  expect(screen.getByText(/It comes from 192.168.1.20:8003/)).toBeVisible();
  expect(existsSync(fakeDisk.media('regions'))).toBe(false);
  fireEvent.press(screen.getAllByRole('button', { name: 'Download' }).at(-1));
  await pass(1.5, 0.1);
  expect(screen.getByRole('progressbar')).toHaveTextContent(/^(49|50)%$/);
  await pass(1);
  expect(screen.getByText('It leaves only 1.5 GB free for recording.')).toBeVisible();
  await press('Cancel');
  expect(screen.queryByText(/Larkmoor|It comes from/)).toBeNull();
  expect(folders()).toEqual([]);
});

test('a wrong address, a missing file and a cut-off one each say what to do', async () => {
  await renderApp({ url: '/regions' });
  const field = screen.getByLabelText('Or download from');
  fireEvent.changeText(field, 'http://example.org/a.zip');
  await press('Download');
  expect(screen.getByText(/Use https:/)).toBeVisible();

  fireEvent.changeText(field, '192.168.1.20:8003');
  await press('Download');
  expect(screen.getByText(/could not be downloaded. Check the address/)).toBeVisible();
  await press('Close');
  expect(field.props.value).toBe('192.168.1.20:8003');

  await choose(TOWN.subarray(0, 9000));
  expect(screen.getByText(/This file is cut off/)).toBeVisible();
  expect(folders()).toEqual([]);
});

test('a link waits for the recording to stop', async () => {
  const app = await renderApp();
  await press('Start recording');
  act(() => router.push(LINK));
  await pass(1);
  expect(screen.queryByText('Download a region?')).toBeNull();
  expect(screen.getByText('A region cannot be installed while you record.')).toBeVisible();
  await press('Stop recording');
  await pass(2);
  expect(app.recording.busy.get()).toBe(false);
  expect(screen.getByText('Download a region?')).toBeVisible();
});
