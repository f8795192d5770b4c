-- Up Migration
-- A trusted extension: the database's owner can create it without being a superuser.
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE stadiums (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  address text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  region text NOT NULL,
  time_zone text NOT NULL,
  -- The name and address after normalizeSearchText.
  search_text text COLLATE "C" NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON stadiums (region);
CREATE INDEX ON stadiums USING gist (point(lng, lat));
-- A search of all regions finds a rare word by its trigrams, and a common one by reading in name order.
CREATE INDEX ON stadiums USING gin (search_text gin_trgm_ops);
CREATE INDEX ON stadiums (name, id);
