-- Up Migration
CREATE TABLE formations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  match_id uuid NOT NULL REFERENCES matches,
  team_id uuid NOT NULL REFERENCES teams,
  preset text NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (match_id, team_id)
);

CREATE TABLE formation_placements (
  formation_id uuid NOT NULL REFERENCES formations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  ordinal integer NOT NULL,
  position text NOT NULL CHECK (position IN ('GK', 'DF', 'MF', 'FW')),
  x double precision NOT NULL CHECK (x BETWEEN 0 AND 1),
  y double precision NOT NULL CHECK (y BETWEEN 0 AND 1),
  PRIMARY KEY (formation_id, user_id)
);
CREATE INDEX ON formation_placements (user_id);

-- Deletes a user's placements in the formations that they no longer play in, as a member or a mercenary.
-- The argument is the column of the old row that holds the user's id.
CREATE FUNCTION delete_obsolete_placements() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE player_id uuid := to_jsonb(OLD) ->> TG_ARGV[0];
BEGIN
  DELETE FROM formation_placements USING formations
  WHERE formations.id = formation_id AND user_id = player_id
    AND NOT EXISTS (SELECT FROM team_members WHERE team_id = formations.team_id AND user_id = player_id)
    AND NOT EXISTS (SELECT FROM slots WHERE match_id = formations.match_id AND filled_by = player_id);
  RETURN NULL;
END $$;
CREATE TRIGGER delete_member_placements AFTER DELETE ON team_members
  FOR EACH ROW EXECUTE FUNCTION delete_obsolete_placements('user_id');
CREATE TRIGGER delete_mercenary_placements AFTER UPDATE OF filled_by OR DELETE ON slots
  FOR EACH ROW WHEN (OLD.filled_by IS NOT NULL) EXECUTE FUNCTION delete_obsolete_placements('filled_by');
