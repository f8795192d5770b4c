-- Up Migration
-- A disbanded team keeps its row and has no members, because its matches reference it.
CREATE TABLE teams (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  -- The name after normalizeSearchText.
  search_text text COLLATE "C" NOT NULL,
  sport text NOT NULL CHECK (sport IN ('soccer', 'futsal')),
  region text NOT NULL,
  leader_id uuid NOT NULL REFERENCES users,
  is_open boolean NOT NULL,
  logo_image_id uuid UNIQUE REFERENCES images ON DELETE SET NULL,
  logo_url text GENERATED ALWAYS AS ('/images/' || logo_image_id::text) STORED,
  -- The sort key of the team list: the time of creation or of the newest recruit post.
  listed_at timestamptz(3) NOT NULL,
  created_at timestamptz NOT NULL,
  disbanded_at timestamptz,
  UNIQUE (id, sport)
);
CREATE INDEX ON teams (leader_id);
CREATE INDEX ON teams (region, listed_at, id) WHERE disbanded_at IS NULL;
CREATE INDEX ON teams (listed_at, id, sport) WHERE disbanded_at IS NULL;
CREATE INDEX ON teams USING gin (search_text gin_trgm_ops) WHERE disbanded_at IS NULL;

-- The leader has a row too. A member's role is derived from teams.leader_id.
CREATE TABLE team_members (
  team_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  sport text NOT NULL,
  joined_at timestamptz NOT NULL,
  -- The order of joining, without the ties that joined_at can have.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (team_id, user_id),
  CONSTRAINT one_team_per_sport UNIQUE (user_id, sport),
  FOREIGN KEY (team_id, sport) REFERENCES teams (id, sport)
);

-- One row for each membership that has ended, so that its matches stay in the player's played count.
CREATE TABLE former_team_members (
  user_id uuid NOT NULL REFERENCES users,
  team_id uuid NOT NULL REFERENCES teams,
  joined_at timestamptz NOT NULL,
  left_at timestamptz NOT NULL
);
CREATE INDEX ON former_team_members (user_id);
