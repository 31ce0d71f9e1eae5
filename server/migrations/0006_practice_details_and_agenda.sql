CREATE TABLE `blocked_days` (
	`professional_id` text NOT NULL,
	`date` text NOT NULL,
	PRIMARY KEY(`professional_id`, `date`),
	FOREIGN KEY (`professional_id`) REFERENCES `professionals`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
DROP INDEX `appointments_held_slot_id`;--> statement-breakpoint
ALTER TABLE `appointments` ADD `shares_context` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `appointments` ADD `remind_at` text;--> statement-breakpoint
ALTER TABLE `appointments` ADD `previous_starts_at` text;--> statement-breakpoint
ALTER TABLE `appointments` ADD `reschedule_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX `appointments_remind_at` ON `appointments` (`remind_at`) WHERE remind_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX `appointments_held_slot_id` ON `appointments` (`slot_id`) WHERE "appointments"."status" not in ('declined', 'cancelled');--> statement-breakpoint
DROP INDEX `professionals_search`;--> statement-breakpoint
ALTER TABLE `professionals` ADD `street_address` text;--> statement-breakpoint
ALTER TABLE `professionals` ADD `practice_phone` text;--> statement-breakpoint
ALTER TABLE `professionals` ADD `fee_cents` integer;--> statement-breakpoint
ALTER TABLE `professionals` ADD `health_plans` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `professionals` ADD `health_plan_keys` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `professionals` ADD `biography` text;--> statement-breakpoint
ALTER TABLE `professionals` ADD `focus_areas` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `professionals` ADD `replaced_details` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX `professionals_search` ON `professionals` (`lat`,`lng`,`specialty`,`rating_avg`,`id`,`health_plan_keys`) WHERE retired_at is null;--> statement-breakpoint
ALTER TABLE `slots` ADD `is_blocked` integer DEFAULT false NOT NULL;