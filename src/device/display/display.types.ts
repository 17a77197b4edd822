export type Display = {
  setAwake(awake: boolean): Promise<void>;
  /** To 0% brightness, and back to what it was. Calls may repeat and overlap. */
  setDimmed(dimmed: boolean): Promise<void>;
};
