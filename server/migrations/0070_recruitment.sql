-- Up Migration
CREATE TABLE team_applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  team_id uuid NOT NULL REFERENCES teams,
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected', 'withdrawn')),
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX one_pending_team_application ON team_applications (team_id, user_id) WHERE status = 'pending';
CREATE INDEX ON team_applications (user_id, sequence_number);

-- A 'sent' offer reads as 'expired' from expires_at on. 'expired' is stored only when the team withdraws it.
CREATE TABLE offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  team_id uuid NOT NULL REFERENCES teams,
  user_id uuid NOT NULL REFERENCES users,
  author_id uuid NOT NULL REFERENCES users,
  position text NOT NULL,
  message text NOT NULL,
  status text NOT NULL DEFAULT 'sent' CHECK (status IN ('sent', 'accepted', 'declined', 'expired')),
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON offers (team_id, sequence_number);
CREATE INDEX ON offers (user_id, sequence_number);
CREATE INDEX ON offers (author_id);

-- Closing a post deletes it.
CREATE TABLE recruit_posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  team_id uuid NOT NULL REFERENCES teams,
  author_id uuid NOT NULL REFERENCES users,
  positions text[] NOT NULL,
  message text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON recruit_posts (team_id, sequence_number);
CREATE INDEX ON recruit_posts (author_id);

CREATE INDEX free_agents_by_region ON users (home_region, created_at, id)
  WHERE is_free_agent AND deleted_at IS NULL AND suspended_at IS NULL;
