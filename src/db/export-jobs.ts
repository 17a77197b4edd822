import { eq, inArray } from 'drizzle-orm';

import type { Database } from './database';
import { type ExportJob, exportJobs } from './schema';

export async function addExportJob(
  { db }: Database,
  job: Pick<ExportJob, 'clipId' | 'mode' | 'fromSec' | 'toSec' | 'packaged'>,
): Promise<number> {
  const [{ id }] = await db
    .insert(exportJobs)
    .values({ ...job, state: 'queued' })
    .returning({ id: exportJobs.id });
  return id;
}

export async function updateExportJob(
  { db }: Database,
  id: number,
  change: Partial<Pick<ExportJob, 'state' | 'progress' | 'error'>>,
): Promise<void> {
  await db.update(exportJobs).set(change).where(eq(exportJobs.id, id));
}

export async function removeExportJob({ db }: Database, id: number): Promise<void> {
  await db.delete(exportJobs).where(eq(exportJobs.id, id));
}

/** Fails every job that has not ended, and returns their clips' ids. */
export async function failOpenExportJobs({ db }: Database, error: string): Promise<string[]> {
  const failed = await db
    .update(exportJobs)
    .set({ state: 'failed', error })
    .where(inArray(exportJobs.state, ['queued', 'running']))
    .returning({ clipId: exportJobs.clipId });
  return failed.map(({ clipId }) => clipId);
}
