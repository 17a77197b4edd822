import { contain } from './contain';

export type Cancel = () => void;

/** A stream of events. */
export type Listenable<T> = { subscribe(listener: (value: T) => void): Cancel };
export type Emitter<T> = Listenable<T> & { emit(value: T): void };

/** A current value and its changes. */
export type Observable<T> = Listenable<T> & { get(): T };
export type Writable<T> = Observable<T> & { set(value: T): void };

export function createEmitter<T = void>(): Emitter<T> {
  // Replaced, never changed, so a listener may subscribe or cancel during an emit.
  let listeners: { call: (value: T) => void }[] = [];
  return {
    subscribe(call) {
      const entry = { call };
      listeners = [...listeners, entry];
      return () => {
        listeners = listeners.filter((other) => other !== entry);
      };
    },
    emit(value) {
      // By index: this runs for every sensor sample, and without a JIT an iterator costs more than the call.
      const current = listeners;
      for (let index = 0; index < current.length; index++) contain(current[index].call, value);
    },
  };
}

export function createObservable<T>(initial: T): Writable<T> {
  const changes = createEmitter<T>();
  let current = initial;
  return {
    get: () => current,
    subscribe: changes.subscribe,
    set(value) {
      if (Object.is(value, current)) return;
      current = value;
      changes.emit(value);
    },
  };
}

/** Calls `listener` with the value now and after each change. */
export function watch<T>(source: Observable<T>, listener: (value: T) => void): Cancel {
  const cancel = source.subscribe(listener);
  listener(source.get());
  return cancel;
}
