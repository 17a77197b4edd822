/** When the index outgrew the room kept for it, in runs of Android's muxer at 30 frames a second. */
const OVERFLOW_SEC = { sound: 265, silent: 665 };
const EXTENSION = 1.2;

/**
 * How many seconds of footage an unfinished Android file has room for. Once its index overflows,
 * the muxer extends the file by a fifth at a time and fills that room, so the size stays flat.
 */
export function reservedSec(footageSec: number, hasAudio: boolean): number {
  const overflowSec = hasAudio ? OVERFLOW_SEC.sound : OVERFLOW_SEC.silent;
  let roomSec = Math.min(footageSec, overflowSec);
  while (roomSec < footageSec) roomSec *= EXTENSION;
  return roomSec;
}
