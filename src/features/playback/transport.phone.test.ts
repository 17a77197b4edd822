import { fakeVideo } from '#test/fakes/expo-video';
import { openPlayer } from '@/device/player/player';
import { systemClock } from '@/utils/clock';

import { createTransport } from './transport';

const pass = (sec) => jest.advanceTimersByTime(sec * 1000);

beforeEach(() => jest.useFakeTimers());

function open({ load = true } = {}) {
  const eachFrame = (run) => systemClock.every(0.016, run);
  const transport = createTransport({ durationSec: 60, clock: systemClock, openPlayer, eachFrame });
  const close = transport.open('file:///clip.mov');
  const finished = jest.fn();
  transport.finished.subscribe(finished);
  if (load) pass(0.1);
  return { transport, close, finished, video: fakeVideo.players[0] };
}

test('the playhead follows the player with each display frame, at any rate', () => {
  const { transport, video } = open();
  const times = [];
  transport.timeSec.subscribe((tSec) => times.push(tSec));
  transport.play();
  pass(0.8);
  expect(times).toHaveLength(50);
  transport.setRate(4);
  pass(1);
  transport.pause();
  expect([transport.timeSec.get(), video.shownSec]).toEqual([
    expect.closeTo(4.8),
    expect.closeTo(4.8),
  ]);
});

test('choosing a rate does not start a paused clip', () => {
  const { transport, video } = open();
  transport.setRate(0.25);
  pass(1);
  expect(video.playing).toBe(false);
  transport.play();
  pass(2);
  expect(video.shownSec).toBeCloseTo(0.5);
});

test('a seek moves the playhead at once, and the old time never comes back while it lands', () => {
  const { transport } = open();
  transport.play();
  pass(1);
  const times = [];
  transport.timeSec.subscribe((tSec) => times.push(tSec));
  transport.seek(30);
  expect(transport.timeSec.get()).toBe(30);
  pass(1);
  expect(Math.min(...times)).toBe(30);
  expect(transport.timeSec.get()).toBeCloseTo(30.97, 1);
});

test('a seek and a play before the video has loaded are carried out afterwards', () => {
  const { transport, video } = open({ load: false });
  transport.seek(20);
  transport.play();
  pass(1);
  expect(video.shownSec).toBeCloseTo(20.95);
});

test('each step shows the next frame, forwards and back', () => {
  const { transport, video } = open();
  const shown = [1, 1, 1, 1, -1, -1, -1, -1, -1].map((frames) => {
    transport.step(frames);
    pass(0.1);
    return Math.floor(video.shownSec * 30);
  });
  expect(shown).toEqual([1, 2, 3, 4, 3, 2, 1, 0, 0]);
});

test('scrubbing moves the picture on the way, ends on the last touch, and plays on', () => {
  const { transport, video } = open();
  transport.play();
  for (let touch = 1; touch <= 100; touch++) {
    transport.scrub(touch / 2);
    expect(transport.timeSec.get()).toBe(touch / 2);
    pass(0.01);
    if (touch > 10) expect(touch / 2 - video.shownSec).toBeLessThan(6);
  }
  expect(video.playing).toBe(false);
  transport.endScrub();
  pass(1.03);
  expect(video.shownSec).toBeCloseTo(51);
});

test('only playing finishes a clip, and play then starts it again', () => {
  const { transport, finished, video } = open();
  transport.skip(999);
  pass(1);
  expect([transport.timeSec.get(), finished.mock.calls.length]).toEqual([60, 0]);
  transport.skip(-10);
  transport.play();
  pass(11);
  expect([transport.timeSec.get(), finished.mock.calls.length]).toEqual([60, 1]);
  transport.play();
  pass(1.03);
  expect(video.shownSec).toBeCloseTo(1);
});

test('a pause by the system is shown, but buffering and a passing halt are not', () => {
  const { transport, video } = open();
  transport.play();
  video.setPlaying(false);
  pass(0.05);
  video.setPlaying(true);
  pass(1);
  video.emit('statusChange', { status: 'loading' });
  video.setPlaying(false);
  pass(2);
  expect(transport.playing.get()).toBe(true);
  video.emit('statusChange', { status: 'readyToPlay' });
  video.setPlaying(true);
  video.setPlaying(false);
  pass(1);
  expect(transport.playing.get()).toBe(false);
});

test('a file that does not play gives its cause', () => {
  fakeVideo.durationSec = () => null;
  expect(open().transport.failure.get()).toBe('The format is not supported');
});

test('closing leaves the audio session and the player alone, and seeking goes on working', () => {
  const { transport, close } = open();
  transport.play();
  pass(1);
  const grabs = fakeVideo.sessionGrabs;
  close();
  transport.seek(12);
  pass(5);
  expect([fakeVideo.open, fakeVideo.sessionGrabs, jest.getTimerCount()]).toEqual([[], grabs, 0]);
  expect([transport.timeSec.get(), transport.playing.get()]).toEqual([12, false]);
});

test('a second tap on the same spot of the scrubber brings the picture back there', () => {
  const { transport, video } = open();
  for (let taps = 0; taps < 2; taps++) {
    transport.scrub(20);
    transport.endScrub();
    pass(0.1);
    expect(video.shownSec).toBe(20);
    transport.skip(10);
    pass(0.1);
  }
});

test('a video that fails and loads again is shown again, at the playhead', () => {
  const { transport, video } = open();
  transport.seek(20);
  pass(0.1);
  video.emit('statusChange', { status: 'error', error: { message: 'Operation interrupted' } });
  video.restart(0);
  video.emit('statusChange', { status: 'readyToPlay' });
  pass(0.1);
  expect([transport.failure.get(), video.shownSec]).toEqual([null, 20]);
});
