import { mkdirSync, mkdtempSync, renameSync, rmSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Refuses an input that is missing, and an output that is a folder or the input itself. */
export function checkPaths(inputPath: string, outPath: string): void {
  const [input, out] = [inputPath, outPath].map((path) =>
    statSync(path, { throwIfNoEntry: false }),
  );
  if (!input?.isFile()) throw new Error(`there is no file ${inputPath}`);
  if (out && !out.isFile()) throw new Error(`${outPath} is not a file`);
  if (out?.ino === input.ino && out.dev === input.dev)
    throw new Error(`${outPath} is the video itself, which is never changed; name another file`);
}

/** Aborts when the command is interrupted, which then has time to clear up. */
export function stopSignal(): AbortSignal {
  const stopper = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopper.abort());
  return stopper.signal;
}

/**
 * Makes `outPath` appear whole or not at all. `make` works in a folder beside it, stops at the
 * signal, and gives the path of its result.
 */
export async function writeWhole(
  outPath: string,
  make: (folder: string, signal: AbortSignal) => Promise<string>,
): Promise<void> {
  mkdirSync(dirname(outPath), { recursive: true });
  const folder = mkdtempSync(join(dirname(outPath), '.unfinished-'));
  try {
    renameSync(await make(folder, stopSignal()), outPath);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
