import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import fs from 'node:fs';

import { pass, press, renderApp } from '#test/app';
import { clipRow } from '#test/clips';
import { fakeDisk } from '#test/fakes/expo-file-system';
import { fakeVideo } from '#test/fakes/expo-video';
import { layOutClip, openClip, saveClip } from '#test/playback';

test('an impact during the break after a clip says that the video does not hold it', async () => {
  await saveClip(await renderApp(), clipRow('clip'), {
    events: [
      { id: 'brake', tSec: 60.2, kind: 'hardBrake', peakG: 0.5 },
      { id: 'impact', tSec: 100, kind: 'impact', peakG: 3.1 },
    ],
  });
  await openClip();
  expect(screen.getByRole('button', { name: 'Hard braking at 01:00, 0.50 g' })).toBeVisible();
  await press('Impact at 01:40, 3.10 g, 40 s after the video ends');
  expect(screen.getByTestId('readout-time')).toHaveTextContent('14:04:40');
  expect(screen.getByTestId('readout-impact')).toHaveTextContent('3.10 g');
  expect(screen.getByText(/^No video of this moment/)).toBeVisible();
});

test('a clip that is being closed reads as saving, not as recording', async () => {
  await saveClip(await renderApp(), clipRow('clip', { state: 'finalizing' }));
  await openClip('Clip at 14:03, Plays once it is saved, Saving');
  expect(screen.getByText('This clip is being saved')).toBeVisible();
});

test('a link into the clip that is being recorded offers to stop, and then opens its moment', async () => {
  const app = await renderApp();
  await press('Start recording');
  await pass(5);
  const [{ id }] = await app.clips();
  act(() => router.push(`/clip/${id}?t=3`));
  await pass(1, 0.2);
  await press('Stop recording and watch');
  await layOutClip();
  await layOutClip();
  expect(fakeVideo.open).toMatchObject([{ shownSec: 3, playing: false }]);
});

test('the video does not play on behind a snapshot', async () => {
  await saveClip(await renderApp(), clipRow('clip'), {
    stills: [{ id: 'still', tSec: 12, filePath: 'snapshots/still.jpg' }],
  });
  await openClip();
  await press('Play');
  await press('Show the snapshot at 00:12');
  expect(fakeVideo.open).toMatchObject([{ playing: false, shownSec: 12 }]);
});

test('a trip that plays on into a missing file stops there', async () => {
  const app = await renderApp();
  const next = clipRow('b', {
    tripId: 'trip',
    startedAt: '2026-03-14T13:04:00.000Z',
    tripSec: 60,
    gapSec: 0,
  });
  await saveClip(app, clipRow('a', { tripId: 'trip', endReason: 'length' }));
  await saveClip(app, next);
  fs.rmSync(fakeDisk.media(next.filePath));
  fakeVideo.durationSec = () => 0.5;
  await openClip(/^Clip at 14:03/);
  await press('Play');
  await layOutClip();
  expect(screen.getByText('2 of 2')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
});

test('a slow deletion does not close the clip that was opened meanwhile', async () => {
  const app = await renderApp();
  await saveClip(app, clipRow('gone'));
  await saveClip(app, clipRow('kept', { startedAt: '2026-03-14T12:00:00.000Z' }));
  let finish;
  jest
    .spyOn(app.core.files, 'remove')
    .mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  await openClip(/^Clip at 14:03/);
  await press('Delete');
  await press('Delete clip');
  await press('Back to History');
  await press(/^Clip at 13:00/);
  await act(async () => finish());
  await pass(1, 0.2);
  expect(await app.clips()).toMatchObject([{ id: 'kept' }]);
  expect(screen.getByTestId('readout-time')).toHaveTextContent('13:00:00');
});
