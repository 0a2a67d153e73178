CREATE TABLE `camera_drafts` (
	`thread_id` text PRIMARY KEY NOT NULL,
	`mode` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `messages` ADD `report_reason` text;--> statement-breakpoint
CREATE INDEX `messages_by_report` ON `messages` (`role`,`reported_at`);