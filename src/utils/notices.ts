import { type Clock, systemClock } from './clock';
import { failureText } from './errors';
import {
  type Cancel,
  createEmitter,
  createObservable,
  type Listenable,
  type Observable,
} from './observable';

const FLASH_SEC = 3.5;
const ERROR_FLASH_SEC = 8;

/** Gravest first. */
const TONES = ['error', 'warning', 'success', 'info'] as const;
export type Tone = (typeof TONES)[number];

/** The sounds that a driver learns to tell apart. */
export type Alarm = 'stopped' | 'speeding' | 'impact' | 'protected' | 'warning';

/** The quickest way on: something to do, or a screen to open. */
export type Action = { label: string } & ({ run(): void } | { href: string });

export type Message = {
  text: string;
  tone: Tone;
  /** The error behind it. Its own words are shown a tap away, and never belong in `text`. */
  cause?: unknown;
};

export type Notice = Message & {
  /** Posting an id again replaces its notice, in silence unless its alarm has changed. */
  id: string;
  /** `urgent` is heard once, and seen on every screen and while dimmed. `quiet` waits on Record. */
  urgency?: 'urgent' | 'quiet';
  /** How an urgent notice sounds; `warning` by default. */
  alarm?: Alarm;
  /** What ends it, besides `withdraw` and the driver: the next trip's start, or time. */
  ends?: 'nextTrip' | { afterSec: number };
  action?: Action;
  /** Makes it a question: this answer stands beside `action`, and there is no close button. */
  decline?: Action;
  /** Set by `noteFollowed`, until it sounds again. */
  followed?: boolean;
};

/** How every part of the app speaks to the driver. Nothing here blocks. */
export type Notices = {
  post(notice: Notice): void;
  withdraw(id: string): void;
  /** Urgent ones first, the newest of them leading; then the others, gravest and newest first. */
  standing: Observable<Notice[]>;
  /** Answers something that the driver did: shown for a moment on any screen, before any notice. */
  flash(text: string, tone?: Tone, more?: { alarm?: Alarm; cause?: unknown }): void;
  flashed: Observable<Message | null>;
  /** For `.catch`: flashes what failed and why. */
  failure(what: string): (error: unknown) => void;
  /** Each sound that a notice or a flash asks for. */
  alarms: Listenable<Alarm>;
  /** The driver has gone where the notice leads, so it must not cover that screen. */
  noteFollowed(id: string): void;
  /** Withdraws what was to end with the next trip. */
  noteTripStart(): void;
};

/** What failed and why in a driver's words, with the error behind it. */
export function failureMessage(what: string, cause: unknown, tone: Tone = 'error'): Message {
  return { text: failureText(what, cause), tone, cause };
}

export const isUrgent = (notice: Notice): boolean => notice.urgency === 'urgent';

const alarmOf = (notice?: Notice): Alarm | null =>
  notice && isUrgent(notice) ? (notice.alarm ?? 'warning') : null;

const rankOf = (notice: Notice): number => (isUrgent(notice) ? -1 : TONES.indexOf(notice.tone));

export function createNotices(clock: Pick<Clock, 'after'> = systemClock): Notices {
  const standing = createObservable<Notice[]>([]);
  const flashed = createObservable<Message | null>(null);
  const alarms = createEmitter<Alarm>();
  const expiries = new Map<string, Cancel>();
  let cancelFlashEnd: Cancel | undefined;

  const find = (id: string): Notice | undefined => standing.get().find((each) => each.id === id);
  const others = (id: string): Notice[] => standing.get().filter((each) => each.id !== id);

  function cancelExpiry(id: string): void {
    expiries.get(id)?.();
    expiries.delete(id);
  }

  function withdraw(id: string): void {
    cancelExpiry(id);
    if (find(id)) standing.set(others(id));
  }

  function post(notice: Notice): void {
    const { id, ends } = notice;
    const before = find(id);
    const alarm = alarmOf(notice);
    const sounds = alarm !== null && alarm !== alarmOf(before);
    cancelExpiry(id);
    if (typeof ends === 'object')
      expiries.set(
        id,
        clock.after(ends.afterSec, () => withdraw(id)),
      );
    // One that is only brought up to date keeps its place.
    const posted =
      before && !sounds
        ? standing
            .get()
            .map((each) => (each === before ? { followed: before.followed, ...notice } : each))
        : [notice, ...others(id)];
    standing.set(posted.sort((a, b) => rankOf(a) - rankOf(b)));
    if (!sounds) return;
    flashed.set(null);
    alarms.emit(alarm);
  }

  function show(message: Message): void {
    cancelFlashEnd?.();
    const shownSec = message.tone === 'error' ? ERROR_FLASH_SEC : FLASH_SEC;
    cancelFlashEnd = clock.after(shownSec, () => flashed.set(null));
    flashed.set(message);
  }

  return {
    standing,
    flashed,
    alarms,
    post,
    withdraw,
    flash(text, tone = 'info', { alarm, cause } = {}) {
      show({ text, tone, cause });
      if (alarm) alarms.emit(alarm);
    },
    failure: (what) => (error) => show(failureMessage(what, error)),
    noteFollowed(id) {
      const notice = find(id);
      if (notice)
        standing.set(
          standing.get().map((each) => (each === notice ? { ...notice, followed: true } : each)),
        );
    },
    noteTripStart() {
      for (const { id, ends } of standing.get()) if (ends === 'nextTrip') withdraw(id);
    },
  };
}
