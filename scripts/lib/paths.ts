import { resolve } from 'node:path';

export const ROOT = resolve(__dirname, '../..');

/** Builds and tools that commands make for themselves. Ignored by Git. */
export function cachePath(...parts: string[]): string {
  return resolve(ROOT, '.cache', ...parts);
}

/** Real drives, routes, maps and signs: other people's work, which may be absent. */
export function sharedData(...parts: string[]): string {
  return resolve(ROOT, '../shared/data', ...parts);
}

/** npm runs scripts in the project's root; a path that the user typed is relative to where they were. */
export function userPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
