DROP INDEX `messages_by_time`;--> statement-breakpoint
ALTER TABLE `messages` ADD `search_signature` text;--> statement-breakpoint
CREATE INDEX `messages_by_time` ON `messages` (`role`,`created_at`,`id`,`block_reason`,`reported_at`,`search_signature`);