import { isIPv6 } from 'node:net';
import { constants, networkInterfaces } from 'node:os';

export function parseHost(text: string): string {
  if (!text.trim())
    throw new Error('--host takes an address of this computer, or 0.0.0.0 for all.');
  return text.trim();
}

export function listenFailure(error: NodeJS.ErrnoException, host: string, port: number): Error {
  return new Error(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is taken. Stop what is using it, or choose another with --port.`
      : `Cannot listen on ${host}, port ${port}: ${error.message}`,
  );
}

/** The addresses to type into the app, the one most likely to be a home network's first. */
export function urlsOf(host: string, port: number): string[] {
  const rank = (address: string): number =>
    Number(address.startsWith('127.')) - Number(address.startsWith('192.168.'));
  const hosts = ['0.0.0.0', '::'].includes(host)
    ? Object.values(networkInterfaces())
        .flatMap((addresses = []) => addresses.filter(({ family }) => family === 'IPv4'))
        .map(({ address }) => address)
        .sort((a, b) => rank(a) - rank(b))
    : [host];
  return hosts.map((name) => `http://${isIPv6(name) ? `[${name}]` : name}:${port}`);
}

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

/**
 * Shows the progress of `work` on standard error, a line a step. A terminal's line has the step's
 * latest detail. A log gets it once the step is done, so a map that cannot be read leaves only its error.
 */
export async function withProgress<T>(
  work: (show: (step: string, detail?: string) => void) => Promise<T>,
): Promise<T> {
  const out = process.stderr;
  let current: string | null = null;
  const write = (text: string): void => {
    if (!out.isTTY) return void out.write(text);
    out.cursorTo(0);
    out.write(text.slice(0, (out.columns || 80) - 1));
    out.clearLine(1);
  };
  const endLine = (): void => {
    if (!current) return;
    write(`${current}…`);
    out.write('\n');
    current = null;
  };
  try {
    const result = await work((step, detail = '') => {
      if (step !== current) endLine();
      current = step;
      if (out.isTTY) write(`${step}… ${detail}`);
    });
    endLine();
    return result;
  } finally {
    if (out.isTTY) endLine();
  }
}
