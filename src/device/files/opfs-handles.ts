const MEDIA_FOLDER = 'media';

/** The browser's private file system, below the media folder. */
export async function folderHandle(
  names: string[],
  create = false,
): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of [MEDIA_FOLDER, ...names])
    folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

export async function fileHandle(path: string, create = false): Promise<FileSystemFileHandle> {
  const names = path.split('/');
  return (await folderHandle(names.slice(0, -1), create)).getFileHandle(names[names.length - 1], {
    create,
  });
}
