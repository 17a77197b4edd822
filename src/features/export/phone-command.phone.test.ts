import { Platform } from 'react-native';

import { fakeFfmpeg } from '#test/fakes/ffmpeg-runner';
import { eastwardTrack } from '#test/tracks';
import { createExportKit } from '@/device/export/export-kit';
import { createStreetMap } from '@/features/regions/street-map';
import { timelineOf } from '@/features/timeline/lone-track';

import { filmedBy } from './loose-files';
import { makePlainVideo, makeStampedVideo, saveFrame } from './make-video';
import { loadReel } from './reel';
import { FfmpegRunner } from '../../../modules/ffmpeg-runner';

jest.mock('@/device/export/svg-stage', () => ({ drawOnStage: async () => 'iVBORw==' }));
jest.mock('@/utils/pacing', () => ({
  createPacer: () => ({ due: () => false }),
  paced: async (work) => jest.requireActual('@/utils/pacing').atOnce(work),
  yieldToEventLoop: async () => {},
}));

// What FFmpegKit's `min` build of FFmpeg 6.0 has, of all that the export might use. It is LGPL and
// links no text, SVG or H.264 library. Check the build before adding to these.
const FILTERS =
  'aformat anullsrc apad aresample asetpts atrim concat crop format fps hflip interleave loop null overlay ' +
  'pad scale setpts setsar settb split transpose vflip';
const OPTIONS =
  'ac auto_convert b:a b:v c c:a c:v copyts display_rotation enc_time_base:v f filter_complex ' +
  'filter_complex_script fps_mode frames:v g hash i map metadata noaccurate_seek nostdin ' +
  'pattern_type pix_fmt q:v raw_packet_size safe ss t tag:v update v y';
const ENCODERS = {
  ios: ['h264_videotoolbox'],
  android: ['h264_mediacodec', 'hevc_mediacodec', 'mpeg4'],
};

const valuesOf = (args, option) => args.filter((_, index) => args[index - 1] === option);
const outside = (allowed, used) => used.filter((name) => !allowed.split(' ').includes(name));

test.each([0, 90, 180, 270])(
  "at %i°, every command needs only what the phone's build has",
  async (rotationDeg) => {
    jest
      .spyOn(FfmpegRunner, 'run')
      .mockImplementation(async (args) => (fakeFfmpeg.runs.push(args), { ok: false, output: '' }));
    const graphs = [];
    const files = {
      write: async (path, text) => void (path.endsWith('graph.txt') && graphs.push(text)),
    };
    const kit = createExportKit(files);
    const videoOf = (audioCodec) => ({
      ...{ pictureSec: 5, startSec: 0, width: 1920, height: 1080, pixelAspect: 1, bitsPerSec: 8e6 },
      ...{
        rotationDeg,
        mirrored: rotationDeg === 90,
        framesPerSec: 30,
        videoCodec: 'h264',
        audioCodec,
      },
      coding: { picture: '', sound: audioCodec },
    });
    const clips = ['a', 'b'].map((name) => ({ filePath: `${name}.mov`, durationSec: 5 }));
    const timeline = filmedBy(timelineOf(eastwardTrack(10)), clips, {
      startedAt: '2027-01-04T08:00:00Z',
      utcOffsetMin: 0,
    });
    const facts = async (path) => videoOf(path === 'a.mov' ? 'aac' : null);
    const reel = await loadReel({ facts, keyFrameSec: async () => 1 }, timeline.trip, {
      fromSec: 1.5,
      toSec: 8,
    });
    reel.parts[1].gap = { text: 'Break of 10:00: a phone call' };
    const order = {
      folder: 'exports',
      outPath: 'exports/result.mp4',
      signal: new AbortController().signal,
    };
    const subject = { timeline, units: 'kmh', streets: createStreetMap([]) };

    await expect(
      makeStampedVideo({ kit, files }, reel, { ...order, subject, quality: 'small' }),
    ).rejects.toThrow('could not be encoded');
    const stamping = fakeFfmpeg.runs.flat();
    expect(valuesOf(stamping, '-c:v')).toEqual(ENCODERS[Platform.OS]);
    expect(valuesOf(stamping, '-pix_fmt')).toEqual(
      Platform.OS === 'android' ? ['nv12', 'nv12'] : [],
    );
    expect(valuesOf(stamping, '-tag:v')).toEqual(Platform.OS === 'android' ? ['hvc1'] : []);

    await expect(makePlainVideo({ kit, files }, reel, order)).rejects.toThrow('(copy: ');
    await expect(saveFrame(kit, reel.parts[0], { ...order, tSec: 2 })).rejects.toThrow();
    await expect(kit.sha256('a.mov', 'exports', order.signal)).rejects.toThrow();
    const args = fakeFfmpeg.runs.flat();
    const filters = [...graphs, ...valuesOf(args, '-filter_complex')]
      .join(';')
      .replace(/'[^']*'|\[[^\]]*\]|\s/g, '')
      .split(/[,;]/)
      .map((filter) => filter.split('=')[0]);
    const options = args.filter((arg) => /^-[a-z]/.test(arg)).map((arg) => arg.slice(1));

    expect(filters).toEqual(expect.arrayContaining(['overlay', 'interleave', 'fps']));
    expect(outside(FILTERS, filters)).toEqual([]);
    expect(outside(OPTIONS, options)).toEqual([]);
    expect(outside('concat data hash image2 mp4', valuesOf(args, '-f'))).toEqual([]);
    expect(outside('copy aac', valuesOf(args, '-c:a'))).toEqual([]);
  },
);
