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
DROP INDEX `words_by_term`;--> statement-breakpoint
CREATE INDEX `words_by_time` ON `words` (`added_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `words_by_term` ON `words` (`term_key`,`language`);