import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import type { Ffmpeg } from '@/device/ffmpeg/ffmpeg.types';

import { ffmpegPath, ffprobePath } from '../lib/ffmpeg';

const SCRIPT_OPTION = '-filter_complex_script';

let scriptOption: string | undefined;

/** Recent versions have dropped the phone's name for the option that reads a graph from a file. */
function spelledHere(arg: string): string {
  if (arg !== SCRIPT_OPTION) return arg;
  scriptOption ??= execFileSync(ffmpegPath(), ['-hide_banner', '-h', 'long']).includes(arg)
    ? arg
    : '-/filter_complex';
  return scriptOption;
}

/** FFmpeg's own programs, in place of the phone's library. */
export const desktopFfmpeg: Ffmpeg = {
  async run(args, { signal, onProgress }) {
    const child = spawn(ffmpegPath(), ['-progress', 'pipe:1', ...args.map(spelledHere)]);
    const stop = (): void => void child.kill('SIGKILL');
    signal.addEventListener('abort', stop);
    createInterface(child.stdout).on('line', (line) => {
      const micros = /^out_time_us=(\d+)$/.exec(line)?.[1];
      if (micros) onProgress(Number(micros) / 1e6);
    });
    try {
      const [output, [code]] = await Promise.all([text(child.stderr), once(child, 'close')]);
      return { ok: code === 0, output };
    } finally {
      signal.removeEventListener('abort', stop);
    }
  },

  async probe(args) {
    const child = spawn(ffprobePath(), args, { stdio: ['ignore', 'pipe', 'inherit'] });
    const [output, [code]] = await Promise.all([text(child.stdout), once(child, 'close')]);
    return { ok: code === 0, output };
  },
};
