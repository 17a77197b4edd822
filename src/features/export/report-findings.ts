import type { Clip } from '@/db/schema';
import { nameOf, placeText } from '@/features/regions/place-names';
import { clockAt, estimateText, lengthText, wrongClockText } from '@/features/timeline/clip-time';
import { isImpact } from '@/features/timeline/timeline';
import { holds, type Span } from '@/features/timeline/trip';
import {
  coordinatesText,
  countText,
  G_LABELS,
  gText,
  speedText,
  timerText,
  utcOffsetText,
} from '@/utils/format';

import { type Focus, gapsIn, lengthOf, seamsIn, timeText } from './export-span';
import type { Subject } from './overlay-plan';
import { CARD_SEC, endOf, placeIn, type ReelPart } from './reel';

const BEFORE_SECS = [10, 5, 2, 1];
/** A hole in the track that is shorter than this is the gap between two fixes. */
const HOLE_SEC = 1.5;
/** A split that lost less than this lost no frame. */
const LOST_SEC = 0.01;
const MOST_LISTED = 6;

export type Evidence = {
  /** Its timeline's span is the one that the package covers. */
  subject: Subject;
  /** The span that was asked for, which may reach beyond the trip. */
  wanted: Span;
  focus: Focus;
  /** What the joined video holds. */
  parts: ReelPart[];
  /** What is known to be estimated or recovered in its clips. */
  doubts: string[];
};

/** All in plain text. A measurement, never a judgement, and never a speed limit. */
export type Findings = {
  title: string;
  facts: [label: string, value: string][];
  gaps: string[];
  estimates: string[];
  /** Whether a name from the region is among the facts. */
  named: boolean;
};

const MOMENTS = { impact: 'Impact', protect: 'Protect pressed', playhead: 'Chosen moment' };

const IMPACT_SPEED =
  'GPS is too slow to measure the speed at an impact, so that speed is estimated from the seconds before.';

/** What a reader should know of a stored clip's times and pictures. */
export function doubtsOf(clip: Clip): string[] {
  const recovered = clip.recovered && 'Its recording was cut off, and the app recovered the file.';
  const said = [recovered, estimateText(clip), wrongClockText(clip)].filter(Boolean);
  return said.length
    ? [`The clip from ${clockAt(clip).format('HH:mm:ss')}: ${said.join(' ')}`]
    : [];
}

function listed(items: string[]): string {
  const rest = items.length - MOST_LISTED;
  return items.slice(0, MOST_LISTED).join('; ') + (rest > 0 ? `; and ${rest} more` : '');
}

function gpsHoles({ timeline }: Subject): string[] {
  const stretches = timeline.path(timeline);
  if (!stretches.length) return ['No GPS at any time.'];
  const starts = [...stretches.map(([first]) => first.tripSec), timeline.toSec];
  const ends = [timeline.fromSec, ...stretches.map((fixes) => fixes[fixes.length - 1].tripSec)];
  const holes = starts.flatMap((toSec, index) =>
    toSec - ends[index] > HOLE_SEC
      ? [`${timeText(timeline.trip, ends[index])} to ${timeText(timeline.trip, toSec)}`]
      : [],
  );
  return holes.length ? [`No GPS from ${listed(holes)}.`] : [];
}

function gapsOf({ subject, wanted, parts }: Evidence): string[] {
  const { trip } = subject.timeline;
  const splits = seamsIn(trip, wanted)
    .filter(({ kind }) => kind === 'split')
    .filter((seam) => lengthOf(seam) >= LOST_SEC);
  const lost = splits.map(
    ({ fromSec, toSec }) => `${timeText(trip, fromSec)} (${(toSec - fromSec).toFixed(2)} s)`,
  );
  return [
    // The app speaks to the driver, and the report to others.
    ...gapsIn(trip, wanted).map((gap) => gap.replace(/\byou\b/g, 'the driver')),
    ...(parts.some(({ gap }) => gap)
      ? [`In the videos, a card of ${CARD_SEC} s stands for each break.`]
      : []),
    ...(lost.length
      ? [`An instant was not filmed where a new file began, at ${listed(lost)}.`]
      : []),
    ...gpsHoles(subject),
  ];
}

export async function findingsOf(evidence: Evidence): Promise<Findings> {
  const { subject, focus, parts } = evidence;
  const { timeline, units, streets } = subject;
  const { trip } = timeline;
  const { clip, tSec, epochMs, motion, g, impact, unfilmed } = timeline.at(focus.tripSec);
  const clock = clockAt(clip, tSec);
  const street = motion && placeText(await nameOf(streets, motion));
  const speedAt = (tripSec: number): string => {
    const speedMps = timeline.motionAt(tripSec)?.speedMps ?? null;
    return speedMps === null ? 'not measured' : speedText(units, speedMps);
  };
  const before = BEFORE_SECS.filter((sec) => holds(timeline, focus.tripSec - sec));
  const impacts = timeline.events
    .filter(isImpact)
    .map(({ tripSec, peakG }) => `${peakG.toFixed(2)} g at ${timeText(trip, tripSec)}`);
  // Without a motion sensor, "none" would deny a crash.
  const noImpact = timeline.forces.within(timeline).length ? 'none' : 'not measured';
  const videoSec = placeIn(parts, focus.tripSec);
  const [first, last] = [parts[0], parts[parts.length - 1]];
  const isEstimate = impact && typeof motion?.speedMps === 'number';

  const facts: [string, string | null | false][] = [
    [
      MOMENTS[focus.kind],
      `${clock.format('YYYY-MM-DD HH:mm:ss')} ${utcOffsetText(clip.utcOffsetMin)} (${new Date(epochMs).toISOString()})`,
    ],
    ['Place', street],
    ['Coordinates', motion ? coordinatesText(motion) : 'no GPS at that moment'],
    [
      'Heading',
      typeof motion?.headingDeg === 'number' &&
        `${Math.round(motion.headingDeg) % 360}° from north`,
    ],
    ['Speed', isEstimate ? `about ${speedAt(focus.tripSec)} (estimated)` : speedAt(focus.tripSec)],
    ['Speed before', before.map((sec) => `${sec} s: ${speedAt(focus.tripSec - sec)}`).join(' · ')],
    [
      'G, smoothed',
      g
        ? `${G_LABELS.longG} ${gText(g.longG)} · ${G_LABELS.latG} ${gText(g.latG)}`
        : 'not measured',
    ],
    ['Impacts felt', impacts.length ? listed(impacts) : noImpact],
    [
      'Video',
      `${clockAt(first.clip, first.fromSec).format('HH:mm:ss')} to ${clockAt(last.clip, last.fromSec + last.lengthSec).format('HH:mm:ss')}, ` +
        `${lengthText(endOf(parts))} long, from ${countText(parts.length, 'clip')}. ` +
        (videoSec === null
          ? `The moment is not in it${unfilmed ? `. ${unfilmed}` : ''}.`
          : `The moment is at ${timerText(videoSec)} of the joined video.`),
    ],
  ];
  return {
    title: clock.format('dddd D MMMM YYYY, HH:mm:ss'),
    facts: facts.filter((fact): fact is [string, string] => Boolean(fact[1])),
    gaps: gapsOf(evidence),
    estimates: [...evidence.doubts, ...(isEstimate ? [IMPACT_SPEED] : [])],
    named: Boolean(street),
  };
}
