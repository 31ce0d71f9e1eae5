CREATE TABLE `backup_directories` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trace_erasures` (
	`id` integer PRIMARY KEY NOT NULL,
	`started_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `revocations` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`subject_hash` text NOT NULL,
	`encrypted_details` blob NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `revocations_id_unique` ON `revocations` (`id`);--> statement-breakpoint
CREATE INDEX `revocations_created_at` ON `revocations` (`created_at`);