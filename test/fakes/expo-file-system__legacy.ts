import { fakeDisk } from './expo-file-system';

export const getFreeDiskStorageAsync = async () => fakeDisk.freeBytes;
