import { z } from 'zod/mini';

import { FRAMES_PER_SEC } from '@/constants/video';

import type { Ffmpeg, VideoFacts } from './ffmpeg.types';

/** What a decoder is set up with. */
const CODING = [
  ...['index', 'codec_type', 'codec_name', 'time_base', 'extradata_hash'],
  ...['width', 'height', 'sample_aspect_ratio', 'sample_rate', 'channels'],
];

const ENTRIES = [
  'format=start_time,duration,bit_rate',
  `stream=duration,avg_frame_rate,${CODING.join(',')}`,
  'stream_side_data=displaymatrix',
].join(':');

const ROTATIONS_DEG = [0, 90, 180, 270] as const;

const figure = z.optional(z.coerce.number());

const reportSchema = z.object({
  error: z.optional(z.object({ string: z.string() })),
  format: z.optional(z.object({ start_time: figure, duration: figure, bit_rate: figure })),
  packets: z.optional(z.array(z.object({ pts_time: figure }))),
  streams: z.optional(
    z.array(
      z.looseObject({
        codec_type: z.optional(z.string()),
        codec_name: z.optional(z.string()),
        width: figure,
        height: figure,
        duration: figure,
        avg_frame_rate: z.optional(z.string()),
        sample_aspect_ratio: z.optional(z.string()),
        nb_read_packets: figure,
        side_data_list: z.optional(z.array(z.object({ displaymatrix: z.optional(z.string()) }))),
      }),
    ),
  ),
});

async function report(ffmpeg: Ffmpeg, args: string[]): Promise<z.infer<typeof reportSchema>> {
  // FFmpegKit gives the report and the log as one text, so the log is off and errors are reported.
  const { output } = await ffmpeg.probe(['-v', 'quiet', '-of', 'json', '-show_error', ...args]);
  const parsed = reportSchema.parse(JSON.parse(output));
  if (parsed.error) throw new Error(`The video cannot be read (${parsed.error.string})`);
  return parsed;
}

/** Counts the frames that the file really holds, whatever its index says. Reads all of it. */
export async function countFrames(ffmpeg: Ffmpeg, nativePath: string): Promise<number> {
  const counting = ['-select_streams', 'v:0', '-count_packets'];
  const entries = ['-show_entries', 'stream=nb_read_packets'];
  const { streams } = await report(ffmpeg, [...counting, ...entries, '-i', nativePath]);
  return streams?.[0]?.nb_read_packets ?? 0;
}

/** The file's own time for the last key frame up to `sec`. */
export async function readKeyFrameSec(
  ffmpeg: Ffmpeg,
  nativePath: string,
  sec: number,
): Promise<number> {
  const seeking = ['-select_streams', 'v:0', '-read_intervals', `${sec.toFixed(6)}%+#1`];
  const { packets } = await report(ffmpeg, [
    ...seeking,
    '-show_entries',
    'packet=pts_time',
    '-i',
    nativePath,
  ]);
  const keySec = packets?.[0]?.pts_time ?? 0;
  // Where frames are reordered, a seek may land on a key frame that is shown a little later.
  return keySec > sec + 0.001 && sec > 0
    ? readKeyFrameSec(ffmpeg, nativePath, Math.max(0, sec - 0.5))
    : keySec;
}

/** "30000/1001" or "4:3". */
function ratioOf(text = ''): number {
  const [over, under] = text.split(/[/:]/).map(Number);
  return over / under;
}

/** FFprobe's own `rotation` takes a mirror for half a turn, so this reads the display matrix. */
function orientationOf(matrix = ''): Pick<VideoFacts, 'rotationDeg' | 'mirrored'> {
  const [a = 1, b = 0, , c = 0, d = 1] =
    matrix.replace(/\d+:/g, '').match(/-?\d+/g)?.map(Number) ?? [];
  const mirrored = a * d < b * c;
  const quarters = Math.round(Math.atan2(-b, mirrored ? -a : a) / (Math.PI / 2));
  return { rotationDeg: ROTATIONS_DEG[(quarters + 4) % 4], mirrored };
}

/** Rejects when the file holds no video that FFmpeg can read. */
export async function readVideoFacts(ffmpeg: Ffmpeg, nativePath: string): Promise<VideoFacts> {
  const query = ['-show_data_hash', 'crc32', '-show_entries', ENTRIES];
  const { format, streams = [] } = await report(ffmpeg, [...query, '-i', nativePath]);
  const video = streams.find((stream) => stream.codec_type === 'video');
  const sound = streams.find((stream) => stream.codec_type === 'audio');
  if (!video?.width || !video.height) throw new Error('The file holds no video');
  if (!format?.duration) throw new Error('The video states no length');
  const orientation = orientationOf(
    video.side_data_list?.find((data) => data.displaymatrix)?.displaymatrix,
  );
  return {
    durationSec: format.duration,
    pictureSec: video.duration ?? format.duration,
    width: video.width,
    height: video.height,
    ...orientation,
    pixelAspect: ratioOf(video.sample_aspect_ratio) || 1,
    startSec: format.start_time ?? 0,
    framesPerSec: ratioOf(video.avg_frame_rate) || FRAMES_PER_SEC,
    bitsPerSec: format.bit_rate ?? 0,
    videoCodec: video.codec_name ?? '',
    audioCodec: sound?.codec_name ?? null,
    coding: {
      picture: JSON.stringify([orientation, CODING.map((key) => video[key])]),
      sound: JSON.stringify(CODING.map((key) => sound?.[key])),
    },
  };
}
