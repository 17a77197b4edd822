import { z } from 'zod/mini';

import { type Incident, storeIncident } from '@/db/protection';
import type { Core } from '@/features/core';
import { failureMessage } from '@/utils/notices';
import type { Cancel } from '@/utils/observable';
import { coalesce } from '@/utils/serial-queue';

const PATH = 'incident.json';
const RETRY_SEC = 2;
const NOTICE_ID = 'protection';

const incidentFile = z.object({
  clipIds: z.array(z.string()),
  impacts: z.array(
    z.object({
      id: z.string(),
      clipId: z.string(),
      kind: z.literal('impact'),
      tSec: z.number(),
      peakG: z.number(),
    }),
  ),
  window: z.object({ fromUptimeSec: z.number(), fromMs: z.number(), untilMs: z.number() }),
});

export type IncidentStore = {
  /** False if the database has not taken it yet; it is then tried again until it does. */
  store(incident: Incident): Promise<boolean>;
  unsavedIds(): string[];
};

/**
 * A phone may not outlive a crash by a second, and a busy database can take longer than that. So an
 * incident goes to a small file first and alone, which stays until the database has it.
 */
export async function openIncidentStore({
  clock,
  database,
  files,
  notices,
}: Pick<Core, 'clock' | 'database' | 'files' | 'notices'>): Promise<IncidentStore> {
  let unsaved: Incident | null = null;
  let cancelRetry: Cancel | undefined;

  // Its failure is not told: the database follows at once, and tells of its own.
  const updateFile = coalesce(() =>
    Promise.allSettled([unsaved ? files.write(PATH, JSON.stringify(unsaved)) : files.remove(PATH)]),
  );

  const save: () => Promise<boolean> = coalesce(async () => {
    const incident = unsaved;
    try {
      if (incident) await storeIncident(database, incident);
    } catch (error) {
      notices.post({
        id: NOTICE_ID,
        urgency: 'urgent',
        ...failureMessage('Protection is not saved yet, so keep the app open', error),
      });
      cancelRetry?.();
      cancelRetry = clock.after(RETRY_SEC, save);
      return false;
    }
    if (unsaved === incident) unsaved = null;
    notices.withdraw(NOTICE_ID);
    await updateFile();
    return true;
  });

  try {
    const left = await files.readText(PATH);
    // The kill may have come between creating the file and filling it.
    if (left) unsaved = incidentFile.parse(JSON.parse(left));
    if (left !== null) await save();
  } catch (error) {
    notices.post({
      id: NOTICE_ID,
      ...failureMessage('The last impact may be unprotected, so check it in History', error),
    });
    await updateFile();
  }

  return {
    unsavedIds: () => unsaved?.clipIds ?? [],
    store({ clipIds, impacts, window }) {
      const earlier = unsaved?.impacts.filter(({ id }) => impacts.every((each) => each.id !== id));
      unsaved = {
        window,
        clipIds: [...new Set([...(unsaved?.clipIds ?? []), ...clipIds])],
        impacts: [...(earlier ?? []), ...impacts],
      };
      void updateFile();
      return save();
    },
  };
}
