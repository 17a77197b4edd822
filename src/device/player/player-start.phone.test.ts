import { createVideoPlayer } from 'expo-video/src/VideoPlayer.web';

import { startPlaying } from './player-start.web';

test.each([
  ['AbortError', { kind: 'halted' }],
  ['NotAllowedError', { kind: 'halted' }],
  ['NotSupportedError', { kind: 'failed', message: 'the cause' }],
])("a browser's %s from play becomes an event", async (name, event) => {
  const video = createVideoPlayer('blob:clip');
  const element = {
    paused: true,
    pause() {},
    play: () => Promise.reject({ name, message: 'the cause' }),
  };
  video.mountVideoView(element);
  expect(await new Promise((resolve) => startPlaying(video, resolve))).toEqual(event);
});
