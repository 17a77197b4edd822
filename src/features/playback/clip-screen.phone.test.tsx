import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pass, press, renderApp } from '#test/app';
import { clipRow } from '#test/clips';
import { fakeVideo } from '#test/fakes/expo-video';
import { openClip, saveClip } from '#test/playback';
import { eastwardTrack } from '#test/tracks';

async function openWhileRecording() {
  const app = await renderApp();
  await app.core.files.write('thumbnails/clip.jpg', new Uint8Array(8));
  await saveClip(app, clipRow('clip', { thumbPath: 'thumbnails/clip.jpg' }), {
    track: eastwardTrack(59),
    events: [{ id: 'brake', tSec: 20, kind: 'hardBrake', peakG: 0.5 }],
  });
  await press('Start recording');
  await openClip(/^Clip at 14:03, 1 min/);
  return app;
}

if (Platform.OS === 'ios') {
  test('while recording there is a thumbnail, a map and events, and no player until it is stopped', async () => {
    const { recording } = await openWhileRecording();
    expect(
      screen.getAllByTestId('picture thumbnails/clip.jpg', { includeHiddenElements: true }),
    ).toHaveLength(2);
    expect(screen.getByTestId('car-marker')).toBeTruthy();
    await press(/^Hard braking/);
    expect(screen.getByTestId('readout-time')).toHaveTextContent('14:03:20');
    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
    expect([fakeVideo.players, fakeVideo.sessionGrabs]).toEqual([[], 0]);

    await press('Stop recording');
    await pass(1);
    await press('Play');
    expect(recording.status.get().kind).toBe('idle');
    expect(fakeVideo.open[0].shownSec).toBeCloseTo(21, 0);
  });
} else {
  test('a clip plays while recording goes on', async () => {
    const { recording } = await openWhileRecording();
    await press('Play');
    expect([recording.status.get().kind, fakeVideo.open[0].playing]).toEqual(['recording', true]);
  });
}
