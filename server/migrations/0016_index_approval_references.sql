DROP INDEX `appointments_requested_analysis_id`;--> statement-breakpoint
DROP INDEX `appointments_replaced_appointment_id`;--> statement-breakpoint
CREATE INDEX `appointments_requested_analysis_id` ON `appointments` (`requested_analysis_id`);--> statement-breakpoint
CREATE INDEX `appointments_replaced_appointment_id` ON `appointments` (`replaced_appointment_id`);