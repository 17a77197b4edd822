import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { ffprobePath } from '../lib/ffmpeg';

export type Kind = 'video' | 'audio';

/** `sec` is when it is shown. */
export type Sample = { data: Buffer; key: boolean; sec: number };

/** `stsd` is the whole box that describes the samples. */
type Stream = { samples: Sample[]; stsd: Buffer; sampleSec: number };

/** What a camera's encoders would hand to the muxer. */
export type Encoded = { width: number; height: number; video: Stream; audio?: Stream };

type Probed = Record<Kind, Sample[]> & { bytes: Buffer; streams: string[][] };

/** FFprobe prints the fields in an order of its own, which is this one. */
const ENTRIES =
  'packet=codec_type,pts_time,size,pos,flags:stream=width,height,sample_rate,r_frame_rate';

function probe(path: string): Probed {
  const args = [
    '-v',
    'error',
    '-nofind_stream_info',
    '-of',
    'csv',
    '-show_entries',
    ENTRIES,
    '-i',
    path,
  ];
  const lines = execFileSync(ffprobePath(), args, { encoding: 'utf8', maxBuffer: 2 ** 30 });
  const found: Probed = { bytes: readFileSync(path), streams: [], video: [], audio: [] };
  for (const [section, ...fields] of lines.split('\n').map((line) => line.split(','))) {
    if (section === 'stream') found.streams.push(fields);
    if (section !== 'packet') continue;
    const [kind, sec, size, pos, flags] = fields;
    const data = found.bytes.subarray(Number(pos), Number(pos) + Number(size));
    found[kind as Kind].push({ data, key: flags.startsWith('K'), sec: Number(sec) });
  }
  return found;
}

/** The samples of an MP4, as FFmpeg reads them. */
export const samplesOf: (path: string) => Record<Kind, Sample[]> = probe;

/** The streams of an MP4 that FFmpeg wrote: video first, and the index after the data. */
export function encoded(path: string): Encoded {
  const { bytes, streams, video, audio } = probe(path);
  const [[width, height, frameRate], sound] = streams;
  const stsdAfter = (handler: string): Buffer => {
    const at = bytes.indexOf('stsd', bytes.indexOf(handler, bytes.lastIndexOf('moov'))) - 4;
    return bytes.subarray(at, at + bytes.readUInt32BE(at));
  };
  const [frames, perSec] = frameRate.split('/').map(Number);
  return {
    width: Number(width),
    height: Number(height),
    video: { samples: video, stsd: stsdAfter('vide'), sampleSec: perSec / frames },
    audio: sound && {
      samples: audio,
      stsd: stsdAfter('soun'),
      sampleSec: 1024 / Number(sound[0]),
    },
  };
}
