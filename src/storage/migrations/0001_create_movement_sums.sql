CREATE TABLE `movement_sums` (
	`sku` text PRIMARY KEY NOT NULL,
	`quantity` integer NOT NULL
);
--> statement-breakpoint
DROP INDEX `tickets_by_status`;--> statement-breakpoint
CREATE INDEX `tickets_by_status` ON `tickets` (`status`,`sale_date`,`created_at`,`customer_id`);--> statement-breakpoint
INSERT INTO `movement_sums` (`sku`, `quantity`) SELECT `sku`, sum(`delta`) FROM `movements` GROUP BY `sku`;--> statement-breakpoint
CREATE TRIGGER `add_movement_to_sum` AFTER INSERT ON `movements` BEGIN
	INSERT INTO `movement_sums` (`sku`, `quantity`) VALUES (new.`sku`, new.`delta`)
	ON CONFLICT (`sku`) DO UPDATE SET `quantity` = `quantity` + new.`delta`;
END;--> statement-breakpoint
CREATE TRIGGER `subtract_movement_from_sum` AFTER DELETE ON `movements` BEGIN
	UPDATE `movement_sums` SET `quantity` = `quantity` - old.`delta` WHERE `sku` = old.`sku`;
END;
