-- Up Migration
CREATE TABLE images (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  content bytea NOT NULL,
  created_at timestamptz NOT NULL
);

-- A deleted account keeps its row with every personal column erased, because past matches reference it.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  password_hash text,
  nickname text NOT NULL DEFAULT 'New player',
  positions text[] NOT NULL DEFAULT '{}',
  home_region text,
  is_free_agent boolean NOT NULL DEFAULT false,
  avatar_image_id uuid UNIQUE REFERENCES images ON DELETE SET NULL,
  avatar_url text GENERATED ALWAYS AS ('/images/' || avatar_image_id::text) STORED,
  health_sync_consent boolean NOT NULL DEFAULT false,
  health_sync_consent_id uuid,
  health_sync_consent_changed_at timestamptz,
  created_at timestamptz NOT NULL,
  suspended_at timestamptz,
  deleted_at timestamptz,
  CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- The generation of the newest refresh token.
  generation integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation integer NOT NULL
);
CREATE INDEX ON refresh_tokens (session_id, generation);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

-- The columns are those that rate-limiter-flexible's PostgreSQL store requires.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
