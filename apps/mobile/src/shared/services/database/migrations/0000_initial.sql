CREATE TABLE `contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`display_name` text NOT NULL,
	`email` text NOT NULL,
	`organisation_name` text,
	`is_email_confirmed` integer NOT NULL,
	`is_deleted` integer NOT NULL,
	`is_blocked` integer DEFAULT false NOT NULL,
	`verification` text DEFAULT 'unverified' NOT NULL,
	`announced_revision` integer DEFAULT 0 NOT NULL,
	`announced_key_hash` text
);
--> statement-breakpoint
CREATE TABLE `conversations` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`peer_id` text,
	`name` text DEFAULT '' NOT NULL,
	`roster_hash` text DEFAULT '' NOT NULL,
	`roster_sequence` integer DEFAULT 0 NOT NULL,
	`disappear_seconds` integer,
	`timer_sequence` integer DEFAULT 0 NOT NULL,
	`cursor` integer DEFAULT 0 NOT NULL,
	`recipient_version` integer DEFAULT 0 NOT NULL,
	`recipient_epoch` integer DEFAULT 0 NOT NULL,
	`read_sequence` integer DEFAULT 0 NOT NULL,
	`read_at` integer DEFAULT 0 NOT NULL,
	`unread_count` integer DEFAULT 0 NOT NULL,
	`last_message_id` text,
	`last_activity_at` integer DEFAULT 0 NOT NULL,
	`draft` text DEFAULT '' NOT NULL,
	`is_listed` integer DEFAULT false NOT NULL,
	`is_muted` integer DEFAULT false NOT NULL,
	`is_pinned` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `conversations_peerId_unique` ON `conversations` (`peer_id`);--> statement-breakpoint
CREATE INDEX `conversations_by_activity` ON `conversations` (`is_listed`,`is_pinned`,`last_activity_at`);--> statement-breakpoint
CREATE TABLE `members` (
	`conversation_id` text NOT NULL,
	`user_id` text NOT NULL,
	`key_hash` text NOT NULL,
	`is_administrator` integer NOT NULL,
	`join_index` integer NOT NULL,
	`key_sequence` integer NOT NULL,
	PRIMARY KEY(`conversation_id`, `user_id`),
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `members_by_user` ON `members` (`user_id`);--> statement-breakpoint
CREATE TABLE `message_updates` (
	`message_id` text NOT NULL,
	`user_id` text NOT NULL,
	`type` text NOT NULL,
	`update_id` text NOT NULL,
	`position` integer NOT NULL,
	`text` text,
	`option_indexes` text,
	PRIMARY KEY(`message_id`, `user_id`, `type`),
	FOREIGN KEY (`message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`conversation_id` text NOT NULL,
	`sender_id` text NOT NULL,
	`sequence` integer,
	`position` integer NOT NULL,
	`kind` text NOT NULL,
	`sent_at` integer NOT NULL,
	`state` text NOT NULL,
	`failure_code` text,
	`is_unread` integer DEFAULT false NOT NULL,
	`is_edited` integer DEFAULT false NOT NULL,
	`is_forwarded` integer DEFAULT false NOT NULL,
	`reply_to_id` text,
	`disappear_seconds` integer,
	`expires_at` integer,
	`content` text NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `messages_id_unique` ON `messages` (`id`);--> statement-breakpoint
CREATE INDEX `messages_by_position` ON `messages` (`conversation_id`,`position`);--> statement-breakpoint
CREATE INDEX `messages_by_unread` ON `messages` (`conversation_id`,`is_unread`,`position`);--> statement-breakpoint
CREATE INDEX `messages_by_state` ON `messages` (`sender_id`,`state`);--> statement-breakpoint
CREATE INDEX `messages_by_quote` ON `messages` (`reply_to_id`);--> statement-breakpoint
CREATE INDEX `messages_by_expiry` ON `messages` (`expires_at`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`id` text PRIMARY KEY NOT NULL,
	`conversation_id` text NOT NULL,
	`subject_id` text NOT NULL,
	`disappear_seconds` integer,
	`sequence` integer,
	`acknowledged_at` integer,
	`recipient_epoch` integer,
	`peer_key_hash` text,
	`resent_device_ids` text DEFAULT '[]' NOT NULL,
	`payload` text NOT NULL,
	`ciphertext` blob,
	FOREIGN KEY (`subject_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `outbox_by_subject` ON `outbox` (`subject_id`);--> statement-breakpoint
CREATE INDEX `outbox_by_age` ON `outbox` (`acknowledged_at`);--> statement-breakpoint
CREATE TABLE `pending_receipts` (
	`conversation_id` text NOT NULL,
	`state` text NOT NULL,
	`sequence` integer NOT NULL,
	PRIMARY KEY(`conversation_id`, `sequence`)
);
--> statement-breakpoint
CREATE TABLE `pending_retries` (
	`message_id` text PRIMARY KEY NOT NULL,
	`header` text NOT NULL,
	`sequence` integer NOT NULL,
	`stored_at` integer NOT NULL,
	`request_count` integer DEFAULT 0 NOT NULL,
	`requested_at` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `received_envelopes` (
	`id` text PRIMARY KEY NOT NULL,
	`received_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `restored_chunks` (
	`chunk_index` integer PRIMARY KEY NOT NULL,
	`plaintext` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `handshakes` (
	`session_id` text PRIMARY KEY NOT NULL,
	`signed_prekey_id` integer NOT NULL,
	FOREIGN KEY (`signed_prekey_id`) REFERENCES `prekeys`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `identities` (
	`user_id` text PRIMARY KEY NOT NULL,
	`account_key` blob NOT NULL,
	`key_hash` text NOT NULL,
	`former_key_hashes` text NOT NULL,
	`version` integer NOT NULL,
	`devices` text NOT NULL,
	`active_device_ids` text NOT NULL,
	`revision` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `own_sender_keys` (
	`conversation_id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`created_at` integer NOT NULL,
	`distributed_epoch` integer
);
--> statement-breakpoint
CREATE TABLE `prekeys` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`type` text NOT NULL,
	`dh_private_key` blob NOT NULL,
	`kem_private_key` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sender_key_recipients` (
	`conversation_id` text NOT NULL,
	`address` text NOT NULL,
	`is_delivered` integer NOT NULL,
	PRIMARY KEY(`conversation_id`, `address`),
	FOREIGN KEY (`conversation_id`) REFERENCES `own_sender_keys`(`conversation_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sender_keys` (
	`conversation_id` text NOT NULL,
	`address` text NOT NULL,
	`key_id` text NOT NULL,
	`state` text NOT NULL,
	`is_used` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`conversation_id`, `address`, `key_id`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`device_id` text NOT NULL,
	`session_id` text NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_by_device` ON `sessions` (`user_id`,`device_id`);