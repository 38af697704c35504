CREATE SEQUENCE theme_listing_order AS integer;

CREATE TABLE themes (
  id text PRIMARY KEY,
  -- Null for the launch collection and for themes shared by link.
  creator_id uuid REFERENCES users ON DELETE CASCADE,
  submission_key text,
  revoke_token_hash text,
  name text NOT NULL,
  appearance jsonb NOT NULL,
  -- Words and #facets, each preceded by one space.
  search_text text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'published', 'rejected', 'unlisted')),
  rejection_reason text,
  -- Assigned again on acceptance, so the newest theme in the market has the highest value.
  listing_order integer NOT NULL DEFAULT nextval('theme_listing_order'),
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  -- The mean with five additional 3-star ratings, in millionths. Negated, so that the best sorts first.
  top_rank integer NOT NULL GENERATED ALWAYS AS (-((rating_sum + 15)::bigint * 1000000 / (rating_count + 5))) STORED,
  downloads integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  UNIQUE (creator_id, submission_key)
);
ALTER SEQUENCE theme_listing_order OWNED BY themes.listing_order;
CREATE INDEX themes_top_index ON themes (top_rank, listing_order) WHERE status = 'published';
CREATE INDEX themes_new_index ON themes (listing_order) WHERE status = 'published';
CREATE INDEX themes_pending_index ON themes (listing_order) WHERE status = 'pending';

CREATE TABLE theme_images (
  theme_id text PRIMARY KEY REFERENCES themes ON DELETE CASCADE,
  content bytea NOT NULL
);

CREATE TABLE theme_ratings (
  theme_id text REFERENCES themes ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  PRIMARY KEY (theme_id, user_id)
);
CREATE INDEX theme_ratings_user_id_index ON theme_ratings (user_id);

CREATE TABLE theme_downloads (
  theme_id text REFERENCES themes ON DELETE CASCADE,
  client_hash text,
  PRIMARY KEY (theme_id, client_hash)
);

CREATE TABLE theme_reports (
  theme_id text REFERENCES themes ON DELETE CASCADE,
  client_hash text,
  reason text NOT NULL,
  details text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (theme_id, client_hash)
);

-- One row per facet and word prefix of each published theme, in both sort orders. A search reads one page
-- of one term from an index, so its cost does not depend on how many themes match.
CREATE TABLE theme_terms (
  theme_id text NOT NULL REFERENCES themes ON DELETE CASCADE,
  term text COLLATE "C" NOT NULL,
  top_rank integer NOT NULL,
  listing_order integer NOT NULL,
  search_text text NOT NULL
);
CREATE INDEX theme_terms_theme_id_index ON theme_terms (theme_id);
CREATE INDEX theme_terms_top_index ON theme_terms (term, top_rank, listing_order) INCLUDE (theme_id, search_text);
CREATE INDEX theme_terms_new_index ON theme_terms (term, listing_order) INCLUDE (theme_id, search_text);

CREATE FUNCTION update_theme_terms() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM theme_terms WHERE theme_id = NEW.id;
  INSERT INTO theme_terms (theme_id, term, top_rank, listing_order, search_text)
  SELECT DISTINCT NEW.id, left(word, prefix_length), NEW.top_rank, NEW.listing_order, NEW.search_text
  FROM unnest(string_to_array(trim(NEW.search_text), ' ')) AS word,
    generate_series(CASE WHEN word LIKE '#%' THEN length(word) ELSE 1 END, length(word)) AS prefix_length
  WHERE NEW.status = 'published';
  RETURN NULL;
END $$;

CREATE TRIGGER themes_insert_terms AFTER INSERT ON themes
FOR EACH ROW EXECUTE FUNCTION update_theme_terms();

CREATE TRIGGER themes_update_terms AFTER UPDATE ON themes
FOR EACH ROW WHEN ((OLD.status, OLD.top_rank) IS DISTINCT FROM (NEW.status, NEW.top_rank))
EXECUTE FUNCTION update_theme_terms();

-- Applies each change as a difference under the theme's row lock, so the totals stay exact under concurrent
-- ratings and when an account's ratings are deleted with it.
CREATE FUNCTION update_theme_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE themes
  SET rating_sum = rating_sum + coalesce(NEW.stars, 0) - coalesce(OLD.stars, 0),
    rating_count = rating_count + (NEW.stars IS NOT NULL)::integer - (OLD.stars IS NOT NULL)::integer
  WHERE id = coalesce(NEW.theme_id, OLD.theme_id);
  RETURN NULL;
END $$;

CREATE TRIGGER theme_ratings_update_totals AFTER INSERT OR UPDATE OR DELETE ON theme_ratings
FOR EACH ROW EXECUTE FUNCTION update_theme_rating();
