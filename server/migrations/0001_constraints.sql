CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is not allowed on table %', TG_OP, TG_TABLE_NAME;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER form_events_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON form_events
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER template_versions_immutable BEFORE UPDATE ON template_versions
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- JPEG, PNG and PDF content is compressed already.
ALTER TABLE attachments ALTER COLUMN content SET STORAGE EXTERNAL;
--> statement-breakpoint
-- Whichever code moves a form to another user, its previous assignee stays a participant.
CREATE FUNCTION keep_previous_assignee() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO form_participants (form_id, user_id) VALUES (OLD.id, OLD.assignee_id)
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER forms_keep_previous_assignee AFTER UPDATE OF assignee_id ON forms
FOR EACH ROW WHEN (OLD.assignee_id <> NEW.assignee_id) EXECUTE FUNCTION keep_previous_assignee();
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
-- Not partial: the planner ignores a partial index's statistics, and needs them to tell a rare
-- search term, which this index finds, from a common one, which the newest forms contain.
CREATE INDEX forms_by_search_text ON forms
USING gin ((' ' || coalesce(title, '') || ' ' || coalesce(work_order, '')) gin_trgm_ops);
--> statement-breakpoint
ALTER INDEX forms_by_search_text ALTER COLUMN 1 SET STATISTICS 400;
