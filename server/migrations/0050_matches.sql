-- Up Migration
-- No column holds the status: it is derived from the slots and the clock, so a read is never stale.
CREATE TABLE matches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('general', 'team')),
  sport text NOT NULL CHECK (sport IN ('soccer', 'futsal')),
  stadium_id uuid NOT NULL REFERENCES stadiums,
  -- The stadium's region, and the date of start_at in its time zone, stored so that the list can use an index.
  region text NOT NULL,
  local_date date NOT NULL,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL CHECK (end_at > start_at),
  -- In a team match, the home team's current leader.
  host_user_id uuid NOT NULL REFERENCES users,
  home_team_id uuid REFERENCES teams,
  away_team_id uuid REFERENCES teams CHECK (away_team_id <> home_team_id),
  is_accepting_applications boolean NOT NULL DEFAULT true,
  is_confirmed boolean NOT NULL DEFAULT false,
  fee_note text NOT NULL DEFAULT '',
  notes text NOT NULL DEFAULT '',
  home_score smallint,
  away_score smallint,
  -- When settleDueMatches next has work to do on the match. Null when none is left.
  settle_at timestamptz,
  created_at timestamptz NOT NULL,
  cancelled_at timestamptz,
  UNIQUE (id, start_at),
  CHECK ((type = 'team') = (home_team_id IS NOT NULL)),
  CHECK ((home_score IS NULL) = (away_score IS NULL))
);
CREATE INDEX ON matches (host_user_id, start_at, id);
CREATE INDEX ON matches (home_team_id, start_at, id) WHERE home_team_id IS NOT NULL;
CREATE INDEX ON matches (away_team_id, start_at, id) WHERE away_team_id IS NOT NULL;
CREATE INDEX ON matches (settle_at) WHERE settle_at IS NOT NULL;

CREATE TABLE slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  match_id uuid NOT NULL REFERENCES matches,
  side text NOT NULL CHECK (side IN ('home', 'away', 'none')),
  position text NOT NULL CHECK (position IN ('GK', 'DF', 'MF', 'FW', 'ANY')),
  filled_by uuid REFERENCES users,
  -- Includes position, so that a match card reads its slots from this index alone.
  UNIQUE (match_id, filled_by) INCLUDE (position)
);

CREATE TABLE applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  match_id uuid NOT NULL,
  -- Lets a user's history be paged from one index. The foreign key keeps it equal to matches.start_at.
  match_start_at timestamptz NOT NULL,
  -- In a team application, the team's leader.
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('general', 'team', 'mercenary')),
  team_id uuid REFERENCES teams,
  slot_id uuid REFERENCES slots ON DELETE SET NULL,
  -- The side and position of the slot, which outlive it. A null position accepts any slot.
  side text NOT NULL,
  position text,
  status text NOT NULL
    CHECK (status IN ('pending', 'approved', 'rejected', 'withdrawn', 'participated', 'no_show')),
  rejection_reason text,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (match_id, match_start_at) REFERENCES matches (id, start_at) ON UPDATE CASCADE,
  CHECK ((kind = 'team') = (team_id IS NOT NULL)),
  CHECK ((status = 'rejected') = (rejection_reason IS NOT NULL))
);
CREATE UNIQUE INDEX one_active_application ON applications (user_id, match_id)
  WHERE status IN ('pending', 'approved');
CREATE INDEX ON applications (match_id, user_id);
CREATE INDEX ON applications (user_id, match_start_at, match_id) INCLUDE (kind, status);
CREATE INDEX ON applications (team_id) WHERE team_id IS NOT NULL;
CREATE INDEX ON applications (slot_id) WHERE slot_id IS NOT NULL;

CREATE TABLE match_invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  match_id uuid NOT NULL REFERENCES matches,
  team_id uuid NOT NULL REFERENCES teams,
  status text NOT NULL CHECK (status IN ('sent', 'accepted', 'declined', 'withdrawn', 'expired')),
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX one_sent_invitation ON match_invitations (team_id, match_id) WHERE status = 'sent';
CREATE INDEX ON match_invitations (match_id);
CREATE INDEX ON match_invitations (team_id);
