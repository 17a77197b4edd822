import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { readSignsAsync, type SignReading } from '@/device/signs/sign-pipeline';

import { readJpeg, toFrame } from './frames';
import { loadSignModels } from './node-models';

export type Readings = Record<string, SignReading[]>;

/** Hidden files are left out: macOS puts a `._name.jpg` that is no picture beside each copy. */
const JPEG_NAME = /^[^.].*\.jpe?g$/i;

/** The limit signs in each JPEG of a folder, by file name. */
export async function readFolder(folder: string): Promise<Readings> {
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`${folder} is not a folder`);
  }
  const names = readdirSync(folder).filter((name) => JPEG_NAME.test(name));
  if (!names.length) throw new Error(`${folder} holds no .jpg or .jpeg file`);

  const models = await loadSignModels();
  const readings: Readings = {};
  for (const name of names.sort()) {
    readings[name] = await readSignsAsync(toFrame(await readJpeg(join(folder, name))), models);
  }
  return readings;
}
