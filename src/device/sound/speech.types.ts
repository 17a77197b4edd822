export type Speech = {
  /** Cuts off whatever is being said. Resolves when the text has been spoken or cut off. */
  say(text: string): Promise<void>;
  stop(): Promise<void>;
};
