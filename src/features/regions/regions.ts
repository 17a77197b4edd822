import type { RegionDevice } from '@/device/regions/region-device.types';
import type { Core } from '@/features/core';
import { PlainError } from '@/utils/errors';
import { createObservable, type Observable } from '@/utils/observable';

import {
  type ImportStep,
  importRegion,
  type RegionOffer,
  type RegionSource,
} from './import-region';
import type { RegionFiles } from './region';
import { createRegionEngine, type RegionEngine } from './region-engine';
import type { Manifest } from './region-format';
import { createRegionStore, type RegionStore } from './region-store';
import { createStreetMap, type StreetMap } from './street-map';

export type Import =
  | { step: ImportStep; share: number | null }
  | { step: 'asking'; offer: RegionOffer; answer(yes: boolean): void }
  | { step: 'installed'; manifest: Manifest }
  | { step: 'failed'; error: unknown };

export type Regions = Omit<RegionStore, 'add'> & {
  /** Null where routes need a server: in a browser, and in a build without the engine. */
  engine: RegionEngine | null;
  /** A new one whenever the regions change. It never rejects: a failure becomes a notice. */
  streets: Observable<StreetMap>;
  /** The import under way, or how the last one ended. */
  importing: Observable<Import | null>;
  pick: RegionDevice['pick'];
  /** Resolves, never rejects, when the import is over. With `unasked` the driver is not asked first. */
  install(source: RegionSource, options?: { unasked?: boolean }): Promise<void>;
  /** Stops the import, or forgets how the last one ended. */
  dismiss(): void;
};

type Needs = Pick<Core, 'holdAwake' | 'newId' | 'notices'> & {
  device: RegionDevice;
  files: RegionFiles;
  /** A clip is being written, or one may begin by itself. */
  recording: Observable<boolean>;
};

/** Returns at once: the regions load behind the first screen, so they never delay a recording. */
export function createRegions(needs: Needs): Regions {
  const { device, files, notices, recording } = needs;
  const engine = device.engine && createRegionEngine(device.engine, files, device);
  const store = createRegionStore({ ...needs, engine });
  const importing = createObservable<Import | null>(null);
  let running: AbortController | null = null;

  function streetsOfAll(): StreetMap {
    const map = createStreetMap(store.installed.get());
    const tell = (cause: unknown): [] => {
      const text = 'A region’s streets could not be read. Install it again.';
      notices.post({ id: 'streets', tone: 'warning', text, cause });
      return [];
    };
    notices.withdraw('streets');
    return { ...map, tilesIn: (rect, zoom) => map.tilesIn(rect, zoom).catch(tell) };
  }
  const streets = createObservable(streetsOfAll());
  store.installed.subscribe(() => streets.set(streetsOfAll()));

  async function install(source: RegionSource, { unasked = false } = {}): Promise<void> {
    if (running) return;
    const job = (running = new AbortController());
    const { signal } = job;
    let outcome: Import | null = null;
    const yieldToRecording = (busy: boolean): void => {
      if (!busy) return;
      const error = new PlainError('A region cannot be installed while you record.');
      outcome = { step: 'failed', error };
      job.abort();
    };
    // A locked phone suspends the app, and the download with it.
    const letSleep = needs.holdAwake();
    const stopWatching = recording.subscribe(yieldToRecording);
    yieldToRecording(recording.get());
    importing.set({ step: 'fetching', share: null });
    try {
      const manifest = await importRegion({ ...needs, engine, store }, source, {
        signal,
        onProgress: (step, share) => signal.aborted || importing.set({ step, share }),
        confirm: (offer) =>
          new Promise((answer) => {
            if (unasked) return answer(true);
            signal.addEventListener('abort', () => answer(false));
            importing.set({ step: 'asking', offer, answer });
          }),
      });
      if (manifest) outcome = { step: 'installed', manifest };
    } catch (error) {
      outcome = { step: 'failed', error };
    }
    stopWatching();
    letSleep();
    running = null;
    importing.set(outcome);
  }

  return {
    ...store,
    engine,
    streets,
    importing,
    install,
    pick: device.pick,
    dismiss: () => (running ? running.abort() : importing.set(null)),
  };
}
