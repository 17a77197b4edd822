import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { listZip, unzipEntry } from '@/device/files/archives';
import { fileAt, nativePath } from '@/device/files/files';
import { driverOver } from '@/device/files/sqlite-driver';

import type { RegionDevice } from './region-device.types';
import { RouteEngine } from '../../../modules/route-engine';

export const regionDevice: RegionDevice = {
  nativePath,
  engine: RouteEngine,

  async pick() {
    // Any type, as Android's providers give a zip several.
    const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (!result) return null;
    return {
      bytes: result.size ?? 0,
      // iOS hands over a temporary copy, and Android the driver's own file.
      saveAs: (path) => result[Platform.OS === 'ios' ? 'move' : 'copy'](fileAt(path)),
    };
  },

  async download(url, path, { signal, onProgress }) {
    await File.downloadFileAsync(url, fileAt(path), {
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
    });
  },

  listZip,
  unzip: unzipEntry,

  // It holds the JS thread, but no import runs beside a recording. The library's async way reads
  // the whole file into memory on iOS.
  md5: async (path) => fileAt(path).md5 ?? '',

  async openDatabase(path) {
    const { name, parentDirectory } = fileAt(path);
    // Left on, the option makes closing after a full-text search crash the app.
    const options = { finalizeUnusedStatementsBeforeClosing: false, useNewConnection: true };
    const connection = await openDatabaseAsync(name, options, parentDirectory.uri);
    return { query: driverOver(connection).query, close: () => connection.closeAsync() };
  },
};
