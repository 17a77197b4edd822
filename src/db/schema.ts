import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { RESOLUTIONS } from '../constants/video';
import type { LatLon } from '../utils/geo';

const flag = () => integer({ mode: 'boolean' }).notNull().default(false);

const clipId = () =>
  text()
    .notNull()
    .references(() => clips.id, { onDelete: 'cascade' });

export const clips = sqliteTable(
  'clips',
  {
    id: text().primaryKey(),
    /** Rises with each clip recorded, whatever the clock says: the only order and the only age. */
    seq: integer().notNull().default(0),
    /** ISO 8601 in UTC, by the phone's clock. It only labels. */
    startedAt: text().notNull(),
    endedAt: text(),
    durationSec: real().notNull().default(0),
    /** Relative to the media folder, as every stored path is. */
    filePath: text().notNull(),
    /** Empty while there is no thumbnail. */
    thumbPath: text().notNull().default(''),
    resolution: text({ enum: RESOLUTIONS }).notNull(),
    hasAudio: flag(),
    stabilized: flag(),
    sizeBytes: integer().notNull().default(0),
    distanceM: real().notNull().default(0),
    maxSpeedMps: real().notNull().default(0),
    startLat: real(),
    startLon: real(),
    protected: flag(),
    speedingCount: integer().notNull().default(0),
    state: text({ enum: ['recording', 'finalizing', 'saved', 'corrupt'] }).notNull(),
    /** The default is what stays true if the app is killed. */
    endReason: text({ enum: ['length', 'stop', 'interruption', 'storage'] })
      .notNull()
      .default('interruption'),
    /** What the interruption was, where it is known. */
    interruptedBy: text({ enum: ['call', 'background', 'camera', 'stall', 'heat', 'shutdown'] }),
    utcOffsetMin: integer().notNull(),
    /** One press of Record, resumes included. */
    tripId: text().notNull(),
    /** Where its first frame lies on the trip's timeline, which starts at 0 and includes breaks. */
    tripSec: real().notNull().default(0),
    /** The phone's uptime at its first frame, from which its age is told. */
    uptimeSec: real(),
    /** GPS time minus the phone's clock; null where no fix told. */
    clockErrorSec: real(),
    /** From this `tSec` on, the frames' times were estimated by a repair; null when none are. */
    estimatedFromSec: real(),
    /** Measured from the end of the trip's clip before; null for its first. */
    gapSec: real(),
    /** This clip holds footage rescued from a corrupt one. */
    recovered: flag(),
    /** Its file is still as the kill left it, so its end may be hidden until it is repaired. */
    awaitsRepair: flag(),
    /** On a corrupt clip: the clip that its footage moved to. */
    recoveredAs: text(),
    /** The row is ready, but the camera has not confirmed a start. Hidden from the driver. */
    pending: flag(),
    /** Its deletion has begun. Hidden from the driver. */
    deleting: flag(),
  },
  (table) => [
    index('clips_by_start').on(table.startedAt, table.id),
    index('clips_by_seq').on(table.seq),
    index('clips_by_trip').on(table.tripId, table.seq),
    index('clips_by_state').on(table.state),
    index('clips_by_place').on(table.startLat, table.startLon),
    index('clips_protected')
      .on(table.seq)
      .where(sql`protected = 1`),
    index('clips_by_recovered_as')
      .on(table.recoveredAs)
      .where(sql`recoveredAs is not null`),
    index('clips_by_gps_start')
      .on(sql`unixepoch(startedAt) + clockErrorSec`)
      .where(sql`clockErrorSec <> 0`),
  ],
);

export const trackPoints = sqliteTable(
  'track_points',
  {
    clipId: clipId(),
    tSec: real().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    speedMps: real(),
    headingDeg: real(),
    accuracyM: real(),
    /** No car could have made this fix. It is kept, and counts for nothing. */
    impossible: flag(),
  },
  (table) => [primaryKey({ columns: [table.clipId, table.tSec] })],
);

/** Clips whose tracks were stored without `impossible` marks, until they have been judged. */
export const unjudgedTracks = sqliteTable('unjudged_tracks', { clipId: clipId().primaryKey() });

export const gSamples = sqliteTable(
  'g_samples',
  {
    clipId: clipId(),
    tSec: real().notNull(),
    longG: real().notNull(),
    latG: real().notNull(),
  },
  (table) => [primaryKey({ columns: [table.clipId, table.tSec] })],
);

export const gEvents = sqliteTable(
  'g_events',
  {
    id: text().primaryKey(),
    clipId: clipId(),
    tSec: real().notNull(),
    kind: text({ enum: ['hardBrake', 'hardAccel', 'impact'] }).notNull(),
    /** A size: never negative. */
    peakG: real().notNull(),
  },
  (table) => [
    index('g_events_by_clip').on(table.clipId),
    index('g_events_impacts')
      .on(table.clipId)
      .where(sql`kind = 'impact'`),
  ],
);

/** Each press of Protect. */
export const protectMarks = sqliteTable(
  'protect_marks',
  { id: text().primaryKey(), clipId: clipId(), tSec: real().notNull() },
  (table) => [index('protect_marks_by_clip').on(table.clipId)],
);

export const speedLimitEvents = sqliteTable(
  'speed_limit_events',
  {
    id: text().primaryKey(),
    clipId: clipId(),
    tSec: real().notNull(),
    limitKmh: real().notNull(),
    confidence: real().notNull(),
    exceeded: flag(),
  },
  (table) => [index('speed_limit_events_by_clip').on(table.clipId)],
);

export const snapshots = sqliteTable(
  'snapshots',
  {
    id: text().primaryKey(),
    clipId: clipId(),
    tSec: real().notNull(),
    filePath: text().notNull(),
    lat: real(),
    lon: real(),
  },
  (table) => [index('snapshots_by_clip').on(table.clipId)],
);

export const exportJobs = sqliteTable(
  'export_jobs',
  {
    /** Rises with each job, so it is also the order of the queue. */
    id: integer().primaryKey({ autoIncrement: true }),
    clipId: clipId(),
    mode: text({ enum: ['plain', 'overlay'] }).notNull(),
    progress: real().notNull().default(0),
    state: text({ enum: ['queued', 'running', 'done', 'failed'] }).notNull(),
    error: text(),
    /** The span of the clip's trip that was asked for; null for the whole clip. */
    fromSec: real(),
    toSec: real(),
    /** The video is part of an incident's package. */
    packaged: flag(),
  },
  (table) => [index('export_jobs_by_clip').on(table.clipId)],
);

/** The span around the last impact: clips that start in it are born protected, also after a relaunch. */
export const protectionWindows = sqliteTable('protection_windows', {
  fromMs: integer().notNull(),
  untilMs: integer().notNull(),
  /** The phone's uptime at `fromMs`. */
  fromUptimeSec: real(),
});

/** One row: the trip that a relaunch takes up, or null once it has been ended. */
export const openTrips = sqliteTable('open_trips', { id: integer().primaryKey(), tripId: text() });

/** Triggers add a row whenever the file beside a clip's video has to be written again, or removed. */
export const sidecarChanges = sqliteTable('sidecar_changes', {
  id: integer().primaryKey(),
  clipId: text().notNull(),
  filePath: text().notNull(),
});

export type Instruction = {
  offsetM: number;
  text: string;
  maneuver: string;
  /** Of the stretch that follows the maneuver. */
  durationSec?: number;
  exit?: number;
};

/** The route being followed: at most one row. */
export const routes = sqliteTable('routes', {
  id: text().primaryKey(),
  destName: text().notNull(),
  points: text({ mode: 'json' }).$type<LatLon[]>().notNull(),
  instructions: text({ mode: 'json' }).$type<Instruction[]>().notNull(),
  totalM: real().notNull(),
  etaSec: real().notNull(),
  destLat: real().notNull(),
  destLon: real().notNull(),
});

/** Apart from its route, so that saving progress does not write the line again. */
export const routeProgress = sqliteTable('route_progress', {
  routeId: text()
    .primaryKey()
    .references(() => routes.id, { onDelete: 'cascade' }),
  progressM: real().notNull(),
  /** Epoch time of the last progress. */
  movedAtMs: integer().notNull(),
});

export const recentDestinations = sqliteTable(
  'recent_destinations',
  {
    name: text().notNull(),
    address: text().notNull(),
    /** The street and house number, where the place has one. */
    door: text(),
    lat: real().notNull(),
    lon: real().notNull(),
    chosenAtMs: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.lat, table.lon] })],
);

export type Clip = typeof clips.$inferSelect;
export type Interruption = NonNullable<Clip['interruptedBy']>;
export type NewClip = typeof clips.$inferInsert;
export type TrackPoint = typeof trackPoints.$inferSelect;
export type GSample = typeof gSamples.$inferSelect;
export type GEvent = typeof gEvents.$inferSelect;
export type ProtectMark = typeof protectMarks.$inferSelect;
export type SpeedLimitEvent = typeof speedLimitEvents.$inferSelect;
export type Snapshot = typeof snapshots.$inferSelect;
export type ExportJob = typeof exportJobs.$inferSelect;
