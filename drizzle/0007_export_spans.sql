ALTER TABLE `export_jobs` ADD `fromSec` real;--> statement-breakpoint
ALTER TABLE `export_jobs` ADD `toSec` real;--> statement-breakpoint
ALTER TABLE `export_jobs` ADD `packaged` integer DEFAULT false NOT NULL;