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

import type { VideoEditor } from '@/device/export/export-kit.types';
import { overlapOf, spanAround } from '@/features/export/export-span';
import { makePackage } from '@/features/export/incident-package';
import { filmedBy, type LooseFile } from '@/features/export/loose-files';
import { loadReel } from '@/features/export/reel';

import { runCommand } from './lib/command';
import { stopSignal } from './lib/output-file';
import { userPath } from './lib/paths';
import { desktopFfmpeg } from './overlay/desktop-ffmpeg';
import { desktopEncoders, desktopTools } from './overlay/desktop-tools';
import {
  EXPORT_OPTIONS,
  EXPORT_USAGE,
  factsOf,
  readOptions,
  recordTimeline,
} from './overlay/load-subject';
import { readDrive } from './replay/drive';

const USAGE = `usage: npm run -s incident -- DRIVE OUT_FOLDER CLIP... --at SECONDS ${EXPORT_USAGE}`;
/** The last figures of a span depend on the samples just after it. */
const RECORDED_BEYOND_SEC = 20;
/** Sound may go on this much longer than the pictures. */
const END_TOLERANCE_SEC = 0.1;
const START_GIVEN = 'The date and time of the first clip were given when this package was made.';
const START_READ =
  'The date and time come from the first clip’s own tag, or else from its file’s date.';
const CUT_OFF_SEC = 0.25;
const LONGEST_NAME_BYTES = 200;

/** The file's own name, as far as a line of SHA256SUMS and every file system can hold it. */
function portableName(path: string): string {
  const characters = Array.from(basename(path).replace(/[\\\p{Cc}]/gu, '_'));
  while (Buffer.byteLength(characters.join('')) > LONGEST_NAME_BYTES) characters.shift();
  return characters.join('');
}

/** A file that was cut off may state more than it holds, and what it lacks must show as missing. */
async function measured(
  kit: VideoEditor,
  filePath: string,
  name: string,
): Promise<Required<LooseFile>> {
  const { pictureSec, framesPerSec } = await factsOf(kit, filePath, name);
  const query = ['-select_streams', 'v:0', '-show_entries', 'packet=pts_time', '-of', 'csv=p=0'];
  const { output } = await desktopFfmpeg.probe(['-v', 'quiet', ...query, '-i', filePath]);
  const times = (output.match(/^-?[\d.]+/gm) ?? []).map(Number).sort((a, b) => a - b);
  if (!times.length) throw new Error(`${name} holds no frame`);
  const heldSec = times[times.length - 1] - times[0] + 1 / framesPerSec;
  const durationSec = pictureSec - heldSec > CUT_OFF_SEC ? heldSec : pictureSec;
  return { filePath, durationSec, lostSec: pictureSec - durationSec };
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

runCommand('incident', async (args) => {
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

  // FFmpeg reads the clips from a list, whose lines cannot hold every name.
  const links = mkdtempSync(join(tmpdir(), 'dashcam-incident-'));
  process.once('exit', () => rmSync(links, { recursive: true }));
  const tools = desktopTools(desktopEncoders(values.encoder));
  const files: Required<LooseFile>[] = [];
  for (const [index, path] of clipPaths.entries()) {
    const filePath = join(links, String(index));
    symlinkSync(path, filePath);
    files.push(await measured(tools.kit, filePath, path));
  }
  const filmed = {
    fromSec: 0,
    toSec: files.reduce((sum, file) => sum + file.durationSec + file.lostSec, 0),
  };
  if (atSec > filmed.toSec + END_TOLERANCE_SEC) {
    throw new Error(
      `--at ${values.at} is after the clips, which last ${filmed.toSec.toFixed(1)} s`,
    );
  }

  const wanted = spanAround(atSec);
  const span = overlapOf(wanted, filmed);
  const { start, ...look } = await readOptions(values, clipPaths[0]);
  const drive = await recordTimeline(
    readDrive(drivePath),
    Math.min(filmed.toSec, span.toSec + RECORDED_BEYOND_SEC),
  );
  const timeline = filmedBy(drive, files, start, span);
  const facts: VideoEditor['facts'] = async (path) => ({
    ...(await tools.kit.facts(path)),
    pictureSec: files[Number(basename(path))].durationSec,
  });
  const reel = await loadReel({ ...tools.kit, facts }, timeline.trip, span);
  return fillFolder(out, (outFolder, folder) =>
    makePackage(tools, reel, {
      subject: { ...look, timeline },
      focus: { kind: 'playhead', tripSec: Math.min(atSec, filmed.toSec) },
      quality: values.small ? 'small' : 'full',
      doubts: [values.start ? START_GIVEN : START_READ],
      nameOf: ({ filePath }) => portableName(clipPaths[Number(basename(filePath))]),
      signal: stopSignal(),
      wanted,
      outFolder,
      folder,
    }),
  );
});
