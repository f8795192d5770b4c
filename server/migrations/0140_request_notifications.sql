-- Up Migration
-- The application, invitation or offer that the notification asks its recipient to answer.
ALTER TABLE notifications ADD COLUMN request_id uuid;
CREATE INDEX ON notifications (request_id) WHERE request_id IS NOT NULL AND NOT read;

-- A trigger covers every way in which a request closes: an answer, a withdrawal, or a side effect such as
-- a match filling up. Its argument is the notification kind, because an id is unique only within its table.
CREATE FUNCTION mark_request_notification_read() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE notifications SET read = true WHERE request_id = NEW.id AND kind = TG_ARGV[0] AND NOT read;
  RETURN NULL;
END $$;
CREATE TRIGGER request_closed AFTER UPDATE OF status ON applications
  FOR EACH ROW WHEN (OLD.status = 'pending' AND NEW.status <> 'pending')
  EXECUTE FUNCTION mark_request_notification_read('match_request');
CREATE TRIGGER request_closed AFTER UPDATE OF status ON team_applications
  FOR EACH ROW WHEN (OLD.status = 'pending' AND NEW.status <> 'pending')
  EXECUTE FUNCTION mark_request_notification_read('team_application');
CREATE TRIGGER request_closed AFTER UPDATE OF status ON match_invitations
  FOR EACH ROW WHEN (OLD.status = 'sent' AND NEW.status <> 'sent')
  EXECUTE FUNCTION mark_request_notification_read('match_invitation');
CREATE TRIGGER request_closed AFTER UPDATE OF status ON offers
  FOR EACH ROW WHEN (OLD.status = 'sent' AND NEW.status <> 'sent')
  EXECUTE FUNCTION mark_request_notification_read('offer');
