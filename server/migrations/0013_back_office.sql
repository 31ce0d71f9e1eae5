CREATE TABLE `form_submissions` (
	`key` text PRIMARY KEY NOT NULL,
	`session_token_hash` text NOT NULL,
	`encrypted_outcome` blob NOT NULL,
	FOREIGN KEY (`session_token_hash`) REFERENCES `staff_sessions`(`token_hash`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `form_submissions_session_token_hash` ON `form_submissions` (`session_token_hash`);--> statement-breakpoint
CREATE TABLE `product_images` (
	`id` text PRIMARY KEY NOT NULL,
	`bytes` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `retired_offers` (
	`product_id` text NOT NULL,
	`store_id` text NOT NULL,
	`price_cents` integer NOT NULL,
	`url` text NOT NULL,
	`checked_at` text NOT NULL,
	`is_retired_with_store` integer NOT NULL,
	PRIMARY KEY(`product_id`, `store_id`),
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`store_id`) REFERENCES `stores`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `retired_offers_store_id` ON `retired_offers` (`store_id`);--> statement-breakpoint
CREATE TABLE `clinics` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `clinics_name_unique` ON `clinics` (`name`);--> statement-breakpoint
CREATE TABLE `audit_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`staff_id` text,
	`topic` text NOT NULL,
	`action` text NOT NULL,
	`reason` text,
	`import_totals` text,
	FOREIGN KEY (`staff_id`) REFERENCES `staff`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `audit_entries_topic` ON `audit_entries` (`topic`);--> statement-breakpoint
CREATE TABLE `audit_subjects` (
	`id` integer PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`record_id` text NOT NULL,
	`label` text NOT NULL,
	`changes` text NOT NULL,
	`note` text,
	`user_id` text,
	`professional_id` text,
	FOREIGN KEY (`entry_id`) REFERENCES `audit_entries`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`professional_id`) REFERENCES `professionals`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `audit_subjects_entry_id` ON `audit_subjects` (`entry_id`);--> statement-breakpoint
CREATE INDEX `audit_subjects_record_id` ON `audit_subjects` (`record_id`);--> statement-breakpoint
CREATE INDEX `audit_subjects_user_id` ON `audit_subjects` (`user_id`);--> statement-breakpoint
CREATE INDEX `audit_subjects_professional_id` ON `audit_subjects` (`professional_id`);--> statement-breakpoint
CREATE TABLE `staff` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`clinic_id` text,
	`password_hash` text NOT NULL,
	`temporary_password_expires_at` text,
	`disabled_at` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`clinic_id`) REFERENCES `clinics`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `staff_email_unique` ON `staff` (`email`);--> statement-breakpoint
CREATE TABLE `staff_sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`staff_id` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`staff_id`) REFERENCES `staff`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
ALTER TABLE `products` ADD `image_id` text;--> statement-breakpoint
ALTER TABLE `stores` ADD `retired_at` text;--> statement-breakpoint
ALTER TABLE `clinic_codes` ADD `id` text;--> statement-breakpoint
ALTER TABLE `clinic_codes` ADD `clinic_id` text REFERENCES clinics(id);--> statement-breakpoint
ALTER TABLE `clinic_codes` ADD `sms_sent_at` text;--> statement-breakpoint
ALTER TABLE `clinic_codes` ADD `revoked_at` text;--> statement-breakpoint
CREATE UNIQUE INDEX `clinic_codes_id_unique` ON `clinic_codes` (`id`);--> statement-breakpoint
CREATE INDEX `clinic_codes_clinic_id` ON `clinic_codes` (`clinic_id`,`created_at`);