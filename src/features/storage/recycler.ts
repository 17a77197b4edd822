import { protectedBytes, type StoredClip } from '@/db/stored-clips';
import type { Core } from '@/features/core';
import { failureMessage } from '@/utils/notices';
import { coalesce, createSerialQueue } from '@/utils/serial-queue';

import type { Protection } from './protection';
import {
  limitsOf,
  planRecycling,
  type RecyclingPlan,
  type StorageSituation,
} from './recycling-plan';
import { type StorageSurvey, surveyStorage, usableBytes } from './survey';

/** A long backlog is planned afresh this often, which keeps the cost of each deletion constant. */
const REPLAN_AFTER_SHARE = 0.1;
const REPLAN_AFTER_CLIPS = 50;
/** After this many clips that would not go, the rest waits for the next check. */
const MOST_REFUSALS = 5;

export type Assessment = { situation: StorageSituation; plan: RecyclingPlan };

export type Recycler = {
  /** How a recording would fare now. Deletes nothing. */
  assess(): Promise<Assessment>;
  /** Deletes only what a start must wait for. Null when it needs nothing. */
  makeRoom(midTrip: boolean): Promise<Assessment | null>;
  /** Carries out the whole plan, sparing the run-up. */
  recycle(): Promise<Assessment>;
};

type Needs = Pick<Core, 'clock' | 'database' | 'files' | 'library' | 'notices' | 'settings'> & {
  protection: Protection;
  /** Of the clip that is being recorded; null while there is none. */
  clipLeftSec(): number | null;
};

/** Gathers the facts for `planRecycling`, and does what it says. */
export function createRecycler(needs: Needs): Recycler {
  const { clock, database, library, notices, protection, settings } = needs;
  const queue = createSerialQueue();
  const undeletable = new Set<string>();
  let startsWaiting = 0;

  /** Spares the checks during a long clip from reading every row again. */
  let known: { clips?: StoredClip[] } = {};
  database.changes.subscribe((subject) => subject === 'clips' && (known = {}));

  const heldIds = (): string[] => [
    ...library.heldIds(),
    ...protection.unsavedIds(),
    ...undeletable,
  ];

  function judge(survey: StorageSurvey, midTrip: boolean): Assessment {
    const situation: StorageSituation = {
      ...survey,
      clipLeftSec: midTrip ? (needs.clipLeftSec() ?? settings.get().clipMinutes * 60) : null,
      heldIds: heldIds(),
      runUpIds: protection.runUpIds(),
      afterImpact: protection.covers(clock.nowSec()),
    };
    return { situation, plan: planRecycling(situation, settings.get()) };
  }

  async function survey(): Promise<StorageSurvey> {
    const current = known;
    const found = await surveyStorage(needs);
    current.clips = found.clips;
    return found;
  }

  /** False if the clip is still there. */
  async function remove({ id }: StoredClip): Promise<boolean> {
    if (heldIds().includes(id)) return false;
    try {
      return (await library.remove(id)) === 'deleted';
    } catch (error) {
      undeletable.add(id);
      notices.post({
        id: 'recycling-failed',
        ends: 'nextTrip',
        ...failureMessage('An old clip could not be recycled', error, 'warning'),
      });
      return false;
    }
  }

  async function carryOut(due: 'beforeStart' | 'all', midTrip: boolean): Promise<Assessment> {
    let expectedFreeBytes = -Infinity;
    let refusals = 0;
    for (;;) {
      const { clips, freeBytes } = await survey();
      // A system may report freed space late; believing it would recycle every clip.
      expectedFreeBytes = Math.max(freeBytes ?? Infinity, expectedFreeBytes);
      const assessment = judge({ clips, freeBytes: expectedFreeBytes }, midTrip);
      const { remove: planned, beforeStart } = assessment.plan;
      const dueCount = due === 'all' ? planned.length : beforeStart;
      const roundCount = Math.max(REPLAN_AFTER_CLIPS, clips.length * REPLAN_AFTER_SHARE);
      const plannedWith = settings.get();

      let done = 0;
      for (; done < Math.min(dueCount, roundCount) && settings.get() === plannedWith; done++) {
        if (refusals >= MOST_REFUSALS || (due === 'all' && startsWaiting > 0)) return assessment;
        if (!(await remove(planned[done]))) {
          refusals++;
          break;
        }
        expectedFreeBytes += planned[done].sizeBytes;
      }
      if (done === dueCount) return assessment;
    }
  }

  async function hasRoomAlready(): Promise<boolean> {
    const { capBytes, minFreeBytes } = limitsOf(settings.get());
    if (((await usableBytes(needs)) ?? Infinity) < minFreeBytes) return false;
    return capBytes === Infinity || (await protectedBytes(database)) <= capBytes;
  }

  return {
    assess: async () => judge(await survey(), true),

    async makeRoom(midTrip) {
      undeletable.clear();
      if (await hasRoomAlready()) return null;
      startsWaiting++;
      return queue(() => carryOut('beforeStart', midTrip)).finally(() => startsWaiting--);
    },

    recycle: coalesce(async () => {
      const clips = settings.get().recycle ? known.clips : [];
      const glance = clips && judge({ clips, freeBytes: await usableBytes(needs) }, true);
      const isSettled = glance?.plan.remove.length === 0 && glance.plan.level === 'enough';
      return glance && isSettled ? glance : carryOut('all', true);
    }, queue),
  };
}
