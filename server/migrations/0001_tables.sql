CREATE TYPE "public"."application_origin" AS ENUM('invite', 'apply');--> statement-breakpoint
CREATE TYPE "public"."application_state" AS ENUM('confirmed', 'accepted', 'applied', 'invited', 'declined', 'withdrawn', 'lost');--> statement-breakpoint
CREATE TYPE "public"."job_state" AS ENUM('open', 'filled', 'completed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."withdrawal_cause" AS ENUM('teacher_withdrew', 'overlapping_booking', 'released', 'job_cancelled', 'teacher_unavailable');--> statement-breakpoint
CREATE TYPE "public"."delivery_channel" AS ENUM('push', 'email');--> statement-breakpoint
CREATE TYPE "public"."delivery_status" AS ENUM('sent', 'failed');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('new_job', 'invited', 'confirmed', 'answered', 'cancelled', 'verification', 'filled', 'reopened', 'reminder', 'applied', 'accepted', 'declined', 'withdrawn', 'question');--> statement-breakpoint
CREATE TYPE "public"."organisation_status" AS ENUM('pending', 'verified', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."organisation_type" AS ENUM('school', 'ece');--> statement-breakpoint
CREATE TYPE "public"."teacher_preference" AS ENUM('favourite', 'blocked');--> statement-breakpoint
CREATE TYPE "public"."sector" AS ENUM('ece', 'primary', 'secondary');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('teacher', 'provider_admin', 'verifier');--> statement-breakpoint
CREATE TYPE "public"."user_status" AS ENUM('pending', 'verified', 'rejected', 'suspended', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."audit_action" AS ENUM('submitted', 'resubmitted', 'document_uploaded', 'document_viewed', 'changes_requested', 'check_passed', 'check_failed', 'note_added', 'approved', 'rejected', 'changes_approved', 'changes_rejected', 'suspended', 'reinstated', 'removed_from_team', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."check_kind" AS ENUM('id', 'police_vet', 'registration');--> statement-breakpoint
CREATE TYPE "public"."check_result" AS ENUM('pending', 'pass', 'fail');--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	"origin" "application_origin" NOT NULL,
	"state" "application_state" NOT NULL,
	"withdrawal_cause" "withdrawal_cause",
	"reason" text,
	"confirmed_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"work_date" date NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"period" "tstzrange" GENERATED ALWAYS AS (tstzrange(starts_at, ends_at)) STORED,
	"teacher_id" uuid,
	"teacher_qualified" boolean,
	CONSTRAINT "job_shifts_period_check" CHECK (starts_at < ends_at)
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"organisation_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"request_hash" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"daily_start" text NOT NULL,
	"daily_end" text NOT NULL,
	"time_zone" text NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"sector" "sector" NOT NULL,
	"age_group" text NOT NULL,
	"qualified_required" boolean NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"notes_edited_by" uuid,
	"auto_confirm" boolean DEFAULT false NOT NULL,
	"hourly_rate_cents" integer,
	"state" "job_state" DEFAULT 'open' NOT NULL,
	"filled_by" uuid,
	"match_count" integer DEFAULT 0 NOT NULL,
	"notified_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"opened_at" timestamp with time zone NOT NULL,
	"filled_at" timestamp with time zone,
	CONSTRAINT "jobs_filled_by_check" CHECK (state <> 'filled' or filled_by is not null)
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "questions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"job_id" uuid NOT NULL,
	"asked_by" uuid NOT NULL,
	"text" text NOT NULL,
	"answer" text,
	"answered_by" uuid,
	"pinned" boolean DEFAULT false NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shortlist_entries" (
	"job_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	"rank" integer NOT NULL,
	"score" double precision NOT NULL,
	"score_parts" jsonb NOT NULL,
	"distance_km" double precision NOT NULL,
	CONSTRAINT "shortlist_entries_job_id_teacher_id_pk" PRIMARY KEY("job_id","teacher_id")
);
--> statement-breakpoint
CREATE TABLE "localities" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "localities_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"alternate_names" text[] DEFAULT '{}' NOT NULL,
	"city" text,
	"district" text,
	"region" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"population" integer
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"notification_id" uuid NOT NULL,
	"channel" "delivery_channel" NOT NULL,
	"status" "delivery_status" NOT NULL,
	"is_retryable" boolean DEFAULT false NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "deliveries_notification_id_channel_pk" PRIMARY KEY("notification_id","channel")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"template" text NOT NULL,
	"job_id" uuid,
	"application_id" uuid,
	"question_id" uuid,
	"idempotency_key" text,
	"created_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"type" "organisation_type" NOT NULL,
	"licence_no" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"locality_name" text NOT NULL,
	"region" text NOT NULL,
	"status" "organisation_status" DEFAULT 'pending' NOT NULL,
	"arrival_instructions" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_admins" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"organisation_id" uuid NOT NULL,
	"job_title" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "teacher_preferences" (
	"organisation_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	"preference" "teacher_preference" NOT NULL,
	CONSTRAINT "teacher_preferences_organisation_id_teacher_id_pk" PRIMARY KEY("organisation_id","teacher_id")
);
--> statement-breakpoint
CREATE TABLE "team_invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"organisation_id" uuid NOT NULL,
	"email" text,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "availability_overrides" (
	"teacher_id" uuid NOT NULL,
	"date" date NOT NULL,
	"available" boolean NOT NULL,
	CONSTRAINT "availability_overrides_teacher_id_date_pk" PRIMARY KEY("teacher_id","date")
);
--> statement-breakpoint
CREATE TABLE "teacher_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"is_verified" boolean DEFAULT false NOT NULL,
	"qualified" boolean NOT NULL,
	"radius_km" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"locality_name" text NOT NULL,
	"region" text NOT NULL,
	"sectors" "sector"[] NOT NULL,
	"available_days" integer[] NOT NULL,
	"registration_no" text,
	"photo_id" uuid,
	"travel_area" "box" GENERATED ALWAYS AS (box(
      point(lng - radius_km / (110 * cosd(lat)), lat - radius_km / 110.0),
      point(lng + radius_km / (110 * cosd(lat)), lat + radius_km / 110.0)
    )) STORED
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"content_type" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"push_token" text,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "sign_in_challenges" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" timestamp with time zone,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp with time zone,
	"request_times" timestamp with time zone[] DEFAULT '{}' NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"role" "user_role",
	"status" "user_status" DEFAULT 'pending' NOT NULL,
	"display_name" text,
	"phone" text,
	"notify_push" boolean DEFAULT true NOT NULL,
	"notify_email" boolean DEFAULT true NOT NULL,
	"notify_new_job_email" boolean DEFAULT true NOT NULL,
	"verifier_note" text,
	"revision" integer DEFAULT 0 NOT NULL,
	"vetting_consent_at" timestamp with time zone,
	"submitted_at" timestamp with time zone,
	"is_resubmitted" boolean DEFAULT false NOT NULL,
	"pending_changes" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"purged_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"subject_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"action" "audit_action" NOT NULL,
	"check_kind" "check_kind",
	"note" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "verification_docs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "check_kind" NOT NULL,
	"is_replacement" boolean DEFAULT false NOT NULL,
	"file_id" uuid,
	"uploaded_at" timestamp with time zone,
	"result" "check_result" DEFAULT 'pending' NOT NULL,
	"vet_reference" text,
	"checked_at" date
);
--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_teacher_id_users_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_shifts" ADD CONSTRAINT "job_shifts_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_shifts" ADD CONSTRAINT "job_shifts_teacher_id_users_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_organisation_id_organisations_id_fk" FOREIGN KEY ("organisation_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_notes_edited_by_users_id_fk" FOREIGN KEY ("notes_edited_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_filled_by_users_id_fk" FOREIGN KEY ("filled_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_asked_by_users_id_fk" FOREIGN KEY ("asked_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_answered_by_users_id_fk" FOREIGN KEY ("answered_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlist_entries" ADD CONSTRAINT "shortlist_entries_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlist_entries" ADD CONSTRAINT "shortlist_entries_teacher_id_users_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_admins" ADD CONSTRAINT "provider_admins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_admins" ADD CONSTRAINT "provider_admins_organisation_id_organisations_id_fk" FOREIGN KEY ("organisation_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teacher_preferences" ADD CONSTRAINT "teacher_preferences_organisation_id_organisations_id_fk" FOREIGN KEY ("organisation_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teacher_preferences" ADD CONSTRAINT "teacher_preferences_teacher_id_users_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_invitations" ADD CONSTRAINT "team_invitations_organisation_id_organisations_id_fk" FOREIGN KEY ("organisation_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availability_overrides" ADD CONSTRAINT "availability_overrides_teacher_id_users_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teacher_profiles" ADD CONSTRAINT "teacher_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teacher_profiles" ADD CONSTRAINT "teacher_profiles_photo_id_files_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_docs" ADD CONSTRAINT "verification_docs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_docs" ADD CONSTRAINT "verification_docs_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "applications_teacher_unique" ON "applications" USING btree ("job_id","teacher_id");--> statement-breakpoint
CREATE UNIQUE INDEX "applications_confirmed_unique" ON "applications" USING btree ("job_id") WHERE state = 'confirmed';--> statement-breakpoint
CREATE INDEX "applications_teacher_index" ON "applications" USING btree ("teacher_id","state");--> statement-breakpoint
CREATE INDEX "job_shifts_job_index" ON "job_shifts" USING btree ("job_id","starts_at");--> statement-breakpoint
CREATE INDEX "job_shifts_teacher_index" ON "job_shifts" USING btree ("teacher_id","ends_at");--> statement-breakpoint
CREATE INDEX "job_shifts_booked_index" ON "job_shifts" USING btree ("ends_at","starts_at","teacher_id") WHERE teacher_id is not null;--> statement-breakpoint
CREATE INDEX "jobs_organisation_index" ON "jobs" USING btree ("organisation_id","created_at");--> statement-breakpoint
CREATE INDEX "jobs_open_index" ON "jobs" USING btree ("start_date","daily_start","id") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "jobs_active_index" ON "jobs" USING btree ("ends_at") WHERE state in ('open', 'filled');--> statement-breakpoint
CREATE INDEX "questions_job_index" ON "questions" USING btree ("job_id","pinned","sequence");--> statement-breakpoint
CREATE INDEX "questions_asker_index" ON "questions" USING btree ("asked_by");--> statement-breakpoint
CREATE INDEX "shortlist_entries_teacher_index" ON "shortlist_entries" USING btree ("teacher_id");--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "notifications_question_index" ON "notifications" USING btree ("question_id") WHERE question_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_new_job_unique" ON "notifications" USING btree ("job_id","user_id") WHERE kind = 'new_job';--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_idempotency_unique" ON "notifications" USING btree ("user_id","idempotency_key") WHERE idempotency_key is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "organisations_licence_unique" ON "organisations" USING btree ("type",fold_licence_no(licence_no)) WHERE status = 'verified';--> statement-breakpoint
CREATE INDEX "provider_admins_organisation_index" ON "provider_admins" USING btree ("organisation_id");--> statement-breakpoint
CREATE INDEX "teacher_preferences_teacher_index" ON "teacher_preferences" USING btree ("teacher_id");--> statement-breakpoint
CREATE UNIQUE INDEX "team_invitations_email_unique" ON "team_invitations" USING btree ("email","organisation_id");--> statement-breakpoint
CREATE INDEX "team_invitations_organisation_index" ON "team_invitations" USING btree ("organisation_id","created_at");--> statement-breakpoint
CREATE INDEX "availability_overrides_date_index" ON "availability_overrides" USING btree ("date","available","teacher_id");--> statement-breakpoint
CREATE INDEX "teacher_profiles_travel_area_index" ON "teacher_profiles" USING gist ("travel_area") WHERE is_verified;--> statement-breakpoint
CREATE INDEX "teacher_profiles_photo_index" ON "teacher_profiles" USING btree ("photo_id") WHERE photo_id is not null;--> statement-breakpoint
CREATE INDEX "files_owner_index" ON "files" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_unique" ON "users" USING btree ("email") WHERE email is not null;--> statement-breakpoint
CREATE INDEX "users_status_index" ON "users" USING btree ("status","submitted_at","id");--> statement-breakpoint
CREATE INDEX "users_name_index" ON "users" USING btree (fold_text(display_name),"id");--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING gin (fold_text(display_name || ' ' || email) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_pending_changes_index" ON "users" USING btree ("submitted_at","id") WHERE pending_changes is not null;--> statement-breakpoint
CREATE INDEX "audit_entries_subject_index" ON "audit_entries" USING btree ("subject_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "verification_docs_kind_unique" ON "verification_docs" USING btree ("user_id","kind","is_replacement");--> statement-breakpoint
CREATE INDEX "verification_docs_file_index" ON "verification_docs" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "verification_docs_renewal_index" ON "verification_docs" USING btree (coalesce(checked_at, '-infinity'),"user_id") WHERE kind = 'police_vet' and (is_replacement or result = 'pass');