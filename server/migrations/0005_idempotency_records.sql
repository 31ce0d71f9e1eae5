CREATE TABLE `idempotency_records` (
	`id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`fingerprint` text,
	`encrypted_response` blob,
	`session_token_hash` text,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`session_token_hash`) REFERENCES `sessions`(`token_hash`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `idempotency_records_session` ON `idempotency_records` (`session_token_hash`);--> statement-breakpoint
CREATE INDEX `idempotency_records_expires_at` ON `idempotency_records` (`expires_at`);