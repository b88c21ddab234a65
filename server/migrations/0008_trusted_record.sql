CREATE TABLE "known_sources" (
	"user_id" uuid NOT NULL,
	"source_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "known_sources_user_id_source_hash_pk" PRIMARY KEY("user_id","source_hash")
);
--> statement-breakpoint
CREATE TABLE "cancelled_uploads" (
	"child_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "cancelled_uploads_child_id_file_id_pk" PRIMARY KEY("child_id","file_id")
);
--> statement-breakpoint
CREATE TABLE "clock_readings" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"trusted" timestamp (3) with time zone NOT NULL,
	"doubted" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "note_versions" (
	"note_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"summary" text NOT NULL,
	"home_activities" text NOT NULL,
	"scores" jsonb NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "note_versions_note_id_revision_pk" PRIMARY KEY("note_id","revision")
);
--> statement-breakpoint
DROP INDEX "users_name_search";--> statement-breakpoint
DROP INDEX "users_email_search";--> statement-breakpoint
DROP INDEX "children_name_search";--> statement-breakpoint
DROP INDEX "tickets_subject_search";--> statement-breakpoint
ALTER TABLE "code_requests" ADD COLUMN "user_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "pending_email" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "suspended_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "outcome" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "minutes" integer;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "minutes_corrected" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "attendances" ADD COLUMN "present_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "attendances" ADD COLUMN "seconds_together" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "children" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "children" ADD COLUMN "notes_revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "children" ADD COLUMN "deletion_requested_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "goals" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "files" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "goal_scores" ADD COLUMN "goal_title" text;--> statement-breakpoint
UPDATE "goal_scores" SET "goal_title" = "goals"."title" FROM "goals" WHERE "goals"."id" = "goal_id";--> statement-breakpoint
ALTER TABLE "goal_scores" ALTER COLUMN "goal_title" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "session_notes" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "therapist_id" uuid;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "moved_from" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "therapist_profiles" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "therapist_profiles" ADD COLUMN "hours_revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "known_sources" ADD CONSTRAINT "known_sources_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cancelled_uploads" ADD CONSTRAINT "cancelled_uploads_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_versions" ADD CONSTRAINT "note_versions_note_id_session_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."session_notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "code_requests" ADD CONSTRAINT "code_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_therapist_id_users_id_fk" FOREIGN KEY ("therapist_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "children_deletion_requested_at_id_index" ON "children" USING btree ("deletion_requested_at","id") WHERE "children"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "notifications_therapist_id_index" ON "notifications" USING btree ("therapist_id") WHERE "notifications"."therapist_id" is not null;--> statement-breakpoint
CREATE INDEX "users_name_search" ON "users" USING gin ((case when octet_length("display_name") = length("display_name") then "display_name" else translate(regexp_replace(normalize("display_name", NFKD), '[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u0640\u064b-\u065f\u0670\u00ad\u200b-\u200f\u202a-\u202e\u2066-\u2069]', '', 'g'), 'øØłŁđĐıħĦ’‘ʼʻ', 'oOlLdDihH''''''''') end) gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "users_email_search" ON "users" USING gin ((case when octet_length("email") = length("email") then "email" else translate(regexp_replace(normalize("email", NFKD), '[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u0640\u064b-\u065f\u0670\u00ad\u200b-\u200f\u202a-\u202e\u2066-\u2069]', '', 'g'), 'øØłŁđĐıħĦ’‘ʼʻ', 'oOlLdDihH''''''''') end) gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "children_name_search" ON "children" USING gin ((case when octet_length("name") = length("name") then "name" else translate(regexp_replace(normalize("name", NFKD), '[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u0640\u064b-\u065f\u0670\u00ad\u200b-\u200f\u202a-\u202e\u2066-\u2069]', '', 'g'), 'øØłŁđĐıħĦ’‘ʼʻ', 'oOlLdDihH''''''''') end) gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "tickets_subject_search" ON "tickets" USING gin ((case when octet_length("subject") = length("subject") then "subject" else translate(regexp_replace(normalize("subject", NFKD), '[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u0640\u064b-\u065f\u0670\u00ad\u200b-\u200f\u202a-\u202e\u2066-\u2069]', '', 'g'), 'øØłŁđĐıħĦ’‘ʼʻ', 'oOlLdDihH''''''''') end) gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
UPDATE "bookings" SET "outcome" = 'held', "minutes" = date_part('epoch', "end_at" - "start_at") / 60
	WHERE "status" = 'completed';--> statement-breakpoint
-- Whose absence it was is not known where staff cancelled.
UPDATE "bookings" SET "outcome" = CASE "cancelled_by" WHEN "parent_id" THEN 'child_absent' ELSE 'therapist_absent' END
	WHERE "status" = 'cancelled' AND "cancelled_by" IN ("parent_id", "therapist_id");--> statement-breakpoint
UPDATE "therapist_profiles" SET "verified" = false WHERE "status" IN ('rejected', 'suspended');--> statement-breakpoint
-- A row here says that erased records may still be in the database's files. See scrub.ts.
-- It has no key, so that transactions that erase never wait for each other.
CREATE TABLE "pending_scrubs" (
	"started" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
-- A restore drops the tables, which leaves the function.
CREATE OR REPLACE FUNCTION "ask_for_scrub"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO "pending_scrubs" SELECT WHERE NOT EXISTS (SELECT FROM "pending_scrubs" WHERE NOT "started");
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER "ask_for_scrub" AFTER DELETE ON "users" FOR EACH ROW EXECUTE FUNCTION "ask_for_scrub"();--> statement-breakpoint
CREATE TRIGGER "ask_for_scrub" AFTER DELETE ON "children" FOR EACH ROW EXECUTE FUNCTION "ask_for_scrub"();--> statement-breakpoint
CREATE TRIGGER "ask_for_scrub" AFTER DELETE ON "files" FOR EACH ROW EXECUTE FUNCTION "ask_for_scrub"();--> statement-breakpoint
-- Earlier releases kept no record of what they erased.
INSERT INTO "pending_scrubs" SELECT WHERE EXISTS (SELECT FROM "users");
