import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { routeProgress, routes } from './schema';

type RouteRow = typeof routes.$inferSelect;
export type SavedProgress = Omit<typeof routeProgress.$inferSelect, 'routeId'>;

export async function loadRoute({
  db,
}: Database): Promise<{ route: RouteRow; progress: SavedProgress } | undefined> {
  const [saved] = await db
    .select({ route: routes, progress: routeProgress })
    .from(routes)
    .innerJoin(routeProgress, eq(routeProgress.routeId, routes.id));
  return saved;
}

export function replaceRoute(
  database: Database,
  route: RouteRow,
  progress: SavedProgress,
): Promise<void> {
  return database.transaction(async (tx) => {
    await tx.delete(routes);
    await tx.insert(routes).values(route);
    await tx.insert(routeProgress).values({ ...progress, routeId: route.id });
  });
}

export async function saveRouteProgress(
  { db }: Database,
  routeId: string,
  progress: SavedProgress,
): Promise<void> {
  await db.update(routeProgress).set(progress).where(eq(routeProgress.routeId, routeId));
}

export function clearRoute(database: Database): Promise<void> {
  return database.transaction(async (tx) => void (await tx.delete(routes)));
}
