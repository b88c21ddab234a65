-- Release 0.1.0 stored sessions without notifications. They get the reminders that booking them would
-- have written. No clock is read, so an upgrade and a restore give the same rows on any day. A reminder
-- whose time has passed has expired too: it is neither sent nor listed, and housekeeping removes it.
INSERT INTO "notifications" ("user_id", "kind", "booking_id", "session_at", "at", "push_due_at", "email_due_at", "expires_at")
SELECT person.id, reminder.kind, bookings.id, bookings.start_at, reminder.at, reminder.at, reminder.at, reminder.at + reminder.useful_for
FROM "bookings",
	LATERAL (VALUES (bookings.parent_id), (bookings.therapist_id)) AS person (id),
	LATERAL (VALUES
		('reminder_24h', bookings.start_at - interval '24 hours', interval '23 hours'),
		('reminder_15m', bookings.start_at - interval '15 minutes', interval '15 minutes')
	) AS reminder (kind, at, useful_for)
WHERE bookings.status = 'booked'
	AND person.id IS NOT NULL
	AND reminder.at > bookings.created_at
	AND NOT EXISTS (SELECT FROM "notifications" WHERE notifications.booking_id = bookings.id);--> statement-breakpoint
-- The conditions that a parent can tick were stored in English. Each becomes a code, in its place in the list.
ALTER TABLE "children" ALTER COLUMN "conditions" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "children" ALTER COLUMN "conditions" SET DATA TYPE jsonb USING to_jsonb("conditions");--> statement-breakpoint
ALTER TABLE "children" ALTER COLUMN "conditions" SET DEFAULT '[]';--> statement-breakpoint
UPDATE "children" SET "conditions" = (
	SELECT jsonb_agg(CASE WHEN common.code IS NULL THEN to_jsonb(listed.words) ELSE jsonb_build_object('code', common.code) END ORDER BY listed.place)
	FROM jsonb_array_elements_text("conditions") WITH ORDINALITY AS listed (words, place)
	LEFT JOIN (VALUES
		('Autism', 'autism'),
		('ADHD', 'adhd'),
		('Down syndrome', 'down_syndrome'),
		('Cerebral palsy', 'cerebral_palsy'),
		('Global developmental delay', 'global_developmental_delay'),
		('Learning disability', 'learning_disability')
	) AS common (words, code) USING (words)
)
WHERE "conditions" <> '[]';
