CREATE TABLE `reported_answers` (
	`id` text PRIMARY KEY NOT NULL,
	`origin` text NOT NULL,
	`text` text NOT NULL,
	`answer` text NOT NULL,
	`language` text NOT NULL,
	`report_reason` text NOT NULL,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reported_answers_answer_unique` ON `reported_answers` (`answer`);--> statement-breakpoint
CREATE INDEX `reported_answers_by_time` ON `reported_answers` (`created_at`);