CREATE TABLE `analyses` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`created_at` text NOT NULL,
	`source` text NOT NULL,
	`model_version` text,
	`skin_type` text NOT NULL,
	`tone` integer NOT NULL,
	`texture` integer NOT NULL,
	`oiliness` integer NOT NULL,
	`concerns` text NOT NULL,
	`covered_zones` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `analyses_user_id_created_at` ON `analyses` (`user_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `appointments` (
	`id` text PRIMARY KEY NOT NULL,
	`patient_id` text NOT NULL,
	`slot_id` text,
	`professional_id` text,
	`status` text NOT NULL,
	`patient_name` text NOT NULL,
	`note` text,
	`shared_analysis_id` text,
	`created_at` text NOT NULL,
	`professional_name` text NOT NULL,
	`starts_at` text NOT NULL,
	`minutes` integer NOT NULL,
	`time_zone` text NOT NULL,
	FOREIGN KEY (`patient_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`slot_id`) REFERENCES `slots`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`professional_id`) REFERENCES `professionals`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`shared_analysis_id`) REFERENCES `analyses`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `appointments_held_slot_id` ON `appointments` (`slot_id`) WHERE "appointments"."status" in ('pending', 'confirmed', 'completed');--> statement-breakpoint
CREATE INDEX `appointments_slot_id` ON `appointments` (`slot_id`);--> statement-breakpoint
CREATE INDEX `appointments_patient_id_starts_at` ON `appointments` (`patient_id`,`starts_at`);--> statement-breakpoint
CREATE INDEX `appointments_professional_id_status` ON `appointments` (`professional_id`,`status`,`starts_at`);--> statement-breakpoint
CREATE INDEX `appointments_status_starts_at` ON `appointments` (`status`,`starts_at`);--> statement-breakpoint
CREATE INDEX `appointments_shared_analysis_id` ON `appointments` (`shared_analysis_id`);--> statement-breakpoint
CREATE TABLE `sms_outbox` (
	`id` integer PRIMARY KEY NOT NULL,
	`recipient` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `attempts` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`subject_hash` text NOT NULL,
	`expires_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attempts_subject` ON `attempts` (`subject_hash`,`kind`,`expires_at`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`created_at` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_user_id` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `verifications` (
	`id` text PRIMARY KEY NOT NULL,
	`purpose` text NOT NULL,
	`phone` text NOT NULL,
	`user_id` text,
	`code_hash` text,
	`wrong_attempt_count` integer DEFAULT 0 NOT NULL,
	`pending_sign_up` text,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `verifications_phone` ON `verifications` (`phone`);--> statement-breakpoint
CREATE INDEX `verifications_user_id` ON `verifications` (`user_id`);--> statement-breakpoint
CREATE TABLE `catalog_revisions` (
	`id` integer PRIMARY KEY NOT NULL,
	`revision` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `offers` (
	`product_id` text NOT NULL,
	`store_id` text NOT NULL,
	`price_cents` integer NOT NULL,
	`url` text NOT NULL,
	`checked_at` text NOT NULL,
	PRIMARY KEY(`product_id`, `store_id`),
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`store_id`) REFERENCES `stores`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `offers_store_id` ON `offers` (`store_id`);--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`sku` text NOT NULL,
	`name` text NOT NULL,
	`brand` text NOT NULL,
	`category` text NOT NULL,
	`skin_types` text NOT NULL,
	`concerns` text NOT NULL,
	`min_tone` integer NOT NULL,
	`max_tone` integer NOT NULL,
	`ingredients` text NOT NULL,
	`key_ingredients` text NOT NULL,
	`texture` text,
	`spf` integer,
	`is_tinted` integer NOT NULL,
	`size` text,
	`image_url` text,
	`retired_at` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `products_sku_unique` ON `products` (`sku`);--> statement-breakpoint
CREATE TABLE `stores` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`host` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `stores_name_unique` ON `stores` (`name`);--> statement-breakpoint
CREATE TABLE `clinic_codes` (
	`code_hash` text PRIMARY KEY NOT NULL,
	`phone` text NOT NULL,
	`birth_date` text NOT NULL,
	`analysis_payload` text,
	`used_by` text,
	`created_at` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`used_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `clinic_codes_phone` ON `clinic_codes` (`phone`);--> statement-breakpoint
CREATE INDEX `clinic_codes_used_by` ON `clinic_codes` (`used_by`);--> statement-breakpoint
CREATE TABLE `guardians` (
	`user_id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phone` text NOT NULL,
	`mode` text NOT NULL,
	`confirmed_at` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `professionals` (
	`id` text PRIMARY KEY NOT NULL,
	`phone` text NOT NULL,
	`name` text NOT NULL,
	`specialty` text NOT NULL,
	`registration` text NOT NULL,
	`rqe` text,
	`city` text NOT NULL,
	`address_area` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`time_zone` text NOT NULL,
	`rating_avg` real,
	`rating_count` integer DEFAULT 0 NOT NULL,
	`retired_at` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `professionals_phone_unique` ON `professionals` (`phone`);--> statement-breakpoint
CREATE INDEX `professionals_search` ON `professionals` (`lat`,`lng`,`specialty`,`rating_avg`,`id`) WHERE retired_at is null;--> statement-breakpoint
CREATE TABLE `slots` (
	`id` text PRIMARY KEY NOT NULL,
	`professional_id` text NOT NULL,
	`starts_at` text NOT NULL,
	`minutes` integer NOT NULL,
	FOREIGN KEY (`professional_id`) REFERENCES `professionals`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `slots_professional_id_starts_at` ON `slots` (`professional_id`,`starts_at`);--> statement-breakpoint
CREATE TABLE `reviews` (
	`id` text PRIMARY KEY NOT NULL,
	`professional_id` text NOT NULL,
	`appointment_id` text,
	`stars` integer NOT NULL,
	`text` text NOT NULL,
	`status` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`professional_id`) REFERENCES `professionals`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`appointment_id`) REFERENCES `appointments`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reviews_appointmentId_unique` ON `reviews` (`appointment_id`);--> statement-breakpoint
CREATE INDEX `reviews_professional_id_status` ON `reviews` (`professional_id`,`status`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `routine_steps` (
	`routine_id` text NOT NULL,
	`period` text NOT NULL,
	`category` text NOT NULL,
	`order` integer NOT NULL,
	`role` text NOT NULL,
	`product_id` text,
	`is_manual` integer NOT NULL,
	PRIMARY KEY(`routine_id`, `period`, `category`),
	FOREIGN KEY (`routine_id`) REFERENCES `routines`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `routines` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`based_on_analysis_id` text,
	`baseline_analysis_id` text,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`updates` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`based_on_analysis_id`) REFERENCES `analyses`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`baseline_analysis_id`) REFERENCES `analyses`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `routines_userId_unique` ON `routines` (`user_id`);--> statement-breakpoint
CREATE INDEX `routines_based_on_analysis_id` ON `routines` (`based_on_analysis_id`);--> statement-breakpoint
CREATE INDEX `routines_baseline_analysis_id` ON `routines` (`baseline_analysis_id`);--> statement-breakpoint
CREATE TABLE `step_logs` (
	`user_id` text NOT NULL,
	`date` text NOT NULL,
	`period` text NOT NULL,
	`category` text NOT NULL,
	`step_order` integer,
	`done` integer NOT NULL,
	`logged_at` text NOT NULL,
	PRIMARY KEY(`user_id`, `date`, `period`, `category`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `step_schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`period` text NOT NULL,
	`category` text NOT NULL,
	`weekdays` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `step_schedules_user_id` ON `step_schedules` (`user_id`,`end_date`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`user_id` text PRIMARY KEY NOT NULL,
	`budget` text NOT NULL,
	`city` text,
	`lat` real,
	`lng` real,
	`climate` text NOT NULL,
	`sex` text,
	`sensitivities` text NOT NULL,
	`is_pregnant_or_breastfeeding` integer DEFAULT false NOT NULL,
	`tone_override` integer,
	`skin_type_override` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`phone` text NOT NULL,
	`phone_verified_at` text,
	`password_hash` text NOT NULL,
	`birth_date` text NOT NULL,
	`language` text DEFAULT 'pt-BR' NOT NULL,
	`consent_at` text NOT NULL,
	`disclaimer_at` text NOT NULL,
	`analysis_consent_at` text,
	`analysis_consent_version` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_phone_unique` ON `users` (`phone`);