import type { Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Copies every file below one of a page's media folders into `folder`. Returns their paths, sorted. */
export async function copyMedia(
  page: Page,
  mediaFolder: string,
  folder: string,
): Promise<string[]> {
  const files = await page.evaluate(async (name) => {
    const media = await (await navigator.storage.getDirectory()).getDirectoryHandle('media');
    const found: [name: string, dataUrl: string][] = [];
    const folders = [await media.getDirectoryHandle(name)];
    for (const each of folders) {
      for await (const handle of each.values()) {
        if (handle.kind === 'directory') {
          folders.push(handle as FileSystemDirectoryHandle);
          continue;
        }
        const reader = new FileReader();
        reader.readAsDataURL(await (handle as FileSystemFileHandle).getFile());
        await new Promise((resolve) => reader.addEventListener('loadend', resolve));
        found.push([handle.name, String(reader.result)]);
      }
    }
    return found;
  }, mediaFolder);
  for (const [name, dataUrl] of files) {
    writeFileSync(join(folder, name), dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  }
  return files.map(([name]) => join(folder, name)).sort();
}

/** The videos that a page has recorded, oldest first. */
export async function copyRecordedVideos(page: Page, folder: string): Promise<string[]> {
  return (await copyMedia(page, 'clips', folder)).filter((path) => path.endsWith('.mp4'));
}
