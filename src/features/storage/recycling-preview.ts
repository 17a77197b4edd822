import type { Settings } from '@/features/preferences/settings';
import { bytesText, countText, wallTime } from '@/utils/format';
import { BYTES_PER_GB } from '@/utils/units';

import type { Assessment } from './recycler';
import { bytesPerSec, planRecycling, type RecyclingPlan } from './recycling-plan';
import { adviseOn } from './storage-advice';
import { type StorageSurvey, totalsOf } from './survey';

const LIMIT_NAMES = { capGB: 'storage cap', minFreeGB: 'minimum free space' };

/** The recycler's own plan for these settings. It leaves out the reprieves that end within minutes. */
export function preview(survey: StorageSurvey, settings: Settings, midTrip: boolean): Assessment {
  const situation = { ...survey, clipLeftSec: midTrip ? settings.clipMinutes * 60 : null };
  return { situation, plan: planRecycling(situation, settings) };
}

/** It deletes more clips, or takes away the room to record. */
export function costsMore(plan: RecyclingPlan, than: RecyclingPlan): boolean {
  return (
    plan.remove.length > than.remove.length || (plan.level === 'full' && than.level !== 'full')
  );
}

/** Null when the plan deletes nothing. */
export function deletionText({ remove }: RecyclingPlan): string | null {
  const last = remove.at(-1);
  if (!last) return null;
  const when = wallTime(Date.parse(last.startedAt), last.utcOffsetMin).format('D MMM YYYY, HH:mm');
  const size = bytesText(totalsOf(remove).clipBytes);
  return `Recording will delete ${countText(remove.length, 'unprotected clip')} (${size}), the latest from ${when}.`;
}

/** What recording will do to the stored clips, or why it cannot. Null when there is nothing to say. */
export function outlookText(assessment: Assessment, settings: Settings): string | null {
  return assessment.plan.level === 'full'
    ? `There is no room to record. ${adviseOn(assessment, settings).cause}`
    : deletionText(assessment.plan);
}

/** How much driving fits under the cap: "17 min", "2.2 h". */
export function capDurationText(settings: Pick<Settings, 'capGB' | 'resolution'>): string {
  const minutes = (settings.capGB * BYTES_PER_GB) / bytesPerSec(settings) / 60;
  return minutes < 90 ? `${Math.round(minutes)} min` : `${Number((minutes / 60).toFixed(1))} h`;
}

export function unchosenText(limits: Settings['unchosenLimits']): string {
  const names = limits.map((name) => LIMIT_NAMES[name]).join(' and ');
  return `Your ${names} could not be read. A limit deletes nothing until you choose it again.`;
}
