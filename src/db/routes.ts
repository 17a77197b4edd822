import { eq, sql } from 'drizzle-orm';

import { paced, type Pausable } from '@/utils/pacing';

import type { Database } from './database';
import { routeProgress, routes } from './schema';

const POINTS_A_SLICE = 1000;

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

function* jsonOf(points: RouteRow['points']): Pausable<string> {
  const slices: string[] = [];
  for (let from = 0; from < points.length; from += POINTS_A_SLICE) {
    if (from > 0) yield;
    slices.push(JSON.stringify(points.slice(from, from + POINTS_A_SLICE)).slice(1, -1));
  }
  return `[${slices.join(',')}]`;
}

export function replaceRoute(
  database: Database,
  route: RouteRow,
  progress: SavedProgress,
): Promise<void> {
  return database.transaction(async (tx) => {
    await tx.delete(routes);
    await tx.insert(routes).values({ ...route, points: sql`${await paced(jsonOf(route.points))}` });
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
