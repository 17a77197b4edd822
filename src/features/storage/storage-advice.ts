import { RANGES, type Settings } from '@/features/preferences/settings';
import { bytesText } from '@/utils/format';
import { BYTES_PER_GB } from '@/utils/units';

import type { Assessment } from './recycler';
import { isWorse, limitsOf, planRecycling, type StorageSettings } from './recycling-plan';
import { totalsOf } from './survey';

/** A raised cap holds the clips that must stay this many times over. */
const RAISED_CAP_FACTOR = 2;

export const STORAGE_SETTINGS_HREF = '/settings?show=storage';

/** The quickest way back: a setting that costs no more clips, or the screen to go to. */
export type Remedy = { label: string } & ({ change: Partial<Settings> } | { href: string });

/** `cause` is whole sentences. There is no remedy when only other apps can give room. */
export type Advice = { cause: string; remedy: Remedy | null };

const HISTORY: Remedy = { label: 'Open History', href: '/history' };

/** Why storage runs short. Each remedy is put to the plan first, so that none is offered in vain. */
export function adviseOn({ situation, plan }: Assessment, settings: StorageSettings): Advice {
  const { capGB, minFreeGB, recycle } = settings;
  const { clipBytes, protectedBytes, corruptBytes } = totalsOf(situation.clips);
  const kept =
    corruptBytes > protectedBytes && protectedBytes <= limitsOf(settings).capBytes
      ? `Damaged clips take ${bytesText(corruptBytes)}`
      : `Protected clips take ${bytesText(protectedBytes)}`;

  if (plan.shortage === 'cap') {
    const keptGB = (protectedBytes + corruptBytes) / BYTES_PER_GB;
    const raisedGB = Math.min(RANGES.capGB.max, Math.ceil(keptGB * RAISED_CAP_FACTOR));
    const canRaise = raisedGB > capGB && raisedGB > keptGB;
    return {
      cause: `${kept} of the ${capGB} GB cap.`,
      remedy: canRaise
        ? { label: `Raise cap to ${raisedGB} GB`, change: { capGB: raisedGB } }
        : HISTORY,
    };
  }

  // By the limits that last: the grace after an impact would hide the difference.
  const usual = { ...situation, afterImpact: false };
  const { level } = planRecycling(usual, settings);
  const helps = (change: Partial<StorageSettings>, situationThen = usual): boolean =>
    isWorse(level, planRecycling(situationThen, { ...settings, ...change }).level);

  const leastGB = RANGES.minFreeGB.min;
  if (recycle && helps({ minFreeGB: leastGB })) {
    return {
      cause: `Recycling cannot keep ${minFreeGB} GB free.`,
      remedy: { label: `Keep ${leastGB} GB free`, change: { minFreeGB: leastGB } },
    };
  }
  if (!recycle && helps({ recycle: true, minFreeGB: leastGB, capGB: RANGES.capGB.max })) {
    return {
      cause: `Clips take ${bytesText(clipBytes)}, and recycling is off.`,
      remedy: { label: 'Set up recycling', href: STORAGE_SETTINGS_HREF },
    };
  }
  const emptied = { ...usual, clips: [], freeBytes: (situation.freeBytes ?? 0) + clipBytes };
  if (helps({}, emptied)) {
    const isMostlyKept = Math.max(protectedBytes, corruptBytes) > clipBytes / 2;
    return {
      cause: `${isMostlyKept ? kept : `Clips take ${bytesText(clipBytes)}`}.`,
      remedy: HISTORY,
    };
  }
  if (recycle && helps({ recycle: false })) {
    return {
      cause: `Recycling cannot keep ${minFreeGB} GB free.`,
      remedy: { label: 'Turn recycling off', change: { recycle: false } },
    };
  }
  return { cause: 'Other apps and files fill the phone, so make room there.', remedy: null };
}
