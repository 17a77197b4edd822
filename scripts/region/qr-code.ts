import { toQR } from 'toqr';

const QUIET_MODULES = 4;
/** Black on white whatever the terminal's colours, as some cameras read no inverted code. */
const [INK, PLAIN] = ['\x1b[30;107m', '\x1b[0m'];

/** A QR code for a terminal, two rows of modules to a line. */
export function qrCodeText(text: string): string {
  const modules = toQR(text);
  const side = Math.sqrt(modules.length);
  const at = (x: number, y: number): number => (x >= 0 && x < side && modules[y * side + x]) || 0;
  const lines: string[] = [];
  for (let y = -QUIET_MODULES; y < side + QUIET_MODULES; y += 2) {
    let line = '';
    for (let x = -QUIET_MODULES; x < side + QUIET_MODULES; x++) {
      line += ' ▀▄█'[at(x, y) + 2 * at(x, y + 1)];
    }
    lines.push(INK + line + PLAIN);
  }
  return lines.join('\n');
}
