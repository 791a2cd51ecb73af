-- No teacher holds two overlapping shifts. Ranges are half-open, so back-to-back shifts pass.
ALTER TABLE job_shifts ADD CONSTRAINT job_shifts_no_overlap
EXCLUDE USING gist (teacher_id WITH =, period WITH &&) WHERE (teacher_id IS NOT NULL);
--> statement-breakpoint
CREATE FUNCTION copy_verified_status() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE teacher_profiles SET is_verified = (NEW.status = 'verified') WHERE user_id = NEW.id;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER users_copy_verified_status AFTER UPDATE OF status ON users
FOR EACH ROW EXECUTE FUNCTION copy_verified_status();
--> statement-breakpoint
-- Socket.IO's PostgreSQL adapter passes messages too large for NOTIFY through this table.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);
