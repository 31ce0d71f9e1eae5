-- A migration that rebuilds `products` or `offers` drops these triggers and must recreate them.
CREATE TRIGGER `products_after_insert` AFTER INSERT ON `products` BEGIN
	INSERT INTO `catalog_revisions` VALUES (1, 1) ON CONFLICT DO UPDATE SET `revision` = `revision` + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `products_after_update` AFTER UPDATE ON `products` BEGIN
	INSERT INTO `catalog_revisions` VALUES (1, 1) ON CONFLICT DO UPDATE SET `revision` = `revision` + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `products_after_delete` AFTER DELETE ON `products` BEGIN
	INSERT INTO `catalog_revisions` VALUES (1, 1) ON CONFLICT DO UPDATE SET `revision` = `revision` + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `offers_after_insert` AFTER INSERT ON `offers` BEGIN
	INSERT INTO `catalog_revisions` VALUES (1, 1) ON CONFLICT DO UPDATE SET `revision` = `revision` + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `offers_after_update` AFTER UPDATE ON `offers` BEGIN
	INSERT INTO `catalog_revisions` VALUES (1, 1) ON CONFLICT DO UPDATE SET `revision` = `revision` + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `offers_after_delete` AFTER DELETE ON `offers` BEGIN
	INSERT INTO `catalog_revisions` VALUES (1, 1) ON CONFLICT DO UPDATE SET `revision` = `revision` + 1;
END;
