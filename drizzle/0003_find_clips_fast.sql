CREATE TABLE `unjudged_tracks` (
	`clipId` text PRIMARY KEY NOT NULL,
	FOREIGN KEY (`clipId`) REFERENCES `clips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `clips_by_place` ON `clips` (`startLat`,`startLon`);--> statement-breakpoint
CREATE INDEX `clips_protected` ON `clips` (`seq`) WHERE protected = 1;--> statement-breakpoint
CREATE INDEX `clips_by_recovered_as` ON `clips` (`recoveredAs`) WHERE recoveredAs is not null;--> statement-breakpoint
CREATE INDEX `clips_by_gps_start` ON `clips` (unixepoch(startedAt) + clockErrorSec) WHERE clockErrorSec <> 0;--> statement-breakpoint
CREATE INDEX `g_events_impacts` ON `g_events` (`clipId`) WHERE kind = 'impact';--> statement-breakpoint
INSERT INTO `unjudged_tracks` SELECT `id` FROM `clips` WHERE `startLat` IS NOT NULL;
