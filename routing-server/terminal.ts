import { constants } from 'node:os';

export function parsePort(text: string): number {
  if (!/^\d+$/.test(text.trim()) || Number(text) > 65_535) {
    throw new Error(`--port takes a number from 0 to 65535, not "${text}".`);
  }
  return Number(text);
}

/** Without this, Ctrl+C ends the process without running the exit handlers that tidy up. */
export function exitOnSignals(): void {
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
}

export type ProgressLines = { show(step: string, detail?: string): void; end(): void };

/** A line a step on standard error. On a terminal, the line also shows the step's latest detail. */
export function createProgressLines(out: NodeJS.WriteStream = process.stderr): ProgressLines {
  let current: string | null = null;
  const rewrite = (text: string): void => {
    out.cursorTo(0);
    out.write(text.slice(0, (out.columns || 80) - 1));
    out.clearLine(1);
  };
  const end = (): void => {
    if (current && out.isTTY) {
      rewrite(`${current}…`);
      out.write('\n');
    }
    current = null;
  };
  return {
    end,
    show(step, detail = '') {
      if (step !== current) {
        end();
        current = step;
        if (!out.isTTY) out.write(`${step}…\n`);
      }
      if (out.isTTY) rewrite(`${step}… ${detail}`);
    },
  };
}
