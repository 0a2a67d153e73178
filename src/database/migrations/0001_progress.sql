CREATE TABLE `active_days` (
	`date` text PRIMARY KEY NOT NULL,
	`streak_count` integer NOT NULL,
	`last_message_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `activity_counters` (
	`name` text PRIMARY KEY NOT NULL,
	`value` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_celebrations` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`badge_id` text,
	`level` integer
);
--> statement-breakpoint
ALTER TABLE `daily_tasks` ADD `action_count` integer DEFAULT 0 NOT NULL;