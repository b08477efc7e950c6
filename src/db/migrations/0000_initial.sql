CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`local_path` text NOT NULL,
	`mime` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`uploaded_url` text,
	`upload_id` text
);
--> statement-breakpoint
CREATE TABLE `conversations` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`scope` text NOT NULL,
	`folder_id` text,
	`title` text NOT NULL,
	`model_ref` text NOT NULL,
	`model_name` text NOT NULL,
	`tools_enabled` integer DEFAULT false NOT NULL,
	`extension_ids` text NOT NULL,
	`current_leaf_id` text,
	`remote_id` text,
	`origin_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`folder_id`) REFERENCES `folders`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `conversations_id_unique` ON `conversations` (`id`);--> statement-breakpoint
CREATE INDEX `conversations_by_scope` ON `conversations` (`scope`,`updated_at`);--> statement-breakpoint
CREATE INDEX `conversations_by_folder` ON `conversations` (`folder_id`,`updated_at`);--> statement-breakpoint
CREATE TABLE `draft_attachments` (
	`draft_key` text NOT NULL,
	`attachment_id` text NOT NULL,
	PRIMARY KEY(`draft_key`, `attachment_id`),
	FOREIGN KEY (`draft_key`) REFERENCES `drafts`(`key`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`attachment_id`) REFERENCES `attachments`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `extensions` (
	`site_id` text NOT NULL,
	`id` text NOT NULL,
	`type` text NOT NULL,
	`name` text NOT NULL,
	`description` text NOT NULL,
	`unavailable_reason` text,
	`exclusive_group` text,
	PRIMARY KEY(`site_id`, `id`),
	FOREIGN KEY (`site_id`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`scope` text NOT NULL,
	`name` text NOT NULL,
	`order` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_models` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`family` text NOT NULL,
	`file_name` text NOT NULL,
	`projector_file_name` text,
	`size_mb` integer NOT NULL,
	`min_ram_mb` integer NOT NULL,
	`license` text,
	`state` text NOT NULL,
	`progress` real NOT NULL,
	`local_path` text,
	`failure` text,
	`resume_data` text
);
--> statement-breakpoint
CREATE TABLE `message_attachments` (
	`message_id` text NOT NULL,
	`attachment_id` text NOT NULL,
	PRIMARY KEY(`message_id`, `attachment_id`),
	FOREIGN KEY (`message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`attachment_id`) REFERENCES `attachments`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `message_attachments_by_attachment` ON `message_attachments` (`attachment_id`);--> statement-breakpoint
CREATE TABLE `messages` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`conversation_id` text NOT NULL,
	`parent_id` text,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`reasoning` text DEFAULT '' NOT NULL,
	`model_ref` text NOT NULL,
	`model_name` text NOT NULL,
	`state` text NOT NULL,
	`failure` text,
	`notices` text DEFAULT '[]' NOT NULL,
	`is_local_only` integer DEFAULT false NOT NULL,
	`is_image_request` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `messages_id_unique` ON `messages` (`id`);--> statement-breakpoint
CREATE INDEX `messages_by_parent` ON `messages` (`conversation_id`,`parent_id`);--> statement-breakpoint
CREATE INDEX `messages_by_state` ON `messages` (`state`);--> statement-breakpoint
CREATE TABLE `server_models` (
	`site_id` text NOT NULL,
	`id` text NOT NULL,
	`provider` text NOT NULL,
	`name` text NOT NULL,
	`supports_images` integer DEFAULT false NOT NULL,
	`supports_vision` integer DEFAULT false NOT NULL,
	`supports_tools` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`site_id`, `id`),
	FOREIGN KEY (`site_id`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `site_tools` (
	`site_id` text NOT NULL,
	`name` text NOT NULL,
	`description` text NOT NULL,
	`mutating` integer DEFAULT false NOT NULL,
	`is_destructive` integer DEFAULT false NOT NULL,
	`unavailable_reason` text,
	PRIMARY KEY(`site_id`, `name`),
	FOREIGN KEY (`site_id`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sites` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`protocol` text NOT NULL,
	`base_url` text NOT NULL,
	`api_url` text NOT NULL,
	`username` text NOT NULL,
	`token_ref` text NOT NULL,
	`credential_id` text,
	`plugin_version` text NOT NULL,
	`cms_version` text,
	`needs_rescan` integer DEFAULT false NOT NULL,
	`last_sync_at` integer
);
--> statement-breakpoint
CREATE TABLE `tool_calls` (
	`id` text PRIMARY KEY NOT NULL,
	`original_id` text NOT NULL,
	`origin_id` text NOT NULL,
	`message_id` text NOT NULL,
	`tool` text NOT NULL,
	`args` text NOT NULL,
	`mutating` integer DEFAULT false NOT NULL,
	`status` text NOT NULL,
	`result` text,
	`is_partial` integer DEFAULT false NOT NULL,
	`rejection_reason` text,
	`job_id` text,
	`is_repeat` integer DEFAULT false NOT NULL,
	`subject_title` text,
	`undo_ref` text,
	`is_undone` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `tool_calls_by_message` ON `tool_calls` (`message_id`);--> statement-breakpoint
CREATE INDEX `tool_calls_by_status` ON `tool_calls` (`status`);--> statement-breakpoint
CREATE INDEX `tool_calls_by_original` ON `tool_calls` (`original_id`);--> statement-breakpoint
CREATE INDEX `tool_calls_by_origin` ON `tool_calls` (`origin_id`,`tool`);