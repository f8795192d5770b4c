-- Up Migration
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  -- The user whom title or body names or quotes. Deleting that account deletes the notification.
  named_user_id uuid REFERENCES users,
  kind text NOT NULL,
  target text NOT NULL,
  ref_id uuid NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (user_id, sequence_number DESC);
CREATE INDEX ON notifications (user_id) WHERE NOT read;
CREATE INDEX ON notifications (named_user_id) WHERE named_user_id IS NOT NULL;
CREATE UNIQUE INDEX one_unread_chat_notification ON notifications (user_id, ref_id) WHERE kind = 'chat' AND NOT read;
