CREATE TABLE `clips` (
	`id` text PRIMARY KEY NOT NULL,
	`startedAt` text NOT NULL,
	`endedAt` text,
	`durationSec` real DEFAULT 0 NOT NULL,
	`filePath` text NOT NULL,
	`thumbPath` text DEFAULT '' NOT NULL,
	`resolution` text NOT NULL,
	`hasAudio` integer DEFAULT false NOT NULL,
	`stabilized` integer DEFAULT false NOT NULL,
	`sizeBytes` integer DEFAULT 0 NOT NULL,
	`distanceM` real DEFAULT 0 NOT NULL,
	`maxSpeedMps` real DEFAULT 0 NOT NULL,
	`startLat` real,
	`startLon` real,
	`protected` integer DEFAULT false NOT NULL,
	`speedingCount` integer DEFAULT 0 NOT NULL,
	`state` text NOT NULL,
	`endReason` text DEFAULT 'interruption' NOT NULL,
	`interruptedBy` text,
	`utcOffsetMin` integer NOT NULL,
	`tripId` text NOT NULL,
	`gapSec` real,
	`recovered` integer DEFAULT false NOT NULL,
	`recoveredAs` text,
	`pending` integer DEFAULT false NOT NULL,
	`deleting` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clips_by_start` ON `clips` (`startedAt`,`id`);--> statement-breakpoint
CREATE INDEX `clips_by_trip` ON `clips` (`tripId`,`startedAt`);--> statement-breakpoint
CREATE INDEX `clips_by_state` ON `clips` (`state`);--> statement-breakpoint
CREATE TABLE `export_jobs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`clipId` text NOT NULL,
	`mode` text NOT NULL,
	`progress` real DEFAULT 0 NOT NULL,
	`state` text NOT NULL,
	`error` text,
	FOREIGN KEY (`clipId`) REFERENCES `clips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `export_jobs_by_clip` ON `export_jobs` (`clipId`);--> statement-breakpoint
CREATE TABLE `g_events` (
	`id` text PRIMARY KEY NOT NULL,
	`clipId` text NOT NULL,
	`tSec` real NOT NULL,
	`kind` text NOT NULL,
	`peakG` real NOT NULL,
	FOREIGN KEY (`clipId`) REFERENCES `clips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `g_events_by_clip` ON `g_events` (`clipId`);--> statement-breakpoint
CREATE TABLE `g_samples` (
	`clipId` text NOT NULL,
	`tSec` real NOT NULL,
	`longG` real NOT NULL,
	`latG` real NOT NULL,
	PRIMARY KEY(`clipId`, `tSec`),
	FOREIGN KEY (`clipId`) REFERENCES `clips`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `protection_windows` (
	`fromMs` integer NOT NULL,
	`untilMs` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recent_destinations` (
	`name` text NOT NULL,
	`address` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`chosenAtMs` integer NOT NULL,
	PRIMARY KEY(`lat`, `lon`)
);
--> statement-breakpoint
CREATE TABLE `route_progress` (
	`routeId` text PRIMARY KEY NOT NULL,
	`progressM` real NOT NULL,
	`movedAtMs` integer NOT NULL,
	FOREIGN KEY (`routeId`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `routes` (
	`id` text PRIMARY KEY NOT NULL,
	`destName` text NOT NULL,
	`points` text NOT NULL,
	`instructions` text NOT NULL,
	`totalM` real NOT NULL,
	`etaSec` real NOT NULL,
	`destLat` real NOT NULL,
	`destLon` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `snapshots` (
	`id` text PRIMARY KEY NOT NULL,
	`clipId` text NOT NULL,
	`tSec` real NOT NULL,
	`filePath` text NOT NULL,
	`lat` real,
	`lon` real,
	FOREIGN KEY (`clipId`) REFERENCES `clips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `snapshots_by_clip` ON `snapshots` (`clipId`);--> statement-breakpoint
CREATE TABLE `speed_limit_events` (
	`id` text PRIMARY KEY NOT NULL,
	`clipId` text NOT NULL,
	`tSec` real NOT NULL,
	`limitKmh` real NOT NULL,
	`confidence` real NOT NULL,
	`exceeded` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`clipId`) REFERENCES `clips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `speed_limit_events_by_clip` ON `speed_limit_events` (`clipId`);--> statement-breakpoint
CREATE TABLE `track_points` (
	`clipId` text NOT NULL,
	`tSec` real NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`speedMps` real,
	`headingDeg` real,
	`accuracyM` real,
	PRIMARY KEY(`clipId`, `tSec`),
	FOREIGN KEY (`clipId`) REFERENCES `clips`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
