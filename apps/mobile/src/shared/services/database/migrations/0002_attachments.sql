CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`name` text NOT NULL,
	`mime_type` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`key` blob NOT NULL,
	`upload_id` text,
	`digest` blob,
	`transferred_part_count` integer DEFAULT 0 NOT NULL,
	`partial_digest` blob
);
--> statement-breakpoint
CREATE INDEX `attachments_by_status` ON `attachments` (`status`);