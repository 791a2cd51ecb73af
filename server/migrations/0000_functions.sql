CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
-- Lower case, without diacritics or apostrophes, for sorting and searching names.
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(regexp_replace(normalize(value, NFD), '[\u0300-\u036f\u02bb\u2018\u2019'']', '', 'g'));
--> statement-breakpoint
-- "045 123" and "45123" are the same licence.
CREATE FUNCTION fold_licence_no(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ltrim(upper(regexp_replace(value, '[^A-Za-z0-9]', '', 'g')), '0');
