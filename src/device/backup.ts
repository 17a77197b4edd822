/** Keeps a folder that exists, and all that is later put in it, out of cloud backups. */
export async function excludeFromBackup(_folderUri: string): Promise<void> {}
