CREATE TABLE `sidecar_changes` (
	`id` integer PRIMARY KEY NOT NULL,
	`clipId` text NOT NULL,
	`filePath` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `clips` ADD `awaitsRepair` integer DEFAULT false NOT NULL;--> statement-breakpoint
-- The first release kept a killed file as it found it.
UPDATE `clips` SET `awaitsRepair` = true WHERE `recovered`;--> statement-breakpoint
CREATE TRIGGER `sidecar_after_insert` AFTER INSERT ON `clips`
WHEN NOT new.`pending` AND (new.`state` <> 'saved' OR new.`recovered`)
BEGIN
	INSERT INTO `sidecar_changes` (`clipId`, `filePath`) VALUES (new.`id`, new.`filePath`);
END;--> statement-breakpoint
-- A recording clip's row changes each second; only what no later reading could tell counts then.
CREATE TRIGGER `sidecar_after_update` AFTER UPDATE ON `clips`
WHEN NOT new.`pending` AND NOT new.`deleting`
	AND (new.`state` <> 'recording' OR old.`pending` OR old.`protected` <> new.`protected`)
BEGIN
	INSERT INTO `sidecar_changes` (`clipId`, `filePath`) VALUES (new.`id`, new.`filePath`);
END;--> statement-breakpoint
CREATE TRIGGER `sidecar_after_delete` AFTER DELETE ON `clips`
BEGIN
	INSERT INTO `sidecar_changes` (`clipId`, `filePath`) VALUES (old.`id`, old.`filePath`);
END;
