import { Platform } from 'react-native';

import { eastwardTrack } from '#test/tracks';
import { overlayKit } from '@/device/overlay/overlay-kit';
import { timelineOf } from '@/features/timeline/lone-track';

import { renderOverlay } from './render-overlay';

// What FFmpegKit's `min` build of FFmpeg 6.0 has, of all that the export might use. It is LGPL and
// links no text, SVG or H.264 library. Check the build before adding to these.
const FILTERS = 'crop format hflip loop overlay scale setpts settb transpose vflip';
const OPTIONS =
  'b:v c:a c:v display_rotation enc_time_base:v f filter_complex_script fps_mode g i map ' +
  'metadata nostdin pattern_type pix_fmt q:v tag:v v y';
const ENCODERS = {
  ios: ['h264_videotoolbox'],
  android: ['h264_mediacodec', 'hevc_mediacodec', 'mpeg4'],
};

/** The arguments for each of the phone's encoders, when all of them fail, and the last graph. */
async function commandsFor(video) {
  const commands = [];
  let graph;
  const tools = {
    ...overlayKit,
    toPng: async () => new Uint8Array(1),
    async write(path, bytes) {
      if (path.endsWith('.txt')) graph = Buffer.from(bytes).toString();
    },
    ffmpeg: { run: async (args) => (commands.push(args), { ok: false, output: '' }) },
  };
  const timeline = timelineOf(eastwardTrack(5));
  const rendering = renderOverlay(tools, {
    subject: { startedAt: '2027-01-04T08:00:00Z', utcOffsetMin: 0, units: 'kmh', timeline },
    videoPath: '/clip.mov',
    video: { durationSec: 5, width: 1920, height: 1080, bitsPerSec: 8e6, ...video },
    folder: 'exports',
    fileName: 'result.mp4',
    signal: new AbortController().signal,
  });
  await expect(rendering).rejects.toThrow('could not be encoded');
  return { commands, graph };
}

const valuesOf = (args, option) => args.filter((_, index) => args[index - 1] === option);
const outside = (allowed, used) => used.filter((name) => !allowed.split(' ').includes(name));

test.each([
  [0, null],
  [90, 'aac'],
  [180, 'pcm_s16le'],
  [270, 'aac'],
])(
  "the command at %i° with sound %s needs only what the phone's build has",
  async (rotationDeg, audioCodec) => {
    const { commands, graph } = await commandsFor({ rotationDeg, audioCodec });
    const args = commands.flat();
    const filters = graph
      .replace(/'[^']*'|\[[^\]]*\]|\s/g, '')
      .split(/[,;]/)
      .map((filter) => filter.split('=')[0]);
    const options = args.filter((arg) => arg.startsWith('-')).map((arg) => arg.slice(1));
    const inputTypes = valuesOf(args, '-i').map((path) => path.split('.').at(-1));

    expect(filters).toContain('overlay');
    expect(outside(FILTERS, filters)).toEqual([]);
    expect(outside(OPTIONS, options)).toEqual([]);
    expect(outside('image2 mp4', valuesOf(args, '-f'))).toEqual([]);
    expect(outside('mov png pam', inputTypes)).toEqual([]);
    expect(outside('copy aac', valuesOf(args, '-c:a'))).toEqual([]);
    expect(valuesOf(args, '-c:v')).toEqual(ENCODERS[Platform.OS]);
    expect(valuesOf(args, '-pix_fmt')).toEqual(Platform.OS === 'android' ? ['nv12', 'nv12'] : []);
    expect(valuesOf(args, '-tag:v')).toEqual(Platform.OS === 'android' ? ['hvc1'] : []);
  },
);
