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
        side_data_list: z.optional(z.array(z.object({ rotation: figure }))),
      }),
    ),
  ),
});

/** Rejects when the file holds no video that FFmpeg can read. */
export async function readVideoFacts(ffmpeg: Ffmpeg, nativePath: string): Promise<VideoFacts> {
  // FFmpegKit gives the report and the log as one text, so the log is off and errors are reported.
  const options = ['-v', 'quiet', '-of', 'json', '-show_error', '-show_entries', ENTRIES];
  const { output } = await ffmpeg.probe([...options, '-i', nativePath]);
  const { error, format, streams = [] } = reportSchema.parse(JSON.parse(output));
  if (error) throw new Error(`The video cannot be read (${error.string})`);

  const video = streams.find((stream) => stream.codec_type === 'video');
  if (!video?.width || !video.height || !format?.duration) {
    throw new Error('The file holds no video');
  }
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
