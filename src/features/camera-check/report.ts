import { VIDEO_FORMATS } from '@/constants/video';
import { failureText, messageOf } from '@/utils/errors';
import { countText } from '@/utils/format';
import { median } from '@/utils/median';

import type { Findings } from './camera-test';
import type { Outcome } from './outcome';
import { TAKE_SEC } from './test-takes';

const LEAST_FRAMES_PER_SEC = 24;
const MOST_GAP_SEC = 1;
/** A microphone in a quiet car still peaks well above this. */
const SILENCE_DB = -70;
const LEAST_SAMPLES_PER_SEC = 45;
const MOST_ERROR_M = 20;
/** Slower than this, fewer than three frames a second are read. */
const MOST_READ_MS = 330;

export type Verdict = 'good' | 'poor' | 'untested';

export type ReportLine = {
  subject: string;
  verdict: Verdict;
  /** What was measured, in figures. */
  figures: string;
  /** What that means for the driver, and what to do about it. */
  meaning: string;
  cause?: unknown;
  /** A media file to look at. */
  picturePath?: string;
};

type Judgement = Omit<ReportLine, 'subject'>;

const as =
  (verdict: Verdict) =>
  (figures: string, meaning: string): Judgement => ({ verdict, figures, meaning });
const good = as('good');
const poor = as('poor');
const untested = as('untested');

function judge<T>(outcome: Outcome<T>, what: string, of: (value: T) => Judgement): Judgement {
  if ('value' in outcome) return of(outcome.value);
  return { ...poor('Failed', failureText(what, outcome.error)), cause: outcome.error };
}

const UNREADABLE = 'The test’s videos could not be read';

function picture({ videos, asked }: Findings): Judgement {
  return judge(videos, UNREADABLE, ({ measures }) => {
    const [{ width, height }] = measures;
    const framesPerSec = Math.min(...measures.map((each) => each.framesPerSec));
    const figures = `${width} × ${height}, ${framesPerSec.toFixed(1)} frames a second`;
    if (framesPerSec < LEAST_FRAMES_PER_SEC)
      return poor(figures, 'The video is jerky. Try in daylight, or with a lower resolution.');
    if (Math.min(width, height) < VIDEO_FORMATS[asked.resolution].shortPx)
      return good(
        figures,
        'The video is smooth. This camera gives less than the chosen resolution.',
      );
    return good(figures, 'The video is smooth, at the chosen resolution.');
  });
}

function gap({ videos }: Findings): Judgement {
  return judge(videos, UNREADABLE, ({ gapSec }) => {
    const figures = `${gapSec.toFixed(2)} s`;
    return gapSec > MOST_GAP_SEC
      ? poor(
          figures,
          'This much is missed when one clip gives way to the next. Choose longer clips.',
        )
      : good(figures, 'Little or nothing is missed when one clip gives way to the next.');
  });
}

function sound({ videos, asked, setup }: Findings): Judgement {
  if (!asked.audio) return untested('Off', 'Turn Audio on in Settings to test it.');
  if (!setup.hasAudio) return poor('None', 'The microphone is not allowed, or is in use.');
  return judge(videos, UNREADABLE, ({ measures }) => {
    const peakDb = Math.min(...measures.map((each) => each.peakDb ?? -Infinity));
    return peakDb < SILENCE_DB
      ? poor(
          'Silent',
          'A clip has no sound. Close other apps that use the microphone, and talk during the test.',
        )
      : good(`Peak ${Math.round(peakDb)} dB`.replace('-', '−'), 'Both clips have sound.');
  });
}

function stabilization({ asked, setup }: Findings): Judgement | null {
  if (!asked.stabilization) return null;
  return setup.stabilized
    ? good('On', 'The camera steadies the picture.')
    : poor('Refused', 'This camera does not steady the picture with these settings.');
}

function snapshot(findings: Findings): Judgement {
  if (!findings.snapshot)
    return poor('Not possible', 'This phone takes no stills beside the video.');
  return judge(findings.snapshot, 'The snapshot failed', ({ path, tookSec }) => ({
    ...good(`Taken in ${tookSec.toFixed(1)} s`, 'See that it is sharp and the right way up.'),
    picturePath: path,
  }));
}

function motion({ samplesPerSec }: Findings): Judgement {
  if (samplesPerSec === 0)
    return poor('No readings', 'Impacts cannot be detected. Use Protect after one.');
  const figures = `${Math.round(samplesPerSec)} readings a second`;
  return samplesPerSec < LEAST_SAMPLES_PER_SEC
    ? poor(figures, 'A short impact may go unnoticed. Use Protect after one.')
    : good(figures, 'Fast enough to catch an impact.');
}

function gps({ accuraciesM, location }: Findings): Judgement {
  if (location === 'unasked' || location === 'denied')
    return poor('Not allowed', 'Allow location to record speed and track.');
  const advice =
    location === 'approximate' ? 'Allow precise location.' : 'Try again under the open sky.';
  if (accuraciesM.length === 0) return poor('No position', advice);
  const count = countText(accuraciesM.length, 'position');
  const stated = accuraciesM.filter((each) => each !== null);
  if (stated.length === 0) return untested(count, 'The phone does not say how accurate they are.');
  const accuracyM = median(stated);
  const figures = `Within ${Math.round(accuracyM)} m, ${count}`;
  return accuracyM > MOST_ERROR_M
    ? poor(figures, `Too rough to tell which street. ${advice}`)
    : good(figures, 'Good enough for speed and track.');
}

function signs(findings: Findings): Judgement {
  if (!findings.setup.frames)
    return poor('Not possible', 'This phone cannot read signs beside the video.');
  return judge(findings.signs, 'Signs cannot be read', (readMs) => {
    if (readMs.length === 0) return poor('No frames', 'No picture reached the sign reader.');
    const tookMs = median(readMs);
    const figures = `${Math.round(tookMs)} ms a frame, ${countText(readMs.length, 'frame')}`;
    return tookMs > MOST_READ_MS
      ? poor(figures, 'At speed, some signs will be missed.')
      : good(figures, 'Fast enough to read signs at speed.');
  });
}

function overlay(findings: Findings): Judgement {
  return judge(findings.overlay, 'The export failed', ({ framePath, tookSec }) => ({
    ...good(
      `${TAKE_SEC} s of video in ${tookSec.toFixed(1)} s`,
      'See that it is the right way up and shows the time.',
    ),
    picturePath: framePath,
  }));
}

const JUDGES: Record<string, (findings: Findings) => Judgement | null> = {
  Video: picture,
  'Gap between clips': gap,
  Sound: sound,
  Stabilization: stabilization,
  'Motion sensor': motion,
  GPS: gps,
  'Sign reading': signs,
  Snapshot: snapshot,
  'Export with overlay': overlay,
};

export function reportOf(findings: Findings): ReportLine[] {
  return Object.entries(JUDGES).flatMap(([subject, judgeOf]) => {
    const judgement = judgeOf(findings);
    return judgement ? [{ subject, ...judgement }] : [];
  });
}

export function summaryOf(lines: ReportLine[]): string {
  const count = lines.filter(({ verdict }) => verdict === 'poor').length;
  if (count === 0) return 'This phone is ready to record.';
  return `${countText(count, 'thing')} ${count === 1 ? 'needs' : 'need'} a look.`;
}

/** For a bug report: the errors' own words too, and no position. */
export function reportText(heading: string[], lines: ReportLine[]): string {
  const body = lines.map(({ subject, verdict, figures, meaning, cause }) => {
    const said = cause === undefined ? '' : ` (${messageOf(cause)})`;
    return `[${verdict}] ${subject}: ${figures}. ${meaning}${said}`;
  });
  return [...heading, '', ...body].join('\n');
}
