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
