import type { Album } from './album.types';

/** By then the browser has begun the download, and holds the data itself. */
const RELEASE_MS = 60_000;

async function download(uri: string, fileName: string): Promise<void> {
  // A copy, as the app may remove its file before the browser has read it.
  const { body } = await fetch(uri);
  const href = URL.createObjectURL(
    await new Response(body?.pipeThrough(new TransformStream())).blob(),
  );
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), RELEASE_MS);
}

export const album: Album = {
  name: 'Downloads',
  requestAccess: async () => true,
  save: download,
  share: download,
};
