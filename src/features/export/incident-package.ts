import type { ExportKit } from '@/device/export/export-kit.types';
import type { MediaFiles } from '@/device/files/files.types';
import type { TripEvent } from '@/features/timeline/timeline';
import { positionAt, type TripClip } from '@/features/timeline/trip';
import { countText } from '@/utils/format';
import { clamp } from '@/utils/numbers';
import { paced } from '@/utils/pacing';

import { timeText } from './export-span';
import { datedName, extensionOf } from './file-names';
import { gpxOf } from './gpx';
import { reportOf } from './incident-report';
import { makePlainVideo, makeStampedVideo, saveFrame, type Steering } from './make-video';
import type { Reel } from './reel';
import type { Evidence } from './report-findings';
import { tripSpanOf } from './stamp-wordings';
import type { Quality } from './video-size';

const STILL_LONG_PX = 960;
const [REPORT, TRACK, CHECKSUMS] = ['report.html', 'track.gpx', 'SHA256SUMS'];
const COPIED = 'the recorded pictures unchanged, from the key frame before the start';
const ENCODED = 'encoded again, as its clips could not be joined as they are';
/** How far the whole has come when each step ends. */
const DONE = { joining: 0.08, stamping: 0.85, copying: 0.9, hashing: 1 };

export type PackageTools = {
  kit: Omit<ExportKit, 'zip'>;
  files: Pick<MediaFiles, 'size' | 'write'>;
};

export type PackageOrder = Steering &
  Pick<Evidence, 'subject' | 'wanted' | 'focus' | 'doubts'> & {
    /** Of the stamped video. */
    quality: Quality;
    /** Takes the package's files, and nothing else. */
    outFolder: string;
    /** Takes working files, which the caller removes. */
    folder: string;
    /** For an original. */
    nameOf(clip: TripClip): string;
  };

/** Paths within the package. */
export type Package = {
  video: string;
  stamped: string;
  originals: string[];
  snapshots: string[];
  report: string;
  track: string;
  checksums: string;
};

type SnapshotEvent = Extract<TripEvent, { kind: 'snapshot' }>;

export function snapshotsIn({ timeline }: Evidence['subject']): SnapshotEvent[] {
  return timeline.events.filter((event) => event.kind === 'snapshot');
}

/** The moment's frame, or the nearest that there is. */
async function stillOf(
  { kit }: PackageTools,
  { parts }: Reel,
  order: PackageOrder,
): Promise<{ base64: string; caption: string }> {
  const { focus, folder, signal, subject } = order;
  const [{ part, tripSec }] = parts
    .map((each) => {
      const { fromSec, toSec } = tripSpanOf(each);
      return { part: each, tripSec: clamp(focus.tripSec, fromSec, toSec - 0.001) };
    })
    .sort((a, b) => Math.abs(a.tripSec - focus.tripSec) - Math.abs(b.tripSec - focus.tripSec));
  const outPath = `${folder}/still.jpg`;
  await saveFrame(kit, part, {
    tSec: tripSec - part.clip.tripSec,
    outPath,
    signal,
    maxLongPx: STILL_LONG_PX,
  });
  return {
    base64: await kit.readBase64(outPath),
    caption: `The video at ${timeText(subject.timeline.trip, tripSec)}.`,
  };
}

/** Writes the files of an incident. Only the originals hold anything from outside the span. */
export async function makePackage(
  tools: PackageTools,
  reel: Reel,
  order: PackageOrder,
): Promise<Package> {
  const { kit, files } = tools;
  const { subject, focus, outFolder, folder, signal } = order;
  const { timeline } = subject;
  const at = (path: string): string => `${outFolder}/${path}`;
  const between = (from: number, to: number) => (share: number) =>
    order.onProgress?.(from + share * (to - from));
  const { clip, tSec } = positionAt(timeline.trip, focus.tripSec);
  const [video, stamped] = ['joined', 'stamped'].map(
    (kind) => `${datedName(clip, tSec)}-${kind}.mp4`,
  );

  const parts = await makePlainVideo(tools, reel, {
    ...order,
    outPath: at(video),
    onProgress: between(0, DONE.joining),
  });
  await makeStampedVideo(tools, reel, {
    ...order,
    outPath: at(stamped),
    onProgress: between(DONE.joining, DONE.stamping),
  });

  // The numbers keep the order, and two files of one name apart.
  const numbered = (name: string, index: number): string =>
    `${String(index + 1).padStart(2, '0')}-${name}`;
  const originals = parts.map((part, index) => ({
    from: part.path,
    to: `originals/${numbered(order.nameOf(part.clip), index)}`,
  }));
  const snapshots: typeof originals = [];
  const lost: string[] = [];
  for (const { filePath, tripSec } of snapshotsIn(subject)) {
    const taken = positionAt(timeline.trip, tripSec);
    const name = datedName(taken.clip, taken.tSec) + extensionOf(filePath);
    if ((await files.size(filePath)) === null) lost.push(timeText(timeline.trip, tripSec));
    else snapshots.push({ from: filePath, to: `snapshots/${numbered(name, snapshots.length)}` });
  }
  const copies = [...originals, ...snapshots];
  for (const [index, { from, to }] of copies.entries()) {
    if (signal.aborted) throw new Error('The export was stopped');
    await kit.copy(from, at(to));
    between(DONE.stamping, DONE.copying)((index + 1) / copies.length);
  }

  await files.write(at(TRACK), await paced(gpxOf(timeline)));
  await timeline.forces.load(timeline);
  const contents: [string, string][] = [
    ['Joined video', `${video}: ${parts === reel.copyable ? COPIED : ENCODED}`],
    ['With time, speed and map', stamped],
    ['Originals, whole', originals.map(({ to }) => to).join(', ')],
    [
      'Snapshots',
      (snapshots.length ? `${countText(snapshots.length, 'picture')} in snapshots/` : 'none') +
        (lost.length ? `. The file is missing of the one at ${lost.join(', ')}.` : ''),
    ],
    ['GPS track', TRACK],
  ];
  const evidence = { ...order, parts };
  await files.write(
    at(REPORT),
    await reportOf(evidence, await stillOf(tools, reel, order), contents),
  );

  const all = [video, stamped, ...copies.map(({ to }) => to), TRACK, REPORT];
  let sums = '';
  for (const [index, path] of all.entries()) {
    sums += `${await kit.sha256(at(path), folder, signal)}  ${path}\n`;
    between(DONE.copying, DONE.hashing)((index + 1) / all.length);
  }
  await files.write(at(CHECKSUMS), sums);
  return {
    video,
    stamped,
    originals: originals.map(({ to }) => to),
    snapshots: snapshots.map(({ to }) => to),
    report: REPORT,
    track: TRACK,
    checksums: CHECKSUMS,
  };
}
