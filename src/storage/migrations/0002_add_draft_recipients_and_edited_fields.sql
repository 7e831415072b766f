CREATE TABLE `draft_recipients` (
	`customer_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE `retained_records` ADD `edited_fields` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
INSERT INTO `draft_recipients` SELECT `ids`.`value` FROM `local_values`, json_each(`local_values`.`json`) `ids`
WHERE `local_values`.`key` = 'messageDraftRecipientIds';--> statement-breakpoint
DELETE FROM `local_values` WHERE `key` = 'messageDraftRecipientIds';--> statement-breakpoint
UPDATE `retained_records` SET `edited_fields` = (
	SELECT json_group_array(DISTINCT `fields`.`value`)
	FROM `pending_changes`, json_each(`pending_changes`.`changed_fields`) `fields`
	WHERE `pending_changes`.`entity` = `retained_records`.`entity` AND `pending_changes`.`entity_id` = `retained_records`.`entity_id`
);
