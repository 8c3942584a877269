CREATE TABLE `preferences` (
	`revision` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`subject_id` text NOT NULL,
	`type` text NOT NULL,
	`changed_at` integer NOT NULL,
	`preference` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `preferences_by_subject` ON `preferences` (`subject_id`,`type`);--> statement-breakpoint
ALTER TABLE `conversations` ADD `voice_draft` text;--> statement-breakpoint
ALTER TABLE `conversations` ADD `archived_sequence` integer;--> statement-breakpoint
ALTER TABLE `conversations` ADD `deleted_sequence` integer;