CREATE TYPE "public"."challenge_purpose" AS ENUM('sign_up', 'password_reset');--> statement-breakpoint
CREATE TYPE "public"."user_language" AS ENUM('ar', 'en');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('teacher', 'student');--> statement-breakpoint
CREATE TYPE "public"."assignment_status" AS ENUM('published', 'unpublished', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."attachment_usage" AS ENUM('message', 'submission', 'handout', 'feedback', 'ticket');--> statement-breakpoint
CREATE TYPE "public"."upload_purpose" AS ENUM('file', 'chat_image');--> statement-breakpoint
CREATE TYPE "public"."mark_state" AS ENUM('draft', 'returned');--> statement-breakpoint
CREATE TYPE "public"."enrollment" AS ENUM('joined', 'left', 'removed');--> statement-breakpoint
CREATE TYPE "public"."alert_preset" AS ENUM('quiet_please', 'stay_on_topic', 'deadline_reminder', 'session_starting', 'session_ended');--> statement-breakpoint
CREATE TYPE "public"."message_state" AS ENUM('sent', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."message_type" AS ENUM('text', 'image', 'gif', 'voice', 'audio', 'file', 'alert', 'system');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('android', 'ios', 'web');--> statement-breakpoint
CREATE TYPE "public"."room_status" AS ENUM('active', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."room_visibility" AS ENUM('open', 'closed');--> statement-breakpoint
CREATE TYPE "public"."ticket_category" AS ENUM('bug', 'feedback');--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"purpose" "challenge_purpose" NOT NULL,
	"email" text NOT NULL,
	"language" "user_language" NOT NULL,
	"code_hash" text,
	"pending_user" jsonb,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"password_hash" text,
	"role" "user_role" NOT NULL,
	"full_name" text NOT NULL,
	"alias" text NOT NULL,
	"language" "user_language" NOT NULL,
	"push_enabled" boolean DEFAULT true NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"disabled_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"room_id" uuid NOT NULL,
	"client_id" uuid,
	"rev" integer NOT NULL,
	"status" "assignment_status" DEFAULT 'published' NOT NULL,
	"title" text NOT NULL,
	"instructions" text DEFAULT '' NOT NULL,
	"deadline" timestamp (3) with time zone NOT NULL,
	"course_link" text,
	"max_points" numeric(7, 2),
	"handout_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "extensions" (
	"assignment_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"deadline" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "extensions_assignment_id_student_id_pk" PRIMARY KEY("assignment_id","student_id")
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"storage_key" text NOT NULL,
	"thumbnail_key" text,
	"file_name" text NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"duration_sec" integer,
	"width" integer,
	"height" integer,
	"purpose" "upload_purpose" NOT NULL,
	"usage" "attachment_usage",
	"room_id" uuid,
	"assignment_id" uuid,
	"upload_started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "file_writes" (
	"storage_key" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "marks" (
	"assignment_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"state" "mark_state" NOT NULL,
	"points" numeric(7, 2),
	"comment" text NOT NULL,
	"attachment_id" uuid,
	"submission_version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "marks_assignment_id_student_id_state_pk" PRIMARY KEY("assignment_id","student_id","state")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "user_role" NOT NULL,
	"enrollment" "enrollment" NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"status" text GENERATED ALWAYS AS (case when enrollment = 'left' then 'left' when enrollment = 'removed' then 'removed' when suspended then 'suspended' else 'active' end) STORED NOT NULL,
	"muted" boolean DEFAULT false NOT NULL,
	"rev" integer NOT NULL,
	"joined_rev" integer NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"last_read_seq" integer NOT NULL,
	"last_read_at" timestamp (3) with time zone NOT NULL,
	"coursework_version" uuid,
	CONSTRAINT "memberships_room_id_user_id_pk" PRIMARY KEY("room_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"room_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"rev" integer NOT NULL,
	"client_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"type" "message_type" NOT NULL,
	"text" text,
	"search_text" text,
	"alert_preset" "alert_preset",
	"system_key" text,
	"system_params" jsonb,
	"visible_to" uuid,
	"attachment_id" uuid,
	"reply_to_id" uuid,
	"vote_count" integer,
	"answer_id" uuid,
	"pinned" boolean NOT NULL,
	"state" "message_state" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moodle_accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"moodle_user_id" integer NOT NULL,
	"username" text NOT NULL,
	"encrypted_token" text,
	CONSTRAINT "moodle_accounts_moodle_user_id_unique" UNIQUE("moodle_user_id")
);
--> statement-breakpoint
CREATE TABLE "moodle_announcements" (
	"room_id" uuid NOT NULL,
	"course_id" integer NOT NULL,
	"discussion_id" integer NOT NULL,
	"message_id" uuid,
	CONSTRAINT "moodle_announcements_room_id_discussion_id_pk" PRIMARY KEY("room_id","discussion_id")
);
--> statement-breakpoint
CREATE TABLE "moodle_hand_ins" (
	"assignment_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"state" text NOT NULL,
	"reason" text,
	"request_count" integer DEFAULT 1 NOT NULL,
	"is_statement_accepted" boolean DEFAULT false NOT NULL,
	"sent_version" integer,
	"final_version" integer,
	"replaceable_files" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"other_files" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "moodle_hand_ins_assignment_id_student_id_pk" PRIMARY KEY("assignment_id","student_id")
);
--> statement-breakpoint
CREATE TABLE "moodle_imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"room_id" uuid NOT NULL,
	"course_id" integer NOT NULL,
	"moodle_assignment_id" integer NOT NULL,
	"assignment_id" uuid,
	"is_available" boolean NOT NULL,
	"snapshot" jsonb NOT NULL,
	"handouts" jsonb NOT NULL,
	CONSTRAINT "moodle_imports_assignment_id_unique" UNIQUE("assignment_id")
);
--> statement-breakpoint
CREATE TABLE "moodle_links" (
	"room_id" uuid PRIMARY KEY NOT NULL,
	"course_id" integer NOT NULL,
	"course_name" text NOT NULL,
	"is_syncing" boolean DEFAULT false NOT NULL,
	"synced_at" timestamp (3) with time zone,
	"problem" text
);
--> statement-breakpoint
CREATE TABLE "moodle_mark_transfers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"assignment_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"state" text NOT NULL,
	"points" double precision,
	"moodle_points" double precision,
	"sent_comment" text
);
--> statement-breakpoint
CREATE TABLE "mail_opt_outs" (
	"user_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_mails" (
	"notification_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"assignment_id" uuid,
	CONSTRAINT "pending_mails_notification_id_user_id_pk" PRIMARY KEY("notification_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "publications" (
	"assignment_id" uuid PRIMARY KEY NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_registrations" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"device_id" text NOT NULL,
	"platform" "device_platform" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sent_reminders" (
	"assignment_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"deadline" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sent_reminders_assignment_id_student_id_deadline_pk" PRIMARY KEY("assignment_id","student_id","deadline")
);
--> statement-breakpoint
CREATE TABLE "question_votes" (
	"message_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "question_votes_message_id_user_id_pk" PRIMARY KEY("message_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "message_reports" (
	"message_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"dismissed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "message_reports_message_id_reporter_id_pk" PRIMARY KEY("message_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"client_id" uuid,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"search_text" text NOT NULL,
	"visibility" "room_visibility" NOT NULL,
	"join_code" text,
	"course_link" text,
	"status" "room_status" DEFAULT 'active' NOT NULL,
	"teacher_only" boolean DEFAULT false NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"rev" integer DEFAULT 0 NOT NULL,
	"access_version" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_message_at" timestamp (3) with time zone,
	CONSTRAINT "rooms_join_code_unique" UNIQUE("join_code")
);
--> statement-breakpoint
CREATE TABLE "search_slices" (
	"room_id" uuid NOT NULL,
	"block" integer NOT NULL,
	"signature_bit" smallint NOT NULL,
	"bitmap" bit(4096) NOT NULL,
	CONSTRAINT "search_slices_room_id_block_signature_bit_pk" PRIMARY KEY("room_id","block","signature_bit")
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"assignment_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"attachment_ids" uuid[] NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"upload_started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_tickets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid,
	"category" "ticket_category" NOT NULL,
	"message" text NOT NULL,
	"screenshot_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "support_tickets_screenshot_id_unique" UNIQUE("screenshot_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extensions" ADD CONSTRAINT "extensions_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extensions" ADD CONSTRAINT "extensions_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "marks" ADD CONSTRAINT "marks_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "marks" ADD CONSTRAINT "marks_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "marks" ADD CONSTRAINT "marks_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moodle_accounts" ADD CONSTRAINT "moodle_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moodle_announcements" ADD CONSTRAINT "moodle_announcements_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moodle_hand_ins" ADD CONSTRAINT "moodle_hand_ins_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moodle_hand_ins" ADD CONSTRAINT "moodle_hand_ins_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moodle_imports" ADD CONSTRAINT "moodle_imports_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moodle_imports" ADD CONSTRAINT "moodle_imports_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moodle_links" ADD CONSTRAINT "moodle_links_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moodle_mark_transfers" ADD CONSTRAINT "moodle_mark_transfers_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moodle_mark_transfers" ADD CONSTRAINT "moodle_mark_transfers_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_opt_outs" ADD CONSTRAINT "mail_opt_outs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "publications" ADD CONSTRAINT "publications_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_registrations" ADD CONSTRAINT "push_registrations_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_reminders" ADD CONSTRAINT "sent_reminders_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_reminders" ADD CONSTRAINT "sent_reminders_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_votes" ADD CONSTRAINT "question_votes_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_votes" ADD CONSTRAINT "question_votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reports" ADD CONSTRAINT "message_reports_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reports" ADD CONSTRAINT "message_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_tickets" ADD CONSTRAINT "support_tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_tickets" ADD CONSTRAINT "support_tickets_screenshot_id_attachments_id_fk" FOREIGN KEY ("screenshot_id") REFERENCES "public"."attachments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "assignments_room_id_client_id_index" ON "assignments" USING btree ("room_id","client_id");--> statement-breakpoint
CREATE INDEX "attachments_room_id_assignment_id_index" ON "attachments" USING btree ("room_id","assignment_id");--> statement-breakpoint
CREATE INDEX "attachments_ticket_index" ON "attachments" USING btree ("owner_id") WHERE usage = 'ticket';--> statement-breakpoint
CREATE INDEX "attachments_unclaimed_index" ON "attachments" USING btree ("upload_started_at") WHERE usage is null;--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_room_id_seq_index" ON "messages" USING btree ("room_id","seq");--> statement-breakpoint
CREATE INDEX "messages_room_id_rev_index" ON "messages" USING btree ("room_id","rev");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_room_id_client_id_sender_id_index" ON "messages" USING btree ("room_id","client_id","sender_id");--> statement-breakpoint
CREATE INDEX "messages_pinned_index" ON "messages" USING btree ("room_id") WHERE pinned;--> statement-breakpoint
CREATE INDEX "messages_questions_index" ON "messages" USING btree ("room_id") WHERE vote_count is not null;--> statement-breakpoint
CREATE INDEX "messages_files_index" ON "messages" USING btree ("room_id","seq") WHERE attachment_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "messages_attachment_id_index" ON "messages" USING btree ("attachment_id") WHERE attachment_id is not null;--> statement-breakpoint
CREATE INDEX "moodle_hand_ins_waiting_index" ON "moodle_hand_ins" USING btree ("student_id") WHERE state = 'waiting';--> statement-breakpoint
CREATE UNIQUE INDEX "moodle_imports_room_id_moodle_assignment_id_index" ON "moodle_imports" USING btree ("room_id","moodle_assignment_id");--> statement-breakpoint
CREATE INDEX "moodle_links_course_id_index" ON "moodle_links" USING btree ("course_id");--> statement-breakpoint
CREATE UNIQUE INDEX "moodle_mark_transfers_assignment_id_student_id_index" ON "moodle_mark_transfers" USING btree ("assignment_id","student_id");--> statement-breakpoint
CREATE INDEX "pending_mails_user_id_index" ON "pending_mails" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "question_votes_user_id_index" ON "question_votes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "message_reports_room_id_index" ON "message_reports" USING btree ("room_id");--> statement-breakpoint
CREATE UNIQUE INDEX "rooms_owner_id_client_id_index" ON "rooms" USING btree ("owner_id","client_id");--> statement-breakpoint
CREATE INDEX "rooms_open_search_index" ON "rooms" USING gin ("search_text" gin_trgm_ops) WHERE visibility = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "submissions_assignment_id_student_id_version_index" ON "submissions" USING btree ("assignment_id","student_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "submissions_student_id_assignment_id_client_id_index" ON "submissions" USING btree ("student_id","assignment_id","client_id");--> statement-breakpoint
CREATE UNIQUE INDEX "support_tickets_user_id_client_id_index" ON "support_tickets" USING btree ("user_id","client_id");