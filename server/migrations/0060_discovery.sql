-- Up Migration
-- A region's match list, and its dates with matches.
CREATE INDEX ON matches (region, local_date, start_at) INCLUDE (type, sport) WHERE cancelled_at IS NULL;
-- Map pins, and a stadium's match list.
CREATE INDEX ON matches (local_date, stadium_id, start_at) WHERE cancelled_at IS NULL;
