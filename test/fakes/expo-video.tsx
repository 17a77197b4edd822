import { Platform, View } from 'react-native';

import { beforeEachTest } from '#test/reset';

const LOAD_MS = 20;
const SEEK_MS = 30;
/** How late each time update arrives, in turn. */
const LATE_MS = [2, 14, 5];

export const fakeVideo = {
  /** Every player made so far, released ones too. */
  players: [],
  /** How long the file at an address plays; null when it does not. */
  durationSec: (_uri) => 60,
  framesPerSec: 30,
  /** Android: how often the JS thread waited for the UI thread. */
  blockingReads: 0,
  /** iOS: how often a player switched the audio session to playback only. */
  sessionGrabs: 0,
  get open() {
    return this.players.filter((player) => !player.released);
  },
};

beforeEachTest(() =>
  Object.assign(fakeVideo, {
    players: [],
    durationSec: () => 60,
    framesPerSec: 30,
    blockingReads: 0,
    sessionGrabs: 0,
  }),
);

function grabSession() {
  if (Platform.OS === 'ios') fakeVideo.sessionGrabs++;
}

/** Runs on the test's timers. */
class VideoPlayer {
  released = false;
  playing = false;
  status = 'loading';
  scrubbingModeOptions = {};
  seeks = 0;
  scrubbedToSec = 0;
  listeners = new Set();
  rate = 1;
  anchor = { tSec: 0, atMs: 0 };

  constructor({ uri }) {
    this.uri = uri;
    this.duration = fakeVideo.durationSec(uri);
    setTimeout(() => {
      this.status = this.duration === null ? 'error' : 'readyToPlay';
      const error = this.duration === null ? { message: 'The format is not supported' } : undefined;
      this.emit('statusChange', { status: this.status, error });
      if (!error)
        this.emit('sourceLoad', { availableVideoTracks: [{ frameRate: fakeVideo.framesPerSec }] });
    }, LOAD_MS);
  }

  assertLive() {
    if (this.released) throw new Error('Cannot use shared object that was already released');
  }

  addListener(name, call) {
    const listener = { name, call };
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(name, payload) {
    for (const listener of [...this.listeners]) if (listener.name === name) listener.call(payload);
  }

  /** Android goes on ticking while it is paused. */
  set timeUpdateEventInterval(sec) {
    this.assertLive();
    clearInterval(this.ticker);
    if (!sec) return;
    let ticks = 0;
    this.ticker = setInterval(() => {
      if (!this.playing && Platform.OS === 'ios') return;
      const update = { currentTime: this.positionSec };
      this.lateTimer = setTimeout(
        () => this.emit('timeUpdate', update),
        LATE_MS[ticks++ % LATE_MS.length],
      );
    }, sec * 1000);
  }

  /** After a seek, Android shows the first frame at or after the time, and iOS the one that covers it. */
  get shownFrame() {
    const frames = this.positionSec * fakeVideo.framesPerSec;
    return Platform.OS === 'android' && this.sought ? Math.ceil(frames) : Math.floor(frames);
  }

  /** When the frame on screen begins; a test may read it after release. */
  get shownSec() {
    return this.shownFrame / fakeVideo.framesPerSec;
  }

  get positionSec() {
    const playedSec = this.playing ? ((Date.now() - this.anchor.atMs) / 1000) * this.rate : 0;
    return Math.min(this.duration, this.anchor.tSec + playedSec);
  }

  restart(tSec, change = {}) {
    Object.assign(this, change, { anchor: { tSec, atMs: Date.now() } });
    clearTimeout(this.endTimer);
    if (!this.playing || this.seeking) return;
    this.endTimer = setTimeout(
      () => {
        this.setPlaying(false);
        this.emit('playToEnd');
      },
      Math.ceil(((this.duration - tSec) / this.rate) * 1000),
    );
  }

  /** Also what the system does for a call, unplugged headphones or a Bluetooth Play button. */
  setPlaying(playing) {
    if (playing === this.playing) return;
    this.restart(this.positionSec, { playing, sought: false });
    grabSession();
    this.emit('playingChange', { isPlaying: playing });
  }

  get currentTime() {
    this.assertLive();
    if (Platform.OS === 'android') fakeVideo.blockingReads++;
    return this.positionSec;
  }

  /** Lands later, and only if no other seek follows first. */
  set currentTime(tSec) {
    this.assertLive();
    this.seeks++;
    // iOS remembers where it last scrubbed to, however far it has played since.
    if (Platform.OS === 'ios' && this.scrubbingModeOptions.scrubbingModeEnabled) {
      if (tSec === this.scrubbedToSec) return;
      this.scrubbedToSec = tSec;
    }
    clearTimeout(this.seekTimer);
    this.seeking = true;
    this.seekTimer = setTimeout(() => {
      this.seeking = false;
      const landedSec = Platform.OS === 'android' ? Math.floor(tSec * 1000) / 1000 : tSec;
      this.restart(Math.min(this.duration, landedSec), { sought: !this.playing });
      if (Platform.OS === 'ios') this.emit('timeUpdate', { currentTime: this.positionSec });
      if (Platform.OS === 'android' && !this.playing && tSec >= this.duration)
        this.emit('playToEnd');
    }, SEEK_MS);
  }

  /** On iOS this is AVPlayer's rate, so setting it starts playing. */
  set playbackRate(rate) {
    this.assertLive();
    this.restart(this.positionSec, { rate });
    if (Platform.OS === 'ios') this.setPlaying(true);
  }

  set audioMixingMode(_mode) {
    grabSession();
  }

  play() {
    this.assertLive();
    const suppressed = Platform.OS === 'android' && this.scrubbingModeOptions.scrubbingModeEnabled;
    if (!suppressed) this.setPlaying(true);
  }

  pause() {
    this.assertLive();
    this.setPlaying(false);
  }

  release() {
    this.restart(this.positionSec, { released: true, playing: false });
    clearTimeout(this.seekTimer);
    clearTimeout(this.lateTimer);
  }
}

export function createVideoPlayer(source) {
  const player = new VideoPlayer(source);
  fakeVideo.players.push(player);
  return player;
}

export function VideoView({ player }) {
  player.assertLive();
  return <View testID="video" />;
}
