DROP INDEX "bookings_therapist_id_end_at_index";--> statement-breakpoint
CREATE INDEX "email_codes_user_id_index" ON "email_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_by_name" ON "users" USING btree (lower("display_name"),"id");--> statement-breakpoint
CREATE INDEX "users_by_role_and_name" ON "users" USING btree ("role",lower("display_name"),"id");--> statement-breakpoint
CREATE INDEX "users_deletion_requested_at_id_index" ON "users" USING btree ("deletion_requested_at","id") WHERE "users"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "bookings_unsettled" ON "bookings" USING btree ("start_at","id") WHERE "bookings"."status" not in ('completed', 'cancelled');--> statement-breakpoint
CREATE INDEX "bookings_unsettled_by_therapist" ON "bookings" USING btree ("therapist_id","start_at","id") WHERE "bookings"."status" not in ('completed', 'cancelled');--> statement-breakpoint
CREATE INDEX "bookings_cancelled_by_index" ON "bookings" USING btree ("cancelled_by") WHERE "bookings"."cancelled_by" is not null;--> statement-breakpoint
CREATE INDEX "attendances_user_id_index" ON "attendances" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "call_passes_booking_id_index" ON "call_passes" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "children_photo_id_index" ON "children" USING btree ("photo_id") WHERE "children"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "stored_objects_held_until_index" ON "stored_objects" USING btree ("held_until") WHERE "stored_objects"."held_until" is not null;--> statement-breakpoint
CREATE INDEX "therapist_profiles_status_index" ON "therapist_profiles" USING btree ("status");--> statement-breakpoint
CREATE INDEX "therapist_profiles_photo_id_index" ON "therapist_profiles" USING btree ("photo_id") WHERE "therapist_profiles"."photo_id" is not null;