import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';

import { overlapOf, spanAround } from '@/features/export/export-span';
import { makePackage, type Package } from '@/features/export/incident-package';

import { stopSignal } from '../lib/output-file';
import { userPath } from '../lib/paths';
import { desktopEncoders, desktopTools } from '../overlay/desktop-tools';
import { EXPORT_OPTIONS, EXPORT_USAGE, loadSubject } from '../overlay/load-subject';
import { type MeasuredVideo, measureVideo, statedSpan } from '../overlay/measure-video';

const USAGE = `usage: npm run -s incident -- DRIVE OUT_FOLDER CLIP... --at SECONDS ${EXPORT_USAGE}`;
/** Sound may go on this much longer than the pictures. */
const END_TOLERANCE_SEC = 0.1;
const START_GIVEN = 'The date and time of the first clip were given when this package was made.';
const START_READ =
  'The date and time come from the first clip’s own tag, or else from its file’s date.';
const LONGEST_NAME_BYTES = 200;

/** The file's own name, as far as a line of SHA256SUMS and every file system can hold it. */
function portableName(path: string): string {
  const characters = Array.from(basename(path).replace(/[\\\p{Cc}]/gu, '_'));
  while (Buffer.byteLength(characters.join('')) > LONGEST_NAME_BYTES) characters.shift();
  return characters.join('');
}

function cutOffText({ name, durationSec, lostSec }: MeasuredVideo): string {
  const [held, stated] = [durationSec, durationSec + lostSec].map((sec) => sec.toFixed(1));
  return `${portableName(name)} is cut off: it holds ${held} s of the ${stated} s that it states.`;
}

/** The package's files appear in the folder all at once, or not at all. */
async function fillFolder<T>(
  out: string,
  make: (outFolder: string, folder: string) => Promise<T>,
): Promise<T> {
  const created = mkdirSync(out, { recursive: true });
  const folder = mkdtempSync(join(out, '.unfinished-'));
  const outFolder = join(folder, 'package');
  try {
    const result = await make(outFolder, folder);
    for (const name of readdirSync(outFolder)) renameSync(join(outFolder, name), join(out, name));
    rmSync(folder, { recursive: true });
    return result;
  } catch (error) {
    rmSync(created ? out : folder, { recursive: true });
    throw error;
  }
}

export async function packIncident(args: string[]): Promise<Package> {
  const options = { ...EXPORT_OPTIONS, at: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ args, allowPositionals: true, options });
  if (positionals.length < 3 || values.at === undefined) throw new Error(USAGE);
  const [drivePath, out, ...clipPaths] = positionals.map(userPath);
  const atSec = values.at.trim() ? Number(values.at) : NaN;
  if (!(atSec >= 0))
    throw new Error(`--at needs seconds from the drive's start, not "${values.at}"`);
  const missing = clipPaths.find((path) => !statSync(path, { throwIfNoEntry: false })?.isFile());
  if (missing) throw new Error(`there is no file ${missing}`);
  const present = statSync(out, { throwIfNoEntry: false });
  if (present && (!present.isDirectory() || readdirSync(out).length > 0)) {
    throw new Error(`${out} is not an empty folder, and nothing is overwritten; name a new one`);
  }

  const tools = desktopTools(desktopEncoders(values.encoder));
  // FFmpeg reads the clips from a list, whose lines cannot hold every name.
  const links = mkdtempSync(join(tmpdir(), 'dashcam-incident-'));
  try {
    const videos: MeasuredVideo[] = [];
    for (const [index, path] of clipPaths.entries()) {
      const link = join(links, String(index));
      symlinkSync(path, link);
      videos.push(await measureVideo(tools.kit, path, link));
    }
    const filmed = statedSpan(videos);
    if (atSec > filmed.toSec + END_TOLERANCE_SEC) {
      throw new Error(
        `--at ${values.at} is after the clips, which last ${filmed.toSec.toFixed(1)} s`,
      );
    }

    const wanted = spanAround(atSec);
    const { reel, subject, quality } = await loadSubject(
      tools.kit,
      values,
      drivePath,
      videos,
      overlapOf(wanted, filmed),
    );
    const videoAt = (link: string): MeasuredVideo => videos[Number(basename(link))];
    const cutOff = reel.parts.map(({ path }) => videoAt(path)).filter(({ lostSec }) => lostSec > 0);
    return await fillFolder(out, (outFolder, folder) =>
      makePackage(tools, reel, {
        subject,
        quality,
        focus: { kind: 'playhead', tripSec: Math.min(atSec, filmed.toSec) },
        doubts: [values.start ? START_GIVEN : START_READ, ...cutOff.map(cutOffText)],
        nameOf: ({ filePath }) => portableName(videoAt(filePath).name),
        signal: stopSignal(),
        wanted,
        outFolder,
        folder,
      }),
    );
  } finally {
    rmSync(links, { recursive: true });
  }
}
