import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import type { Alarm } from '@/utils/notices';
import { clamp } from '@/utils/numbers';

import { ROOT } from '../lib/paths';

const RATE_HZ = 16_000;
const FADE_SEC = 0.008;

type Note = { hz: number; sec: number; restSec: number };

/** High enough for a phone's speaker to carry over road noise, and unlike each other. */
const TUNES: Record<Alarm, Note[]> = {
  stopped: [
    { hz: 1319, sec: 0.18, restSec: 0.03 },
    { hz: 1047, sec: 0.18, restSec: 0.03 },
    { hz: 784, sec: 0.38, restSec: 0.02 },
  ],
  speeding: [
    { hz: 1760, sec: 0.13, restSec: 0.08 },
    { hz: 1760, sec: 0.13, restSec: 0.02 },
  ],
  impact: [1568, 1175, 1568, 1175, 1568, 1175].map((hz) => ({ hz, sec: 0.15, restSec: 0.02 })),
  protected: [
    { hz: 1047, sec: 0.1, restSec: 0.01 },
    { hz: 1568, sec: 0.26, restSec: 0.02 },
  ],
  warning: [
    { hz: 988, sec: 0.3, restSec: 0.14 },
    { hz: 988, sec: 0.3, restSec: 0.02 },
  ],
};

function samplesOf({ hz, sec, restSec }: Note): number[] {
  return Array.from({ length: Math.round((sec + restSec) * RATE_HZ) }, (_, index) => {
    const tSec = index / RATE_HZ;
    const loudness = clamp(Math.min(tSec / FADE_SEC, (sec - tSec) / (4 * FADE_SEC)), 0, 1);
    const phase = 2 * Math.PI * hz * tSec;
    return loudness * (0.75 * Math.sin(phase) + 0.2 * Math.sin(2 * phase));
  });
}

/** One channel of 16-bit PCM. */
function wavOf(samples: number[]): Buffer {
  const wav = Buffer.alloc(44 + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(RATE_HZ, 24);
  wav.writeUInt32LE(RATE_HZ * 2, 28);
  wav.writeUInt16LE(2, 32);
  wav.writeUInt16LE(16, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 32_767), 44 + index * 2));
  return wav;
}

export function writeTones(): void {
  for (const [alarm, notes] of Object.entries(TUNES)) {
    writeFileSync(resolve(ROOT, `assets/sounds/${alarm}.wav`), wavOf(notes.flatMap(samplesOf)));
  }
}
