import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { fakeDisk } from './expo-file-system';

export const getFreeDiskStorageAsync = async () => fakeDisk.freeBytes;

export const readDirectoryAsync = async (uri) => readdirSync(fileURLToPath(uri));
