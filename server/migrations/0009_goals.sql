ALTER TABLE `profiles` ADD `goals` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `profiles` ADD `concern_answers` text DEFAULT '{}' NOT NULL;