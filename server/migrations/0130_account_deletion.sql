-- Up Migration
-- Hosts put phone numbers and payment details in notes and fee_note, so account deletion erases them.
-- host_user_id does not identify their author, because a team's matches pass to each new leader.
ALTER TABLE matches
  ADD COLUMN notes_author_id uuid REFERENCES users,
  ADD COLUMN fee_note_author_id uuid REFERENCES users;
CREATE INDEX ON matches (notes_author_id) WHERE notes_author_id IS NOT NULL;
CREATE INDEX ON matches (fee_note_author_id) WHERE fee_note_author_id IS NOT NULL;

-- OLD is null for an insert.
CREATE FUNCTION record_note_authors() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.notes IS DISTINCT FROM OLD.notes THEN
    NEW.notes_author_id := CASE WHEN NEW.notes <> '' THEN NEW.host_user_id END;
  END IF;
  IF NEW.fee_note IS DISTINCT FROM OLD.fee_note THEN
    NEW.fee_note_author_id := CASE WHEN NEW.fee_note <> '' THEN NEW.host_user_id END;
  END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER notes_written BEFORE INSERT OR UPDATE OF notes, fee_note ON matches
  FOR EACH ROW EXECUTE FUNCTION record_note_authors();
