import type { GForces, Span } from '@/db/timeline';
import { countUpTo } from '@/utils/numbers';

export type { GForces };

const PAGE_SEC = 60;
/** A sample stands for this long on each side. */
const REACH_SEC = 0.5;

/** A trip's G samples. An hour has 36,000, so they are read a minute at a time, when asked for. */
export type ForceLog = {
  /** Resolves once `at` and `within` answer for the span. */
  load(span: Span): Promise<void>;
  /** The nearest sample. Null where the accelerometer was silent, or nothing is loaded. */
  at(tripSec: number): GForces | null;
  within(span: Span): GForces[];
};

/** `read` gives the samples from `fromSec` up to, but not at, `toSec`. */
export function createForceLog(read: (span: Span) => Promise<GForces[]>): ForceLog {
  const pages = new Map<number, GForces[]>();
  const loading = new Map<number, Promise<unknown>>();
  const pageOf = (tripSec: number): number => Math.floor(tripSec / PAGE_SEC);

  function loadPage(page: number): Promise<unknown> {
    const loaded = read({ fromSec: page * PAGE_SEC, toSec: (page + 1) * PAGE_SEC })
      .then((samples) => pages.set(page, samples))
      .finally(() => loading.delete(page));
    loading.set(page, loaded);
    return loaded;
  }

  function within({ fromSec, toSec }: Span): GForces[] {
    let found: GForces[] = [];
    for (let page = pageOf(fromSec); page <= pageOf(toSec); page++) {
      const samples = pages.get(page) ?? [];
      const until = (sec: number): number => countUpTo(samples, sec, ({ tripSec }) => tripSec);
      found = found.concat(samples.slice(until(fromSec - 1e-6), until(toSec)));
    }
    return found;
  }

  return {
    within,
    async load({ fromSec, toSec }) {
      for (
        let page = pageOf(Math.max(0, fromSec - REACH_SEC));
        page <= pageOf(toSec + REACH_SEC);
        page++
      ) {
        if (!pages.has(page)) await (loading.get(page) ?? loadPage(page));
      }
    },
    at(tripSec) {
      const offSec = (sample: GForces): number => Math.abs(sample.tripSec - tripSec);
      let nearest: GForces | null = null;
      for (const sample of within({ fromSec: tripSec - REACH_SEC, toSec: tripSec + REACH_SEC })) {
        if (!nearest || offSec(sample) < offSec(nearest)) nearest = sample;
      }
      return nearest;
    },
  };
}
