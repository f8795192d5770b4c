-- Up Migration
CREATE TABLE formations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  match_id uuid NOT NULL REFERENCES matches,
  team_id uuid NOT NULL REFERENCES teams,
  preset text NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (match_id, team_id)
);

-- A read omits the placement of a player who has since left the team or the match.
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
