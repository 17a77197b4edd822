import { clipsMarkedForDeletion } from '@/db/clips';
import type { OpenDatabase } from '@/db/database';
import { clipsToRescue, markOpenClipsCorrupt } from '@/db/recovery';
import { bytesText, countText } from '@/utils/format';
import { failureMessage, type Notice, type Notices } from '@/utils/notices';
import { coalesce } from '@/utils/serial-queue';

import { finishDeletion } from './library';
import { settleEarlierRepairs } from './repair-clip';
import { type Rescue, rescueClip, type RescueNeeds } from './rescue-clip';
import { matchClipsToFiles, restoreAfterDamage } from './restore-clips';
import { writeSidecars } from './sidecars';

const RETRY_SEC = 60;
const OPEN_HISTORY: Notice['action'] = { label: 'Open History', href: '/history' };

type Needs = RescueNeeds & { database: OpenDatabase };

const reportTo =
  (notices: Notices) =>
  (error: unknown): void =>
    notices.post({
      id: 'recovery-fault',
      ...failureMessage('Some clips could not be checked; the next launch tries again', error),
    });

/** The footage is called safe only when all of it is back. */
function tellRescued(notices: Notices, rescues: Rescue[]): void {
  const isWhole = ({ repair }: Rescue): boolean => ['repaired', 'unneeded'].includes(repair.kind);
  const whole = rescues.filter((each) => each.recovered && isWhole(each)).length;
  if (whole > 0) {
    notices.post({
      id: 'recovered',
      tone: 'success',
      text: `Recording was cut off, but the footage is safe: ${countText(whole, 'clip')} recovered and protected in History.`,
      action: OPEN_HISTORY,
    });
  }
  for (const { recovered, repair } of rescues) {
    if (!recovered || repair.kind !== 'failed') continue;
    notices.post({
      id: 'repair-failed',
      tone: 'warning',
      text: 'Recording was cut off. The clip is protected, but its end could not be repaired and may be missing. The next launch tries again.',
      cause: repair.cause,
      action: OPEN_HISTORY,
    });
  }
}

/** Rescues the cut-off clips, or those of them at `videos`. Those that lack room are tried again. */
async function rescueClips(needs: RescueNeeds, videos?: string[]): Promise<void> {
  const { clock, database, notices } = needs;
  const report = reportTo(notices);
  const rescues: Rescue[] = [];
  const waiting: string[] = [];
  let missingBytes = 0;
  for (const clip of await clipsToRescue(database)) {
    if (videos && !videos.includes(clip.filePath)) continue;
    const rescue = await rescueClip(needs, clip).catch(report);
    if (!rescue) continue;
    // The driver was told that this one waits, and so is told how it ended.
    const wasAwaited = videos !== undefined && clip.state === 'saved';
    rescues.push({ ...rescue, recovered: rescue.recovered || wasAwaited });
    if (rescue.repair.kind !== 'noRoom') continue;
    waiting.push(clip.filePath);
    missingBytes = Math.max(missingBytes, rescue.repair.missingBytes);
  }
  tellRescued(notices, rescues);

  if (waiting.length === 0) return notices.withdraw('repair-room');
  clock.after(RETRY_SEC, () => rescueClips(needs, waiting).catch(report));
  if (videos) return;
  notices.post({
    id: 'repair-room',
    tone: 'warning',
    text: `Recording was cut off. The clip is kept, but its end shows only after a repair. Free ${bytesText(missingBytes)} and it is repaired by itself.`,
    action: OPEN_HISTORY,
  });
}

/** Keeps the sidecars current from now on, and restores from them whenever the database is replaced. */
async function reconcileWithFiles(needs: Needs): Promise<void> {
  const { database, notices } = needs;
  const report = reportTo(notices);
  await database.restoreWith((fresh, cause) =>
    restoreAfterDamage({ ...needs, database: fresh }, cause).catch(report),
  );
  await matchClipsToFiles(needs).catch(report);
  const write = coalesce(() => writeSidecars(needs));
  database.changes.subscribe((subject) => subject === 'clips' && write());
  await markOpenClipsCorrupt(database).catch(report);
  void write();
}

async function finishEarlierWork(needs: RescueNeeds): Promise<void> {
  const report = reportTo(needs.notices);
  await settleEarlierRepairs(needs).catch(report);
  for (const clip of await clipsMarkedForDeletion(needs.database))
    await finishDeletion(needs, clip).catch(report);
  await rescueClips(needs);
}

/**
 * Resolves once every video has a row and no row claims to be recording, which a new recording must
 * wait for. Deletions and repairs then go on behind it, until `finished`. Every step can be cut short
 * and run again, and none keeps the app from opening.
 */
export async function startRecovery(needs: Needs): Promise<{ finished: Promise<void> }> {
  await reconcileWithFiles(needs);
  return { finished: finishEarlierWork(needs).catch(reportTo(needs.notices)) };
}
