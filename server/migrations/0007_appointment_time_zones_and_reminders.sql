-- An appointment kept the time zone that its professional had at booking.
UPDATE `appointments`
SET `time_zone` = `professionals`.`time_zone`
FROM `professionals`
WHERE `professionals`.`id` = `appointments`.`professional_id`
  AND `professionals`.`time_zone` <> `appointments`.`time_zone`;
--> statement-breakpoint
UPDATE `appointments`
SET `remind_at` = strftime('%Y-%m-%dT%H:%M:%fZ', `starts_at`, '-1 day')
WHERE `status` = 'confirmed' AND `starts_at` > strftime('%Y-%m-%dT%H:%M:%fZ', 'now');
