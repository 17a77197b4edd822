import { messageOf } from './errors';
import { createEmitter, createObservable, type Listenable, type Observable } from './observable';

export type Tone = 'info' | 'success' | 'warning' | 'error';

export type Message = { text: string; tone: Tone };

export type Notice = Message & {
  /** Posting an id again replaces its notice. */
  id: string;
  /** `urgent` is heard once, and seen on every screen and while dimmed. `quiet` waits on Record. */
  urgency?: 'urgent' | 'quiet';
  /** What ends it, besides `withdraw` and the driver: the next trip's start, or time. */
  ends?: 'nextTrip' | { afterSec: number };
  /** The error behind it. Its own words are shown a tap away, and never belong in `text`. */
  cause?: unknown;
  /** The quickest way on: something to do, or a screen to open. */
  action?: { label: string } & ({ run(): void } | { href: string });
};

/** How every part of the app speaks to the driver. Nothing here blocks. */
export type Notices = {
  /** Stays on the Record screen until it is withdrawn or the driver closes it. */
  post(notice: Notice): void;
  withdraw(id: string): void;
  /** Errors first, then the newest. */
  standing: Observable<Notice[]>;
  /** Shown for a moment above any screen. */
  flash(text: string, tone?: Tone): void;
  flashes: Listenable<Message>;
  /** For `.catch`: flashes "<what>: <cause>". */
  failure(what: string): (error: unknown) => void;
};

export function createNotices(): Notices {
  const standing = createObservable<Notice[]>([]);
  const flashes = createEmitter<Message>();
  const others = (id: string): Notice[] => standing.get().filter((notice) => notice.id !== id);
  return {
    standing,
    flashes,
    post: (notice) =>
      standing.set(
        [notice, ...others(notice.id)].sort(
          (a, b) => Number(b.tone === 'error') - Number(a.tone === 'error'),
        ),
      ),
    withdraw(id) {
      const rest = others(id);
      if (rest.length < standing.get().length) standing.set(rest);
    },
    flash: (text, tone = 'info') => flashes.emit({ text, tone }),
    failure: (what) => (error) =>
      flashes.emit({ text: `${what}: ${messageOf(error)}`, tone: 'error' }),
  };
}
