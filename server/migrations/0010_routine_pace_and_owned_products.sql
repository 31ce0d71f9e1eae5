CREATE TABLE `owned_products` (
	`user_id` text NOT NULL,
	`id` text NOT NULL,
	`description` text,
	`created_at` text NOT NULL,
	PRIMARY KEY(`user_id`, `id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `routine_steps` ADD `custom_product_id` text;--> statement-breakpoint
ALTER TABLE `routine_steps` ADD `start_date` text DEFAULT '1970-01-01' NOT NULL;--> statement-breakpoint
ALTER TABLE `routines` ADD `pace` text DEFAULT 'complete' NOT NULL;--> statement-breakpoint
ALTER TABLE `routines` ADD `plan_start_date` text;--> statement-breakpoint
ALTER TABLE `routines` ADD `inactive_steps` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `routines` ADD `past_products` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `routines` ADD `cheaper_swap` text;