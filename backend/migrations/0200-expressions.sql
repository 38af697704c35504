-- Rendered catalogue images, keyed by a hash of their design, and the images of imported GIFs.
CREATE TABLE expression_media (
  key text PRIMARY KEY,
  content bytea NOT NULL
);

-- The images are compressed already.
ALTER TABLE expression_media ALTER COLUMN content SET STORAGE EXTERNAL;

CREATE TABLE imported_gifs (
  id text PRIMARY KEY,
  title text NOT NULL,
  tags text[] NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  -- Takes a new value on every insert and update, so each instance can tell that its search index is stale.
  revision bigserial NOT NULL
);
