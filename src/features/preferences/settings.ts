import { z } from 'zod/mini';

import { RESOLUTIONS } from '@/constants/video';
import { createObservable, type Observable } from '@/utils/observable';
import { createSerialQueue } from '@/utils/serial-queue';
import type { Units } from '@/utils/units';

export const CLIP_MINUTES = [1, 5, 10, 15, 30, 60] as const;

export const RANGES = {
  toleranceKmh: { min: 0, max: 20 },
  capGB: { min: 1, max: 64 },
  minFreeGB: { min: 1, max: 10 },
} as const;

const LIMITS = ['capGB', 'minFreeGB'] as const;

const STORAGE_KEY = 'settings';

const flag = (fallback: boolean) => z.catch(z.boolean(), fallback);

const ranged = (name: keyof typeof RANGES, fallback: number) =>
  z.catch(z.number().check(z.gte(RANGES[name].min), z.lte(RANGES[name].max)), fallback);

/** Each field has its default, and falls back to it alone when its stored value is damaged. */
const schemaFor = (regionUnits: Units) =>
  z.object({
    resolution: z.catch(z.enum(RESOLUTIONS), 'medium'),
    audio: flag(false),
    stabilization: flag(false),
    clipMinutes: z.catch(z.literal(CLIP_MINUTES), 5),
    autoStartOnLaunch: flag(false),
    autoResume: flag(true),
    speedAlert: flag(false),
    toleranceKmh: ranged('toleranceKmh', 5),
    units: z.catch(z.enum(['kmh', 'mph']), regionUnits),
    recycle: flag(false),
    /** The driver has answered the one-time question about recycling. */
    recycleAnswered: flag(false),
    capGB: ranged('capGB', 8),
    minFreeGB: ranged('minFreeGB', 2),
    /** Limits that stand at their default because the stored value was lost. They delete nothing. */
    unchosenLimits: z.catch(z.array(z.enum(LIMITS)), []),
    showMap: flag(true),
    largeMap: flag(false),
    rotationLock: flag(false),
    /** Empty when the driver has named none. */
    routingUrl: z.catch(z.string(), ''),
    searchUrl: z.catch(z.string(), ''),
    voiceMuted: flag(false),
  });

export type Settings = z.infer<ReturnType<typeof schemaFor>>;

export type SettingsStore = Observable<Settings> & {
  /** Takes effect at once, and chooses each limit that it names. Rejects when it could not be stored. */
  update(change: Partial<Settings>): Promise<void>;
};

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

/** `onDamage` hears of stored settings that cannot be read at all; the defaults then apply. */
export async function loadSettings(
  storage: KeyValueStorage,
  regionUnits: Units,
  onDamage: (error: unknown) => void,
): Promise<SettingsStore> {
  const schema = schemaFor(regionUnits);
  const current = createObservable(schema.parse({}));
  try {
    const stored = { ...JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}') };
    const read = schema.parse(stored);
    const isUnchosen = (name: (typeof LIMITS)[number]): boolean =>
      read.unchosenLimits.includes(name) || (read.recycle && stored[name] !== read[name]);
    current.set({ ...read, unchosenLimits: LIMITS.filter(isUnchosen) });
  } catch (error) {
    onDamage(error);
  }
  const queue = createSerialQueue();
  return {
    get: current.get,
    subscribe: current.subscribe,
    update(change) {
      const unchosenLimits = current.get().unchosenLimits.filter((name) => !(name in change));
      current.set({ ...current.get(), unchosenLimits, ...change });
      return queue(() => storage.setItem(STORAGE_KEY, JSON.stringify(current.get())));
    },
  };
}
