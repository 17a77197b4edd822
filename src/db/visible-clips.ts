import { and, eq } from 'drizzle-orm';

import { clips } from './schema';

/** The condition for every query whose clips the driver sees. */
export const isVisible = and(eq(clips.pending, false), eq(clips.deleting, false));
