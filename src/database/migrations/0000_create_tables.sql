CREATE TABLE `camera_drafts` (
	`thread_id` text PRIMARY KEY NOT NULL,
	`mode` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `daily_usage` (
	`date` text PRIMARY KEY NOT NULL,
	`messages_used` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`thread_id` text NOT NULL,
	`question_id` text,
	`role` text NOT NULL,
	`status` text NOT NULL,
	`block_reason` text,
	`text` text NOT NULL,
	`language` text NOT NULL,
	`topic_tag` text,
	`search_text` text DEFAULT '' NOT NULL,
	`search_signature` text,
	`image_uri` text,
	`picture_url` text,
	`picture_credit` text,
	`tricky_words` text DEFAULT '[]' NOT NULL,
	`word_meanings` text DEFAULT '[]' NOT NULL,
	`suggestions` text DEFAULT '[]' NOT NULL,
	`reported_at` integer,
	`report_reason` text,
	`local_date` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`thread_id`) REFERENCES `threads`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `messages_by_question` ON `messages` (`question_id`);--> statement-breakpoint
CREATE INDEX `messages_by_thread` ON `messages` (`thread_id`,`role`,`created_at`);--> statement-breakpoint
CREATE INDEX `messages_by_time` ON `messages` (`role`,`created_at`,`id`,`block_reason`,`reported_at`,`search_signature`);--> statement-breakpoint
CREATE INDEX `messages_by_report` ON `messages` (`role`,`reported_at`);--> statement-breakpoint
CREATE INDEX `messages_for_totals` ON `messages` (`role`,`status`,`local_date`,`topic_tag`,`language`,`thread_id`);--> statement-breakpoint
CREATE TABLE `threads` (
	`id` text PRIMARY KEY NOT NULL,
	`mode` text NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`adventure_topic` text,
	`adventure_step` integer DEFAULT 0 NOT NULL,
	`context_token` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE INDEX `threads_by_last_use` ON `threads` (`deleted_at`,`updated_at`);--> statement-breakpoint
CREATE TABLE `entitlements` (
	`is_premium` integer NOT NULL,
	`expires_at` integer,
	`checked_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`install_id` text NOT NULL,
	`nickname` text NOT NULL,
	`age_bracket` text NOT NULL,
	`language` text,
	`pictures_enabled` integer DEFAULT true NOT NULL,
	`auto_read_aloud` integer NOT NULL,
	`share_without_passcode` integer DEFAULT false NOT NULL,
	`theme_id` text DEFAULT 'emerald' NOT NULL,
	`xp` integer DEFAULT 0 NOT NULL,
	`level` integer DEFAULT 1 NOT NULL,
	`streak_count` integer DEFAULT 0 NOT NULL,
	`last_active_date` text,
	`created_at` integer NOT NULL,
	`welcome_ends_at` integer NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE `badge_awards` (
	`badge_id` text PRIMARY KEY NOT NULL,
	`earned_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `daily_tasks` (
	`date` text NOT NULL,
	`task_type` text NOT NULL,
	`action_count` integer DEFAULT 0 NOT NULL,
	`done` integer NOT NULL,
	`claimed_at` integer,
	PRIMARY KEY(`date`, `task_type`)
);
--> statement-breakpoint
CREATE TABLE `pending_celebrations` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`badge_id` text,
	`level` integer
);
--> statement-breakpoint
CREATE TABLE `qotds` (
	`date` text PRIMARY KEY NOT NULL,
	`language` text NOT NULL,
	`question` text NOT NULL,
	`answer` text NOT NULL,
	`answered` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `xp_events` (
	`id` text PRIMARY KEY NOT NULL,
	`idempotency_key` text NOT NULL,
	`source` text NOT NULL,
	`amount` integer NOT NULL,
	`at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `xp_events_idempotencyKey_unique` ON `xp_events` (`idempotency_key`);--> statement-breakpoint
CREATE INDEX `xp_events_by_time` ON `xp_events` (`at`,`source`,`amount`);--> statement-breakpoint
CREATE TABLE `quiz_results` (
	`id` text PRIMARY KEY NOT NULL,
	`score` integer NOT NULL,
	`taken_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `word_lookups` (
	`id` text PRIMARY KEY NOT NULL,
	`term` text NOT NULL,
	`language` text NOT NULL,
	`meaning` text NOT NULL,
	`block_reason` text,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `word_lookups_by_time` ON `word_lookups` (`created_at`);--> statement-breakpoint
CREATE INDEX `word_lookups_by_block_reason` ON `word_lookups` (`block_reason`,`created_at`);--> statement-breakpoint
CREATE TABLE `words` (
	`id` text PRIMARY KEY NOT NULL,
	`term` text NOT NULL,
	`term_key` text NOT NULL,
	`language` text NOT NULL,
	`meaning` text NOT NULL,
	`source_message_id` text,
	`last_missed_at` integer,
	`added_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `words_by_term` ON `words` (`term_key`,`language`);--> statement-breakpoint
CREATE INDEX `words_by_time` ON `words` (`added_at`);