import type { Core } from '@/features/core';
import { bytesText } from '@/utils/format';
import { createToggle } from '@/utils/holds';
import type { Action } from '@/utils/notices';
import { coalesce } from '@/utils/serial-queue';

import { type Assessment, createRecycler } from './recycler';
import { isWorse, type StorageLevel } from './recycling-plan';
import { adviseOn, type Remedy } from './storage-advice';

const LOW_ID = 'storage-low';
const FULL_ID = 'storage-full';
const FULL_NOTICE = { id: FULL_ID, urgency: 'urgent', alarm: 'stopped' } as const;
const REVIEW_SEC = 10;
/** Room that has lasted this long was really made, and is not the swing of one clip. */
const WARN_AGAIN_AFTER_SEC = 15 * 60;

export type StorageWatch = {
  /** Before a run of clips. False, and the driver is told why, when there is no room to be had. */
  makeRoom(midTrip: boolean): Promise<boolean>;
  /** Recycles, and warns in time. False, and the driver is told why, when a recording must stop. */
  check(): Promise<boolean>;
  noteTripEnd(): void;
};

type Needs = Parameters<typeof createRecycler>[0] & Pick<Core, 'system'> & { record(): void };

/** Keeps the driver told how storage stands. A check that fails never costs footage. */
export function watchStorage(needs: Needs): StorageWatch {
  const { clipLeftSec, clock, database, notices, record, settings, system } = needs;
  const recycler = createRecycler(needs);
  const checkFailed = notices.failure('Storage could not be checked');
  let warned: { level: StorageLevel; lastSec: number } = { level: 'enough', lastSec: 0 };

  const standing = (id: string) => notices.standing.get().find((notice) => notice.id === id);

  function actionOf(remedy: Remedy, afterwards?: () => void): Action {
    if ('href' in remedy) return remedy;
    return {
      label: remedy.label,
      run() {
        settings.update(remedy.change).catch(notices.failure('The setting was not saved'));
        afterwards?.();
      },
    };
  }

  function postFull(assessment: Assessment): void {
    const { cause, remedy } = adviseOn(assessment, settings.get());
    const freeBytes = Math.max(0, assessment.situation.freeBytes ?? 0);
    const free =
      assessment.plan.shortage === 'space' ? `Only ${bytesText(freeBytes)} is free. ` : '';
    notices.post({
      ...FULL_NOTICE,
      tone: 'error',
      text: `Storage full — unprotect or delete clips. ${free}${cause}`,
      action: remedy ? actionOf(remedy, record) : { label: 'Try again', run: record },
    });
  }

  /** Each level is heard once on a trip; a notice that the driver has closed stays closed till the next. */
  function warn(assessment: Assessment): void {
    const { level, leftSec } = assessment.plan;
    if (level === 'enough') return notices.withdraw(LOW_ID);
    const isNew =
      isWorse(level, warned.level) || clock.nowSec() - warned.lastSec > WARN_AGAIN_AFTER_SEC;
    warned = { level: isNew ? level : warned.level, lastSec: clock.nowSec() };
    if (isNew) notices.withdraw(LOW_ID);
    else if (!standing(LOW_ID)) return;

    const { cause, remedy } = adviseOn(assessment, settings.get());
    const stops = level === 'critical' ? ': recording is about to stop' : '';
    const left =
      leftSec === null ? stops : `: room for about ${Math.max(1, Math.round(leftSec / 60))} min`;
    notices.post({
      id: LOW_ID,
      tone: 'warning',
      urgency: 'urgent',
      text: `Storage is nearly full${left}. ${cause}`,
      action: remedy ? actionOf(remedy) : undefined,
    });
  }

  function allows(assessment: Assessment | null | void): boolean {
    notices.withdraw(FULL_ID);
    if (assessment?.plan.level !== 'full') return true;
    postFull(assessment);
    return false;
  }

  /** Room for a minute or two, as a closed file gives back, does not end the notice. */
  const review = coalesce(async () => {
    const assessment = await recycler.assess().catch(checkFailed);
    if (!assessment || !standing(FULL_ID)) return;
    const { level } = assessment.plan;
    if (level === 'full') return postFull(assessment);
    if (level === 'critical') return;
    // In the same place and without a sound: a driver who has not looked yet still learns why.
    notices.post({
      ...FULL_NOTICE,
      tone: 'warning',
      text: 'Not recording. There was no room, but now there is.',
      action: { label: 'Record', run: record },
    });
  });
  const setReviewing = createToggle(() => {
    const cancels = [
      clock.every(REVIEW_SEC, review),
      ...[database.changes, settings, system.foreground].map((source) => source.subscribe(review)),
    ];
    return () => cancels.forEach((cancel) => cancel());
  });
  notices.standing.subscribe(() => setReviewing(standing(FULL_ID) !== undefined));

  return {
    makeRoom: async (midTrip) => allows(await recycler.makeRoom(midTrip).catch(checkFailed)),

    async check() {
      const assessment = await recycler.recycle().catch(checkFailed);
      if (!assessment || clipLeftSec() === null) return true;
      if (assessment.plan.level !== 'full') warn(assessment);
      return allows(assessment);
    },

    noteTripEnd() {
      warned.level = 'enough';
      notices.withdraw(LOW_ID);
    },
  };
}
