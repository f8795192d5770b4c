-- Up Migration
-- Created with the first message. Its row lock orders a room's messages without locking the match.
CREATE TABLE chat_rooms (
  match_id uuid PRIMARY KEY REFERENCES matches,
  last_sent_at timestamptz(3) NOT NULL,
  -- The number of statements that have deleted messages. Phones discard their cache when it changes.
  deletion_count integer NOT NULL DEFAULT 0
);

CREATE TABLE chat_messages (
  id uuid PRIMARY KEY,
  match_id uuid NOT NULL REFERENCES chat_rooms,
  sender_id uuid NOT NULL REFERENCES users,
  body text NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  UNIQUE (match_id, sent_at)
);
CREATE INDEX ON chat_messages (sender_id);

-- The message that a chat notification quotes.
ALTER TABLE notifications ADD COLUMN message_id uuid REFERENCES chat_messages ON DELETE CASCADE;
CREATE INDEX ON notifications (message_id) WHERE message_id IS NOT NULL;

CREATE FUNCTION format_instant(instant timestamptz) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

-- Every server process receives `event` when the transaction commits, in commit order.
-- Its JSON must stay under 8,000 bytes. src/realtime/databaseEvents.ts defines the types.
CREATE FUNCTION publish_event(event json) RETURNS void LANGUAGE sql AS $$
  SELECT pg_notify('nearpost_events', event::text)
$$;

CREATE FUNCTION publish_notification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_event(json_build_object('type', 'notification_created', 'notification', json_build_object(
    'id', NEW.id, 'userId', NEW.user_id, 'kind', NEW.kind, 'target', NEW.target, 'refId', NEW.ref_id,
    'title', left(NEW.title, 250), 'body', left(NEW.body, 1000), 'read', NEW.read,
    'createdAt', format_instant(NEW.created_at))));
  RETURN NULL;
END $$;
CREATE TRIGGER notification_created AFTER INSERT ON notifications
  FOR EACH ROW EXECUTE FUNCTION publish_notification();

-- The arguments are the event's type and the column of the old row that holds the event's id.
CREATE FUNCTION publish_old_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_event(json_build_object('type', TG_ARGV[0], 'id', to_jsonb(OLD) ->> TG_ARGV[1]));
  RETURN NULL;
END $$;
CREATE TRIGGER session_deleted AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION publish_old_id('session_ended', 'id');
CREATE TRIGGER slot_released AFTER UPDATE OF filled_by OR DELETE ON slots
  FOR EACH ROW WHEN (OLD.filled_by IS NOT NULL) EXECUTE FUNCTION publish_old_id('user_access_changed', 'filled_by');
CREATE TRIGGER member_removed AFTER DELETE ON team_members
  FOR EACH ROW EXECUTE FUNCTION publish_old_id('user_access_changed', 'user_id');
CREATE TRIGGER match_sides_changed AFTER UPDATE OF host_user_id, away_team_id ON matches
  FOR EACH ROW EXECUTE FUNCTION publish_old_id('match_access_changed', 'id');

CREATE FUNCTION publish_message_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE chat_rooms SET deletion_count = deletion_count + 1 WHERE match_id IN (SELECT match_id FROM old_messages);
  PERFORM publish_event(json_build_object('type', 'messages_deleted', 'id', match_id))
    FROM old_messages GROUP BY match_id;
  RETURN NULL;
END $$;
CREATE TRIGGER messages_deleted AFTER DELETE ON chat_messages REFERENCING OLD TABLE AS old_messages
  FOR EACH STATEMENT EXECUTE FUNCTION publish_message_deletion();

CREATE FUNCTION delete_blocked_chat_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM notifications WHERE user_id = NEW.blocker_id AND named_user_id = NEW.blocked_id AND kind = 'chat';
  RETURN NULL;
END $$;
CREATE TRIGGER user_blocked AFTER INSERT ON blocks
  FOR EACH ROW EXECUTE FUNCTION delete_blocked_chat_notifications();
