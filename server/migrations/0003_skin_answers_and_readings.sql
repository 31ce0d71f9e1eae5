CREATE TABLE `analysis_readings` (
	`analysis_id` text NOT NULL,
	`photo_index` integer NOT NULL,
	`reading` text NOT NULL,
	PRIMARY KEY(`analysis_id`, `photo_index`),
	FOREIGN KEY (`analysis_id`) REFERENCES `analyses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `profiles` ADD `skin_answers` text;--> statement-breakpoint
ALTER TABLE `profiles` ADD `tone_answered_at` text;--> statement-breakpoint
ALTER TABLE `profiles` ADD `skin_type_answered_at` text;--> statement-breakpoint
ALTER TABLE `profiles` ADD `skin_questions_seen_at` text;--> statement-breakpoint
ALTER TABLE `analyses` ADD `skin_type_source` text DEFAULT 'photo' NOT NULL;--> statement-breakpoint
ALTER TABLE `analyses` ADD `tone_source` text DEFAULT 'photo' NOT NULL;--> statement-breakpoint
ALTER TABLE `analyses` ADD `ranges` text;--> statement-breakpoint
ALTER TABLE `analyses` ADD `measurement_noise` text;--> statement-breakpoint
ALTER TABLE `analyses` ADD `hidden_scores` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `analyses` ADD `unconfirmed_concerns` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `analyses` ADD `reading_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `analyses` ADD `may_be_mirrored` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `analyses_user_id_source_created_at` ON `analyses` (`user_id`,`source`,`created_at`);