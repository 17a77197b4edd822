import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';

import { fakePhone } from '#test/fake-phone';
import { fakeDisk } from '#test/fakes/expo-file-system';
import { fakeFfmpeg } from '#test/fakes/ffmpeg-runner';
import { createFootageReader } from '@/device/footage/footage';

import { nativePath, openMediaFiles } from './files';
import { claimDatabaseHome } from './sqlite-home';

const rethrow = (error) => Promise.reject(error);

test('on iOS, the media and the database are kept out of backups', async () => {
  await openMediaFiles(rethrow);
  await claimDatabaseHome(rethrow);
  const folders = fakePhone.excludedFromBackup.map((uri) =>
    fileURLToPath(uri).replace(fakeDisk.root, ''),
  );
  expect(folders).toEqual(Platform.OS === 'ios' ? ['/Documents/media/', '/Documents/SQLite/'] : []);
});

test('files are written, listed, measured and removed by relative path', async () => {
  const files = await openMediaFiles(rethrow);
  await files.write('snapshots/a/one two.jpg', new Uint8Array(3));
  expect(nativePath('snapshots/a/one two.jpg')).toBe(fakeDisk.media('snapshots/a/one two.jpg'));
  expect([await files.list('snapshots/a'), await files.size('snapshots/a/one two.jpg')]).toEqual([
    ['one two.jpg'],
    3,
  ]);

  await files.remove('snapshots/a');
  await files.remove('snapshots/a');
  expect([await files.list('snapshots/a'), await files.size('snapshots/a/one two.jpg')]).toEqual([
    [],
    null,
  ]);
  await expect(files.uri('snapshots/a/one two.jpg')).rejects.toThrow('is missing');
});

test('footage is read without a player, and its thumbnail leaves the cache', async () => {
  const files = await openMediaFiles(rethrow);
  const footage = createFootageReader(files);
  await files.write('clips/a.mov', new Uint8Array(3));
  await footage.writeThumbnail('clips/a.mov', 'thumbnails/a.jpg');
  await footage.writeThumbnail('clips/a.mov', 'thumbnails/a.jpg');
  expect([await footage.durationSec('clips/a.mov'), await files.list('thumbnails')]).toEqual([
    60,
    ['a.jpg'],
  ]);
  expect(readdirSync(`${fakeDisk.root}/Caches`)).toEqual([]);

  fakeFfmpeg.durationSec = () => null;
  await expect(footage.durationSec('clips/a.mov')).rejects.toThrow();
  await expect(footage.writeThumbnail('clips/a.mov', 'thumbnails/a.jpg')).rejects.toThrow();
});
