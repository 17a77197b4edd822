-- Version 1 kept no order but the wall clock's, which can step. Its rows were inserted in the order
-- of recording, so `rowid` gives the order, and a hole in it tells that a clip was deleted.
CREATE TEMP TABLE `recorded` (`id` text PRIMARY KEY, `place` real NOT NULL);
--> statement-breakpoint
-- A recovered clip was inserted at a later launch, and takes the place of its corrupt twin.
INSERT INTO `recorded`
SELECT coalesce(rescued.`id`, own.`id`), own.rowid
FROM `clips` own LEFT JOIN `clips` rescued ON rescued.`id` = own.`recoveredAs` WHERE NOT own.`recovered`;
--> statement-breakpoint
-- Where that twin was deleted: a kill ended its trip, and otherwise only the clock can tell.
INSERT INTO `recorded`
SELECT own.`id`, 0.5 + coalesce(
	(SELECT max(rowid) FROM `clips` WHERE `tripId` = own.`tripId` AND NOT `recovered`
		AND (own.`interruptedBy` = 'shutdown' OR `startedAt` <= own.`startedAt`)),
	(SELECT min(rowid) - 1 FROM `clips` WHERE `tripId` = own.`tripId` AND NOT `recovered`),
	(SELECT rowid FROM `clips` WHERE rowid < own.rowid AND NOT `recovered`
		AND `startedAt` <= own.`startedAt` ORDER BY rowid DESC LIMIT 1),
	0)
FROM `clips` own WHERE own.`recovered` AND own.`id` NOT IN (SELECT `id` FROM `recorded`);
--> statement-breakpoint
CREATE TEMP TABLE `placed` (`id` text PRIMARY KEY, `seq` integer NOT NULL, `tripSec` real NOT NULL);
--> statement-breakpoint
WITH `ordered` AS (
	SELECT `id`, `tripId`, `place`, `startedAt`, `durationSec`, `gapSec`, `endReason`,
		row_number() OVER (ORDER BY `place`, `startedAt`) AS `seq`
	FROM `recorded` JOIN `clips` USING (`id`)
), `paired` AS (
	SELECT `id`, `tripId`, `seq`, `gapSec`, `place`,
		lag(`place`) OVER trip AS `placeBefore`,
		lag(`durationSec`) OVER trip AS `lengthBefore`,
		lag(`endReason`) OVER trip = 'length' AS `afterSplit`,
		(julianday(`startedAt`) - julianday(lag(`startedAt`) OVER trip)) * 86400
			- lag(`durationSec`) OVER trip AS `apartSec`
	FROM `ordered` WINDOW trip AS (PARTITION BY `tripId` ORDER BY `seq`)
), `counted` AS (
	SELECT *, `place` - `placeBefore` - 1
		- (SELECT count(*) FROM `clips` WHERE rowid > `placeBefore` AND rowid < `place`) AS `deleted`
	FROM `paired`
), `spaced` AS (
	SELECT `id`, `tripId`, `seq`, `lengthBefore` + CASE
		-- A break was timed by the wall clock. One of over a week is the clock being set.
		WHEN coalesce(`gapSec`, `apartSec`) > 604800 THEN 0
		-- It was cut off before its start was noted.
		WHEN `gapSec` IS NULL THEN max(0, `apartSec`)
		-- Neighbours: the measured gap holds, whatever the clock did. A split leaves no long gap.
		WHEN `deleted` = 0 AND NOT (`afterSplit` AND `gapSec` > 5) THEN `gapSec`
		-- Clips between them are gone. If the clock stepped as well, they count as long as the last.
		WHEN `apartSec` - `gapSec` NOT BETWEEN -2 AND 604800 THEN `gapSec` + max(0, `deleted`) * `lengthBefore`
		ELSE max(`gapSec`, `apartSec`)
	END AS `stepSec`
	FROM `counted`
)
INSERT INTO `placed`
SELECT `id`, `seq`, round(total(`stepSec`) OVER (PARTITION BY `tripId` ORDER BY `seq`), 3) FROM `spaced`;
--> statement-breakpoint
UPDATE `clips` SET (`seq`, `tripSec`) = (
	SELECT `seq`, `tripSec` FROM `placed` WHERE `placed`.`id` IN (`clips`.`id`, `clips`.`recoveredAs`)
);
--> statement-breakpoint
DROP TABLE `recorded`;
--> statement-breakpoint
DROP TABLE `placed`;
