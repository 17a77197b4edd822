import { FRAMES_PER_SEC } from '@/constants/video';
import { countFrames, readKeyFrameSec, readVideoFacts } from '@/device/ffmpeg/ffmpeg-probe';
import type { Ffmpeg } from '@/device/ffmpeg/ffmpeg.types';
import type { MediaFiles } from '@/device/files/files.types';
import { paced, yieldToEventLoop } from '@/utils/pacing';

import type { VideoEditor, Watch } from './export-kit.types';
import {
  filmGraph,
  PICTURE_OUTPUT,
  SOUND_OUTPUT,
  soundGraph,
  uprightFilters,
} from './ffmpeg-graph';
import type { Encoder, Encoding, Film, Footage, SvgPicture } from './film.types';

const LOG_LINES_TOLD = 3;
const DISK_FULL = 'No space left on device';
/** Too little to be heard. */
const SOUND_OVERLAP_SEC = 0.1;
const HASH_READ_BYTES = 2 ** 20;
/** The filters turn the picture, as FFmpeg 7's own turning also leaves the rotation tag behind. */
const AS_STORED = ['-display_rotation', '0'];
/** A "%" in a picture's path is no pattern. */
const ONE_PICTURE = ['-f', 'image2', '-pattern_type', 'none'];

export type FfmpegTools = {
  ffmpeg: Ffmpeg;
  encoders: Encoder[];
  files: Pick<MediaFiles, 'write' | 'readText' | 'size'>;
  /** How FFmpeg names a media file. */
  nativePath(path: string): string;
  writePng(picture: SvgPicture, path: string): Promise<void>;
};

const exact = (sec: number): string => sec.toFixed(6);
const unwatched = (signal: AbortSignal): Watch => ({ signal, onProgress() {} });

/** FFmpeg's first complaints are the cause; the later ones follow from them. */
function causeIn(log: string): string {
  if (log.includes(DISK_FULL)) return DISK_FULL;
  const lines = log
    .split(/[\r\n]/)
    .map((line) => line.replace(/^(\[.*? @ \w+\] )+|^(frame|size)=.*/, '').trim());
  return (
    [...new Set(lines.filter(Boolean))].slice(0, LOG_LINES_TOLD).join('; ') || 'no reason given'
  );
}

/** Copied, a sound that outlasts its pictures would crowd the next, and make that late. */
const soundsOverlap = (shots: Footage[]): boolean =>
  shots.some(
    ({ video, atSec, fromSec }, n) =>
      video.audioCodec &&
      atSec + video.durationSec - fromSec > (shots[n + 1]?.atSec ?? Infinity) + SOUND_OVERLAP_SEC,
  );

/** Apple's players refuse HEVC's default tag. */
const tagArgs = (codec: string): string[] => (codec.startsWith('hevc') ? ['-tag:v', 'hvc1'] : []);

/** The options for the pictures of an MP4. Each frame keeps its time. */
export function encoderArgs({
  encoder: { name },
  bitsPerSec,
  soundBitsPerSec,
}: Omit<Encoding, 'frame' | 'overlay'>): string[] {
  // mpeg4 takes the time base for its frame rate, so it keeps either a bit rate or exact times.
  const rateMatters = soundBitsPerSec !== undefined;
  const timeBase = name === 'mpeg4' && rateMatters ? FRAMES_PER_SEC : 60_000;
  return [
    ['-c:v', name, '-g', String(FRAMES_PER_SEC * (rateMatters ? 4 : 1))],
    name === 'mpeg4' && !rateMatters ? ['-q:v', '3'] : ['-b:v', String(Math.round(bitsPerSec))],
    // Many Qualcomm encoders refuse planar input.
    name.endsWith('mediacodec') ? ['-pix_fmt', 'nv12'] : [],
    tagArgs(name),
    // A phone's frames come unevenly. The default time base, one frame, would drop close ones.
    ['-fps_mode', 'vfr', '-enc_time_base:v', `1:${timeBase}`],
  ].flat();
}

/** The editor of the phone and of the commands. */
export function createFfmpegEditor({
  ffmpeg,
  encoders,
  files,
  nativePath,
  writePng,
}: FfmpegTools): VideoEditor {
  async function run(args: string[], outPath: string, watch: Watch): Promise<void> {
    // Makes its folder.
    await files.write(outPath, '');
    // With -nostats, FFmpegKit reports progress at every packet instead of twice a second.
    const all = ['-v', 'error', '-nostdin', '-y', ...args, nativePath(outPath)];
    const result = watch.signal.aborted ? null : await ffmpeg.run(all, watch);
    if (!result || watch.signal.aborted) throw new Error('The export was stopped');
    if (!result.ok || result.output.includes(DISK_FULL)) throw new Error(causeIn(result.output));
  }

  // No faststart: it rewrites the whole file, even when a recording has just stopped the job.
  const writeMp4 = (args: string[], film: Film, watch: Watch): Promise<void> =>
    run(
      [...args, '-metadata', `creation_time=${film.startedAt}`, '-f', 'mp4'],
      film.outPath,
      watch,
    );

  function inputArgs({ path, fromSec, lengthSec, toEnd }: Footage): string[] {
    return [
      fromSec > 0 ? ['-ss', exact(fromSec)] : [],
      toEnd ? [] : ['-t', exact(lengthSec)],
      [...AS_STORED, '-i', nativePath(path)],
    ].flat();
  }

  function listEntry({ path, video, fromSec, atSec }: Footage, next?: Footage): string[] {
    return [
      `file 'file:${nativePath(path).replaceAll("'", "'\\''")}'`,
      ...(fromSec > 0 ? [`inpoint ${exact(video.startSec + fromSec + 1e-6)}`] : []),
      ...(next ? [`duration ${exact(next.atSec - atSec)}`] : []),
    ];
  }

  return {
    encoders,
    facts: (path) => readVideoFacts(ffmpeg, nativePath(path)),
    countFrames: (path) => countFrames(ffmpeg, nativePath(path)),
    keyFrameSec: (path, sec) => readKeyFrameSec(ffmpeg, nativePath(path), sec),

    async join(film, watch) {
      const { shots, folder } = film;
      const listPath = `${folder}/clips.txt`;
      await files.write(
        listPath,
        shots.flatMap((shot, n) => listEntry(shot, shots[n + 1])).join('\n'),
      );
      const { video, toEnd, atSec, lengthSec } = shots[shots.length - 1];
      const list = ['-f', 'concat', '-safe', '0', '-auto_convert', '0', '-i', nativePath(listPath)];
      const isOneSound = shots.every((shot) => shot.video.coding.sound === video.coding.sound);
      const keepsSound =
        isOneSound && (video.audioCodec ?? 'aac') === 'aac' && !soundsOverlap(shots);
      const args = [
        // Without -copyts, sound from before the key frame would delay every picture.
        ['-copyts', ...list],
        keepsSound ? [] : shots.flatMap((shot) => inputArgs({ ...shot, toEnd: true })),
        ['-map', '0:v:0', '-c:v', 'copy', ...tagArgs(video.videoCodec)],
        keepsSound
          ? ['-map', '0:a:0?', '-c:a', 'copy']
          : ['-filter_complex', soundGraph(shots, 'join'), '-map', SOUND_OUTPUT, '-c:a', 'aac'],
        toEnd ? [] : ['-t', exact(atSec + lengthSec)],
      ];
      await writeMp4(args.flat(), film, watch);
    },

    async encode(film, encoding, watch) {
      const { shots, folder } = film;
      const { soundBitsPerSec } = encoding;
      const footage = shots.filter((shot) => 'path' in shot);
      const [first] = footage;
      const hasSound = footage.some(({ video }) => video.audioCodec);
      const isOneFile = shots.length === 1 && first.fromSec === 0 && first.toEnd;
      const keepsSound = isOneFile && first.video.audioCodec === 'aac' && !soundBitsPerSec;
      await yieldToEventLoop();
      const { graph, pictures } = await paced(filmGraph(shots, encoding, hasSound && !keepsSound));

      const args = footage.map(inputArgs);
      for (const [index, picture] of pictures.entries()) {
        await writePng(picture, `${folder}/${index}.png`);
        args.push([...ONE_PICTURE, '-i', nativePath(`${folder}/${index}.png`)]);
      }
      await files.write(`${folder}/graph.txt`, graph);
      args.push([
        '-filter_complex_script',
        nativePath(`${folder}/graph.txt`),
        '-map',
        PICTURE_OUTPUT,
      ]);
      if (keepsSound) args.push(['-map', '0:a:0', '-c:a', 'copy']);
      else if (hasSound) args.push(['-map', SOUND_OUTPUT, '-c:a', 'aac']);
      if (hasSound && soundBitsPerSec) args.push(['-ac', '1', '-b:a', String(soundBitsPerSec)]);
      await writeMp4([...args.flat(), ...encoderArgs(encoding)], film, watch);
    },

    async saveFrame({ path, video, sec, ...size }, outPath, signal) {
      // An exact seek gives the frame after `sec`. `fps` gives the one that is on screen then.
      const filters = ['fps=1000:start_time=0', ...uprightFilters(video, size, 'yuvj420p')];
      const args = [
        ['-noaccurate_seek', '-ss', exact(sec), ...AS_STORED, '-i', nativePath(path)],
        ['-filter_complex', `[0:v:0]${filters.join(',')}`, '-frames:v', '1'],
        ['-c:v', 'mjpeg', '-q:v', '2', '-f', 'image2', '-update', '1'],
      ];
      await run(args.flat(), outPath, unwatched(signal));
      if (!(await files.size(outPath))) throw new Error('The video has no frame there');
    },

    async sha256(path, folder, signal) {
      const outPath = `${folder}/hash.txt`;
      const bytes = [
        '-f',
        'data',
        '-raw_packet_size',
        String(HASH_READ_BYTES),
        '-i',
        nativePath(path),
      ];
      await run(
        [...bytes, '-map', '0', '-c', 'copy', '-f', 'hash', '-hash', 'sha256'],
        outPath,
        unwatched(signal),
      );
      const hash = /^SHA256=(\w{64})/.exec((await files.readText(outPath)) ?? '')?.[1];
      if (!hash) throw new Error(`FFmpeg gave no checksum for ${path}`);
      return hash;
    },
  };
}
