import { create, type Font, type PathCommand } from 'fontkit';
import { readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { runCommand } from '../lib/command';
import { ROOT } from '../lib/paths';

const SOURCE = resolve(ROOT, 'node_modules/@fontsource/inter');
const TARGET = resolve(ROOT, 'src/features/export');
const CHARACTERS = '0123456789 :+-–/CGNPSTUhkmop';
const STEPS_PER_CURVE = 5;

/** Closed polygons, each as x, y, x, y… A TrueType outline has no cubic curves. */
function flatten(commands: PathCommand[]): number[][] {
  const outlines: number[][] = [];
  for (const { command, args } of commands) {
    if (command === 'moveTo') outlines.push([]);
    const outline = outlines[outlines.length - 1];
    if (command !== 'quadraticCurveTo') {
      outline.push(...args);
      continue;
    }
    const start = outline.slice(-2);
    for (let step = 1; step <= STEPS_PER_CURVE; step++) {
      const u = step / STEPS_PER_CURVE;
      const along = (axis: number): number =>
        (1 - u) ** 2 * start[axis] + 2 * u * (1 - u) * args[axis] + u ** 2 * args[axis + 2];
      outline.push(along(0), along(1));
    }
  }
  return outlines.map((outline) => outline.map(Math.round));
}

/** Writes the stamp's glyphs from Inter SemiBold, with digits of equal width, and their licence. */
runCommand('trace-font', async () => {
  const font = create(readFileSync(resolve(SOURCE, 'files/inter-latin-600-normal.woff'))) as Font;
  const glyphs = Array.from(CHARACTERS, (character) => {
    const [glyph] = font.layout(character, { tnum: /\d/.test(character) }).glyphs;
    return [character, { advance: glyph.advanceWidth, outlines: flatten(glyph.path.commands) }];
  });
  const traced = { unitsPerEm: font.unitsPerEm, glyphs: Object.fromEntries(glyphs) };
  writeFileSync(resolve(TARGET, 'stamp-font.json'), JSON.stringify(traced));
  writeFileSync(
    resolve(TARGET, 'stamp-font-licence.txt'),
    readFileSync(resolve(SOURCE, 'LICENSE')),
  );
});
