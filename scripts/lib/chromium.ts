import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** A browser that records and plays H.264, which Playwright's own build does not. */
export function chromiumPath(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found =
    process.env.CHROMIUM_PATH ?? [...onPath, MAC_CHROME].find((path) => existsSync(path));
  if (!found) {
    throw new Error(
      'Chromium is missing. Install it with "sudo apt-get install chromium", or set CHROMIUM_PATH.',
    );
  }
  return found;
}

/** Playwright adds these, and each hides something that a user would meet. */
const KINDER_THAN_A_BROWSER = [
  '--disable-background-timer-throttling',
  '--disable-backgrounding-occluded-windows',
  '--disable-renderer-backgrounding',
  '--disable-back-forward-cache',
  '--disable-ipc-flooding-protection',
  '--disable-popup-blocking',
  '--hide-scrollbars',
];

/** The webcam is a test pattern, or the Y4M or MJPEG file given. */
export function chromiumOptions(webcamFile?: string): LaunchOptions & { args: string[] } {
  return {
    executablePath: chromiumPath(),
    ignoreDefaultArgs: KINDER_THAN_A_BROWSER,
    args: [
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      ...(webcamFile ? [`--use-file-for-fake-video-capture=${webcamFile}`] : []),
    ],
  };
}

/** Granting some permissions denies all the others, so motion and the wake lock are named too. */
export const PERMISSIONS = [
  'camera',
  'microphone',
  'geolocation',
  'accelerometer',
  'screen-wake-lock',
];
