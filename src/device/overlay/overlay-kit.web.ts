import type { OverlayKit } from './overlay-kit.types';

/** The browser has no FFmpeg. */
export const overlayKit: OverlayKit | null = null;
