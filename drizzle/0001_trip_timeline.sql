CREATE TABLE `protect_marks` (
	`id` text PRIMARY KEY NOT NULL,
	`clipId` text NOT NULL,
	`tSec` real NOT NULL,
	FOREIGN KEY (`clipId`) REFERENCES `clips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `protect_marks_by_clip` ON `protect_marks` (`clipId`);--> statement-breakpoint
DROP INDEX `clips_by_trip`;--> statement-breakpoint
ALTER TABLE `clips` ADD `seq` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `clips` ADD `tripSec` real DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `clips` ADD `clockErrorSec` real;--> statement-breakpoint
ALTER TABLE `clips` ADD `estimatedFromSec` real;--> statement-breakpoint
CREATE INDEX `clips_by_seq` ON `clips` (`seq`);--> statement-breakpoint
CREATE INDEX `clips_by_trip` ON `clips` (`tripId`,`seq`);--> statement-breakpoint
ALTER TABLE `track_points` ADD `impossible` integer DEFAULT false NOT NULL;