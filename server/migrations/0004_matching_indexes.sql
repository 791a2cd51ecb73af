DROP INDEX "teacher_profiles_point_index";--> statement-breakpoint
DROP INDEX "job_shifts_booked_index";--> statement-breakpoint
ALTER TABLE "teacher_profiles" ADD COLUMN "travel_area" "box" GENERATED ALWAYS AS (box(
      point(lng - radius_km / (110 * cosd(lat)), lat - radius_km / 110.0),
      point(lng + radius_km / (110 * cosd(lat)), lat + radius_km / 110.0)
    )) STORED;--> statement-breakpoint
CREATE INDEX "teacher_profiles_travel_area_index" ON "teacher_profiles" USING gist ("travel_area") WHERE is_verified;--> statement-breakpoint
CREATE INDEX "job_shifts_booked_index" ON "job_shifts" USING btree ("ends_at","starts_at","teacher_id") WHERE teacher_id is not null;