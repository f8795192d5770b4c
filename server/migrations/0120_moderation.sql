-- Up Migration
CREATE TABLE abuse_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null after the reporter has deleted their account.
  reporter_id uuid REFERENCES users,
  target_type text NOT NULL CHECK (target_type IN ('player', 'team', 'message')),
  target_id uuid NOT NULL,
  -- The player, or the message's sender. Null for a team.
  reported_user_id uuid REFERENCES users,
  -- The nickname, team name or message at the time of the report.
  content text NOT NULL,
  reason text NOT NULL,
  details text NOT NULL,
  created_at timestamptz NOT NULL,
  resolved_at timestamptz
);
CREATE UNIQUE INDEX one_open_abuse_report ON abuse_reports (reporter_id, target_type, target_id, reason, md5(details))
  WHERE resolved_at IS NULL;
CREATE INDEX ON abuse_reports (created_at) WHERE resolved_at IS NULL;
CREATE INDEX ON abuse_reports (reporter_id);
CREATE INDEX ON abuse_reports (reported_user_id);
