import { readFileSync } from 'node:fs';
import { basename, extname } from 'node:path';
import { fileURLToPath } from 'node:url';

import { beforeEachTest } from '#test/reset';

export const fakeAlbum = {};

beforeEachTest(() =>
  Object.assign(fakeAlbum, {
    /** 'unasked', 'granted' or 'denied'. */
    permission: 'unasked',
    /** What the driver answers when asked. */
    answer: 'granted',
    askedToRead: false,
    /** The message with which saving fails, if it does. */
    refusal: null,
    /** `{ name, bytes }` of each copy taken. */
    assets: [],
  }),
);

export async function requestPermissionsAsync(writeOnly = false) {
  fakeAlbum.askedToRead ||= !writeOnly;
  if (fakeAlbum.permission === 'unasked') fakeAlbum.permission = fakeAlbum.answer;
  const granted = fakeAlbum.permission === 'granted';
  return { granted, status: fakeAlbum.permission, canAskAgain: granted, expires: 'never' };
}

export class Asset {
  static async create(uri, album) {
    if (fakeAlbum.permission !== 'granted') throw new Error('Missing write permission');
    if (album) throw new Error('A named album needs full access');
    if (fakeAlbum.refusal) throw new Error(fakeAlbum.refusal);
    const path = fileURLToPath(uri);
    if (!extname(path)) throw new Error(`File '${basename(path)}' has no extension`);
    fakeAlbum.assets.push({ name: basename(path), bytes: readFileSync(path) });
    return new Asset();
  }
}
