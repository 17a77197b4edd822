import { RESOLUTIONS, VIDEO_FORMATS } from '@/constants/video';
import { changeClip } from '@/db/clip-writes';
import { deleteClipRow } from '@/db/clips';
import { moveToRecoveredClip } from '@/db/recovery';
import type { Clip, NewClip } from '@/db/schema';
import type { Core } from '@/features/core';

import { inspectFootage } from './inspect-footage';
import { dropOriginalSoon, repairClip, type RepairNeeds, type RepairOutcome } from './repair-clip';

export type RescueNeeds = RepairNeeds & Pick<Core, 'newId'>;

/** `recovered`: the clip did not play before, or was not listed, and now is. */
export type Rescue = { recovered: boolean; repair: RepairOutcome };

/** The setting that is nearest to what the file holds, and whether it has sound. */
async function probeFormat({ footage }: RescueNeeds, clip: Clip): Promise<Partial<NewClip>> {
  const { longPx, hasAudio } = await footage.format(clip.filePath);
  const distances = RESOLUTIONS.map((name) => Math.abs(VIDEO_FORMATS[name].longPx - longPx));
  return { resolution: RESOLUTIONS[distances.indexOf(Math.min(...distances))], hasAudio };
}

/** True when a corrupt clip's footage has become a saved, protected clip. */
async function storeFootage(
  needs: RescueNeeds,
  clip: Clip,
  repair: RepairOutcome,
): Promise<boolean> {
  const { database, newId } = needs;
  const isCorrupt = clip.state === 'corrupt';
  const isRepaired = repair.kind === 'repaired';
  const { durationSec } = isRepaired ? repair : clip;
  const { plays, facts, fault } = await inspectFootage(needs, { ...clip, durationSec });
  let change: Partial<NewClip> = { sizeBytes: facts.sizeBytes, pending: false };
  if (plays || isRepaired) {
    change = {
      ...change,
      ...facts,
      ...(isCorrupt && { state: 'saved', protected: true, recovered: true }),
      ...(isRepaired && { estimatedFromSec: repair.estimatedFromSec }),
      awaitsRepair: !isRepaired && repair.kind !== 'unneeded',
    };
    // A video that had no row is marked as recovered from the start, and has no corrupt clip to leave.
    if (isCorrupt && !clip.recovered)
      return moveToRecoveredClip(database, clip.id, { ...change, id: newId() });
    if (isCorrupt && !fault) Object.assign(change, await probeFormat(needs, clip));
  }
  const stored = await changeClip(database.db, clip.id, change);
  database.changes.emit('clips');
  return stored && change.state === 'saved';
}

/**
 * Repairs a cut-off clip's file and stores what it then holds. What plays is listed even when the
 * repair has to wait; a file that does not play is kept under its corrupt row.
 */
export async function rescueClip(needs: RescueNeeds, clip: Clip): Promise<Rescue> {
  const { database, files } = needs;
  const unneeded: Rescue = { recovered: false, repair: { kind: 'unneeded' } };
  const isEmpty = !(await files.size(clip.filePath));
  if (isEmpty && clip.pending) {
    // The take was prepared and never began.
    await files.remove(clip.filePath);
    await deleteClipRow(database, clip.id);
    return unneeded;
  }
  const repair = isEmpty ? unneeded.repair : await repairClip(needs, clip);
  if (clip.state === 'saved' && repair.kind !== 'repaired') {
    if (repair.kind === 'unneeded') await changeClip(database.db, clip.id, { awaitsRepair: false });
    return { recovered: false, repair };
  }
  const recovered = await storeFootage(needs, clip, repair);
  if (repair.kind === 'repaired') dropOriginalSoon(needs, clip.filePath);
  return { recovered, repair };
}
