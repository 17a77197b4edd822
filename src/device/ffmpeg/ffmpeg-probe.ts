import { z } from 'zod/mini';

import type { Ffmpeg, VideoFacts } from './ffmpeg.types';

const ENTRIES = [
  'format=duration,bit_rate',
  'stream=codec_type,codec_name,width,height,duration',
  'stream_side_data=rotation',
].join(':');

const ROTATIONS_DEG = [0, 90, 180, 270] as const;

const figure = z.optional(z.coerce.number());

const reportSchema = z.object({
  error: z.optional(z.object({ string: z.string() })),
  format: z.optional(z.object({ duration: figure, bit_rate: figure })),
  streams: z.optional(
    z.array(
      z.object({
        codec_type: z.optional(z.string()),
        codec_name: z.optional(z.string()),
        width: figure,
        height: figure,
        duration: figure,
        nb_read_packets: figure,
        side_data_list: z.optional(z.array(z.object({ rotation: figure }))),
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

/** Rejects when the file holds no video that FFmpeg can read. */
export async function readVideoFacts(ffmpeg: Ffmpeg, nativePath: string): Promise<VideoFacts> {
  const { format, streams = [] } = await report(ffmpeg, [
    '-show_entries',
    ENTRIES,
    '-i',
    nativePath,
  ]);
  const video = streams.find((stream) => stream.codec_type === 'video');
  if (!video?.width || !video.height) throw new Error('The file holds no video');
  if (!format?.duration) throw new Error('The video states no length');
  const turnedDeg = video.side_data_list?.find((data) => data.rotation)?.rotation ?? 0;
  return {
    durationSec: format.duration,
    pictureSec: video.duration ?? format.duration,
    width: video.width,
    height: video.height,
    rotationDeg: ROTATIONS_DEG[(Math.round(turnedDeg / 90) + 4) % 4],
    bitsPerSec: format.bit_rate ?? 0,
    audioCodec: streams.find((stream) => stream.codec_type === 'audio')?.codec_name ?? null,
  };
}
