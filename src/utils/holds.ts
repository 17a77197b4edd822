import { type Cancel, createObservable, type Observable } from './observable';

export type Holds = {
  /** Releasing twice counts once. */
  take(): Cancel;
  held: Observable<boolean>;
};

/** Counts the users of something shared, such as a sensor or the screen's wake lock. */
export function createHolds(): Holds {
  const holders = new Set<object>();
  const held = createObservable(false);
  return {
    held,
    take() {
      const holder = {};
      holders.add(holder);
      held.set(true);
      return () => {
        holders.delete(holder);
        held.set(holders.size > 0);
      };
    },
  };
}

/** A switch that runs `begin` when turned on, and what `begin` returned when turned off. */
export function createToggle(begin: () => Cancel): (on: boolean) => void {
  let end: Cancel | null = null;
  return (on) => {
    if (on) end ??= begin();
    else if (end) {
      const finish = end;
      end = null;
      finish();
    }
  };
}
