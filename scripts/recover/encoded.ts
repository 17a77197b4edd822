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

type Report = Record<'packets' | 'streams', Record<string, string>[]>;

function probe(path: string, ...args: string[]): Report {
  const all = ['-v', 'error', '-of', 'json', ...args, '-i', path];
  return JSON.parse(execFileSync(ffprobePath(), all, { encoding: 'utf8', maxBuffer: 2 ** 30 }));
}

/** The samples of an MP4, as FFmpeg reads them. */
export function samplesOf(path: string): Record<Kind, Sample[]> {
  const bytes = readFileSync(path);
  const { packets } = probe(path, '-show_entries', 'packet=codec_type,pos,size,flags,pts_time');
  const of = (kind: Kind): Sample[] =>
    packets
      .filter((packet) => packet.codec_type === kind)
      .map(({ pos, size, flags, pts_time }) => ({
        data: bytes.subarray(Number(pos), Number(pos) + Number(size)),
        key: flags.startsWith('K'),
        sec: Number(pts_time),
      }));
  return { video: of('video'), audio: of('audio') };
}

/** The streams of an MP4 that FFmpeg wrote: video first, and the index after the data. */
export function encoded(path: string): Encoded {
  const bytes = readFileSync(path);
  const [picture, sound] = probe(path, '-show_streams').streams;
  const stsdAfter = (handler: string): Buffer => {
    const at = bytes.indexOf('stsd', bytes.indexOf(handler, bytes.lastIndexOf('moov'))) - 4;
    return bytes.subarray(at, at + bytes.readUInt32BE(at));
  };
  const [frames, perSec] = picture.r_frame_rate.split('/').map(Number);
  const { video, audio } = samplesOf(path);
  return {
    width: Number(picture.width),
    height: Number(picture.height),
    video: { samples: video, stsd: stsdAfter('vide'), sampleSec: perSec / frames },
    audio: sound && {
      samples: audio,
      stsd: stsdAfter('soun'),
      sampleSec: 1024 / Number(sound.sample_rate),
    },
  };
}
