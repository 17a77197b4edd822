import type { FrameReadings } from '@/device/signs/frame-reader.types';
import type { SignReading } from '@/device/signs/sign-pipeline';
import type { Clock } from '@/utils/clock';
import { type Cancel, createObservable, type Observable } from '@/utils/observable';
import { KM_PER_MILE, type Units } from '@/utils/units';

const MIN_CONFIDENCE = 0.8;
const CONFIRM_SEC = 1;
const LIFE_SEC = 600;
/** A value seen again within this time is the same sign, still in view. */
const SAME_SIGN_SEC = 5;
/** Keeps rounding from deciding two frames that are exactly a second apart. */
const ROUNDING_SEC = 1e-6;

/** `value` is as posted, in the sign's own `units`. */
export type SpeedLimit = SignReading & { units: Units; limitKmh: number };

export type LimitTracker = {
  limit: Observable<SpeedLimit | null>;
  /** Returns the limit when this frame makes a new sign accepted. */
  addFrame(frame: FrameReadings): SpeedLimit | null;
  /** The sign that set the limit does not set it again while it stays in view. */
  clear(): void;
  /** Counts the time that the phone slept, which its timers and monotonic clock leave out. */
  wake(): void;
};

const agree = (a: SignReading, b: SignReading) => a.value === b.value && a.shape === b.shape;

export function createLimitTracker(clock: Clock, postedUnits: () => Units | null): LimitTracker {
  const limit = createObservable<SpeedLimit | null>(null);
  let recent: (SignReading & { atSec: number })[] = [];
  let inView: { sign: SignReading; atSec: number; epochMs: number } | null = null;
  let cancelExpiry: Cancel | undefined;

  function toLimit(reading: SignReading): SpeedLimit {
    const units = postedUnits() ?? (reading.shape === 'round' ? 'kmh' : 'mph');
    return { ...reading, units, limitKmh: reading.value * (units === 'mph' ? KM_PER_MILE : 1) };
  }

  function clear() {
    cancelExpiry?.();
    limit.set(null);
  }

  function expireIn(sec: number) {
    cancelExpiry?.();
    if (sec > 0) cancelExpiry = clock.after(sec, clear);
    else clear();
  }

  /** Of signs posted together, the lower ones are for lorries, ramps or rain. */
  function highestConfirmed({ atSec, readings }: FrameReadings): SpeedLimit | undefined {
    const sure = readings.filter(({ confidence }) => confidence >= MIN_CONFIDENCE);
    const earlier = recent.filter((seen) => atSec - seen.atSec <= CONFIRM_SEC + ROUNDING_SEC);
    recent = [...earlier, ...sure.map((reading) => ({ ...reading, atSec }))];
    return sure
      .filter((reading) => earlier.some((seen) => agree(seen, reading)))
      .map(toLimit)
      .sort((a, b) => b.limitKmh - a.limitKmh)[0];
  }

  return {
    limit,
    clear,
    wake() {
      if (!inView) return;
      const wallAgeSec = (clock.epochMs() - inView.epochMs) / 1000;
      expireIn(LIFE_SEC - Math.max(wallAgeSec, clock.nowSec() - inView.atSec));
    },
    addFrame(frame) {
      const sign = highestConfirmed(frame);
      if (!sign) return null;
      const isNew =
        !inView || !agree(inView.sign, sign) || frame.atSec - inView.atSec > SAME_SIGN_SEC;
      inView = { sign, atSec: frame.atSec, epochMs: clock.epochMs() };
      expireIn(LIFE_SEC);
      if (!isNew) return null;
      limit.set(sign);
      return sign;
    },
  };
}
