import { create, type Font } from 'fontkit';
import { readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { runCommand } from '../lib/command';
import { ROOT } from '../lib/paths';

const SOURCE = resolve(ROOT, 'node_modules/@fontsource/inter');
const TARGET = resolve(ROOT, 'src/features/export');
const PRINTABLE_ASCII = Array.from({ length: 95 }, (_, code) => String.fromCharCode(32 + code));

/** Writes the stamp's glyphs from Inter SemiBold, with digits of equal width, and their licence. */
runCommand('trace-font', async () => {
  const font = create(readFileSync(resolve(SOURCE, 'files/inter-latin-600-normal.woff'))) as Font;
  const glyphs = [...PRINTABLE_ASCII, '–', '©', '’'].map((character) => {
    const [glyph] = font.layout(character, { tnum: /\d/.test(character) }).glyphs;
    return [character, { advance: glyph.advanceWidth, d: glyph.path.scale(1, -1).toSVG() }];
  });
  const traced = { unitsPerEm: font.unitsPerEm, glyphs: Object.fromEntries(glyphs) };
  writeFileSync(resolve(TARGET, 'stamp-font.json'), JSON.stringify(traced));
  writeFileSync(
    resolve(TARGET, 'stamp-font-licence.txt'),
    readFileSync(resolve(SOURCE, 'LICENSE')),
  );
});
