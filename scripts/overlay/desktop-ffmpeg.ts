import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import type { Ffmpeg } from '@/device/ffmpeg.types';

import { ffmpegPath, ffprobePath } from '../lib/ffmpeg';

/** FFmpeg's own programs, in place of the phone's library. */
export const desktopFfmpeg: Ffmpeg = {
  async run(args, { signal, onProgress }) {
    const child = spawn(ffmpegPath(), ['-progress', 'pipe:1', ...args]);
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
