import { clipRow } from '#test/clips';
import { fakeVideo } from '#test/fakes/expo-video';
import { openPlayer } from '@/device/player/player';
import { createTrip } from '@/features/timeline/trip';
import { systemClock } from '@/utils/clock';
import { createObservable } from '@/utils/observable';

import { createTransport } from './transport';

const pass = (sec) => jest.advanceTimersByTimeAsync(sec * 1000);

beforeEach(() => jest.useFakeTimers());

const ONE_CLIP = [clipRow('a', { tripSec: 0 })];
/** A split, then a break of 30 s. */
const THREE_CLIPS = [
  clipRow('a', { tripSec: 0, endReason: 'length' }),
  clipRow('b', {
    tripSec: 60,
    gapSec: 0,
    startedAt: '2026-03-14T13:04:00Z',
    endReason: 'interruption',
  }),
  clipRow('c', { tripSec: 150, gapSec: 30, startedAt: '2026-03-14T13:05:30Z' }),
];

async function open({ loadSec = 0.1, rows = ONE_CLIP } = {}) {
  const trip = createTrip('trip', rows);
  const transport = createTransport(
    {
      clock: systemClock,
      openPlayer,
      eachFrame: (run) => systemClock.every(0.016, run),
      uriOf: async (path) => path,
      hold: () => () => {},
      forbidden: createObservable(false),
    },
    { trip, clip: trip.clips[0], tSec: 0 },
  );
  const close = transport.start();
  const crossed = [];
  transport.crossed.subscribe(({ kind }) => crossed.push(kind));
  await pass(loadSec);
  return { transport, close, crossed, video: fakeVideo.players[0] };
}

/** Which clip's video is open, and the frame that it shows. */
const shown = () =>
  fakeVideo.open.map(({ uri, shownFrame }) => `${uri.split('/')[1]} ${shownFrame}`).join();

test.each([0.25, 1, 4])(
  'at %d× the playhead glides with the player, which is asked only at the pause',
  async (rate) => {
    const { transport, video } = await open();
    const lags = [];
    transport.timeSec.subscribe((sec) => lags.push((video.positionSec - sec) / rate));
    transport.setRate(rate);
    transport.play();
    await pass(1.6);
    expect([lags.length, fakeVideo.blockingReads]).toEqual([100, 0]);
    expect(Math.max(...lags.map(Math.abs))).toBeLessThan(0.016);
    transport.pause();
    expect(transport.timeSec.get()).toBe(video.positionSec);
  },
);

test('choosing a rate does not start a paused clip', async () => {
  const { transport, video } = await open();
  transport.setRate(0.25);
  await pass(1);
  expect(video.playing).toBe(false);
  transport.play();
  await pass(2);
  expect(video.positionSec).toBeCloseTo(0.5);
});

test('a seek moves the playhead at once, and the old time never comes back while it lands', async () => {
  const { transport, video } = await open();
  transport.play();
  await pass(0.99);
  const times = [];
  transport.timeSec.subscribe((sec) => times.push(sec));
  transport.seek(30);
  expect(transport.timeSec.get()).toBe(30);
  await pass(1);
  expect(Math.min(...times)).toBe(30);
  expect(transport.timeSec.get()).toBeCloseTo(video.positionSec, 1);
});

test('a seek and a play before the video has loaded are carried out afterwards', async () => {
  const { transport, video } = await open({ loadSec: 0 });
  transport.seek(20);
  transport.play();
  await pass(1);
  expect(video.positionSec).toBeCloseTo(20.95, 1);
});

test.each([15, 24, 29.97, 30, 60])(
  'each step shows the next frame of a file at %d a second',
  async (rate) => {
    fakeVideo.framesPerSec = rate;
    const { transport, video } = await open();
    const frames = [];
    for (const by of [1, 1, 1, 1, -1, -1, -1, -1, -1]) {
      transport.step(by);
      await pass(0.1);
      frames.push(video.shownFrame);
      expect(transport.frameSec.get()).toBeCloseTo(video.shownSec, 3);
    }
    expect(frames).toEqual([1, 2, 3, 4, 3, 2, 1, 0, 0]);
  },
);

test('a seek shows the frame that the figures are read for', async () => {
  const { transport, video } = await open();
  for (const sec of [30, 12.345, 0.01, 59.99]) {
    transport.seek(sec);
    await pass(0.3);
    expect(video.shownSec).toBe(transport.frameSec.get());
  }
});

test('scrubbing moves the picture on the way, ends on the last touch, and plays on', async () => {
  const { transport, video } = await open();
  transport.play();
  for (let touch = 1; touch <= 100; touch++) {
    transport.scrub(touch / 2);
    expect(transport.timeSec.get()).toBe(touch / 2);
    await pass(0.01);
    if (touch > 10) expect(touch / 2 - video.shownSec).toBeLessThan(6);
  }
  expect(video.playing).toBe(false);
  transport.endScrub();
  await pass(1.03);
  expect(video.shownSec).toBeCloseTo(51, 1);
});

test('playing stops at the end of the trip, and play then starts its last clip again', async () => {
  const { transport, video } = await open();
  transport.skip(999);
  transport.skip(-10);
  transport.play();
  await pass(11);
  expect([transport.timeSec.get(), transport.playing.get()]).toEqual([60, false]);
  transport.play();
  await pass(1.03);
  expect(video.shownSec).toBeCloseTo(1, 1);
});

test('a pause by the system is shown, but buffering and a passing halt are not', async () => {
  const { transport, video } = await open();
  transport.play();
  video.setPlaying(false);
  await pass(0.05);
  video.setPlaying(true);
  await pass(1);
  video.emit('statusChange', { status: 'loading' });
  video.setPlaying(false);
  await pass(2);
  expect([transport.playing.get(), transport.timeSec.get()]).toEqual([true, expect.closeTo(1, 1)]);
  video.emit('statusChange', { status: 'readyToPlay' });
  video.setPlaying(true);
  video.setPlaying(false);
  await pass(1);
  expect(transport.playing.get()).toBe(false);
});

test('a Bluetooth Play button moves the playhead too, but starts nothing under a dialog', async () => {
  const { transport, video } = await open();
  video.setPlaying(true);
  await pass(2);
  expect([transport.playing.get(), transport.timeSec.get()]).toEqual([true, expect.closeTo(2, 1)]);

  transport.rest();
  video.setPlaying(true);
  await pass(2);
  expect([transport.playing.get(), video.playing]).toEqual([false, false]);
  expect(video.shownSec).toBeCloseTo(transport.frameSec.get());
});

test('a file that does not play gives its cause', async () => {
  fakeVideo.durationSec = () => null;
  const { transport } = await open();
  expect(transport.obstacle.get()).toEqual({
    kind: 'unplayable',
    cause: 'The format is not supported',
  });
});

test('closing leaves the audio session and the player alone, and seeking goes on working', async () => {
  const { transport, close } = await open();
  transport.play();
  await pass(1);
  const grabs = fakeVideo.sessionGrabs;
  close();
  transport.seek(12);
  await pass(5);
  expect([fakeVideo.open, fakeVideo.sessionGrabs, jest.getTimerCount()]).toEqual([[], grabs, 0]);
  expect([transport.timeSec.get(), transport.playing.get()]).toEqual([12, false]);
});

test('a second tap on the same spot of the scrubber brings the picture back there', async () => {
  const { transport, video } = await open();
  for (let taps = 0; taps < 2; taps++) {
    transport.scrub(20);
    transport.endScrub();
    await pass(0.1);
    expect(video.shownSec).toBe(20);
    transport.skip(10);
    await pass(0.1);
  }
});

test('a video that fails and loads again is shown again, at the playhead', async () => {
  const { transport, video } = await open();
  transport.seek(20);
  await pass(0.1);
  video.emit('statusChange', { status: 'error', error: { message: 'Operation interrupted' } });
  video.restart(0);
  video.emit('statusChange', { status: 'readyToPlay' });
  await pass(0.1);
  expect([transport.obstacle.get(), video.shownSec]).toEqual([null, 20]);
});

test('a trip plays on over a split and a break', async () => {
  const { transport, crossed } = await open({ rows: THREE_CLIPS });
  transport.seek(59);
  transport.setRate(4);
  transport.play();
  await pass(16);
  expect(crossed).toEqual(['split', 'break']);
  expect(fakeVideo.open).toMatchObject([{ uri: 'clips/c/video.mov', rate: 4, playing: true }]);
  expect(transport.timeSec.get()).toBeCloseTo(150 + fakeVideo.open[0].positionSec, 0);
});

test('steps and skips go from clip to clip, and never land in a break', async () => {
  const { transport, crossed } = await open({ rows: THREE_CLIPS });
  const moves = [
    () => transport.seek(55),
    () => transport.skip(10),
    () => transport.seek(115),
    () => transport.skip(10),
    () => transport.step(-1),
    () => transport.step(1),
    () => transport.skip(-10),
    () => transport.turn(-1),
  ];
  const seen = [];
  for (const move of moves) {
    move();
    await pass(0.3);
    seen.push(shown());
  }
  expect(seen).toEqual(['a 1650', 'b 150', 'b 1650', 'c 0', 'b 1799', 'c 0', 'b 1799', 'a 0']);
  expect(crossed).toEqual(['break', 'break', 'break', 'break', 'split']);
});

test('a fast scrub along a trip opens few videos, and play leaves a break for the next clip', async () => {
  const rows = Array.from({ length: 100 }, (_, n) =>
    clipRow(`${n}`, { tripSec: n * 70, gapSec: 10 }),
  );
  const { transport } = await open({ rows });
  for (let touch = 0; touch < 99; touch++) {
    transport.scrub(touch * 70 + 65);
    await pass(0.016);
  }
  transport.endScrub();
  await pass(0.3);
  expect([shown(), transport.frameSec.get(), fakeVideo.players.length < 9]).toEqual([
    '98 1799',
    6925,
    true,
  ]);
  transport.play();
  await pass(0.1);
  expect(fakeVideo.open).toMatchObject([{ uri: 'clips/99/video.mov', playing: true }]);
});
