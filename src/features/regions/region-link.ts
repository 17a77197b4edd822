import { readServerAddress, type ServerAddress } from '@/features/routing/server-address';

/** Where the `region` command serves its file. */
export const SERVED_PATH = '/region.zip';

/** Opens the app, which asks before it downloads from `address`. */
export function regionLink(address: string): string {
  return `dashcam://regions?address=${encodeURIComponent(address)}`;
}

/** A file's address as people type it. A computer's alone means the file that it serves. */
export function readRegionAddress(typed: string): ServerAddress {
  const address = readServerAddress(typed);
  if (address.url === undefined) return address;
  if (!address.url) return { problem: 'Enter the address that the computer shows.' };
  return { url: new URL(address.url).pathname === '/' ? address.url + SERVED_PATH : address.url };
}
