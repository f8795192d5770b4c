-- Up Migration
-- Clients generate record ids, so each key includes user_id: an id cannot collide with another user's.
CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  match_id uuid REFERENCES matches,
  source text NOT NULL CHECK (source IN ('watch', 'phone')),
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL,
  segments jsonb NOT NULL,
  events jsonb NOT NULL,
  -- The users.health_sync_consent_id that the phone had seen when the record arrived.
  consent_id uuid,
  sample_deletion_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON records (user_id, started_at, id);
CREATE INDEX ON records (match_id) WHERE match_id IS NOT NULL;

-- The only table with health or location data. Four arrays take a tenth of the space of one row per sample.
CREATE TABLE record_samples (
  user_id uuid NOT NULL,
  record_id uuid NOT NULL,
  offsets_ms integer[] NOT NULL,
  latitudes double precision[] NOT NULL,
  longitudes double precision[] NOT NULL,
  heart_rates smallint[] NOT NULL,
  PRIMARY KEY (user_id, record_id),
  FOREIGN KEY (user_id, record_id) REFERENCES records ON DELETE CASCADE
);

-- Keeps a retry, another phone or the watch from restoring a deleted record.
CREATE TABLE deleted_records (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  PRIMARY KEY (user_id, id)
);
