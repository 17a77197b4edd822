import type { IconName } from '@/components/icon-set';
import type { ThemeColor } from '@/constants/theme';
import type { ClipDetail } from '@/db/clip-detail';
import type { GEvent, Snapshot } from '@/db/schema';
import { kmhIn, SPEED_LABELS, type Units } from '@/utils/units';

/** Something that happened in a clip: a row in its list, and a mark on its scrubber and map. */
export type Moment = {
  id: string;
  tSec: number;
  title: string;
  detail?: string;
  icon: IconName;
  color: ThemeColor;
  snapshot?: Snapshot;
};

const G_EVENT_LOOKS: Record<GEvent['kind'], Pick<Moment, 'title' | 'icon' | 'color'>> = {
  impact: { title: 'Impact', icon: 'impact', color: 'accentText' },
  hardBrake: { title: 'Hard braking', icon: 'brake', color: 'warningText' },
  hardAccel: { title: 'Hard acceleration', icon: 'accelerate', color: 'warningText' },
};

/** An impact during a break is kept with the clip before, and a recovered video can end early. */
function withLateness(moment: Moment, durationSec: number): Moment {
  const lateSec = Math.round(moment.tSec - durationSec);
  if (lateSec < 1) return moment;
  const lateness = `${lateSec} s after the video ends`;
  return { ...moment, detail: moment.detail ? `${moment.detail}, ${lateness}` : lateness };
}

/** In time order. */
export function momentsOf(detail: ClipDetail, units: Units): Moment[] {
  const { clip, gEvents, snapshots, speedings } = detail;
  return [
    ...gEvents.map(({ id, tSec, kind, peakG }): Moment => ({
      id,
      tSec,
      ...G_EVENT_LOOKS[kind],
      detail: `${peakG.toFixed(2)} g`,
    })),
    ...snapshots.map((snapshot): Moment => ({
      id: snapshot.id,
      tSec: snapshot.tSec,
      title: 'Snapshot',
      icon: 'snapshot',
      color: 'blueText',
      snapshot,
    })),
    ...speedings.map(({ id, tSec, limitKmh }): Moment => ({
      id,
      tSec,
      title: 'Speeding',
      detail: `limit read as ${Math.round(kmhIn(units, limitKmh))} ${SPEED_LABELS[units]}`,
      icon: 'speeding',
      color: 'warningText',
    })),
  ]
    .map((moment) => withLateness(moment, clip.durationSec))
    .sort((one, other) => one.tSec - other.tSec);
}
