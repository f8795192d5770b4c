-- Up Migration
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
