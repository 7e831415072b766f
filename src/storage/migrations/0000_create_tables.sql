CREATE TABLE `customer_tags` (
	`id` text PRIMARY KEY NOT NULL,
	`customer_id` text NOT NULL,
	`tag_id` text NOT NULL,
	`is_active` integer NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `customer_tags_by_customer` ON `customer_tags` (`customer_id`,`is_active`,`tag_id`);--> statement-breakpoint
CREATE INDEX `customer_tags_by_tag` ON `customer_tags` (`tag_id`,`is_active`,`customer_id`);--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`remote_id` text,
	`first_name` text NOT NULL,
	`last_name` text,
	`phones` text NOT NULL,
	`email` text,
	`address` text,
	`birthday` text,
	`anniversary` text,
	`skin_type` text,
	`is_sms_opted_out` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`search_key` text NOT NULL,
	`sort_key` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `customers_by_sort_key` ON `customers` (`sort_key`,`search_key`);--> statement-breakpoint
CREATE INDEX `customers_by_birthday` ON `customers` (birthday ->> 'month',birthday ->> 'day');--> statement-breakpoint
CREATE INDEX `customers_by_anniversary` ON `customers` (anniversary ->> 'month',anniversary ->> 'day');--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`customer_id` text NOT NULL,
	`body` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notes_by_customer` ON `notes` (`customer_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `inventory_items` (
	`sku` text PRIMARY KEY NOT NULL,
	`low_threshold` integer NOT NULL,
	`manual_order_quantity` integer NOT NULL,
	`is_tracked` integer NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `movements` (
	`id` text PRIMARY KEY NOT NULL,
	`sku` text NOT NULL,
	`delta` integer NOT NULL,
	`reason` text NOT NULL,
	`adjustment_reason` text,
	`counted_quantity` integer,
	`reference_id` text,
	`line_id` text,
	`occurred_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `movements_by_sku` ON `movements` (`sku`,`occurred_at`,`delta`);--> statement-breakpoint
CREATE INDEX `movements_by_reference` ON `movements` (`reference_id`);--> statement-breakpoint
CREATE TABLE `products` (
	`sku` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`shade` text,
	`shade_color` text,
	`size_label` text,
	`package_type` text,
	`category` text NOT NULL,
	`description` text NOT NULL,
	`retail_price_cents` integer NOT NULL,
	`image_url` text,
	`is_active` integer NOT NULL,
	`search_key` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `products_by_category` ON `products` (`category`,`name`,`sku`);--> statement-breakpoint
CREATE TABLE `shipments` (
	`number` text PRIMARY KEY NOT NULL,
	`lines` text NOT NULL,
	`applied_at` text,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `message_sends` (
	`id` text PRIMARY KEY NOT NULL,
	`channel` text NOT NULL,
	`delivery_method` text NOT NULL,
	`subject` text,
	`body` text NOT NULL,
	`recipients` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `message_sends_by_creation_time` ON `message_sends` (`created_at`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`due_at` text NOT NULL,
	`customer_id` text,
	`ticket_id` text,
	`kind` text NOT NULL,
	`is_done` integer NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reminders_by_due_time` ON `reminders` (`is_done`,`due_at`);--> statement-breakpoint
CREATE INDEX `reminders_by_customer` ON `reminders` (`customer_id`);--> statement-breakpoint
CREATE TABLE `reorder_dismissals` (
	`id` text PRIMARY KEY NOT NULL,
	`customer_id` text NOT NULL,
	`dismissed_on` text,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reorder_dismissals_by_customer` ON `reorder_dismissals` (`customer_id`);--> statement-breakpoint
CREATE TABLE `six_things_lists` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`items` text NOT NULL,
	`created_at` text NOT NULL,
	`completed_at` text,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `six_things_lists_by_date` ON `six_things_lists` (`date`,`created_at`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`display_name` text NOT NULL,
	`email` text,
	`phone` text,
	`address` text,
	`default_tax_rate_ppm` integer,
	`wholesale_discount_ppm` integer NOT NULL,
	`is_follow_up_enabled` integer NOT NULL,
	`is_low_stock_alert_enabled` integer NOT NULL,
	`is_web_order_alert_enabled` integer NOT NULL,
	`is_birthday_alert_enabled` integer NOT NULL,
	`is_anniversary_alert_enabled` integer NOT NULL,
	`is_reminder_alert_enabled` integer NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`op` text NOT NULL,
	`payload` text,
	`changed_fields` text NOT NULL,
	`attempts` integer NOT NULL,
	`status` text NOT NULL,
	`error_code` text,
	`error_field` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pending_changes_id_unique` ON `pending_changes` (`id`);--> statement-breakpoint
CREATE INDEX `pending_changes_by_record` ON `pending_changes` (`entity`,`entity_id`);--> statement-breakpoint
CREATE TABLE `retained_records` (
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`record` text,
	PRIMARY KEY(`entity`, `entity_id`)
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	PRIMARY KEY(`entity`, `entity_id`)
);
--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`ticket_id` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`method` text NOT NULL,
	`note` text,
	`paid_at` text NOT NULL,
	`completion_id` text,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `payments_by_ticket` ON `payments` (`ticket_id`,`amount_cents`);--> statement-breakpoint
CREATE TABLE `ticket_balances` (
	`ticket_id` text PRIMARY KEY NOT NULL,
	`balance_due_cents` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `ticket_lines` (
	`ticket_id` text NOT NULL,
	`line_index` integer NOT NULL,
	`id` text NOT NULL,
	`sku` text NOT NULL,
	`name` text NOT NULL,
	`shade` text,
	`quantity` integer NOT NULL,
	`backordered_quantity` integer NOT NULL,
	`unit_price_cents` integer NOT NULL,
	`unit_cost_cents` integer NOT NULL,
	PRIMARY KEY(`ticket_id`, `line_index`)
);
--> statement-breakpoint
CREATE INDEX `backordered_lines_by_sku` ON `ticket_lines` (`sku`) WHERE backordered_quantity > 0;--> statement-breakpoint
CREATE TABLE `tickets` (
	`id` text PRIMARY KEY NOT NULL,
	`remote_id` text,
	`number` text NOT NULL,
	`customer_id` text NOT NULL,
	`customer_name` text NOT NULL,
	`status` text NOT NULL,
	`source` text NOT NULL,
	`subtotal_cents` integer NOT NULL,
	`discount_cents` integer NOT NULL,
	`discount_rate_ppm` integer,
	`tax_rate_ppm` integer NOT NULL,
	`tax_cents` integer NOT NULL,
	`shipping_cents` integer NOT NULL,
	`total_cents` integer NOT NULL,
	`payment_method` text,
	`payment_note` text,
	`sale_date` text NOT NULL,
	`created_at` text NOT NULL,
	`completed_at` text,
	`completion_id` text,
	`voided_at` text,
	`delivery_order_status` text NOT NULL,
	`delivery_attempt_count` integer NOT NULL,
	`delivery_rejection_reason` text,
	`invoice_email_status` text NOT NULL,
	`invoice_email_attempt_count` integer NOT NULL,
	`updated_at` text NOT NULL,
	`item_count` integer NOT NULL,
	`search_key` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tickets_by_date` ON `tickets` (`sale_date`,`created_at`,`search_key`);--> statement-breakpoint
CREATE INDEX `tickets_by_status` ON `tickets` (`status`,`sale_date`,`created_at`);--> statement-breakpoint
CREATE INDEX `tickets_by_customer` ON `tickets` (`customer_id`,`status`,`sale_date`);--> statement-breakpoint
CREATE INDEX `tickets_by_number` ON `tickets` (`number`);--> statement-breakpoint
CREATE INDEX `rejected_deliveries` ON `tickets` (`status`,`sale_date`) WHERE delivery_order_status = 'rejected';