import type { Observable } from '@/utils/observable';

export type Heat = 'nominal' | 'fair' | 'serious' | 'critical';

/** What the operating system is doing around the app. */
export type SystemState = {
  /** False from the first sign of leaving: `inactive` on iOS, a pause on Android, a hidden tab. */
  foreground: Observable<boolean>;
  inCall: Observable<boolean>;
  heat: Observable<Heat>;
  /** True only when the phone is known to run on its battery. */
  unplugged: Observable<boolean>;
  /** Asks, before it returns, that the app not be suspended until `work` settles. */
  withBackgroundTime<T>(work: () => Promise<T>): Promise<T>;
};
