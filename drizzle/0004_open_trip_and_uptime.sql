CREATE TABLE `open_trips` (
	`id` integer PRIMARY KEY NOT NULL,
	`tripId` text
);
--> statement-breakpoint
ALTER TABLE `clips` ADD `uptimeSec` real;--> statement-breakpoint
ALTER TABLE `protection_windows` ADD `fromUptimeSec` real;