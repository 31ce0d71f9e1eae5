CREATE TABLE `family_events` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`kind` text NOT NULL,
	`professional_name` text,
	`minute_count` integer,
	`is_seen` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `family_events_user_id_created_at` ON `family_events` (`user_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `family_events_created_at` ON `family_events` (`created_at`);--> statement-breakpoint
CREATE TABLE `usage_days` (
	`user_id` text NOT NULL,
	`date` text NOT NULL,
	`epoch_minutes` text NOT NULL,
	PRIMARY KEY(`user_id`, `date`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `usage_days_date` ON `usage_days` (`date`);--> statement-breakpoint
ALTER TABLE `guardians` ADD `phone_verified_at` text;--> statement-breakpoint
ALTER TABLE `guardians` ADD `invited_at` text;--> statement-breakpoint
ALTER TABLE `guardians` ADD `guardian_user_id` text REFERENCES users(id) ON DELETE set null;--> statement-breakpoint
ALTER TABLE `guardians` ADD `linked_at` text;--> statement-breakpoint
ALTER TABLE `guardians` ADD `nickname` text;--> statement-breakpoint
ALTER TABLE `guardians` ADD `are_store_links_allowed` integer;--> statement-breakpoint
ALTER TABLE `guardians` ADD `daily_limit_minutes` integer;--> statement-breakpoint
ALTER TABLE `guardians` ADD `is_analysis_allowed` integer DEFAULT true NOT NULL;--> statement-breakpoint
CREATE INDEX `guardians_phone` ON `guardians` (`phone`);--> statement-breakpoint
CREATE INDEX `guardians_guardian_user_id` ON `guardians` (`guardian_user_id`);--> statement-breakpoint
ALTER TABLE `appointments` ADD `is_withheld` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `appointments` ADD `approval_expires_at` text;--> statement-breakpoint
ALTER TABLE `appointments` ADD `requested_analysis_id` text REFERENCES analyses(id) ON DELETE set null;--> statement-breakpoint
ALTER TABLE `appointments` ADD `requests_context` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `appointments` ADD `replaced_appointment_id` text REFERENCES appointments(id) ON DELETE cascade;--> statement-breakpoint
CREATE INDEX `appointments_approval_expires_at` ON `appointments` (`approval_expires_at`) WHERE approval_expires_at is not null;--> statement-breakpoint
CREATE INDEX `appointments_requested_analysis_id` ON `appointments` (`requested_analysis_id`) WHERE requested_analysis_id is not null;--> statement-breakpoint
CREATE INDEX `appointments_replaced_appointment_id` ON `appointments` (`replaced_appointment_id`) WHERE replaced_appointment_id is not null;--> statement-breakpoint
-- Only under supervision did the guardian's phone receive a code.
UPDATE `guardians` SET `phone_verified_at` = `confirmed_at` WHERE `mode` = 'supervision';
