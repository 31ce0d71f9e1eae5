-- An existing override outranks every existing clinic analysis, and no later one.
UPDATE `profiles` SET `tone_answered_at` = strftime('%Y-%m-%dT%H:%M:%fZ') WHERE `tone_override` IS NOT NULL;--> statement-breakpoint
UPDATE `profiles` SET `skin_type_answered_at` = strftime('%Y-%m-%dT%H:%M:%fZ') WHERE `skin_type_override` IS NOT NULL;--> statement-breakpoint
UPDATE `analyses` SET `skin_type_source` = 'clinic', `tone_source` = 'clinic' WHERE `source` = 'clinic';
