import type { Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Copies the videos that a page has recorded into `folder`. Returns their paths, oldest first. */
export async function copyRecordedVideos(page: Page, folder: string): Promise<string[]> {
  const videos = await page.evaluate(async () => {
    const media = await (await navigator.storage.getDirectory()).getDirectoryHandle('media');
    const found: [name: string, dataUrl: string][] = [];
    for await (const handle of (await media.getDirectoryHandle('clips')).values()) {
      const reader = new FileReader();
      reader.readAsDataURL(await (handle as FileSystemFileHandle).getFile());
      await new Promise((resolve) => reader.addEventListener('loadend', resolve));
      found.push([handle.name, String(reader.result)]);
    }
    return found;
  });
  for (const [name, dataUrl] of videos) {
    writeFileSync(join(folder, name), dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  }
  return videos.map(([name]) => join(folder, name)).sort();
}
