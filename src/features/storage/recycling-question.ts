import type { Core } from '@/features/core';
import { RANGES, type Settings } from '@/features/preferences/settings';
import { createToggle } from '@/utils/holds';
import { clamp } from '@/utils/numbers';
import { coalesce } from '@/utils/serial-queue';
import { BYTES_PER_GB } from '@/utils/units';

import type { StorageSummary } from './library.types';
import { isWorse } from './recycling-plan';
import { capDurationText, deletionText, preview, unchosenText } from './recycling-preview';
import { STORAGE_SETTINGS_HREF } from './storage-advice';

const QUESTION_ID = 'recycle-question';
const UNCHOSEN_ID = 'unchosen-limit';
/** About a working day's driving. */
const USUAL_MOST_CAP_GB = 32;
/** A phone with this much room can spare a second GB for everything else. */
const ROOMY_GB = 16;

type Proposal = Pick<Settings, 'capGB' | 'minFreeGB'>;

/** Half of the room that clips could have, or more where the stored ones need it and it fits. */
function proposeLimits(
  { clipBytes, freeBytes }: Pick<StorageSummary, 'clipBytes' | 'freeBytes'>,
  settings: Proposal,
): Proposal {
  if (freeBytes === null) return { capGB: settings.capGB, minFreeGB: settings.minFreeGB };
  const [clipGB, freeGB] = [clipBytes / BYTES_PER_GB, freeBytes / BYTES_PER_GB];
  const minFreeGB = freeGB >= ROOMY_GB ? 2 : 1;
  const roomGB = clipGB + freeGB - minFreeGB;
  // Where the bounds cross, the lower one wins.
  const wantedGB = clamp(roomGB / 2, Math.ceil(clipGB) + 1, USUAL_MOST_CAP_GB);
  const { min, max } = RANGES.capGB;
  return { minFreeGB, capGB: clamp(Math.floor(Math.min(wantedGB, roomGB)), min, max) };
}

/**
 * Asks once whether to recycle, with limits that fit this phone, and keeps the question true while
 * it stands. Where no limits would let the phone record, it waits until some do.
 */
export function askAboutRecycling({
  database,
  library,
  notices,
  settings,
  system,
}: Pick<Core, 'database' | 'library' | 'notices' | 'settings' | 'system'>): void {
  const answer = (label: string, change: Partial<Settings>) => ({
    label,
    run: () =>
      void settings
        .update({ ...change, recycleAnswered: true })
        .catch(notices.failure('The setting was not saved')),
  });
  const isOpen = (): boolean => !settings.get().recycleAnswered && !settings.get().recycle;

  const ask = coalesce(async () => {
    const summary = await library.summary().catch(notices.failure('Storage could not be measured'));
    if (!summary || !isOpen()) return;
    const proposal = { ...proposeLimits(summary, settings.get()), recycle: true };
    const proposed = { ...settings.get(), ...proposal, unchosenLimits: [] };
    const { plan } = preview(summary, proposed, true);
    if (isWorse(plan.level, 'low')) return notices.withdraw(QUESTION_ID);
    const cap = `${proposal.capGB} GB (${capDurationText(proposed)} of driving)`;
    notices.post({
      id: QUESTION_ID,
      tone: 'info',
      text: `Recycle the oldest clips past ${cap}, or when under ${proposal.minFreeGB} GB is free? ${deletionText(plan) ?? 'Protected clips always stay.'}`,
      action: answer('Recycle', proposal),
      decline: answer('Keep all', {}),
    });
  });

  const setAsking = createToggle(() => {
    void ask();
    const cancels = [
      database.changes.subscribe((subject) => subject === 'clips' && ask()),
      settings.subscribe(ask),
      system.foreground.subscribe(ask),
    ];
    return () => {
      cancels.forEach((cancel) => cancel());
      notices.withdraw(QUESTION_ID);
    };
  });

  function follow(): void {
    const { recycle, unchosenLimits } = settings.get();
    setAsking(isOpen());
    if (!recycle || unchosenLimits.length === 0) notices.withdraw(UNCHOSEN_ID);
  }

  const { unchosenLimits } = settings.get();
  if (unchosenLimits.length > 0) {
    notices.post({
      id: UNCHOSEN_ID,
      tone: 'warning',
      text: unchosenText(unchosenLimits),
      action: { label: 'Choose again', href: STORAGE_SETTINGS_HREF },
    });
  }
  settings.subscribe(follow);
  follow();
}
