import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ffmpeg, ffprobe } from '#test/video';

import { formatOf, isFragmented, remux } from './remux';
import { samplesOf } from '../../../scripts/recover/encoded';

const folder = mkdtempSync(join(tmpdir(), 'remux-'));
afterAll(() => rmSync(folder, { recursive: true }));
const [path, outPath] = ['recorded.mp4', 'out.mp4'].map((name) => join(folder, name));

/** A file in memory, written at any place as the browser's are. */
function target() {
  const bytes = Buffer.alloc(1e6);
  let size = 0;
  function write({ data, position }) {
    bytes.set(data, position);
    size = Math.max(size, position + data.length);
  }
  return {
    stream: new WritableStream({ write }),
    read: async () => new Blob([bytes.subarray(0, size)]),
  };
}

beforeAll(() => {
  const input = ['-stream_loop', '1', '-i', 'test/videos/hevc.mp4'];
  const format = ['-c:v', 'libopenh264', '-g', '15', '-c:a', 'libopus'];
  ffmpeg(...input, ...format, '-movflags', 'frag_keyframe+empty_moov+default_base_moof', path);
});

test.each(['a frame', 'an index'])(
  'a recording cut within %s becomes a finished file',
  async (where) => {
    const bytes = readFileSync(path);
    const { video } = samplesOf(path);
    const [cutAt, frames] =
      where === 'a frame'
        ? [video[100].data.byteOffset + 5, 100]
        : [bytes.indexOf('moof', video[100].data.byteOffset) + 60, 105];
    const cut = new Blob([bytes.subarray(0, cutAt)]);
    expect([await isFragmented(cut), await formatOf(cut)]).toEqual([
      true,
      { longPx: 128, hasAudio: true },
    ]);

    const out = target();
    expect(await remux(cut, out)).toBeCloseTo(frames / 30, 0);
    const result = await out.read();
    expect(await isFragmented(result)).toBe(false);
    writeFileSync(outPath, Buffer.from(await result.arrayBuffer()));
    const dataOf = (samples) => samples.map(({ data }) => data.toString('base64'));
    expect(dataOf(samplesOf(outPath).video)).toEqual(dataOf(video.slice(0, frames)));
    expect(Number(ffprobe(outPath, '-show_format').format.duration)).toBeCloseTo(frames / 30, 0);
  },
);

test('a recording without a whole frame is refused', async () => {
  const opening = readFileSync(path).subarray(0, samplesOf(path).video[0].data.byteOffset + 5);
  await expect(remux(new Blob([opening]), target())).rejects.toThrow('no whole frame');
  await expect(isFragmented(new Blob(['no video']))).rejects.toThrow('no video');
});
