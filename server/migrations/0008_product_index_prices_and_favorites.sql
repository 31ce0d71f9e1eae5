CREATE TABLE `favorites` (
	`user_id` text NOT NULL,
	`product_id` text NOT NULL,
	`created_at` text NOT NULL,
	PRIMARY KEY(`user_id`, `product_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `price_changes` (
	`product_id` text NOT NULL,
	`store_id` text NOT NULL,
	`date` text NOT NULL,
	`price_cents` integer,
	PRIMARY KEY(`product_id`, `store_id`, `date`),
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `product_documents` (
	`key` integer PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`fingerprint` text NOT NULL,
	`document` text NOT NULL,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `product_documents_productId_unique` ON `product_documents` (`product_id`);--> statement-breakpoint
CREATE TABLE `product_filters` (
	`key` integer PRIMARY KEY NOT NULL,
	`lowest_price_cents` integer,
	`skin_type_mask` integer NOT NULL,
	`concern_mask` integer NOT NULL,
	`group_mask` integer NOT NULL,
	`leave_on_group_mask` integer NOT NULL,
	`has_full_ingredient_list` integer NOT NULL,
	`min_tone` integer NOT NULL,
	`max_tone` integer NOT NULL,
	`name_length` integer NOT NULL,
	`category` text NOT NULL,
	`brand_key` text NOT NULL,
	`offer_count` integer DEFAULT 0 NOT NULL,
	`lowest_price_checked_at` text,
	FOREIGN KEY (`key`) REFERENCES `product_documents`(`key`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `product_filters_brand_key` ON `product_filters` (`brand_key`);--> statement-breakpoint
CREATE TABLE `search_words` (
	`word` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE `products` ADD `is_ingredient_list_complete` integer;--> statement-breakpoint
CREATE VIRTUAL TABLE `product_search` USING fts5(
	`name`, `tags`, `ingredients`,
	content = '', contentless_delete = 1, detail = column, tokenize = "ascii tokenchars '_'"
);
--> statement-breakpoint
INSERT INTO `price_changes` (`product_id`, `store_id`, `date`, `price_cents`)
SELECT `product_id`, `store_id`, date(`checked_at`, '-3 hours'), `price_cents` FROM `offers`;
--> statement-breakpoint
CREATE TRIGGER `stores_after_insert` AFTER INSERT ON `stores` BEGIN
	INSERT INTO `catalog_revisions` VALUES (1, 1) ON CONFLICT DO UPDATE SET `revision` = `revision` + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `stores_after_update` AFTER UPDATE ON `stores` BEGIN
	INSERT INTO `catalog_revisions` VALUES (1, 1) ON CONFLICT DO UPDATE SET `revision` = `revision` + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `stores_after_delete` AFTER DELETE ON `stores` BEGIN
	INSERT INTO `catalog_revisions` VALUES (1, 1) ON CONFLICT DO UPDATE SET `revision` = `revision` + 1;
END;
