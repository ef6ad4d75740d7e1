ALTER TABLE "form_participants" ADD COLUMN "org_id" uuid;--> statement-breakpoint
ALTER TABLE "form_participants" ADD COLUMN "search_text" text;
--> statement-breakpoint
DROP INDEX forms_by_search_text;
--> statement-breakpoint
-- The parts in lower case and without accents, with a single space between words.
CREATE FUNCTION get_search_text(VARIADIC parts text[]) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  words text := array_to_string(parts, ' ');
BEGIN
  -- Never true in a single-byte database, where normalize() would fail.
  IF octet_length(words) > length(words) THEN
    words := regexp_replace(normalize(words, NFD), '[\u0300-\u036f]', '', 'g');
  END IF;
  RETURN btrim(regexp_replace(lower(words), '\s+', ' ', 'g'));
END;
$$;
--> statement-breakpoint
-- Each organisation has its own keys, so that a search reads no other organisation's entries.
CREATE FUNCTION hash_search_term(org_id uuid, term text) RETURNS bigint
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN hashtextextended(term, uuid_hash_extended(org_id, 0));
--> statement-breakpoint
-- Time is divided into periods of day_count days. A window is one period and the one before it.
CREATE FUNCTION get_window_key(org_id uuid, day_count integer, instant timestamptz) RETURNS bigint
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN hash_search_term(org_id, 'window ' || day_count::text || ' '
  || floor(date_part('epoch', instant AT TIME ZONE 'UTC') / 86400 / day_count)::bigint::text);
--> statement-breakpoint
-- The keys under which a form is indexed. get_query_keys selects from the same kinds of term.
-- pg_restore builds the index with an empty search_path, so the function keeps its own.
CREATE FUNCTION get_search_keys(
  org_id uuid, user_id uuid, template_id uuid, submitted_at timestamptz, search_text text
) RETURNS bigint[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 1000 SET search_path FROM CURRENT AS $$
DECLARE
  keys bigint[] := ARRAY[
    hash_search_term(org_id, 'any text'),
    hash_search_term(org_id, 'user ' || user_id),
    hash_search_term(org_id, 'template ' || template_id)
  ];
  day_count integer;
  term_length integer;
  part text;
BEGIN
  FOREACH day_count IN ARRAY ARRAY[1, 8, 64] LOOP
    keys := keys || ARRAY[
      get_window_key(org_id, day_count, submitted_at),
      get_window_key(org_id, day_count, submitted_at + day_count * interval '24 hours')
    ];
  END LOOP;
  -- Six characters are usually rare even where each three of them are common.
  FOREACH term_length IN ARRAY ARRAY[3, 6] LOOP
    FOR start IN 1 .. length(search_text) - term_length + 1 LOOP
      keys := keys || hash_search_term(org_id, substr(search_text, start, term_length));
    END LOOP;
  END LOOP;
  -- The first one and two characters of each word.
  FOREACH part IN ARRAY string_to_array(translate(search_text, '(/#.-', '     '), ' ') LOOP
    keys := keys || ARRAY[
      hash_search_term(org_id, 'starts ' || left(part, 1)),
      hash_search_term(org_id, 'starts ' || left(part, 2))
    ];
  END LOOP;
  -- Each symbol, and each letter of another script.
  FOREACH part IN ARRAY string_to_array(
    translate(search_text, ' abcdefghijklmnopqrstuvwxyz0123456789', ''), NULL
  ) LOOP
    keys := keys || hash_search_term(org_id, part);
  END LOOP;
  RETURN keys;
END;
$$;
--> statement-breakpoint
-- Keys that every match of search_text has. user_id and template_id may be null.
CREATE FUNCTION get_query_keys(org_id uuid, user_id uuid, template_id uuid, search_text text)
RETURNS bigint[]
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  terms text[] := CASE
    -- Each key's entries must be read, so of several words only the rarest parts are used: those
    -- that span two words or hold a digit.
    WHEN length(search_text) >= 6 THEN ARRAY(
      SELECT part
      FROM generate_series(1, length(search_text) - 5) start, substr(search_text, start, 6) part
      WHERE part ~ '. .|[0-9]' OR strpos(search_text, ' ') = 0
    )
    WHEN length(search_text) >= 3 THEN ARRAY[left(search_text, 3), right(search_text, 3)]
    WHEN search_text = '' THEN ARRAY['any text']
    WHEN search_text ~ '^[a-z0-9]+$' THEN ARRAY['starts ' || search_text]
    ELSE string_to_array(regexp_replace(search_text, '[a-z0-9]', '', 'g'), NULL)
  END;
BEGIN
  RETURN ARRAY(
    SELECT DISTINCT hash_search_term(org_id, term)
    FROM unnest(terms || ARRAY['user ' || user_id, 'template ' || template_id]) term
    WHERE term IS NOT NULL
  );
END;
$$;
--> statement-breakpoint
UPDATE form_participants
SET org_id = forms.org_id, search_text = get_search_text(forms.title, forms.work_order)
FROM forms
WHERE forms.id = form_id AND has_handled AND form_participants.submitted_at IS NOT NULL;
--> statement-breakpoint
-- The update scatters the rows, and a window is read fastest if they are in order of time.
CREATE INDEX form_participants_in_order ON form_participants (submitted_at);
--> statement-breakpoint
CLUSTER form_participants USING form_participants_in_order;
--> statement-breakpoint
DROP INDEX form_participants_in_order;
--> statement-breakpoint
-- Every scan reads the whole pending list, so it is kept far below the default of 4 MB.
CREATE INDEX form_participants_by_search_key ON form_participants
USING gin (get_search_keys(org_id, user_id, template_id, submitted_at, search_text))
WITH (gin_pending_list_limit = 256)
WHERE search_text IS NOT NULL;
--> statement-breakpoint
ANALYZE form_participants;
