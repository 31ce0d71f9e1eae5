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
CREATE TABLE `sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`created_at` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_user_id` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `guardians` (
	`user_id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phone` text NOT NULL,
	`mode` text NOT NULL,
	`confirmed_at` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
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