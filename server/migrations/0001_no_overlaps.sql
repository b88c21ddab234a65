CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_therapist_no_overlap"
  EXCLUDE USING gist ("therapist_id" WITH =, tstzrange("start_at", "end_at") WITH &&)
  WHERE ("status" <> 'cancelled');
--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_child_no_overlap"
  EXCLUDE USING gist ("child_id" WITH =, tstzrange("start_at", "end_at") WITH &&)
  WHERE ("status" <> 'cancelled');
