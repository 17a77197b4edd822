/** Where exports go: the phone's photo album, or the browser's downloads. */
export type Album = {
  /** As in "Saved to …". */
  name: string;
  /** Asks to add only, if the system still may. */
  requestAccess(): Promise<boolean>;
  /** Copies the file. A phone's album keeps the file's own name. */
  save(uri: string, fileName: string): Promise<void>;
  /** Offers a ZIP file in the system's share sheet. The chosen app may read it long afterwards. */
  share(uri: string, fileName: string): Promise<void>;
};
