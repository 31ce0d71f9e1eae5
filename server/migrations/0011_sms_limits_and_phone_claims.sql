CREATE TABLE `deleted_account_tokens` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`expires_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sms_counts` (
	`date` text NOT NULL,
	`pool` text NOT NULL,
	`message_count` integer NOT NULL,
	PRIMARY KEY(`date`, `pool`)
);
--> statement-breakpoint
CREATE TABLE `__new_users` (
	`id` text PRIMARY KEY NOT NULL,
	`phone` text,
	`displaced_phone` text,
	`phone_verified_at` text,
	`password_hash` text NOT NULL,
	`birth_date` text NOT NULL,
	`language` text DEFAULT 'pt-BR' NOT NULL,
	`time_zone` text DEFAULT 'America/Sao_Paulo' NOT NULL,
	`consent_at` text NOT NULL,
	`disclaimer_at` text NOT NULL,
	`analysis_consent_at` text,
	`analysis_consent_version` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
INSERT INTO `__new_users`("id", "phone", "phone_verified_at", "password_hash", "birth_date", "language", "time_zone", "consent_at", "disclaimer_at", "analysis_consent_at", "analysis_consent_version", "created_at") SELECT "id", "phone", "phone_verified_at", "password_hash", "birth_date", "language", "time_zone", "consent_at", "disclaimer_at", "analysis_consent_at", "analysis_consent_version", "created_at" FROM `users`;--> statement-breakpoint
DROP TABLE `users`;--> statement-breakpoint
ALTER TABLE `__new_users` RENAME TO `users`;--> statement-breakpoint
CREATE UNIQUE INDEX `users_phone_unique` ON `users` (`phone`);--> statement-breakpoint
CREATE INDEX `users_displaced_phone` ON `users` (`displaced_phone`);--> statement-breakpoint
CREATE TABLE `__new_sms_outbox` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`recipient` text NOT NULL,
	`text` text NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
INSERT INTO `__new_sms_outbox`("id", "recipient", "text") SELECT "id", "recipient", "text" FROM `sms_outbox`;--> statement-breakpoint
DROP TABLE `sms_outbox`;--> statement-breakpoint
ALTER TABLE `__new_sms_outbox` RENAME TO `sms_outbox`;--> statement-breakpoint
CREATE INDEX `sms_outbox_recipient` ON `sms_outbox` (`recipient`);--> statement-breakpoint
CREATE INDEX `sessions_expires_at` ON `sessions` (`expires_at`);--> statement-breakpoint
CREATE INDEX `attempts_expires_at` ON `attempts` (`expires_at`);